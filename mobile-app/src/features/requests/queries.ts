import { api, seoulDate, type FamilyRequest, type SchoolClass } from '@school-family/contract';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { refreshClasses } from '@/features/classes/queries';
import { call } from '@/lib/api';
import { classKey, itemsIn, nextPage, queryClient } from '@/lib/queries';
import { useNow } from '@/lib/useNow';

// Requests hold health details, so they are never saved on the device and are dropped when their screen closes.
const inMemoryOnly = { gcTime: 0, staleTime: 0, meta: { refreshOn: ['request_updated'] } } as const;

/** More than a class has open at once, so that no dose is left behind the "More" button. */
const PAGE_SIZE = 50;

export function useRequests(classId: string): UseInfiniteQueryResult<FamilyRequest[]> {
  return useInfiniteQuery({
    // With the day in the key, a screen left open overnight does not show yesterday's doses as today's.
    queryKey: classKey(classId, 'requests', seoulDate(useNow())),
    queryFn: ({ pageParam: cursor, signal }) =>
      call(api.listRequests, {
        params: { id: classId },
        query: { cursor, limit: PAGE_SIZE, withdrawn: 'include' },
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

/** For a teacher. Only the number is kept, since requests hold health details. */
export function useWaitingRequestCount({ id, role }: SchoolClass): number {
  const { data = 0 } = useQuery({
    queryKey: classKey(id, 'requests', 'waiting'),
    async queryFn({ signal }) {
      const page = await call(api.listRequests, { params: { id }, query: { withdrawn: 'include' }, signal });
      return page.data.filter((one) => (one.withdrawnAt ? one.awaitsConfirmation : one.state === 'sent'))
        .length;
    },
    enabled: role === 'teacher',
    meta: { refreshOn: ['request_updated'] },
  });
  return data;
}

export async function refreshRequest({ id, classId }: FamilyRequest): Promise<void> {
  void refreshClasses();
  await Promise.all(
    [classKey(classId, 'requests'), ['request', id]].map((queryKey) =>
      queryClient.invalidateQueries({ queryKey }),
    ),
  );
}
