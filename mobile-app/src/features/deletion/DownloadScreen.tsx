import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components';
import { DownloadDataCard } from './DownloadDataCard';

export function DownloadScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('deletion.download.action')}>
      <DownloadDataCard withParts />
    </Screen>
  );
}
