import { useDeferredValue, type ReactNode } from 'react';

/**
 * Mounts its children in a background render, so that what is around them answers a tap first.
 * Inside another such render it does not wait again.
 */
export function AfterPaint({ children, until }: { children: ReactNode; until?: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : until;
}
