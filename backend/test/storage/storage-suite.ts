import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import pLimit from 'p-limit';
import { expect, it } from 'vitest';
import {
  MissingFileError,
  type StorageGateway,
  type StoredFile,
} from '../../src/gateways/storage/storage.gateway.ts';

export async function listed(storage: StorageGateway, prefix = '') {
  const files: StoredFile[] = [];
  for await (const file of storage.list()) if (file.key.startsWith(prefix)) files.push(file);
  return files;
}

/** What every version of the storage must do. */
export function storageSuite(storage: () => StorageGateway) {
  const newKey = () => `${randomUUID()}/item.file`;
  const put = (key: string, bytes: Buffer) => storage().put(key, Readable.from([bytes]), bytes.length);
  const read = async (key: string, range?) => buffer(await storage().read(key, range));

  it('gives back what was put, from empty to many chunks', async () => {
    for (const length of [0, 1, 12_000_001]) {
      const [key, bytes] = [newKey(), randomBytes(length)];
      await storage().put(key, Readable.from([bytes.subarray(0, 70_000), bytes.subarray(70_000)]), length);
      expect((await read(key)).equals(bytes)).toBe(true);
    }
  });

  it('reads a range with both ends included', async () => {
    const key = newKey();
    await put(key, Buffer.from('0123456789'));
    expect(String(await read(key, { start: 0, end: 0 }))).toBe('0');
    expect(String(await read(key, { start: 3, end: 5 }))).toBe('345');
    expect(String(await read(key, { start: 9, end: 9 }))).toBe('9');
  });

  it('replaces a file whole', async () => {
    const key = newKey();
    await put(key, Buffer.from('the first, longer one'));
    await put(key, Buffer.from('second'));
    expect(String(await read(key))).toBe('second');
  });

  it('names a missing file as such', async () => {
    await expect(storage().read(newKey())).rejects.toBeInstanceOf(MissingFileError);
  });

  it('changes nothing when the body breaks, or is shorter or longer than stated', async () => {
    async function* breaking() {
      yield randomBytes(100_000);
      throw new Error('The line dropped');
    }
    const bodies = [breaking, () => [randomBytes(199_999)], () => [randomBytes(200_000), randomBytes(1)]];
    const [fresh, existing] = [newKey(), newKey()];
    await put(existing, Buffer.from('kept'));
    for (const body of bodies)
      for (const key of [fresh, existing])
        await expect(storage().put(key, Readable.from(body()), 200_000)).rejects.toThrow(
          /dropped|bytes long/,
        );
    expect(await listed(storage(), fresh)).toEqual([]);
    expect(String(await read(existing))).toBe('kept');
  });

  it('removes only what is named, and again without complaint', async () => {
    const [gone, kept] = [newKey(), newKey()];
    await Promise.all([put(gone, Buffer.from('a')), put(kept, Buffer.from('b'))]);
    await storage().remove([gone, newKey()]);
    await storage().remove([gone]);
    await storage().remove([]);
    await expect(storage().read(gone)).rejects.toBeInstanceOf(MissingFileError);
    expect(String(await read(kept))).toBe('b');
  });

  it('lists and removes more files than fit in one S3 request', async () => {
    const folder = randomUUID();
    const keys = Array.from({ length: 1010 }, (_, index) => `${folder}/${index}`);
    await pLimit(16).map(keys, (key) => put(key, Buffer.from('abc')));
    const files = await listed(storage(), folder);
    expect(files.map(({ key }) => key).sort()).toEqual(keys.toSorted());
    expect(files[0].sizeBytes).toBe(3);
    expect(Math.abs(files[0].modifiedAt.getTime() - Date.now())).toBeLessThan(600_000);
    await storage().remove(keys);
    expect(await listed(storage(), folder)).toEqual([]);
  });

  it.each(['../outside', 'a/../../b', '/absolute', 'a?b', 'a<b>', '.partial/a', ''])(
    'refuses the key %j',
    async (key) => {
      await expect(put(key, Buffer.from('a'))).rejects.toThrow('not a storage key');
      await expect(storage().read(key)).rejects.toThrow('not a storage key');
      await expect(storage().remove([key])).rejects.toThrow('not a storage key');
    },
  );

  it('answers a probe', async () => {
    await expect(storage().probe()).resolves.toBeUndefined();
  });
}
