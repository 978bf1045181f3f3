import { api, type SchoolClass } from '@school-family/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card, ErrorCard, ListRow } from '@/components';
import { ReportButton } from '@/features/moderation/ReportButton';
import { t } from '@/i18n';
import { call } from '@/lib/api';
import { useAction, type Action } from './useAction';

interface ClassEndingProps {
  schoolClass: SchoolClass;
  isOnlyTeacher?: boolean;
}

/** Archiving, for teachers, and leaving. */
export function ClassEnding({ schoolClass, isOnlyTeacher = false }: ClassEndingProps): ReactElement {
  const { run, retry, busy, error } = useAction();
  const { id, name, membershipId, role, archived } = schoolClass;

  const question = (action: 'archive' | 'leave'): Action['question'] => ({
    title: t(`roster.${action}.title`, { name }),
    message: t(`roster.${action}.message`),
    confirmLabel: t(`roster.${action}.confirm`),
    destructive: true,
  });
  const archive = (): Promise<void> =>
    run({
      question: question('archive'),
      send: () => call(api.archiveClass, { params: { id } }),
      done: t('roster.archive.done'),
    });
  const leave = (): Promise<void> =>
    run({
      question: question('leave'),
      send: () => call(api.removeMembership, { params: { id, membershipId } }),
      done: t('roster.leave.done'),
      after: () => router.dismissTo('/'),
    });
  const mustStay = isOnlyTeacher && !archived;

  return (
    <Card>
      {role === 'teacher' && !archived && (
        <ListRow
          icon="archive"
          tone="neutral"
          title={t('roster.archive.action')}
          subtitle={t('roster.archive.hint')}
          disabled={busy}
          onPress={archive}
        />
      )}
      <ReportButton classId={id} />
      <ListRow
        icon="log-out"
        tone={mustStay ? 'neutral' : 'danger'}
        title={t('roster.leave.action')}
        subtitle={mustStay ? t('roster.errors.last_teacher') : null}
        disabled={busy}
        onPress={mustStay ? undefined : leave}
      />
      <ErrorCard error={error} onRetry={retry} />
    </Card>
  );
}
