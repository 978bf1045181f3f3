import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { DeskControls } from './useDeskControls';

const WHEEL_PER_DOUBLING = 150;
const pagesByKey: Record<string, number> = { ArrowLeft: -1, PageUp: -1, ArrowRight: 1, PageDown: 1 };

export function useDeskControls({ zoomBy, moveBy, turnBy }: DeskControls): void {
  const onWheel = useEffectEvent((event: WheelEvent) => {
    event.preventDefault();
    // A pinch on a trackpad arrives as the wheel with Ctrl held.
    if (event.ctrlKey) zoomBy(2 ** (-event.deltaY / WHEEL_PER_DOUBLING));
    else moveBy(-event.deltaX, -event.deltaY);
  });
  const onKey = useEffectEvent(({ key, altKey }: KeyboardEvent) => {
    if (!altKey && pagesByKey[key]) turnBy(pagesByKey[key]);
  });

  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return undefined;
    const listening = new AbortController();
    const { signal } = listening;
    addEventListener('wheel', (event) => onWheel(event), { signal, passive: false });
    addEventListener('keydown', (event) => onKey(event), { signal });
    return () => listening.abort();
  }, [focused]);
}
