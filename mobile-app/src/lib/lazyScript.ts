import { QueryClient, useQuery } from '@tanstack/react-query';
import { ApiError } from './apiError';
import type { QueryLike } from './queries';

// Not the app's own query client, which a sign-out empties. Offline, the service worker may have the script.
const scripts = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', staleTime: 'static', gcTime: Infinity, retry: 1 } },
});

interface LazyScript<Module> {
  load: () => Promise<Module>;
  useModule: () => QueryLike<Module>;
}

/** A part of the web app that is downloaded when it is needed. */
export function lazyScript<Module>(
  name: string,
  queryFn: () => Promise<Module>,
  { retryOnMount = true } = {},
): LazyScript<Module> {
  const query = { queryKey: [name], queryFn, retryOnMount };
  return {
    load: () => scripts.fetchQuery(query).catch(() => Promise.reject(new ApiError('network'))),
    useModule() {
      const { data, error, isPaused } = useQuery(query, scripts);
      // After an upgrade the server no longer has this build's scripts, so only a reload can help.
      return { data, error, isPaused, refetch: () => location.reload() };
    },
  };
}
