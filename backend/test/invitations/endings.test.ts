import { api } from '@school-family/contract';
import { describe, expect, it } from 'vitest';
import { DAY } from '../../src/lib/clock.ts';
import { sweepInvitationsJob } from '../../src/services/invitations/sweep.service.ts';
import { useWorld } from '../support/world.ts';
import { manyAccounts, moveToNewNumber, outcomes, people, refusal, row, school } from './school.ts';

const world = useWorld(manyAccounts);
const invitationTexts = (phone: string) =>
  world.textsTo(phone).filter((text) => text.includes('/app/invitations'));

describe('time', () => {
  it('ends an invitation after 30 days, with no sweep, unless a resend renewed it', async () => {
    const { teacher, inviteOne, on, answer, pendingOf, join } = await school(world);
    const [late, reminded] = await people(world, 2);
    const [first, second] = [await inviteOne('김민준', late), await inviteOne('이서연', reminded)];
    await world.advance(29 * DAY);
    await teacher.call(api.resendInvitation, on(second.id));
    await world.advance(DAY);

    expect(await pendingOf(late)).toEqual([]);
    expect(refusal(await answer(late, first.id, '김민준'))).toBe('409 invitation_ended');
    expect((await answer(reminded, second.id, '이서연')).status).toBe(201);
    expect(await teacher.call(api.resendInvitation, on(first.id))).toMatchObject({ state: 'pending' });
    expect((await join(late, '민준')).children).toMatchObject([{ id: first.familyId }]);
  });

  it('erases the number and names of an unjoined one 30 days after it ends', async () => {
    const { teacher, enrol, inviteOne, on, answer, classId } = await school(world);
    const [member, declining] = await people(world, 2);
    await enrol('Joined', member);
    await inviteOne('Expired', world.newPhone());
    await teacher.call(api.revokeInvitation, on((await inviteOne('Revoked', world.newPhone())).id));
    const { id } = await inviteOne('Declined', declining);
    await answer(declining, id, 'A guess');
    await declining.call(api.declineInvitation, { params: { id } });

    const keptAfter = async (days: number) => {
      await world.advance(days * DAY);
      await world.runJob(sweepInvitationsJob);
      return (await world.ctx.prisma.invitation.findMany({ where: { classId } }))
        .map((i) => i.childName)
        .sort();
    };
    expect(await keptAfter(29)).toEqual(['Declined', 'Expired', 'Joined', 'Revoked']);
    expect(await keptAfter(1)).toEqual(['Expired', 'Joined']);
    expect(await keptAfter(29)).toEqual(['Expired', 'Joined']);
    expect(await keptAfter(1)).toEqual(['Joined']);
  });
});

describe('declining', () => {
  it('lets the teacher invite again', async () => {
    const { inviteOne, invite, answer, families } = await school(world);
    const [parent] = await people(world, 1);
    const { id } = await inviteOne('김민준', parent);
    await parent.call(api.declineInvitation, { params: { id } });
    expect(refusal(await answer(parent, id, '김민준'))).toBe('409 invitation_ended');
    expect(outcomes(await invite(row('김민준', parent)))).toEqual(['invited']);
    expect(await families()).toEqual([['김민준', parent.phone]]);
  });

  it('with a block stops that teacher in every class, and nobody else, until it is lifted', async () => {
    const first = await school(world);
    const [second, elsewhere] = [await school(world, first.teacher), await school(world)];
    const [person] = await people(world, 1);
    const { id } = await first.inviteOne(null, person);
    await second.inviteOne(null, person);
    await person.call(api.declineInvitation, { params: { id }, body: { block: true } });

    expect(await second.invitations()).toMatchObject([{ state: 'declined' }]);
    const overriding = { phones: [person.phone], overrideRemoved: [person.phone] };
    expect(outcomes(await second.send(overriding))).toEqual(['blocked: blocked_by_invitee']);
    expect(refusal(await first.teacher.attempt(api.resendInvitation, first.on(id)))).toBe(
      '409 invitation_blocked',
    );
    await world.drainJobs();
    expect(invitationTexts(person.phone)).toEqual([]);
    expect(outcomes(await elsewhere.invite(row(null, person)))).toEqual(['invited']);

    const [{ teacherId }] = await person.call(api.listBlockedTeachers);
    await person.call(api.unblockTeacher, { params: { teacherId } });
    expect(outcomes(await first.invite(row(null, person)))).toEqual(['invited']);
  });
});

describe('a change of number', () => {
  it('takes a pending invitation along, without showing the teacher the new number', async () => {
    const { inviteOne, roster, pendingOf, join, families } = await school(world);
    const [parent] = await people(world, 1);
    await inviteOne('김민준', parent);
    const before = await roster();
    const phone = await moveToNewNumber(world, parent);
    expect(await roster()).toEqual(before);
    expect(await pendingOf(await world.signIn('Next owner', parent.phone))).toEqual([]);

    await join(parent, '민준');
    expect(await families()).toEqual([['김민준', phone]]);
  });

  it('keeps a block in force, without giving the new number away', async () => {
    const { inviteOne, invite, invitations, pendingOf, answer } = await school(world);
    const [person] = await people(world, 1);
    const { id } = await inviteOne(null, person);
    await person.call(api.declineInvitation, { params: { id }, body: { block: true } });
    const phone = await moveToNewNumber(world, person);
    const connection = await person.connect();

    const [{ outcome, invitation }] = await invite(row(null, phone));
    await world.drainJobs();
    expect(outcome).toBe('invited');
    expect((await invitations()).at(-1)).toMatchObject({ state: 'pending', textState: 'sent' });
    expect([
      await pendingOf(person),
      invitationTexts(phone),
      await world.received(person, connection),
    ]).toEqual([[], [], []]);
    expect((await answer(person, invitation!.id, 'Any')).status).toBe(409);
  });
});

describe('leaving and archiving', () => {
  it('lets a parent leave, and come back to the same child with a new invitation', async () => {
    const { enrol, invite, join, leaving, roster, post, params } = await school(world);
    const [parent] = await people(world, 1);
    const childId = await enrol('김민준', parent);
    await post({ audienceChildIds: [childId] });
    await parent.call(api.removeMembership, await leaving(parent));
    expect(await parent.call(api.listClasses)).toEqual([]);
    expect(await roster()).toMatchObject({ joinedFamilies: 0, expectedFamilies: 1 });
    expect((await post()).audienceCount).toBe(0);

    expect(outcomes(await invite(row('김민준', parent)))).toEqual(['invited']);
    await join(parent, '민준');
    expect((await parent.call(api.listPosts, { params })).data).toHaveLength(2);
  });

  it('keeps the last teacher until the class is archived; a pending co-teacher is not enough', async () => {
    const { teacher, params, send, leaving } = await school(world);
    await send({ role: 'teacher', rows: [row('박지은', world.newPhone())] });
    expect(refusal(await teacher.attempt(api.removeMembership, await leaving(teacher)))).toBe(
      '409 last_teacher',
    );
    await teacher.call(api.archiveClass, { params });
    await teacher.call(api.removeMembership, await leaving(teacher));
    expect(await teacher.call(api.listClasses)).toEqual([]);
  });

  it('archives once: revokes what is pending, tells parents, and takes nothing new', async () => {
    const { teacher, params, enrol, inviteOne, answer, on, post, leaving } = await school(world);
    const [parent, late] = await people(world, 2);
    await enrol('김민준', parent);
    await post();
    const { id } = await inviteOne('이서연', late);
    for (let time = 0; time < 2; time++)
      expect(await teacher.call(api.archiveClass, { params })).toMatchObject({ archived: true });

    expect(refusal(await answer(late, id, '이서연'))).toBe('409 invitation_ended');
    const inbox = (await parent.call(api.listNotifications)).data;
    expect(inbox.filter(({ kind }) => kind === 'class_archived')).toHaveLength(1);
    expect((await parent.call(api.listPosts, { params })).data).toHaveLength(1);
    const refused = [
      await teacher.attempt(api.createInvitations, { params, body: { phones: [late.phone] } }),
      await teacher.attempt(api.resendInvitation, on(id)),
      await parent.attempt(api.addSibling, { params, body: { name: '김서준' } }),
    ];
    expect(refused.map(refusal)).toEqual(Array(3).fill('409 class_archived'));
    await teacher.call(api.removeMembership, await leaving(parent));
  });
});
