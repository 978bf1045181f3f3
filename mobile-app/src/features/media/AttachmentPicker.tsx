import { limits } from '@school-family/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ProgressBar, Row, Stack, Text } from '@/components';
import { AttachmentRow } from './AttachmentRow';
import { positionLabel } from './labels';
import type { Attachments } from './useAttachments';

const SOURCE_ROWS = [
  [
    { source: 'gallery', icon: 'image' },
    { source: 'audioFile', icon: 'music' },
  ],
  [
    { source: 'takePhoto', icon: 'camera' },
    { source: 'recordVideo', icon: 'video' },
  ],
] as const;

interface AttachmentPickerProps {
  attachments: Attachments;
  disabled?: boolean;
}

export function AttachmentPicker({ attachments, disabled }: AttachmentPickerProps): ReactElement {
  const { t } = useTranslation();
  const { uploads, count, refusals } = attachments;
  const done = uploads.filter(({ state }) => state.status === 'done').length;
  return (
    <Stack gap="sm">
      <Row between>
        <Text variant="label" color="secondary">
          {t('media.picker.title')}
        </Text>
        <Text variant="label" color="muted">{`${count}/${limits.attachments}`}</Text>
      </Row>
      {SOURCE_ROWS.map((row) => (
        <Row key={row[0].source}>
          {row.map(({ source, icon }) => (
            <Button
              key={source}
              grow
              compact
              variant="secondary"
              icon={icon}
              accessibilityLabel={t(`media.picker.${source}`)}
              disabled={disabled || count >= limits.attachments}
              onPress={() => attachments.pick(source)}
            />
          ))}
        </Row>
      ))}
      {refusals.length > 0 && (
        <Banner
          tone="danger"
          icon="alert-circle"
          title={t('media.picker.notAdded')}
          message={refusals.join('\n')}
        />
      )}
      {attachments.uploading && (
        <ProgressBar
          value={attachments.progress}
          label={t('media.picker.progress', { done, total: count })}
        />
      )}
      {count > 0 && (
        <Stack gap="sm" role="list" aria-label={t('media.picker.title')}>
          {uploads.map((upload, index) => (
            <AttachmentRow
              key={upload.key}
              upload={upload}
              name={upload.file?.name || positionLabel(upload.type, index, count)}
              disabled={disabled}
              onRetry={() => attachments.retry(upload.key)}
              onRemove={() => attachments.remove(upload.key)}
            />
          ))}
        </Stack>
      )}
    </Stack>
  );
}
