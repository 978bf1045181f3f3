import { useEffect, useId, type ReactElement } from 'react';
import { createStore, useStore } from '@/lib/store';
import { CurrentQuestion } from './Confirm';
import { CurrentToast } from './Toast';

const hosts = createStore<string[]>([]);

/**
 * Shows toasts and confirmations. The root has one and so does each sheet, because nothing outside a native
 * modal can appear above it. Only the newest draws.
 */
export function Overlays(): ReactElement | null {
  const id = useId();
  useEffect(() => {
    hosts.set([...hosts.get(), id]);
    return () => hosts.set(hosts.get().filter((host) => host !== id));
  }, [id]);

  if (useStore(hosts).at(-1) !== id) return null;
  return (
    <>
      <CurrentToast />
      <CurrentQuestion />
    </>
  );
}
