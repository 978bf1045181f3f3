import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty, Screen } from '@/components';
import { ClassGate } from '@/features/classes/ClassGate';
import { PostList } from '@/features/posts/PostList';

export function ScheduledScreen({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation();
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
