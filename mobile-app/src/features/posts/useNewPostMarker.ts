import type { Post } from '@school-family/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { useMe } from '@/lib/session';
import { useIsWatched } from '@/lib/useIsWatched';

interface NewPostMarker {
  /** Whether a post has arrived above the place where the person is reading. */
  hasNewPost: boolean;
  scrollToTop: () => void;
  onScroll: () => void;
}

export function useNewPostMarker<Row>(
  list: RefObject<FlashListRef<Row> | null>,
  newest?: Post,
): NewPostMarker {
  // The time of the newest post when the top of the list went out of view. Unset while the top is in view.
  const [seenUpTo, setSeenUpTo] = useState<string>();
  const hasNewPost = !!newest && !!seenUpTo && newest.createdAt > seenUpTo;
  const scrollToTop = (): void => void list.current?.scrollToIndex({ index: 0 });

  // A teacher who comes back from Compose is taken to what they have just sent.
  const isOwn = useMe().id === newest?.authorId;
  const isBack = useIsWatched() && hasNewPost && isOwn;
  const showOwn = useEffectEvent(scrollToTop);
  useEffect(() => {
    if (isBack) showOwn();
  }, [isBack]);

  function onScroll(): void {
    const isAtTop = (list.current?.getFirstVisibleIndex() ?? 0) <= 0;
    setSeenUpTo(isAtTop ? undefined : (seenUpTo ?? newest?.createdAt));
  }
  return { hasNewPost, scrollToTop, onScroll };
}
