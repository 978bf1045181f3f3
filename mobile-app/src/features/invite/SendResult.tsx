import { formatPhone, type InviteResult } from '@school-family/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Grow, IconDisc, Row, Stack, Text } from '@/components';
import { problemText } from '@/i18n/messages';
import { wasRefused } from './useSend';

interface SendResultProps {
  classId: string;
  results: InviteResult[];
  onShowQr: () => void;
}

export function SendResult({ classId, results, onShowQr }: SendResultProps): ReactElement {
  const { t } = useTranslation();
  const countOf = (outcome: InviteResult['outcome']): number =>
    results.filter((result) => result.outcome === outcome && !wasRefused(result)).length;
  const invited = countOf('invited');
  const tone = invited > 0 ? 'success' : 'info';
  return (
    <Card tone={tone} role="status" aria-live="polite">
      <Row gap="md">
        <IconDisc icon={invited > 0 ? 'check' : 'info'} tone={tone} />
        <Grow>
          <Text variant="card" tone={tone}>
            {invited > 0 ? t('invite.result.invited', { count: invited }) : t('invite.result.none')}
          </Text>
          {(['already_invited', 'already_member'] as const).filter(countOf).map((outcome) => (
            <Text key={outcome} tone={tone}>
              {t(`invite.result.${outcome}`, { count: countOf(outcome) })}
            </Text>
          ))}
        </Grow>
      </Row>
      {invited > 0 && <Text color="secondary">{t('invite.result.hint')}</Text>}
      {results.filter(wasRefused).map(({ input, reason }, i) => (
        <Text key={i} tone="danger">
          {t('invite.result.notSent', {
            number: formatPhone(input),
            reason: problemText(reason ?? 'invalid'),
          })}
        </Text>
      ))}
      <Stack gap="sm">
        <Button
          compact
          icon="users"
          accessibilityLabel={t('invite.result.roster')}
          onPress={() => router.dismissTo(`/classes/${classId}/roster`)}
        />
        <Button
          compact
          variant="secondary"
          icon="maximize"
          accessibilityLabel={t('invite.qr.show')}
          onPress={onShowQr}
        />
      </Stack>
    </Card>
  );
}
