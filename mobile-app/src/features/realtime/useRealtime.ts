import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useOnline } from '@/lib/network';
import { publishServerMessage } from '@/lib/serverMessages';
import { refreshQueries } from './refresh';
import { LiveConnection } from './socket';

export function useRealtime(): void {
  const online = useOnline();
  useEffect(() => {
    if (!online) return;
    const connection = new LiveConnection((message) => {
      publishServerMessage(message);
      refreshQueries(message);
    });
    connection.wake();
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') connection.wake();
    });
    return () => {
      foreground.remove();
      connection.stop();
    };
  }, [online]);
}
