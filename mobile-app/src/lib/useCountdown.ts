import { useEffect, useState } from 'react';

/** Whole seconds left until a moment. It reads the clock, since timers stop while the app is in the background. */
export function useCountdown(until: number): number {
  const [now, setNow] = useState(Date.now);
  const [counted, setCounted] = useState(until);
  if (counted !== until) {
    setCounted(until);
    setNow(Date.now);
  }
  const running = now < until;
  useEffect(() => {
    if (!running) return;
    const timer = setInterval(() => setNow(Date.now), 1000);
    return () => clearInterval(timer);
  }, [running]);
  return Math.max(0, Math.ceil((until - now) / 1000));
}
