import { doubleTap } from '@/theme';

/**
 * Makes a double tap count once, by covering the spot for a moment. Ignoring the second press would not do in a
 * browser, which would still follow a link, focus a field or zoom.
 */
export function singleTap(onPress: () => unknown): (event: { nativeEvent: MouseEvent }) => void {
  return ({ nativeEvent: { detail: clicks, clientX, clientY } }) => {
    // A press by keyboard counts no clicks.
    if (clicks > 0) {
      const { radius, withinMs } = doubleTap;
      const cover = document.body.appendChild(document.createElement('div'));
      cover.style.cssText = `position: fixed; z-index: 10000; touch-action: manipulation; border-radius: 50%;
        left: ${clientX - radius}px; top: ${clientY - radius}px; padding: ${radius}px`;
      // Leaves the focus where the first tap put it.
      cover.onmousedown = (press) => press.preventDefault();
      setTimeout(() => cover.remove(), withinMs);
    }
    onPress();
  };
}
