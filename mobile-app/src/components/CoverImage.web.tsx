import { useState, type CSSProperties, type ReactNode } from 'react';
import type { CoverImageProps } from './CoverImage';

const fill: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
};

/** One element. expo-image wraps and measures each picture, which a screen of thumbnails pays for many times. */
export function CoverImage({ uri, cacheKey = uri, whole, fallback, onError }: CoverImageProps): ReactNode {
  const [brokenUri, setBrokenUri] = useState<string>();
  if (uri === brokenUri) return fallback;
  // The key keeps a recycled tile from showing its last picture while the next one loads.
  return (
    <img
      key={cacheKey}
      src={uri}
      alt=""
      decoding="async"
      draggable={false}
      style={{ ...fill, objectFit: whole ? 'contain' : 'cover' }}
      onError={() => {
        setBrokenUri(uri);
        onError?.();
      }}
    />
  );
}
