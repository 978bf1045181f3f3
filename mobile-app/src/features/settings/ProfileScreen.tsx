import { useState, type ReactElement } from 'react';
import { Card, goBack, Screen, Stack, toast, useDiscardGuard } from '@/components';
import { ProfileForm } from '@/features/auth/ProfileForm';
import { membersChanged } from '@/features/classes/queries';
import { t } from '@/i18n';

export function ProfileScreen(): ReactElement {
  const [dirty, setDirty] = useState(false);
  const allowLeaving = useDiscardGuard(dirty);
  const finish = (): void => {
    // Posts and comments show the name and photo too.
    membersChanged();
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
