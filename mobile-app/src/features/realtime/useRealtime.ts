import { api } from '@school-family/contract';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { send } from '@/lib/http';
import { serverAnswers, useHasNetwork } from '@/lib/network';
import { publishServerMessage } from '@/lib/serverMessages';
import { refreshQueries } from './refresh';
import { LiveConnection } from './socket';

// Some networks let requests through and no socket.
const PATIENCE_MS = 3000;
const RECHECK_MS = 4000;
const CHECK_TIMEOUT_MS = 6000;

async function checkServer(): Promise<void> {
  const asked = send(api.getHealth, { timeoutMs: CHECK_TIMEOUT_MS });
  serverAnswers.set(
    await asked.then(
      () => true,
      () => false,
    ),
  );
}

/**
 * Keeps the socket connected, and returns true once it is, or after 3 seconds. Connecting refetches every query,
 * so those that no screen is waiting for should start only then.
 */
export function useRealtime(): boolean {
  const hasNetwork = useHasNetwork();
  const [started, setStarted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setStarted, PATIENCE_MS, true);
    return () => clearTimeout(timer);
  }, []);
  useEffect(() => {
    if (!hasNetwork) return;
    const connection = new LiveConnection(
      (message) => {
        publishServerMessage(message);
        refreshQueries(message);
        setStarted(true);
        serverAnswers.set(true);
      },
      () => void checkServer(),
    );
    serverAnswers.set(true);
    connection.wake();
    const recheck = setInterval(() => {
      if (!serverAnswers.get()) void checkServer().then(() => serverAnswers.get() && connection.hurry());
    }, RECHECK_MS);
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') connection.wake();
    });
    return () => {
      clearInterval(recheck);
      foreground.remove();
      connection.stop();
    };
  }, [hasNetwork]);
  return started;
}
