import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import { api, limits } from '@school-family/contract';
import { expect, it, onTestFinished, vi } from 'vitest';
import { DAY, HOUR } from '../../src/lib/clock.ts';
import type { Client } from '../support/client.ts';
import { announce, download, fileForm, fixture, photo, upload, wave } from '../support/media.ts';
import { useWorld } from '../support/world.ts';

const world = useWorld({ env: { UPLOAD_MEGABYTES_PER_USER_PER_DAY: '20' } });

const newTeacher = async () => (await world.classroom()).teacher;

/** Sends the first half of a photo, and returns once the server has let the request in. */
async function halfSent(client: Client) {
  const file = await photo();
  const params = await announce(client, 'photo', file.length);
  const form = new Response(fileForm(file));
  const headers = {
    Authorization: `Bearer ${client.accessToken}`,
    'Content-Type': form.headers.get('content-type')!,
  };
  const body = Buffer.from(await form.arrayBuffer());
  const spent = async () =>
    (await world.ctx.prisma.rateLimit.aggregate({ _sum: { points: true } }))._sum.points!;
  const before = await spent();
  const put = request(`${world.url}/media/${params.uploadId}`, { method: 'PUT', headers }).on(
    'error',
    () => undefined,
  );
  put.setHeader('Content-Length', body.length);
  put.write(body.subarray(0, body.length / 2));
  await expect.poll(spent).toBeGreaterThan(before);
  const finish = async () =>
    (await once(put.end(body.subarray(body.length / 2)), 'response'))[0].resume().statusCode;
  return { params, file, finish, hangUp: () => put.destroy() };
}

it.each([
  [{ type: 'photo', sizeBytes: limits.mediaBytes.photo + 1 }, 413, 'media_too_large'],
  [{ type: 'video', sizeBytes: 400 * 1024 * 1024 }, 413, 'media_too_large'],
  [{ type: 'audio', sizeBytes: limits.mediaBytes.audio + 1 }, 413, 'media_too_large'],
  [{ type: 'video', sizeBytes: 1, durationSec: 301 }, 413, 'video_too_long'],
  [{ type: 'photo', sizeBytes: 0 }, 400, 'media_damaged'],
  [{ type: 'video', sizeBytes: limits.mediaBytes.video, durationSec: 300.4 }, 201, undefined],
  [{ type: 'audio', sizeBytes: 1, durationSec: 3600 }, 201, undefined],
  [{ type: 'audio', sizeBytes: 1, durationSec: 7201 }, 413, 'audio_too_long'],
  [{ type: 'document', sizeBytes: limits.mediaBytes.document + 1, name: 'a.pdf' }, 413, 'media_too_large'],
  [{ type: 'document', sizeBytes: 1 }, 400, 'invalid_input'],
] as const)('init answers %j with %i', async (file, status, code) => {
  const reply = await (await newTeacher()).attempt(api.initUpload, { body: { ...file, mimeType: 'a/b' } });
  expect([reply.status, reply.error?.code]).toEqual([status, code]);
});

it('keeps the order of attachments, and gives each to one post of its uploader', async () => {
  const { teacher, classId, params, post } = await world.classroom();
  const ids = (
    await Promise.all((['audio', 'photo', 'video'] as const).map((type) => upload(teacher, type)))
  ).map(({ id }) => id);
  const published = await post({ mediaIds: ids.toReversed() });
  expect(published.media.map(({ id, postId }) => [id, postId])).toEqual(
    ids.toReversed().map((id) => [id, published.id]),
  );

  const spare = await upload(teacher);
  const unfinished = await announce(teacher, 'photo', 1);
  await teacher.call(api.putUpload, { params: unfinished, body: fileForm(await photo()) });
  const someoneElses = await upload(await world.addTeacher(classId));
  for (const other of [ids[0], spare.id, unfinished.uploadId, someoneElses.id]) {
    const reply = await teacher.attempt(api.createPost, {
      params,
      body: { kind: 'news', mediaIds: [spare.id, other] },
    });
    expect(reply.error?.code).toBe('media_not_ready');
  }
  expect((await teacher.call(api.listPosts, { params })).data).toHaveLength(1);
});

it('gives an upload to only one of several posts sent at once', async () => {
  const { teacher, params } = await world.classroom();
  const body = { kind: 'news' as const, mediaIds: [(await upload(teacher)).id] };
  const replies = await Promise.all(
    [1, 2, 3, 4].map(() => teacher.attempt(api.createPost, { params, body })),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
});

it('lets a PUT and a complete be repeated, but never changes a finished file', async () => {
  const teacher = await newTeacher();
  const params = await announce(teacher, 'photo', 1);
  const put = async (width: number) =>
    (await teacher.attempt(api.putUpload, { params, body: fileForm(await photo({ width })) })).status;
  expect([await put(64), await put(64)]).toEqual([200, 200]);
  const item = await teacher.call(api.completeUpload, { body: params });
  expect(await put(32)).toBe(409);
  expect(await teacher.call(api.completeUpload, { body: params })).toMatchObject({ id: item.id, width: 64 });
});

it('refuses fewer bytes than were announced, even in a format that cannot tell', async () => {
  const teacher = await newTeacher();
  const recording = fixture('recording.webm');
  const params = await announce(teacher, 'audio', recording.length);
  const reply = await teacher.attempt(api.putUpload, { params, body: fileForm(recording.subarray(0, 3000)) });
  expect(reply.error.code).toBe('media_damaged');
});

it('names the missing part when the body is not a form with one file', async () => {
  const teacher = await newTeacher();
  const params = await announce(teacher, 'photo', 1);
  const misnamed = new FormData();
  misnamed.append('picture', new Blob(['a']));
  for (const body of [undefined, new FormData(), misnamed])
    expect((await teacher.attempt(api.putUpload, { params, body })).error.fields).toHaveProperty('file');
});

it('finishes an upload whose token expired on the way', async () => {
  const teacher = await newTeacher();
  const { params, finish } = await halfSent(teacher);
  await world.advance(2 * HOUR);
  expect((await teacher.fetch(api.getMe)).status).toBe(401);
  expect(await finish()).toBe(200);
  expect((await teacher.call(api.completeUpload, { body: params })).width).toBe(64);
});

it('keeps nothing of an upload that is cut off, and takes it again', async () => {
  const teacher = await newTeacher();
  const { params, file, hangUp } = await halfSent(teacher);
  await expect.poll(() => readdir(path.join(world.dataDir, 'spool'))).toEqual([]);
  hangUp();
  expect((await teacher.attempt(api.completeUpload, { body: params })).status).toBe(409);
  await teacher.call(api.putUpload, { params, body: fileForm(file) });
  expect((await teacher.call(api.completeUpload, { body: params })).width).toBe(64);
});

it('acknowledges nothing while storage is down, and recovers', async () => {
  const teacher = await newTeacher();
  const params = await announce(teacher, 'photo', 1);
  const put = async () => teacher.attempt(api.putUpload, { params, body: fileForm(await photo()) });
  const failing = vi.spyOn(world.ctx.storage, 'put').mockRejectedValue(new Error('No space left'));
  onTestFinished(() => failing.mockRestore());
  expect((await put()).error.code).toBe('unavailable');
  expect((await teacher.attempt(api.completeUpload, { body: params })).status).toBe(409);
  failing.mockRestore();
  await put();
  expect((await download(world, (await teacher.call(api.completeUpload, { body: params })).url)).status).toBe(
    200,
  );
});

it("bounds one account's uploads for a day", async () => {
  const teacher = await newTeacher();
  const sound = wave(450);
  await upload(teacher, 'audio', sound);
  await upload(teacher, 'audio', sound);
  const params = await announce(teacher, 'audio', sound.length);
  const { status, error } = await teacher.attempt(api.putUpload, { params, body: fileForm(sound) });
  expect([status, error.code]).toEqual([429, 'too_many_uploads']);
  await upload(await newTeacher());
  await world.advance(DAY);
  await upload(teacher, 'audio', sound);
});

it("keeps the file's name out of the logs", async () => {
  await upload(await newTeacher());
  expect(world.logLines.join()).not.toContain('민준');
});
