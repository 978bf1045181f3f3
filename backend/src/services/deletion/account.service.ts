import type { DeletionTicket } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { uuid } from '../../db/columns.ts';
import type { User } from '../../db/generated/client.ts';
import { sql } from '../../db/sql.ts';
import type { Caller } from '../access/callers.ts';
import { membersOfClass } from '../access/recipients.ts';
import { hold, type Change } from '../change.ts';
import { eraseMedia } from '../media/erase.ts';
import { cancelErasedDoses, cancelUnattendedDoses } from '../requests/cancel.ts';
import { archiveClass } from '../roster/removal.ts';
import { settleRoster } from '../roster/settle.ts';
import { write } from '../write.ts';
import { applyAccountRules, applyNumberRules } from './apply-rules.ts';
import { eraseChild } from './child.service.ts';
import { childrenListedFor, eraseInvitations } from './invitations.ts';
import { tellOfLosses } from './losses.ts';
import { previewDeletion, refuseUnlessPreviewed } from './preview.service.ts';
import { openReceipt } from './receipt.service.ts';

// Sorted, so that two deletions take the classes' locks in the same order.
const classesWithTraces = sql({
  takes: { id: uuid },
  gives: { classId: uuid },
  text: ($) => `
    SELECT "classId" FROM "Membership" WHERE "userId" = ${$.id}
    UNION SELECT "classId" FROM "FormerGuardian" WHERE "userId" = ${$.id}
    UNION SELECT "classId" FROM "Post" WHERE "authorId" = ${$.id}
    UNION SELECT "classId" FROM "Post" WHERE id IN (
      SELECT "postId" FROM "Comment" WHERE "authorId" = ${$.id}
      UNION SELECT "postId" FROM "SlipAnswer" WHERE ${$.id} IN ("guardianId", "recordedBy"))
    UNION SELECT "classId" FROM "Request" WHERE ${$.id} IN ("parentId", "acknowledgedBy", "completedBy", "confirmedBy")
    UNION SELECT "classId" FROM "Invitation"
      WHERE ${$.id} IN ("joinedBy", "invitedBy") OR phone = (SELECT phone FROM "User" WHERE id = ${$.id})
    ORDER BY 1`,
});

/** An upload that is under way finds its row gone, fails, and removes its own files. */
async function endUploads(change: Change, ownerId: string): Promise<void> {
  const unused = await change.tx.media.findMany({ where: { ownerId, use: null }, select: { id: true } });
  await eraseMedia(
    change,
    unused.map(({ id }) => id),
  );
}

async function eraseOwnRows(change: Change, { id, phone }: User): Promise<void> {
  const { tx, now } = change;
  const invitations = await tx.invitation.findMany({
    where: { OR: [{ joinedBy: id }, ...(phone ? [{ phone }] : [])] },
  });
  await eraseInvitations(
    change,
    invitations.map((invitation) => invitation.id),
  );
  await cancelErasedDoses(change, { parentId: id });
  await tx.request.updateMany({ where: { acknowledgedBy: id, reply: { not: null } }, data: { reply: null } });
  await applyAccountRules(change, id);
  if (phone) await applyNumberRules(change, phone);
  await tx.user.update({
    where: { id },
    data: { deletionRequestedAt: now, phone: null, displayName: '', avatarMediaId: null },
  });
  change.sessionsEnded(id);
  await endUploads(change, id);
}

async function takeOutOfSight(change: Change, user: User, previewed?: string): Promise<void> {
  const { ctx, tx } = change;
  const classIds = (await classesWithTraces(tx, user)).map(({ classId }) => classId);
  for (const classId of classIds) await hold(change, classId);
  const preview = await previewDeletion(ctx, user.id, tx);
  if (previewed) refuseUnlessPreviewed(preview, previewed);

  const childIds = [
    ...preview.children.flatMap(({ id, stays }) => (stays ? [] : id)),
    ...(user.phone ? await childrenListedFor(change, user.phone) : []),
  ];
  change.journal({ kind: 'account_deleted', userId: user.id });
  await tellOfLosses(change, { accountId: user.id, childIds }, user.id);
  await eraseOwnRows(change, user);
  for (const childId of childIds) await eraseChild(change, childId);
  for (const classId of classIds) {
    await cancelUnattendedDoses(change, classId);
    if ((await membersOfClass(tx, classId, 'teacher')).length === 0) await archiveClass(change, classId);
    await settleRoster(change, classId, await membersOfClass(tx, classId));
  }
}

/**
 * Takes all of an account out of everyone's sight and reach, frees its number, and leaves the bulk to the purge.
 * Every write by the account holds its lock, and every write to a class holds the class's, so none slips past.
 * For an account that is already deleted, or gone, it only gives the receipt.
 */
export async function deleteAccount(
  change: Change,
  userId: string,
  previewed?: string,
): Promise<DeletionTicket> {
  await hold(change, userId);
  const user = await change.tx.user.findUnique({ where: { id: userId } });
  if (user && !user.deletionRequestedAt) await takeOutOfSight(change, user, previewed);
  return openReceipt(change, userId, user?.id);
}

export function deleteOwnAccount(ctx: Context, caller: Caller, previewed?: string): Promise<DeletionTicket> {
  return write(ctx, caller, (change) => deleteAccount(change, caller.userId, previewed), 'exclusive');
}
