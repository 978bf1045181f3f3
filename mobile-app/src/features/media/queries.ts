import { api, limits, type AlbumItem, type MediaItem } from '@school-family/contract';
import { useInfiniteQuery, useQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { differenceInDays } from 'date-fns/differenceInDays';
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

/** A link lasts a day or more, and a draft two weeks. Completing an upload again gives fresh links. */
export function useFreshLinks(item: MediaItem): MediaItem {
  const { data } = useQuery({
    queryKey: ['upload', item.id],
    queryFn: ({ signal }) => call(api.completeUpload, { body: { uploadId: item.id }, signal }),
    enabled: () => !item.postId && differenceInDays(Date.now(), item.createdAt) > 0,
  });
  return data && data.type !== 'document' ? data : item;
}
