import type { Upload } from '@school-family/contract';
import { useEffect, useState } from 'react';
import { useStore } from '@/lib/store';
import { onWipe } from '@/lib/wipe';
import { uploadProgress } from './uploadMachine';
import { isPending, UploadQueue, type UploadEntry } from './uploadQueue';

export interface UploadStatus {
  uploading: boolean;
  /** From 0 to 1, by bytes. */
  progress: number;
}

function overallProgress(uploads: UploadEntry[]): number {
  const total = uploads.reduce((sum, { file }) => sum + (file?.sizeBytes ?? 0), 0);
  const sent = uploads.reduce(
    (sum, { file, state }) => sum + (file?.sizeBytes ?? 0) * uploadProgress(state),
    0,
  );
  return total > 0 ? sent / total : 0;
}

/** A queue that ends with its screen, or with the sign-in. */
export function useUploadQueue(
  existing?: Upload[],
): UploadStatus & { queue: UploadQueue; uploads: UploadEntry[] } {
  const [queue] = useState(() => new UploadQueue(existing));
  useEffect(() => {
    const stopWatching = onWipe(() => queue.clear());
    return () => {
      stopWatching();
      queue.clear();
    };
  }, [queue]);
  const uploads = useStore(queue.uploads);
  return { queue, uploads, uploading: uploads.some(isPending), progress: overallProgress(uploads) };
}
