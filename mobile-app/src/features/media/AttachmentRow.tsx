import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Grow, Icon, IconButton, Row, Text } from '@/components';
import { errorText } from '@/i18n/messages';
import { colors, radius, size } from '@/theme';
import { mediaSize } from '@/theme/media';
import { mediaIcons } from './labels';
import { Thumbnail } from './Thumbnail';
import type { UploadState } from './upload/uploadMachine';
import type { Upload } from './upload/uploadQueue';

function Status({ state }: { state: UploadState }): ReactElement {
  const { t } = useTranslation();
  if (state.status === 'failed') {
    return (
      <Text variant="hint" tone="danger" role="alert">
        {errorText(state.error)}
      </Text>
    );
  }
  const percent = state.status === 'uploading' ? Math.round(state.progress * 100) : 0;
  return (
    <Text variant="hint" color="muted" tone={state.status === 'done' ? 'success' : undefined}>
      {t(`media.picker.${state.status}`, { percent })}
    </Text>
  );
}

function Preview({ upload: { type, file, state } }: { upload: Upload }): ReactElement {
  if (state.status === 'done') return <Thumbnail item={state.media} bare />;
  return (
    <>
      <Icon name={mediaIcons[type]} color="action" size={size.iconLarge} />
      {type === 'photo' && file && (
        <Image
          source={{ uri: file.uri }}
          cachePolicy="none"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}

interface AttachmentRowProps {
  upload: Upload;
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
  const { t } = useTranslation();
  const failed = upload.state.status === 'failed';
  return (
    <Row role="listitem">
      <View aria-hidden style={styles.preview}>
        <Preview upload={upload} />
      </View>
      <Grow>
        <Text variant="bodyStrong" numberOfLines={1}>
          {name}
        </Text>
        <Status state={upload.state} />
      </Grow>
      <Row gap="xxs">
        {failed && (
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
