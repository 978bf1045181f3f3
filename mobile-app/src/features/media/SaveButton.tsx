import type { MediaItem } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, toast } from '@/components';
import { isGone } from '@/lib/apiError';
import { saveTarget, saveToDevice } from './device/save';

interface SaveButtonProps {
  item: MediaItem;
  /** Tells one item's button from the next for a screen reader. */
  name?: string;
  variant: 'secondary' | 'quiet';
}

export function SaveButton({ item, name, variant }: SaveButtonProps): ReactElement {
  const { t } = useTranslation();
  const save = useMutation({
    mutationFn: saveToDevice,
    onSuccess: (inCameraRoll) => void (inCameraRoll && toast.success(t('media.save.saved'))),
    onError: (error) => toast.error(t(isGone(error) ? 'media.viewer.gone' : 'media.save.failed')),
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
      onPress={() => save.mutate(item)}
    />
  );
}
