import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Switch, View } from 'react-native';
import { colors, radius, size, space, tones } from '@/theme';
import { FieldError } from './Field';
import { Icon } from './Icon';
import { Grow } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  hint?: string;
  onChange: (on: boolean) => unknown;
  disabled?: boolean;
}

function Caption({ label, hint }: Pick<ToggleProps, 'label' | 'hint'>): ReactElement {
  return (
    <Grow>
      <Text variant="bodyStrong">{label}</Text>
      {!!hint && (
        <Text variant="hint" color="muted">
          {hint}
        </Text>
      )}
    </Grow>
  );
}

export function Checkbox({
  label,
  hint,
  checked,
  onChange,
  error,
  disabled,
}: ToggleProps & { checked: boolean; error?: string | null }): ReactElement {
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={checked}
        accessibilityHint={hint}
        disabled={disabled}
        onPress={() => onChange(!checked)}
        style={styles.row}
      >
        <View style={[styles.tick, !!error && styles.refused, checked && styles.ticked]}>
          {checked && <Icon name="check" size={size.iconSmall} color="onDark" />}
        </View>
        <Caption label={label} hint={hint} />
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}

// Off iOS the thumb overhangs a thin track, so a white one would vanish into the card.
const switchColors =
  Platform.OS === 'ios'
    ? { thumbOn: colors.card, thumbOff: colors.card, trackOn: colors.action }
    : { thumbOn: colors.action, thumbOff: colors.muted, trackOn: tones.info.border };
// react-native-web colours the thumb of a switch that is on through this prop of its own.
const webThumb = { activeThumbColor: switchColors.thumbOn };

export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  disabled,
}: ToggleProps & { value: boolean }): ReactElement {
  return (
    <View style={styles.switchRow}>
      {/* The words are a target too, as the switch alone is smaller than a thumb. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={[styles.row, styles.words]}
      >
        <Caption label={label} hint={hint} />
      </Pressable>
      <Switch
        {...webThumb}
        aria-label={label}
        value={value}
        disabled={disabled}
        hitSlop={space.md}
        onValueChange={(on) => void onChange(on)}
        thumbColor={value ? switchColors.thumbOn : switchColors.thumbOff}
        trackColor={{ false: colors.controlBorder, true: switchColors.trackOn }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.touch,
    paddingVertical: space.xs,
  },
  switchRow: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  tick: {
    width: size.iconLarge,
    height: size.iconLarge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tick,
    borderWidth: size.line,
    borderColor: colors.muted,
    backgroundColor: colors.card,
  },
  ticked: { borderColor: colors.action, backgroundColor: colors.action },
  refused: { borderColor: colors.destructive },
});
