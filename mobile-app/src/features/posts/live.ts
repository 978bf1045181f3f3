import type { ServerMessage } from '@school-family/contract';
import { refreshAlbum } from '@/features/media/queries';
import { savedPostsOf } from '@/features/offline/cache';
import {
  changePost,
  isBeingFetched,
  isLoaded,
  postChanged,
  postRemoved,
  refreshPostsOf,
  type PostRef,
} from './cache';
import { flushReadOutbox } from './readOutbox';

/** The album is a long list, so it is left alone for a post that is known to have no pictures. */
async function addPost(ref: PostRef): Promise<void> {
  await postChanged(ref);
  const post = savedPostsOf(ref.classId)?.find(({ id }) => id === ref.id);
  if (post?.media.length !== 0) refreshAlbum(ref.classId);
}

/** Keeps the posts that the app holds in step with the server's events. */
export function followPosts(message: ServerMessage): void {
  if (message.type === 'ready' || message.type === 'pong') return void flushReadOutbox();
  if (!('classId' in message)) return;
  const ref = { id: message.targetId, classId: message.classId };
  switch (message.type) {
    case 'new_post':
      return void addPost(ref);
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
