import type { BlockedPerson } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { found, invalidField } from '../../lib/app-error.ts';
import type { Caller, PostViewer } from '../access/callers.ts';
import type { Change } from '../change.ts';
import { getComment } from '../posts/comment.service.ts';
import { write } from '../write.ts';

/** Does nothing if either account is gone, so the replay after a restore uses it too. */
export async function setCommentBlock(
  change: Change,
  { userId, authorId, blocked }: { userId: string; authorId: string; blocked: boolean },
): Promise<void> {
  const { tx } = change;
  if ((await tx.user.count({ where: { id: { in: [userId, authorId] }, deletionRequestedAt: null } })) < 2)
    return;
  if (blocked) {
    await tx.commentBlock.createMany({ data: { userId, authorId }, skipDuplicates: true });
    await tx.notification.deleteMany({ where: { userId, actorId: authorId, kind: 'comment' } });
  } else {
    await tx.commentBlock.deleteMany({ where: { userId, authorId } });
  }
  change.journal({ kind: 'comment_block_set', userId, authorId, blocked });
  for (const { classId } of await tx.membership.findMany({ where: { userId } }))
    change.emit([userId], { type: 'class_updated', classId, targetId: classId });
}

export async function blockCommenter(ctx: Context, viewer: PostViewer, commentId: string): Promise<void> {
  const { userId } = viewer;
  // A repeat would no longer find the comment, which the first call hid.
  const hidden = { userId, author: { comments: { some: { id: commentId } } } };
  if ((await ctx.prisma.commentBlock.count({ where: hidden })) > 0) return;
  const { authorId } = await getComment(ctx, viewer, commentId);
  if (authorId === userId) throw invalidField('commentId');
  await write(ctx, viewer, (change) => setCommentBlock(change, { userId, authorId, blocked: true }));
}

export function unblockCommenter(ctx: Context, caller: Caller, authorId: string): Promise<void> {
  const block = { userId: caller.userId, authorId };
  return write(ctx, caller, async (change) => {
    found(await change.tx.commentBlock.findFirst({ where: block }));
    // Both are journalled, but only unblocking is charged, so that blocking always works.
    await change.charge(1);
    await setCommentBlock(change, { ...block, blocked: false });
  });
}

export async function listBlockedCommenters(ctx: Context, { userId }: Caller): Promise<BlockedPerson[]> {
  const people = await ctx.prisma.user.findMany({
    where: { commentsBlockedBy: { some: { userId } } },
    orderBy: { displayName: 'asc' },
  });
  return people.map(({ id, displayName }) => ({ userId: id, displayName }));
}
