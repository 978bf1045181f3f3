import { useState } from 'react';
import { useOnline } from './network';

/** The spinner shows for a pull only, not for refetches in the background. */
export function usePullToRefresh(refresh: () => unknown): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [refreshing, setRefreshing] = useState(false);
  // Offline, a fetch waits for the network, and the spinner would never stop.
  const online = useOnline();
  return {
    refreshing: refreshing && online,
    onRefresh() {
      if (!online) return;
      setRefreshing(true);
      void Promise.resolve(refresh()).finally(() => setRefreshing(false));
    },
  };
}
