import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useClasses } from '@/features/classes/queries';
import { dropOrphanedDrafts } from '@/features/drafts/draftStore';
import { useServerMessage } from '@/lib/serverMessages';
import { keepAppShell } from './appShell';
import { savedPostsQuery } from './cache';
import { evictWhatIsGone, syncThumbnails } from './eviction';
import { keepQueriesSaved } from './persistence';

interface Options {
  enabled: boolean;
  /** From then on, any script that is fetched is saved for offline use too. */
  onAppSaved: () => void;
}

/** Keeps every class's latest posts on the device and up to date, whether or not the class is opened. */
export function useOfflineCopy(userId: string, { enabled, onAppSaved }: Options): void {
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
        onAppSaved();
      },
      () => {},
    );
  }, [enabled, onAppSaved]);

  useServerMessage(({ type }) => {
    if (type === 'ready' || type === 'post_deleted' || type === 'class_updated') void dropOrphanedDrafts();
  });
}
