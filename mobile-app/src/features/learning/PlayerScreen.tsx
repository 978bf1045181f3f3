import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card, IconButton, OfflineBanner, Screen, Text, useDiscardGuard } from '@/components';
import { PostDocuments } from '@/features/documents/PostDocuments';
import { PostMediaList } from '@/features/media/PostMediaList';
import { LinkedText } from '@/features/posts/LinkedText';
import { PostGate, type PostInClass } from '@/features/posts/PostGate';
import { PostAudience } from '@/features/posts/PostParts';
import { useReadOnOpen } from '@/features/posts/useReadOnOpen';
import { t } from '@/i18n';
import { Material } from './Material';
import { RecorderBar } from './RecorderBar';
import { Submissions } from './Submissions';
import { useRecorder } from './useRecorder';

function Player({ post, schoolClass }: PostInClass): ReactElement {
  const recorder = useRecorder(post.id);
  const { phase } = recorder.state;
  const mayRecord = post.kind === 'learning' && schoolClass.role === 'parent' && !schoolClass.archived;
  // On an iPhone, starting one of the app's players ends the recording and loses it.
  const mayPlay = phase === 'idle' || phase === 'recorded';
  const media = mayPlay ? post.media : post.media.filter(({ type }) => type === 'photo');
  useDiscardGuard(phase !== 'idle' && phase !== 'starting', recorder.askToDiscard);
  useReadOnOpen(post);

  return (
    <Screen
      title={t('learning.title')}
      subtitle={schoolClass.name}
      actions={
        <IconButton
          icon="message-circle"
          accessibilityLabel={t('learning.openPost')}
          onPress={() => router.navigate(`/posts/${post.id}`)}
        />
      }
      footer={mayRecord && <RecorderBar post={post} recorder={recorder} />}
    >
      <OfflineBanner />
      <Card>
        <PostAudience post={post} full />
        <Text variant="section">{post.title}</Text>
        {!!post.body && <LinkedText text={post.body} />}
        <PostDocuments post={post} />
        <PostMediaList post={{ ...post, media }} />
      </Card>
      {!!post.learningContentUrl && <Material url={post.learningContentUrl} />}
      {mayPlay && <Submissions postId={post.id} role={schoolClass.role} />}
    </Screen>
  );
}

export function PlayerScreen({ postId }: { postId: string }): ReactElement {
  return (
    <PostGate postId={postId} title={t('learning.title')}>
      {(subject) => <Player key={postId} {...subject} />}
    </PostGate>
  );
}
