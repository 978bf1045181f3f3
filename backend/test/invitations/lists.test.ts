import { api } from '@school-family/contract';
import { describe, expect, it } from 'vitest';
import { DAY } from '../../src/lib/clock.ts';
import { useWorld } from '../support/world.ts';
import { manyAccounts, outcomes, people, refusal, row, school } from './school.ts';

const world = useWorld(manyAccounts);
const numbers = (count: number) => Array.from({ length: count }, () => world.newPhone());

describe('sending numbers', () => {
  it('answers for each in order, and a bad one blocks nothing', async () => {
    const { send, enrol } = await school(world);
    const [member] = await people(world, 1);
    await enrol('김민준', member);
    const phones = [
      '010-7000-0001',
      '010-700-0002',
      '+82 10 7000 0001',
      '02-555-1234',
      member.phone,
      '1.02E+09',
    ];
    const results = await send({ phones });
    expect(results.map(({ input }) => input)).toEqual(phones);
    expect(outcomes(results)).toEqual([
      'invited',
      'invalid: number_too_short',
      'already_invited',
      'invalid: not_mobile',
      'already_member',
      'invalid: digits_lost',
    ]);
    expect(results[0].invitation).toMatchObject({
      phone: '+821070000001',
      state: 'pending',
      childName: null,
    });
  });

  it('takes 500 and refuses 501', async () => {
    const { teacher, params, send, invitations, roster } = await school(world);
    const rows = numbers(502).map((phone, index) => row(`Child ${index}`, phone));
    const tooMany = [row('Both', ...numbers(2)), ...rows.slice(0, 499)];
    const refused = await teacher.attempt(api.createInvitations, { params, body: { rows: tooMany } });
    expect(refused.error.fields).toEqual({ rows: 'too_many:500' });
    await send({ rows: rows.slice(0, 500) });
    expect(await invitations()).toHaveLength(500);
    expect(await roster()).toMatchObject({ joinedFamilies: 0, expectedFamilies: 500 });
    await teacher.call(api.archiveClass, { params });
  });

  it('repeats the first result for the same Idempotency-Key, which stores no number or name', async () => {
    const { teacher, params } = await school(world);
    const body = { rows: [row('김민준', world.newPhone(), '123')] };
    const request = { params, body, headers: { 'Idempotency-Key': 'list' } };
    const first = await teacher.call(api.createInvitations, request);
    expect(await teacher.call(api.createInvitations, request)).toEqual(first);
    const stored = await world.ctx.prisma.storedReply.findMany({ where: { userId: teacher.id } });
    expect(JSON.stringify(stored)).not.toMatch(/김민준|\+8210/);
  });

  it('looks the same to the teacher whether or not a number has an account', async () => {
    const [known] = await people(world, 1);
    const views: string[] = [];
    for (const phone of [known.phone, world.newPhone()]) {
      const { teacher, invite, roster } = await school(world);
      const connection = await teacher.connect();
      const seen: unknown[] = [await invite(row('김민준', phone))];
      await world.drainJobs();
      seen.push(
        await invite(row('김민준', phone)),
        await roster(),
        await world.received(teacher, connection),
      );
      views.push(JSON.stringify(seen).replace(/[\da-f-]{36}|\+\d+|20\d\d-[^"]+/g, ''));
    }
    expect(views[0]).toBe(views[1]);
  });

  it('shows to someone signed in at once, and the teacher sees them join', async () => {
    const { teacher, inviteOne, join, classId } = await school(world);
    const [parent] = await people(world, 1);
    const parentSocket = await parent.connect();
    const { id } = await inviteOne('김민준', parent);
    expect(await world.received(parent, parentSocket)).toEqual([
      { type: 'invitation', classId, targetId: id },
      { type: 'push', kind: 'invitation', targetId: id },
    ]);
    expect((await parent.call(api.listNotifications)).data).toMatchObject([
      { kind: 'invitation', targetId: id },
    ]);

    const teacherSocket = await teacher.connect();
    await join(parent, '민준');
    expect(await world.received(teacher, teacherSocket)).toContainEqual({
      type: 'roster_updated',
      classId,
      targetId: classId,
    });
  });
});

describe('a later list', () => {
  it('creates and texts nothing when it is the same, with namesakes, siblings and members on it', async () => {
    const { invite, send, join, invitations } = await school(world);
    const [mother, alone] = await people(world, 2);
    const [father, namesake] = numbers(2);
    const list = [
      row('김민준', mother, father),
      row('김민준', namesake),
      row('김서준', mother),
      row(null, alone),
    ];
    await invite(...list);
    await join(mother, '민준');
    await join(alone, '이서연');
    const [child] = await mother.call(api.listOwnChildren);
    await mother.call(api.renameChild, { params: { id: child.id }, body: { name: '우리 첫째' } });
    await world.drainJobs();
    const [before, texts] = [await invitations(), world.texts.length];

    const again = await Promise.all([
      invite(...list),
      invite(...list.toReversed()),
      send({ phones: [father, namesake] }),
    ]);
    await world.drainJobs();
    expect(outcomes(again.flat()).filter((outcome) => !outcome.startsWith('already_'))).toEqual([]);
    expect(await invitations()).toEqual(before);
    expect(world.texts).toHaveLength(texts);
  });

  it('gives a name to a number that was sent alone, which then has to know it', async () => {
    const { send, invite, answer, families } = await school(world);
    const [parent] = await people(world, 1);
    const other = world.newPhone();
    const [{ invitation }] = await send({ phones: [parent.phone, other] });
    expect(outcomes(await invite(row('김민준', parent, other)))).toEqual([
      'already_invited',
      'already_invited',
    ]);
    expect(await families()).toEqual([['김민준', parent.phone, other]]);
    expect(refusal(await answer(parent, invitation!.id, '아무개'))).toBe('400 wrong_name');
  });

  it('adds a second guardian to the child that the first is tied to, and not to a namesake', async () => {
    const { enrol, invite, join } = await school(world);
    const [other, mother, father, stranger] = await people(world, 4);
    const namesakeId = await enrol('김민준', other);
    const childId = await enrol('김민준', mother);
    expect(outcomes(await invite(row('김민준', father, mother), row('김민준', stranger)))).toEqual([
      'invited',
      'already_member',
      'invited',
    ]);
    expect((await join(father, '민준')).children[0].id).toBe(childId);
    expect([childId, namesakeId]).not.toContain((await join(stranger, '민준')).children[0].id);
  });

  it("adds a sibling's other guardian to the sibling only", async () => {
    const { enrol, invite, join } = await school(world);
    const [mother, stepfather] = await people(world, 2);
    await enrol('김민준', mother);
    expect(outcomes(await invite(row('이서준', mother, stepfather)))).toEqual(['invited', 'invited']);
    expect((await join(stepfather, '서준')).children).toMatchObject([{ name: '이서준' }]);
    expect((await join(mother, '서준')).children).toHaveLength(2);
  });

  it("moves a pending number from one namesake's row to the other's, in either order", async () => {
    for (const reversed of [false, true]) {
      const { invite, families } = await school(world);
      const [a, b, misplaced] = numbers(3);
      await invite(row('김민준', a, misplaced), row('김민준', b));
      const mended = [row('김민준', a), row('김민준', b, misplaced)];
      await invite(...(reversed ? mended.toReversed() : mended));
      expect(await families()).toEqual([
        ['김민준', a],
        ['김민준', b, misplaced],
      ]);
    }
  });

  it('does not take a revoked number, or a nameless one, as a sign of whose child a row is', async () => {
    const { teacher, invite, join, on } = await school(world);
    const [mother, misplaced, other, nameless] = await people(world, 4);
    const [, { invitation }] = await invite(row('김민준', mother, misplaced), row(null, other, nameless));
    await join(mother, '민준');
    await join(other, '이서연');
    await teacher.call(api.revokeInvitation, on(invitation!.id));
    await invite(row('김민준', misplaced), row('박지호', nameless));
    expect((await join(misplaced, '민준')).children).toMatchObject([{ parentUserId: misplaced.id }]);
    expect((await join(nameless, '지호')).children).toMatchObject([{ name: '박지호' }]);
  });

  it('invites an expired number again, to the same child', async () => {
    const { invite, join, families } = await school(world);
    const [mother, father] = await people(world, 2);
    await invite(row('김민준', mother, father));
    const { children } = await join(mother, '민준');
    await world.advance(30 * DAY);
    expect(outcomes(await invite(row('김민준', father)))).toEqual(['invited']);
    expect(await families()).toEqual([['김민준', mother.phone, father.phone]]);
    expect((await join(father, '민준')).children).toEqual(children);
  });
});

describe('the roster', () => {
  it('adds a guardian to a chosen child, by the name that the teacher gave', async () => {
    const { teacher, params, enrol, send, pendingOf, answer } = await school(world);
    const [mother, father] = await people(world, 2);
    const familyId = await enrol('김민준', mother);
    await mother.call(api.renameChild, { params: { id: familyId }, body: { name: '첫째' } });
    await send({ rows: [{ familyId, phones: [father.phone] }] });
    const [{ id }] = await pendingOf(father);
    expect((await answer(father, id, '아무개')).status).toBe(400);
    expect((await answer(father, id, '민준')).data.children).toMatchObject([{ id: familyId }]);

    const elsewhere = await (await school(world, teacher)).enrol('이서연', mother);
    const body = { rows: [{ familyId: elsewhere, childName: '이서연', phones: [father.phone] }] };
    expect(refusal(await teacher.attempt(api.createInvitations, { params, body }))).toBe('404 not_found');
  });

  it('corrects a number: the wrong one is out, also when the old list is sent again', async () => {
    const { teacher, invite, on, answer, join, pendingOf } = await school(world);
    const [mother, stranger, father] = await people(world, 3);
    const [, { invitation }] = await invite(row('김민준', mother, stranger));
    const correct = (phone) =>
      teacher.attempt(api.correctInvitationNumber, { ...on(invitation!.id), body: { phone } });
    expect(refusal(await correct(mother.phone))).toBe('409 number_in_class');
    expect(await pendingOf(stranger)).toHaveLength(1);

    expect((await correct(father.phone)).data).toMatchObject({ phone: father.phone, childName: '김민준' });
    expect(refusal(await answer(stranger, invitation!.id, '김민준'))).toBe('409 invitation_ended');
    expect((await stranger.call(api.listNotifications)).data).toEqual([]);
    expect(outcomes(await invite(row('김민준', mother, stranger)))).toEqual([
      'already_invited',
      'blocked: removed',
    ]);
    expect((await join(father, '민준')).children).toEqual((await join(mother, '민준')).children);
  });

  it('shows every state, and counts the families that are still expected', async () => {
    const { teacher, invite, inviteOne, join, on, roster } = await school(world);
    const [joined, declining] = await people(world, 2);
    await inviteOne('가 만료', world.newPhone());
    await world.advance(30 * DAY);
    const [, , declined, revoked] = await invite(
      row('나 참여', joined, world.newPhone()),
      row('다 거절', declining),
      row('라 취소', world.newPhone()),
      row(null, world.newPhone()),
    );
    await join(joined, '나 참여');
    await declining.call(api.declineInvitation, { params: { id: declined.invitation!.id } });
    await teacher.call(api.revokeInvitation, on(revoked.invitation!.id));

    const { families, ...counts } = await roster();
    expect(counts).toMatchObject({ joinedFamilies: 1, expectedFamilies: 4 });
    expect(
      families.map(({ name, members, invitations }) => [
        name,
        members.length,
        ...invitations.map((i) => i.state),
      ]),
    ).toEqual([
      ['가 만료', 0, 'expired'],
      ['나 참여', 1, 'pending'],
      ['다 거절', 0, 'declined'],
      ['라 취소', 0, 'revoked'],
      [null, 0, 'pending'],
    ]);
  });
});
