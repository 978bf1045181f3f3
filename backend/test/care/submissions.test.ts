import { api } from '@school-family/contract';
import JSZip from 'jszip';
import { expect, it } from 'vitest';
import { DAY } from '../../src/lib/clock.ts';
import { sweepMediaJob } from '../../src/services/media/sweep.service.ts';
import { upload } from '../support/media.ts';
import { useWorld } from '../support/world.ts';
import { inboxKinds, recording } from './support.ts';

const world = useWorld();

async function lesson() {
  const room = await world.classroom('Minjun', 'Seoa');
  const params = { id: (await room.post({ kind: 'learning' })).id };
  const [parent, otherParent] = room.parents;
  const [childId] = room.childIds;
  const submit = async (body = {}, options = {}) =>
    parent.attempt(api.createSubmission, {
      params,
      body: { childId, mediaId: await recording(parent), ...body },
      ...options,
    });
  const heardBy = (person) => person.call(api.listSubmissions, { params });
  return { ...room, params, parent, otherParent, childId, submit, heardBy };
}

const play = async (path: string) => (await fetch(world.url + path)).status;

it("lets the teachers and the child's guardians play a recording, and no other family", async () => {
  const { submit, heardBy, teacher, otherParent, classId, childId, params } = await lesson();
  const spouse = await world.signIn();
  await world.enrol(classId, spouse, { id: childId });
  const sockets = await Promise.all([teacher.connect(), otherParent.connect()]);
  const { status, data } = await submit();
  expect(status).toBe(201);
  expect(data).toMatchObject({ postId: params.id, childId, childName: 'Minjun', durationSec: 2 });

  for (const listener of [teacher, spouse]) {
    const [heard] = await heardBy(listener);
    expect([heard.id, await play(heard.audioPath)]).toEqual([data.id, 200]);
  }
  expect(await heardBy(otherParent)).toEqual([]);
  expect(await world.received(teacher, sockets[0])).toEqual([
    { type: 'submission', classId, targetId: params.id },
    { type: 'push', kind: 'submission', targetId: params.id },
  ]);
  expect(await world.received(otherParent, sockets[1])).toEqual([]);
});

it('makes one submission of a retry', async () => {
  const { submit, heardBy, teacher, parent } = await lesson();
  const body = { mediaId: await recording(parent) };
  const headers = { 'Idempotency-Key': 'take' };
  const replies = await Promise.all([submit(body, { headers }), submit(body, { headers })]);
  expect(replies.map(({ status }) => status)).toEqual([201, 201]);
  expect((await submit(body)).error.code).toBe('media_not_ready');
  expect(await heardBy(teacher)).toHaveLength(1);
  expect(await inboxKinds(teacher)).toEqual(['submission']);
});

it("refuses a photo, another's upload, another's child, a sibling it is not for, and a notice", async () => {
  const { submit, heardBy, post, teacher, parent, otherParent, classId, childId, childIds } = await lesson();
  expect((await submit({ mediaId: (await upload(parent)).id })).error.code).toBe('media_not_ready');
  expect((await submit({ mediaId: await recording(otherParent) })).error.code).toBe('media_not_ready');
  expect((await submit({ childId: childIds[1] })).error.fields).toEqual({ childId: 'invalid' });

  const sibling = await world.enrol(classId, parent, 'Minseo');
  const params = { id: (await post({ kind: 'learning', audienceChildIds: [childId] })).id };
  expect((await submit({ childId: sibling }, { params })).error.fields).toEqual({ childId: 'invalid' });
  expect((await submit({}, { params: { id: (await post()).id } })).error.code).toBe('not_learning');
  expect(await heardBy(teacher)).toEqual([]);
});

it('leaves a recording with its family when the post is deleted and swept', async () => {
  const { submit, heardBy, teacher, parent, params } = await lesson();
  const { data } = await submit();
  const [forTeacher] = await heardBy(teacher);
  await teacher.call(api.deletePost, { params });
  expect([await play(forTeacher.audioPath), await play(data.audioPath)]).toEqual([404, 200]);

  await world.advance(10 * DAY);
  await world.runJob(sweepMediaJob);
  await world.drainJobs();
  expect(await world.ctx.prisma.post.count({ where: params })).toBe(0);
  await parent.refresh();
  const archive = await JSZip.loadAsync(await (await parent.fetch(api.exportMyData)).arrayBuffer());
  const saved = await Promise.all(archive.file(/\.wav$/).map((file) => file.async('uint8array')));
  expect(saved.map(({ length }) => length)).toEqual([data.media.sizeBytes]);
});

it('lets its sender alone delete a recording, which takes its file and link along', async () => {
  const { submit, heardBy, teacher, parent, classId, childId, params: lessonParams } = await lesson();
  const spouse = await world.signIn();
  await world.enrol(classId, spouse, { id: childId });
  const { data } = await submit();
  const [socket, params] = [await teacher.connect(), { id: data.id }];
  expect((await spouse.attempt(api.deleteSubmission, { params })).status).toBe(404);
  await parent.call(api.deleteSubmission, { params });
  await world.drainJobs();
  expect([await heardBy(teacher), await play(data.audioPath)]).toEqual([[], 404]);
  expect(await world.received(teacher, socket)).toEqual([
    { type: 'submission', classId, targetId: lessonParams.id },
  ]);
  await expect(world.ctx.storage.read(data.media.storagePath)).rejects.toThrow();
});
