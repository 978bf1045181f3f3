import type { Role } from '@school-family/contract';
import type { Transaction } from '../../db/database.ts';
import { canSeePost } from './visibility.ts';

export interface Recipient {
  userId: string;
  role: Role;
}

export function userIdsOf(recipients: Recipient[], role?: Role): string[] {
  return recipients.filter((recipient) => !role || recipient.role === role).map(({ userId }) => userId);
}

export function viewersOfPost(tx: Transaction, postId: string): Promise<Recipient[]> {
  return tx.$queryRawUnsafe<Recipient[]>(
    `SELECT m."userId", m.role::text FROM "Post" p JOIN "Membership" m ON ${canSeePost('m', 'p')} WHERE p.id = $1::uuid`,
    postId,
  );
}

/** The user ids of a class's members, or of those with one role. */
export async function membersOfClass(tx: Transaction, classId: string, role?: Role): Promise<string[]> {
  return userIdsOf(
    await tx.membership.findMany({ where: { classId, role }, select: { userId: true, role: true } }),
  );
}
