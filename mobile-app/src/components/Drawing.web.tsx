import type { ReactElement } from 'react';
import type { DrawingProps } from './Drawing';

/** A browser draws SVG by itself, so the web app does without the library. */
export function Drawing({ side, paths, size }: DrawingProps): ReactElement {
  return (
    <svg width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
      {paths.map((path) => (
        <path key={path.d} {...path} />
      ))}
    </svg>
  );
}
