import { api } from '@school-family/contract';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { send } from './http';
import { createStore, useStore } from './store';
import { onWipe } from './wipe';

const CHECK_TIMEOUT_MS = 6000;

export const serverAnswers = createStore(true);
onWipe(() => serverAnswers.set(true));

export async function checkServer(): Promise<void> {
  const asked = send(api.getHealth, { timeoutMs: CHECK_TIMEOUT_MS });
  serverAnswers.set(
    await asked.then(
      () => true,
      () => false,
    ),
  );
}

export function useHasNetwork(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** False with no network, and also when the network is up but the server is down. */
export function useOnline(): boolean {
  const hasNetwork = useHasNetwork();
  return useStore(serverAnswers) && hasNetwork;
}
