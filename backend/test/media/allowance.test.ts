import { statfs } from 'node:fs/promises';
import { api, uploadType, type UploadType } from '@school-family/contract';
import { expect, it, onTestFinished, vi } from 'vitest';
import { isDiskLow } from '../../src/services/media/disk-reserve.ts';
import type { Client } from '../support/client.ts';
import { announce, fileForm, photo, upload, wave } from '../support/media.ts';
import { useWorld } from '../support/world.ts';

// A test cannot fill the disk. `npm run faults` fills a real one.
vi.mock('node:fs/promises', async (original) => {
  const real = await original<typeof import('node:fs/promises')>();
  return { ...real, statfs: vi.fn(real.statfs) };
});

const world = useWorld();
const MB = 1024 * 1024;

async function answerTo(person: Client, type: UploadType, sizeBytes = 1) {
  const { error } = await person.attempt(api.initUpload, {
    body: { type, sizeBytes, mimeType: 'a/b', name: 'a.pdf' },
  });
  return error?.code ?? 'taken';
}

async function typesOpenTo(person: Client) {
  const answers = await Promise.all(uploadType.options.map((type) => answerTo(person, type)));
  expect(answers.filter((answer) => answer !== 'taken' && answer !== 'upload_not_allowed')).toEqual([]);
  return uploadType.options.filter((_, index) => answers[index] === 'taken');
}

const diskWith = (freeMegabytes: number) => ({ bsize: MB, blocks: 100_000, bavail: freeMegabytes }) as never;

it('takes only the kinds of file that a person has a use for', async () => {
  const { teacher, parents, params } = await world.classroom('민준');
  expect(await typesOpenTo(await world.signIn())).toEqual(['photo']);
  expect(await typesOpenTo(parents[0])).toEqual(['photo', 'audio']);
  expect(await typesOpenTo(teacher)).toEqual(uploadType.options);
  await teacher.call(api.archiveClass, { params });
  for (const person of [teacher, parents[0]]) expect(await typesOpenTo(person)).toEqual(['photo']);
});

it('takes 100 MB of profile photos a day from an account with no class', async () => {
  const [person, large] = [await world.signIn(), Buffer.concat([await photo()], 19 * MB)];
  for (let sent = 0; sent < 4; sent++) await upload(person, 'photo', large);
  await expect(upload(person, 'photo', large)).rejects.toThrow('too_many_uploads');
});

it("stores 1,000 MB for all of a teacher's classes together, until a family has joined", async () => {
  const { teacher, classId } = await world.classroom();
  const [{ id }, understated] = [await upload(teacher), await announce(teacher, 'audio', 1)];
  await world.ctx.prisma.media.update({ where: { id }, data: { sizeBytes: 999 * MB } });
  await teacher.call(api.createClass, { body: { name: '달님반' } });
  expect([await answerTo(teacher, 'video', MB), await answerTo(teacher, 'video', 2 * MB)]).toEqual([
    'taken',
    'class_storage_full',
  ]);
  expect(
    (await teacher.attempt(api.putUpload, { params: understated, body: fileForm(wave(150)) })).error.code,
  ).toBe('class_storage_full');

  await world.enrol(classId, await world.signIn(), '민준');
  expect(await answerTo(teacher, 'video', 300 * MB)).toBe('taken');
});

it('counts the text of every copy of a document towards that', async () => {
  const { teacher, post } = await world.classroom();
  const { id } = await upload(teacher);
  await post({ mediaIds: [id] });
  const content = { create: { text: 'a'.repeat(MB / 2), letters: 'a'.repeat(MB / 2), pages: [] } };
  await world.ctx.prisma.media.update({
    where: { id },
    data: { type: 'document', name: 'a.docx', sizeBytes: 998.5 * MB, content },
  });
  const copy = async () => (await teacher.attempt(api.copyUpload, { params: { id } })).error?.code;
  expect([await copy(), await copy()]).toEqual([undefined, 'class_storage_full']);
});

it('leaves a gigabyte of the disk free, also when it fills while a file is arriving', async () => {
  onTestFinished(() => void vi.mocked(statfs).mockReset());
  const { teacher } = await world.classroom('민준');
  vi.mocked(statfs).mockResolvedValue(diskWith(1024 + 100));
  expect([await answerTo(teacher, 'video', 99 * MB), await answerTo(teacher, 'video', 101 * MB)]).toEqual([
    'taken',
    'storage_full',
  ]);
  expect(await isDiskLow(world.ctx)).toBe(true);
  vi.mocked(statfs).mockResolvedValue(diskWith(2100));
  expect(await isDiskLow(world.ctx)).toBe(false);

  const params = await announce(teacher, 'audio', 1);
  vi.mocked(statfs)
    .mockResolvedValue(diskWith(1000))
    .mockResolvedValueOnce(diskWith(2000))
    .mockResolvedValueOnce(diskWith(2000));
  expect(await teacher.attempt(api.putUpload, { params, body: fileForm(wave(200)) })).toMatchObject({
    status: 507,
    error: { code: 'storage_full' },
  });
  expect(await isDiskLow(world.ctx)).toBe(true);
});
