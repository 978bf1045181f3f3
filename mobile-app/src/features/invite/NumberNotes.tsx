import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Checkbox } from '@/components';
import type { ReviewedNumber } from './draft/review';

const standingTones = {
  already_invited: 'warning',
  already_member: 'success',
  expired: 'neutral',
  declined: 'danger',
  revoked: 'danger',
  removed: 'danger',
} as const;

export function NumberBadges({
  number: { duplicate, standing, siblings },
}: {
  number: ReviewedNumber;
}): ReactElement {
  const { t } = useTranslation();
  if (duplicate) return <Badge tone="neutral" label={t('invite.number.duplicate')} />;
  return (
    <>
      {standing && standing !== 'new' && (
        <Badge tone={standingTones[standing]} label={t(`invite.number.${standing}`)} />
      )}
      {siblings.length > 0 && (
        <Badge tone="purple" label={t('invite.number.siblings', { names: siblings.join(', ') })} />
      )}
    </>
  );
}

export function OverrideBox({
  number,
  onChange,
}: {
  number: ReviewedNumber;
  onChange: (on: boolean) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  if (number.standing !== 'removed' || number.duplicate) return null;
  return (
    <Checkbox label={t('invite.number.override')} checked={number.override ?? false} onChange={onChange} />
  );
}
