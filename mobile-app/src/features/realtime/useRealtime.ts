import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useOnline } from '@/lib/network';
import { publishServerMessage } from '@/lib/serverMessages';
import { useIdle } from '@/lib/useIdle';
import { refreshQueries } from './refresh';
import { LiveConnection } from './socket';

// Some networks let requests through and no socket.
const PATIENCE_MS = 3000;

/**
 * Connects once the first screen is drawn. Connecting refetches everything, so a query that no screen waits for
 * would run twice if it started before this returns true.
 */
export function useRealtime(): boolean {
  const online = useOnline();
  const drawn = useIdle();
  const [started, setStarted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setStarted, PATIENCE_MS, true);
    return () => clearTimeout(timer);
  }, []);
  useEffect(() => {
    if (!online || !drawn) return;
    const connection = new LiveConnection((message) => {
      publishServerMessage(message);
      refreshQueries(message);
      setStarted(true);
    });
    connection.wake();
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') connection.wake();
    });
    return () => {
      foreground.remove();
      connection.stop();
    };
  }, [online, drawn]);
  return started;
}
