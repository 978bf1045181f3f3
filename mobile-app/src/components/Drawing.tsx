import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

export interface DrawingProps {
  /** The paths are drawn on a square of this many units. */
  side: number;
  paths: readonly { d: string; fill: string }[];
  size: number | '100%';
}

export function Drawing({ side, paths, size }: DrawingProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
      {paths.map((path) => (
        <Path key={path.d} {...path} />
      ))}
    </Svg>
  );
}
