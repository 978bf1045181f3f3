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
  await tx.invitation.updateMany({ where: { joinedBy: userId }, data: { phone: to } });
  await tx.invitation.updateMany({ where: { joinedBy: userId, state: 'joined' }, data: { listedPhone: to } });
  // With no account to follow, an invitation is for whoever holds the number that the teacher typed.
  await tx.$executeRaw`
    UPDATE "Invitation" SET phone = coalesce(${to}::text, "listedPhone") WHERE phone = ${from}`;
  await tx.invitationBlock.updateMany({ where: { userId }, data: { silent: true } });

  const classIds = (await tx.membership.findMany({ where: { userId } })).map(({ classId }) => classId);
  await tx.formerGuardian.updateMany({
    where: { userId, classId: { notIn: classIds } },
    data: { silent: true },
  });
  for (const classId of classIds) await tellTeachers(change, classId);
}
