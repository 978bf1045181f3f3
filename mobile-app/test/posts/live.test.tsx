import { api, type Page, type Post, type ServerMessage } from '@school-family/contract';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { refreshFirstPage } from '@/features/posts/cache';
import { followPosts } from '@/features/posts/live';
import { usePosts } from '@/features/posts/queries';
import { queryClient } from '@/lib/queries';
import { onServerMessage, publishServerMessage } from '@/lib/serverMessages';
import { signIn } from '../support/render';
import { fakeServer } from '../support/server';
import { CLASS_ID, heldBack, postNumber, uuid } from './fixtures';

onServerMessage(followPosts);

const firstPage = { data: [postNumber(4), postNumber(3)], nextCursor: 'older' };
const secondPage = { data: [postNumber(2), postNumber(1)], nextCursor: null };

const wrapper = ({ children }: { children: ReactNode }) => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);

async function openTimeline(older: Page<Post> | Promise<Page<Post>> = secondPage) {
  await signIn();
  fakeServer.on(api.listPosts, ({ query }) => (query.cursor ? older : firstPage));
  const { result } = renderHook(() => ({ ...usePosts(CLASS_ID) }), { wrapper });
  const shows = (...numbers: number[]) =>
    waitFor(() =>
      expect(result.current.data?.map(({ title }) => title)).toEqual(numbers.map((n) => `Post ${n}`)),
    );
  await shows(4, 3);
  await act(async () => void result.current.fetchNextPage());
  return { result, shows };
}

const serverSays = (type: ServerMessage['type'], n: number, more = {}) =>
  act(async () =>
    publishServerMessage({ type, classId: CLASS_ID, targetId: uuid(1000 + n), ...more } as ServerMessage),
  );

it('follows new, deleted and read posts without fetching any page again', async () => {
  const { result, shows } = await openTimeline();
  fakeServer.on(api.getPost, () => postNumber(5));
  await serverSays('read_count', 1, { readCount: 12, audienceCount: 18 });
  await serverSays('new_post', 5);
  await serverSays('post_deleted', 2);
  await shows(5, 4, 3, 1);
  expect(result.current.data?.at(-1)).toMatchObject({ readCount: 12, audienceCount: 18 });
  expect(fakeServer.calls(api.listPosts)).toHaveLength(2);
});

it('keeps a change that arrives while the next page is loading', async () => {
  const older = heldBack<Page<Post>>();
  const { shows } = await openTimeline(older.answer);
  await serverSays('post_deleted', 4);
  await act(async () => older.release(secondPage));
  await shows(3, 2, 1);
});

it('does not let a slow answer bring a deleted post back', async () => {
  const { shows } = await openTimeline();
  const slow = heldBack<Post>();
  fakeServer.on(api.getPost, ({ params }) => (params.id === postNumber(4).id ? slow.answer : postNumber(5)));
  await serverSays('post_updated', 4);
  await serverSays('post_deleted', 4);
  await act(async () => slow.release(postNumber(4)));
  await serverSays('new_post', 5);
  await shows(5, 3, 2, 1);
});

it('refetches the list when a new post cannot be fetched', async () => {
  const { shows } = await openTimeline();
  await shows(4, 3, 2, 1);
  fakeServer.on(api.listPosts, () => ({ data: [postNumber(5), postNumber(4)], nextCursor: null }));
  await serverSays('new_post', 5);
  await shows(5, 4);
});

it('fetches one page for a pull to refresh', async () => {
  const { shows } = await openTimeline();
  await shows(4, 3, 2, 1);
  await act(() => refreshFirstPage(CLASS_ID));
  await shows(4, 3);
  expect(fakeServer.calls(api.listPosts).map(({ query }) => query.cursor)).toEqual([
    undefined,
    'older',
    undefined,
  ]);
});
