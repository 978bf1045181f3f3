import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { colors, tones, typography, type ColorName, type TextVariant, type Tone } from '@/theme';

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
        typography[variant],
        { color: tone ? tones[tone].text : colors[color] },
        center && styles.center,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // In a browser, text in a row would otherwise not shrink below its longest word.
  text: { minWidth: 0 },
  center: { textAlign: 'center' },
});
