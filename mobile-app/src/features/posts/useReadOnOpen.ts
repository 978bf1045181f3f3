import type { Post } from '@school-family/contract';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useOnline } from '@/lib/network';
import { useIsWatched } from '@/lib/useIsWatched';
import { usePostFetches } from './queries';
import { recordRead } from './readOutbox';

/** A post opens from the device's copy. What the server answers within this time is what the person reads. */
const OPENING_MS = 15_000;

/** Sends the receipt each time that a post comes into view. Tells whether a correction since then is still unread. */
export function useReadOnOpen(post: Post): boolean {
  const watched = useIsWatched();
  const online = useOnline();
  const { data: fetched = post, dataUpdatedAt: fetchedAt } = usePostFetches(post.id);
  const [openedVersion, setOpenedVersion] = useState(post.version);
  const openingUntil = useRef(0);

  const open = useEffectEvent(() => {
    openingUntil.current = online ? Date.now() + OPENING_MS : 0;
    setOpenedVersion(post.version);
    void recordRead(post);
  });
  useEffect(() => {
    if (watched) open();
  }, [watched, post.id]);

  const openFetched = useEffectEvent(() => {
    if (!watched || fetchedAt > openingUntil.current || fetched.version <= openedVersion) return;
    setOpenedVersion(fetched.version);
    void recordRead(fetched);
  });
  useEffect(() => openFetched(), [fetchedAt]);

  return post.kind === 'notice' && post.read === false && post.version > openedVersion;
}
