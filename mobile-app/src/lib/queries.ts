import type { Page, ServerMessage } from '@school-family/contract';
import {
  MutationCache,
  QueryCache,
  QueryClient,
  type InfiniteData,
  type NotifyOnChangeProps,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { hasCode, isGone, isRetryable } from './apiError';
import { onWipe } from './wipe';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Socket events that refetch the query: those of its class or post when its key names one, else all. */
      refreshOn?: readonly ServerMessage['type'][];
      /** Kept on the device for offline use. Nothing is, without this. */
      persist?: boolean;
    };
  }
}

export const classListKey = ['classes'] as const;

export function classKey(classId: string, ...parts: unknown[]): QueryKey {
  return ['class', classId, ...parts];
}

export function postKey(postId: string, ...parts: unknown[]): QueryKey {
  return ['post', postId, ...parts];
}

/** What a screen needs of a query. */
export type QueryLike<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused'> & {
  refetch: () => unknown;
};

/** For a query that whole screens hang on, as a `QueryLike`: a refetch that brings nothing new renders nothing. */
export const quietRefetch = {
  notifyOnChangeProps: ['data', 'error', 'isPaused'] satisfies NotifyOnChangeProps,
};

export const nextPage = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: Page<unknown>): string | undefined => page.nextCursor ?? undefined,
};

export function itemsIn<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.data);
}

/** The class list carries the roles, so refetching it hides the actions that were refused. */
function recheckRoles(error: unknown): void {
  if (hasCode(error, 'forbidden', 'class_archived'))
    void queryClient.invalidateQueries({ queryKey: classListKey, exact: true });
}

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      if (isGone(error)) query.setState({ data: undefined });
      recheckRoles(error);
    },
  }),
  mutationCache: new MutationCache({ onError: recheckRoles }),
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      // Screens hand whole queries to `QueryState`, which may first read them after their reply has come.
      notifyOnChangeProps: 'all',
      // The socket refetches everything when it is back.
      refetchOnWindowFocus: false,
      retry: (failures, error) => failures < 1 && isRetryable(error) && !hasCode(error, 'timeout'),
    },
    // By default a change made offline would wait, looking like a hang, and be sent when nobody expects it.
    mutations: { networkMode: 'always' },
  },
});

onWipe(() => queryClient.clear());
