import type { Post as PostRow } from '../../db/generated/client.ts';
import { userIdsOf, viewersOfPost, type Recipient } from '../access/recipients.ts';
import type { Change } from '../change.ts';
import { notify } from '../notify.ts';

/** Sends an event to the open apps of all who see the post, and returns who they are. */
export async function tellViewers(
  change: Change,
  post: PostRow,
  type: 'new_post' | 'post_updated' | 'post_deleted',
): Promise<Recipient[]> {
  const viewers = await viewersOfPost(change.tx, post.id);
  change.emit(userIdsOf(viewers), { type, classId: post.classId, targetId: post.id });
  return viewers;
}

/** Gives each viewer but the author an inbox row and a push, and has a text follow a notice. */
export async function notifyViewers(
  change: Change,
  post: PostRow,
  viewers: Recipient[],
  urgent: boolean,
): Promise<void> {
  const subject = { kind: post.kind, targetId: post.id, postId: post.id, classId: post.classId };
  const text = urgent ? 'urgent' : 'unread';
  const readers = viewers.filter(({ userId }) => userId !== post.authorId);
  await notify(change, userIdsOf(readers, 'parent'), post.kind === 'notice' ? { ...subject, text } : subject);
  await notify(change, userIdsOf(readers, 'teacher'), subject);
}

/** All that happens at the moment when a post goes out. */
export async function announcePost(change: Change, post: PostRow): Promise<void> {
  await notifyViewers(change, post, await tellViewers(change, post, 'new_post'), post.urgent);
}
