import type { Post } from '@school-family/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { useIsWatched } from '@/lib/useIsWatched';
import { currentPost } from './queries';
import { recordRead } from './readOutbox';

/** Sends the receipt each time that a post comes into view. Tells whether a correction since then is still unread. */
export function useReadOnOpen(post: Post): boolean {
  const watched = useIsWatched();
  const [openedVersion, setOpenedVersion] = useState(post.version);

  const open = useEffectEvent(async (closing: AbortSignal) => {
    void recordRead(post);
    // The screen starts from the device's copy. If the server answers with a later version, that one is read.
    const current = await currentPost(post.id);
    if (closing.aborted || !current) return;
    setOpenedVersion(current.version);
    if (current.version > post.version) void recordRead(current);
  });
  useEffect(() => {
    const closing = new AbortController();
    if (watched) void open(closing.signal);
    return () => closing.abort();
  }, [watched, post.id]);

  return post.read === false && post.kind === 'notice' && post.version > openedVersion;
}
