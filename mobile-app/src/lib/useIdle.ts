import { useEffect, useState } from 'react';

const LONGEST_WAIT_MS = 2000;

/** False until the app first has nothing to draw after this component has mounted. */
export function useIdle(): boolean {
  // Safari cannot tell.
  const [idle, setIdle] = useState(typeof requestIdleCallback === 'undefined');
  useEffect(() => {
    if (idle) return;
    const request = requestIdleCallback(() => setIdle(true), { timeout: LONGEST_WAIT_MS });
    return () => cancelIdleCallback(request);
  }, [idle]);
  return idle;
}
