// A post can be held in several lists, on its own screen and in the saved copy. Whatever changes one goes through here.
import { api, type Post, type PostKind } from '@school-family/contract';
import type { Query, QueryKey } from '@tanstack/react-query';
import { changeSavedPosts, refreshSavedPosts, removeSavedPost, withPosts } from '@/features/offline/cache';
import { call } from '@/lib/api';
import { isGone } from '@/lib/apiError';
import { patchQuery } from '@/lib/patchQuery';
import { classKey, itemsIn, postKey, queryClient } from '@/lib/queries';
import { onWipe } from '@/lib/wipe';
import { changePages, placeInPages, removeFromPages, type PostPages } from './pages';

export type PostRef = Pick<Post, 'id' | 'classId'>;

/** Which of a class's posts a list holds. */
export interface PostFilter {
  kind?: PostKind;
  only?: 'pinned' | 'scheduled';
  q?: string;
}

const cache = queryClient.getQueryCache();

export function postListKey(classId: string, filter: PostFilter): QueryKey {
  return classKey(classId, 'posts', filter);
}

function listsOf(classId: string): Query[] {
  return cache.findAll({ queryKey: classKey(classId, 'posts') });
}

function detailOf(postId: string): Query[] {
  return cache.findAll({ queryKey: postKey(postId), exact: true });
}

/** Ignores `q`, since only the server can search. */
export function fitsFilter(post: Post, { kind, only }: PostFilter): boolean {
  if (kind && kind !== post.kind) return false;
  return !only || (only === 'pinned' ? post.pinned : !!post.publishAt);
}

export function isLoaded({ id, classId }: PostRef): boolean {
  return listsOf(classId).length + detailOf(id).length > 0;
}

export function listedPost(postId: string): Post | undefined {
  return cache
    .findAll({ predicate: ({ queryKey }) => queryKey[0] === 'class' && queryKey[2] === 'posts' })
    .flatMap(({ state }) => (state.data ? itemsIn(state.data as PostPages) : []))
    .find(({ id }) => id === postId);
}

/** Puts a post, as the server has just given it, wherever it belongs. */
export function storePost(post: Post): void {
  for (const list of listsOf(post.classId)) {
    const filter = list.queryKey[3] as PostFilter;
    patchQuery<PostPages>(list, (pages) => {
      const wasFound = !filter.q || itemsIn(pages).some(({ id }) => id === post.id);
      return wasFound && fitsFilter(post, filter)
        ? placeInPages(pages, post)
        : removeFromPages(pages, post.id);
    });
  }
  for (const detail of detailOf(post.id)) patchQuery<Post>(detail, () => post);
  changeSavedPosts(post.classId, (posts) => withPosts(posts, [post]));
}

/** Changes a post wherever it is held, without asking the server. */
export function changePost({ id, classId }: PostRef, change: (post: Post) => Post): void {
  const changeIn = (posts: Post[]): Post[] => posts.map((post) => (post.id === id ? change(post) : post));
  for (const list of listsOf(classId)) patchQuery<PostPages>(list, (pages) => changePages(pages, changeIn));
  for (const detail of detailOf(id)) patchQuery(detail, change);
  changeSavedPosts(classId, changeIn);
}

/** For each post, the one request whose answer still counts. An older answer could bring a deleted post back. */
const requests = new Map<string, AbortController>();

function cancelRequest(postId: string): void {
  requests.get(postId)?.abort();
  requests.delete(postId);
}

onWipe(() => [...requests.keys()].forEach(cancelRequest));

export function isBeingFetched(postId: string): boolean {
  return requests.has(postId);
}

/** Fetches one post again into all that holds it, however many pages a list has loaded. */
export async function postChanged(ref: PostRef): Promise<void> {
  cancelRequest(ref.id);
  const request = new AbortController();
  const { signal } = request;
  requests.set(ref.id, request);
  try {
    const post = await call(api.getPost, { params: { id: ref.id }, signal });
    if (!signal.aborted) storePost(post);
  } catch (error) {
    if (signal.aborted) return;
    if (isGone(error)) return postRemoved(ref);
    refreshPostsOf(ref.classId);
    refreshSavedPosts(ref.classId);
  }
  if (!signal.aborted) requests.delete(ref.id);
}

export function unlistPost({ id, classId }: PostRef): void {
  for (const list of listsOf(classId)) patchQuery<PostPages>(list, (pages) => removeFromPages(pages, id));
  removeSavedPost(id);
}

export function postRemoved({ id, classId }: PostRef): void {
  cancelRequest(id);
  unlistPost({ id, classId });
  queryClient.removeQueries({ queryKey: postKey(id), type: 'inactive' });
  // A screen that still shows the post asks for it again, and is told that it is gone.
  void refreshPostScreen(id);
}

/** Refetches a post with all that belongs to it, such as its comments. */
export function refreshPostScreen(postId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: postKey(postId) });
}

/** Refetches a class's lists, and the screens of those of its posts that are open. */
export function refreshPostsOf(classId: string): void {
  void queryClient.invalidateQueries({ queryKey: classKey(classId, 'posts') });
  for (const { queryKey, state } of cache.findAll({ queryKey: ['post'] })) {
    const post = queryKey.length === 2 ? (state.data as Post | undefined) : undefined;
    if (post?.classId === classId) void refreshPostScreen(post.id);
  }
}

/** Whoever pulls to refresh is at the top, so one page is all that needs fetching. */
export function refreshFirstPage(classId: string, filter: PostFilter = {}): Promise<void> {
  const queryKey = postListKey(classId, filter);
  queryClient.setQueryData<PostPages>(
    queryKey,
    (list) => list && { pages: list.pages.slice(0, 1), pageParams: list.pageParams.slice(0, 1) },
  );
  return queryClient.invalidateQueries({ queryKey, exact: true });
}
