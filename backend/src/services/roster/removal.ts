// Ending a place in a class. These need no caller, take the class's lock themselves, and do nothing the second
// time, so account deletion and the replay after a restore use them too.

import type { Membership } from '../../db/generated/client.ts';
import type { Departure } from '../../gateways/journal/journal.gateway.ts';
import { membersOfClass } from '../access/recipients.ts';
import { hold, type Change } from '../change.ts';
import { offerDownload } from '../export/offer.ts';
import { revokeWhere } from '../invitations/revoke.ts';
import { notify } from '../notify.ts';
import { cancelDosesOfSender, cancelUnattendedDoses } from '../requests/cancel.ts';
import { clearInboxJob } from './former-inbox.service.ts';
import { refreshClass } from './refresh.ts';
import { settleRoster } from './settle.ts';

export async function archiveClass(change: Change, classId: string, actorId?: string): Promise<void> {
  await hold(change, classId);
  const { count } = await change.tx.class.updateMany({
    where: { id: classId, archived: false },
    data: { archived: true },
  });
  if (count === 0) return;
  change.journal({ kind: 'class_archived', classId });
  await revokeWhere(change, { classId, state: 'pending' });
  const members = await membersOfClass(change.tx, classId);
  await notify(change, members, { kind: 'class_archived', targetId: classId, classId, actorId });
  await refreshClass(change, classId, members);
}

interface Place {
  classId: string;
  userId: string;
  /** Left out for the person's whole place in the class. */
  childId?: string;
}

/** Ends the invitations behind a place. After a removal, no pending one may lead back in. */
async function endInvitations(change: Change, place: Place, how: Departure): Promise<void> {
  const { tx, now } = change;
  const { classId, userId, childId } = place;
  const removed = how !== 'left';
  const ended = await tx.invitation.updateManyAndReturn({
    where: { classId, childId, joinedBy: userId, state: 'joined' },
    data: { state: removed ? 'revoked' : 'declined', endedAt: now, skipInLists: removed },
  });
  // A backup from before the Join holds these as pending.
  for (const { id } of ended) change.journal({ kind: 'invitation_revoked', invitationId: id });
  const { phone } = await tx.user.findUniqueOrThrow({ where: { id: userId } });
  if (removed && phone)
    await revokeWhere(change, { classId, childId, phone, state: 'pending' }, { skipInLists: true });
}

async function endGuardianship(change: Change, place: Required<Place>, how: Departure): Promise<void> {
  const { tx, now } = change;
  const { childId, userId } = place;
  await tx.guardian.deleteMany({ where: { childId, userId } });
  await tx.formerGuardian.create({
    data: { ...place, removedByTeacher: how !== 'left', barred: how === 'removed', endedAt: now },
  });
  await endInvitations(change, place, how);
  await cancelDosesOfSender(change, place);
  if (how !== 'removed') await offerDownload(change, place);
}

async function dropMembership(
  change: Change,
  { id, classId, userId }: Membership,
  how: Departure,
): Promise<void> {
  await change.tx.membership.delete({ where: { id } });
  await change.enqueue(clearInboxJob, { classId, userId, leftAt: change.now.toISOString() });
  change.journal({ kind: 'member_removed', membershipId: id, how });
}

/** A class that this leaves without a teacher is archived. */
export async function removeMember(
  change: Change,
  membershipId: string,
  how: Departure = 'removed',
): Promise<void> {
  const { tx, now } = change;
  const membership = await tx.membership.findUnique({ where: { id: membershipId } });
  if (!membership) return;
  const { classId, userId, role } = membership;
  await hold(change, classId);
  if ((await tx.membership.count({ where: { id: membershipId } })) === 0) return;

  for (const { childId } of await tx.guardian.findMany({ where: { classId, userId } }))
    await endGuardianship(change, { classId, userId, childId }, how);
  await endInvitations(change, { classId, userId }, how);
  if (role === 'teacher' && how === 'removed') {
    await tx.formerGuardian.create({
      data: { classId, userId, removedByTeacher: true, barred: true, endedAt: now },
    });
    // They may have invited a second number of their own as a co-teacher.
    await revokeWhere(change, { classId, invitedBy: userId, role, state: 'pending' });
  }
  await dropMembership(change, membership, how);
  await settleRoster(change, classId, [userId]);
  await cancelUnattendedDoses(change, classId);
  if ((await membersOfClass(tx, classId, 'teacher')).length === 0) await archiveClass(change, classId);
}

/** The guardian stays in the class only if they have another child there. An invitation for a sibling stays pending. */
export async function unlinkGuardian(
  change: Change,
  { childId, userId }: { childId: string; userId: string },
  how: Departure = 'removed',
): Promise<void> {
  const { tx } = change;
  const child = await tx.child.findUnique({ where: { id: childId } });
  if (!child) return;
  const { classId } = child;
  await hold(change, classId);
  const own = await tx.guardian.findMany({ where: { classId, userId } });
  if (!own.some((guardian) => guardian.childId === childId)) return;

  await endGuardianship(change, { classId, userId, childId }, how);
  change.journal({ kind: 'guardian_unlinked', childId, userId, how });
  const membership = await tx.membership.findFirst({ where: { classId, userId, role: 'parent' } });
  if (membership && own.length === 1) await dropMembership(change, membership, how);
  await settleRoster(change, classId, [userId]);
}

/** Takes children of one class off its roster, with every guardian's link and every invitation for them. */
export async function removeChildren(
  change: Change,
  classId: string,
  childIds: string[],
  how: Departure = 'transferred',
): Promise<void> {
  const { tx, now } = change;
  await hold(change, classId);
  const leaving = await tx.child.findMany({ where: { classId, id: { in: childIds }, removedAt: null } });
  const where = { classId, childId: { in: childIds } };
  await revokeWhere(change, { ...where, skipInLists: false }, { skipInLists: true });
  if (leaving.length === 0) return;
  for (const guardian of await tx.guardian.findMany({ where })) await unlinkGuardian(change, guardian, how);
  await tx.child.updateMany({
    where: { classId, id: where.childId, removedAt: null },
    data: { removedAt: now },
  });
  for (const { id } of leaving) change.journal({ kind: 'child_removed', childId: id });
  await settleRoster(change, classId);
}

export async function removeChild(change: Change, childId: string, how?: Departure): Promise<void> {
  const child = await change.tx.child.findUnique({ where: { id: childId } });
  if (child) await removeChildren(change, child.classId, [childId], how);
}
