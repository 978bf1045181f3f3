import { api, formatPhone } from '@school-family/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { Button, Card, goBack, Screen, Stack, Text, toast } from '@/components';
import { membersChanged } from '@/features/classes/queries';
import { t } from '@/i18n';
import { call } from '@/lib/api';
import { ApiError, hasCode } from '@/lib/apiError';
import { updateUser, useMe } from '@/lib/session';
import { useStore } from '@/lib/store';
import { onWipe } from '@/lib/wipe';
import { CodeForm } from './CodeForm';
import { forgetCode, isAwaited, sentCode } from './codes';
import { NumberForm } from './NumberForm';
import { ensureCodeSent } from './sendCode';

export function ChangeNumberScreen(): ReactElement {
  const me = useMe();
  const sent = useStore(sentCode);
  const [enteringCode, setEnteringCode] = useState(() => isAwaited(sent));
  // Only here does a signed-in person await a code, and signing out must forget its number.
  useEffect(() => void onWipe(forgetCode), []);

  const send = async (phone: string): Promise<void> => {
    if (phone === me.phone) throw new ApiError('same_number', 409);
    await ensureCodeSent(phone);
  };
  const change = async (phone: string, code: string): Promise<void> => {
    const user = await call(api.changeNumber, { body: { phone, code } }).catch((error: unknown) => {
      // The first try went through, and its reply was lost.
      if (hasCode(error, 'same_number')) return call(api.getMe);
      throw error;
    });
    updateUser(user);
    membersChanged();
    toast.success(t('auth.change.done', { phone: formatPhone(user.phone) }));
    goBack();
    forgetCode();
  };

  return (
    <Screen title={t('auth.change.title')}>
      <Card>
        {enteringCode && sent ? (
          <Stack gap="lg">
            <Text color="secondary">{t('auth.code.intro', { phone: formatPhone(sent.phone) })}</Text>
            <CodeForm sent={sent} submit={(code) => change(sent.phone, code)} />
            <Button
              variant="quiet"
              accessibilityLabel={t('auth.profile.otherNumber')}
              onPress={() => setEnteringCode(false)}
            />
          </Stack>
        ) : (
          <Stack gap="lg">
            <Text color="secondary">{t('auth.change.intro', { phone: formatPhone(me.phone) })}</Text>
            <NumberForm
              label={t('auth.change.label')}
              initialPhone={sent?.phone}
              submit={send}
              onSent={() => setEnteringCode(true)}
            />
          </Stack>
        )}
      </Card>
    </Screen>
  );
}
