import type { ReactElement } from 'react';
import { Badge } from '@/components';
import { t } from '@/i18n';
import type { ReviewedNumber } from './draft/review';

const statusTones = {
  already_invited: 'warning',
  already_member: 'success',
  other_family: 'danger',
  expired: 'neutral',
  declined: 'danger',
  revoked: 'danger',
  removed: 'danger',
} as const;

export function NumberBadges({
  number: { duplicate, status, siblings },
}: {
  number: ReviewedNumber;
}): ReactElement {
  if (duplicate) return <Badge tone="neutral" label={t('invite.number.duplicate')} />;
  return (
    <>
      {status && status !== 'new' && (
        <Badge tone={statusTones[status]} label={t(`invite.number.${status}`)} />
      )}
      {siblings.length > 0 && (
        <Badge tone="purple" label={t('invite.number.siblings', { names: siblings.join(', ') })} />
      )}
    </>
  );
}
