import { api, limits, type Post, type PostKind } from '@school-family/contract';
import {
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { savedPost, savedTimeline } from '@/features/offline/savedPosts';
import { call } from '@/lib/api';
import { itemsIn, nextPage, postKey, queryClient } from '@/lib/queries';
import { listedPost, postListKey } from './cache';
import type { PostPages } from './pages';

/** A first page that came from the device holds up to 100 posts, and must not shrink under its reader. */
function firstPageSize(queryKey: QueryKey): number {
  const held = queryClient.getQueryData<PostPages>(queryKey)?.pages[0]?.data.length ?? 0;
  return Math.min(Math.max(held, limits.pageSize), limits.maxPageSize);
}

export function usePosts(classId: string, kind?: PostKind): UseInfiniteQueryResult<Post[]> {
  return useInfiniteQuery({
    queryKey: postListKey(classId, kind),
    queryFn: ({ pageParam: cursor, signal, queryKey }) =>
      call(api.listPosts, {
        params: { id: classId },
        query: { kind, cursor, limit: cursor ? undefined : firstPageSize(queryKey) },
        signal,
      }),
    ...nextPage,
    ...savedTimeline(classId, kind),
    select: itemsIn,
  });
}

/** Whoever pulls to refresh is at the top, so one page is all that needs fetching. */
export function refreshFirstPage(classId: string, kind?: PostKind): Promise<void> {
  const queryKey = postListKey(classId, kind);
  queryClient.setQueryData<PostPages>(
    queryKey,
    (list) => list && { pages: list.pages.slice(0, 1), pageParams: list.pageParams.slice(0, 1) },
  );
  return queryClient.invalidateQueries({ queryKey });
}

export function usePost(postId: string): UseQueryResult<Post> {
  const saved = savedPost(postId);
  return useQuery({
    queryKey: postKey(postId),
    queryFn: ({ signal }) => call(api.getPost, { params: { id: postId }, signal }),
    ...saved,
    initialData: () => listedPost(postId) ?? saved.initialData(),
  });
}
