import { api, limits, type AlbumItem } from '@school-family/contract';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { call } from '@/lib/api';
import { classKey, itemsIn, nextPage } from '@/lib/queries';

export type AlbumQuery = UseInfiniteQueryResult<AlbumItem[]>;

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
    select: itemsIn,
    meta: { refreshOn: ['new_post', 'post_updated', 'post_deleted'] },
  });
}
