import { api, type Roster, type SchoolClass } from '@school-family/contract';
import type { ReactElement } from 'react';
import { Button, Card, ErrorCard, ProgressBar, Stack, Text } from '@/components';
import { t } from '@/i18n';
import { call } from '@/lib/api';
import { resendableCount } from './states';
import { useAction } from './useAction';

export function Progress({
  roster,
  schoolClass,
}: {
  roster: Roster;
  schoolClass: SchoolClass;
}): ReactElement {
  const { run, retry, busy, error } = useAction();
  const { joinedFamilies, expectedFamilies } = roster;
  const progress = t('roster.progress', { joined: joinedFamilies, count: expectedFamilies });
  const count = resendableCount(roster);

  const resendAll = (): Promise<void> =>
    run({
      question: {
        title: t('roster.resendAll.title', { count }),
        message: t('roster.resendAll.message'),
        confirmLabel: t('roster.resendAll.confirm'),
        icon: 'send',
      },
      send: (idempotencyKey) =>
        call(api.resendPendingInvitations, { params: { id: schoolClass.id }, idempotencyKey }),
      done: t('roster.resendAll.done', { count }),
      texts: true,
    });

  return (
    <Card>
      <Stack>
        <Text variant="section" aria-live="polite">
          {progress}
        </Text>
        <ProgressBar value={joinedFamilies / expectedFamilies} label={progress} />
        <ErrorCard error={error} onRetry={retry} />
        {count > 0 && (
          <Button
            compact
            variant="secondary"
            icon="send"
            accessibilityLabel={t('roster.resendAll.action')}
            busy={busy}
            onPress={resendAll}
          />
        )}
      </Stack>
    </Card>
  );
}
