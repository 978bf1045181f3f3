import type { ReactElement } from 'react';
import { Badge, Button, Card, Grow, IconDisc, Row, Stack, Text } from '@/components';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { lockNotice, type Offer } from './offers';

interface OfferCardProps {
  offer: Offer;
  onJoin: () => void;
  onDecline: () => void;
}

export function OfferCard({ offer, onJoin, onDecline }: OfferCardProps): ReactElement {
  const [{ className, institutionName, teacherName, role, expiresAt }] = offer;
  const lock = lockNotice(offer[0]);
  const details = [
    teacherName && t('roster.join.from', { name: teacherName }),
    t('roster.join.until', { date: formatDate(expiresAt) }),
  ];
  return (
    <Card>
      <Stack>
        <Row gap="md">
          <IconDisc icon="mail" tone="warning" />
          <Grow>
            <Text variant="card">{className}</Text>
            {!!institutionName && <Text color="secondary">{institutionName}</Text>}
            <Text variant="hint" color="muted">
              {details.filter(Boolean).join(' · ')}
            </Text>
          </Grow>
        </Row>
        {role === 'teacher' && <Badge tone="purple" label={t('roster.join.asTeacher')} />}
        {offer.length > 1 && (
          <Badge icon="users" label={t('roster.join.children', { count: offer.length })} />
        )}
        {!!lock && (
          <Text variant="label" tone="danger">
            {lock}
          </Text>
        )}
        <Row>
          <Button
            grow
            variant="secondary"
            label={t('roster.join.decline')}
            accessibilityLabel={t('roster.join.declineClass', { className })}
            onPress={onDecline}
          />
          <Button
            grow
            label={t('roster.join.join')}
            accessibilityLabel={t('roster.join.joinClass', { className })}
            onPress={onJoin}
          />
        </Row>
      </Stack>
    </Card>
  );
}
