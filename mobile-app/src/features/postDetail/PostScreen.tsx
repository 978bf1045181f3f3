import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Divider,
  ErrorCard,
  ListRow,
  OfflineBanner,
  Screen,
  Text,
  useContentStyle,
} from '@/components';
import { CommentBox } from '@/features/comments/CommentBox';
import { Comments } from '@/features/comments/Comments';
import type { Family } from '@/features/comments/threads';
import { PostMediaList } from '@/features/media/PostMediaList';
import { refreshPostScreen } from '@/features/posts/cache';
import { space } from '@/theme';
import { LinkedText } from '@/features/posts/LinkedText';
import { PostActions } from '@/features/posts/PostActions';
import { PostGate, type PostInClass } from '@/features/posts/PostGate';
import { PostAudience, PostByline } from '@/features/posts/PostParts';
import { usePost } from '@/features/posts/queries';
import { usePullToRefresh } from '@/lib/usePullToRefresh';
import { useReadOnOpen } from '@/features/posts/useReadOnOpen';

function FullPost({ post }: Pick<PostInClass, 'post'>): ReactElement {
  const { t } = useTranslation();
  const { readCount, audienceCount } = post;
  return (
    <Card style={styles.spaced}>
      <PostByline post={post} full />
      <PostAudience post={post} full />
      {!!post.title && (
        <Text variant="section" selectable>
          {post.title}
        </Text>
      )}
      {!!post.body && <LinkedText text={post.body} />}
      <PostMediaList post={post} />
      {post.kind === 'learning' && (
        <Button
          icon="play"
          accessibilityLabel={t('posts.detail.openLearning')}
          onPress={() => router.navigate(`/learning/${post.id}`)}
        />
      )}
      {post.kind === 'notice' && readCount !== undefined && (
        <>
          <Divider />
          <ListRow
            icon="eye"
            title={t('posts.readCount', { readCount, audienceCount })}
            subtitle={t('posts.detail.seeReads')}
            onPress={() => router.navigate(`/posts/${post.id}/reads`)}
          />
        </>
      )}
    </Card>
  );
}

/** A component, so that a change of focus does not render the whole post. */
function Receipt({ post }: Pick<PostInClass, 'post'>): null {
  useReadOnOpen(post);
  return null;
}

function PostDetail(subject: PostInClass): ReactElement {
  const { t } = useTranslation();
  const { post, schoolClass } = subject;
  const { error, refetch } = usePost(post.id);
  const pull = usePullToRefresh(() => refreshPostScreen(post.id));
  const [family, setFamily] = useState<Family>();
  const scroller = useRef<ScrollView>(null);
  const justCommented = useRef(false);

  return (
    <Screen
      title={t(`posts.kind.${post.kind}`)}
      subtitle={schoolClass.name}
      actions={<PostActions {...subject} />}
      scroll={false}
      padded={false}
      footer={
        !schoolClass.archived && (
          <CommentBox
            {...subject}
            chosen={family}
            onChoose={setFamily}
            // In a private thread, the new comment is not at the end.
            onSent={() => (justCommented.current = post.wholeClass || schoolClass.role === 'parent')}
          />
        )
      }
    >
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[useContentStyle(), styles.spaced]}
        refreshControl={<RefreshControl {...pull} />}
        onContentSizeChange={() => {
          if (justCommented.current) scroller.current?.scrollToEnd();
          justCommented.current = false;
        }}
      >
        <OfflineBanner />
        <ErrorCard error={error} onRetry={refetch} />
        <FullPost post={post} />
        <Receipt post={post} />
        <Comments {...subject} onReply={setFamily} />
      </ScrollView>
    </Screen>
  );
}

export function PostScreen({ postId }: { postId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <PostGate postId={postId} title={t('posts.title')}>
      {(subject) => <PostDetail key={postId} {...subject} />}
    </PostGate>
  );
}

const styles = StyleSheet.create({ spaced: { gap: space.md } });
