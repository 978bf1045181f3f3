import type { Post } from '@school-family/contract';
import { useEffect } from 'react';
import { recordRead } from '@/features/offline/readOutbox';
import { changePost, type PostRef } from './cache';
import { useIsWatched } from '@/lib/useIsWatched';

function showAsRead(ref: PostRef): void {
  changePost(ref, (post) => (post.read === false ? { ...post, read: true } : post));
}

/**
 * Sends the receipt each time a post comes into view, since the copy on the device may predate a request to
 * read it again. A screen that was merely left open does not answer such a request.
 */
export function useReadOnOpen(post: Post | undefined): void {
  const watched = useIsWatched();
  const [id, classId] = [post?.id, post?.classId];
  useEffect(() => {
    if (!watched || !id || !classId) return;
    const ref = { id, classId };
    showAsRead(ref);
    // Again afterwards, for a list that was fetched while the receipt was on its way.
    void recordRead(ref).then(() => showAsRead(ref));
  }, [watched, id, classId]);
}
