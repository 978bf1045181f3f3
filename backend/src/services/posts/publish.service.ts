import { postContentProblems, type api, type BodyOf, type Post } from '@school-family/contract';
import type { Context } from '../../context.ts';
import type { Post as PostRow } from '../../db/generated/client.ts';
import { AppError, found, invalidField } from '../../lib/app-error.ts';
import { after, DAY, secondsUntil } from '../../lib/clock.ts';
import { startOfSeoulDay } from '../../lib/seoul.ts';
import type { Member, PostViewer } from '../access/callers.ts';
import { userIdsOf, viewersOfPost, type Recipient } from '../access/recipients.ts';
import { hold, type Change } from '../change.ts';
import { scheduleNoticeText } from '../follow-up/schedule.ts';
import { setPostMedia } from '../media/attach.ts';
import { notify } from '../notify.ts';
import { enterClass, write, writeOnce } from '../write.ts';
import { getPost, isDeletableBy } from './timeline.service.ts';

async function checkUrgentAllowance(change: Change, classId: string): Promise<void> {
  await hold(change, `urgent ${classId}`);
  const today = startOfSeoulDay(change.now);
  const sent = await change.tx.post.count({ where: { classId, urgent: true, createdAt: { gte: today } } });
  if (sent >= change.ctx.config.caps.urgentNoticesPerClassPerDay)
    throw new AppError('urgent_limit', { retryAfterSec: secondsUntil(after(today, DAY), change.now) });
}

async function tellViewers(
  change: Change,
  post: PostRow,
  type: 'new_post' | 'post_updated' | 'post_deleted',
): Promise<Recipient[]> {
  const viewers = await viewersOfPost(change.tx, post.id);
  change.emit(userIdsOf(viewers), { type, classId: post.classId, targetId: post.id });
  return viewers;
}

async function notifyViewers(
  change: Change,
  post: PostRow,
  viewers: Recipient[],
  urgent: boolean,
): Promise<void> {
  const subject = { kind: post.kind, targetId: post.id, postId: post.id, classId: post.classId };
  const textDueAt = post.kind === 'notice' ? await scheduleNoticeText(change, urgent) : undefined;
  const readers = viewers.filter(({ userId }) => userId !== post.authorId);
  await notify(change, userIdsOf(readers, 'parent'), { ...subject, textDueAt });
  await notify(change, userIdsOf(readers, 'teacher'), subject);
}

export async function publishPost(
  ctx: Context,
  teacher: Member,
  draft: BodyOf<typeof api.createPost>,
): Promise<Post> {
  const { classId } = teacher;
  const childIds = [...new Set(draft.audienceChildIds)];
  const postId = await writeOnce(ctx, teacher, async (change) => {
    const { tx, now } = change;
    await enterClass(change, teacher);
    const present =
      childIds.length &&
      (await tx.child.count({ where: { id: { in: childIds }, classId, removedAt: null } }));
    if (present < childIds.length) throw invalidField('audienceChildIds');
    if (draft.urgent) await checkUrgentAllowance(change, classId);

    const post = await tx.post.create({
      data: {
        classId,
        authorId: teacher.userId,
        kind: draft.kind,
        title: draft.title || null,
        body: draft.body,
        learningContentUrl: draft.learningContentUrl || null,
        urgent: draft.urgent,
        wholeClass: childIds.length === 0,
        createdAt: now,
      },
    });
    await tx.postAudience.createMany({ data: childIds.map((childId) => ({ postId: post.id, childId })) });
    if (draft.mediaIds.length > 0) await setPostMedia(change, post, draft.mediaIds);
    await notifyViewers(change, post, await tellViewers(change, post, 'new_post'), post.urgent);
    return post.id;
  });
  return getPost(ctx, teacher, postId);
}

export async function editPost(
  ctx: Context,
  teacher: PostViewer,
  edit: BodyOf<typeof api.editPost>,
): Promise<Post> {
  const { postId } = teacher;
  const { mediaIds, askToReread, title, body, learningContentUrl } = edit;
  await write(ctx, teacher, async (change) => {
    const { tx, now } = change;
    await enterClass(change, teacher);
    const post = await tx.post.update({
      where: { id: postId, deletedAt: null },
      data: {
        title: title === '' ? null : title,
        body,
        learningContentUrl: learningContentUrl === '' ? null : learningContentUrl,
        editedAt: now,
      },
    });
    if (post.authorId !== teacher.userId) throw new AppError('forbidden');
    if (mediaIds) await setPostMedia(change, post, mediaIds);
    const fields = postContentProblems({
      ...post,
      hasMedia: (await tx.media.count({ where: { postId } })) > 0,
    });
    if (askToReread && post.kind !== 'notice') fields.askToReread = 'invalid';
    if (Object.keys(fields).length > 0) throw new AppError('invalid_input', { fields });

    const viewers = await tellViewers(change, post, 'post_updated');
    if (!askToReread) return;
    await tx.readReceipt.deleteMany({ where: { postId } });
    await tx.notification.deleteMany({ where: { postId, kind: { in: ['notice', 'reminder'] } } });
    await notifyViewers(change, post, viewers, false);
  });
  return getPost(ctx, teacher, postId);
}

/** Hides a post from everyone. Its rows and files are swept later. */
export async function hidePost(change: Change, postId: string): Promise<void> {
  const post = await change.tx.post.findUnique({ where: { id: postId, deletedAt: null } });
  if (!post) return;
  await tellViewers(change, post, 'post_deleted');
  await change.tx.post.update({ where: { id: postId }, data: { deletedAt: change.now } });
  change.journal({ kind: 'post_deleted', postId });
}

export function deletePost(ctx: Context, teacher: PostViewer): Promise<void> {
  return write(ctx, teacher, async (change) => {
    await enterClass(change, teacher, { evenIfArchived: true });
    const [post] = await change.tx.$queryRawUnsafe<{ deletable: boolean }[]>(
      `SELECT ${isDeletableBy('m', 'p')} AS deletable
       FROM "Post" p JOIN "Membership" m ON m."classId" = p."classId" AND m."userId" = $2::uuid WHERE p.id = $1::uuid`,
      teacher.postId,
      teacher.userId,
    );
    if (!found(post).deletable) throw new AppError('forbidden');
    await hidePost(change, teacher.postId);
  });
}
