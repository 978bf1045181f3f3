import type { MediaItem } from '@school-family/contract';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '@/components';
import { radius } from '@/theme';
import { mediaShape } from '@/theme/media';
import { Thumbnail } from './Thumbnail';

/** A picture's own shape, kept within what a card can show. */
export function aspectRatioOf({ width, height }: MediaItem): number {
  const ratio = width && height ? width / height : mediaShape.usual;
  return Math.min(mediaShape.widest, Math.max(mediaShape.tallest, ratio));
}

interface MediaTileProps {
  item: MediaItem;
  label: string;
  /** What the viewer swipes through: a post's items, or a class's album. */
  among: { postId: string } | { classId: string };
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function MediaTile({ item, label, among, style, children }: MediaTileProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      style={[styles.tile, style]}
      onPress={() => router.navigate({ pathname: '/viewer', params: { ...among, mediaId: item.id } })}
    >
      <Thumbnail item={item} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({ tile: { overflow: 'hidden', borderRadius: radius.small } });
