import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { queryClient } from '@/lib/queries';
import { currentSession } from '@/lib/session';
import { chunkedStorage } from './chunkedStorage';
import { serializeWithinBudget } from './storageBudget';

// Raise it when a kept reply changes shape.
const FORMAT = 1;
// Nothing outlives the 30 days within which deleted data must be gone.
const MAX_AGE_MS = 30 * 24 * 3600 * 1000;

function owner(userId: string | undefined): string {
  return `${FORMAT}:${userId}`;
}

const persister = createAsyncStoragePersister({
  key: 'queries',
  storage: chunkedStorage,
  throttleTime: 300,
  // Writes are throttled, so one can come due after its account has gone.
  serialize: (client) =>
    client.buster === owner(currentSession()?.user.id) ? serializeWithinBudget(client) : '',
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

export function keepQueriesSaved(userId: string): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    const changed = event.type === 'removed' || (event.type === 'updated' && event.action.type !== 'fetch');
    if (!changed || !isKept(event.query)) return;
    void persistQueryClientSave({
      queryClient,
      persister,
      buster: owner(userId),
      dehydrateOptions: {
        shouldDehydrateQuery: (query) => isKept(query) && query.state.data !== undefined,
        shouldDehydrateMutation: () => false,
      },
    });
  });
}
