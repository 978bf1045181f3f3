import { api, type InboxItem } from '@school-family/contract';
import { useInfiniteQuery, useQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { call } from '@/lib/api';
import { itemsIn, nextPage, queryClient } from '@/lib/queries';

const inboxKey = ['inbox'];
const meta = { refreshOn: ['push', 'inbox', 'post_updated', 'post_deleted', 'comment', 'request_updated', 'invitation'] } as const;

export function useInbox(): UseInfiniteQueryResult<InboxItem[]> {
  return useInfiniteQuery({
    ...nextPage,
    queryKey: [...inboxKey, 'rows'],
    queryFn: ({ pageParam, signal }) => call(api.listNotifications, { query: { cursor: pageParam }, signal }),
    select: itemsIn,
    meta,
  });
}

export function useUnreadCount(): number {
  const { data } = useQuery({
    queryKey: [...inboxKey, 'unread'],
    queryFn: ({ signal }) => call(api.countUnreadNotifications, { signal }),
    meta,
  });
  return data?.count ?? 0;
}

/** Without ids, every row. */
export async function markRead(ids?: string[]): Promise<void> {
  await call(api.markNotificationsRead, { body: { ids } });
  await queryClient.invalidateQueries({ queryKey: inboxKey });
}
