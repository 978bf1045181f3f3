import type { CSSProperties, ReactElement } from 'react';
import { colors, size } from '@/theme';
import { clockTime } from './labels';
import type { SeekBarProps } from './SeekBar';

// As high as a thumb needs, while taking no more room than the plain bar that it replaces.
const slider: CSSProperties = {
  width: '100%',
  height: size.touch,
  margin: `${(size.progress - size.touch) / 2}px 0`,
  accentColor: colors.action,
  background: colors.transparent,
};

export function SeekBar({ label, positionSec, durationSec, onSeek }: SeekBarProps): ReactElement {
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={clockTime(positionSec)}
      max={durationSec}
      step="any"
      value={positionSec}
      style={slider}
      onChange={({ target }) => onSeek(target.valueAsNumber)}
      // A click on a timeline card opens its post.
      onClick={(event) => event.stopPropagation()}
    />
  );
}
