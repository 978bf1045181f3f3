import { formatPhone, type ReadList } from '@school-family/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Card, Empty, OfflineBanner, ProgressBar, QueryState, Screen, Text } from '@/components';
import { canPostIn } from '@/features/classes/queries';
import { PostGate, type PostInClass } from '@/features/posts/PostGate';
import { t } from '@/i18n';
import { usePullToRefresh } from '@/lib/usePullToRefresh';
import { ChildReads, type ChildRow } from './ChildReads';
import { useReadList } from './queries';
import { RemindButton } from './RemindButton';
import { isOutOfReach, statusOf } from './textStatus';

type Child = ReadList['children'][number];
type Group = 'outOfReach' | 'unread' | 'read';

function groupOf({ readAt, guardians }: Child): Group {
  if (readAt) return 'read';
  return guardians.every(isOutOfReach) ? 'outOfReach' : 'unread';
}

function rowsIn(group: Group, { children }: ReadList): ChildRow[] {
  return children
    .filter((child) => groupOf(child) === group)
    .map((child) => ({
      ...child,
      contacts: child.guardians.map((guardian) => ({
        id: guardian.userId,
        name: guardian.displayName,
        status: statusOf(guardian),
        phone: guardian.readAt ? null : guardian.phone,
      })),
    }));
}

function notJoinedRows({ notJoined }: ReadList): ChildRow[] {
  return notJoined.map((child) => ({
    ...child,
    contacts: child.phones.map((phone) => ({ id: phone, name: formatPhone(phone), phone })),
  }));
}

function Tally({ readCount, audienceCount }: ReadList): ReactElement {
  if (audienceCount === 0) return <Empty icon="users" title={t('reads.nobody')} />;
  const label = t('posts.readCount', { readCount, audienceCount });
  return (
    <Card>
      <Text variant="headline" color="navy" aria-level={2}>
        {label}
      </Text>
      <ProgressBar value={readCount / audienceCount} label={label} />
      <Text variant="hint" color="muted">
        {t('reads.rule')}
      </Text>
    </Card>
  );
}

function Reads({ post, schoolClass }: PostInClass): ReactElement {
  const query = useReadList(post.id);
  const pull = usePullToRefresh(query.refetch);
  const someoneIsLeft =
    !!post.slip || query.data?.children.some(({ guardians }) => guardians.some(({ readAt }) => !readAt));
  const canRemind = post.kind === 'notice' && !post.publishAt && canPostIn(schoolClass) && someoneIsLeft;
  return (
    <Screen
      title={t('reads.title')}
      subtitle={post.title}
      {...pull}
      footer={canRemind && <RemindButton postId={post.id} />}
    >
      <OfflineBanner />
      <QueryState query={query}>
        {(list) => (
          <>
            <Tally {...list} />
            <ChildReads
              title={t('reads.outOfReach')}
              hint={t('reads.outOfReachHint')}
              rows={rowsIn('outOfReach', list)}
            />
            <ChildReads title={t('reads.unread')} rows={rowsIn('unread', list)} />
            <ChildReads
              title={t('reads.notJoined')}
              hint={t('reads.notJoinedHint', { count: list.notJoinedCount })}
              rows={notJoinedRows(list)}
            />
            {list.notJoinedCount > 0 && (
              <Button
                compact
                variant="secondary"
                icon="user-plus"
                accessibilityLabel={t('reads.seeInvitations')}
                onPress={() => router.navigate(`/classes/${post.classId}/roster`)}
              />
            )}
            <ChildReads title={t('reads.read')} rows={rowsIn('read', list)} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

export function ReadsScreen({ postId }: { postId: string }): ReactElement {
  return (
    <PostGate postId={postId} title={t('reads.title')}>
      {(subject) => <Reads {...subject} />}
    </PostGate>
  );
}
