import { appendFile, open, readdir } from 'node:fs/promises';
import { expect, it, onTestFinished, vi } from 'vitest';
import { copyJournal, FileJournal, readJournal } from '../../src/gateways/journal/file.journal.ts';
import { privateFolder } from './scratch.ts';

const entry = (postId: string) => ({ kind: 'post_deleted', postId }) as const;
const idsIn = async (...folders: string[]) =>
  (await readJournal(folders, () => true)).map((line) => 'postId' in line && line.postId);

it('keeps what several writers append at once, in order', async () => {
  const folder = await privateFolder();
  const writers = [new FileJournal(folder), new FileJournal(folder)];
  const ids = Array.from({ length: 40 }, (_, n) => `post ${n}`);
  await Promise.all(ids.map((id, n) => writers[n % 2]!.append([entry(id)], n + 1, [])));
  expect(await idsIn(folder)).toEqual(ids);
  expect(await readJournal([folder], ({ sequence = 0 }) => sequence > 40)).toEqual([]);
});

it('goes by the sequence, whatever the clock said', async () => {
  const folder = await privateFolder();
  const journal = new FileJournal(folder);
  onTestFinished(() => void vi.useRealTimers());
  for (const [index, year] of ['2028', '2026', '2027'].entries()) {
    vi.setSystemTime(year);
    await journal.append([entry(year)], index + 1, []);
  }
  expect(await idsIn(folder)).toEqual(['2028', '2026', '2027']);
});

it('loses nothing else to a write that was cut short', async () => {
  const folder = await privateFolder();
  const journal = new FileJournal(folder);
  await journal.append([entry('before')], 1, []);
  await appendFile(`${folder}/${(await readdir(folder))[0]}`, '\n{"at":"20');
  await journal.append([entry('after')], 2, []);
  expect(await idsIn(folder)).toEqual(['before', 'after']);
});

it('names a copy that it cannot write, and can fill the gap later', async () => {
  const [folder, copy] = [await privateFolder(), await privateFolder()];
  const [journal, unmounted] = [new FileJournal(folder), `${copy}/unmounted`];
  expect(await journal.append([entry('missed')], 1, [unmounted])).toEqual([unmounted]);
  expect(await journal.append([entry('copied')], 2, [copy])).toEqual([]);
  expect(await idsIn(copy)).toEqual(['copied']);
  await copyJournal(folder, copy);
  expect(await idsIn(copy)).toEqual(['missed', 'copied']);
  expect(await idsIn(folder, copy)).toEqual(['missed', 'copied']);
});

it('copies a file that is longer than any string can be', async () => {
  const [folder, copy] = [await privateFolder(), await privateFolder()];
  const journal = new FileJournal(folder);
  await journal.append([entry('before')], 1, []);
  // Holes with a line break after each, which take no room on the disk.
  const file = await open(`${folder}/${(await readdir(folder))[0]}`, 'r+');
  await file.write('\n', (await file.stat()).size);
  for (let megabyte = 1; megabyte <= 513; megabyte++) await file.write('\n', megabyte * 2 ** 20);
  await file.close();
  await journal.append([entry('after')], 2, []);
  await copyJournal(folder, copy);
  for (const place of [folder, copy]) expect(await idsIn(place)).toEqual(['before', 'after']);
});

it('keeps every line whole when long changes are written side by side', async () => {
  const folder = await privateFolder();
  const journal = new FileJournal(folder);
  const entries = Array.from({ length: 20 }, (_, n) => entry(`${n}`.padEnd(150_000, 'x')));
  await Promise.all([1, 2, 3].map((sequence) => journal.append(entries, sequence, [])));
  expect(
    await idsIn(folder).then(
      ({ length }) => length,
      () => 'damaged',
    ),
  ).toBe(60);
});
