import { restoreLanguage } from '@/features/settings/language';
import { currentSession, restoreSession } from '@/lib/session';
import { loadFaces } from '@/theme/faces';
import { loadScreens } from './screens';

async function restoreDevice(): Promise<void> {
  // If this download fails, sending the number tries it again, and any other screen offers a reload.
  loadScreens().then(
    (screens) => screens.flushSignOuts(),
    () => {},
  );
  await restoreSession();
  const userId = currentSession()?.user.id;
  await Promise.allSettled([
    restoreLanguage(),
    userId && loadScreens().then((screens) => screens.restoreAccount(userId)),
  ]);
}

let restoring: Promise<unknown> | undefined;

export function beginRestoring(): void {
  // An unreadable font or cache must not keep the app from opening.
  restoring ??= Promise.allSettled([loadFaces(), restoreDevice()]);
}

/** Settles once the device's own data is read. After a crash, the next call reads it afresh. */
export async function finishRestoring(): Promise<void> {
  beginRestoring();
  await restoring;
  restoring = undefined;
}
