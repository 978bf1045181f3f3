import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, size, space, styleEach, tones, type Tone } from '@/theme';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  tone?: Tone;
  onPress?: () => unknown;
}

export function Card({ tone, onPress, style, ...rest }: CardProps): ReactElement {
  const look = [styles.card, tone && toneStyles[tone], style];
  return onPress ? <Touchable {...rest} onPress={onPress} style={look} /> : <View {...rest} style={look} />;
}

export const toneStyles = styleEach(tones, ({ fill, border }) => ({
  backgroundColor: fill,
  borderColor: border,
}));

const styles = StyleSheet.create({
  card: {
    padding: space.card,
    gap: space.sm,
    borderRadius: radius.card,
    borderWidth: size.hairline,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
});
