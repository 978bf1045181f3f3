// A phone's bundle holds every screen, so there is nothing to wait for. The web's twin downloads them.
import type { ReactNode } from 'react';
import * as screens from './laterScreens';

export { screens };

export async function loadScreens(): Promise<typeof screens> {
  return screens;
}

export function WithScreens({ children }: { children: () => ReactNode }): ReactNode {
  return children();
}
