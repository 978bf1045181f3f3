import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size as sizes, tones, type Accent, type ColorName, type Tone } from '@/theme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  /** A colour's name in the theme, or a value from it. */
  color?: ColorName | (string & {});
}

export function Icon({ name, size = sizes.icon, color = 'secondary' }: IconProps): ReactElement {
  return <Feather name={name} size={size} color={colors[color as ColorName] ?? color} aria-hidden />;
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
  disc: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
