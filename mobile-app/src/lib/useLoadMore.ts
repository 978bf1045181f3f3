import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

/**
 * For a list's `onEndReached`, which reports the end once. The next page waits for a refetch, which may be taking
 * deleted things away, and is asked for again if one cancels it.
 */
export function useLoadMore(query: UseInfiniteQueryResult<unknown[]>): () => void {
  const { data, hasNextPage, isFetching, error, fetchNextPage } = query;
  const lengthAtEnd = useRef<number>(undefined);
  const loadMore = (): void => {
    lengthAtEnd.current = data?.length;
    if (hasNextPage && !isFetching && !error) void fetchNextPage({ cancelRefetch: false });
  };
  useEffect(() => {
    if (lengthAtEnd.current === data?.length) loadMore();
    else lengthAtEnd.current = undefined;
  });
  return loadMore;
}
