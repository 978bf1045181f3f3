import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, size, space } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => unknown;
  icon?: IconName;
  role?: 'checkbox' | 'radio';
  disabled?: boolean;
}

export function Chip({
  label,
  selected,
  onPress,
  icon,
  role = 'checkbox',
  disabled,
}: ChipProps): ReactElement {
  const color = selected ? 'action' : 'secondary';
  const shownIcon = icon ?? (selected && role === 'checkbox' ? 'check' : undefined);
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected]}
    >
      {shownIcon && <Icon name={shownIcon} size={size.iconSmall} color={color} />}
      <Text variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ChoiceProps<Value> {
  label: string;
  hideLabel?: boolean;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | null | undefined;
  onChange: (value: Value) => unknown;
  disabled?: boolean;
}

export function Choice<Value>({
  label,
  hideLabel,
  options,
  value,
  onChange,
  disabled,
}: ChoiceProps<Value>): ReactElement {
  return (
    <Stack gap="xs">
      {!hideLabel && (
        <Text variant="label" color="secondary">
          {label}
        </Text>
      )}
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            disabled={disabled}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.touch,
    maxWidth: '100%',
    paddingHorizontal: space.card,
    paddingVertical: space.xs,
    borderRadius: radius.bar,
    borderWidth: size.hairline,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.action, backgroundColor: colors.actionSoft },
  label: { flexShrink: 1 },
});
