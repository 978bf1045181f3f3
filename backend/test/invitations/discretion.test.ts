import { api } from '@school-family/contract';
import { describe, expect, it } from 'vitest';
import { DAY, SECOND } from '../../src/lib/clock.ts';
import { useWorld } from '../support/world.ts';
import { manyAccounts, moveToNewNumber, outcomes, people, refusal, row, school } from './school.ts';

const world = useWorld({ env: { ...manyAccounts.env, INVITATION_TEXTS_PER_RECIPIENT_PER_DAY: '2' } });
type School = Awaited<ReturnType<typeof school>>;

/** All that a teacher is told about a number while inviting it and resending past its daily cap. */
async function toldAbout({ teacher, params, invite, invitations, on }: School, phone: string) {
  const rows = [row('이서연', phone)];
  const told: unknown[] = [await teacher.call(api.checkInvitations, { params, body: { rows } })];
  const results = await invite(...rows);
  const { id } = results[0]!.invitation!;
  told.push(outcomes(results));
  for (let time = 0; time < 3; time++) {
    await world.drainJobs();
    const { state, textState, turnedAway } = (await invitations()).find((other) => other.id === id)!;
    told.push({ state, textState, turnedAway });
    await teacher.call(api.resendInvitation, on(id));
  }
  return told;
}

async function removedGuardian(room: School) {
  const [parent] = await people(world, 1);
  await room.enrol('김민준', parent);
  await room.teacher.call(api.removeMembership, await room.leaving(parent));
  await world.advance(SECOND);
  return parent;
}

it('tells a teacher the same of any number that they have not heard from', async () => {
  const room = await school(world);
  const [holder, blocker] = await people(world, 2);
  const { id } = await room.inviteOne(null, blocker);
  await blocker.call(api.declineInvitation, { params: { id }, body: { block: true } });
  const withAccounts = [
    holder.phone,
    await moveToNewNumber(world, blocker),
    await moveToNewNumber(world, await removedGuardian(room)),
  ];

  const ofNoAccount = await toldAbout(room, world.newPhone());
  expect(ofNoAccount.at(-1)).toMatchObject({ textState: 'capped' });
  for (const phone of withAccounts) expect(await toldAbout(room, phone)).toEqual(ofNoAccount);
});

it('shows the same after an erasure, whether or not the number had an account', async () => {
  const [holder] = await people(world, 1);
  const seen: unknown[] = [];
  for (const phone of [holder.phone, world.newPhone()]) {
    const { inviteOne, roster, invitations, invite } = await school(world);
    await inviteOne('김민준', phone);
    // What /delete-account does: number and code, with no profile.
    const visitor = world.nobody();
    const reply = await visitor.call(api.verifyCode, { body: { phone, code: await world.codeFor(phone) } });
    await visitor.adopt(reply as never).call(api.deleteMe);
    seen.push([(await roster()).families, await invitations(), outcomes(await invite(row('김민준', phone)))]);
  }
  expect(seen).toEqual(Array(2).fill([[], [], ['invited']]));
});

it('renews an invitation whose invitee moved on and then lost the new number', async () => {
  const { teacher, inviteOne, on, pendingOf } = await school(world);
  const [person] = await people(world, 1);
  const { id } = await inviteOne('김민준', person);
  const phone = await moveToNewNumber(world, person);
  await world.ctx.prisma.user.update({ where: { id: person.id }, data: { lastSeenAt: new Date(0) } });
  const challenge = await world
    .nobody()
    .call(api.verifyCode, { body: { phone, code: await world.codeFor(phone) } });
  await world.nobody().call(api.answerChallenge, { body: { ...challenge, startFresh: true } as never });

  await world.advance(29 * DAY);
  await teacher.call(api.resendInvitation, on(id));
  await world.advance(2 * DAY);
  expect(await pendingOf(await world.signIn('Holder', person.phone))).toMatchObject([{ id }]);
});

describe('a removed guardian with a new number', () => {
  it('is turned away at Join, and is then skipped until the teacher overrides it', async () => {
    const room = await school(world);
    const { invite, inviteOne, answer, invitations, send, join } = room;
    const parent = await removedGuardian(room);
    const phone = await moveToNewNumber(world, parent);
    const { id } = await inviteOne('김민준', phone);

    expect(refusal(await answer(parent, id, '김민준'))).toBe('409 removed_from_class');
    expect(await parent.call(api.listClasses)).toEqual([]);
    expect((await invitations()).at(-1)).toMatchObject({ id, state: 'revoked', turnedAway: true, misses: 0 });
    expect(outcomes(await invite(row('김민준', parent.phone, phone)))).toEqual(
      Array(2).fill('blocked: removed'),
    );

    await send({ rows: [row('김민준', phone)], overrideRemoved: [phone] });
    expect((await join(parent, '민준')).children).toHaveLength(1);
  });

  it('is turned away too if the number was invited before they took it', async () => {
    const room = await school(world);
    const parent = await removedGuardian(room);
    const phone = world.newPhone();
    const { id } = await room.inviteOne(null, phone);
    await parent.call(api.changeNumber, { body: { phone, code: await world.codeFor(phone) } });
    expect(refusal(await room.answer(parent, id, '김민준'))).toBe('409 removed_from_class');
  });

  it('joins by an invitation that the teacher overrode before the move', async () => {
    const room = await school(world);
    const parent = await removedGuardian(room);
    await room.send({ rows: [row('김민준', parent)], overrideRemoved: [parent.phone] });
    await moveToNewNumber(world, parent);
    expect((await room.join(parent, '민준')).children).toHaveLength(1);
  });
});
