import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { ProgressBar } from '@/components';
import { colors, radius, size } from '@/theme';
import { mediaSize } from '@/theme/media';
import { clockTime } from './labels';

export interface SeekBarProps {
  label: string;
  positionSec: number;
  durationSec: number;
  onSeek: (positionSec: number) => unknown;
}

const STEP_SEC = 10;
const REACH = (size.touch - mediaSize.seekThumb) / 2;

export function SeekBar({ label, positionSec, durationSec, onSeek }: SeekBarProps): ReactElement {
  const track = useRef({ left: 0, width: 1 });
  const [heldSec, setHeldSec] = useState<number>();
  const within = (seconds: number): number => Math.min(durationSec, Math.max(0, seconds));
  const secondsAt = ({ nativeEvent }: GestureResponderEvent): number =>
    within(((nativeEvent.pageX - track.current.left) / track.current.width) * durationSec);
  const share = within(heldSec ?? positionSec) / durationSec || 0;
  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuetext={clockTime(positionSec)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        onSeek(within(positionSec + (nativeEvent.actionName === 'increment' ? STEP_SEC : -STEP_SEC)))
      }
      hitSlop={{ top: REACH, bottom: REACH }}
      style={styles.track}
      onLayout={({ nativeEvent }) => (track.current.width = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={(event) => {
        track.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
        setHeldSec(secondsAt(event));
        // Keeps Android's scroll views from taking the drag over.
        return true;
      }}
      onResponderMove={(event) => setHeldSec(secondsAt(event))}
      onResponderTerminationRequest={() => false}
      onResponderTerminate={() => setHeldSec(undefined)}
      onResponderRelease={async (event) => {
        await onSeek(secondsAt(event));
        setHeldSec(undefined);
      }}
    >
      <ProgressBar value={share} label={label} />
      <View style={[styles.thumb, { left: `${share * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: mediaSize.seekThumb, justifyContent: 'center', pointerEvents: 'box-only' },
  thumb: {
    position: 'absolute',
    width: mediaSize.seekThumb,
    height: mediaSize.seekThumb,
    marginLeft: -mediaSize.seekThumb / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.action,
  },
});
