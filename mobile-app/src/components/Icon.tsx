import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { radius, size as sizes, tones, type Accent, type ColorName, type Tone } from '@/theme';
import { colorStyles } from './Text';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  /** A colour's name in the theme, or a value from it. */
  color?: ColorName | (string & {});
}

/** A plain glyph. The library's own component waits for its font, and then renders every icon a second time. */
export function Icon({ name, size = sizes.icon, color = 'secondary' }: IconProps): ReactElement {
  const look = [{ fontSize: size }, colorStyles[color as ColorName] ?? { color }];
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, look]}>
      {String.fromCodePoint(Number(Feather.glyphMap[name]))}
    </Text>
  );
}

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  accent?: Accent;
  size?: number;
}

export function IconDisc({
  icon,
  tone = 'info',
  accent = tones[tone],
  size = sizes.disc,
}: IconDiscProps): ReactElement {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: accent.fill }]}>
      <Icon name={icon} color={accent.text} size={size > sizes.disc ? sizes.iconLarge : sizes.icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Feather.getFontFamily(), fontWeight: 'normal', userSelect: 'none' },
  disc: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
