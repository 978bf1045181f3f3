// A backup is a folder of encrypted files, listed in a SHA256SUMS that `sha256sum -c` can check too.
// Release 0.1.0 wrote the same folder without encryption.
import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { link, mkdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { OperatorError } from '../../../config/operator-error.ts';
import { isStorageKey } from '../../../gateways/storage/storage.gateway.ts';
import { forEachFile, progressOf, type PrintLine } from '../maintenance.ts';
import { decrypt, encrypt, unlockKey, type BackupKey, type Content } from './encryption.ts';
import { manifestSchema, type Manifest } from './manifest.ts';

export const SECRET_FILE = 'secret';
export const MEDIA_PREFIX = 'media/';
export const tableFile = (table: string): string => `tables/${table}.gz`;

const SUMS_FILE = 'SHA256SUMS';
const MANIFEST_FILE = 'manifest.json';
const KEY_FILE = 'key';
const ENCRYPTED = '.age';

export interface Archive {
  folder: string;
  /** What follows each name on the disk. */
  suffix: typeof ENCRYPTED | '';
  /** The checksum of each file as it is on the disk, by its name within the folder. */
  sums: Map<string, string>;
  /** The files that this process has read back and found whole. */
  checked: Set<string>;
  key?: BackupKey;
}
export type NewArchive = Required<Archive>;

const fileOf = ({ folder, suffix }: Archive, name: string): string => path.join(folder, name + suffix);
const damaged = (file: string): Error => new OperatorError(`The backup is damaged: ${file}`);

async function isWhole(archive: Archive, name: string): Promise<boolean> {
  const hash = createHash('sha256');
  try {
    for await (const chunk of createReadStream(fileOf(archive, name))) hash.update(chunk as Buffer);
  } catch {
    return false;
  }
  return hash.digest('hex') === archive.sums.get(name);
}

async function placeFor(archive: Archive, name: string): Promise<string> {
  const file = fileOf(archive, name);
  await mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
  return file;
}

async function store(archive: Archive, name: string, bytes: AsyncIterable<Uint8Array>): Promise<void> {
  const hash = createHash('sha256');
  async function* hashed(): AsyncGenerator<Uint8Array> {
    for await (const chunk of bytes) {
      hash.update(chunk);
      yield chunk;
    }
  }
  const file = await placeFor(archive, name);
  await writeFile(file, hashed(), { mode: 0o600, flush: true }).catch(async (error: unknown) => {
    await rm(file, { force: true });
    throw error;
  });
  archive.sums.set(name, hash.digest('hex'));
}

export async function beginArchive(folder: string, key: BackupKey): Promise<NewArchive> {
  const archive: NewArchive = { folder, suffix: ENCRYPTED, sums: new Map(), checked: new Set(), key };
  await store(archive, KEY_FILE, Readable.from([key.locked]));
  return archive;
}

export async function addFile(
  archive: NewArchive,
  name: string,
  source: AsyncIterable<Uint8Array>,
): Promise<void> {
  await store(archive, name, await encrypt(archive.key, source));
}

/** Links to the copy in an earlier backup with the same key. False if it has none that is whole and can be linked. */
export async function shareFile(archive: NewArchive, name: string, earlier: Archive): Promise<boolean> {
  const sum = earlier.sums.get(name);
  if (!sum || !(await isWhole(earlier, name))) return false;
  try {
    await link(fileOf(earlier, name), await placeFor(archive, name));
  } catch {
    return false;
  }
  archive.sums.set(name, sum);
  archive.checked.add(name);
  return true;
}

export async function finishArchive(
  archive: NewArchive,
  contents: Omit<Manifest, 'format' | 'fileCount'>,
): Promise<void> {
  const manifest: Manifest = { format: 2, ...contents, fileCount: archive.sums.size + 1 };
  await addFile(archive, MANIFEST_FILE, Readable.from(Buffer.from(JSON.stringify(manifest, null, 2))));
  const lines = [...archive.sums].map(([name, sum]) => `${sum}  ${name}${archive.suffix}\n`);
  await writeFile(path.join(archive.folder, SUMS_FILE), lines.join(''), { mode: 0o600, flush: true });
}

export async function openArchive(folder: string, passphrase: string | undefined): Promise<Archive> {
  const listing = await readFile(path.join(folder, SUMS_FILE), 'utf8').catch(() => {
    throw new OperatorError(`${folder} is not a backup: it has no readable ${SUMS_FILE}.`);
  });
  const suffix = listing.includes(`${ENCRYPTED}\n`) ? ENCRYPTED : '';
  const lines = listing.split('\n').filter(Boolean);
  const sums = new Map(lines.map((line) => [line.slice(66, line.length - suffix.length), line.slice(0, 64)]));
  if (!sums.has(MANIFEST_FILE) || ![...sums.keys()].every(isStorageKey))
    throw damaged(path.join(folder, SUMS_FILE));
  const archive: Archive = { folder, suffix, sums, checked: new Set() };
  return suffix ? { ...archive, key: await keyOf(archive, passphrase) } : archive;
}

async function keyOf(archive: Archive, passphrase: string | undefined): Promise<BackupKey> {
  const file = fileOf(archive, KEY_FILE);
  if (!passphrase) throw new OperatorError(`${archive.folder} is encrypted. Set BACKUP_PASSPHRASE.`);
  if (!(await isWhole(archive, KEY_FILE))) throw damaged(file);
  return unlockKey(await readFile(file), passphrase).catch(() => {
    throw new OperatorError(`${archive.folder} was written with another BACKUP_PASSPHRASE.`);
  });
}

export async function openFile(archive: Archive, name: string): Promise<Content> {
  const file = fileOf(archive, name);
  const stored = { sizeBytes: (await stat(file)).size, stream: createReadStream(file) };
  return archive.key ? decrypt(archive.key, stored) : stored;
}

export async function readSmallFile(archive: Archive, name: string): Promise<Buffer> {
  return buffer((await openFile(archive, name)).stream);
}

/** Reads back every byte that has not been checked yet. */
export async function verifyArchive(archive: Archive, print: PrintLine): Promise<Manifest> {
  const { folder, sums, checked } = archive;
  const fileDone = progressOf('Files verified', sums.size, print);
  await forEachFile(sums.keys(), async (name) => {
    if (!checked.has(name) && !(await isWhole(archive, name))) throw damaged(fileOf(archive, name));
    fileDone();
  });
  const manifest = manifestSchema.safeParse(JSON.parse(String(await readSmallFile(archive, MANIFEST_FILE))));
  if (!manifest.success)
    throw new OperatorError(`${folder} was written by a release that this one cannot read.`);
  if (manifest.data.fileCount !== sums.size) throw damaged(path.join(folder, SUMS_FILE));
  return manifest.data;
}
