import { api } from '@school-family/contract';
import { beforeEach, expect, it } from 'vitest';
import { HOUR, MINUTE } from '../../src/lib/clock.ts';
import { useWorld } from '../support/world.ts';
import { followUps, freshMorning, inboxKinds, later, laterAt, postLink } from './support.ts';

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
    expect(followUps(world, person)).toEqual([expect.stringContaining(postLink(params.id))]);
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

it('does not wait out the three hours since the last text, and takes no other notice along', async () => {
  await world.advanceToSeoulTime('18:15');
  const { remind, post, parents, params } = await notice('Minjun');
  await later(world, 15 * MINUTE);
  await post();
  await laterAt(world, '19:00');
  await remind();
  await world.drainJobs();
  expect(followUps(world, parents[0]).slice(1)).toEqual([
    `[Sunflower 5] 알림장을 확인해 주세요\n${postLink(params.id)}`,
  ]);
});

it('says beforehand who will be texted and when, and counts twins as one family', async () => {
  const { remind, teacher, parents, params, classId } = await notice('Hana', 'Off');
  await world.enrol(classId, parents[0], 'Duri');
  await parents[1].call(api.updateMe, { body: { followUpTexts: false } });
  const plan = () => teacher.call(api.previewReminder, { params });
  expect(await plan()).toMatchObject({
    familyCount: 2,
    children: [
      { name: 'Duri', texted: true },
      { name: 'Hana', texted: true },
      { name: 'Off', texted: false },
    ],
    textsHeldUntil: null,
    waitSec: 0,
  });
  await world.advanceToSeoulTime('21:30');
  expect((await plan()).textsHeldUntil).toMatch(/T22:00:00.000Z$/);
  expect((await remind()).data).toEqual({ remindedCount: 2 });
  expect((await plan()).waitSec).toBeGreaterThan(3500);
  await teacher.call(api.editPost, { params, body: { body: 'At eight.', askToReread: true } });
  expect((await remind()).status).toBe(200);
});

it('shows in the read list when each text goes, and whom none reaches', async () => {
  const { teacher, parents, params, classId } = await notice('Away', 'Off', 'Reached');
  const invited = world.newPhone();
  const rows = [{ childName: 'Invited', phones: [invited] }];
  await teacher.call(api.createInvitations, { params: { id: classId }, body: { rows } });
  await world.ctx.prisma.user.update({ where: { id: parents[0].id }, data: { lastSeenAt: new Date(0) } });
  await parents[1].call(api.updateMe, { body: { followUpTexts: false } });
  const list = () => teacher.call(api.listReads, { params });
  expect((await list()).notJoined).toMatchObject([{ name: 'Invited', phones: [invited] }]);
  expect((await list()).children.flatMap(({ guardians }) => guardians)).toMatchObject([
    { phone: parents[0].phone, textProblem: 'dormant', textDueAt: null },
    { phone: parents[1].phone, textProblem: 'switched_off', textDueAt: null },
    { textProblem: null, textDueAt: expect.stringContaining('T01:15:') },
  ]);
  world.smsDown = true;
  await later(world, 15 * MINUTE);
  expect((await list()).children[2].guardians).toMatchObject([{ textProblem: 'failed', textedAt: null }]);
});

it('pushes at night, and holds its text until morning, when two reminders make one', async () => {
  await world.advanceToSeoulTime('22:00');
  const { remind, parents } = await notice('Minjun');
  await remind();
  await later(world, HOUR);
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
