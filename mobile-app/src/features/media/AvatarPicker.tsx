import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Button, FieldError, ProgressBar, Row, Stack } from '@/components';
import { t } from '@/i18n';
import { errorText } from '@/i18n/messages';
import { size } from '@/theme';
import { deleteLocalFile } from './device/localFiles';
import { pickFiles } from './device/pick';
import type { LocalFile, PickSource } from './device/types';
import { limitMessage } from './labels';
import { useUpload } from './useUpload';

interface AvatarPickerProps {
  name: string;
  url?: string | null;
  /** The finished upload to save as the profile photo, or null to have none. */
  onChange: (mediaId: string | null) => void;
  onBusyChange?: (busy: boolean) => void;
}

export function AvatarPicker({ name, url, onChange, onBusyChange }: AvatarPickerProps): ReactElement {
  const upload = useUpload();
  const [chosenUrl, setChosenUrl] = useState<string | null>();
  const [problem, setProblem] = useState<string | null>(null);
  const shownUrl = chosenUrl === undefined ? url : chosenUrl;

  async function send(file: LocalFile): Promise<void> {
    onBusyChange?.(true);
    try {
      const photo = await upload.start(file);
      setChosenUrl(photo.thumbUrl);
      onChange(photo.id);
    } catch (error) {
      setProblem(errorText(error));
    } finally {
      onBusyChange?.(false);
    }
  }

  async function pick(source: PickSource): Promise<void> {
    const files = await pickFiles(source, 1).catch(() => null);
    const [file] = files ?? [];
    if (!file) return setProblem(files ? null : t('media.picker.failed'));
    const refusal = limitMessage(file);
    setProblem(refusal);
    if (refusal) deleteLocalFile(file.uri);
    else await send(file);
  }

  function remove(): void {
    setChosenUrl(null);
    onChange(null);
  }

  const button = { compact: true, variant: 'quiet', disabled: upload.uploading } as const;
  return (
    <Stack gap="sm">
      <Row style={styles.centred}>
        <Avatar name={name} url={shownUrl} size={size.avatarLarge} />
      </Row>
      <Row wrap gap="xxs" style={styles.centred}>
        <Button
          {...button}
          icon="image"
          accessibilityLabel={t('media.avatar.choose')}
          onPress={() => pick('onePhoto')}
        />
        <Button
          {...button}
          icon="camera"
          accessibilityLabel={t('media.picker.takePhoto')}
          onPress={() => pick('takePhoto')}
        />
        {!!shownUrl && (
          <Button {...button} icon="trash-2" accessibilityLabel={t('media.avatar.remove')} onPress={remove} />
        )}
      </Row>
      {upload.uploading && <ProgressBar value={upload.progress} label={t('media.avatar.uploading')} />}
      {!!problem && <FieldError message={problem} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ centred: { justifyContent: 'center' } });
