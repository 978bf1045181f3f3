import { upgradeDrafts } from '@/features/drafts/upgrade';
import { restoreQueries } from '@/features/offline/persistence';
import { restoreReadOutbox } from '@/features/posts/readOutbox';
import { restoreThumbnails } from '@/features/offline/thumbnails';
import { restoreLanguage } from '@/features/settings/language';
import { currentSession, restoreSession } from '@/lib/session';
import { loadFaces } from '@/theme/faces';
import { loadScreens } from './screens';

async function restoreAccount(): Promise<void> {
  await restoreSession();
  const userId = currentSession()?.user.id;
  await Promise.allSettled([
    restoreLanguage(),
    ...(userId
      ? [loadScreens(), restoreQueries(userId), restoreReadOutbox(), restoreThumbnails(), upgradeDrafts()]
      : []),
  ]);
}

let restoring: Promise<unknown> | undefined;

export function beginRestoring(): void {
  // An unreadable font or cache must not keep the app from opening.
  restoring ??= Promise.allSettled([loadFaces(), restoreAccount()]);
}

/** Settles once the device's own data is read. After a crash, the next call reads it afresh. */
export async function finishRestoring(): Promise<void> {
  beginRestoring();
  await restoring;
  restoring = undefined;
}
