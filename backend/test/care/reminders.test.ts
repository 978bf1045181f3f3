import { api } from '@school-family/contract';
import { beforeEach, expect, it } from 'vitest';
import { HOUR, MINUTE } from '../../src/lib/clock.ts';
import { useWorld } from '../support/world.ts';
import { followUps, freshMorning, inboxKinds, later, laterAt } from './support.ts';

const world = useWorld();
beforeEach(() => freshMorning(world));

async function notice(...childNames: string[]) {
  const room = await world.classroom(...childNames);
  const params = { id: (await room.post()).id };
  return { ...room, params, remind: () => room.teacher.attempt(api.remindUnread, { params }) };
}

it('notifies and texts exactly the families who have not read, at once', async () => {
  const { teacher, parents, classId, childIds, post } = await world.classroom('Read', 'Unread', 'Left out');
  const [spouseOfReader, spouseOfUnread, twoChildren] = [
    await world.signIn(),
    await world.signIn(),
    await world.signIn(),
  ];
  await world.enrol(classId, spouseOfReader, { id: childIds[0] });
  await world.enrol(classId, spouseOfUnread, { id: childIds[1] });
  await world.enrol(classId, twoChildren, { id: childIds[0] });
  const sibling = await world.enrol(classId, twoChildren, 'Sibling');
  const params = { id: (await post({ audienceChildIds: [childIds[0], childIds[1], sibling] })).id };
  await parents[0].call(api.markPostRead, { params });

  expect(await teacher.call(api.remindUnread, { params })).toEqual({ remindedCount: 2 });
  await world.drainJobs();
  for (const person of [parents[1], spouseOfUnread, twoChildren]) {
    expect(await inboxKinds(person)).toEqual(['reminder', 'notice']);
    expect(followUps(world, person)).toEqual([expect.stringContaining(`/app/posts/${params.id}`)]);
  }
  for (const person of [parents[0], spouseOfReader, parents[2], teacher]) {
    expect(await inboxKinds(person)).not.toContain('reminder');
    expect(followUps(world, person)).toEqual([]);
  }
});

it("stands for the notice's own text, which then does not follow", async () => {
  const { remind, parents } = await notice('Minjun');
  await remind();
  await world.drainJobs();
  await later(world, 4 * HOUR);
  expect(followUps(world, parents[0])).toHaveLength(1);
});

it('works once an hour, also when two taps race', async () => {
  const { remind, teacher, params } = await notice('Minjun');
  const replies = await Promise.all([remind(), remind()]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 429]);
  expect((await teacher.call(api.listReads, { params })).remindedAt).not.toBeNull();

  await world.advance(58 * MINUTE);
  const { error } = await remind();
  expect(error.code).toBe('reminded_recently');
  expect(error.retryAfterSec).toBeLessThanOrEqual(120);
  await world.advance(2 * MINUTE);
  expect((await remind()).status).toBe(200);
});

it('waits out the three hours since the last text, and two reminders then make one', async () => {
  const { remind, parents, params } = await notice('Minjun');
  await later(world, 15 * MINUTE);
  await remind();
  await later(world, HOUR);
  await remind();
  await later(world, HOUR);
  expect(followUps(world, parents[0])).toHaveLength(1);
  await later(world, HOUR);
  await later(world, 3 * HOUR);
  const aboutIt = expect.stringContaining(`/app/posts/${params.id}`);
  expect(followUps(world, parents[0])).toEqual([aboutIt, aboutIt]);
});

it('pushes at night, and holds its text until morning', async () => {
  await world.advanceToSeoulTime('22:00');
  const { remind, parents } = await notice('Minjun');
  await remind();
  await laterAt(world, '06:58');
  expect(await inboxKinds(parents[0])).toContain('reminder');
  expect(followUps(world, parents[0])).toEqual([]);
  await laterAt(world, '07:00');
  expect(followUps(world, parents[0])).toHaveLength(1);
});

it('reaches a family who joined after the notice', async () => {
  const { remind, classId } = await notice();
  const newcomer = await world.signIn();
  expect((await remind()).data).toEqual({ remindedCount: 0 });
  await world.enrol(classId, newcomer, 'Late');
  expect((await remind()).data).toEqual({ remindedCount: 1 });
  await world.drainJobs();
  expect(followUps(world, newcomer)).toHaveLength(1);
});

it('is for notices in a class that is not archived', async () => {
  const { remind, teacher, post, classId } = await notice('Minjun');
  const news = { id: (await post({ kind: 'news' })).id };
  expect((await teacher.attempt(api.remindUnread, { params: news })).error.code).toBe('not_a_notice');
  await world.ctx.prisma.class.update({ where: { id: classId }, data: { archived: true } });
  expect((await remind()).error.code).toBe('class_archived');
});
