import type { Page } from '@school-family/contract';
import { QueryClientProvider, useInfiniteQuery } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { refreshQueries } from '@/features/realtime/refresh';
import { itemsIn, nextPage, queryClient } from '@/lib/queries';
import { useLoadMore } from '@/lib/useLoadMore';

/** A list with one number on each page, whose replies the test lets through. */
async function openList() {
  const waiting: (() => void)[] = [];
  const queryFn = ({ pageParam = '1' }) =>
    new Promise<Page<number>>((resolve) =>
      waiting.push(() => resolve({ data: [Number(pageParam)], nextCursor: String(Number(pageParam) + 1) })),
    );
  const { result } = renderHook(
    () => {
      const query = useInfiniteQuery({ ...nextPage, queryKey: ['numbers'], queryFn, select: itemsIn });
      return { items: query.data, loadMore: useLoadMore(query) };
    },
    { wrapper: ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider> },
  );
  async function answerUntil(items: number[]) {
    await waitFor(() => {
      waiting.shift()?.();
      expect(result.current.items).toEqual(items);
    });
    expect(queryClient.isFetching()).toBe(0);
  }
  await answerUntil([1]);
  return { reachEnd: () => act(async () => result.current.loadMore()), answerUntil };
}

const reconnect = () => act(async () => refreshQueries({ type: 'ready' }));

it('loads one more page when the end was reached during a refetch', async () => {
  const list = await openList();
  await reconnect();
  await list.reachEnd();
  await list.answerUntil([1, 2]);
});

it('asks again for a page that a refetch has cancelled', async () => {
  const list = await openList();
  await list.reachEnd();
  await reconnect();
  await list.answerUntil([1, 2]);
});
