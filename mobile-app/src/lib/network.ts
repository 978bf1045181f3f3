import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { createStore, useStore } from './store';
import { onWipe } from './wipe';

export const serverAnswers = createStore(true);
onWipe(() => serverAnswers.set(true));

export function useHasNetwork(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** False with no network, and also when the network is up but the server is down. */
export function useOnline(): boolean {
  const hasNetwork = useHasNetwork();
  return useStore(serverAnswers) && hasNetwork;
}
