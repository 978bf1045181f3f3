import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { STORAGE_BUDGET } from './chunkedStorage';
import { isSavedPostsKey } from './savedPosts';

function serialize(client: PersistedClient, postsPerClass: number): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: {
      ...query.state,
      data: isSavedPostsKey(query.queryKey)
        ? (query.state.data as unknown[]).slice(0, postsPerClass)
        : query.state.data,
      // The next launch shows it, whatever became of the last refetch, and asks again.
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  }));
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}

/** Where very long posts would overflow the device's storage, each class gives up its oldest. */
export function serializeWithinBudget(client: PersistedClient): string {
  for (const postsPerClass of [100, 80, 60, 40, 20, 10, 5, 0]) {
    const text = serialize(client, postsPerClass);
    if (text.length <= STORAGE_BUDGET) return text;
  }
  return '';
}
