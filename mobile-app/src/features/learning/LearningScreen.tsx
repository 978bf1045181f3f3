import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty } from '@/components';
import { PostList } from '@/features/posts/PostList';

export function LearningScreen({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <PostList
      classId={classId}
      kind="learning"
      empty={<Empty icon="book-open" title={t('learning.empty')} hint={t('learning.emptyHint')} />}
    />
  );
}
