import type { DocumentDetail, MediaItem } from '@school-family/contract';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Banner, CoverImage } from '@/components';
import { usePageUri } from '@/features/documents/queries';
import { thumbnailUri } from '@/features/offline/thumbnails';
import { t } from '@/i18n';
import { absoluteUrl } from '@/lib/server';
import { colors, size, space } from '@/theme';

export function Still({ item }: { item: MediaItem }): ReactElement | null {
  const uri = thumbnailUri(item);
  return uri ? <CoverImage whole uri={uri} cacheKey={`${item.id}.thumb`} /> : null;
}

export function Failure({ message, onRetry }: { message: string; onRetry: () => void }): ReactElement {
  const retry = { label: t('common.retry'), onPress: onRetry };
  return (
    <View style={styles.failure}>
      <Banner tone="warning" icon="alert-circle" message={message} action={retry} />
    </View>
  );
}

interface PicturePageProps {
  label: string;
  uri: string | undefined;
  cacheKey: string;
  /** Shows until the picture covers it. */
  children: ReactNode;
}

function PicturePage({ label, uri, cacheKey, children }: PicturePageProps): ReactElement {
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const failed = failedUri === uri;
  return (
    <>
      <View accessible role="img" aria-label={label} style={styles.picture}>
        {children}
        {uri && !failed && (
          <CoverImage whole uri={uri} cacheKey={cacheKey} onError={() => setFailedUri(uri)} />
        )}
      </View>
      {failed && <Failure message={t('media.unavailable')} onRetry={() => setFailedUri(null)} />}
    </>
  );
}

export const PhotoPage = memo(function PhotoPage({
  item,
  label,
}: {
  item: MediaItem;
  label: string;
}): ReactElement {
  return (
    <PicturePage label={label} uri={absoluteUrl(item.url)} cacheKey={item.storagePath}>
      <Still item={item} />
    </PicturePage>
  );
});

export function DocumentPage({ detail, index }: { detail: DocumentDetail; index: number }): ReactElement {
  const uri = usePageUri(detail, index);
  const label = t('documents.page', { page: index + 1, total: detail.pages.length });
  return (
    <PicturePage label={label} uri={uri} cacheKey={`${detail.id}.${index}`}>
      {!uri && <ActivityIndicator color={colors.onDark} />}
    </PicturePage>
  );
}

const styles = StyleSheet.create({
  picture: { ...StyleSheet.absoluteFill, justifyContent: 'center' },
  failure: { position: 'absolute', width: '100%', maxWidth: size.content, padding: space.lg, top: 0 },
});
