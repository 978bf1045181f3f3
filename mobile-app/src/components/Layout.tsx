import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, size, space, styleEach, type Space } from '@/theme';

interface StackProps extends ViewProps {
  gap?: Space;
}

export function Stack({ gap = 'md', style, ...rest }: StackProps): ReactElement {
  return <View {...rest} style={[gapStyles[gap], style]} />;
}

interface RowProps extends StackProps {
  wrap?: boolean;
  between?: boolean;
}

export function Row({ gap = 'sm', wrap, between, style, ...rest }: RowProps): ReactElement {
  return (
    <Stack {...rest} gap={gap} style={[styles.row, wrap && styles.wrap, between && styles.between, style]} />
  );
}

/** Takes the rest of a Row, and lets long text wrap inside it. */
export function Grow({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[styles.grow, style]} />;
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const gapStyles = styleEach(space, (gap) => ({ gap }));

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  between: { justifyContent: 'space-between' },
  grow: { flex: 1, minWidth: 0 },
  divider: { height: size.hairline, backgroundColor: colors.divider },
});
