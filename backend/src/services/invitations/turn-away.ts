import type { Invitation } from '../../db/generated/client.ts';
import type { Change } from '../change.ts';
import { revokeWhere } from './revoke.ts';

/**
 * Stops a removed guardian who was invited again under a new number, and says whether it did. A list does not skip
 * that number, because that would tell the teacher whose it is. After this the teacher can invite them back knowingly.
 * `pending` holds the person's invitations to one class.
 */
export async function turnAwayIfRemoved(
  change: Change,
  userId: string,
  pending: Invitation[],
): Promise<boolean> {
  const { tx } = change;
  const classId = pending[0]?.classId;
  if (!classId) return false;
  const removals = await tx.formerGuardian.findMany({ where: { classId, userId, removedByTeacher: true } });
  const barred = pending.filter(
    ({ invitedBack, createdAt }) => !invitedBack && removals.some(({ endedAt }) => endedAt < createdAt),
  );
  if (barred.length === 0) return false;

  const where = { classId, id: { in: barred.map(({ id }) => id) } };
  await tx.invitation.updateMany({ where, data: { turnedAway: true } });
  await revokeWhere(change, where, { skipInLists: true });
  if (barred.some(({ phone, listedPhone }) => phone === listedPhone))
    await tx.formerGuardian.updateMany({ where: { classId, userId }, data: { silent: false } });
  return true;
}
