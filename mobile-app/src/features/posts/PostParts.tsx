import type { Post } from '@school-family/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Badge, Grow, Icon, Row, Text } from '@/components';
import { t } from '@/i18n';
import { formatDateTime } from '@/i18n/dates';
import { useFormatWhen } from '@/lib/useFormatWhen';
import { colors, radius, size, space, tones } from '@/theme';
import { childNames } from './childNames';
import { kindLooks } from './kinds';

interface PartProps {
  post: Post;
  /** On the post's own screen, which has room for everything and the kind as its title. */
  full?: boolean;
}

export function PostByline({ post, full }: PartProps): ReactElement {
  const formatWhen = useFormatWhen();
  const time = (full ? formatDateTime : formatWhen)(post.createdAt);
  return (
    <Row>
      <Avatar name={post.author.displayName} url={post.author.avatarUrl} />
      <Grow>
        <Text variant="bodyStrong" numberOfLines={full ? undefined : 1}>
          {post.author.displayName}
        </Text>
        <Text variant="hint" color="muted">
          {post.editedAt ? t('posts.edited', { time }) : time}
        </Text>
      </Grow>
      {!full && <Badge label={t(`posts.kind.${post.kind}`)} {...kindLooks[post.kind]} />}
    </Row>
  );
}

/** Says who a post for chosen children is for. The server tells a parent of their own children only. */
function ChosenChildren({ post, full }: PartProps): ReactElement {
  const names = childNames(post.audienceNames, full ? Infinity : undefined);
  return (
    <Row gap="xs" style={styles.audience}>
      <Icon name="lock" size={size.skeleton} color={colors.secondary} />
      <Text variant="label" color="secondary" style={styles.shrink}>
        {names ? t('posts.forChildren', { names }) : t('posts.forChosen')}
      </Text>
    </Row>
  );
}

/** To whom a post goes, when and how urgently. An ordinary one that the whole class has shows nothing. */
export function PostAudience({ post, full }: PartProps): ReactElement | null {
  if (post.wholeClass && !post.urgent && !post.publishAt) return null;
  return (
    <Row wrap gap="xs">
      {!!post.publishAt && (
        <Badge
          label={t('posts.scheduled.badge', { time: formatDateTime(post.publishAt) })}
          tone="warning"
          icon="clock"
        />
      )}
      {post.urgent && <Badge label={t('posts.urgent')} tone="danger" icon="alert-triangle" />}
      {!post.wholeClass && <ChosenChildren post={post} full={full} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  audience: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.small,
    backgroundColor: tones.neutral.fill,
  },
  shrink: { flexShrink: 1 },
});
