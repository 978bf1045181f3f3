import type { GestureResponderEvent } from 'react-native';
import { doubleTap } from '@/theme';

let last = { pageX: 0, pageY: 0, timestamp: -Infinity };

/**
 * Makes a double tap count once. Its second half would land on whatever the first one brought under the finger:
 * the next child's row, a Send button, the scrim of a dialog.
 */
export function singleTap(onPress: () => unknown): (event?: GestureResponderEvent) => void {
  return (event) => {
    // A keyboard or a screen reader presses with no position.
    if (event?.nativeEvent.pageX) {
      const { pageX, pageY, timestamp } = event.nativeEvent;
      const isNear = Math.hypot(pageX - last.pageX, pageY - last.pageY) < doubleTap.radius;
      if (isNear && timestamp - last.timestamp < doubleTap.withinMs) return;
      last = { pageX, pageY, timestamp };
    }
    onPress();
  };
}
