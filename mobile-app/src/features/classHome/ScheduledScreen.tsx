import type { ReactElement } from 'react';
import { Empty, Screen } from '@/components';
import { ClassGate } from '@/features/classes/ClassGate';
import { PostList } from '@/features/posts/PostList';
import { t } from '@/i18n';

export function ScheduledScreen({ classId }: { classId: string }): ReactElement {
  const title = t('posts.scheduled.title');
  const empty = <Empty icon="clock" title={t('posts.scheduled.none')} hint={t('posts.scheduled.noneHint')} />;
  return (
    <ClassGate classId={classId} title={title}>
      {({ name }) => (
        <Screen title={title} subtitle={name} scroll={false} padded={false}>
          <PostList classId={classId} only="scheduled" empty={empty} />
        </Screen>
      )}
    </ClassGate>
  );
}
