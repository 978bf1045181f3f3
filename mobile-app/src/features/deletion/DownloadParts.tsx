import type { ExportableClass } from '@school-family/contract';
import type { ReactElement } from 'react';
import { Badge, Card, IconButton, ListRow, QueryState, Text } from '@/components';
import { fileSize } from '@/features/media/labels';
import { t } from '@/i18n';
import { formatDate, formatMonth } from '@/i18n/dates';
import { startDownload, useIsDownloading, type Part } from './download';
import { DownloadStatus } from './DownloadStatus';
import { countsText } from './countsText';
import { useExportableClasses } from './queries';

interface PartRowProps {
  title: string;
  className: string;
  part: Part;
  months: ExportableClass['months'];
}

function PartRow({ title, className, part, months }: PartRowProps): ReactElement {
  const total = (key: 'posts' | 'photos' | 'sizeBytes'): number =>
    months.reduce((sum, month) => sum + month[key], 0);
  const content = countsText({ posts: total('posts'), photos: total('photos') });
  return (
    <>
      <ListRow
        title={title}
        subtitle={total('sizeBytes') > 0 ? `${content} · ${fileSize(total('sizeBytes'))}` : content}
        trailing={
          <IconButton
            icon="download"
            color="action"
            accessibilityLabel={t('deletion.download.part', { className, part: title })}
            disabled={useIsDownloading()}
            onPress={() => startDownload(part)}
          />
        }
      />
      <DownloadStatus part={part} />
    </>
  );
}

function ClassParts({ id: classId, name, availableUntil, months }: ExportableClass): ReactElement {
  return (
    <Card role="group" aria-label={name}>
      <Text variant="card">{name}</Text>
      {!!availableUntil && (
        <Badge
          tone="warning"
          icon="clock"
          label={t('deletion.download.until', { date: formatDate(availableUntil) })}
        />
      )}
      {months.length > 1 && (
        <PartRow
          title={t('deletion.download.allMonths')}
          className={name}
          part={{ classId }}
          months={months}
        />
      )}
      {[...months].reverse().map((one) => (
        <PartRow
          key={one.month}
          title={formatMonth(one.month)}
          className={name}
          part={{ classId, month: one.month }}
          months={[one]}
        />
      ))}
    </Card>
  );
}

export function DownloadParts(): ReactElement {
  return (
    <QueryState query={useExportableClasses()}>
      {(classes) =>
        classes.length === 0 ? (
          <Text color="secondary" center>
            {t('deletion.download.noParts')}
          </Text>
        ) : (
          classes.map((schoolClass) => <ClassParts key={schoolClass.id} {...schoolClass} />)
        )
      }
    </QueryState>
  );
}
