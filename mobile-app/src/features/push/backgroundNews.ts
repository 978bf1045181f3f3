// No push vendor wakes a closed app, so it asks its own server whenever the system lets it run.
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { useEffect } from 'react';
import { useServerMessage } from '@/lib/serverMessages';
import { currentSession } from '@/lib/session';
import { onWipe } from '@/lib/wipe';
import { announceMissedNews, catchUp } from './missedNews';

const TASK = 'fetch-news';
/** The least that Android takes. Both systems may wait much longer. */
const INTERVAL_MINUTES = 15;

onWipe(() => unregisterTaskAsync(TASK));

/** Call it as the bundle loads, since the system may start the app for the task alone and mount no screen. */
export function defineBackgroundNews(restoreDevice: () => Promise<void>): void {
  defineTask(TASK, async () => {
    try {
      if (!currentSession()) await restoreDevice();
      if (currentSession()) await announceMissedNews();
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });
}

export function useBackgroundNews(): void {
  useEffect(() => void registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }), []);
  // What reaches the open app must not be announced again once it is closed.
  useServerMessage(({ type }) => {
    if (type === 'ready' || type === 'push') catchUp(1).catch(() => {});
  });
}
