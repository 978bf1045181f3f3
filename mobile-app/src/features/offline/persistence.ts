import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryCacheNotifyEvent } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { queryClient } from '@/lib/queries';
import { currentSession } from '@/lib/session';
import { rowOrFile } from './rowOrFile';

/** A hash of the shapes of the kept replies, which a test keeps current. A copy in another format is dropped. */
export const FORMAT = '5fb9a0d0';
// Nothing outlives the 30 days within which deleted data must be gone.
const MAX_AGE_MS = 30 * 24 * 3600 * 1000;
const SAVE_AFTER_MS = 300;

function owner(userId: string | undefined): string {
  return `${FORMAT}:${userId}`;
}

/** Saves each query as successful but stale, so that the next launch shows its data and then refetches. */
function serialize(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null, isInvalidated: true },
  }));
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}

const persister = createAsyncStoragePersister({
  key: 'queries',
  storage: rowOrFile,
  throttleTime: 0,
  // Writes are delayed, so one can come due after its account has gone.
  serialize: (client) => (client.buster === owner(currentSession()?.user.id) ? serialize(client) : ''),
});

function isKept(query: Query): boolean {
  return query.meta?.persist === true;
}

export async function restoreQueries(userId: string): Promise<void> {
  await persistQueryClientRestore({
    queryClient,
    persister,
    buster: owner(userId),
    maxAge: MAX_AGE_MS,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  });
}

function save(userId: string): void {
  void persistQueryClientSave({
    queryClient,
    persister,
    buster: owner(userId),
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => isKept(query) && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  });
}

export function changesData(event: QueryCacheNotifyEvent): boolean {
  if (event.type === 'updated') return event.action.type === 'success' || event.action.type === 'setState';
  return event.type === 'removed';
}

/** Saves a moment after a change, so that a tap never waits for it and a burst is written once. */
export function keepQueriesSaved(userId: string): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stopWatching = queryClient.getQueryCache().subscribe((event) => {
    if (!changesData(event) || !isKept(event.query)) return;
    timer ??= setTimeout(() => {
      timer = undefined;
      save(userId);
    }, SAVE_AFTER_MS);
  });
  return () => {
    stopWatching();
    clearTimeout(timer);
  };
}
