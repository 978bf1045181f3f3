import type { api, BodyOf, Comment, Role } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { bool, orNull, text, uuid, word } from '../../db/columns.ts';
import type { Comment as CommentRow, Post as PostRow } from '../../db/generated/client.ts';
import { iso, sql } from '../../db/sql.ts';
import { AppError, found, invalidField } from '../../lib/app-error.ts';
import type { PostViewer } from '../access/callers.ts';
import { userIdsOf, type Recipient } from '../access/recipients.ts';
import { canSeeComment, canSeePost } from '../access/visibility.ts';
import type { Change } from '../change.ts';
import { mediaLinks } from '../media/links.ts';
import { notify } from '../notify.ts';
import { kilobytesOf } from '../write-allowance.ts';
import { enterClass, write, writeOnce } from '../write.ts';

type NewComment = BodyOf<typeof api.createComment>;

const visibleComments = sql({
  takes: { postId: uuid, classId: uuid, userId: uuid },
  gives: {
    id: uuid,
    postId: uuid,
    authorId: uuid,
    body: text,
    childId: orNull(uuid),
    createdAt: text,
    displayName: text,
    avatarMediaId: orNull(uuid),
    byTeacher: bool,
  },
  text: ($) => `
    SELECT c.id, c."postId", c."authorId", c.body, c."childId", ${iso('c."createdAt"')} AS "createdAt",
      u."displayName", u."avatarMediaId", coalesce(writer.role = 'teacher', c."authorId" = p."authorId") AS "byTeacher"
    FROM "Membership" m, "Comment" c JOIN "Post" p ON p.id = c."postId" JOIN "User" u ON u.id = c."authorId"
    LEFT JOIN "Membership" writer ON writer."classId" = p."classId" AND writer."userId" = c."authorId"
    WHERE c."postId" = ${$.postId} AND m."classId" = ${$.classId} AND m."userId" = ${$.userId}
      AND ${canSeeComment('m', 'c')}
    ORDER BY c."createdAt", c.id`,
});

export async function listComments(ctx: Context, viewer: PostViewer): Promise<Comment[]> {
  const links = mediaLinks(ctx, viewer);
  const rows = await visibleComments(ctx.pool, viewer);
  return rows.map(({ displayName, avatarMediaId, ...row }) => ({
    ...row,
    author: { id: row.authorId, displayName, avatarUrl: links.avatar(avatarMediaId) },
  }));
}

export async function getComment(ctx: Context, viewer: PostViewer, commentId: string): Promise<Comment> {
  return found((await listComments(ctx, viewer)).find(({ id }) => id === commentId));
}

/** The child to whose family a new comment is private, or null for all who see the post. */
async function familyFor(
  { tx }: Change,
  viewer: PostViewer,
  post: PostRow,
  { childId }: NewComment,
): Promise<string | null> {
  const isParent = viewer.role === 'parent';
  const isOpen = post.wholeClass && post.commentMode === 'open';
  if (isParent ? isOpen && !childId : childId === null) return null;
  const candidates = await tx.child.findMany({
    where: {
      ...(post.wholeClass
        ? { classId: post.classId, removedAt: null }
        : { audiences: { some: { postId: post.id } } }),
      guardians: isParent ? { some: { userId: viewer.userId } } : undefined,
    },
    include: { comments: { where: { postId: post.id }, select: { id: true } } },
    orderBy: { createdAt: 'asc' },
  });
  if (childId) {
    if (!candidates.some(({ id }) => id === childId)) throw invalidField('childId');
    return childId;
  }
  if (isParent) return found(candidates[0]).id;
  // A teacher who names nobody may be answering a family, and that answer must not reach the others.
  const talking = candidates.filter(({ comments }) => comments.length > 0);
  if (talking.length > 1) throw invalidField('childId', 'choose_a_child');
  return talking[0]?.id ?? null;
}

const readersOfComment = sql({
  takes: { id: uuid },
  gives: { userId: uuid, role: word<Role>() },
  text: ($) => `
    SELECT m."userId", m.role::text FROM "Comment" c JOIN "Post" p ON p.id = c."postId"
    JOIN "Membership" m ON ${canSeePost('m', 'p')} AND ${canSeeComment('m', 'c')} WHERE c.id = ${$.id}`,
});

async function tellReaders(change: Change, comment: CommentRow, classId: string): Promise<Recipient[]> {
  const readers = await readersOfComment(change.tx, comment);
  change.emit(userIdsOf(readers), { type: 'comment', classId, targetId: comment.postId });
  return readers;
}

/** Teachers hear of every comment. Parents hear only of a teacher's, when it is for them or follows their own. */
async function whomToNotify(
  change: Change,
  author: PostViewer,
  post: PostRow,
  comment: CommentRow,
  readers: Recipient[],
): Promise<string[]> {
  if (author.role === 'parent') return userIdsOf(readers, 'teacher');
  if (comment.childId || !post.wholeClass) return userIdsOf(readers);
  const earlier = await change.tx.comment.findMany({
    where: { postId: post.id, deletedAt: null },
    select: { authorId: true },
  });
  const talking = new Set(earlier.map(({ authorId }) => authorId));
  return userIdsOf(readers.filter(({ userId, role }) => role === 'teacher' || talking.has(userId)));
}

async function createComment(change: Change, viewer: PostViewer, draft: NewComment): Promise<string> {
  const { postId, classId, userId } = viewer;
  await enterClass(change, viewer);
  const post = found(await change.tx.post.findUnique({ where: { id: postId, deletedAt: null } }));
  if (post.commentMode === 'off') throw new AppError('comments_off');
  const childId = await familyFor(change, viewer, post, draft);
  await change.charge(kilobytesOf(draft));
  const comment = await change.tx.comment.create({
    data: { postId, authorId: userId, childId, body: draft.body, createdAt: change.now },
  });
  const readers = await tellReaders(change, comment, classId);
  await notify(change, await whomToNotify(change, viewer, post, comment, readers), {
    kind: 'comment',
    targetId: postId,
    classId,
    postId,
    commentId: comment.id,
    actorId: userId,
  });
  return comment.id;
}

export async function addComment(ctx: Context, viewer: PostViewer, draft: NewComment): Promise<Comment> {
  const commentId = await writeOnce(
    ctx,
    viewer,
    (change) => createComment(change, viewer, draft),
    () => viewer.postId,
  );
  return getComment(ctx, viewer, commentId);
}

export async function hideComment(change: Change, commentId: string): Promise<void> {
  const where = { id: commentId, deletedAt: null };
  const comment = await change.tx.comment.findUnique({
    where,
    include: { post: { select: { classId: true } } },
  });
  if (!comment) return;
  await tellReaders(change, comment, comment.post.classId);
  await change.tx.comment.updateMany({ where, data: { deletedAt: change.now } });
  change.journal({ kind: 'comment_deleted', commentId });
}

export async function deleteComment(ctx: Context, viewer: PostViewer, commentId: string): Promise<void> {
  const { authorId } = await getComment(ctx, viewer, commentId);
  if (viewer.role !== 'teacher' && authorId !== viewer.userId) throw new AppError('forbidden');
  await write(ctx, viewer, async (change) => {
    await enterClass(change, viewer, { evenIfArchived: true });
    await hideComment(change, commentId);
  });
}
