import { startTransition, useState } from 'react';

const AHEAD = 300;

/** Props for a FlashList: it draws only the rows in view before its first paint, and those just beyond after it. */
export function useRowsInViewFirst(): { drawDistance: number; onLoad: () => void } {
  const [drawDistance, setDrawDistance] = useState(0);
  return { drawDistance, onLoad: () => startTransition(() => setDrawDistance(AHEAD)) };
}
