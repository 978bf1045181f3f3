import { displayName } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { z } from 'zod';
import { Button, ErrorCard } from '@/components';
import { FormField } from '@/components/FormField';
import { AvatarPicker } from '@/features/media/AvatarPicker';
import { currentLanguage, t } from '@/i18n';
import { showFieldErrors, useSchemaForm } from '@/lib/forms';
import { useMe } from '@/lib/session';
import { saveAccount } from './queries';

interface ProfileFormProps {
  submitLabel: string;
  onDirtyChange?: (dirty: boolean) => void;
  onSaved?: () => void;
}

const schema = z.object({ displayName });

export function ProfileForm({ submitLabel, onDirtyChange, onSaved }: ProfileFormProps): ReactElement {
  const me = useMe();
  const form = useSchemaForm(schema, { displayName: me.displayName });
  // Undefined leaves the photo as it is, and null removes it.
  const [avatarMediaId, setAvatarMediaId] = useState<string | null>();
  const [uploading, setUploading] = useState(false);
  const saving = useMutation({
    mutationFn: saveAccount,
    onSuccess: onSaved,
    onError: (error) => showFieldErrors(form, error),
  });
  const save = form.handleSubmit((values) => {
    if (!uploading && !saving.isPending)
      saving.mutate({ ...values, avatarMediaId, language: currentLanguage() });
  });

  const dirty = form.formState.isDirty || avatarMediaId !== undefined;
  useEffect(() => onDirtyChange?.(dirty), [dirty, onDirtyChange]);

  return (
    <>
      <AvatarPicker
        name={me.displayName}
        url={me.avatarUrl}
        onChange={setAvatarMediaId}
        onBusyChange={setUploading}
      />
      <FormField
        control={form.control}
        name="displayName"
        label={t('auth.profile.name')}
        hint={t('auth.profile.nameHint')}
        icon="user"
        autoComplete="name"
        autoFocus={!me.displayName}
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => void save()}
      />
      <ErrorCard error={saving.error} onRetry={save} />
      <Button
        pill
        accessibilityLabel={submitLabel}
        busy={saving.isPending}
        disabled={uploading}
        onPress={save}
      />
    </>
  );
}
