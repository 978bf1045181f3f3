import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { colors, typography } from '@/theme';

/** A selectable Text on iOS offers only to copy all of it. A read-only field has the handles, and "Translate". */
export function SelectableText({ text }: { text: string }): ReactElement {
  return (
    <TextInput
      readOnly
      multiline
      scrollEnabled={false}
      lineBreakStrategyIOS="hangul-word"
      value={text}
      style={styles.text}
    />
  );
}

const styles = StyleSheet.create({ text: { ...typography.post, color: colors.text, padding: 0 } });
