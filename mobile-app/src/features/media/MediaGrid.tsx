import type { MediaItem, Post } from '@school-family/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Stack, Text } from '@/components';
import { colors } from '@/theme';
import { mediaShape } from '@/theme/media';
import { AudioPlayer } from './AudioPlayer';
import { positionLabel } from './labels';
import { aspectRatioOf, MediaTile } from './MediaTile';

/** Tiles in each row, by the number of pictures. Past six, the last tile counts the rest. */
const ROWS = [[], [1], [2], [3], [2, 2], [2, 3], [3, 3]];
const MOST_TILES = ROWS.length - 1;

function inRows(pictures: MediaItem[]): MediaItem[][] {
  const rest = pictures.slice(0, MOST_TILES);
  return (ROWS[rest.length] ?? []).map((tiles) => rest.splice(0, tiles));
}

export function MediaGrid({ post }: { post: Pick<Post, 'id' | 'media'> }): ReactElement | null {
  const { media } = post;
  if (media.length === 0) return null;
  const pictures = media.filter((item) => item.type !== 'audio');
  const sounds = media.filter((item) => item.type === 'audio');
  const hidden = pictures.length - MOST_TILES;
  const labelOf = (item: MediaItem): string => positionLabel(item.type, media.indexOf(item), media.length);
  const shapeOf = (item: MediaItem, row: MediaItem[]): number =>
    row.length === 1 ? Math.max(1, aspectRatioOf(item)) : row.length === 2 ? mediaShape.usual : 1;

  // Keyed by place, so that a recycled card keeps its views.
  return (
    <Stack gap="xs">
      {inRows(pictures).map((row, rowIndex) => (
        <Row key={rowIndex} gap="xs">
          {row.map((item, index) => (
            <MediaTile
              key={index}
              item={item}
              label={labelOf(item)}
              among={{ postId: post.id }}
              style={[styles.tile, { aspectRatio: shapeOf(item, row) }]}
            >
              {hidden > 0 && item === pictures[MOST_TILES - 1] && (
                <View style={styles.more}>
                  <Text variant="card" color="onDark">{`+${hidden}`}</Text>
                </View>
              )}
            </MediaTile>
          ))}
        </Row>
      ))}
      {sounds.map((item) => (
        <AudioPlayer
          key={item.id}
          url={item.url}
          durationSec={item.durationSec}
          label={media.length > 1 ? labelOf(item) : undefined}
        />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  more: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
});
