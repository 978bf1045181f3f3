import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ViewerWaiting } from './ViewerFrame';

/** Metro's form of `import()` that fetches a script and does not run it. */
declare function __prefetchImport(module: string): void;

/** So that the service worker has the viewer for offline use. */
export function prefetchViewer(): void {
  __prefetchImport('./ViewerScreen');
}

/** The viewer's gesture and animation libraries are a quarter of the script, so a browser runs them on first use. */
export function LazyViewer(): ReactElement {
  const script = useQuery({
    queryKey: ['viewer-script'],
    queryFn: async () => (await import('./ViewerScreen')).ViewerScreen,
    // The service worker may have it.
    networkMode: 'offlineFirst',
    staleTime: 'static',
  });
  return script.data ? <script.data /> : <ViewerWaiting query={script} />;
}
