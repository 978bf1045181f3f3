import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, goBack, Screen, Stack, toast, useDiscardGuard } from '@/components';
import { ProfileForm } from '@/features/auth/ProfileForm';
import { queryClient } from '@/lib/queries';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const [dirty, setDirty] = useState(false);
  const allowLeaving = useDiscardGuard(dirty);
  const finish = (): void => {
    // The name and photo also stand on posts and comments.
    void queryClient.invalidateQueries();
    toast.success(t('common.saved'));
    allowLeaving();
    goBack();
  };
  return (
    <Screen title={t('settings.profile')}>
      <Card>
        <Stack gap="lg">
          <ProfileForm submitLabel={t('common.save')} onDirtyChange={setDirty} onSaved={finish} />
        </Stack>
      </Card>
    </Screen>
  );
}
