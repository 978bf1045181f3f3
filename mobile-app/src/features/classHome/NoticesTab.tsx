import type { SchoolClass } from '@school-family/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty } from '@/components';
import { kindLooks } from '@/features/posts/kinds';
import { PostList } from '@/features/posts/PostList';

export function NoticesTab({
  schoolClass: { id, role, archived },
}: {
  schoolClass: SchoolClass;
}): ReactElement {
  const { t } = useTranslation();
  const hint = archived ? undefined : t(`classes.notices.${role}Hint`);
  return (
    <PostList
      classId={id}
      kind="notice"
      empty={<Empty icon={kindLooks.notice.icon} title={t('classes.notices.empty')} hint={hint} />}
    />
  );
}
