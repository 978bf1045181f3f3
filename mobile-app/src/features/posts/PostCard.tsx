import { readableSymbols, type Post } from '@school-family/contract';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Button, Card, Icon, ProgressBar, Row, Stack, Text, Touchable } from '@/components';
import { DocumentCovers } from '@/features/documents/DocumentCovers';
import { MediaGrid } from '@/features/media/MediaGrid';
import { t } from '@/i18n';
import { colors, size, space } from '@/theme';
import { postSize } from '@/theme/posts';
import { PostAudience, PostByline } from './PostParts';
import { fitsOnCard, previewOf } from './preview';
import { recordRead } from './readOutbox';
import { SlipBadge } from './SlipBadge';

// A longer notice shows only its start, since it counts as read when it is opened.
const PREVIEW_LINES = { news: 4, notice: 2, learning: 2 };

function ReadState({ post }: { post: Post }): ReactElement {
  const { readCount, audienceCount = 0 } = post;
  if (readCount === undefined)
    return post.read ? (
      <Badge label={t('posts.read')} tone="success" icon="check" />
    ) : (
      <Badge label={t('posts.unread')} tone="info" icon="mail" />
    );

  const label = t('posts.readCount', { readCount, audienceCount });
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={t('posts.detail.seeReads')}
      onPress={() => router.navigate(`/posts/${post.id}/reads`)}
      style={styles.action}
    >
      <View aria-hidden style={styles.readBar}>
        <ProgressBar value={readCount / audienceCount} label={label} />
      </View>
      <Text variant="label" color="action">
        {label}
      </Text>
      <Icon name="chevron-right" size={size.iconSmall} color="action" />
    </Touchable>
  );
}

export const PostCard = memo(function PostCard({ post }: { post: Post }): ReactElement {
  const openDetail = (): void => router.navigate(`/posts/${post.id}`);
  const open = post.kind === 'learning' ? () => router.navigate(`/learning/${post.id}`) : openDetail;
  const isUnread = post.kind === 'notice' && post.read === false;
  const comments = t('posts.comments.count', { count: post.commentCount });
  const isWhole = fitsOnCard(post);
  const preview = !!post.body && (
    <Text
      variant="post"
      color={post.title ? 'secondary' : 'text'}
      numberOfLines={isWhole ? undefined : PREVIEW_LINES[post.kind]}
    >
      {previewOf(post)}
    </Text>
  );
  return (
    // The whole card takes a tap. A keyboard or a screen reader reaches its parts one by one.
    <Card role="article" accessible={false} onPress={open} style={[styles.card, isUnread && styles.unread]}>
      <PostByline post={post} />
      <PostAudience post={post} />
      {!!(post.title || post.body) && (
        <Stack gap="xs">
          <Touchable onPress={open}>
            {post.title ? (
              <Text variant="card" numberOfLines={isWhole ? undefined : 3}>
                {readableSymbols(post.title)}
              </Text>
            ) : (
              preview
            )}
          </Touchable>
          {!!post.title && preview}
        </Stack>
      )}
      <SlipBadge post={post} />
      <DocumentCovers post={post} />
      <MediaGrid post={post} />
      {isUnread && isWhole && (
        <Button
          compact
          variant="secondary"
          icon="check"
          accessibilityLabel={t('posts.confirm')}
          onPress={() => recordRead(post)}
        />
      )}
      <Row between wrap gap="xxs" style={styles.footer}>
        <Touchable aria-label={comments} onPress={openDetail} style={styles.action}>
          <Icon name="message-circle" size={size.iconSmall} color="muted" />
          <Text variant="label" color="muted">
            {comments}
          </Text>
        </Touchable>
        {post.kind === 'notice' && !post.publishAt && <ReadState post={post} />}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.md, paddingBottom: space.xxs },
  unread: { borderColor: colors.action },
  footer: { marginTop: -space.sm },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.touch,
    minWidth: size.touch,
  },
  readBar: { width: postSize.readBar, marginRight: space.xs },
});
