import { useEffect, useState, type ReactNode } from 'react';
import { restoreQueries } from '@/features/offline/persistence';
import { restoreReadOutbox } from '@/features/offline/readOutbox';
import { restoreThumbnails } from '@/features/offline/thumbnails';
import { restoreLanguage } from '@/features/settings/language';
import { currentSession, followOtherTabs, restoreSession } from '@/lib/session';
import { loadFaces } from '@/theme/faces';

async function restoreAccount(): Promise<void> {
  await restoreSession();
  const userId = currentSession()?.user.id;
  await Promise.allSettled([
    restoreLanguage(),
    ...(userId ? [restoreQueries(userId), restoreReadOutbox(), restoreThumbnails()] : []),
  ]);
}

/** Holds the screens back until the device's own data is read, so that the first one needs no network. */
export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    // An unreadable font or cache must not keep the app from opening.
    void Promise.allSettled([loadFaces(), restoreAccount()]).then(() => setReady(true));
    return followOtherTabs();
  }, []);
  return ready ? children : null;
}
