import type { MediaItem } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components';
import { t } from '@/i18n';
import { saveToDevice } from './device/save';
import { reportFailedSave, reportSave } from './SaveFileButton';

/** After a failure part way, the next tap saves only the rest. */
export function SaveAllButton({ photos }: { photos: MediaItem[] }): ReactElement {
  const [savedIds, setSavedIds] = useState<string[]>([]);
  const left = photos.filter(({ id }) => !savedIds.includes(id));
  const [done, total] = [photos.length - left.length, photos.length];
  const save = useMutation({
    mutationFn: () => saveToDevice(left, ({ id }) => setSavedIds((ids) => [...ids, id])),
    onSuccess(outcome) {
      reportSave(outcome, t('media.save.allSaved', { total }));
      if (outcome === 'saved') setSavedIds([]);
    },
    onError: reportFailedSave,
  });
  const partly = save.isPending ? 'media.save.saving' : 'media.save.rest';
  return (
    <Button
      compact
      variant="secondary"
      icon="download"
      accessibilityLabel={done > 0 ? t(partly, { done, total }) : t('media.save.all', { total })}
      busy={save.isPending}
      onPress={save.mutate}
    />
  );
}
