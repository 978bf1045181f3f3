import type { MediaItem } from '@school-family/contract';
import { useEvent } from 'expo';
import { Image } from 'expo-image';
import { useVideoPlayer, VideoView } from 'expo-video';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Icon, Touchable } from '@/components';
import { thumbnailUri } from '@/features/offline/thumbnails';
import { absoluteUrl } from '@/lib/server';
import { colors, radius, size, space } from '@/theme';
import { AudioPlayer } from '@/features/media/AudioPlayer';
import { FullPhoto } from '@/features/media/FullPhoto';

interface PageProps {
  item: MediaItem;
  label: string;
  /** False for the pages on either side, which only wait to slide in. */
  active: boolean;
}

function Still({ item }: Pick<PageProps, 'item'>): ReactElement | null {
  const uri = thumbnailUri(item);
  if (!uri) return null;
  const source = { uri, cacheKey: `${item.id}.thumb` };
  return (
    <Image
      source={source}
      contentFit="contain"
      cachePolicy="memory"
      accessibilityLabel=""
      draggable={false}
      style={StyleSheet.absoluteFill}
    />
  );
}

function Failure({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.panel, styles.failure]}>
      <Banner
        tone="warning"
        icon="alert-circle"
        message={t('media.unavailable')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </View>
  );
}

const Photo = memo(function Photo({ item, label }: Omit<PageProps, 'active'>): ReactElement {
  const [failedUrl, setFailedUrl] = useState<string>();
  const failed = failedUrl === item.url;
  return (
    <>
      <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
        <Still item={item} />
        {!failed && (
          <FullPhoto
            item={item}
            contentFit="contain"
            allowDownscaling={false}
            onError={() => setFailedUrl(item.url)}
          />
        )}
      </View>
      {failed && <Failure onRetry={() => setFailedUrl(undefined)} />}
    </>
  );
});

/** A photo looks the same in view and beside it, so turning the page does not render it. */
function PhotoPage({ item, label }: PageProps): ReactElement {
  return <Photo item={item} label={label} />;
}

function Playing({ uri, onRetry }: { uri: string; onRetry: () => void }): ReactElement {
  const player = useVideoPlayer(uri);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  // Not in the player's setup: in a browser it can play only once its view exists.
  useEffect(() => player.play(), [player]);
  if (status === 'error') return <Failure onRetry={onRetry} />;
  return (
    <VideoView
      player={player}
      nativeControls
      playsInline
      contentFit="contain"
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

function VideoPage({ item, label, active }: PageProps): ReactElement {
  const { t } = useTranslation();
  // The link is held from the start, so that one signed anew does not restart the video.
  const [run, setRun] = useState<{ uri: string; attempt: number }>();
  if (run && !active) setRun(undefined);
  const start = (): void => setRun({ uri: absoluteUrl(item.url), attempt: (run?.attempt ?? 0) + 1 });
  if (run) return <Playing key={run.attempt} uri={run.uri} onRetry={start} />;
  return (
    <>
      <Still item={item} />
      {active && (
        <Touchable aria-label={t('media.player.play', { name: label })} onPress={start} style={styles.play}>
          <Icon name="play" color="ink" size={size.iconLarge} />
        </Touchable>
      )}
    </>
  );
}

function AudioPage({ item, label, active }: PageProps): ReactElement {
  return (
    <View style={styles.panel}>
      {active && <AudioPlayer url={item.url} durationSec={item.durationSec} label={label} />}
    </View>
  );
}

export const pageFor = { photo: PhotoPage, video: VideoPage, audio: AudioPage };

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
  panel: { width: '100%', maxWidth: size.content, padding: space.lg },
  failure: { position: 'absolute', bottom: 0 },
  play: {
    width: size.fab,
    height: size.fab,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
});
