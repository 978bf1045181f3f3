import { useEffect, useState, type ReactNode } from 'react';
import { finishRestoring } from './restore';

/** Holds the screens back until the device's own data is read, so that the first one needs no network. */
export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const [ready, setReady] = useState(false);
  useEffect(() => void finishRestoring().then(() => setReady(true)), []);
  return ready && children;
}
