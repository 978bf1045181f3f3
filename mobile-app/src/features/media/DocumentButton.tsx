import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Grow, IconDisc, Text, Touchable } from '@/components';
import { t } from '@/i18n';
import { accents, colors, radius, size, space, tones } from '@/theme';
import type { LocalFile } from './device/types';
import { canDropFiles, useFileDrop } from './device/useFileDrop';

interface DocumentButtonProps {
  disabled?: boolean;
  onPress: () => unknown;
  /** Takes files of any kind that are dropped anywhere on the screen. */
  onDrop?: (files: LocalFile[]) => unknown;
}

export function DocumentButton({ disabled, onPress, onDrop }: DocumentButtonProps): ReactElement {
  const place = useRef<View>(null);
  const dragging = useFileDrop(place, onDrop);
  const hint = t('media.picker.documentHint');
  return (
    <View ref={place}>
      <Touchable
        aria-label={t('media.picker.document')}
        accessibilityHint={hint}
        disabled={disabled}
        style={[styles.button, dragging && styles.dragging]}
        onPress={onPress}
      >
        <IconDisc icon={dragging ? 'download' : 'file-plus'} accent={accents[0]} />
        <Grow>
          <Text variant="bodyStrong" color="action">
            {t(dragging ? 'media.picker.dropNow' : 'media.picker.document')}
          </Text>
          <Text variant="hint" color="secondary">
            {canDropFiles() ? `${hint} ${t('media.picker.dropHint')}` : hint}
          </Text>
        </Grow>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: size.hairline,
    borderStyle: 'dashed',
    borderColor: colors.sky,
    backgroundColor: tones.info.fill,
  },
  dragging: { borderStyle: 'solid', borderColor: colors.action, backgroundColor: colors.actionSoft },
});
