import type { ReactElement } from 'react';
import { Empty } from '@/components';
import { PostList } from '@/features/posts/PostList';
import { t } from '@/i18n';

export function LearningScreen({ classId }: { classId: string }): ReactElement {
  return (
    <PostList
      classId={classId}
      kind="learning"
      empty={<Empty icon="book-open" title={t('learning.empty')} hint={t('learning.emptyHint')} />}
    />
  );
}
