import { isOverdue, type FamilyRequest } from '@school-family/contract';
import type { ReactElement } from 'react';
import { Badge, Row } from '@/components';
import { t } from '@/i18n';
import { useNow } from '@/lib/useNow';

const looks = {
  sent: { tone: 'warning', icon: 'clock' },
  acknowledged: { tone: 'info', icon: 'eye' },
  completed: { tone: 'success', icon: 'check' },
  withdrawn: { tone: 'danger', icon: 'x' },
  cancelled: { tone: 'danger', icon: 'x' },
} as const;

export function RequestBadge({ request }: { request: FamilyRequest }): ReactElement {
  const ending = request.cancelReason ? 'cancelled' : 'withdrawn';
  const state = request.withdrawnAt ? ending : request.state;
  const isLate = isOverdue(request, useNow()) && (state === 'sent' || state === 'acknowledged');
  return (
    <Row wrap gap="xs">
      {isLate && <Badge tone="danger" icon="alert-circle" label={t('requests.state.overdue')} />}
      <Badge label={t(`requests.state.${state}`)} {...looks[state]} />
    </Row>
  );
}
