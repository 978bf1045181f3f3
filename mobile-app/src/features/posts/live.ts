import type { ServerMessage } from '@school-family/contract';
import { changePost, isBeingFetched, isLoaded, postChanged, postRemoved, refreshPostsOf } from './cache';
import { flushReadOutbox } from './readOutbox';

/** Keeps the posts that the app holds in step with the server's events. */
export function followPosts(message: ServerMessage): void {
  if (message.type === 'ready' || message.type === 'pong') return void flushReadOutbox();
  if (!('classId' in message)) return;
  const ref = { id: message.targetId, classId: message.classId };
  switch (message.type) {
    case 'new_post':
    case 'post_updated':
    case 'slip_updated':
      return void postChanged(ref);
    case 'comment':
      if (isLoaded(ref)) void postChanged(ref);
      return;
    case 'post_deleted':
      return postRemoved(ref);
    case 'read_count': {
      const { readCount, audienceCount } = message;
      changePost(ref, (post) => ({ ...post, readCount, audienceCount }));
      // A reply that is on its way may hold the count from before.
      if (isBeingFetched(ref.id)) void postChanged(ref);
      return;
    }
    case 'roster_updated':
      // Every "12/18" counts the children who are in the class now.
      return refreshPostsOf(message.classId);
  }
}
