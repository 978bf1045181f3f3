import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components';
import { ReportSheet } from './ReportSheet';

/** For a post it is an icon, which fits a header. For a class it is a line of text. */
export function ReportButton(target: { postId: string } | { classId: string }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('postId' in target ? 'moderation.report.post' : 'moderation.report.class');
  const button = { icon: 'flag', accessibilityLabel: title, onPress: () => setIsOpen(true) } as const;
  return (
    <>
      {'postId' in target ? (
        <IconButton {...button} color="secondary" />
      ) : (
        <Button {...button} compact variant="quiet" />
      )}
      {isOpen && <ReportSheet title={title} target={target} onClose={() => setIsOpen(false)} />}
    </>
  );
}
