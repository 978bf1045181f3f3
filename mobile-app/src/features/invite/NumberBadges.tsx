import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components';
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
  const { t } = useTranslation();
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
