import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FieldError, Grow, IconButton, ProgressBar, Row, Stack, Text } from '@/components';
import { t } from '@/i18n';
import { absoluteUrl } from '@/lib/server';
import { createStore, useStore } from '@/lib/store';
import { colors, radius, size, space } from '@/theme';
import { clockTime } from './labels';
import { SeekBar } from './SeekBar';

interface AudioPlayerProps {
  url: string;
  durationSec: number | null;
  label?: string;
}

interface ControlsProps extends Pick<AudioPlayerProps, 'durationSec'> {
  name: string;
  playing?: boolean;
  positionSec?: number;
  onToggle: () => unknown;
  /** Given once the sound has been started. */
  onSeek?: (positionSec: number) => unknown;
}

function Controls({
  name,
  playing,
  positionSec = 0,
  durationSec,
  onToggle,
  onSeek,
}: ControlsProps): ReactElement {
  const totalSec = durationSec ?? 0;
  return (
    <Row gap="xs" style={styles.controls}>
      <IconButton
        icon={playing ? 'pause' : 'play'}
        color="action"
        accessibilityLabel={t(playing ? 'media.player.pause' : 'media.player.play', { name })}
        onPress={onToggle}
      />
      <Grow style={styles.track}>
        <Row between>
          <Text variant="label" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Text variant="label" color="secondary" style={styles.time}>
            {onSeek
              ? `${clockTime(Math.min(positionSec, totalSec))} / ${clockTime(totalSec)}`
              : clockTime(totalSec)}
          </Text>
        </Row>
        {onSeek ? (
          <SeekBar
            label={t('media.player.position', { name })}
            positionSec={positionSec}
            durationSec={totalSec}
            onSeek={onSeek}
          />
        ) : (
          <ProgressBar value={0} label={name} />
        )}
      </Grow>
      {onSeek && (
        <IconButton
          icon="skip-back"
          color="secondary"
          accessibilityLabel={t('media.player.restart', { name })}
          onPress={() => onSeek(0)}
        />
      )}
    </Row>
  );
}

interface PlaybackProps extends Pick<ControlsProps, 'name' | 'durationSec'> {
  uri: string;
  onEnd: (failed: boolean) => void;
}

function Playback({ uri, onEnd, ...shown }: PlaybackProps): ReactElement {
  const player = useAudioPlayer(uri, { updateInterval: 250 });
  const { playing, currentTime, didJustFinish, error } = useAudioPlayerStatus(player);
  useEffect(() => player.play(), [player]);
  useEffect(() => {
    if (didJustFinish || error) onEnd(!!error);
  }, [didJustFinish, error, onEnd]);
  return (
    <Controls
      {...shown}
      playing={playing}
      positionSec={currentTime}
      onToggle={() => (playing ? player.pause() : player.play())}
      onSeek={(seconds) => player.seekTo(seconds)}
    />
  );
}

/** One sound plays at a time. */
const nowPlaying = createStore<{ owner: object; uri: string } | null>(null);

function Player({ url, durationSec, label }: AudioPlayerProps): ReactElement {
  const [owner] = useState({});
  const [failed, setFailed] = useState(false);
  const current = useStore(nowPlaying);
  const name = label ?? t('media.type.audio');

  const stop = useCallback(
    (withError: boolean): void => {
      setFailed(withError);
      if (nowPlaying.get()?.owner === owner) nowPlaying.set(null);
    },
    [owner],
  );
  useFocusEffect(useCallback(() => () => stop(false), [stop]));

  function start(): void {
    setFailed(false);
    // Otherwise an iPhone's mute switch silences it, with no sign of why.
    void setAudioModeAsync({ playsInSilentMode: true });
    nowPlaying.set({ owner, uri: absoluteUrl(url) });
  }

  return (
    <Stack gap="xs">
      {current?.owner === owner ? (
        <Playback uri={current.uri} name={name} durationSec={durationSec} onEnd={stop} />
      ) : (
        <Controls name={name} durationSec={durationSec} onToggle={start} />
      )}
      {failed && <FieldError message={t('media.unavailable')} />}
    </Stack>
  );
}

/** Loads nothing until it is played. The key leaves out the link's signature, whose renewal must not stop the sound. */
export function AudioPlayer(props: AudioPlayerProps): ReactElement {
  return <Player key={props.url.split('?')[0]} {...props} />;
}

const styles = StyleSheet.create({
  controls: {
    padding: space.xs,
    borderRadius: radius.control,
    borderWidth: size.hairline,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
  track: { gap: space.xs, paddingRight: space.sm },
  name: { flexShrink: 1 },
  time: { flexShrink: 0 },
});
