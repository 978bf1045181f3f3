import { formatPhone, type Invitation, type InviteResult } from '@school-family/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Card, Grow, IconDisc, Row, Stack, Text } from '@/components';
import { t } from '@/i18n';
import { problemText } from '@/i18n/messages';
import { useInvitations } from './queries';
import { wasRefused, type Sent } from './useSend';

/** The worst first. */
const UNSENT = [
  { state: 'failed', tone: 'danger', icon: 'alert-circle' },
  { state: 'unconfirmed', tone: 'warning', icon: 'alert-triangle' },
  { state: 'capped', tone: 'warning', icon: 'clock' },
  { state: 'queued', tone: 'info', icon: 'send' },
] as const;
const DONE = { tone: 'success', icon: 'check' } as const;
const NOTHING_NEW = { tone: 'info', icon: 'info' } as const;

interface SendResultProps {
  classId: string;
  sent: Sent;
  onShowQr: () => void;
}

export function SendResult({
  classId,
  sent: { results, corrections },
  onShowQr,
}: SendResultProps): ReactElement {
  const countOf = (outcome: InviteResult['outcome']): number =>
    results.filter((result) => result.outcome === outcome && !wasRefused(result)).length;
  const invited = countOf('invited');

  // It shows success only once the gateway has accepted every text.
  const latest = new Map(useInvitations(classId).data?.map((invitation) => [invitation.id, invitation]));
  const pending = results
    .flatMap(({ outcome, invitation }) =>
      outcome === 'invited' && invitation ? (latest.get(invitation.id) ?? invitation) : [],
    )
    .filter(({ state }) => state === 'pending');
  const textsIn = (state: Invitation['textState']): number =>
    pending.filter(({ textState }) => textState === state).length;
  const unsent = UNSENT.filter(({ state }) => textsIn(state) > 0);
  const isDone = invited + corrections > 0;
  const { tone, icon } = unsent[0] ?? (isDone ? DONE : NOTHING_NEW);
  const title = [
    invited > 0 && t(unsent[0] ? 'invite.result.made' : 'invite.result.invited', { count: invited }),
    corrections > 0 && t('invite.result.corrected'),
    !isDone && t('invite.result.none'),
  ];
  return (
    <Card tone={tone} role="status" aria-live="polite">
      <Row gap="md">
        <IconDisc icon={icon} tone={tone} />
        <Grow>
          {title
            .filter((line) => line !== false)
            .map((line) => (
              <Text key={line} variant="card" tone={tone}>
                {line}
              </Text>
            ))}
          {unsent.map(({ state }) => (
            <Text key={state} tone={tone}>
              {t(`roster.notes.${state}`)} ({textsIn(state)})
            </Text>
          ))}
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
