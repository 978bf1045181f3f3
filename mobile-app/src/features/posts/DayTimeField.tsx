import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { startOfMinute } from 'date-fns/startOfMinute';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button, Row, Stack, Text } from '@/components';
import { currentLanguage } from '@/i18n';
import { formatDate, formatTime } from '@/i18n/dates';

export interface DayTimeFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  disabled?: boolean;
}

// Android has one dialog for the day and another for the time.
const ANDROID_PARTS = [
  { mode: 'date', icon: 'calendar', format: formatDate },
  { mode: 'time', icon: 'clock', format: formatTime },
] as const;

/** A day and a time, chosen with the system's own picker. */
export function DayTimeField({ label, value, onChange, disabled }: DayTimeFieldProps): ReactElement {
  const picker = {
    value: new Date(value),
    onValueChange: (_event: unknown, picked: Date) => onChange(startOfMinute(picked).toISOString()),
  };
  return (
    <Stack gap="xs">
      <Text variant="label" color="secondary">
        {label}
      </Text>
      <Row wrap>
        {Platform.OS === 'ios' ? (
          <DateTimePicker
            {...picker}
            mode="datetime"
            locale={currentLanguage()}
            disabled={disabled}
            accessibilityLabel={label}
          />
        ) : (
          ANDROID_PARTS.map(({ mode, icon, format }) => (
            <Button
              key={mode}
              variant="secondary"
              icon={icon}
              label={format(value)}
              accessibilityLabel={`${label}, ${format(value)}`}
              disabled={disabled}
              onPress={() => DateTimePickerAndroid.open({ ...picker, mode })}
            />
          ))
        )}
      </Row>
    </Stack>
  );
}
