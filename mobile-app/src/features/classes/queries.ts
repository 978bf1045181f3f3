import { api, type Child, type SchoolClass } from '@school-family/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { QueryLike } from '@/components';
import { call } from '@/lib/api';
import { ApiError } from '@/lib/apiError';
import { classKey, classListKey, queryClient } from '@/lib/queries';

export function useClasses(): UseQueryResult<SchoolClass[]> {
  return useQuery({
    queryKey: classListKey,
    queryFn: ({ signal }) => call(api.listClasses, { signal }),
    gcTime: Infinity,
    meta: { persist: true, refreshOn: ['new_post', 'post_updated', 'post_deleted', 'request_updated'] },
  });
}

export function refreshClasses(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: classListKey });
}

export function storeClass(saved: SchoolClass): void {
  queryClient.setQueryData<SchoolClass[]>(classListKey, (classes = []) =>
    classes.some(({ id }) => id === saved.id)
      ? classes.map((other) => (other.id === saved.id ? saved : other))
      : [saved, ...classes],
  );
}

/** After a change of who belongs to which class, which can show on any screen. */
export function membersChanged(): void {
  void queryClient.invalidateQueries();
}

const LOST = new ApiError('not_found', 404);

/** One class out of the list. A class that is not in it counts as lost only once the server has been asked. */
export function useClass(classId: string): QueryLike<SchoolClass> {
  const query = useClasses();
  const { refetch } = query;
  const [updatedAtFirst] = useState(() => queryClient.getQueryState(classListKey)?.dataUpdatedAt ?? 0);
  const data = query.data?.find(({ id }) => id === classId);
  const unsure = !data && query.dataUpdatedAt === updatedAtFirst;
  useEffect(() => {
    if (unsure) void refetch({ cancelRefetch: false });
  }, [unsure, refetch]);
  return { data, error: data ? null : unsure ? query.error : LOST, fetchStatus: query.fetchStatus, refetch };
}

/** Every child for a teacher, and their own for a parent. */
export function useChildren(classId: string, { enabled = true } = {}): UseQueryResult<Child[]> {
  return useQuery({
    queryKey: classKey(classId, 'children'),
    queryFn: ({ signal }) => call(api.listChildren, { params: { id: classId }, signal }),
    enabled,
    meta: { refreshOn: ['roster_updated'] },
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

export function refreshChildren(classId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: classKey(classId, 'children') });
}

export function canPostIn({ role, archived }: SchoolClass): boolean {
  return role === 'teacher' && !archived;
}
