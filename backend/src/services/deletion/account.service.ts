import type { DeletionTicket } from '@school-family/contract';
import type { Context } from '../../context.ts';
import type { User } from '../../db/generated/client.ts';
import type { Caller } from '../access/callers.ts';
import { membersOfClass } from '../access/recipients.ts';
import { hold, type Change } from '../change.ts';
import { eraseMedia } from '../media/erase.ts';
import { refreshClass } from '../roster/refresh.ts';
import { archiveClass } from '../roster/removal.ts';
import { eraseUnlistedChildren } from '../roster/unlisted.ts';
import { write } from '../write.ts';
import { applyAccountRules } from './apply-rules.ts';
import { eraseChild, listChildrenOf } from './child.service.ts';
import { openReceipt } from './receipt.service.ts';

/** Every class in which something of the person shows, those that they have left included, in locking order. */
async function classesWithTraces({ tx }: Change, { id, phone }: User): Promise<string[]> {
  const rows = await tx.$queryRawUnsafe<{ classId: string }[]>(
    `SELECT "classId" FROM "Membership" WHERE "userId" = $1::uuid
     UNION SELECT "classId" FROM "FormerGuardian" WHERE "userId" = $1::uuid
     UNION SELECT "classId" FROM "Post" WHERE "authorId" = $1::uuid
     UNION SELECT p."classId" FROM "Comment" c JOIN "Post" p ON p.id = c."postId" WHERE c."authorId" = $1::uuid
     UNION SELECT "classId" FROM "Request" WHERE $1::uuid IN ("parentId", "acknowledgedBy", "completedBy")
     UNION SELECT "classId" FROM "Invitation" WHERE $1::uuid IN ("joinedBy", "invitedBy") OR phone = $2
     ORDER BY 1`,
    id,
    phone,
  );
  return rows.map(({ classId }) => classId);
}

/** A backup may be older than the account and still hold these. */
async function journalInvitations(change: Change, { id, phone }: User): Promise<void> {
  const invitations = await change.tx.invitation.findMany({
    where: { OR: [{ joinedBy: id }, ...(phone ? [{ phone }] : [])] },
  });
  for (const invitation of invitations)
    change.journal({ kind: 'invitation_revoked', invitationId: invitation.id });
}

/** An upload under way fails, and takes its own files back, when it finds its row gone. */
async function endUploads(change: Change, ownerId: string): Promise<void> {
  const unused = await change.tx.media.findMany({ where: { ownerId, use: null }, select: { id: true } });
  await eraseMedia(
    change,
    unused.map(({ id }) => id),
  );
}

async function takeOutOfSight(change: Change, user: User): Promise<void> {
  const { tx, now } = change;
  const classIds = await classesWithTraces(change, user);
  for (const classId of classIds) await hold(change, classId);
  const children = await listChildrenOf(change, user.id);
  change.journal({ kind: 'account_deleted', userId: user.id });
  await journalInvitations(change, user);

  await applyAccountRules(change, user.id, user.phone);
  await tx.user.update({
    where: { id: user.id },
    data: { deletionRequestedAt: now, phone: null, displayName: '', avatarMediaId: null },
  });
  change.sessionsEnded(user.id);
  await endUploads(change, user.id);

  for (const child of children) if (!child.stays) await eraseChild(change, child.id);
  for (const classId of classIds) {
    await eraseUnlistedChildren(change, classId);
    if ((await membersOfClass(tx, classId, 'teacher')).length === 0) await archiveClass(change, classId);
    await refreshClass(change, classId, await membersOfClass(tx, classId));
  }
}

/**
 * Takes all of an account out of everyone's sight and reach, frees its number, and leaves the bulk to the purge.
 * Every write by the account holds its lock, and every write to a class holds the class's, so none slips past.
 * For an account that is already deleted, or gone, it only gives the receipt.
 */
export async function deleteAccount(change: Change, userId: string): Promise<DeletionTicket> {
  await hold(change, userId);
  const user = await change.tx.user.findUnique({ where: { id: userId } });
  if (user && !user.deletionRequestedAt) await takeOutOfSight(change, user);
  return openReceipt(change, userId, user?.id);
}

export function deleteOwnAccount(ctx: Context, caller: Caller): Promise<DeletionTicket> {
  return write(ctx, caller, (change) => deleteAccount(change, caller.userId), 'exclusive');
}
