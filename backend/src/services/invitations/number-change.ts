import { orNull, text } from '../../db/columns.ts';
import { sql } from '../../db/sql.ts';
import type { Change } from '../change.ts';
import { tellTeachers } from './announce.ts';

// If the account lost its number, an invitation goes back to the number that the teacher typed, without the
// refused answer: a teacher who accepted that would let in the number's next holder.
const readdress = sql({
  takes: { from: text, to: orNull(text) },
  text: ($) => `
    UPDATE "Invitation" SET phone = coalesce(${$.to}, "listedPhone"),
      "firstMiss" = CASE WHEN ${$.to} IS NOT NULL THEN "firstMiss" END
    WHERE phone = ${$.from}`,
});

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
  await readdress(tx, { from, to });
  await tx.invitationBlock.updateMany({ where: { userId }, data: { silent: true } });

  const classIds = (await tx.membership.findMany({ where: { userId } })).map(({ classId }) => classId);
  await tx.formerGuardian.updateMany({
    where: { userId, classId: { notIn: classIds } },
    data: { silent: true },
  });
  for (const classId of classIds) await tellTeachers(change, classId);
}
