import type { Change } from '../change.ts';
import { tellTeachers } from './announce.ts';

/**
 * Keeps invitations with the person when their account moves to another number, or loses its own. Only the
 * classes that they belong to learn of it: other teachers go on seeing the number that they typed.
 */
export async function followNumberChange(
  change: Change,
  { userId, from, to }: { userId: string; from: string; to: string | null },
): Promise<void> {
  const { tx } = change;
  // With the account gone from a number, what was sent to that number may be meant for its next owner.
  const sentToThem = to ? { phone: from } : { phone: from, listedPhone: { not: from } };
  await tx.invitation.updateMany({ where: { OR: [sentToThem, { joinedBy: userId }] }, data: { phone: to } });
  await tx.invitation.updateMany({ where: { joinedBy: userId, state: 'joined' }, data: { listedPhone: to } });
  await tx.invitationBlock.updateMany({ where: { userId }, data: { silent: true } });
  for (const { classId } of await tx.membership.findMany({ where: { userId } }))
    await tellTeachers(change, classId);
}
