import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, toast } from '@/components';
import { useMe } from '@/lib/session';
import { letterHtml, type Letter } from './letterHtml';
import { printHtml } from './print';

export function PrintLetterButton(letter: Omit<Letter, 'teacher'>): ReactElement {
  const { t } = useTranslation();
  const teacher = useMe().displayName;
  const print = useMutation({
    mutationFn: () => printHtml(letterHtml({ ...letter, teacher })),
    onError: () => toast.error(t('letter.failed')),
  });
  return (
    <Button
      icon="printer"
      accessibilityLabel={t('letter.print')}
      busy={print.isPending}
      onPress={print.mutate}
    />
  );
}
