import { readableSymbols } from '@school-family/contract';
import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { RefreshControl, StyleSheet, View, type ScrollView } from 'react-native';
import {
  Banner,
  Button,
  Card,
  Divider,
  ErrorCard,
  goBack,
  IconButton,
  ListRow,
  OfflineBanner,
  RevealingScrollView,
  Screen,
  Text,
  useContentStyle,
} from '@/components';
import { CommentBox } from '@/features/comments/CommentBox';
import { Comments } from '@/features/comments/Comments';
import type { Family } from '@/features/comments/threads';
import { PostDocuments } from '@/features/documents/PostDocuments';
import { PostMediaList } from '@/features/media/PostMediaList';
import { ReportButton } from '@/features/moderation/ReportButton';
import { refreshPostScreen } from '@/features/posts/cache';
import { recordRead } from '@/features/posts/readOutbox';
import { SlipHeadline } from '@/features/slips/SlipHeadline';
import { SlipSection } from '@/features/slips/SlipSection';
import { t } from '@/i18n';
import { useOnline } from '@/lib/network';
import { useMe } from '@/lib/session';
import { space } from '@/theme';
import { LinkedText } from '@/features/posts/LinkedText';
import { PostGate, useCanEdit, type PostInClass } from '@/features/posts/PostGate';
import { PostAudience, PostByline } from '@/features/posts/PostParts';
import { usePost } from '@/features/posts/queries';
import { usePullToRefresh } from '@/lib/usePullToRefresh';
import { useReadOnOpen } from '@/features/posts/useReadOnOpen';
import { CopiesCard } from './CopiesCard';
import { DeletePostButton } from './DeletePostButton';
import { ScheduledBanner } from './ScheduledBanner';
import { TeacherTools } from './TeacherTools';

function FullPost({ post }: Pick<PostInClass, 'post'>): ReactElement {
  const { readCount, audienceCount } = post;
  return (
    <Card style={styles.spaced}>
      <PostByline post={post} full />
      <PostAudience post={post} full />
      {!!post.title && (
        <Text variant="section" selectable>
          {readableSymbols(post.title)}
        </Text>
      )}
      <SlipHeadline post={post} />
      {!!post.body && <LinkedText text={post.body} />}
      <PostDocuments post={post} />
      <PostMediaList post={post} />
      {post.kind === 'learning' && (
        <Button
          icon="play"
          accessibilityLabel={t('posts.detail.openLearning')}
          onPress={() => router.navigate(`/learning/${post.id}`)}
        />
      )}
      {post.kind === 'notice' && readCount !== undefined && !post.publishAt && (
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

/**
 * Opening a post sends its receipt. A correction that arrives while it is open has to be confirmed, since the screen
 * may have been left on with nobody looking.
 */
function Receipt({ post }: Pick<PostInClass, 'post'>): ReactElement | null {
  const { paddingHorizontal } = useContentStyle();
  if (!useReadOnOpen(post)) return null;
  return (
    <View style={{ paddingHorizontal, paddingVertical: space.sm }}>
      <Banner
        tone="warning"
        icon="refresh-cw"
        message={t('posts.detail.corrected')}
        action={{ label: t('posts.confirm'), onPress: () => recordRead(post) }}
      />
    </View>
  );
}

interface PostDetailProps extends PostInClass {
  onDeleted: () => void;
}

function Actions({ onDeleted, ...subject }: PostDetailProps): ReactElement {
  const { post } = subject;
  const online = useOnline();
  return (
    <>
      {useCanEdit(subject) && (
        <IconButton
          icon="edit-2"
          accessibilityLabel={t('posts.detail.edit')}
          disabled={!online}
          onPress={() => router.navigate(`/posts/${post.id}/edit`)}
        />
      )}
      {useMe().id !== post.authorId && <ReportButton postId={post.id} />}
      {post.deletable && <DeletePostButton post={post} onDeleted={onDeleted} />}
    </>
  );
}

function PostDetail({ onDeleted, ...subject }: PostDetailProps): ReactElement {
  const { post, schoolClass } = subject;
  const { error, refetch } = usePost(post.id);
  const pull = usePullToRefresh(() => refreshPostScreen(post.id));
  const [family, setFamily] = useState<Family>();
  const scroller = useRef<ScrollView>(null);
  const justCommented = useRef(false);

  function showComment(isLast: boolean): void {
    justCommented.current = isLast;
    // Whoever comments has seen the post as it is now.
    if (post.read === false) void recordRead(post);
  }

  return (
    <Screen
      title={t(`posts.kind.${post.kind}`)}
      subtitle={schoolClass.name}
      actions={<Actions {...subject} onDeleted={onDeleted} />}
      scroll={false}
      padded={false}
      footer={
        !schoolClass.archived &&
        post.comments !== 'off' && (
          <CommentBox {...subject} chosen={family} onChoose={setFamily} onSent={showComment} />
        )
      }
    >
      <RevealingScrollView
        ref={scroller}
        contentContainerStyle={[useContentStyle(), styles.spaced]}
        refreshControl={<RefreshControl {...pull} />}
        onContentSizeChange={() => {
          if (justCommented.current) scroller.current?.scrollToEnd();
          justCommented.current = false;
        }}
      >
        <OfflineBanner />
        <ErrorCard inBackground error={error} onRetry={refetch} />
        {!!post.publishAt && <ScheduledBanner {...subject} publishAt={post.publishAt} />}
        <FullPost post={post} />
        <SlipSection post={post} />
        {!!post.batchId && <CopiesCard post={post} />}
        {schoolClass.role === 'teacher' && <TeacherTools {...subject} />}
        <Comments {...subject} onReply={setFamily} />
      </RevealingScrollView>
      <Receipt post={post} />
    </Screen>
  );
}

export function PostScreen({ postId }: { postId: string }): ReactElement {
  const [isDeleted, setDeleted] = useState(false);
  // The screen is emptied before it is left, so that it does not ask about a comment for a post that is gone.
  useEffect(() => {
    if (isDeleted) goBack();
  }, [isDeleted]);

  if (isDeleted) return <Screen title={t('posts.title')} />;
  return (
    <PostGate postId={postId} title={t('posts.title')}>
      {(subject) => <PostDetail key={postId} {...subject} onDeleted={() => setDeleted(true)} />}
    </PostGate>
  );
}

const styles = StyleSheet.create({ spaced: { gap: space.md } });
