import { execFileSync } from 'node:child_process';
import { cp, mkdir, readdir, readFile, rm, stat, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { api } from '@school-family/contract';
import { describe, expect, it } from 'vitest';
import { loadSecret } from '../../src/config/secret.ts';
import { DAY } from '../../src/lib/clock.ts';
import { fileKey } from '../../src/services/media/files.ts';
import { backUp } from '../../src/services/operations/backup/backup.service.ts';
import { verifyBackup } from '../../src/services/operations/backup/restore.service.ts';
import { backupName, listBackups } from '../../src/services/operations/backup/shelf.ts';
import { fingerprintOf } from '../../src/services/operations/installation.service.ts';
import { download } from '../support/everyday.ts';
import { school } from './school.ts';
import { BACKUP_PASSPHRASE, filesHolding, privateFolder } from './scratch.ts';

async function runningSchool() {
  const { world, teacher, shelf, photo, post } = await school();
  const { config, storage } = world.ctx;
  const secret = await loadSecret(config);
  const backup = (overrides = {}) =>
    backUp(
      { config, storage, secret, passphrase: BACKUP_PASSPHRASE, print: () => undefined, ...overrides },
      shelf,
    );
  let number = 0;
  async function shelve(daysAgo: number, fingerprint = fingerprintOf(secret), suffix = '') {
    const folder = path.join(
      shelf,
      backupName(++number, new Date(Date.now() - daysAgo * DAY), fingerprint) + suffix,
    );
    await mkdir(folder);
    return folder;
  }
  const shelved = async () => (await listBackups(shelf)).map(({ folder }) => folder).sort();
  const health = async () => teacher.call(api.getHealth);
  const [stored, thumb] = (['file', 'thumb'] as const).map((variant) =>
    path.join(world.dataDir, 'media', fileKey(photo.id, variant)),
  );
  const photoFile = `media/${fileKey(photo.id, 'file')}.age`;
  return {
    world,
    teacher,
    shelf,
    secret,
    photo,
    post,
    stored,
    thumb,
    photoFile,
    backup,
    shelve,
    shelved,
    health,
  };
}
const verify = (folder: string, passphrase = BACKUP_PASSPHRASE) =>
  verifyBackup(folder, passphrase, () => undefined);

describe('a backup', () => {
  it('is private, reports its progress, and can be checked with ordinary tools', async () => {
    const { backup } = await runningSchool();
    const lines: string[] = [];
    const folder = await backup({ print: (line: string) => lines.push(line) });
    expect(lines).toContain('Media files saved: 2 of 2');
    expect((await stat(folder)).mode & 0o777).toBe(0o700);
    const checker = process.platform === 'darwin' ? 'shasum' : 'sha256sum';
    expect(String(execFileSync(checker, ['-c', 'SHA256SUMS'], { cwd: folder }))).toContain('secret.age: OK');
  });

  it('holds nothing in the clear', async () => {
    const { world, shelf, secret, photo, backup } = await runningSchool();
    const folder = await backup();
    const encrypted = await filesHolding(folder, 'age-encryption.org/v1');
    expect((await filesHolding(folder, '')).sort()).toEqual([...encrypted, 'SHA256SUMS'].sort());
    for (const plain of [secret, (await download(world.url, photo.url)).subarray(-64)])
      expect(await filesHolding(shelf, plain)).toEqual([]);
  });

  it('removes its own that are over 28 days old or unfinished, and nothing else', async () => {
    const { shelf, backup, shelve, shelved } = await runningSchool();
    await mkdir(path.join(shelf, 'holiday photos'));
    await shelve(28.1);
    const kept = [await shelve(27.9), await shelve(40, '0123456789abcdef')];
    await shelve(1, undefined, '.unfinished');
    const folder = await backup();
    expect(await shelved()).toEqual([...kept, folder].sort());
    expect(await readdir(shelf)).toContain('holiday photos');
  });

  it('is the newest by its number, though another is dated a year later', async () => {
    const { shelf, backup, shelve } = await runningSchool();
    await shelve(-365);
    const folder = await backup();
    expect((await verify(shelf)).archive.folder).toBe(folder);
  });

  it('leaves nothing when it fails, and removes only the expired ones', async () => {
    const { backup, shelve, shelved, health } = await runningSchool();
    await shelve(40);
    const recent = await shelve(20);
    await expect(
      backup({ storage: { read: () => Promise.reject(new Error('storage is down')) } }),
    ).rejects.toThrow('down');
    expect(await shelved()).toEqual([recent]);
    expect(await health()).toMatchObject({
      status: 'degraded',
      backup: { state: 'failed', lastGoodAt: null },
    });
  });

  it('fails when storage has lost a file or cut it short, keeps the rest, and removes the expired ones', async () => {
    const { shelf, photo, stored, thumb, backup, shelve, shelved } = await runningSchool();
    const damages = [(file: string) => truncate(file, 40), (file: string) => truncate(file), rm];
    for (const [file, absentMediaIds] of [
      [thumb, []],
      [stored, [photo.id]],
    ] as const) {
      for (const damage of damages) {
        const expired = await shelve(40);
        await damage(file);
        await expect(backup()).rejects.toThrow(/lacks the files of 1 media/);
        expect(await shelved()).not.toContain(expired);
        const { archive, manifest } = await verify(shelf);
        expect(manifest.absentMediaIds).toEqual(absentMediaIds);
        await rm(archive.folder, { recursive: true });
      }
    }
  });

  it('is shown by /health, which is degraded once backups have stopped', async () => {
    const { world, backup, health } = await runningSchool();
    const { takenAt } = (await verify(await backup())).manifest;
    expect(await health()).toMatchObject({ status: 'ok', backup: { state: 'ok', lastGoodAt: takenAt } });
    await world.advance(2 * DAY);
    expect(await health()).toMatchObject({
      status: 'degraded',
      backup: { state: 'stopped', lastGoodAt: takenAt },
    });
  });

  it('succeeds when a photo is deleted while it runs', async () => {
    const { world, teacher, photo, post, backup } = await runningSchool();
    let deletion: Promise<void> | undefined;
    async function read(key: string) {
      await (deletion ??= teacher
        .call(api.editPost, { params: { id: post.id }, body: { mediaIds: [] } })
        .then(() => world.drainJobs()));
      return world.ctx.storage.read(key);
    }
    const { manifest } = await verify(await backup({ storage: { read } }));
    expect(manifest.absentMediaIds).toEqual([photo.id]);
  });

  it('shares media with the one before, unless that copy has rotted', async () => {
    const { photoFile, backup } = await runningSchool();
    const inode = async (folder: string) => (await stat(path.join(folder, photoFile))).ino;
    const [first, second] = [await backup(), await backup()];
    expect(await inode(second)).toBe(await inode(first));
    await writeFile(path.join(second, photoFile), 'rot');
    expect(await inode(await backup())).not.toBe(await inode(first));
  });

  it('opens only with the new passphrase once that has changed', async () => {
    const { backup } = await runningSchool();
    const [first, second] = [await backup(), await backup({ passphrase: 'another' })];
    await expect(verify(second)).rejects.toThrow('another BACKUP_PASSPHRASE');
    const [before, after] = [await verify(first), await verify(second, 'another')];
    expect(after.archive.key?.identity).not.toBe(before.archive.key?.identity);
  });

  it('does not verify once any file is changed, cut short or missing', async () => {
    const { photoFile, backup } = await runningSchool();
    const original = await backup();
    const damages = [
      (file: string) => rm(file),
      async (file: string) => writeFile(file, (await readFile(file)).subarray(0, -5)),
      async (file: string) => writeFile(file, (await readFile(file)).reverse()),
      async (file: string) =>
        writeFile(file, (await readFile(file, 'latin1')).replace(/^[^][^\n]*\n?/, ''), 'latin1'),
    ];
    for (const name of [
      'SHA256SUMS',
      'key.age',
      'manifest.json.age',
      'secret.age',
      'tables/User.gz.age',
      photoFile,
    ]) {
      for (const damage of damages) {
        const copy = await privateFolder();
        await cp(original, copy, { recursive: true });
        await damage(path.join(copy, name));
        await expect(verify(copy), name).rejects.toThrow(/damaged|not a backup/);
      }
    }
  });
});
