import type { MediaItem } from '@school-family/contract';
import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { absoluteUrl } from '@/lib/server';

interface FullPhotoProps extends Pick<ImageProps, 'contentFit' | 'allowDownscaling' | 'onError'> {
  item: MediaItem;
}

/** Fills its parent, and is meant to lie over the thumbnail. Cached by id, since links are signed anew. */
export function FullPhoto({ item, ...rest }: FullPhotoProps): ReactElement {
  return (
    <Image
      {...rest}
      source={{ uri: absoluteUrl(item.url), cacheKey: item.storagePath }}
      cachePolicy="memory"
      accessibilityLabel=""
      draggable={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
