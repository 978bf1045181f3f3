import type { ReactElement } from 'react';
import { Banner } from '@/components';
import { t } from '@/i18n';

interface MedicationWarningProps {
  whose: 'own' | 'unattended';
  count: number;
}

export function MedicationWarning({ whose, count }: MedicationWarningProps): ReactElement | null {
  if (count === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="alert-circle"
      title={t(`deletion.medication.${whose}`, { count })}
      message={t(`deletion.medication.${whose}Why`)}
    />
  );
}
