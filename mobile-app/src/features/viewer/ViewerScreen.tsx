import type { MediaItem } from '@school-family/contract';
import { Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { OriginalButtons } from '@/features/documents/OriginalButtons';
import { useDocument } from '@/features/documents/queries';
import { positionLabel } from '@/features/media/labels';
import { isRecording } from '@/features/media/microphone';
import { useAlbum } from '@/features/media/queries';
import { SaveButton } from '@/features/media/SaveButton';
import { usePost } from '@/features/posts/queries';
import { useStore } from '@/lib/store';
import { useLoadMore } from '@/lib/useLoadMore';
import { DocumentPage, PhotoPage } from './picturePages';
import { AudioPage, VideoPage } from './playerPages';
import { Viewer } from './Viewer';
import { ViewerWaiting } from './ViewerFrame';

interface MediaViewerProps {
  items: MediaItem[];
  startId: string;
  onNeedMore?: () => void;
}

function MediaViewer({ items: all, ...rest }: MediaViewerProps): ReactElement {
  const items = useStore(isRecording) ? all.filter(({ type }) => type === 'photo') : all;
  return (
    <Viewer
      {...rest}
      items={items}
      renderItem={(item, { index, active }) => {
        const label = positionLabel(item.type, index, items.length);
        if (item.type === 'photo') return <PhotoPage item={item} label={label} />;
        const Page = item.type === 'video' ? VideoPage : AudioPage;
        return <Page item={item} label={label} active={active} />;
      }}
      renderActions={(item) => <SaveButton item={item} variant="secondary" />}
    />
  );
}

function PostViewer({ postId, startId }: { postId: string; startId: string }): ReactElement {
  const post = usePost(postId);
  return post.data ? (
    <MediaViewer items={post.data.media} startId={startId} />
  ) : (
    <ViewerWaiting query={post} />
  );
}

function AlbumViewer({ classId, startId }: { classId: string; startId: string }): ReactElement {
  const album = useAlbum(classId);
  const loadMore = useLoadMore(album);
  if (!album.data) return <ViewerWaiting query={album} />;
  const onNeedMore = album.hasNextPage && !album.error ? loadMore : undefined;
  return <MediaViewer items={album.data} startId={startId} onNeedMore={onNeedMore} />;
}

function DocumentViewer({ id, startPage }: { id: string; startPage: string }): ReactElement {
  const query = useDocument(id);
  const detail = query.data;
  if (!detail) return <ViewerWaiting query={query} />;
  return (
    <Viewer
      name={detail.name}
      items={detail.pages.map(({ width, height }, index) => ({
        id: `${index + 1}`,
        type: 'page' as const,
        width,
        height,
      }))}
      startId={startPage}
      renderItem={(_, { index }) => <DocumentPage detail={detail} index={index} />}
      renderActions={() => <OriginalButtons document={detail} />}
    />
  );
}

type ViewerParams = Partial<Record<'classId' | 'postId' | 'mediaId' | 'documentId' | 'page', string>>;

function Subject({ classId, postId = '', mediaId = '', documentId, page = '1' }: ViewerParams): ReactElement {
  if (documentId) return <DocumentViewer id={documentId} startPage={page} />;
  return classId ? (
    <AlbumViewer classId={classId} startId={mediaId} />
  ) : (
    <PostViewer postId={postId} startId={mediaId} />
  );
}

export function ViewerScreen(): ReactElement {
  const params: ViewerParams = useLocalSearchParams();
  return (
    <>
      {/* On iOS a swipe to the right goes back, and here it must turn the page. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <Subject key={params.mediaId ?? `${params.documentId}/${params.page}`} {...params} />
    </>
  );
}
