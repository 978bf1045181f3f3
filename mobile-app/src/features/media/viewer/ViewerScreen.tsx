import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { standingOf } from '@/components';
import { usePost } from '@/features/posts/queries';
import { useLoadMore } from '@/lib/useLoadMore';
import { useAlbum } from '../queries';
import { Viewer } from './Viewer';
import { ViewerWaiting } from './ViewerFrame';

function PostViewer({ postId, startId }: { postId: string; startId: string }): ReactElement {
  const post = usePost(postId);
  return post.data ? (
    <Viewer items={post.data.media} startId={startId} />
  ) : (
    <ViewerWaiting of={standingOf(post)} />
  );
}

function AlbumViewer({ classId, startId }: { classId: string; startId: string }): ReactElement {
  const album = useAlbum(classId);
  const loadMore = useLoadMore(album);
  if (!album.data) return <ViewerWaiting of={standingOf(album)} />;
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
