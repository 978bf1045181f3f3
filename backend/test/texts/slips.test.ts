import { api } from '@school-family/contract';
import fc from 'fast-check';
import { beforeEach, expect, it } from 'vitest';
import { after, DAY, HOUR, MINUTE } from '../../src/lib/clock.ts';
import { slipReminderTime } from '../../src/services/follow-up/slip-reminders.ts';
import { afterNight } from '../../src/services/texts/night.ts';
import { followUps, freshMorning, inboxKinds, later, laterAt, postLink } from '../care/support.ts';
import { consent } from '../slips/support.ts';
import type { Client } from '../support/client.ts';
import { createClass } from '../support/everyday.ts';
import { useWorld } from '../support/world.ts';

const world = useWorld();
beforeEach(() => freshMorning(world));

/** Both families have read it, and the first has answered. */
async function slipDueIn(ms?: number) {
  const room = await world.classroom('Answered', 'Only read');
  const dueAt = ms ? after(world.ctx.clock.now(), ms).toISOString() : undefined;
  const { id } = await room.post({
    slip: { questions: [{ prompt: 'Coming?', type: 'one', options: ['Yes', 'No'] }], dueAt },
  });
  const answer = (by: Client, childId: string) =>
    by.call(api.answerSlip, { params: { id, childId }, body: { values: [[0]] } });
  await answer(room.parents[0], room.childIds[0]);
  await room.parents[1].call(api.markPostRead, { params: { id } });
  async function joinLate() {
    const newcomer = await world.signIn();
    await world.enrol(room.classId, newcomer, 'Late');
    return newcomer;
  }
  const texts = () => room.parents.map((parent) => followUps(world, parent));
  return {
    ...room,
    params: { id },
    answer,
    joinLate,
    texts,
    text: `[Sunflower 5] 회신을 부탁드립니다\n${postLink(id)}`,
  };
}

it('sends Remind to exactly the unanswered, whether or not they have read', async () => {
  const { teacher, classId, params, answer, texts, text } = await slipDueIn(5 * DAY);
  const onPaper = await world.signIn();
  await answer(teacher, await world.enrol(classId, onPaper, 'On paper'));
  expect(await teacher.call(api.remindUnread, { params })).toEqual({ remindedCount: 1 });
  await world.drainJobs();
  expect([...texts(), followUps(world, onPaper)]).toEqual([[], [text], []]);
});

it('reminds once in the day before the deadline, and then a late joiner', async () => {
  const { parents, texts, text, joinLate } = await slipDueIn(3 * DAY + HOUR);
  await later(world, 2 * DAY + 58 * MINUTE);
  expect(texts()).toEqual([[], []]);
  await later(world, 3 * MINUTE);
  expect(texts()).toEqual([[], [text]]);
  expect(await inboxKinds(parents[1])).toEqual(['slip_due', 'notice']);

  const newcomer = await joinLate();
  for (let hours = 0; hours < 28; hours += 4) await later(world, 4 * HOUR);
  expect([...texts(), followUps(world, newcomer)]).toEqual([[], [text], [text]]);
});

it('tells a late joiner, and nobody else, of a slip with no deadline', async () => {
  const { texts, text, joinLate } = await slipDueIn();
  await later(world, DAY);
  const newcomer = await joinLate();
  await later(world, 15 * MINUTE);
  await later(world, DAY);
  expect([...texts(), followUps(world, newcomer)]).toEqual([[], [], [text]]);
});

it('keeps a waiting reminder when the notice is opened again, and drops it on an answer', async () => {
  const [opened, answered] = [await slipDueIn(5 * DAY), await slipDueIn(5 * DAY)];
  await world.advanceToSeoulTime('22:00');
  for (const { teacher, params } of [opened, answered]) await teacher.call(api.remindUnread, { params });
  await opened.parents[1].call(api.markPostRead, { params: opened.params });
  await answered.answer(answered.parents[1], answered.childIds[1]);
  await laterAt(world, '07:00');
  expect([opened.texts()[1], answered.texts()[1]]).toEqual([[opened.text], []]);
});

it('ends the gap after the last text an hour before the deadline', async () => {
  const { post, parents } = await world.classroom('Minjun');
  await world.advanceToSeoulTime('15:14');
  await post();
  await laterAt(world, '15:30');
  await world.advanceToSeoulTime('16:00');
  const dueAt = after(world.ctx.clock.now(), 2 * HOUR).toISOString();
  const { id } = await post({ slip: { questions: [consent], dueAt } });
  await laterAt(world, '16:58');
  expect(followUps(world, parents[0])).toHaveLength(1);
  for (const time of ['17:01', '18:31']) await laterAt(world, time);
  expect(followUps(world, parents[0]).slice(1)).toEqual([
    `[Sunflower 5] 회신을 부탁드립니다\n${postLink(id)}`,
  ]);
});

it.each([true, false])(
  "keeps Remind's word about a sibling's copy of the slip (first one answered: %s)",
  async (isAnswered) => {
    const { post, teacher, parents, childIds } = await world.classroom('Minjun');
    const classId = await createClass(teacher);
    await world.enrol(classId, parents[0], 'Minseo');
    const first = await post({ slip: { questions: [consent] }, otherClassIds: [classId] });
    await teacher.call(api.remindUnread, { params: { id: first.id } });
    await later(world, MINUTE);
    if (isAnswered)
      await parents[0].call(api.answerSlip, {
        params: { id: first.id, childId: childIds[0] },
        body: { values: [[0]] },
      });

    const params = { id: (await teacher.call(api.listPosts, { params: { id: classId } })).data[0].id };
    expect((await teacher.call(api.previewReminder, { params })).children).toMatchObject([
      { texted: isAnswered },
    ]);
    await teacher.call(api.remindUnread, { params });
    await later(world, MINUTE);
    expect(followUps(world, parents[0])).toHaveLength(isAnswered ? 2 : 1);
  },
);

it('finds a time by day, in the day before the deadline, for any slip that is posted by day', () => {
  const minutes = (min: number, max: number) => fc.integer({ min, max }).map((count) => count * MINUTE);
  fc.assert(
    fc.property(minutes(0, 13 * 60), minutes(61, 5 * 24 * 60), (sinceMorning, open) => {
      const postedAt = after(new Date('2027-03-02T07:00+09:00'), sinceMorning);
      const dueAt = after(postedAt, open);
      const sentAt = afterNight(new Date(Math.max(+postedAt, +slipReminderTime(postedAt, dueAt))));
      expect(+dueAt - +sentAt).toBeGreaterThanOrEqual(HOUR);
      expect(+dueAt - +sentAt).toBeLessThanOrEqual(DAY);
    }),
    { seed: 12, numRuns: 1000 },
  );
});
