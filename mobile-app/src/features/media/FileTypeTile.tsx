import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '@/components';
import { splitExtension } from '@/lib/files/fileNames';
import { radius, size as sizes, tones, type Tone } from '@/theme';

/** The colours that people know these programs by. */
const formatTones: Record<string, Tone> = { PDF: 'danger', XLS: 'success', PPT: 'warning' };

export function FileTypeTile({ name, size = sizes.touch }: { name: string; size?: number }): ReactElement {
  const format = splitExtension(name).extension.slice(1).toUpperCase();
  const tone = formatTones[format.slice(0, 3)] ?? 'info';
  const { fill, border, text } = tones[tone];
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, backgroundColor: fill, borderColor: border }]}
    >
      <Icon name="file-text" size={sizes.iconSmall} color={text} />
      <Text variant="caption" tone={tone} allowFontScaling={false} numberOfLines={1}>
        {format}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: sizes.line,
    borderRadius: radius.small,
    borderWidth: sizes.hairline,
  },
});
