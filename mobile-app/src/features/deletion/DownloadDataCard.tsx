import { useState, type ReactElement } from 'react';
import { Button, Card, Text } from '@/components';
import { t } from '@/i18n';
import { startDownload, useIsDownloading } from './download';
import { DownloadParts } from './DownloadParts';
import { DownloadStatus } from './DownloadStatus';

const EVERYTHING = {};

export function DownloadDataCard({ withParts = false }: { withParts?: boolean }): ReactElement {
  const [showsParts, setShowsParts] = useState(withParts);
  return (
    <>
      <Card>
        <Text variant="card">{t('deletion.download.title')}</Text>
        <Text color="secondary">{t('deletion.download.hint')}</Text>
        <Button
          variant="secondary"
          icon="download"
          accessibilityLabel={t('deletion.download.action')}
          disabled={useIsDownloading()}
          onPress={() => startDownload(EVERYTHING)}
        />
        <DownloadStatus part={EVERYTHING} />
        {!showsParts && (
          <Button
            compact
            variant="quiet"
            accessibilityLabel={t('deletion.download.inParts')}
            onPress={() => setShowsParts(true)}
          />
        )}
      </Card>
      {showsParts && <DownloadParts />}
    </>
  );
}
