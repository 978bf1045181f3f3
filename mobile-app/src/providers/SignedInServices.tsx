import { useEffect, useLayoutEffect } from 'react';
import { useAccountRefresh } from '@/features/auth/queries';
import { evictGoneDocuments } from '@/features/documents/cache';
import { recoverPicks } from '@/features/media/recovered';
import { useOfflineCopy } from '@/features/offline/useOfflineCopy';
import { followPosts } from '@/features/posts/live';
import { usePushes } from '@/features/inbox/usePushes';
import { useBackgroundNews } from '@/features/push/backgroundNews';
import { useRealtime } from '@/features/realtime/useRealtime';
import { useTextLanguage } from '@/features/settings/useTextLanguage';
import { prefetchStage } from '@/features/viewer/LazyStage';
import { useServerMessage } from '@/lib/serverMessages';
import { flushSignOuts } from '@/lib/signOutOutbox';
import { loadTextFaces } from '@/theme/faces';

/** All that runs behind the screens while someone is signed in. */
export function SignedInServices({ userId }: { userId: string }): null {
  useLayoutEffect(loadTextFaces, []);
  const enabled = useRealtime();
  useAccountRefresh({ enabled });
  useOfflineCopy(userId, { enabled, onAppSaved: prefetchStage });
  useServerMessage(followPosts);
  usePushes();
  useBackgroundNews();
  useEffect(evictGoneDocuments, []);
  useEffect(() => void recoverPicks(), []);
  useEffect(() => void flushSignOuts(), []);
  useTextLanguage();
  return null;
}
