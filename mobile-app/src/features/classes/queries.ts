import { api, type Child, type SchoolClass } from '@school-family/contract';
import { queryOptions, useIsFetching, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { call } from '@/lib/api';
import { ApiError } from '@/lib/apiError';
import { classKey, classListKey, queryClient, quietRefetch, type QueryLike } from '@/lib/queries';

const classListQuery = queryOptions({
  queryKey: classListKey,
  queryFn: ({ signal }) => call(api.listClasses, { signal }),
  gcTime: Infinity,
  meta: { persist: true, refreshOn: ['new_post', 'post_updated', 'post_deleted', 'request_updated'] },
});

export function useClasses(): QueryLike<SchoolClass[]> {
  return useQuery({ ...classListQuery, ...quietRefetch });
}

export function refreshClasses(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: classListKey });
}

export function useIsFetchingClasses(): boolean {
  return useIsFetching({ queryKey: classListKey, exact: true }) > 0;
}

/** After something in a class was read. A count that is known to be 0 cannot fall. */
export function refreshUnreadCount(classId: string): void {
  const list = queryClient.getQueryState<SchoolClass[]>(classListKey);
  const count = list?.data?.find(({ id }) => id === classId)?.unreadCount;
  if (count !== 0 || list?.fetchStatus === 'fetching') void refreshClasses();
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
  const { data: classes, error, isPaused, refetch } = useClasses();
  const data = classes?.find(({ id }) => id === classId);
  const [updatedAtFirst] = useState(() => queryClient.getQueryState(classListKey)?.dataUpdatedAt ?? 0);
  const { dataUpdatedAt } = useQuery({ ...classListQuery, subscribed: !data, refetchOnMount: 'always' });
  const whyMissing = dataUpdatedAt === updatedAtFirst ? error : LOST;
  return { data, error: data ? null : whyMissing, isPaused, refetch };
}

/** Every child for a teacher, and their own for a parent. */
export function useChildren(classId: string, { enabled = true } = {}): QueryLike<Child[]> {
  return useQuery({
    ...quietRefetch,
    queryKey: classKey(classId, 'children'),
    queryFn: ({ signal }) => call(api.listChildren, { params: { id: classId }, signal }),
    enabled,
    meta: { refreshOn: ['roster_updated'] },
  });
}

export function refreshChildren(classId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: classKey(classId, 'children') });
}

export function canPostIn({ role, archived }: SchoolClass): boolean {
  return role === 'teacher' && !archived;
}
