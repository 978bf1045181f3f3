import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

/** A style for each entry of a table. A browser gets these as classes, which cost far less than inline styles. */
export function styleEach<Name extends string, Value, Style extends ViewStyle | TextStyle>(
  table: Record<Name, Value>,
  style: (value: Value) => Style,
): Record<Name, Style> {
  const entries = Object.entries<Value>(table).map(([name, value]) => [name, style(value)]);
  return StyleSheet.create(Object.fromEntries(entries)) as Record<Name, Style>;
}
