import { api, type ReplyOf } from '@school-family/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { call } from '@/lib/api';
import { classListKey } from '@/lib/queries';

/** Deadlines pass and the day changes with no event to say so. */
const REFRESH_MS = 5 * 60_000;

export function useToday(): UseQueryResult<ReplyOf<typeof api.getToday>> {
  const query = useQuery({
    // Under the class list's key, so that whatever refreshes that list refreshes this too.
    queryKey: [...classListKey, 'today'],
    queryFn: ({ signal }) => call(api.getToday, { signal }),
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
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return query;
}
