import type { MediaItem } from '@school-family/contract';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { absoluteUrl } from '@/lib/server';

/** Fills its parent, and is meant to lie over the thumbnail. Cached by id, since links are signed anew. */
export function FullPhoto({ item }: { item: MediaItem }): ReactElement {
  return (
    <Image
      source={{ uri: absoluteUrl(item.url), cacheKey: item.storagePath }}
      cachePolicy="memory"
      accessibilityLabel=""
      draggable={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
