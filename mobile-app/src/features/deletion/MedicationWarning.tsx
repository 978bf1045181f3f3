import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components';

interface MedicationWarningProps {
  whose: 'own' | 'unattended';
  count: number;
}

export function MedicationWarning({ whose, count }: MedicationWarningProps): ReactElement | null {
  const { t } = useTranslation();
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
