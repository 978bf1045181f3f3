import type { Post } from '@school-family/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '@/components';
import { AudioPlayer } from './AudioPlayer';
import { FullPhoto } from './FullPhoto';
import { positionLabel } from './labels';
import { aspectRatioOf, MediaTile } from './MediaTile';
import { SaveAllButton } from './SaveAllButton';
import { SaveButton } from './SaveButton';

/** Twenty full photos are some 15 MB of a family's data plan, so a long list shows thumbnails until tapped. */
const MOST_FULL_PHOTOS = 4;

export function PostMediaList({ post }: { post: Pick<Post, 'id' | 'media'> }): ReactElement | null {
  const { media } = post;
  if (media.length === 0) return null;
  const photos = media.filter(({ type }) => type === 'photo');
  return (
    <Stack gap="sm">
      {photos.length > 1 && <SaveAllButton photos={photos} />}
      {media.map((item, index) => {
        const name = positionLabel(item.type, index, media.length);
        return (
          <Stack key={item.id} gap="xxs">
            {item.type === 'audio' ? (
              <AudioPlayer
                url={item.url}
                durationSec={item.durationSec}
                label={media.length > 1 ? name : undefined}
              />
            ) : (
              <MediaTile
                item={item}
                label={name}
                among={{ postId: post.id }}
                style={{ aspectRatio: aspectRatioOf(item) }}
              >
                {item.type === 'photo' && media.length <= MOST_FULL_PHOTOS && <FullPhoto item={item} />}
              </MediaTile>
            )}
            <Row style={styles.actions}>
              <SaveButton item={item} name={name} variant="quiet" />
            </Row>
          </Stack>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({ actions: { justifyContent: 'flex-end' } });
