import type { MediaItem } from '@school-family/contract';
import type { ReactElement } from 'react';
import { CoverImage } from '@/components';
import { absoluteUrl } from '@/lib/server';

/** Fills its parent, and is meant to lie over the thumbnail. Cached by id, since links are signed anew. */
export function FullPhoto({ item }: { item: MediaItem }): ReactElement {
  return <CoverImage uri={absoluteUrl(item.url)} cacheKey={item.storagePath} />;
}
