import { api, limits, type AlbumItem } from '@school-family/contract';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { call } from '@/lib/api';
import { classKey, itemsIn, nextPage, queryClient } from '@/lib/queries';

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
    meta: { refreshOn: ['post_updated', 'post_deleted'] },
  });
}

export function refreshAlbum(classId: string): void {
  void queryClient.invalidateQueries({ queryKey: classKey(classId, 'album') });
}
