import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { usePost } from '@/features/posts/queries';
import { useLoadMore } from '@/lib/useLoadMore';
import { useAlbum } from '@/features/media/queries';
import { Viewer } from './Viewer';
import { ViewerWaiting } from './ViewerFrame';

function PostViewer({ postId, startId }: { postId: string; startId: string }): ReactElement {
  const post = usePost(postId);
  return post.data ? <Viewer items={post.data.media} startId={startId} /> : <ViewerWaiting query={post} />;
}

function AlbumViewer({ classId, startId }: { classId: string; startId: string }): ReactElement {
  const album = useAlbum(classId);
  const loadMore = useLoadMore(album);
  if (!album.data) return <ViewerWaiting query={album} />;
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
