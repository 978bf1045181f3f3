import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useClasses } from '@/features/classes/queries';
import { prefetchViewer } from '@/features/navigation/LazyViewer';
import { useServerMessage } from '@/lib/serverMessages';
import { keepAppShell } from './appShell';
import { evictWhatIsGone, syncThumbnails } from './eviction';
import { keepQueriesSaved } from './persistence';
import { flushReadOutbox } from './readOutbox';
import { savedPostsQuery } from './savedPosts';
import { dropOrphanedWork } from './unsent';

/** Keeps every class's latest posts on the device and up to date, whether or not the class is opened. */
export function useOfflineCopy(userId: string, { enabled }: { enabled: boolean }): void {
  const { data: classes = [] } = useClasses();
  useQueries({ queries: classes.map(({ id }) => ({ ...savedPostsQuery(id), enabled })) });

  useEffect(() => keepQueriesSaved(userId), [userId]);
  useEffect(evictWhatIsGone, []);
  useEffect(() => {
    if (!enabled) return;
    // It fails without a network, when the copy from an earlier launch is in use.
    void keepAppShell().then(
      () => {
        syncThumbnails();
        prefetchViewer();
      },
      () => {},
    );
  }, [enabled]);

  useServerMessage(({ type }) => {
    if (type === 'ready' || type === 'pong') void flushReadOutbox();
    if (type === 'ready' || type === 'post_deleted' || type === 'class_updated') void dropOrphanedWork();
  });
}
