import type { Invitation } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { listOf, text, time, uuid } from '../../db/columns.ts';
import type { Invitation as InvitationRow } from '../../db/generated/client.ts';
import { sql } from '../../db/sql.ts';
import { AppError, found } from '../../lib/app-error.ts';
import type { Member } from '../access/callers.ts';
import type { Change } from '../change.ts';
import { enterClass, write, writeOnce } from '../write.ts';
import { addressed, pushInvitations, tellTeachers } from './announce.ts';
import { inviteList } from './invite.service.ts';
import type { Verdict } from './plan.ts';
import { revokeInvitation } from './revoke.ts';
import { expiryFrom, needsResend, pendingAt, presentToTeacher, stateAt, UNLOCKED } from './state.ts';
import { queueTexts } from './text.service.ts';

export async function listInvitations(ctx: Context, { classId }: Member): Promise<Invitation[]> {
  const rows = await ctx.prisma.invitation.findMany({
    where: { classId },
    orderBy: [{ createdAt: 'asc' }, { listedPhone: 'asc' }, { id: 'asc' }],
  });
  return rows.map((row) => presentToTeacher(row, ctx.clock.now()));
}

export async function getInvitation(ctx: Context, id: string): Promise<Invitation> {
  return presentToTeacher(found(await ctx.prisma.invitation.findUnique({ where: { id } })), ctx.clock.now());
}

/** One of the class's invitations that has not been joined, read with the class held exclusively. */
export async function enterUnjoined(
  change: Change,
  teacher: Member,
  id: string,
  evenIfArchived = false,
): Promise<InvitationRow> {
  await enterClass(change, teacher, { lock: 'exclusive', evenIfArchived });
  const invitation = found(
    await change.tx.invitation.findUnique({ where: { id, classId: teacher.classId } }),
  );
  if (invitation.state === 'joined') throw new AppError('invitation_ended');
  return invitation;
}

export function revoke(ctx: Context, teacher: Member, id: string): Promise<void> {
  return write(ctx, teacher, async (change) => {
    await enterUnjoined(change, teacher, id, true);
    await revokeInvitation(change, id);
  });
}

const renewInvitations = sql({
  takes: { ids: listOf(uuid), phones: listOf(text), textIds: listOf(uuid), userId: uuid, expiresAt: time },
  gives: addressed,
  text: ($) => `
    UPDATE "Invitation" i
    SET "textId" = queued.id, "textState" = 'queued', "expiresAt" = ${$.expiresAt}, "invitedBy" = ${$.userId}
    FROM unnest(${$.phones}, ${$.textIds}) AS queued(phone, id)
    WHERE i.id = ANY(${$.ids}) AND i.phone = queued.phone
    RETURNING i.id, i."classId", i.phone, i."invitedBy"`,
});

/** Makes pending invitations this teacher's, for a new 30 days. Each number's new text replaces any that waits. */
async function renew(
  change: Change,
  { userId, classId }: Member,
  invitations: InvitationRow[],
): Promise<void> {
  const { tx, now } = change;
  const ids = invitations.map(({ id }) => id);
  const texts = await queueTexts(
    change,
    userId,
    invitations.flatMap(({ phone }) => phone ?? []),
  );
  const [phones, textIds] = [[...texts.keys()], [...texts.values()]];
  const renewed = await renewInvitations(tx, { ids, phones, textIds, userId, expiresAt: expiryFrom(now) });
  await tx.notification.deleteMany({ where: { invitationId: { in: ids }, kind: 'invitation' } });
  await pushInvitations(change, renewed);
  await tellTeachers(change, classId);
}

/** Invites a number for the same child as an earlier invitation, or as the same co-teacher. */
export async function inviteInPlaceOf(
  change: Change,
  teacher: Member,
  { role, childId, childName }: InvitationRow,
  { phone, overrideRemoved }: { phone: string; overrideRemoved?: boolean },
): Promise<Verdict> {
  const row = childId ? { familyId: childId, childName: null } : { childName };
  const list = { rows: [{ ...row, phones: [phone] }], role, overrideRemoved: overrideRemoved ? [phone] : [] };
  const verdict = found((await inviteList(change, teacher, list))[0]);
  if (verdict.reason === 'removed') throw new AppError('number_removed');
  if (verdict.outcome === 'blocked') throw new AppError('invitation_blocked');
  if (verdict.outcome === 'invalid') throw new AppError('too_many_children');
  return verdict;
}

export function idOfNew({ outcome, invitationId }: Verdict): string {
  if (outcome !== 'invited') throw new AppError('number_in_class');
  return found(invitationId);
}

export async function resend(ctx: Context, teacher: Member, id: string): Promise<Invitation> {
  const sentId = await writeOnce(ctx, teacher, async (change) => {
    const invitation = await enterUnjoined(change, teacher, id);
    const { classId, listedPhone } = invitation;
    if (stateAt(invitation, change.now) !== 'pending') {
      const again = { phone: found(listedPhone), overrideRemoved: true };
      return idOfNew(await inviteInPlaceOf(change, teacher, invitation, again));
    }
    // Siblings' invitations count their misses together, so they are unlocked together.
    const siblings = await change.tx.invitation.updateManyAndReturn({
      where: { classId, listedPhone, ...pendingAt(change.now) },
      data: UNLOCKED,
    });
    await renew(change, teacher, siblings);
    return id;
  });
  return getInvitation(ctx, sentId);
}

/** Misses stay as they are: a stranger gets no more guesses from a reminder meant for everyone. */
export function resendPending(ctx: Context, teacher: Member): Promise<{ resent: number }> {
  return writeOnce(ctx, teacher, async (change) => {
    await enterClass(change, teacher, { lock: 'exclusive' });
    const pending = await change.tx.invitation.findMany({
      where: { classId: teacher.classId, ...pendingAt(change.now) },
    });
    const open = pending.filter((invitation) => !needsResend(invitation));
    await renew(change, teacher, open);
    return { resent: new Set(open.map(({ listedPhone }) => listedPhone)).size };
  });
}
