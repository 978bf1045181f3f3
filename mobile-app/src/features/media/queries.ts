import { api, limits, type AlbumItem, type Page } from '@school-family/contract';
import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { call } from '@/lib/api';
import { classKey, nextPage } from '@/lib/queries';

export type AlbumQuery = UseInfiniteQueryResult<AlbumItem[]>;

const allItems = ({ pages }: InfiniteData<Page<AlbumItem>>): AlbumItem[] =>
  pages.flatMap((page) => page.data);

export function useAlbum(classId: string): AlbumQuery {
  return useInfiniteQuery({
    ...nextPage,
    queryKey: classKey(classId, 'album'),
    queryFn: ({ pageParam, signal }) =>
      call(api.listAlbum, {
        params: { id: classId },
        query: { cursor: pageParam, limit: limits.maxPageSize },
        signal,
      }),
    select: allItems,
    meta: { refreshOn: ['new_post', 'post_updated', 'post_deleted'] },
  });
}

/** Never interrupts a refetch, which may be taking a deleted post's photos away. */
export function loadMore(album: AlbumQuery): void {
  if (album.hasNextPage) void album.fetchNextPage({ cancelRefetch: false });
}
