import type { MouseEvent, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { unstable_createElement as createElement } from 'react-native-web';
import { opacity } from '@/theme';
import { singleTap } from './singleTap.web';
import type { TouchableProps } from './Touchable';

function endsSelecting({ currentTarget }: MouseEvent): boolean {
  const selection = getSelection();
  return selection?.type === 'Range' && currentTarget.contains(selection.anchorNode);
}

/**
 * The browser's own button, which answers Enter and Space as a link, tab or checkbox too. Pressable does not, and it
 * renders again at each hover, focus, press and release.
 */
export function Touchable(props: TouchableProps): ReactElement {
  const {
    role = 'button',
    accessible = true,
    accessibilityHint,
    style,
    disabled,
    onPress,
    repeatable,
    ...rest
  } = props;
  return createElement('button', {
    ...rest,
    role,
    'aria-description': accessibilityHint,
    'aria-disabled': disabled,
    tabIndex: accessible ? 0 : -1,
    onClick(event: MouseEvent) {
      event.stopPropagation();
      if (role === 'article' && endsSelecting(event)) return;
      if (repeatable) onPress();
      else singleTap(onPress)(event);
    },
    style: [disabled ? styles.disabled : styles.enabled, style],
  });
}

// public/index.html lays the button out as a View, and applies this while it is held.
const pressed = { '--pressed-opacity': String(opacity.pressed) };

const styles = StyleSheet.create({
  enabled: { ...pressed, cursor: 'pointer' },
  disabled: { opacity: opacity.disabled },
});
