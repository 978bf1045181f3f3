import { IsRestoringProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { IsLaunching } from '@/components';
import { useIdle } from '@/lib/useIdle';
import { finishRestoring } from './restore';

/** Queries wait until the first screen is drawn, because the first request builds all of the contract's schemas. */
function FirstScreenFirst({ children }: { children: ReactNode }): ReactElement {
  const isLaunching = !useIdle();
  return (
    <IsRestoringProvider value={isLaunching}>
      <IsLaunching value={isLaunching}>{children}</IsLaunching>
    </IsRestoringProvider>
  );
}

/** Holds the screens back until the device's own data is read, so that the first one needs no network. */
export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const [ready, setReady] = useState(false);
  useEffect(() => void finishRestoring().then(() => setReady(true)), []);
  return ready && <FirstScreenFirst>{children}</FirstScreenFirst>;
}
