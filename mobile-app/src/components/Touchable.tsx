import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type ViewProps } from 'react-native';
import { opacity } from '@/theme';
import { singleTap } from './singleTap';

type Spoken =
  | 'role'
  | 'accessible'
  | `accessibility${'Label' | 'Hint'}`
  | `aria-${'label' | 'busy' | 'checked' | 'selected'}`;

export interface TouchableProps extends Pick<ViewProps, Spoken | 'testID' | 'style' | 'children'> {
  onPress: () => unknown;
  disabled?: boolean;
  /** For a control that people tap quickly on purpose, such as "next page". Elsewhere a double tap counts once. */
  repeatable?: boolean;
}

export function Touchable({
  role = 'button',
  style,
  disabled,
  onPress,
  repeatable,
  ...rest
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      focusable={rest.accessible}
      onPress={repeatable ? () => onPress() : singleTap(onPress)}
      {...rest}
      disabled={disabled}
      style={({ pressed }) => [disabled && styles.disabled, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
