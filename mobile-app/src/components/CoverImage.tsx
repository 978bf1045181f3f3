import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export interface CoverImageProps {
  uri: string;
  /** A stable name for the cache, since a picture's signed link changes daily. */
  cacheKey?: string;
  /** Shows all of the picture, in all its detail, for zooming. Otherwise it is cropped to its parent. */
  whole?: boolean;
  /** Shows if the picture cannot load. */
  fallback?: ReactElement;
  onError?: () => void;
}

/** Covers its parent, and shows nothing until it has loaded. */
export function CoverImage({ uri, cacheKey, whole, fallback, onError }: CoverImageProps): ReactElement {
  return (
    <>
      {fallback}
      <Image
        source={{ uri, cacheKey }}
        recyclingKey={cacheKey}
        contentFit={whole ? 'contain' : 'cover'}
        allowDownscaling={!whole}
        cachePolicy="memory"
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
        onError={onError}
      />
    </>
  );
}
