import type { MediaItem } from '@school-family/contract';
import { onlineManager } from '@tanstack/react-query';
import { absoluteUrl } from '@/lib/server';
import { onWipe } from '@/lib/wipe';
import { thumbnailStore } from './thumbnailStore';

type Thumbnail = Pick<MediaItem, 'id' | 'thumbUrl'>;

const saved = new Set<string>();
let wanted = new Set<string>();
let downloads = Promise.resolve();
let wipes = 0;

onWipe(() => {
  wipes += 1;
  wanted = new Set();
  saved.clear();
});

export async function restoreThumbnails(): Promise<void> {
  for (const id of await thumbnailStore.list()) saved.add(id);
}

/** The copy on the device if there is one. It is kept by media id, since links expire. */
export function thumbnailUri({ id, thumbUrl }: Thumbnail): string | null {
  if (saved.has(id) && thumbnailStore.available()) return thumbnailStore.uri(id);
  return thumbUrl && absoluteUrl(thumbUrl);
}

async function download({ id, thumbUrl }: Thumbnail): Promise<void> {
  if (!thumbUrl || saved.has(id) || !thumbnailStore.available() || !onlineManager.isOnline()) return;
  const wipesBefore = wipes;
  await thumbnailStore.save(id, absoluteUrl(thumbUrl));
  // A wipe takes the whole store, and this file with it.
  if (wipes !== wipesBefore) return;
  if (wanted.has(id)) saved.add(id);
  else await thumbnailStore.remove(id);
}

/** Removes every other thumbnail at once, then downloads the missing ones in turn. */
export async function keepThumbnails(items: Thumbnail[]): Promise<void> {
  const mine = new Set(items.map((item) => item.id));
  wanted = mine;
  const unwanted = [...saved].filter((id) => !mine.has(id));
  for (const id of unwanted) saved.delete(id);
  await Promise.allSettled(unwanted.map(thumbnailStore.remove));

  downloads = downloads.then(async () => {
    // One that fails is tried again with the fresh link of the next refetch.
    for (const item of items) if (wanted === mine) await download(item).catch(() => {});
  });
  return downloads;
}
