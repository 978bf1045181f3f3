import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { Button, ErrorCard, FieldError, ProgressBar, type IconName } from '@/components';
import type { Attachments } from '@/features/media/useAttachments';
import { t } from '@/i18n';
import { hasCode } from '@/lib/apiError';
import { useOnline } from '@/lib/network';
import type { PostForm } from './postForm';

interface SubmitBarProps {
  label: string;
  icon: IconName;
  form: PostForm;
  attachments: Attachments;
  error: unknown;
  busy: boolean;
  onSubmit: () => unknown;
}

/** Says beside the button why nothing was sent, since the field at fault may be scrolled out of view. */
export function SubmitBar({
  label,
  icon,
  form,
  attachments,
  error,
  busy,
  onSubmit,
}: SubmitBarProps): ReactElement {
  const online = useOnline();
  const hasFieldErrors = Object.keys(useFormState({ control: form.control }).errors).length > 0;
  return (
    <>
      {hasFieldErrors && <FieldError message={t('posts.compose.fixFields')} />}
      {!(hasFieldErrors && hasCode(error, 'invalid_input')) && (
        <ErrorCard error={error} onRetry={online ? onSubmit : undefined} />
      )}
      {busy && attachments.uploading && (
        <ProgressBar value={attachments.progress} label={t('posts.compose.uploading')} />
      )}
      <Button icon={icon} accessibilityLabel={label} busy={busy} disabled={!online} onPress={onSubmit} />
    </>
  );
}
