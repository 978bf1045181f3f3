import type { Post } from '@school-family/contract';
import { useEffect, useEffectEvent } from 'react';
import { useIsWatched } from '@/lib/useIsWatched';
import { recordRead } from './readOutbox';

/** Sends the receipt each time that a post comes into view. */
export function useReadOnOpen(post: Post): void {
  const watched = useIsWatched();
  const record = useEffectEvent(() => void recordRead(post));
  useEffect(() => {
    if (watched) record();
  }, [watched, post.id]);
}
