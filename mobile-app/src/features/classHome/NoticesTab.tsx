import type { SchoolClass } from '@school-family/contract';
import type { ReactElement } from 'react';
import { Empty } from '@/components';
import { kindLooks } from '@/features/posts/kinds';
import { PostList } from '@/features/posts/PostList';
import { t } from '@/i18n';
import { ListTools } from './ListTools';
import { PinnedStrip } from './PinnedStrip';

export function NoticesTab({ schoolClass }: { schoolClass: SchoolClass }): ReactElement {
  const { id, role, archived } = schoolClass;
  const hint = archived ? undefined : t(`classes.notices.${role}Hint`);
  return (
    <PostList
      classId={id}
      kind="notice"
      header={
        <>
          <ListTools schoolClass={schoolClass} />
          <PinnedStrip classId={id} />
        </>
      }
      empty={<Empty icon={kindLooks.notice.icon} title={t('classes.notices.empty')} hint={hint} />}
    />
  );
}
