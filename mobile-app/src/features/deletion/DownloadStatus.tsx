import type { ReactElement } from 'react';
import { Banner, Reveal } from '@/components';
import { t } from '@/i18n';
import { errorText } from '@/i18n/messages';
import { ApiError } from '@/lib/apiError';
import { stopDownload, useDownload, type Part } from './download';

const looks = {
  saved: { tone: 'success', icon: 'check' },
  sent: { tone: 'warning', icon: 'folder' },
  notTaken: { tone: 'danger', icon: 'alert-circle' },
  failed: { tone: 'danger', icon: 'alert-circle' },
} as const;

/** How the latest download went, if it was of this part. */
export function DownloadStatus({ part }: { part: Part }): ReactElement | null {
  const download = useDownload();
  if (!download || download.part.classId !== part.classId || download.part.month !== part.month) return null;
  const refusal =
    download.state === 'failed' && download.error instanceof ApiError && errorText(download.error);
  return (
    <Reveal key={download.state}>
      {download.state === 'running' ? (
        <Banner
          icon="download"
          message={t('deletion.download.progress', { megabytes: download.megabytes })}
          action={{ label: t('deletion.download.stop'), onPress: stopDownload }}
        />
      ) : (
        <Banner {...looks[download.state]} message={refusal || t(`deletion.download.${download.state}`)} />
      )}
    </Reveal>
  );
}
