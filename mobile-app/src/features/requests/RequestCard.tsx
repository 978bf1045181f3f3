import type { FamilyRequest, Role } from '@school-family/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Banner, Card, Divider, Grow, IconDisc, Row, Stack, Text } from '@/components';
import { formatDateTime } from '@/i18n/dates';
import { dosingDayLabel, dosingTimeLabel } from './dosing';
import { RequestActions } from './RequestActions';

export const requestIcons = { medication: 'thermometer', home: 'home' } as const;

const stateLooks = {
  sent: { tone: 'warning', icon: 'clock' },
  acknowledged: { tone: 'info', icon: 'eye' },
  completed: { tone: 'success', icon: 'check' },
  withdrawn: { tone: 'danger', icon: 'x' },
} as const;

function Dosing({ request }: { request: FamilyRequest }): ReactElement {
  const { t } = useTranslation();
  const facts = [
    ['date', dosingDayLabel(request.date)],
    ['times', request.times.map(dosingTimeLabel).join(', ')],
    ['medicineName', request.medicineName],
    ['dose', request.dose],
  ] as const;
  return (
    <Stack gap="xs">
      {facts.map(([field, value]) => (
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
  const { t } = useTranslation();
  const steps = [
    [request.type === 'medication' ? 'sentWithConsent' : 'sent', request.createdAt, request.parentName],
    ['acknowledged', request.acknowledgedAt, request.acknowledgedByName],
    ['completed', request.completedAt, request.completedByName],
    ['withdrawn', request.withdrawnAt, request.parentName],
  ] as const;
  return (
    <View>
      {steps.map(
        ([step, at, name]) =>
          at && (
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
export function RequestCard({ request, role }: { request: FamilyRequest; role: Role }): ReactElement {
  const { t } = useTranslation();
  const { type, childName, notes } = request;
  const state = request.withdrawnAt ? 'withdrawn' : request.state;
  const isMedication = type === 'medication';
  return (
    <Card role="article" aria-label={`${childName}, ${t(`requests.type.${type}`)}`}>
      <Row>
        <IconDisc icon={requestIcons[type]} />
        <Grow>
          <Text variant="card">{childName}</Text>
          <Row wrap between gap="xs">
            <Text color="secondary">{t(`requests.type.${type}`)}</Text>
            <Badge label={t(`requests.state.${state}`)} {...stateLooks[state]} />
          </Row>
        </Grow>
      </Row>
      {isMedication && role === 'teacher' && state === 'withdrawn' && (
        <Banner tone="danger" icon="slash" message={t('requests.doNotGive')} />
      )}
      {isMedication && <Dosing request={request} />}
      {!!notes && <Text variant="post">{notes}</Text>}
      <Divider />
      <History request={request} />
      {role === 'parent' && state === 'sent' && (
        <Banner tone="warning" icon="clock" message={t('requests.waiting')} />
      )}
      {/* The list reuses cards, and one request's pending step must not show on another. */}
      <RequestActions key={request.id} request={request} role={role} />
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: { alignItems: 'flex-start' },
  factName: { width: '32%' },
  struck: { textDecorationLine: 'line-through' },
});
