import type { MediaItem } from '@school-family/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CoverImage, Icon, Text } from '@/components';
import { thumbnailUri } from '@/features/offline/thumbnails';
import { colors, radius, size, space } from '@/theme';
import { clockTime, mediaIcons } from './labels';

/** Fills its parent. An icon stands in when there is no picture, or it cannot load. */
export function Thumbnail({ item, bare }: { item: MediaItem; bare?: boolean }): ReactElement {
  const uri = thumbnailUri(item);
  const icon = <Icon name={mediaIcons[item.type]} color="action" size={size.iconLarge} />;
  return (
    <View style={styles.frame}>
      {uri ? <CoverImage uri={uri} cacheKey={`${item.id}.thumb`} fallback={icon} /> : icon}
      {item.type === 'video' && !bare && (
        <View style={styles.duration}>
          <Icon name="play" color="onDark" size={size.iconSmall} />
          <Text variant="label" color="onDark">
            {clockTime(item.durationSec ?? 0)}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.actionSoft,
  },
  duration: {
    position: 'absolute',
    left: space.xs,
    bottom: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.ink,
  },
});
