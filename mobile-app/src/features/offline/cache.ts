// The posts that are saved on the device. No other query of posts is, so a deleted post has one place to leave.
import { api, limits, type Page, type Post, type PostKind, type QueryInput } from '@school-family/contract';
import type { Query, QueryKey, UseQueryOptions } from '@tanstack/react-query';
import { call } from '@/lib/api';
import { patchQuery } from '@/lib/patchQuery';
import { classKey, queryClient } from '@/lib/queries';

const SAVED = 'saved';
/** Each has a tab of its own, which must not look empty offline because its posts are older than the timeline's. */
const TAB_KINDS: PostKind[] = ['notice', 'learning'];

export function isSavedPostsKey(key: QueryKey): boolean {
  return key[0] === 'class' && key[2] === SAVED;
}

/** The server's order. */
export function isNewer(post: Post, other: Post): boolean {
  return post.createdAt === other.createdAt ? post.id > other.id : post.createdAt > other.createdAt;
}

/** Adds posts or replaces them, each in its place. */
export function withPosts(posts: Post[], added: Post[]): Post[] {
  const byId = new Map([...posts, ...added].map((post) => [post.id, post]));
  return [...byId.values()].sort((one, other) => (isNewer(one, other) ? -1 : 1));
}

function firstPageOf(posts: Post[], kind: PostKind): Post[] {
  return posts.filter((post) => post.kind === kind).slice(0, limits.pageSize);
}

/** The last 100 posts, the first page of each tab, and the pinned notices. */
function worthSaving(posts: Post[]): Post[] {
  const onTabs = new Set(TAB_KINDS.flatMap((kind) => firstPageOf(posts, kind)));
  return posts.filter((post, index) => index < limits.maxPageSize || post.pinned || onTabs.has(post));
}

async function fetchWorthSaving(classId: string, signal: AbortSignal): Promise<Post[]> {
  const list = (query: QueryInput<typeof api.listPosts>): Promise<Page<Post>> =>
    call(api.listPosts, { params: { id: classId }, query, signal });
  const { data: latest, nextCursor: cursor } = await list({ limit: limits.maxPageSize });
  if (!cursor) return latest;
  const shortTabs = TAB_KINDS.map((kind) => ({
    kind,
    limit: limits.pageSize - firstPageOf(latest, kind).length,
  }));
  const older = await Promise.all([
    list({ cursor, only: 'pinned' }),
    ...shortTabs.filter(({ limit }) => limit > 0).map((tab) => list({ cursor, ...tab })),
  ]);
  return withPosts(
    latest,
    older.flatMap((page) => page.data),
  );
}

/** Fetched when the socket connects. After that, each post that changes is fetched by itself. */
export function savedPostsQuery(classId: string): UseQueryOptions<Post[]> {
  return {
    queryKey: classKey(classId, SAVED),
    queryFn: ({ signal }) => fetchWorthSaving(classId, signal),
    gcTime: Infinity,
    meta: { persist: true },
  };
}

function savedQueries(classId?: string): Query[] {
  return queryClient
    .getQueryCache()
    .findAll({
      queryKey: classId ? classKey(classId) : [],
      predicate: ({ queryKey }) => isSavedPostsKey(queryKey),
    });
}

export function savedPostsOf(classId: string): Post[] | undefined {
  return queryClient.getQueryData(classKey(classId, SAVED));
}

export function allSavedPosts(): Post[] {
  return savedQueries().flatMap(({ state }) => (state.data as Post[] | undefined) ?? []);
}

export function changeSavedPosts(classId: string, change: (posts: Post[]) => Post[]): void {
  for (const query of savedQueries(classId)) patchQuery<Post[]>(query, (posts) => worthSaving(change(posts)));
}

export function removeSavedPost(postId: string): void {
  for (const query of savedQueries())
    patchQuery<Post[]>(query, (posts) => posts.filter(({ id }) => id !== postId));
}

export function refreshSavedPosts(classId: string): void {
  void queryClient.invalidateQueries({ queryKey: classKey(classId, SAVED) });
}

export function removeSavedClass(classId: string): void {
  void queryClient.resetQueries({ queryKey: classKey(classId, SAVED) });
}
