import type { Invitation } from '../../db/generated/client.ts';
import type { Change } from '../change.ts';
import { revokeWhere } from './revoke.ts';

/**
 * A list cannot skip a removed guardian's new number without telling the teacher whose account it is. So that
 * number is invited like any other, and stopped here, once its holder has come forward. The teacher can then
 * invite it back. `pending` holds the caller's invitations to one class.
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
