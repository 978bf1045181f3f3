import { randomUUID } from 'node:crypto';
import type { api, BodyOf, Post, QueryOf } from '@school-family/contract';
import type { Context } from '../../context.ts';
import type { Post as PostRow } from '../../db/generated/client.ts';
import { AppError, invalidField } from '../../lib/app-error.ts';
import { after, DAY, secondsUntil } from '../../lib/clock.ts';
import { startOfSeoulDay } from '../../lib/seoul.ts';
import type { Member, PostViewer } from '../access/callers.ts';
import { hold, type Change } from '../change.ts';
import { copyPostMedia, setPostMedia } from '../media/attach.ts';
import { saveSlip } from '../slips/slip.service.ts';
import { kilobytesOf } from '../write-allowance.ts';
import { enterClass, write, writeOnce } from '../write.ts';
import { announcePost, tellViewers } from './announce.ts';
import { enterCopies } from './copies.service.ts';
import { schedule } from './schedule.service.ts';
import { getPost } from './timeline.service.ts';

type NewPost = BodyOf<typeof api.createPost>;

async function checkUrgentAllowance(change: Change, classId: string): Promise<void> {
  await hold(change, `urgent ${classId}`);
  const today = startOfSeoulDay(change.now);
  const sent = await change.tx.post.count({ where: { classId, urgent: true, createdAt: { gte: today } } });
  if (sent >= change.ctx.config.caps.urgentNoticesPerClassPerDay)
    throw new AppError('urgent_limit', { retryAfterSec: secondsUntil(after(today, DAY), change.now) });
}

async function checkTeachesAll({ tx }: Change, userId: string, classIds: string[]): Promise<void> {
  const taught = await tx.membership.count({
    where: { userId, role: 'teacher', classId: { in: classIds }, class: { archived: false } },
  });
  if (taught < classIds.length) throw invalidField('otherClassIds');
}

async function setAudience({ tx }: Change, post: PostRow, childIds: string[]): Promise<void> {
  const present = await tx.child.count({
    where: { id: { in: childIds }, classId: post.classId, removedAt: null },
  });
  if (present < childIds.length) throw invalidField('audienceChildIds');
  await tx.postAudience.createMany({ data: childIds.map((childId) => ({ postId: post.id, childId })) });
}

/** Makes the post, and a copy of it in each other class. Returns the id of the one in the teacher's own class. */
async function createPosts(change: Change, teacher: Member, draft: NewPost): Promise<string> {
  const childIds = [...new Set(draft.audienceChildIds)];
  const otherClassIds = [...new Set(draft.otherClassIds)].filter((classId) => classId !== teacher.classId);
  if (otherClassIds.length > 0) await checkTeachesAll(change, teacher.userId, otherClassIds);
  // Sorted, so that two posts to the same classes take their locks in the same order.
  for (const classId of [teacher.classId, ...otherClassIds].sort()) {
    await enterClass(change, { ...teacher, classId });
    if (draft.urgent) await checkUrgentAllowance(change, classId);
  }
  await change.charge(kilobytesOf(draft) * (1 + otherClassIds.length));

  const shared = {
    authorId: teacher.userId,
    kind: draft.kind,
    title: draft.title || null,
    body: draft.body,
    learningContentUrl: draft.learningContentUrl || null,
    urgent: draft.urgent,
    commentMode: draft.comments,
    wholeClass: childIds.length === 0,
    batchId: otherClassIds.length > 0 ? randomUUID() : null,
    publishAt: await schedule(change, draft.publishAt),
    createdAt: change.now,
  };
  const first = await change.tx.post.create({ data: { ...shared, classId: teacher.classId } });
  if (childIds.length > 0) await setAudience(change, first, childIds);
  if (draft.mediaIds.length > 0) await setPostMedia(change, first, draft.mediaIds);

  const posts = [first];
  for (const classId of otherClassIds) {
    const copy = await change.tx.post.create({ data: { ...shared, classId } });
    if (draft.mediaIds.length > 0) await copyPostMedia(change, first.id, copy.id);
    posts.push(copy);
  }
  for (const post of posts) {
    if (draft.slip) await saveSlip(change, post, draft.slip);
    await (post.publishAt ? tellViewers(change, post, 'new_post') : announcePost(change, post));
  }
  return first.id;
}

export async function publishPost(ctx: Context, teacher: Member, draft: NewPost): Promise<Post> {
  const postId = await writeOnce(
    ctx,
    teacher,
    (change) => createPosts(change, teacher, draft),
    (id) => id,
  );
  return getPost(ctx, teacher, postId);
}

/** Sends the whole class a plain post as part of another change, which has entered the class itself. */
export async function addPost(
  change: Change,
  { classId, userId }: Pick<Member, 'classId' | 'userId'>,
  content: Pick<PostRow, 'kind' | 'title' | 'body'>,
): Promise<string> {
  const post = await change.tx.post.create({
    data: { ...content, classId, authorId: userId, wholeClass: true, createdAt: change.now },
  });
  await announcePost(change, post);
  return post.id;
}

/** Hides a post from everyone. Its rows and files are swept later. */
export async function hidePost(change: Change, postId: string): Promise<void> {
  const post = await change.tx.post.findUnique({ where: { id: postId, deletedAt: null } });
  if (!post) return;
  await tellViewers(change, post, 'post_deleted');
  await change.tx.post.update({ where: { id: postId }, data: { deletedAt: change.now } });
  change.journal({ kind: 'post_deleted', postId });
}

export function deletePost(
  ctx: Context,
  teacher: PostViewer,
  { allClasses }: QueryOf<typeof api.deletePost>,
): Promise<void> {
  return write(ctx, teacher, async (change) => {
    const posts = await enterCopies(change, teacher, { allClasses, evenIfArchived: true });
    if (posts.some(({ deletable }) => !deletable)) throw new AppError('forbidden');
    for (const { id } of posts) await hidePost(change, id);
  });
}
