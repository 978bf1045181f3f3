import type { Page, Post } from '@school-family/contract';
import type { InfiniteData } from '@tanstack/react-query';
import { itemsIn } from '@/lib/queries';

export type PostPages = InfiniteData<Page<Post>, string | undefined>;

/** Replaces a post with what `change` returns, or drops it for null. */
export function changeInPages(
  list: PostPages,
  postId: string,
  change: (post: Post) => Post | null,
): PostPages {
  const pages = list.pages.map((page) => ({
    ...page,
    data: page.data.flatMap((post) => (post.id === postId ? (change(post) ?? []) : post)),
  }));
  return { ...list, pages };
}

/** The server's order. */
function isNewer(post: Post, other: Post): boolean {
  return post.createdAt === other.createdAt ? post.id > other.id : post.createdAt > other.createdAt;
}

export function withPost(posts: Post[], post: Post): Post[] {
  return [...posts.filter(({ id }) => id !== post.id), post].sort((a, b) => (isNewer(a, b) ? -1 : 1));
}

/** Puts a post in its place. One that is older than all that is loaded is left for the next page to bring. */
export function placeInPages(list: PostPages, post: Post): PostPages {
  if (itemsIn(list).some(({ id }) => id === post.id)) return changeInPages(list, post.id, () => post);
  const home = list.pages.find((page) => !page.nextCursor || page.data.some((other) => isNewer(post, other)));
  if (!home) return list;
  const data = withPost(home.data, post);
  return { ...list, pages: list.pages.map((page) => (page === home ? { ...page, data } : page)) };
}
