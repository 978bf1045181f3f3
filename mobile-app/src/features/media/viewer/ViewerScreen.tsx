import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components';
import { usePost } from '@/features/posts/queries';
import { useLoadMore } from '@/lib/useLoadMore';
import { useAlbum, type AlbumQuery } from '../queries';
import { Viewer, ViewerMessage } from './Viewer';

function Waiting({
  query,
}: {
  query: Pick<AlbumQuery, 'error' | 'fetchStatus'> & { refetch: () => unknown };
}): ReactElement {
  const { t } = useTranslation();
  const { error, fetchStatus, refetch } = query;
  return (
    <ViewerMessage>
      <QueryState query={{ data: undefined, error, fetchStatus, refetch }} gone={t('media.viewer.gone')}>
        {() => null}
      </QueryState>
    </ViewerMessage>
  );
}

function PostViewer({ postId, startId }: { postId: string; startId: string }): ReactElement {
  const post = usePost(postId);
  return post.data ? <Viewer items={post.data.media} startId={startId} /> : <Waiting query={post} />;
}

function AlbumViewer({ classId, startId }: { classId: string; startId: string }): ReactElement {
  const album = useAlbum(classId);
  const loadMore = useLoadMore(album);
  if (!album.data) return <Waiting query={album} />;
  const onNeedMore = album.hasNextPage && !album.error ? loadMore : undefined;
  return <Viewer items={album.data} startId={startId} onNeedMore={onNeedMore} />;
}

export function ViewerScreen(): ReactElement {
  const {
    classId,
    postId = '',
    mediaId = '',
  } = useLocalSearchParams<{ classId?: string; postId?: string; mediaId?: string }>();
  return classId ? (
    <AlbumViewer key={mediaId} classId={classId} startId={mediaId} />
  ) : (
    <PostViewer key={mediaId} postId={postId} startId={mediaId} />
  );
}
