import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export interface CoverImageProps {
  uri: string;
  /** A stable name for the cache, since a picture's signed link changes daily. */
  cacheKey?: string;
  /** Shows if the picture cannot load. */
  fallback?: ReactElement;
}

/** Covers its parent, and shows nothing until it has loaded. */
export function CoverImage({ uri, cacheKey, fallback }: CoverImageProps): ReactElement {
  return (
    <>
      {fallback}
      <Image
        source={{ uri, cacheKey }}
        recyclingKey={cacheKey}
        cachePolicy="memory"
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}
