import { api, type ServerMessage } from '@school-family/contract';
import { savedPostsKey } from '@/features/offline/savedPosts';
import { call } from '@/lib/api';
import { isGone } from '@/lib/apiError';
import { queryClient } from '@/lib/queries';
import { onWipe } from '@/lib/wipe';
import { changePost, dropPost, isLoaded, refreshPostsOf, storePost, type PostRef } from './cache';

/** The one request for each post whose answer still counts. An older answer could bring a deleted post back. */
const reloads = new Map<string, AbortController>();

function cancelReload(postId: string): void {
  reloads.get(postId)?.abort();
  reloads.delete(postId);
}

onWipe(() => [...reloads.keys()].forEach(cancelReload));

/** Fetches one post into the saved copy and every list that shows it, however many pages they hold. */
export async function reloadPost(ref: PostRef): Promise<void> {
  cancelReload(ref.id);
  const request = new AbortController();
  const { signal } = request;
  reloads.set(ref.id, request);
  try {
    const post = await call(api.getPost, { params: { id: ref.id }, signal });
    if (!signal.aborted) storePost(post);
  } catch (error) {
    if (signal.aborted) return;
    if (isGone(error)) dropPost(ref);
    else refreshPostsOf(ref.classId);
    void queryClient.invalidateQueries({ queryKey: savedPostsKey(ref.classId) });
  }
  if (!signal.aborted) reloads.delete(ref.id);
}

export function forgetPost(ref: PostRef): void {
  cancelReload(ref.id);
  dropPost(ref);
}

export function followPosts(message: ServerMessage): void {
  if (!('classId' in message)) return;
  const ref = { id: message.targetId, classId: message.classId };
  switch (message.type) {
    case 'new_post':
    case 'post_updated':
      return void reloadPost(ref);
    case 'comment':
      if (isLoaded(ref)) void reloadPost(ref);
      return;
    case 'post_deleted':
      return forgetPost(ref);
    case 'read_count': {
      const { readCount, audienceCount } = message;
      changePost(ref, (post) => ({ ...post, readCount, audienceCount }));
      // An answer on its way may hold the count from before.
      if (reloads.has(ref.id)) void reloadPost(ref);
      return;
    }
    case 'roster_updated':
      // Every "12/18" counts the children who are in the class now.
      return refreshPostsOf(message.classId);
  }
}
