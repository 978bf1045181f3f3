import type { MediaItem } from '@school-family/contract';
import { useEvent } from 'expo';
import { useIsFocused } from 'expo-router';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Empty, Icon, IconDisc, Touchable } from '@/components';
import { AudioPlayer } from '@/features/media/AudioPlayer';
import { SaveButton } from '@/features/media/SaveButton';
import { t } from '@/i18n';
import { useOnline } from '@/lib/network';
import { absoluteUrl } from '@/lib/server';
import { colors, radius, size, space } from '@/theme';
import { Failure, Still } from './picturePages';

interface PlayerPageProps {
  item: MediaItem;
  label: string;
  /** False for the pages on either side, which only wait to slide in. */
  active: boolean;
}

interface PlayingProps {
  item: MediaItem;
  onRetry: () => void;
}

function Unplayable({ item, onRetry }: PlayingProps): ReactElement {
  if (!useOnline()) return <Failure message={t('media.unavailable')} onRetry={onRetry} />;
  return (
    <View style={styles.panel}>
      <Empty icon="video-off" title={t('media.viewer.cannotPlay')} hint={t('media.viewer.cannotPlayHint')}>
        <SaveButton item={item} name={t('media.type.video')} variant="primary" />
        <Button compact variant="quiet" accessibilityLabel={t('common.retry')} onPress={onRetry} />
      </Empty>
    </View>
  );
}

function Playing(props: PlayingProps): ReactElement {
  // The first link is kept, so that one signed anew does not restart the video.
  const [uri] = useState(absoluteUrl(props.item.url));
  const player = useVideoPlayer(uri);
  const view = useRef<VideoView>(null);
  const [hasPicture, setHasPicture] = useState(true);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const focused = useIsFocused();
  // Not in the player's setup: in a browser it can play only once its view exists.
  useEffect(() => player.play(), [player]);
  useEffect(() => {
    if (!focused) player.pause();
  }, [player, focused]);

  if (status === 'error' || !hasPicture) return <Unplayable {...props} />;
  return (
    <VideoView
      ref={view}
      player={player}
      nativeControls
      playsInline
      contentFit="contain"
      surfaceType="textureView"
      style={styles.video}
      // A browser that can decode only the sound reports no error, and a picture of no width.
      onFirstFrameRender={() => setHasPicture(view.current?.nativeRef.current?.videoWidth !== 0)}
    />
  );
}

export function VideoPage({ item, label, active }: PlayerPageProps): ReactElement {
  const [attempts, setAttempts] = useState(0);
  if (attempts > 0 && !active) setAttempts(0);
  const start = (): void => setAttempts(attempts + 1);
  if (attempts > 0) return <Playing key={attempts} item={item} onRetry={start} />;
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

export function AudioPage({ item, label, active }: PlayerPageProps): ReactElement {
  return (
    <>
      <IconDisc icon="music" size={size.avatarLarge} />
      <View style={[styles.panel, styles.atBottom]}>
        {active && <AudioPlayer url={item.url} durationSec={item.durationSec} label={label} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
  panel: { width: '100%', maxWidth: size.content, padding: space.lg },
  atBottom: { position: 'absolute', bottom: 0 },
  play: {
    width: size.fab,
    height: size.fab,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
});
