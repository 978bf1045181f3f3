import { QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';

// Not the app's own query client, which a sign-out empties. Offline, the service worker may have the script.
const scripts = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', staleTime: 'static', gcTime: Infinity, retry: 1 } },
});

interface LazyScript<Module> {
  load: () => Promise<void>;
  useModule: () => Pick<UseQueryResult<Module>, 'data' | 'error' | 'fetchStatus'> & { refetch: () => void };
}

/** A part of the web app that is downloaded when it is needed. */
export function lazyScript<Module>(name: string, queryFn: () => Promise<Module>): LazyScript<Module> {
  const query = { queryKey: [name], queryFn };
  return {
    load: () => scripts.prefetchQuery(query),
    useModule() {
      const { data, error, fetchStatus } = useQuery(query, scripts);
      // After an upgrade the server no longer has this build's scripts, so only a reload can help.
      return { data, error, fetchStatus, refetch: () => location.reload() };
    },
  };
}
