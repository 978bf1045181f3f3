// A document stays on the device while it is on screen, or while its post is among the saved ones.
import type { QueryCacheNotifyEvent, QueryKey } from '@tanstack/react-query';
import { allSavedPosts, isSavedPostsKey } from '@/features/offline/cache';
import { changesData } from '@/features/offline/persistence';
import { isGone } from '@/lib/apiError';
import { queryClient } from '@/lib/queries';
import { deviceCopy } from './deviceCopy';

const SCOPE = 'document';

export function documentKey(id: string, ...parts: unknown[]): QueryKey {
  return [SCOPE, id, ...parts];
}

export function belongsOnDevice(id: string): boolean {
  const query = queryClient.getQueryCache().find({ queryKey: documentKey(id), exact: true });
  if (isGone(query?.state.error)) return false;
  return (
    !!query?.getObserversCount() ||
    allSavedPosts().some(({ documents }) => documents.some((document) => document.id === id))
  );
}

async function evictIfGone(id: string): Promise<void> {
  if (belongsOnDevice(id)) return;
  queryClient.removeQueries({ queryKey: documentKey(id), type: 'inactive' });
  await deviceCopy.remove(id);
}

/** A download can end after its post was deleted or its reader signed out, so each write is checked afterwards. */
export async function writeToDevice<Result>(id: string, write: () => Promise<Result>): Promise<Result> {
  if (!belongsOnDevice(id)) throw new Error('The document has left the device');
  try {
    return await write();
  } finally {
    await evictIfGone(id);
  }
}

async function evictAllGone(): Promise<void> {
  // A page served over plain http has no caches, and so no copies.
  const ids = await deviceCopy.documentIds().catch(() => []);
  await Promise.allSettled(ids.map(evictIfGone));
}

function mayNeedEviction(event: QueryCacheNotifyEvent): boolean {
  const { queryKey, state } = event.query;
  if (isSavedPostsKey(queryKey)) return changesData(event);
  return (
    queryKey[0] === SCOPE &&
    queryKey.length === 2 &&
    (event.type === 'observerRemoved' || isGone(state.error))
  );
}

/** Takes documents off the device with their post or class. Returns the function that stops watching. */
export function evictGoneDocuments(): () => void {
  void evictAllGone();
  return queryClient.getQueryCache().subscribe((event) => {
    if (mayNeedEviction(event)) void evictAllGone();
  });
}
