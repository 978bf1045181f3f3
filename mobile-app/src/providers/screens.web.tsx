import type { ReactNode } from 'react';
import { QueryState, Screen } from '@/components';
import { lazyScript } from '@/lib/lazyScript';
import type * as Screens from './laterScreens';

/** Unset until its script has arrived, so use it inside `WithScreens` only. */
export let screens: typeof Screens;

// A launch that failed to get the script has not read the device's data either, so only a reload may try again.
const script = lazyScript('screens', async () => (screens = await import('./laterScreens')), {
  retryOnMount: false,
});

export const loadScreens = script.load;

export function WithScreens({ children }: { children: () => ReactNode }): ReactNode {
  const query = script.useModule();
  if (query.data) return children();
  return (
    <Screen>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
