import { createContext, use, useDeferredValue, type ReactNode } from 'react';

/** A launch has no tap to answer, so its screen is drawn once, whole. */
export const IsLaunching = createContext(false);

/** False in a component's first render, and true in a background render after it. Inside such a render, true at once. */
export function usePainted(): boolean {
  return useDeferredValue(true, use(IsLaunching));
}

/** Holds its children back, so that what is around them answers a tap first. */
export function AfterPaint({ children }: { children: ReactNode }): ReactNode {
  return usePainted() && children;
}
