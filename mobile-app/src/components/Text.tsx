import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { colors, styleEach, tones, typography, type ColorName, type TextVariant, type Tone } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  tone?: Tone;
  center?: boolean;
}

const headingLevels: Partial<Record<TextVariant, number>> = { headline: 1, page: 1, section: 2 };

export function Text({
  variant = 'body',
  color = 'text',
  tone,
  center,
  style,
  ...rest
}: TextProps): ReactElement {
  const level = headingLevels[variant];
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[
        styles.text,
        variantStyles[variant],
        tone ? toneStyles[tone] : colorStyles[color],
        center && styles.center,
        style,
      ]}
    />
  );
}

export const colorStyles = styleEach(colors, (color) => ({ color }));
const toneStyles = styleEach(tones, ({ text }) => ({ color: text }));
const variantStyles = styleEach(typography, (variant) => variant);

const styles = StyleSheet.create({
  // In a browser, text in a row would otherwise not shrink below its longest word.
  text: { minWidth: 0 },
  center: { textAlign: 'center' },
});
