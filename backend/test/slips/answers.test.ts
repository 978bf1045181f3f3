import { api } from '@school-family/contract';
import { expect, it } from 'vitest';
import { HOUR } from '../../src/lib/clock.ts';
import { useWorld } from '../support/world.ts';
import {
  AGREE,
  answer,
  answersSeenBy,
  classWithSlip,
  consent,
  days,
  note,
  REFUSE,
  slipSeenBy,
} from './support.ts';

const world = useWorld({ env: { CODES_PER_ADDRESS_PER_HOUR: '100000' } });
const inHours = (hours: number) => new Date(world.ctx.clock.now().getTime() + hours * HOUR).toISOString();

it('counts every listed child, and shows a parent nothing of other families', async () => {
  const { teacher, mother, other, id, minjun, seoyeon, unjoined } = await classWithSlip(world);
  await answer(other, id, seoyeon, REFUSE, '010-0000-7777');
  expect(await slipSeenBy(teacher, id)).toMatchObject({ childCount: 3, answeredCount: 1, disputedCount: 0 });
  expect(await answersSeenBy(teacher, id)).toMatchObject([
    { childId: minjun, values: null, joined: true },
    { childId: unjoined, values: null, joined: false },
    { childId: seoyeon, values: [REFUSE, '010-0000-7777'], disputed: false },
  ]);

  expect(Object.keys((await slipSeenBy(mother, id))!).sort()).toEqual([
    'closed',
    'dueAt',
    'questions',
    'state',
  ]);
  expect(await answersSeenBy(mother, id)).toMatchObject([{ childId: minjun, values: null }]);
  for (const childId of [seoyeon, unjoined]) {
    const reply = await mother.attempt(api.answerSlip, {
      params: { id, childId },
      body: { values: [AGREE] },
    });
    expect(reply.status).toBe(404);
  }
});

it('stays unanswered for a parent until each of their children has an answer, and answering is reading', async () => {
  const { mother, classId, id, minjun } = await classWithSlip(world);
  const twin = await world.enrol(classId, mother, '김민서');
  await answer(mother, id, minjun, AGREE);
  expect(await mother.call(api.getPost, { params: { id } })).toMatchObject({
    read: true,
    slip: { state: 'unanswered' },
  });
  await answer(mother, id, twin, REFUSE);
  expect(await slipSeenBy(mother, id)).toMatchObject({ state: 'answered' });
});

it.each([
  [[], 'values.0', 'required'],
  [[[]], 'values.0', 'required'],
  [[[0, 1]], 'values.0', 'invalid'],
  [[[2]], 'values.0', 'invalid'],
  [['동의'], 'values.0', 'invalid'],
  [[[0], [0]], 'values.1', 'invalid'],
  [[[0], '가'.repeat(1001)], 'values.1', 'too_long:1000'],
  [[[0], '', ''], 'values', 'too_many:2'],
])('refuses a wrong answer and names the question (%#)', async (values, field, cause) => {
  const { mother, id, minjun } = await classWithSlip(world);
  const { status, error } = await mother.attempt(api.answerSlip, {
    params: { id, childId: minjun },
    body: { values },
  });
  expect([status, error.fields]).toEqual([400, { [field]: cause }]);
});

it('marks different choices as disputed and tells everyone concerned, until the guardians agree', async () => {
  const { teacher, mother, father, other, id, minjun } = await classWithSlip(world);
  await answer(mother, id, minjun, AGREE);
  expect(await answer(father, id, minjun, REFUSE)).toMatchObject({ values: null, disputed: true });
  expect(await slipSeenBy(teacher, id)).toMatchObject({ answeredCount: 0, disputedCount: 1 });
  expect(await slipSeenBy(mother, id)).toMatchObject({ state: 'disputed' });
  const timesTold = async (person) =>
    (await person.call(api.listNotifications)).data.filter(({ kind }) => kind === 'slip_disputed').length;
  await answer(father, id, minjun, REFUSE);
  expect(await Promise.all([teacher, mother, father, other].map(timesTold))).toEqual([1, 1, 0, 0]);

  expect(await answer(mother, id, minjun, REFUSE)).toMatchObject({ values: [REFUSE, ''], disputed: false });
});

it('sees no dispute in another order, a skipped question or different texts, and keeps each text private', async () => {
  const { teacher, mother, father, id, minjun } = await classWithSlip(world, {
    questions: [days, days, note],
  });
  await answer(mother, id, minjun, [2, 0, 0], [1], '엄마 주소');
  const seenByFather = await answer(father, id, minjun, [0, 2], [], '아빠 주소');
  expect(seenByFather).toMatchObject({ values: [[0, 2], [1], '아빠 주소'], disputed: false });
  expect(JSON.stringify(seenByFather)).not.toContain('엄마 주소');
  expect(JSON.stringify(await answersSeenBy(mother, id))).not.toContain('아빠 주소');
  expect((await answersSeenBy(teacher, id))[0]!.given.map(({ values }) => values[2])).toEqual([
    '엄마 주소',
    '아빠 주소',
  ]);
});

it("lets a teacher's record settle a dispute, until a guardian chooses against it or it is taken back", async () => {
  const { teacher, mother, father, id, minjun } = await classWithSlip(world);
  await Promise.all([answer(mother, id, minjun, AGREE), answer(father, id, minjun, REFUSE)]);
  await answer(teacher, id, minjun, AGREE, '어머니 번호');
  expect(await answersSeenBy(father, id)).toMatchObject([
    { values: [AGREE, ''], given: [{ byTeacher: true }] },
  ]);
  expect(await answer(mother, id, minjun, AGREE, '덧붙임')).toMatchObject({ disputed: false });
  expect(await answer(father, id, minjun, REFUSE)).toMatchObject({ disputed: true });

  expect(await answer(teacher, id, minjun, REFUSE)).toMatchObject({ values: [REFUSE, '덧붙임'] });
  const params = { id, childId: minjun };
  expect(await teacher.call(api.removeRecordedAnswer, { params })).toMatchObject({ disputed: true });
});

it('keeps what a guardian wrote when a teacher records another choice', async () => {
  const { teacher, mother, father, id, minjun } = await classWithSlip(world);
  await answer(mother, id, minjun, REFUSE, '땅콩 알레르기');
  expect(await answer(teacher, id, minjun, AGREE)).toMatchObject({ values: [AGREE, '땅콩 알레르기'] });
  expect(await answersSeenBy(father, id)).toMatchObject([
    { values: [AGREE, ''], given: [{ byTeacher: true }] },
  ]);
});

it("stops counting a removed guardian's answer, and keeps a recorded one when its teacher's account goes", async () => {
  const { teacher, mother, father, classId, id, minjun, unjoined } = await classWithSlip(world);
  await Promise.all([answer(mother, id, minjun, AGREE), answer(father, id, minjun, REFUSE)]);
  const members = await teacher.call(api.listMemberships, { params: { id: classId } });
  const membershipId = members.find(({ userId }) => userId === father.id)!.id;
  await teacher.call(api.removeMembership, { params: { id: classId, membershipId } });
  expect((await answersSeenBy(teacher, id))[0]).toMatchObject({ values: [AGREE, ''], disputed: false });

  const colleague = await world.addTeacher(classId);
  await answer(colleague, id, unjoined, AGREE);
  await colleague.call(api.deleteMe);
  expect((await answersSeenBy(teacher, id))[1]).toMatchObject({
    values: [AGREE, ''],
    given: [{ answeredBy: null }],
  });
});

it("deletes a guardian's answer with their account", async () => {
  const { teacher, father, id, minjun } = await classWithSlip(world);
  await answer(father, id, minjun, AGREE);
  await father.call(api.deleteMe);
  expect((await answersSeenBy(teacher, id))[0]).toMatchObject({ childId: minjun, values: null });
  expect(await world.ctx.prisma.slipAnswer.count({ where: { postId: id } })).toBe(0);
});

it('refuses a guardian after the deadline or once closed, and never a teacher', async () => {
  const { teacher, mother, id, minjun, unjoined } = await classWithSlip(world, {
    questions: [consent],
    dueAt: inHours(1),
  });
  const tryToAnswer = async () =>
    (await mother.attempt(api.answerSlip, { params: { id, childId: minjun }, body: { values: [AGREE] } }))
      .error?.code;
  const update = (body) => teacher.call(api.updateSlip, { params: { id }, body });
  await world.advance(HOUR);
  expect(await tryToAnswer()).toBe('slip_closed');
  expect(await answer(teacher, id, unjoined, AGREE)).toMatchObject({ values: [AGREE] });
  await update({ dueAt: inHours(1) });
  expect(await tryToAnswer()).toBeUndefined();
  await update({ closed: true });
  expect(await tryToAnswer()).toBe('slip_closed');
});

it('tells the teachers and that family of an answer, and no other', async () => {
  const { teacher, mother, father, other, classId, id, minjun } = await classWithSlip(world);
  const people = [teacher, father, other];
  const sockets = await Promise.all(people.map((person) => person.connect()));
  await answer(mother, id, minjun, AGREE);
  const heard = await Promise.all(people.map((person, place) => world.received(person, sockets[place]!)));
  const event = { type: 'slip_updated', classId, targetId: id };
  expect(heard.map((messages) => messages.filter(({ type }) => type === event.type))).toEqual([
    [event],
    [event],
    [],
  ]);
});

it('keeps the answers of both entries when two children are merged', async () => {
  const { teacher, mother, other, classId, post, id, minjun, seoyeon } = await classWithSlip(world);
  const second = await post({ slip: { questions: [consent] } });
  await answer(mother, id, minjun, AGREE);
  await answer(other, id, seoyeon, REFUSE);
  await answer(teacher, second.id, seoyeon, AGREE);
  await teacher.call(api.mergeChildren, {
    params: { id: classId, childId: minjun },
    body: { duplicateId: seoyeon },
  });
  expect((await answersSeenBy(teacher, id))[0]).toMatchObject({ childId: minjun, disputed: true });
  expect((await answersSeenBy(teacher, second.id))[0]).toMatchObject({ childId: minjun, values: [AGREE] });
});

it('loses nothing in a merge when one person answered for both entries', async () => {
  const { teacher, mother, classId, post, id, minjun } = await classWithSlip(world);
  const duplicateId = await world.enrol(classId, mother, '민준');
  const onPaper = await post({ slip: { questions: [consent, note] } });
  for (const [person, postId] of [
    [mother, id],
    [teacher, onPaper.id],
  ] as const) {
    await answer(person, postId, duplicateId, REFUSE, '땅콩');
    await answer(person, postId, minjun, AGREE, '우유');
  }
  await teacher.call(api.mergeChildren, { params: { id: classId, childId: minjun }, body: { duplicateId } });
  expect((await answersSeenBy(teacher, id))[0]).toMatchObject({ values: [AGREE, '땅콩\n우유'] });
  expect((await answersSeenBy(teacher, onPaper.id))[0]).toMatchObject({
    disputed: true,
    given: [{ values: [REFUSE, '땅콩'] }, { values: [AGREE, '우유'] }],
  });
});
