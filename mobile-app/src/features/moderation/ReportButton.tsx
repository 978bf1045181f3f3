import { useState, type ReactElement } from 'react';
import { IconButton, ListRow } from '@/components';
import { t } from '@/i18n';
import { ReportSheet } from './ReportSheet';

/** For a post it is an icon, which fits a header. For a class it is a row of a list. */
export function ReportButton(target: { postId: string } | { classId: string }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const title = t('postId' in target ? 'moderation.report.post' : 'moderation.report.class');
  const open = (): void => setIsOpen(true);
  return (
    <>
      {'postId' in target ? (
        <IconButton icon="flag" color="secondary" accessibilityLabel={title} onPress={open} />
      ) : (
        <ListRow icon="flag" tone="neutral" title={title} onPress={open} />
      )}
      {isOpen && <ReportSheet title={title} target={target} onClose={() => setIsOpen(false)} />}
    </>
  );
}
