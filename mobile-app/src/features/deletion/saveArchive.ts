import { Directory, File, Paths } from 'expo-file-system';
import { withAccessToken } from '@/lib/api';
import { ApiError } from '@/lib/apiError';
import type { ArchiveRequest } from './archiveRequest';

/** Both platforms give a refusal's status in the error's message, and nothing of its body. */
function explainRefusal(error: Error): never {
  const status = /response has status:? (\d{3})/.exec(error.message)?.[1];
  if (status === '401') throw new ApiError('unauthenticated', 401);
  if (status === '429') throw new ApiError('too_many_exports', 429);
  throw error;
}

function unlessCancelled(error: Error): null {
  if (/cancel/i.test(error.message)) return null;
  throw error;
}

/**
 * Saves to a folder that the person picks, and resolves to false if they pick none. A share sheet would not do:
 * on Android the receiving app reads the file later, when deleting the account may have wiped it.
 */
export async function saveArchive({ url, fileName, signal, onProgress }: ArchiveRequest): Promise<boolean> {
  const folder = await Directory.pickDirectoryAsync().catch(unlessCancelled);
  if (!folder) return false;
  const archive = new File(Paths.cache, fileName);
  try {
    await withAccessToken((token) =>
      File.downloadFileAsync(url, archive, {
        headers: { Authorization: `Bearer ${token}` },
        idempotent: true,
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      }).catch(explainRefusal),
    );
    await archive.copy(folder);
    return true;
  } finally {
    if (archive.exists) archive.delete();
  }
}
