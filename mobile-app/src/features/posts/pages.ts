import type { Page, Post } from '@school-family/contract';
import type { InfiniteData } from '@tanstack/react-query';
import { isNewer, withPosts } from '@/features/offline/cache';
import { itemsIn } from '@/lib/queries';

export type PostPages = InfiniteData<Page<Post>, string | undefined>;

export function changePages(list: PostPages, change: (posts: Post[]) => Post[]): PostPages {
  return { ...list, pages: list.pages.map((page) => ({ ...page, data: change(page.data) })) };
}

export function removeFromPages(list: PostPages, postId: string): PostPages {
  return changePages(list, (posts) => posts.filter(({ id }) => id !== postId));
}

/** Puts a post in its place. One that is older than all that is loaded is left for the next page to bring. */
export function placeInPages(list: PostPages, post: Post): PostPages {
  if (itemsIn(list).some(({ id, createdAt }) => id === post.id && createdAt === post.createdAt))
    return changePages(list, (posts) => posts.map((each) => (each.id === post.id ? post : each)));
  // A scheduled post moves when it goes out.
  const { pages } = removeFromPages(list, post.id);
  const home = pages.find((page) => !page.nextCursor || page.data.some((other) => isNewer(post, other)));
  return {
    ...list,
    pages: pages.map((page) => (page === home ? { ...page, data: withPosts(page.data, [post]) } : page)),
  };
}
