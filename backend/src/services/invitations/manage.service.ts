import { randomUUID } from 'node:crypto';
import type { Invitation } from '@school-family/contract';
import type { Context } from '../../context.ts';
import type { Invitation as InvitationRow } from '../../db/generated/client.ts';
import { AppError, found, invalidField } from '../../lib/app-error.ts';
import type { Member } from '../access/callers.ts';
import type { Change } from '../change.ts';
import { enterClass, write, writeOnce } from '../write.ts';
import { pushInvitations, tellInvitees, tellTeachers, type Addressed } from './announce.ts';
import { inviteList, nameOfFamily } from './invite.service.ts';
import { revokeInvitation, revokeWhere } from './revoke.ts';
import {
  expiryFrom,
  knownNames,
  needsResend,
  pendingAt,
  presentToTeacher,
  sameName,
  stateAt,
  UNLOCKED,
} from './state.ts';
import { queueTexts } from './text.service.ts';

export async function listInvitations(ctx: Context, { classId }: Member): Promise<Invitation[]> {
  const rows = await ctx.prisma.invitation.findMany({
    where: { classId },
    orderBy: [{ createdAt: 'asc' }, { listedPhone: 'asc' }, { id: 'asc' }],
  });
  return rows.map((row) => presentToTeacher(row, ctx.clock.now()));
}

async function getInvitation(ctx: Context, id: string): Promise<Invitation> {
  return presentToTeacher(found(await ctx.prisma.invitation.findUnique({ where: { id } })), ctx.clock.now());
}

async function enterUnjoined(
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

/** Gives pending invitations a new 30 days, and each number a text, which replaces any that is still waiting. */
async function renew(change: Change, teacher: Member, invitations: InvitationRow[]): Promise<void> {
  const { tx, now } = change;
  const ids = invitations.map(({ id }) => id);
  const phones = invitations.flatMap(({ phone }) => phone ?? []);
  const textIds = await queueTexts(change, teacher.userId, phones);
  const renewed = await tx.$queryRaw<Addressed[]>`
    UPDATE "Invitation" i SET "textId" = text.id, "textState" = 'queued', "expiresAt" = ${expiryFrom(now)}::timestamptz,
      "invitedBy" = coalesce(i."invitedBy", ${teacher.userId}::uuid)
    FROM unnest(${[...textIds.keys()]}::text[], ${[...textIds.values()]}::uuid[]) AS text(phone, id)
    WHERE i.id = ANY(${ids}::uuid[]) AND i.phone = text.phone
    RETURNING i.id, i."classId", i.phone, i."invitedBy"`;
  await tx.notification.deleteMany({ where: { invitationId: { in: ids }, kind: 'invitation' } });
  await pushInvitations(change, renewed);
  await tellTeachers(change, teacher.classId);
}

/** Sends a new invitation for the same child in place of one that has ended, and gives its id. */
async function replace(change: Change, teacher: Member, old: InvitationRow, phone: string): Promise<string> {
  const { role, familyId } = old;
  // A former member gave a name at Join, and whoever has the number now must know it too.
  const childName =
    old.childName ?? (old.joinedAt ? await nameOfFamily(change, teacher.classId, familyId) : null);
  const rows = [{ childName, phones: [phone], familyId }];
  const [verdict] = (await inviteList(change, teacher, { rows, role, overrideRemoved: [phone] })).flat();
  if (verdict?.outcome === 'blocked') throw new AppError('invitation_blocked');
  if (verdict?.outcome === 'invalid') throw new AppError('too_many_children');
  if (verdict?.outcome !== 'invited') throw new AppError('number_in_class');
  return found(verdict.invitationId);
}

export async function resend(ctx: Context, teacher: Member, id: string): Promise<Invitation> {
  const sentId = await writeOnce(ctx, teacher, async (change) => {
    const invitation = await enterUnjoined(change, teacher, id);
    const { classId, listedPhone } = invitation;
    if (stateAt(invitation, change.now) !== 'pending')
      return replace(change, teacher, invitation, found(listedPhone));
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

export async function correctNumber(
  ctx: Context,
  teacher: Member,
  id: string,
  phone: string,
): Promise<Invitation> {
  const sentId = await write(ctx, teacher, async (change) => {
    const wrong = await enterUnjoined(change, teacher, id);
    if (wrong.listedPhone === phone) return id;
    const rightId = await replace(change, teacher, wrong, phone);
    await revokeWhere(change, { classId: wrong.classId, id }, { skipInLists: true });
    return rightId;
  });
  return getInvitation(ctx, sentId);
}

/**
 * A new name goes to all of the child's unjoined numbers that had the old one. If it is not a name that the
 * rest of the family knows the child by, it may be another child's, so those numbers become an entry apart.
 */
async function rename(
  { tx }: Change,
  invitation: InvitationRow,
  childName: string,
): Promise<InvitationRow[]> {
  const { classId, familyId } = invitation;
  const family = await tx.invitation.findMany({ where: { classId, familyId } });
  const child = await tx.child.findUnique({ where: { id: familyId } });
  const renamed = family.filter(
    (other) => other.id === invitation.id || (!other.joinedAt && other.childName === invitation.childName),
  );
  const rest = family.filter((other) => !renamed.includes(other));
  const names = knownNames(child?.name, ...rest.map((other) => other.childName));
  const isApart = names.length > 0 && !names.some((name) => sameName(name, childName));
  return tx.invitation.updateManyAndReturn({
    where: { id: { in: renamed.map(({ id }) => id) } },
    data: {
      childName,
      formerName: invitation.formerName ?? invitation.childName,
      ...UNLOCKED,
      ...(isApart && { familyId: randomUUID(), childId: null }),
    },
  });
}

export async function correctName(
  ctx: Context,
  teacher: Member,
  id: string,
  childName: string | null,
): Promise<Invitation> {
  await write(ctx, teacher, async (change) => {
    const invitation = await enterUnjoined(change, teacher, id);
    if (childName === null && invitation.role === 'teacher') throw invalidField('childName', 'required');
    if (childName === invitation.childName) return;
    const changed = childName
      ? await rename(change, invitation, childName)
      : await change.tx.invitation.updateManyAndReturn({
          where: { id },
          data: { childName, formerName: invitation.formerName ?? invitation.childName, ...UNLOCKED },
        });
    await tellInvitees(change, changed);
    await tellTeachers(change, teacher.classId);
  });
  return getInvitation(ctx, id);
}
