import type { SchoolClass } from '@school-family/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Grow, Icon, Row, Text, Touchable } from '@/components';
import { usePosts } from '@/features/posts/queries';
import { t } from '@/i18n';
import { colors, radius, size, space } from '@/theme';

function ScheduledButton({ classId }: { classId: string }): ReactElement | null {
  const { data: posts = [], hasNextPage } = usePosts(classId, { only: 'scheduled' });
  if (posts.length === 0) return null;
  return (
    <Button
      compact
      variant="secondary"
      icon="clock"
      accessibilityLabel={t('posts.scheduled.count', { number: `${posts.length}${hasNextPage ? '+' : ''}` })}
      onPress={() => router.navigate(`/classes/${classId}/scheduled`)}
    />
  );
}

/** Above a class's posts: the way to search them, and a teacher's way to those that have yet to go out. */
export function ListTools({ schoolClass: { id, role } }: { schoolClass: SchoolClass }): ReactElement {
  return (
    <Row>
      <Touchable onPress={() => router.navigate(`/classes/${id}/search`)} style={styles.search}>
        <Icon name="search" color="muted" />
        <Grow>
          <Text color="muted">{t('posts.search.open')}</Text>
        </Grow>
      </Touchable>
      {role === 'teacher' && <ScheduledButton classId={id} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  search: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: size.hairline,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
});
