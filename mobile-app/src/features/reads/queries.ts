import { api, type ReadList, type ReminderPlan, type ReplyOf } from '@school-family/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { call } from '@/lib/api';
import { postKey, queryClient } from '@/lib/queries';

const live = {
  staleTime: 0,
  meta: { refreshOn: ['read_count', 'post_updated', 'slip_updated'] },
} as const;

export function useReadList(id: string): UseQueryResult<ReadList> {
  return useQuery({
    ...live,
    queryKey: postKey(id, 'reads'),
    queryFn: ({ signal }) => call(api.listReads, { params: { id }, signal }),
  });
}

export function useReminderPlan(id: string): UseQueryResult<ReminderPlan> {
  return useQuery({
    ...live,
    queryKey: postKey(id, 'reads', 'reminder'),
    queryFn: ({ signal }) => call(api.previewReminder, { params: { id }, signal }),
  });
}

/** Ends only once the wait is known, so that the button is never enabled in between. */
export function sendReminder(id: string): Promise<ReplyOf<typeof api.remindUnread>> {
  return call(api.remindUnread, { params: { id } }).finally(() =>
    queryClient.invalidateQueries({ queryKey: postKey(id, 'reads') }),
  );
}
