import type { ComponentProps, ReactElement } from 'react';
import { Grow, QueryState } from '@/components';
import { lazyScript } from '@/lib/lazyScript';
import type { Stage } from './Stage';
import type { Viewable } from './usePagerGestures';

const script = lazyScript('stage', () => import('./Stage'));

/** Downloads the script early, so that the service worker has it for offline use. */
export function prefetchStage(): void {
  script.load().catch(() => {});
}

/** The gesture and animation libraries are a quarter of the app, so a browser downloads them apart. */
export function LazyStage<Item extends Viewable>(props: ComponentProps<typeof Stage<Item>>): ReactElement {
  return (
    <Grow>
      <QueryState query={script.useModule()}>{(module) => <module.Stage {...props} />}</QueryState>
    </Grow>
  );
}
