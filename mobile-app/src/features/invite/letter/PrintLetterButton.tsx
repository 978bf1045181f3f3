import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button, toast } from '@/components';
import { useClass } from '@/features/classes/queries';
import { t } from '@/i18n';
import { useMe } from '@/lib/session';
import { letterHtml } from './letterHtml';
import { printHtml } from './print';

export function PrintLetterButton({ classId, url }: { classId: string; url: string }): ReactElement | null {
  const teacher = useMe().displayName;
  const schoolClass = useClass(classId).data;
  const print = useMutation({ mutationFn: printHtml, onError: () => toast.error(t('letter.failed')) });
  if (!schoolClass) return null;
  return (
    <Button
      icon="printer"
      accessibilityLabel={t('letter.print')}
      busy={print.isPending}
      onPress={() => print.mutate(letterHtml({ schoolClass, teacher, url }))}
    />
  );
}
