import { setTimeout as sleep } from 'node:timers/promises';
import { api } from '@school-family/contract';
import { expect, it, vi } from 'vitest';
import { isRowGone } from '../../src/db/failures.ts';
import { transact } from '../../src/services/change.ts';
import { notify } from '../../src/services/notify.ts';
import type { Client } from '../support/client.ts';
import { announce, fileForm, photo, upload } from '../support/media.ts';
import { useWorld } from '../support/world.ts';
import {
  admit,
  admitTeacher,
  hasFiles,
  invite,
  lesson,
  newClass,
  postIds,
  receiptState,
  tablesHolding,
} from './steps.ts';

const world = useWorld();
/** How long the deletion waits before it starts, or with a minus the others, so that each side wins some rounds. */
const HEAD_STARTS = [-20, -5, 0, 0, 5, 20, 60];

/** Whatever the order, nothing fails and the purge ends. */
async function race(
  person: Client,
  headStart: number,
  requests: (() => Promise<{ status: number }>)[],
  beforePurge = async () => {},
) {
  const [{ receiptId }, ...replies] = await Promise.all([
    sleep(Math.max(0, headStart)).then(() => person.call(api.deleteMe)),
    ...requests.map((request) => sleep(Math.max(0, -headStart)).then(request)),
  ]);
  for (const { status } of replies) expect(status).toBeLessThan(500);
  await beforePurge();
  await world.drainJobs();
  expect(await receiptState(world, receiptId)).toBe('purged');
  expect(await tablesHolding(world, person.id)).toEqual([]);
}

it.each(HEAD_STARTS)('leaves nothing of a teacher who is posting (%i ms)', async (headStart) => {
  const { teacher, parents, params, classId, post } = await world.classroom('Minjun');
  const [earlier, picture] = [await post(), await upload(teacher)];
  const body = { kind: 'notice', title: 'Raced', body: 'Raced' } as const;
  await race(
    teacher,
    headStart,
    [
      () => teacher.attempt(api.createPost, { params, body: { ...body, mediaIds: [picture.id] } }),
      () => teacher.attempt(api.createPost, { params, body, headers: { 'Idempotency-Key': 'raced' } }),
      () => teacher.attempt(api.createClass, { body: { name: 'Raced' } }),
      () => teacher.attempt(api.updateMe, { body: { displayName: 'Raced' } }),
      () => parents[0].attempt(api.createComment, { params: { id: earlier.id }, body: { body: 'Raced' } }),
      () => parents[0].attempt(api.markPostRead, { params: { id: earlier.id } }),
    ],
    async () => expect(await postIds(parents[0], classId)).toEqual([]),
  );
  expect([await tablesHolding(world, 'Raced', earlier.id), await hasFiles(world, picture.id)]).toEqual([
    [],
    false,
  ]);
});

it.each(HEAD_STARTS)('leaves nothing of a parent who is joining and sending (%i ms)', async (headStart) => {
  const { teacher, parents, childIds, params, classId } = await world.classroom('Raced child');
  const [parent, childId] = [parents[0], childIds[0]];
  const otherClassId = await newClass(teacher);
  const [id] = await invite(teacher, otherClassId, { phones: [parent.phone] });
  const [task, sound] = [await lesson(teacher, classId), await upload(parent, 'audio')];
  await race(
    parent,
    headStart,
    [
      () => parent.attempt(api.joinInvitation, { params: { id: id! }, body: { childName: 'Raced joiner' } }),
      () => parent.attempt(api.addSibling, { params, body: { name: 'Raced sibling' } }),
      () => parent.attempt(api.createRequest, { params, body: { type: 'home', childId, notes: 'Raced' } }),
      () =>
        parent.attempt(api.createSubmission, {
          params: { id: task.id },
          body: { childId, mediaId: sound.id },
        }),
      () =>
        teacher.attempt(api.createPost, {
          params,
          body: { kind: 'news', body: 'Raced', audienceChildIds: [childId] },
        }),
    ],
    async () => {
      for (const id of [classId, otherClassId])
        expect(await teacher.call(api.listChildren, { params: { id } })).toEqual([]);
    },
  );
  expect([await tablesHolding(world, 'Raced', parent.phone), await hasFiles(world, sound.id)]).toEqual([
    [],
    false,
  ]);
});

it.each(HEAD_STARTS)('keeps a guardian who joins meanwhile, with one child (%i ms)', async (headStart) => {
  const [teacher, parent, partner] = [await world.signIn(), await world.signIn(), await world.signIn()];
  const classId = await newClass(teacher);
  const ids = await invite(teacher, classId, {
    rows: [{ childName: 'Jiho', phones: [parent.phone, partner.phone] }],
  });
  const join = (person: Client, id) =>
    person.attempt(api.joinInvitation, { params: { id }, body: { childName: 'Jiho' } });
  await join(parent, ids[0]);
  await race(parent, headStart, [() => join(partner, ids[1])]);
  expect(await teacher.call(api.listChildren, { params: { id: classId } })).toMatchObject([
    { name: 'Jiho', parentUserId: partner.id },
  ]);
});

it.each(HEAD_STARTS)('leaves nobody in an open class that has no teacher (%i ms)', async (headStart) => {
  const [teacher, parent] = [await world.signIn(), await world.signIn()];
  const classId = await newClass(teacher);
  const [id] = await invite(teacher, classId, { phones: [parent.phone] });
  await race(teacher, headStart, [
    () => parent.attempt(api.joinInvitation, { params: { id: id! }, body: { childName: 'Jiho' } }),
  ]);
  const joined = await parent.call(api.listClasses);
  if (joined.length > 0) expect(joined).toMatchObject([{ archived: true }]);
  else expect(await tablesHolding(world, classId)).toEqual([]);
});

it('erases the child when both guardians delete at once, and archives when both teachers do', async () => {
  const [teacher, colleague, mother, father, neighbour] = await Promise.all(
    [1, 2, 3, 4, 5].map((n) => world.signIn(`Person ${n}`)),
  );
  const classIds = [await newClass(teacher), await newClass(teacher)];
  const childIds: string[] = [];
  for (const classId of classIds) {
    await admitTeacher(teacher, classId, colleague);
    childIds.push(await admit(teacher, classId, 'Jiho', mother, father));
    await admit(teacher, classId, 'Seoa', neighbour);
  }
  const leavers = [teacher, colleague, mother, father];
  await Promise.all(leavers.map((person) => person.call(api.deleteMe)));
  await world.drainJobs();
  expect(await tablesHolding(world, ...childIds, ...leavers.map(({ id }) => id))).toEqual([]);
  expect(await neighbour.call(api.listClasses)).toMatchObject([{ archived: true }, { archived: true }]);
  expect(
    (await neighbour.call(api.listNotifications)).data.filter(({ kind }) => kind === 'class_archived'),
  ).toHaveLength(2);
});

it('answers one of two deletions at once, and refuses the other', async () => {
  const person = await world.signIn();
  const replies = await Promise.all([person.attempt(api.deleteMe), person.attempt(api.deleteMe)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);
});

it.each([false, true])(
  'takes back a file that reaches storage after the deletion (purged first: %s)',
  async (purgeFirst) => {
    const person = await world.signIn();
    const bytes = await photo();
    const params = await announce(person, 'photo', bytes.length);
    const { storage } = world.ctx;
    const put = storage.put.bind(storage);
    const slowPut = vi.spyOn(storage, 'put').mockImplementationOnce(async (...file) => {
      await person.call(api.deleteMe);
      if (purgeFirst) await world.drainJobs();
      return put(...file);
    });
    expect((await person.fetch(api.putUpload, { params, body: fileForm(bytes) })).status).toBe(404);
    slowPut.mockRestore();
    expect(await hasFiles(world, params.uploadId)).toBe(false);
  },
);

it.each(['Post', 'User'])(
  'leaves no inbox row of a %s that is erased while one is written, or before',
  async (table) => {
    const { classId, post } = await world.classroom('Minjun');
    const { id: postId } = await post();
    const { id: userId } = await world.signIn();
    const { ctx } = world;
    const subject = { kind: 'reminder', targetId: postId, postId, classId } as const;
    const blocked = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
    let erasure;
    await transact(ctx, async (change) => {
      await notify(change, [userId], subject);
      erasure = ctx.pool.query(`DELETE FROM "${table}" WHERE id = ANY($1)`, [[postId, userId]]);
      await expect.poll(async () => (await ctx.pool.query(blocked)).rowCount, { timeout: 20_000 }).toBe(1);
    });
    await erasure;
    // An erased reader is skipped. A change about an erased post is refused, which its caller sees as a 404.
    const wasRefused = await transact(ctx, (change) => notify(change, [userId], subject)).then(
      () => false,
      isRowGone,
    );
    expect(wasRefused).toBe(table === 'Post');
    const where = table === 'Post' ? { postId } : { userId };
    expect(await ctx.prisma.notification.count({ where })).toBe(0);
  },
);
