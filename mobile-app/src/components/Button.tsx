import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, shadow, size, space, type ColorName } from '@/theme';
import { Icon, type IconName } from './Icon';
import { useRevealErrors } from './Reveal';
import { Text } from './Text';
import { Touchable } from './Touchable';

const variants = {
  primary: { fill: 'action', border: 'action', text: 'onDark' },
  secondary: { fill: 'card', border: 'controlBorder', text: 'text' },
  danger: { fill: 'destructive', border: 'destructive', text: 'onDark' },
  quiet: { fill: 'transparent', border: 'transparent', text: 'action' },
  gold: { fill: 'gold', border: 'gold', text: 'ink' },
} satisfies Record<string, Record<string, ColorName>>;

interface ActionProps {
  accessibilityLabel: string;
  onPress: () => unknown;
  disabled?: boolean;
  testID?: string;
}

export interface ButtonProps extends ActionProps {
  /** The visible text, where it is shorter than the accessibility label. */
  label?: string;
  variant?: keyof typeof variants;
  icon?: IconName;
  busy?: boolean;
  pill?: boolean;
  compact?: boolean;
  /** Shares a Row equally with its neighbours. */
  grow?: boolean;
}

export function Button(props: ButtonProps): ReactElement {
  const { accessibilityLabel, label = accessibilityLabel, variant = 'primary', icon, busy = false } = props;
  const look = variants[variant];
  const revealErrors = useRevealErrors();
  const press = (): void => {
    props.onPress();
    if (variant === 'primary') void revealErrors?.();
  };
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={busy}
      testID={props.testID}
      disabled={props.disabled || busy}
      onPress={press}
      style={[
        styles.button,
        { backgroundColor: colors[look.fill], borderColor: colors[look.border] },
        props.pill && styles.pill,
        props.compact && styles.compact,
        props.grow && styles.grow,
        busy && styles.busy,
      ]}
    >
      {busy ? (
        <ActivityIndicator color={colors[look.text]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={look.text} />
      )}
      <Text variant={props.compact ? 'bodyStrong' : 'button'} color={look.text} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends ActionProps {
  icon: IconName;
  color?: ColorName | (string & {});
  repeatable?: boolean;
}

export function IconButton({
  icon,
  color = 'text',
  accessibilityLabel,
  onPress,
  ...rest
}: IconButtonProps): ReactElement {
  return (
    <Touchable {...rest} aria-label={accessibilityLabel} onPress={onPress} style={styles.iconButton}>
      <Icon name={icon} color={color} size={size.iconLarge} />
    </Touchable>
  );
}

export function Fab({
  icon,
  accessibilityLabel,
  onPress,
  ...rest
}: Omit<IconButtonProps, 'color'>): ReactElement {
  return (
    <Touchable
      {...rest}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.fab, rest.disabled && styles.fabDisabled]}
    >
      <Icon name={icon} color="onDark" size={size.iconLarge} />
    </Touchable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  button: {
    ...centred,
    flexDirection: 'row',
    gap: space.sm,
    minHeight: size.control,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: size.hairline,
  },
  pill: { borderRadius: radius.pill },
  compact: { minHeight: size.touch, paddingHorizontal: space.md, gap: space.xs },
  grow: { flex: 1, alignSelf: 'stretch' },
  busy: { opacity: 1 },
  label: { flexShrink: 1 },
  iconButton: { ...centred, width: size.touch, height: size.touch, borderRadius: radius.pill },
  fab: {
    ...centred,
    ...shadow.floating,
    width: size.fab,
    height: size.fab,
    borderRadius: radius.pill,
    backgroundColor: colors.action,
  },
  // Opaque, or the list under it would show through.
  fabDisabled: { opacity: 1, backgroundColor: colors.muted },
});
