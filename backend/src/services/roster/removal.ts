// Ending a place in a class. These need no caller, take the class's lock themselves, and do nothing the second
// time, so account deletion and the replay after a restore use them too.

import type { Membership } from '../../db/generated/client.ts';
import { membersOfClass } from '../access/recipients.ts';
import { hold, type Change } from '../change.ts';
import { revokeWhere } from '../invitations/revoke.ts';
import { notify } from '../notify.ts';
import { clearInboxJob } from './former-inbox.service.ts';
import { refreshClass } from './refresh.ts';

/** `removed` is a teacher's doing, and keeps later lists from inviting the person back. */
export type Departure = 'removed' | 'left';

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
  const { classId, userId, childId: familyId } = place;
  const removed = how === 'removed';
  const ended = await tx.invitation.updateManyAndReturn({
    where: { classId, familyId, joinedBy: userId, state: 'joined' },
    data: { state: removed ? 'revoked' : 'declined', endedAt: now, skipInLists: removed },
  });
  // A backup from before the Join holds these as pending.
  for (const { id } of ended) change.journal({ kind: 'invitation_revoked', invitationId: id });
  const { phone } = await tx.user.findUniqueOrThrow({ where: { id: userId } });
  if (removed && phone)
    await revokeWhere(change, { classId, familyId, phone, state: 'pending' }, { skipInLists: true });
}

/** A child whose last guardian goes leaves the class's counts, until an invitation for them is joined again. */
async function endGuardianship(change: Change, place: Required<Place>, how: Departure): Promise<void> {
  const { tx, now } = change;
  const { childId, userId } = place;
  await tx.guardian.deleteMany({ where: { childId, userId } });
  await tx.formerGuardian.create({ data: { ...place, removedByTeacher: how === 'removed', endedAt: now } });
  await tx.child.updateMany({ where: { id: childId, guardians: { none: {} } }, data: { removedAt: now } });
  await endInvitations(change, place, how);
}

async function dropMembership(change: Change, { id, classId, userId }: Membership): Promise<void> {
  await change.tx.membership.delete({ where: { id } });
  await change.enqueue(clearInboxJob, { classId, userId, leftAt: change.now.toISOString() });
  change.journal({ kind: 'member_removed', membershipId: id });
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
    await tx.formerGuardian.create({ data: { classId, userId, removedByTeacher: true, endedAt: now } });
    // One of these may be to a second number of their own.
    await revokeWhere(change, { classId, invitedBy: userId, role, state: 'pending' });
  }
  await dropMembership(change, membership);
  await refreshClass(change, classId, [userId]);
  if ((await membersOfClass(tx, classId, 'teacher')).length === 0) await archiveClass(change, classId);
}

/** The guardian stays in the class only if they have another child there. A sibling's invitation stands. */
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
  change.journal({ kind: 'guardian_unlinked', childId, userId });
  const membership = await tx.membership.findFirst({ where: { classId, userId, role: 'parent' } });
  if (membership && own.length === 1) await dropMembership(change, membership);
  await refreshClass(change, classId, [userId]);
}

/** Takes a child out of their class, with every guardian's link and every invitation for them. */
export async function removeChild(
  change: Change,
  childId: string,
  how: Departure = 'removed',
): Promise<void> {
  const { tx, now } = change;
  const child = await tx.child.findUnique({ where: { id: childId } });
  if (!child) return;
  const { classId } = child;
  await hold(change, classId);
  await revokeWhere(change, { classId, familyId: childId, skipInLists: false }, { skipInLists: true });
  const { count } = await tx.child.updateMany({
    where: { id: childId, removedAt: null },
    data: { removedAt: now },
  });
  if (count === 0) return;
  for (const { userId } of await tx.guardian.findMany({ where: { childId } }))
    await unlinkGuardian(change, { childId, userId }, how);
  change.journal({ kind: 'child_removed', childId });
  await refreshClass(change, classId, []);
}
