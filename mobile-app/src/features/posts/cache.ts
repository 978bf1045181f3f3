import { limits, type Post, type PostKind } from '@school-family/contract';
import type { Query, QueryKey } from '@tanstack/react-query';
import { savedPostsKey } from '@/features/offline/savedPosts';
import { classKey, itemsIn, postKey, queryClient } from '@/lib/queries';
import { changeInPages, placeInPages, withPost, type PostPages } from './pages';

export type PostRef = Pick<Post, 'id' | 'classId'>;

const cache = queryClient.getQueryCache();

export function postListKey(classId: string, kind?: PostKind): QueryKey {
  return classKey(classId, 'posts', kind ?? 'all');
}

function listsOf(classId: string): Query[] {
  return cache.findAll({ queryKey: classKey(classId, 'posts') });
}

function savedOf(classId: string): Query[] {
  return cache.findAll({ queryKey: savedPostsKey(classId) });
}

function detailOf(postId: string): Query[] {
  return cache.findAll({ queryKey: postKey(postId), exact: true });
}

/** Changes a query's data without making it count as fresh, which `setQueryData` would. */
function patch<Data>(query: Query, change: (data: Data) => Data): void {
  const apply = (): void => {
    if (query.state.data) query.setState({ data: change(query.state.data as Data) });
  };
  apply();
  if (query.state.fetchStatus !== 'fetching') return;
  // A fetch under way ends by storing what it started from, or what the server knew a moment ago.
  const stop = cache.subscribe((event) => {
    if (event.query !== query || (event.type !== 'removed' && query.state.fetchStatus === 'fetching')) return;
    stop();
    apply();
  });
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

export function storePost(post: Post): void {
  for (const list of listsOf(post.classId))
    if (list.queryKey[3] === 'all' || list.queryKey[3] === post.kind)
      patch<PostPages>(list, (pages) => placeInPages(pages, post));
  for (const detail of detailOf(post.id)) patch<Post>(detail, () => post);
  for (const saved of savedOf(post.classId))
    patch<Post[]>(saved, (posts) => withPost(posts, post).slice(0, limits.maxPageSize));
}

export function changePost({ id, classId }: PostRef, change: (post: Post) => Post): void {
  for (const list of listsOf(classId)) patch<PostPages>(list, (pages) => changeInPages(pages, id, change));
  for (const detail of detailOf(id)) patch(detail, change);
}

export function dropPost({ id, classId }: PostRef): void {
  for (const list of listsOf(classId))
    patch<PostPages>(list, (pages) => changeInPages(pages, id, () => null));
  for (const saved of savedOf(classId))
    patch<Post[]>(saved, (posts) => posts.filter((post) => post.id !== id));
  queryClient.removeQueries({ queryKey: postKey(id), type: 'inactive' });
  // A screen that shows it asks again, and is told that it is gone.
  void queryClient.invalidateQueries({ queryKey: postKey(id) });
}

/** Refetches a class's lists, and each of its posts that is open, with what hangs on that post. */
export function refreshPostsOf(classId: string): void {
  void queryClient.invalidateQueries({ queryKey: classKey(classId, 'posts') });
  for (const { queryKey, state } of cache.findAll({ queryKey: ['post'] }))
    if (queryKey.length === 2 && (state.data as Post | undefined)?.classId === classId)
      void queryClient.invalidateQueries({ queryKey });
}
