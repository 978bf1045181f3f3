import type { Upload } from '@school-family/contract';
import { ApiError } from '@/lib/apiError';
import { localFileSize } from './device/localFiles';
import type { LocalFile } from './device/types';
import type { UploadEntry } from './upload/uploadQueue';
import { useUploadQueue, type UploadStatus } from './upload/useUploadQueue';

export interface SingleUpload extends UploadStatus {
  /** The same file again carries on where it stopped. Another file replaces it, and deletes its local copy. */
  start(file: Omit<LocalFile, 'sizeBytes'>): Promise<Upload>;
}

export function useUpload(): SingleUpload {
  const { queue, uploading, progress } = useUploadQueue();

  async function start(file: Omit<LocalFile, 'sizeBytes'>): Promise<Upload> {
    const sizeBytes = await localFileSize(file.uri);
    const isThisFile = (upload: UploadEntry): boolean => upload.file?.uri === file.uri;
    const current = queue.uploads.get().find(isThisFile);
    if (current) {
      queue.retry(current.key);
    } else {
      for (const { key } of queue.uploads.get()) queue.remove(key);
      queue.add([{ ...file, sizeBytes }]);
    }
    const state = (await queue.settle()).find(isThisFile)?.state;
    if (state?.status === 'done') return state.media;
    throw state?.status === 'failed' ? state.error : new ApiError('media_not_ready', 409);
  }

  return { start, uploading, progress };
}
