import type { Role } from '@school-family/contract';
import { uuid, word } from '../../db/columns.ts';
import type { Transaction } from '../../db/database.ts';
import { sql } from '../../db/sql.ts';
import { canSeePost } from './visibility.ts';

export interface Recipient {
  userId: string;
  role: Role;
}

export function userIdsOf(recipients: Recipient[], role?: Role): string[] {
  return recipients.filter((recipient) => !role || recipient.role === role).map(({ userId }) => userId);
}

const selectViewers = sql({
  takes: { postId: uuid },
  gives: { userId: uuid, role: word<Role>() },
  text: ($) => `
    SELECT m."userId", m.role::text FROM "Post" p JOIN "Membership" m ON ${canSeePost('m', 'p')}
    WHERE p.id = ${$.postId}`,
});

export function viewersOfPost(tx: Transaction, postId: string): Promise<Recipient[]> {
  return selectViewers(tx, { postId });
}

/** The user ids of a class's members, or of those with one role. */
export async function membersOfClass(tx: Transaction, classId: string, role?: Role): Promise<string[]> {
  return userIdsOf(
    await tx.membership.findMany({ where: { classId, role }, select: { userId: true, role: true } }),
  );
}
