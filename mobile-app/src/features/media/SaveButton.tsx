import type { MediaItem } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '@/components';
import { t } from '@/i18n';
import { saveTarget, saveToDevice } from './device/save';
import { reportFailedSave, reportSave } from './SaveFileButton';

interface SaveButtonProps {
  item: MediaItem;
  /** Tells one item's button from the next for a screen reader. */
  name?: string;
  variant: 'primary' | 'secondary' | 'quiet';
}

export function SaveButton({ item, name, variant }: SaveButtonProps): ReactElement {
  const save = useMutation({
    mutationFn: () => saveToDevice([item]),
    onSuccess: (outcome) => reportSave(outcome, t('media.save.saved')),
    onError: reportFailedSave,
  });
  const label = t(`media.save.${saveTarget(item)}`);
  return (
    <Button
      compact
      variant={variant}
      icon="download"
      label={label}
      accessibilityLabel={name ? `${label}, ${name}` : label}
      busy={save.isPending}
      onPress={save.mutate}
    />
  );
}
