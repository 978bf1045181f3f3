import type { FamilyRequest } from '@school-family/contract';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, Card, Divider, Grow, IconDisc, Row, Stack, Text } from '@/components';
import { t } from '@/i18n';
import { formatDateTime } from '@/i18n/dates';
import { useNow } from '@/lib/useNow';
import { DoseWarning } from './DoseWarning';
import { dosingDayLabel, dosingTimesLabel } from './dosing';
import { ParentActions, TeacherActions, type ActionProps } from './RequestActions';
import { RequestBadge } from './RequestBadge';

export const requestIcons = { medication: 'thermometer', home: 'home' } as const;

function Dosing({ request }: { request: FamilyRequest }): ReactElement {
  // Renders again as time passes, so that yesterday's dose does not still say "Today".
  useNow();
  const facts = [
    ['date', dosingDayLabel(request.date)],
    ['times', dosingTimesLabel(request.times)],
    ['medicineName', request.medicineName],
    ['dose', request.dose],
  ] as const;
  return (
    <Stack gap="xs">
      {facts
        .filter(([, value]) => value)
        .map(([field, value]) => (
          <Row key={field} style={styles.fact}>
            <Text color="secondary" style={styles.factName}>
              {t(`requests.field.${field}`)}
            </Text>
            <Grow>
              <Text variant="bodyStrong" style={!!request.withdrawnAt && styles.struck}>
                {value}
              </Text>
            </Grow>
          </Row>
        ))}
    </Stack>
  );
}

function History({ request }: { request: FamilyRequest }): ReactElement {
  const { parentName, withdrawnAt, cancelReason } = request;
  const steps = [
    [
      request.type === 'medication' ? 'sentWithConsent' : 'sent',
      request.parentId && request.createdAt,
      parentName,
    ],
    ['acknowledged', request.acknowledgedAt, request.acknowledgedByName],
    ['completed', request.completedAt, request.completedByName],
    [cancelReason ? 'cancelled' : 'withdrawn', withdrawnAt, parentName],
    ['confirmed', request.confirmedAt, request.confirmedByName],
  ] as const;
  return (
    <View>
      {steps.map(
        ([step, at, name]) =>
          !!at && (
            <Text key={step} variant="hint" color="muted">
              {t(`requests.history.${step}`, {
                name: name ?? t('requests.history.formerTeacher'),
                time: formatDateTime(at),
              })}
            </Text>
          ),
      )}
    </View>
  );
}

/** The whole request, never shortened: a teacher acts on what this card says. */
export const RequestCard = memo(function RequestCard(props: ActionProps): ReactElement {
  const {
    request,
    schoolClass: { role },
  } = props;
  const { type, notes, reply } = request;
  const childName = request.childName ?? t('requests.erasedChild');
  const Actions = role === 'teacher' ? TeacherActions : ParentActions;
  return (
    <Card role="article" aria-label={`${childName}, ${t(`requests.type.${type}`)}`}>
      <Row>
        <IconDisc icon={requestIcons[type]} />
        <Grow>
          <Text variant="card">{childName}</Text>
          <Row wrap between gap="xs">
            <Text color="secondary">{t(`requests.type.${type}`)}</Text>
            <RequestBadge request={request} />
          </Row>
        </Grow>
      </Row>
      {type === 'medication' && (
        <>
          <DoseWarning request={request} role={role} />
          <Dosing request={request} />
        </>
      )}
      {!!notes && <Text variant="post">{notes}</Text>}
      {!!reply && (
        <Card tone="info">
          <Text variant="label" tone="info">
            {t('requests.reply.title')}
          </Text>
          <Text variant="post">{reply}</Text>
        </Card>
      )}
      <Divider />
      <History request={request} />
      {role === 'parent' && request.state === 'sent' && !request.withdrawnAt && (
        <Banner tone="warning" icon="clock" message={t('requests.waiting')} />
      )}
      {/* The list reuses cards, and one request's pending step must not show on another. */}
      <Actions key={request.id} {...props} />
    </Card>
  );
});

const styles = StyleSheet.create({
  fact: { alignItems: 'flex-start' },
  factName: { width: '32%' },
  struck: { textDecorationLine: 'line-through' },
});
