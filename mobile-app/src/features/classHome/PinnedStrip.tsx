import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Grow, Icon, Text, Touchable } from '@/components';
import { usePosts } from '@/features/posts/queries';
import { t } from '@/i18n';
import { size, space, tones } from '@/theme';

export function PinnedStrip({ classId }: { classId: string }): ReactElement | null {
  const { data: posts = [] } = usePosts(classId, { only: 'pinned' });
  if (posts.length === 0) return null;
  return (
    <Card tone="warning" role="group" aria-label={t('posts.pins.title')} style={styles.strip}>
      {posts.map(({ id, title }) => (
        <Touchable
          key={id}
          aria-label={t('posts.pins.open', { title })}
          onPress={() => router.navigate(`/posts/${id}`)}
          style={styles.row}
        >
          <Icon name="bookmark" size={size.iconSmall} color={tones.warning.text} />
          <Grow>
            <Text variant="bodyStrong" tone="warning" numberOfLines={1}>
              {title}
            </Text>
          </Grow>
          <Icon name="chevron-right" size={size.iconSmall} color={tones.warning.text} />
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 0, paddingVertical: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: size.touch },
});
