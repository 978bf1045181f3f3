import { api, limits, type Post, type PostCopy } from '@school-family/contract';
import {
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { allSavedPosts, savedPostsOf } from '@/features/offline/cache';
import { call } from '@/lib/api';
import { isGone } from '@/lib/apiError';
import { itemsIn, nextPage, postKey, queryClient, quietRefetch, type QueryLike } from '@/lib/queries';
import { fitsFilter, listedPost, postListKey, unlistPost, type PostFilter } from './cache';
import type { PostPages } from './pages';

/** A first page that came from the device holds up to 100 posts, and must not shrink under its reader. */
function firstPageSize(queryKey: QueryKey): number {
  const held = queryClient.getQueryData<PostPages>(queryKey)?.pages[0]?.data.length ?? 0;
  return Math.min(Math.max(held, limits.pageSize), limits.maxPageSize);
}

/** As much of a list as is saved on the device. */
export function savedPages(classId: string, filter: PostFilter): PostPages | undefined {
  const saved = savedPostsOf(classId);
  if (!saved || filter.q) return undefined;
  const data = saved.filter((post) => fitsFilter(post, filter)).slice(0, limits.maxPageSize);
  return { pages: [{ data, nextCursor: null }], pageParams: [undefined] };
}

/** Shows what the device has at once, as `usePost` does. That counts as out of date, so it fetches all the same. */
export function usePosts(classId: string, filter: PostFilter = {}): UseInfiniteQueryResult<Post[]> {
  return useInfiniteQuery({
    queryKey: postListKey(classId, filter),
    queryFn: ({ pageParam: cursor, signal, queryKey }) =>
      call(api.listPosts, {
        params: { id: classId },
        query: { ...filter, cursor, limit: cursor ? undefined : firstPageSize(queryKey) },
        signal,
      }),
    ...nextPage,
    initialData: () => savedPages(classId, filter),
    initialDataUpdatedAt: 0,
    select: itemsIn,
  });
}

function heldPost(postId: string): Post | undefined {
  return listedPost(postId) ?? allSavedPosts().find(({ id }) => id === postId);
}

async function fetchPost(id: string, signal: AbortSignal): Promise<Post> {
  try {
    return await call(api.getPost, { params: { id }, signal });
  } catch (error) {
    // Otherwise the copy in a list would become this query's initial data again.
    const held = isGone(error) && heldPost(id);
    if (held) unlistPost(held);
    throw error;
  }
}

function postQuery(postId: string): UseQueryOptions<Post> {
  return {
    queryKey: postKey(postId),
    queryFn: ({ signal }) => fetchPost(postId, signal),
    initialData: () => heldPost(postId),
    initialDataUpdatedAt: 0,
  };
}

export function usePost(postId: string): QueryLike<Post> {
  return useQuery({ ...postQuery(postId), ...quietRefetch });
}

/** As `usePost`, for a component that must hear of every answer, also one that changes nothing. */
export function usePostFetches(postId: string): UseQueryResult<Post> {
  return useQuery(postQuery(postId));
}

/** Its key names no post, so that a read or an answer in any of the classes refreshes it. */
export function usePostCopies({ id, batchId }: Post): UseQueryResult<PostCopy[]> {
  return useQuery({
    queryKey: ['copies', batchId],
    queryFn: ({ signal }) => call(api.listPostCopies, { params: { id }, signal }),
    meta: { refreshOn: ['read_count', 'slip_updated', 'post_updated', 'post_deleted', 'roster_updated'] },
  });
}
