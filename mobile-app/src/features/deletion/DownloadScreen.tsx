import type { ReactElement } from 'react';
import { Screen } from '@/components';
import { t } from '@/i18n';
import { DownloadDataCard } from './DownloadDataCard';

export function DownloadScreen(): ReactElement {
  return (
    <Screen title={t('deletion.download.action')}>
      <DownloadDataCard withParts />
    </Screen>
  );
}
