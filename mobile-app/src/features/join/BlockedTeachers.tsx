import { api } from '@school-family/contract';
import type { ReactElement } from 'react';
import { Button, Card, ErrorCard, ListRow, Text } from '@/components';
import { useAction } from '@/features/roster/useAction';
import { t } from '@/i18n';
import { call } from '@/lib/api';
import { useBlockedTeachers } from './queries';

export function BlockedTeachers(): ReactElement | null {
  const blocked = useBlockedTeachers().data ?? [];
  const { run, retry, busy, error } = useAction();
  if (blocked.length === 0) return null;

  const unblock = (teacherId: string): Promise<void> =>
    run({
      send: () => call(api.unblockTeacher, { params: { teacherId } }),
      done: t('roster.join.unblocked'),
    });
  return (
    <Card>
      <Text variant="card">{t('roster.join.blocked')}</Text>
      {blocked.map(({ teacherId, teacherName }) => (
        <ListRow
          key={teacherId}
          title={teacherName}
          trailing={
            <Button
              compact
              variant="secondary"
              label={t('roster.join.unblock')}
              accessibilityLabel={t('roster.join.unblockName', { name: teacherName })}
              disabled={busy}
              onPress={() => unblock(teacherId)}
            />
          }
        />
      ))}
      <ErrorCard error={error} onRetry={retry} />
    </Card>
  );
}
