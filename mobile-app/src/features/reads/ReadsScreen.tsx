import { api, type ReadList } from '@school-family/contract';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Card, Empty, OfflineBanner, ProgressBar, QueryState, Screen, Text } from '@/components';
import { canPostIn } from '@/features/classes/queries';
import { PostGate, type PostInClass } from '@/features/posts/PostGate';
import { usePullToRefresh } from '@/lib/usePullToRefresh';
import { call } from '@/lib/api';
import { postKey } from '@/lib/queries';
import { ChildReads } from './ChildReads';
import { RemindButton } from './RemindButton';

function Tally({ readCount, audienceCount }: ReadList): ReactElement {
  const { t } = useTranslation();
  if (audienceCount === 0) return <Empty icon="users" title={t('posts.reads.nobody')} />;
  const label = t('posts.readCount', { readCount, audienceCount });
  return (
    <Card>
      <Text variant="headline" color="navy" aria-level={2}>
        {label}
      </Text>
      <ProgressBar value={readCount / audienceCount} label={label} />
      <Text variant="hint" color="muted">
        {t('posts.reads.rule')}
      </Text>
    </Card>
  );
}

function Reads({ post, schoolClass }: PostInClass): ReactElement {
  const { t } = useTranslation();
  const query = useQuery({
    queryKey: postKey(post.id, 'reads'),
    queryFn: ({ signal }) => call(api.listReads, { params: { id: post.id }, signal }),
    staleTime: 0,
    meta: { refreshOn: ['read_count', 'post_updated'] },
  });
  const pull = usePullToRefresh(query.refetch);
  const unread = query.data?.children.filter(({ readAt }) => !readAt) ?? [];
  const reachable = unread.filter(({ guardians }) => guardians.length > 0).length;
  const canRemind = post.kind === 'notice' && canPostIn(schoolClass) && reachable > 0;
  const seeInvitations = {
    label: t('posts.reads.seeInvitations'),
    onPress: () => router.navigate(`/classes/${post.classId}/roster`),
  };
  return (
    <Screen
      title={t('posts.reads.title')}
      subtitle={post.title}
      {...pull}
      footer={
        canRemind && (
          <RemindButton
            postId={post.id}
            unreadCount={reachable}
            remindedAt={query.data?.remindedAt ?? null}
          />
        )
      }
    >
      <OfflineBanner />
      <QueryState query={query}>
        {(list) => (
          <>
            <Tally {...list} />
            {list.notJoinedCount > 0 && (
              <Banner
                tone="warning"
                icon="user-plus"
                message={t('posts.reads.notJoined', { count: list.notJoinedCount })}
                action={seeInvitations}
              />
            )}
            <ChildReads title={t('posts.reads.unread')} rows={unread} />
            <ChildReads title={t('posts.reads.read')} rows={list.children.filter(({ readAt }) => readAt)} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

export function ReadsScreen({ postId }: { postId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <PostGate postId={postId} title={t('posts.reads.title')}>
      {(subject) => <Reads {...subject} />}
    </PostGate>
  );
}
