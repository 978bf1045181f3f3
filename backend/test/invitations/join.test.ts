import { api } from '@school-family/contract';
import { describe, expect, it } from 'vitest';
import { HOUR } from '../../src/lib/clock.ts';
import { useWorld } from '../support/world.ts';
import { manyAccounts, outcomes, people, refusal, row, school } from './school.ts';

const world = useWorld(manyAccounts);

describe('joining', () => {
  it('lets a number that signs up after the invitation in at once, and records its consent', async () => {
    const { teacher, params, send, join, classId } = await school(world);
    const phone = world.newPhone();
    await send({ phones: [`0${phone.slice(3)}`] });
    const parent = await world.signIn('Parent', phone);
    expect(await parent.call(api.listPendingInvitations)).toMatchObject([
      { className: 'Sunflower 5', teacherName: 'Teacher', checksName: false },
    ]);

    expect(await join(parent, 'Any name')).toMatchObject({
      class: { id: classId, role: 'parent' },
      children: [{ name: 'Any name', parentUserId: parent.id }],
    });
    expect(await parent.call(api.listPendingInvitations)).toEqual([]);
    const [, member] = await teacher.call(api.listMemberships, { params });
    expect(member.consentAt).toBe(member.joinedAt);
  });

  it('gives both guardians of a row one child and the same posts', async () => {
    const { invite, join, post, params } = await school(world);
    const [mother, father, namesake] = await people(world, 3);
    await invite(row('김민준', mother, father), row('김민준', namesake));
    const [child] = (await join(mother, '민준')).children;
    expect(child.name).toBe('김민준');
    expect((await join(father, '김민준')).children).toEqual([child]);
    expect((await join(namesake, '김민준')).children[0].id).not.toBe(child.id);

    await post({ audienceChildIds: [child.id] });
    const seen = [mother, father, namesake].map(
      async (one) => (await one.call(api.listPosts, { params })).data.length,
    );
    expect(await Promise.all(seen)).toEqual([1, 1, 0]);
  });

  it.each([
    ['김민준', ' 김 민 준 '],
    ['김민준', '김민준'.normalize('NFD')],
    ['남궁민수', '민수'],
    ['Zoë Kim', 'ZOE\u0308KIM'],
  ])('takes %s written as %s', async (name, answer) => {
    const { invite, join } = await school(world);
    const [parent] = await people(world, 1);
    await invite(row(name, parent));
    expect((await join(parent, answer)).children[0].name).toBe(name);
  });

  it('takes the full name where the list had the given name alone', async () => {
    const { inviteOne, join } = await school(world);
    const [parent] = await people(world, 1);
    await inviteOne('민준', parent);
    expect((await join(parent, '김민준')).children).toMatchObject([{ name: '김민준' }]);
  });

  it('never shows or sends the name to the invitee', async () => {
    const { inviteOne, answer } = await school(world);
    const [stranger] = await people(world, 1);
    const connection = await stranger.connect();
    const { id } = await inviteOne('김민준', stranger);
    await world.drainJobs();
    const everything = [
      (await answer(stranger, id, '김')).text,
      await stranger.call(api.listPendingInvitations),
      await stranger.call(api.listNotifications),
      await world.received(stranger, connection),
      world.textsTo(stranger.phone),
      world.logLines,
      (await world.ctx.pool.query('SELECT data FROM pgboss.job')).rows,
    ];
    expect(JSON.stringify(everything)).toContain('Sunflower 5');
    expect(JSON.stringify(everything)).not.toContain('민준');
  });

  it("reuses the name of one's own child, and nobody else's", async () => {
    const [parent, other] = await people(world, 2);
    const lastYear = await school(world);
    const ownId = await lastYear.enrol('김민준', parent);
    const { invite, pendingOf } = await school(world);
    await invite(row('김민준', parent), row(null, other));
    const joinAs = async (person) =>
      person.attempt(api.joinInvitation, {
        params: { id: (await pendingOf(person))[0].id },
        body: { childId: ownId },
      });

    expect((await joinAs(other)).error.fields).toEqual({ childId: 'invalid' });
    const { children } = (await joinAs(parent)).data;
    expect(children).toMatchObject([{ name: '김민준' }]);
    expect(children[0].id).not.toBe(ownId);
  });

  it('shares the child of a row without a name only between those who give the same name', async () => {
    const { invite, join } = await school(world);
    const [mother, stranger, father] = await people(world, 3);
    await invite(row(null, mother, stranger, father));
    const [child] = (await join(mother, '김민준')).children;
    expect((await join(stranger, '아무개')).children).toMatchObject([
      { name: '아무개', parentUserId: stranger.id },
    ]);
    expect((await join(father, '민준')).children).toEqual([child]);
  });

  it('does not claim a child by giving their name to a number alone', async () => {
    const { enrol, send, join } = await school(world);
    const [parent, stranger] = await people(world, 2);
    const childId = await enrol('김민준', parent);
    await send({ phones: [stranger.phone] });
    expect((await join(stranger, '김민준')).children[0].id).not.toBe(childId);
  });

  it('answers a repeat with the same Idempotency-Key as the first time', async () => {
    const { inviteOne, answer } = await school(world);
    const [parent] = await people(world, 1);
    const { id } = await inviteOne('김민준', parent);
    const request = { params: { id }, body: { childName: '김민준' }, headers: { 'Idempotency-Key': 'once' } };
    expect(await parent.call(api.joinInvitation, request)).toEqual(
      await parent.call(api.joinInvitation, request),
    );
    expect(refusal(await answer(parent, id, '김민준'))).toBe('409 invitation_ended');
  });
});

describe('wrong names', () => {
  it('lock for an hour after each five, and until a resend after fifteen', async () => {
    const { teacher, inviteOne, answer, on, params, pendingOf } = await school(world);
    const [parent] = await people(world, 1);
    const { id } = await inviteOne('김민준', parent);
    for (const lock of ['invitation_locked', 'invitation_locked', 'invitation_needs_resend']) {
      for (let miss = 0; miss < 5; miss++)
        expect(refusal(await answer(parent, id, '서준'))).toBe('400 wrong_name');
      await world.advance(HOUR - 60_000);
      const locked = await answer(parent, id, '김민준');
      expect(refusal(locked)).toBe(`429 ${lock}`);
      expect(locked.error.retryAfterSec).toBeGreaterThan(0);
      await world.advance(60_000);
    }
    expect(await teacher.call(api.resendPendingInvitations, { params })).toEqual({ resent: 0 });
    await inviteOne('김민준', parent);
    expect(await pendingOf(parent)).toMatchObject([{ needsResend: true }]);
    expect(refusal(await answer(parent, id, '김민준'))).toBe('429 invitation_needs_resend');

    await teacher.call(api.resendInvitation, on(id));
    expect((await answer(parent, id, '김민준')).status).toBe(201);
  });

  it('are no more for being sent at once, or through siblings', async () => {
    const { invite, answer, invitations } = await school(world);
    const [stranger] = await people(world, 1);
    const sent = await invite(row('김민준', stranger), row('김서준', stranger));
    const replies = await Promise.all(
      Array.from({ length: 16 }, (_, n) => answer(stranger, sent[n % 2].invitation!.id, `Guess ${n}`)),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([
      ...Array(5).fill(400),
      ...Array(11).fill(429),
    ]);
    expect(await invitations()).toMatchObject([{ misses: 5 }, { misses: 5 }]);
  });

  it('are never tried against a locked invitation through a newer one, or a joined one', async () => {
    const { inviteOne, answer, invitations } = await school(world);
    const [parent] = await people(world, 1);
    const first = await inviteOne('김민준', parent);
    for (let miss = 0; miss < 5; miss++) await answer(parent, first.id, '아무개');
    const second = await inviteOne('김서준', parent);
    expect(refusal(await answer(parent, second.id, '김민준'))).toBe('400 wrong_name');
    await answer(parent, second.id, '김서준');
    expect(refusal(await answer(parent, second.id, '김민준'))).toBe('429 invitation_locked');

    await world.advance(HOUR);
    expect(refusal(await answer(parent, second.id, '아무개'))).toBe('400 wrong_name');
    expect(await invitations()).toMatchObject([{ state: 'pending', misses: 6 }, { state: 'joined' }]);
  });

  it('show the teacher the first one, with one push, and the name can be corrected', async () => {
    const { teacher, invite, answer, on, invitations, join } = await school(world);
    const [mother, father] = await people(world, 2);
    const [{ invitation }] = await invite(row('김민쥰', mother, father));
    const connection = await teacher.connect();
    await answer(mother, invitation!.id, '김민준');
    await answer(mother, invitation!.id, '민준');
    expect((await invitations())[0]).toMatchObject({ misses: 2, firstMiss: '김민준' });
    expect((await world.received(teacher, connection)).filter(({ type }) => type === 'push')).toEqual([
      { type: 'push', kind: 'invitation_missed', targetId: invitation!.id },
    ]);
    expect((await teacher.call(api.listNotifications)).data).toMatchObject([{ actorName: null }]);

    await teacher.call(api.correctInvitationName, { ...on(invitation!.id), body: { childName: '김민준' } });
    expect((await join(mother, '민준')).children).toEqual((await join(father, '민준')).children);
    expect(outcomes(await invite(row('김민쥰', mother, father)))).toEqual([
      'already_member',
      'already_member',
    ]);
  });

  it('stop mattering once the name is cleared, and the child stays one', async () => {
    const { teacher, invite, on, join } = await school(world);
    const [unknown, father] = await people(world, 2);
    const [{ invitation }] = await invite(row('김민준', unknown, father));
    await teacher.call(api.correctInvitationName, { ...on(invitation!.id), body: { childName: null } });
    await invite(row('김민준', unknown, father));

    const { children } = await join(father, '민준');
    expect((await join(unknown, '우리 첫째')).children).toEqual(children);
  });

  it("keep a number out of a joined family when its name is corrected to another child's", async () => {
    const { teacher, invite, on, join } = await school(world);
    const [mother, misplaced] = await people(world, 2);
    const [, { invitation }] = await invite(row('김민준', mother, misplaced));
    await join(mother, '김민준');
    await teacher.call(api.correctInvitationName, { ...on(invitation!.id), body: { childName: '이서연' } });
    expect((await join(misplaced, '이서연')).children).toMatchObject([
      { name: '이서연', parentUserId: misplaced.id },
    ]);
  });
});

describe('siblings', () => {
  it.each([
    [0, 0],
    [0, 1],
    [1, 0],
    [1, 1],
  ])('get one text and are named in either order (through invitations %i and %i)', async (first, second) => {
    const { invite, answer } = await school(world);
    const [parent] = await people(world, 1);
    const sent = await invite(row('김민준', parent), row('김서준', parent));
    expect(outcomes(sent)).toEqual(['invited', 'invited']);
    await world.drainJobs();
    expect(world.textsTo(parent.phone).filter((text) => text.includes('Sunflower'))).toHaveLength(1);

    expect((await answer(parent, sent[first].invitation!.id, '서준')).data.children).toHaveLength(1);
    const { children } = (await answer(parent, sent[second].invitation!.id, '민준')).data;
    expect(children.map(({ name }) => name)).toEqual(['김민준', '김서준']);
  });

  it('can be named in one answer, if every name in it is right', async () => {
    const { invite, answer } = await school(world);
    const [parent] = await people(world, 1);
    const [{ invitation }] = await invite(row('김민준', parent), row('김민서', parent));
    expect(refusal(await answer(parent, invitation!.id, '민준, 서준'))).toBe('400 wrong_name');
    expect((await answer(parent, invitation!.id, '민준, 민서')).data.children).toHaveLength(2);
  });

  it('do not double a child whom the parent added meanwhile', async () => {
    const { teacher, enrol, invite, join, params, childIdsOf } = await school(world);
    const [mother, father] = await people(world, 2);
    await enrol('김민준', mother);
    await invite(row('김서준', mother, father));
    const added = await mother.call(api.addSibling, { params, body: { name: '서준' } });
    expect(await childIdsOf(teacher)).toEqual(await childIdsOf(mother));
    expect((await join(father, '서준')).children).toMatchObject([{ id: added.id }]);
  });
});

describe('a co-teacher', () => {
  it('needs a name, which is checked in the same way', async () => {
    const { teacher, params, send, answer, on, roster } = await school(world);
    const [colleague] = await people(world, 1);
    for (const body of [{ phones: [colleague.phone] }, { rows: [row(null, colleague)] }])
      expect(
        (await teacher.attempt(api.createInvitations, { params, body: { ...body, role: 'teacher' } })).status,
      ).toBe(400);
    const [{ invitation }] = await send({ role: 'teacher', rows: [row('박지은', colleague)] });
    const clearing = await teacher.attempt(api.correctInvitationName, {
      ...on(invitation!.id),
      body: { childName: null },
    });
    expect(clearing.error.fields).toEqual({ childName: 'required' });

    expect(refusal(await answer(colleague, invitation!.id, '박지원'))).toBe('400 wrong_name');
    expect((await answer(colleague, invitation!.id, '지은')).data).toMatchObject({
      class: { role: 'teacher' },
      children: [],
    });
    expect(await roster()).toMatchObject({
      families: [],
      teachers: { members: [{}, { userId: colleague.id }] },
    });
  });

  it('can be a parent in another class, but has one role in each', async () => {
    const [own, other] = [await school(world), await school(world)];
    await other.enrol('김민준', own.teacher);
    expect((await own.teacher.call(api.listClasses)).map(({ role }) => role).sort()).toEqual([
      'parent',
      'teacher',
    ]);
    expect(outcomes(await own.invite(row('김민준', own.teacher)))).toEqual(['already_member: other_role']);
    expect(outcomes(await other.send({ role: 'teacher', rows: [row('Teacher', own.teacher)] }))).toEqual([
      'already_member: other_role',
    ]);
  });
});
