import { api, formatPhone, type NumberWithoutAccount } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Banner, Button, Card, confirm, ErrorCard, Text } from '@/components';
import { AuthFrame } from '@/features/auth/AuthFrame';
import { currentLanguage, t } from '@/i18n';
import { call } from '@/lib/api';
import { publicPageUrl, receiptScreen } from './screens';

export type UnknownNumber = NumberWithoutAccount & { phone: string };

function Invitations({ phone, numberToken, invitations: count }: UnknownNumber): ReactElement {
  const erasing = useMutation({
    mutationFn: () => call(api.eraseInvitations, { body: { phone, numberToken } }),
  });
  const receiptId = erasing.data?.receiptId;
  // Said here, and not by the receipt alone, whose "the data is erased" would suggest that an account was.
  if (receiptId)
    return (
      <Banner
        tone="success"
        icon="check"
        message={t('deletion.noAccount.erased')}
        action={{ label: t('deletion.receipt.title'), onPress: () => router.push(receiptScreen(receiptId)) }}
      />
    );
  if (count === 0) return <Text color="secondary">{t('deletion.noAccount.noInvitations')}</Text>;
  const action = t('deletion.noAccount.erase');
  const question = { title: t('deletion.noAccount.eraseTitle'), confirmLabel: action, destructive: true };
  return (
    <Card>
      <Text variant="card">{t('deletion.noAccount.invitations', { count })}</Text>
      <Text color="secondary">{t('deletion.noAccount.invitationsHint')}</Text>
      <ErrorCard error={erasing.error} onRetry={erasing.mutate} />
      <Button
        variant="danger"
        icon="trash-2"
        accessibilityLabel={action}
        busy={erasing.isPending}
        onPress={async () => (await confirm(question)) && erasing.mutate()}
      />
    </Card>
  );
}

export function NoAccount({ number, onLeave }: { number: UnknownNumber; onLeave: () => void }): ReactElement {
  return (
    <AuthFrame
      title={t('deletion.noAccount.title')}
      intro={t('deletion.noAccount.intro', { phone: formatPhone(number.phone) })}
      onBack={onLeave}
    >
      <Invitations {...number} />
      <Card>
        <Text variant="card">{t('deletion.noAccount.changed')}</Text>
        <Text color="secondary">{t('deletion.noAccount.changedHint')}</Text>
        <Button
          variant="secondary"
          accessibilityLabel={t('deletion.noAccount.otherNumber')}
          onPress={onLeave}
        />
        <Button
          compact
          variant="quiet"
          accessibilityLabel={t('deletion.noAccount.contact')}
          onPress={() => Linking.openURL(`${publicPageUrl()}#contact-${currentLanguage()}`)}
        />
      </Card>
    </AuthFrame>
  );
}
