import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, Text } from '@/components';
import { errorText } from '@/i18n/messages';
import { ApiError } from '@/lib/apiError';
import { startDownload, stopDownload, useDownload } from './download';

const MEGABYTE = 2 ** 20;

export const DownloadDataCard = memo(function DownloadDataCard(): ReactElement {
  const { t } = useTranslation();
  const download = useDownload();
  const isRunning = download.state === 'running';
  return (
    <Card>
      <Text variant="card">{t('deletion.download.title')}</Text>
      <Text color="secondary">{t('deletion.download.hint')}</Text>
      {download.state === 'saved' && (
        <Banner tone="success" icon="check" message={t('deletion.download.done')} />
      )}
      {download.state === 'failed' && (
        <Banner
          tone="danger"
          icon="alert-circle"
          message={
            download.error instanceof ApiError ? errorText(download.error) : t('deletion.download.failed')
          }
        />
      )}
      <Button
        variant="secondary"
        icon="download"
        accessibilityLabel={
          isRunning
            ? t('deletion.download.progress', { megabytes: Math.floor(download.bytes / MEGABYTE) })
            : t('deletion.download.action')
        }
        busy={isRunning}
        onPress={startDownload}
      />
      {isRunning && (
        <Button variant="quiet" accessibilityLabel={t('deletion.download.stop')} onPress={stopDownload} />
      )}
    </Card>
  );
});
