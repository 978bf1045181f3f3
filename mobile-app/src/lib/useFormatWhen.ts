import { useSyncExternalStore } from 'react';
import { formatWhen } from '@/i18n/dates';

const TICK_MS = 30_000;

function onTick(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_MS);
  return () => clearInterval(timer);
}

/** `formatWhen` for a time that stays on screen: the component renders again, so that "just now" ages. */
export function useFormatWhen(): typeof formatWhen {
  useSyncExternalStore(onTick, () => Math.floor(Date.now() / TICK_MS));
  return formatWhen;
}
