import { limits, type PostDocument } from '@school-family/contract';
import type { ComponentType, ReactElement } from 'react';
import { Banner, Button, ProgressBar, Reveal, Row, Stack, Text } from '@/components';
import { t } from '@/i18n';
import { AttachmentRow } from './AttachmentRow';
import { DocumentButton } from './DocumentButton';
import { positionLabel } from './labels';
import { RecoveredPicks } from './RecoveredPicks';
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
  /** Shown under each document once the server has it. */
  DocumentPreview?: ComponentType<{ document: PostDocument }>;
}

export function AttachmentPicker({
  attachments,
  disabled,
  DocumentPreview,
}: AttachmentPickerProps): ReactElement {
  const { uploads, count, refusals } = attachments;
  const takesNoMore = disabled || count >= limits.attachments;
  return (
    <Stack gap="sm">
      <Row between>
        <Text variant="label" color="secondary">
          {t('media.picker.title')}
        </Text>
        <Text variant="label" color="muted">{`${count}/${limits.attachments}`}</Text>
      </Row>
      {!takesNoMore && <RecoveredPicks onAttach={attachments.add} />}
      <DocumentButton
        disabled={takesNoMore}
        onPress={() => attachments.pick('document')}
        onDrop={disabled ? undefined : attachments.add}
      />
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
              disabled={takesNoMore}
              onPress={() => attachments.pick(source)}
            />
          ))}
        </Row>
      ))}
      {refusals.length > 0 && (
        <Reveal key={refusals.join()}>
          <Banner
            tone="danger"
            icon="alert-circle"
            title={t('media.picker.notAdded')}
            message={refusals.join('\n')}
            action={{ label: t('media.picker.understood'), onPress: attachments.dismissRefusals }}
          />
        </Reveal>
      )}
      {attachments.uploading && (
        <ProgressBar
          value={attachments.progress}
          label={t('media.picker.progress', { done: attachments.uploaded.length, total: count })}
        />
      )}
      {count > 0 && (
        <Stack gap="sm" role="list" aria-label={t('media.picker.title')}>
          {uploads.map((upload, index) => {
            const { key, type, file, state } = upload;
            const document = state.status === 'done' && state.media.type === 'document' ? state.media : null;
            return (
              <Stack key={key} gap="sm" role="listitem">
                <AttachmentRow
                  upload={upload}
                  name={document?.name || file?.name || positionLabel(type, index, count)}
                  disabled={disabled}
                  onRetry={() => attachments.retry(key)}
                  onRemove={() => attachments.remove(key)}
                />
                {document && DocumentPreview && <DocumentPreview document={document} />}
              </Stack>
            );
          })}
        </Stack>
      )}
    </Stack>
  );
}
