import { api } from '@school-family/contract';
import { describe, expect, it } from 'vitest';
import { DAY } from '../../src/lib/clock.ts';
import { sweepInvitationsJob } from '../../src/services/invitations/sweep.service.ts';
import { useWorld } from '../support/world.ts';
import { manyAccounts, outcomes, people, refusal, row, school } from './school.ts';

const world = useWorld(manyAccounts);
const lastDigits = ({ phone }: { phone: string }) => phone.slice(-4);
const slip = { questions: [{ prompt: '참가', type: 'one', options: ['예', '아니요'] }] };

describe('a listed child', () => {
  it('exists before anyone joins, and the family then finds what was sent to them', async () => {
    const { teacher, params, inviteOne, join, post } = await school(world);
    const [parent] = await people(world, 1);
    const { familyId: id } = await inviteOne('김민준', parent);
    expect(await teacher.call(api.listChildren, { params })).toMatchObject([{ id, parentUserId: null }]);
    const sent = await post({ audienceChildIds: [id] });
    expect(sent.audienceCount).toBe(0);

    expect((await join(parent, '민준이')).children).toMatchObject([{ id, name: '김민준' }]);
    expect((await parent.call(api.listPosts, { params })).data).toMatchObject([{ id: sent.id }]);
  });

  it('is erased with the last invitation, unless the family answers on paper', async () => {
    const { teacher, classId, inviteOne, on, post } = await school(world);
    const [erasing] = await people(world, 1);
    await inviteOne('Expired', world.newPhone());
    await teacher.call(api.revokeInvitation, on((await inviteOne('Revoked', world.newPhone())).id));
    await inviteOne('Erased', erasing);
    const { familyId: childId } = await inviteOne('Paper', world.newPhone());
    const { id } = await post({ slip });
    await teacher.call(api.answerSlip, { params: { id, childId }, body: { values: [[0]] } });
    const stored = async () =>
      (await world.ctx.prisma.child.findMany({ where: { classId } })).map(({ name }) => name).sort();

    await erasing.call(api.deleteMe);
    expect(await stored()).toEqual(['Expired', 'Paper', 'Revoked']);
    for (const left of [['Expired', 'Paper'], ['Paper']]) {
      await world.advance(30 * DAY);
      await world.runJob(sweepInvitationsJob);
      expect(await stored()).toEqual(left);
    }
  });
});

describe('namesakes', () => {
  it('are told apart for teachers by a mark, a list number or last digits, and never for families', async () => {
    const { teacher, invite, join, namesSeenBy } = await school(world);
    const [a, b, c, d, e, f] = await people(world, 6);
    await invite(row('김민준', a));
    await invite(
      row('김민준', b),
      row('박지호(남)', c),
      row('박지호(여)', d),
      { ...row('이서연', e), listTag: '3' },
      { ...row('이서연', f), listTag: '7' },
    );
    expect(await namesSeenBy(teacher)).toEqual([
      `김민준 (${lastDigits(a)})`,
      `김민준 (${lastDigits(b)})`,
      ...['박지호(남)', '박지호(여)', '이서연 (3)', '이서연 (7)'],
    ]);
    expect((await join(b, '민준')).children).toMatchObject([{ name: '김민준' }]);
    expect((await join(c, '지호 엄마')).children).toMatchObject([{ name: '박지호' }]);
  });

  it('take the names that a teacher chooses, which no two may share', async () => {
    const { teacher, params, enrol, invite, namesSeenBy } = await school(world);
    const [a, b] = await people(world, 2);
    const [, childId] = [await enrol('김민준', a), await enrol('김민준', b)];
    const rename = (name) =>
      teacher.attempt(api.renameListedChild, { params: { ...params, childId }, body: { name } });
    for (const name of ['김 민준', `김민준 (${lastDigits(a)})`])
      expect(refusal(await rename(name))).toBe('409 name_taken');

    expect((await rename('안경 쓴 친구')).data).toMatchObject({ id: childId, name: '안경 쓴 친구' });
    expect(await namesSeenBy(teacher)).toEqual(['김민준', '안경 쓴 친구']);
    expect(await namesSeenBy(b)).toEqual(['김민준']);
    expect(outcomes(await invite(row('김민준', a), row('김민준', b)))).toEqual(
      Array(2).fill('already_member'),
    );
  });

  it('are told apart when numbers sent alone join under one name', async () => {
    const { teacher, send, join, namesSeenBy, roster } = await school(world);
    const [a, b] = await people(world, 2);
    await send({ phones: [a.phone, b.phone] });
    expect(await namesSeenBy(teacher)).toEqual([]);
    const [{ id }] = (await join(a, '김민준')).children;
    await join(b, '김민준');
    expect((await roster()).families).toMatchObject([
      { name: `김민준 (${lastDigits(a)})`, maybeSameAs: null },
      { name: `김민준 (${lastDigits(b)})`, maybeSameAs: { id } },
    ]);
  });
});

describe('a second entry under a known name', () => {
  it('is a question, and merging gives one child with one name and every answer', async () => {
    const { teacher, params, enrol, inviteOne, join, post, roster } = await school(world);
    const [mother, father] = await people(world, 2);
    const childId = await enrol('김민준', mother);
    const { familyId: duplicateId } = await inviteOne('김민준', father);
    expect((await roster()).families).toMatchObject([
      { maybeSameAs: null },
      { maybeSameAs: { id: childId } },
    ]);
    const { id } = await post({ slip });
    await teacher.call(api.answerSlip, { params: { id, childId: duplicateId }, body: { values: [[1]] } });

    await teacher.call(api.mergeChildren, { params: { ...params, childId }, body: { duplicateId } });
    expect((await join(father, '민준')).children).toMatchObject([{ id: childId }]);
    expect((await teacher.call(api.listAnswers, { params: { id } })).children).toMatchObject([
      { childId, name: '김민준', values: [[1]] },
    ]);
  });

  it('is no question once the teacher has said, before or after, that it is another child', async () => {
    const { teacher, params, invite, inviteOne, roster } = await school(world);
    await inviteOne('김민준', world.newPhone());
    await invite({ ...row('김민준', world.newPhone()), newChild: true });
    const { familyId: childId } = await inviteOne('김민준', world.newPhone());
    await teacher.call(api.keepChildApart, { params: { ...params, childId } });
    expect((await roster()).families).toMatchObject(Array(3).fill({ maybeSameAs: null }));
  });

  it("is a question when a parent adds a sibling who is listed under someone else's number", async () => {
    const { params, enrol, inviteOne, roster } = await school(world);
    const [mother] = await people(world, 1);
    await enrol('김민준', mother);
    const { familyId } = await inviteOne('김서준', world.newPhone());
    const { id } = await mother.call(api.addSibling, { params, body: { name: '서준' } });
    expect((await roster()).families.find((family) => family.id === id)?.maybeSameAs?.id).toBe(familyId);
  });
});

describe('correcting', () => {
  it('a typo after one guardian has joined renames the one child', async () => {
    const { teacher, invite, join, on, namesSeenBy } = await school(world);
    const [mother, father] = await people(world, 2);
    const [, { invitation }] = await invite(row('긴민준', mother, father));
    await join(mother, '민준');
    await teacher.call(api.correctInvitationName, { ...on(invitation!.id), body: { childName: '김민준' } });
    expect((await join(father, '김민준')).children).toMatchObject([{ id: invitation!.familyId }]);
    expect(await namesSeenBy(teacher)).toEqual(['김민준']);
  });

  it.each([
    [false, 0, 2],
    [true, 1, 1],
  ])(
    "a twin's number corrects the other's too, unless told not to (%s)",
    async (onlyThisChild, left, moved) => {
      const { teacher, invite, on, pendingOf, namesSeenBy } = await school(world);
      const [stranger, parent] = await people(world, 2);
      const [{ invitation }] = await invite(row('강하율', stranger), row('강하람', stranger));
      const body = { phone: parent.phone, onlyThisChild };
      await teacher.call(api.correctInvitationNumber, { ...on(invitation!.id), body });
      expect([(await pendingOf(stranger)).length, (await pendingOf(parent)).length]).toEqual([left, moved]);
      expect(await namesSeenBy(teacher)).toEqual(['강하람', '강하율']);
    },
  );

  it("a number to a removed guardian's has to be confirmed", async () => {
    const { teacher, enrol, inviteOne, leaving, on, pendingOf } = await school(world);
    const [removed, invited] = await people(world, 2);
    await enrol('김민준', removed);
    await teacher.call(api.removeMembership, await leaving(removed));
    const { id } = await inviteOne('이서연', invited);
    const correct = (overrideRemoved?: boolean) =>
      teacher.attempt(api.correctInvitationNumber, {
        ...on(id),
        body: { phone: removed.phone, overrideRemoved },
      });
    expect(refusal(await correct())).toBe('409 number_removed');
    expect([await pendingOf(removed), await pendingOf(invited)]).toMatchObject([[], [{ id }]]);
    expect((await correct(true)).data).toMatchObject({ phone: removed.phone, state: 'pending' });
  });
});

it('gives a removed family its history back when it is invited again', async () => {
  const { teacher, params, enrol, send, join, post, childIdsOf } = await school(world);
  const [mother, father] = await people(world, 2);
  const childId = await enrol('김민준', mother, father);
  const { id } = await post({ audienceChildIds: [childId] });
  await teacher.call(api.removeChild, { params: { ...params, childId } });
  await world.advance(45 * DAY);
  await world.runJob(sweepInvitationsJob);

  await send({ rows: [row('김민준', father)], overrideRemoved: [father.phone] });
  expect(await childIdsOf(teacher)).toEqual([childId]);
  await join(father, '민준');
  expect((await father.call(api.listPosts, { params })).data).toMatchObject([{ id }]);
});

it('does not take a guardian who was removed from a child as a sign that a row means that child', async () => {
  const { teacher, enrol, send, join, leaving } = await school(world);
  const [mother, misplaced] = await people(world, 2);
  const childId = await enrol('김민준', mother, misplaced);
  await teacher.call(api.removeMembership, await leaving(misplaced));
  await send({ rows: [row('김민준', misplaced)], overrideRemoved: [misplaced.phone] });
  expect((await join(misplaced, '민준')).children[0].id).not.toBe(childId);
});

describe('an answer that does not match', () => {
  it('costs no try if it cannot be a name', async () => {
    const { inviteOne, answer, invitations } = await school(world);
    const [parent] = await people(world, 1);
    const { id } = await inviteOne('김민준', parent);
    for (const text of ['123456', '010-2000-0001', '?', 'ㄱㅁㅈ', '엄마', '😀'])
      expect(refusal(await answer(parent, id, text))).toBe('400 not_a_name');
    expect(await invitations()).toMatchObject([{ misses: 0, firstMiss: null }]);
  });

  it('lets its sender in once the teacher accepts it, to the listed child and not the sibling', async () => {
    const { teacher, invite, answer, on, namesSeenBy, invitations } = await school(world);
    const [parent] = await people(world, 1);
    const [{ invitation }] = await invite(row('김민쥰', parent), row('김서준', parent));
    const accept = (answer) =>
      teacher.attempt(api.acceptMissedAnswer, { ...on(invitation!.id), body: { answer } });
    expect(refusal(await accept('김민준'))).toBe('409 answer_gone');

    await answer(parent, invitation!.id, '김민준');
    for (let tap = 0; tap < 2; tap++) expect((await accept('김민준')).data.state).toBe('joined');
    expect(await namesSeenBy(parent)).toEqual(['김민준']);
    expect(await namesSeenBy(teacher)).toEqual(['김민쥰', '김서준']);
    expect(await invitations()).toMatchObject(Array(2).fill({ misses: 0, firstMiss: null }));
  });
});
