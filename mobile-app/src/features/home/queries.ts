import { api, type ReplyOf } from '@school-family/contract';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { call } from '@/lib/api';
import { classListKey, type QueryLike } from '@/lib/queries';

/** Deadlines pass and the day changes with no event to say so. */
const REFRESH_MS = 5 * 60_000;

export function useToday(): QueryLike<ReplyOf<typeof api.getToday>> {
  return useQuery({
    // Under the class list's key, so that whatever refreshes that list refreshes this too.
    queryKey: [...classListKey, 'today'],
    queryFn: ({ signal }) => call(api.getToday, { signal }),
    // Fetched each time that the screen comes into view, and never while another screen covers it.
    subscribed: useIsFocused(),
    staleTime: 0,
    gcTime: Infinity,
    refetchInterval: REFRESH_MS,
    meta: {
      refreshOn: [
        'new_post',
        'post_updated',
        'post_deleted',
        'slip_updated',
        'request_updated',
        'invitation',
      ],
    },
  });
}
