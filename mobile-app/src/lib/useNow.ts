import { useEffect, useState } from 'react';

const TICK_MS = 30_000;

/** The time, to within half a minute. The component renders again as it passes. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
