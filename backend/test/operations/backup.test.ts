import { execFileSync } from 'node:child_process';
import { cp, mkdir, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { api } from '@school-family/contract';
import { describe, expect, it, onTestFinished } from 'vitest';
import { loadSecret } from '../../src/config/secret.ts';
import { DAY } from '../../src/lib/clock.ts';
import { fileKey } from '../../src/services/media/files.ts';
import { backUp } from '../../src/services/operations/backup/backup.service.ts';
import { verifyBackup } from '../../src/services/operations/backup/restore.service.ts';
import { backupName } from '../../src/services/operations/backup/shelf.ts';
import { fingerprintOf } from '../../src/services/operations/installation.service.ts';
import { uploadPhoto } from '../support/everyday.ts';
import { World } from '../support/world.ts';
import { privateFolder } from './scratch.ts';

async function runningSchool() {
  const world = await new World().start({ env: { DATA_DIR: await privateFolder() } });
  onTestFinished(() => world.stop());
  const { config, storage } = world.ctx;
  const [teacher, shelf, secret] = [await world.signIn(), await privateFolder(), await loadSecret(config)];
  const photo = await uploadPhoto(teacher);
  const backup = (overrides = {}) =>
    backUp({ config, storage, secret, report: () => undefined, ...overrides }, shelf);
  async function shelve(daysAgo: number, fingerprint = fingerprintOf(secret), suffix = '') {
    const name = backupName(new Date(Date.now() - daysAgo * DAY), fingerprint) + suffix;
    await mkdir(path.join(shelf, name));
    return name;
  }
  return { world, teacher, shelf, photo, photoFile: `media/${fileKey(photo.id, 'file')}`, backup, shelve };
}
const verify = (folder: string) => verifyBackup(folder, () => undefined);

describe('a backup', () => {
  it('is private, reports its progress, and can be checked with ordinary tools', async () => {
    const { backup } = await runningSchool();
    const lines: string[] = [];
    const folder = await backup({ report: (line: string) => lines.push(line) });
    expect(lines).toContain('Media files saved: 2 of 2');
    expect((await stat(folder)).mode & 0o777).toBe(0o700);
    const checker = process.platform === 'darwin' ? 'shasum' : 'sha256sum';
    expect(String(execFileSync(checker, ['-c', 'SHA256SUMS'], { cwd: folder }))).toContain('secret: OK');
  });

  it('removes its own that are over 28 days old or unfinished, and nothing else', async () => {
    const { shelf, backup, shelve } = await runningSchool();
    await mkdir(path.join(shelf, 'holiday photos'));
    const kept = ['holiday photos', await shelve(27.9), await shelve(400, '0123456789abcdef')];
    await shelve(28.1);
    await shelve(1, undefined, '.unfinished');
    const folder = await backup();
    expect((await readdir(shelf)).sort()).toEqual([...kept, path.basename(folder)].sort());
  });

  it('leaves nothing and removes nothing when it fails', async () => {
    const { shelf, backup, shelve } = await runningSchool();
    const old = await shelve(40);
    await expect(
      backup({ storage: { read: () => Promise.reject(new Error('storage is down')) } }),
    ).rejects.toThrow('down');
    expect(await readdir(shelf)).toEqual([old]);
  });

  it('fails, and keeps the old ones, when storage has lost a file', async () => {
    const { world, shelf, photoFile, backup, shelve } = await runningSchool();
    const old = await shelve(40);
    await rm(path.join(world.dataDir, photoFile));
    await expect(backup()).rejects.toThrow('lacks the files of 1 media');
    expect(await readdir(shelf)).toContain(old);
  });

  it('succeeds when a photo is deleted while it runs', async () => {
    const { world, teacher, photo, backup } = await runningSchool();
    let deletion: Promise<void> | undefined;
    async function read(key: string) {
      await (deletion ??= teacher
        .call(api.discardUpload, { params: { uploadId: photo.id } })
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
    for (const name of ['SHA256SUMS', 'manifest.json', 'secret', 'tables/User.gz', photoFile]) {
      for (const damage of damages) {
        const copy = await privateFolder();
        await cp(original, copy, { recursive: true });
        await damage(path.join(copy, name));
        await expect(verify(copy), name).rejects.toThrow(/damaged|not a backup/);
      }
    }
  });
});
