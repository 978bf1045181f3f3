import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState, Screen } from '@/components';

/** Metro's form of `import()` that fetches a script and does not run it. */
declare function __prefetchImport(module: string): void;

/** So that the service worker has the viewer for offline use. */
export function prefetchViewer(): void {
  __prefetchImport('@/features/media/viewer/ViewerScreen');
}

/** The viewer's gesture and animation libraries are a quarter of the script, so a browser runs them on first use. */
export function LazyViewer(): ReactElement {
  const { t } = useTranslation();
  const script = useQuery({
    queryKey: ['viewer-script'],
    queryFn: async () => (await import('@/features/media/viewer/ViewerScreen')).ViewerScreen,
    // The service worker may have it.
    networkMode: 'offlineFirst',
    staleTime: 'static',
  });
  if (script.data) return <script.data />;
  return (
    <Screen title={t('common.appName')}>
      <QueryState query={script}>{() => null}</QueryState>
    </Screen>
  );
}
