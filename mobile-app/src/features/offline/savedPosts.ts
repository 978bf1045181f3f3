import { api, limits, type Page, type Post, type PostKind } from '@school-family/contract';
import type { InfiniteData, QueryKey, UseQueryOptions } from '@tanstack/react-query';
import { call } from '@/lib/api';
import { classKey, queryClient } from '@/lib/queries';

const SAVED = 'saved';

export function savedPostsKey(classId: string): QueryKey {
  return classKey(classId, SAVED);
}

export function isSavedPostsKey(key: QueryKey): boolean {
  return key[0] === 'class' && key[2] === SAVED;
}

/** A class's last 100 posts. They are the only posts on the device, so a deleted one has one place to leave. */
export function savedPostsQuery(classId: string): UseQueryOptions<Post[]> {
  return {
    queryKey: savedPostsKey(classId),
    queryFn: async ({ signal }) =>
      (await call(api.listPosts, { params: { id: classId }, query: { limit: limits.maxPageSize }, signal }))
        .data,
    gcTime: Infinity,
    // A new or edited post is fetched by itself. A deleted one makes room for an older one.
    meta: { persist: true, refreshOn: ['post_deleted'] },
  };
}

function savedLists(): [QueryKey, Post[] | undefined][] {
  return queryClient.getQueriesData<Post[]>({ predicate: (query) => isSavedPostsKey(query.queryKey) });
}

export function allSavedPosts(): Post[] {
  return savedLists().flatMap(([, posts]) => posts ?? []);
}

/** Replaces a saved post with what `change` returns, or drops it for null. */
export function changeSavedPost(postId: string, change: (post: Post) => Post | null): void {
  for (const [key, posts] of savedLists()) {
    if (posts?.some((post) => post.id === postId))
      queryClient.setQueryData(
        key,
        posts.flatMap((post) => (post.id === postId ? (change(post) ?? []) : post)),
      );
  }
}

/** Options that show the saved copy at once, and fetch all the same. */
interface Seed<Data> {
  initialData: () => Data | undefined;
  initialDataUpdatedAt: number;
}

export function savedTimeline(
  classId: string,
  kind?: PostKind,
): Seed<InfiniteData<Page<Post>, string | undefined>> {
  return {
    initialDataUpdatedAt: 0,
    initialData() {
      const posts = queryClient.getQueryData<Post[]>(savedPostsKey(classId));
      if (!posts) return undefined;
      const data = kind ? posts.filter((post) => post.kind === kind) : posts;
      return { pages: [{ data, nextCursor: null }], pageParams: [undefined] };
    },
  };
}

export function savedPost(postId: string): Seed<Post> {
  return { initialDataUpdatedAt: 0, initialData: () => allSavedPosts().find((post) => post.id === postId) };
}
