import { lightFormat } from 'date-fns/lightFormat';
import { useState, type ChangeEvent, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { unstable_createElement as createElement } from 'react-native-web';
import { Stack, Text } from '@/components';
import { colors, radius, size, space, typography } from '@/theme';
import type { DayTimeFieldProps } from './DayTimeField';

export function DayTimeField({ label, value, onChange, disabled }: DayTimeFieldProps): ReactElement {
  // The input has no value while one of its parts is being retyped. The last whole one stays chosen meanwhile.
  const [isPartial, setPartial] = useState(false);
  return (
    <Stack gap="xs">
      <Text variant="label" color="secondary" aria-hidden>
        {label}
      </Text>
      {createElement('input', {
        type: 'datetime-local',
        'aria-label': label,
        disabled,
        required: true,
        max: '9999-01-01T00:00',
        value: isPartial ? '' : lightFormat(value, "yyyy-MM-dd'T'HH:mm"),
        onChange({ target }: ChangeEvent<HTMLInputElement>) {
          setPartial(!target.value);
          if (target.value) onChange(new Date(target.value).toISOString());
        },
        onBlur: () => setPartial(false),
        style: styles.input,
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.input,
    boxSizing: 'border-box',
    width: '100%',
    minHeight: size.control,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: size.hairline,
    borderStyle: 'solid',
    borderColor: colors.controlBorder,
    backgroundColor: colors.page,
    color: colors.text,
  },
});
