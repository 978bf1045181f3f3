import { upgradeDrafts } from '@/features/drafts/upgrade';
import { restoreQueries } from '@/features/offline/persistence';
import { restoreThumbnails } from '@/features/offline/thumbnails';
import { restoreReadOutbox } from '@/features/posts/readOutbox';

export async function restoreAccount(userId: string): Promise<void> {
  await Promise.allSettled([
    restoreQueries(userId),
    restoreReadOutbox(),
    restoreThumbnails(),
    upgradeDrafts(),
  ]);
}
