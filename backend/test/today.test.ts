import { api, limits, seoulDate } from '@school-family/contract';
import { beforeEach, expect, it } from 'vitest';
import { after, DAY, HOUR } from '../src/lib/clock.ts';
import { actors, setScene } from './access/scene.ts';
import { AGREE, answer, classWithSlip, consent, REFUSE } from './slips/support.ts';
import type { Client } from './support/client.ts';
import { useWorld } from './support/world.ts';

const world = useWorld({ env: { CODES_PER_ADDRESS_PER_HOUR: '100000' } });
beforeEach(() => world.advanceToSeoulTime('08:00'));

const later = (ms: number) => after(world.ctx.clock.now(), ms);
const dueIn = (ms: number) => ({ questions: [consent], dueAt: later(ms).toISOString() });
const classOf = async (person: Client) => (await person.call(api.getToday)).classes[0]!;
const childOf = async (parent: Client) => (await classOf(parent)).children[0]!;
const titles = (items: { title: string }[]) => items.map(({ title }) => title);

function askForDose(parent: Client, id: string, childId: string, time: string, date?: string) {
  const dose = { type: 'medication', medicineName: '감기약', dose: '5ml', consent: true } as const;
  return parent.call(api.createRequest, { params: { id }, body: { ...dose, childId, times: [time], date } });
}

it('shows each of the five kinds of caller only what they may see', async () => {
  const scene = await setScene(world);
  const { post, parent, classId, childId } = scene;
  const slip = await post({ audienceChildIds: [childId], slip: dueIn(DAY) });
  const scheduled = await post({ publishAt: later(HOUR).toISOString(), slip: dueIn(DAY) });
  const dose = await askForDose(parent, classId, childId, '13:00');
  const marks = {
    notice: scene.postId,
    slip: slip.id,
    scheduled: scheduled.id,
    dose: dose.id,
    name: '김민준',
  };
  const seen = {};
  for (const actor of actors) {
    const { text } = await scene[actor].attempt(api.getToday);
    expect(text).not.toContain('감기약');
    seen[actor] = Object.keys(marks).filter((mark) => text.includes(marks[mark]));
  }
  expect(seen).toEqual({
    teacher: ['slip', 'dose', 'name'],
    parent: ['notice', 'slip', 'dose', 'name'],
    otherParent: [],
    otherTeacher: [],
    nobody: [],
  });
});

it('lists a slip until it is answered, though it was read, and again while it is disputed', async () => {
  const { mother, father, post, id, minjun } = await classWithSlip(world);
  await post({ title: 'Soon', slip: dueIn(HOUR) });
  expect(await childOf(mother)).toMatchObject({ slips: [{ title: 'Soon' }, { id }], unreadNotices: [] });
  await mother.call(api.markPostRead, { params: { id } });
  await world.advance(HOUR);
  expect(await childOf(mother)).toMatchObject({
    slips: [{ id, disputed: false }],
    unreadNotices: [{ title: 'Soon' }],
  });
  await answer(father, id, minjun, AGREE);
  expect((await childOf(mother)).slips).toEqual([]);
  await answer(mother, id, minjun, REFUSE);
  expect((await childOf(father)).slips).toMatchObject([{ id, disputed: true }]);
});

it('puts each unread notice under the children that it is for, urgent ones first, and none once archived', async () => {
  const { teacher, parents, classId, params, post } = await world.classroom('김민서');
  const parent = parents[0]!;
  const twin = await world.enrol(classId, parent, '김민준');
  await post({ title: 'Snow', urgent: true });
  for (let n = 0; n < limits.todayNotices; n++) await post({ title: 'Old' });
  await post({ title: 'For one', audienceChildIds: [twin] });
  await post({ title: 'News', kind: 'news' });
  await parent.call(api.markPostRead, { params: { id: (await post({ title: 'Read' })).id } });
  expect(
    (await classOf(parent)).children.map(({ name, unreadNotices }) => [name, titles(unreadNotices)]),
  ).toEqual([
    ['김민서', ['Snow', 'Old', 'Old', 'Old']],
    ['김민준', ['Snow', 'For one', 'Old', 'Old']],
  ]);
  await teacher.call(api.archiveClass, { params });
  expect(await childOf(parent)).toMatchObject({ name: '김민서', unreadNotices: [] });
});

it("gives a teacher withdrawals, then today's open doses by time, then messages", async () => {
  const { teacher, parents, childIds, classId, params } = await world.classroom('김민준');
  const [parent, childId] = [parents[0]!, childIds[0]!];
  const ask = (time: string, date?: string) => askForDose(parent, classId, childId, time, date);
  const move = ({ id }, state) => teacher.call(api.moveRequest, { params: { id }, body: { state } });
  const message = await parent.call(api.createRequest, {
    params,
    body: { type: 'home', childId, notes: '할머니' },
  });
  const [late, early, given, withdrawn] = [
    await ask('15:00'),
    await ask('10:00'),
    await ask('09:00'),
    await ask('16:00'),
  ];
  await ask('09:00', seoulDate(later(DAY)));
  for (const request of [given, withdrawn]) await move(request, 'acknowledged');
  await move(given, 'completed');
  await parent.call(api.withdrawRequest, { params: { id: withdrawn.id } });

  const ids = (requests: { id: string }[]) => requests.map(({ id }) => id);
  expect(ids((await classOf(teacher)).requests)).toEqual(ids([withdrawn, early, late, message]));
  expect(ids((await childOf(parent)).doses)).toEqual(ids([given, early, late]));
});

it('gives a teacher the slips that close within two days, while answers are missing', async () => {
  const { teacher, mother, post, id, minjun, seoyeon, unjoined } = await classWithSlip(world, dueIn(DAY));
  await post({ slip: dueIn(3 * DAY) });
  await answer(mother, id, minjun, AGREE);
  expect((await classOf(teacher)).closingSlips).toMatchObject([{ id, answeredCount: 1, childCount: 3 }]);
  for (const childId of [seoyeon, unjoined]) await answer(teacher, id, childId, AGREE);
  expect((await classOf(teacher)).closingSlips).toEqual([]);
});

it("names pending invitations, and calls a child by the family's own name", async () => {
  const { teacher, params, classId, post } = await world.classroom();
  const parent = await world.signIn();
  const [sent] = await teacher.call(api.createInvitations, { params, body: { phones: [parent.phone] } });
  expect(await parent.call(api.getToday)).toEqual({ classes: [], invitedTo: ['Sunflower 5'] });
  const joined = await parent.call(api.joinInvitation, {
    params: { id: sent!.invitation!.id },
    body: { childName: '김민준' },
  });
  const childId = joined.children[0]!.id;
  await teacher.call(api.renameListedChild, {
    params: { id: classId, childId },
    body: { name: '김민준 (큰)' },
  });
  expect(await parent.call(api.getToday)).toMatchObject({
    classes: [{ children: [{ name: '김민준' }] }],
    invitedTo: [],
  });
  const { id } = await post({ slip: dueIn(DAY) });
  expect((await answer(parent, id, childId, AGREE)).name).toBe('김민준');
});
