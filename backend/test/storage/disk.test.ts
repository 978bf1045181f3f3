import { mkdtempSync } from 'node:fs';
import { readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { DiskStorage } from '../../src/gateways/storage/disk.storage.ts';
import { listed, storageSuite } from './storage-suite.ts';

const root = mkdtempSync(path.join(tmpdir(), 'school-family-'));
const storage = new DiskStorage(root);
afterAll(() => rm(root, { recursive: true, force: true }));

storageSuite(() => storage);

it('keeps files from other accounts on the machine', async () => {
  await storage.put('ab/private.file', Readable.from([Buffer.from('a')]), 1);
  expect((await stat(path.join(root, 'ab/private.file'))).mode & 0o077).toBe(0);
});

it('leaves no half-written file when a body fails at once', async () => {
  const puts = Array.from({ length: 300 }, (_, n) => storage.put(`ab/short-${n}`, Readable.from([]), 1));
  expect((await Promise.allSettled(puts)).filter(({ status }) => status === 'fulfilled')).toEqual([]);
  expect(await readdir(path.join(root, '.partial'))).toEqual([]);
});

it('hides the half-written file of a crash, and removes it with its key', async () => {
  await writeFile(path.join(root, '.partial', `${encodeURIComponent('ab/crashed.file')}~1`), 'half');
  expect((await listed(storage)).filter(({ key }) => key.includes('crashed'))).toEqual([]);
  await storage.remove(['ab/crashed.file']);
  expect(await readdir(path.join(root, '.partial'))).toEqual([]);
});

it('does not report files as removed while their disk is away', async () => {
  await rename(root, `${root}-away`);
  onTestFinished(() => rename(`${root}-away`, root));
  await expect(storage.remove(['ab/private.file'])).rejects.toThrow();
  await expect(storage.probe()).rejects.toThrow();
});
