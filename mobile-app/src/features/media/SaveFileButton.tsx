import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';
import { Button, toast } from '@/components';
import { t } from '@/i18n';
import { ApiError } from '@/lib/apiError';
import { saveFile } from '@/lib/files/saveFile';
import type { SaveOutcome, ServerFile } from '@/lib/files/types';

/** Says "saved" only of a save that the system confirmed. */
export function reportSave(outcome: SaveOutcome, saved: string): void {
  if (outcome === 'saved') toast.success(saved);
  if (outcome === 'handedOver') toast.info(t('media.save.handedOver'));
}

export function reportFailedSave(error: unknown): void {
  toast.error(error instanceof ApiError ? error : t('media.save.failed'));
}

export function useSaveFile(): UseMutationResult<SaveOutcome, Error, ServerFile> {
  return useMutation({
    mutationFn: (file: ServerFile) => saveFile(file),
    onSuccess: (outcome) => reportSave(outcome, t('media.save.inFolder')),
    onError: (error: Error) => reportFailedSave(error),
  });
}

type Look = Pick<ComponentProps<typeof Button>, 'variant' | 'compact' | 'grow' | 'disabled'>;

export function SaveFileButton({
  file,
  label,
  ...look
}: Look & { file: ServerFile; label: string }): ReactElement {
  const save = useSaveFile();
  return (
    <Button
      variant="secondary"
      {...look}
      icon="download"
      accessibilityLabel={label}
      busy={save.isPending}
      onPress={() => save.mutate(file)}
    />
  );
}
