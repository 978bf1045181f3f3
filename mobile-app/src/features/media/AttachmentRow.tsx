import type { MediaItem } from '@school-family/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CoverImage, FieldError, Grow, Icon, IconButton, Row, Text } from '@/components';
import { t } from '@/i18n';
import { errorText } from '@/i18n/messages';
import { ApiError } from '@/lib/apiError';
import { colors, radius, size } from '@/theme';
import { mediaSize } from '@/theme/media';
import { FileTypeTile } from './FileTypeTile';
import { mediaIcons } from './labels';
import { useFreshLinks } from './queries';
import { Thumbnail } from './Thumbnail';
import { SENDING_SHARE } from './upload/sendFile';
import { uploadProgress } from './upload/uploadMachine';
import type { UploadEntry } from './upload/uploadQueue';

function Status({ upload: { type, state } }: { upload: UploadEntry }): ReactElement {
  if (state.status === 'failed') return <FieldError message={errorText(state.error)} />;
  const progress = uploadProgress(state);
  const isMakingPages = type === 'document' && state.status === 'uploading' && progress >= SENDING_SHARE;
  return (
    <Text variant="hint" color="muted" tone={state.status === 'done' ? 'success' : undefined}>
      {t(`media.picker.${isMakingPages ? 'makingPages' : state.status}`, {
        percent: Math.round(progress * 100),
      })}
    </Text>
  );
}

/** Sending a locked or damaged file again would only get the same answer. */
function isFaultOfFile(error: unknown): boolean {
  return (
    error instanceof ApiError && [400, 413].includes(error.status) && error.code !== 'class_storage_full'
  );
}

function UploadedPreview({ item }: { item: MediaItem }): ReactElement {
  return <Thumbnail item={useFreshLinks(item)} bare />;
}

function Preview({
  upload: { type, file, state },
  name,
}: {
  upload: UploadEntry;
  name: string;
}): ReactElement {
  if (type === 'document') return <FileTypeTile name={name} size={mediaSize.attachmentThumb} />;
  if (state.status === 'done' && state.media.type !== 'document')
    return <UploadedPreview item={state.media} />;
  return (
    <>
      <Icon name={mediaIcons[type]} color="action" size={size.iconLarge} />
      {type === 'photo' && file && <CoverImage uri={file.uri} />}
    </>
  );
}

interface AttachmentRowProps {
  upload: UploadEntry;
  name: string;
  disabled?: boolean;
  onRetry: () => void;
  onRemove: () => void;
}

export function AttachmentRow({
  upload,
  name,
  disabled,
  onRetry,
  onRemove,
}: AttachmentRowProps): ReactElement {
  const { state } = upload;
  const failed = state.status === 'failed';
  return (
    <Row>
      <View aria-hidden style={styles.preview}>
        <Preview upload={upload} name={name} />
      </View>
      <Grow>
        <Text variant="bodyStrong" numberOfLines={1}>
          {name}
        </Text>
        <Status upload={upload} />
      </Grow>
      <Row gap="xxs">
        {failed && !isFaultOfFile(state.error) && (
          <IconButton
            icon="rotate-cw"
            color="action"
            accessibilityLabel={t('media.picker.retry', { name })}
            onPress={onRetry}
          />
        )}
        <IconButton
          icon="x"
          color="secondary"
          accessibilityLabel={t('media.picker.remove', { name })}
          disabled={disabled && !failed}
          onPress={onRemove}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  preview: {
    width: mediaSize.attachmentThumb,
    height: mediaSize.attachmentThumb,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.small,
    backgroundColor: colors.actionSoft,
  },
});
