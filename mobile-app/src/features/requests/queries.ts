import { api, limits, type FamilyRequest } from '@school-family/contract';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { refreshClasses } from '@/features/classes/queries';
import { call } from '@/lib/api';
import { classKey, itemsIn, nextPage, queryClient } from '@/lib/queries';

// These hold health details: never persisted, dropped when their screen closes, and so never shown stale.
const inMemoryOnly = { gcTime: 0, staleTime: 0, meta: { refreshOn: ['request_updated'] } } as const;

export function useRequests(classId: string): UseInfiniteQueryResult<FamilyRequest[]> {
  return useInfiniteQuery({
    queryKey: classKey(classId, 'requests'),
    queryFn: ({ pageParam: cursor, signal }) =>
      call(api.listRequests, {
        params: { id: classId },
        query: { cursor, limit: limits.pageSize, withdrawn: 'include' },
        signal,
      }),
    ...nextPage,
    ...inMemoryOnly,
    // A request that moved down the order between two pages is in both.
    select: (list) => [...new Map(itemsIn(list).map((one) => [one.id, one])).values()],
  });
}

export function useRequest(id: string): UseQueryResult<FamilyRequest> {
  return useQuery({
    queryKey: ['request', id],
    queryFn: ({ signal }) => call(api.getRequest, { params: { id }, signal }),
    ...inMemoryOnly,
    meta: { refreshOn: ['request_updated', 'class_updated'] },
  });
}

export async function refreshRequest({ id, classId }: FamilyRequest): Promise<void> {
  void refreshClasses();
  await Promise.all(
    [classKey(classId, 'requests'), ['request', id]].map((queryKey) =>
      queryClient.invalidateQueries({ queryKey }),
    ),
  );
}
