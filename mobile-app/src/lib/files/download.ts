import { Directory, File, Paths } from 'expo-file-system';
import { withAccessToken } from '../api';
import { ApiError, type FailureCode } from '../apiError';
import { newKey } from '../idempotency';
import { absoluteUrl } from '../server';
import { untilSilent } from './silence';
import type { DownloadWatch, ServerFile } from './types';

const refusals: Record<string, FailureCode> = {
  401: 'unauthenticated',
  403: 'forbidden',
  404: 'not_found',
  429: 'rate_limited',
};

/** Both systems give a refusal's status in the error's message, and nothing of its body. */
function explainRefusal(error: Error): never {
  const status = /HTTP (\d{3})/.exec(error.message)?.[1];
  throw status ? new ApiError(refusals[status] ?? 'unavailable', Number(status)) : error;
}

/**
 * Phones only. Downloads into the app's cache, lends the file to `work`, and deletes whatever `work` did not move.
 * It uses a download task, since on Android `File.downloadFileAsync` gives up after 10 silent seconds.
 */
export async function withDownloaded<Result>(
  { url, name, needsSignIn }: ServerFile,
  work: (file: File) => Promise<Result>,
  watch: DownloadWatch = {},
): Promise<Result> {
  const folder = new Directory(Paths.cache, `download-${newKey()}`);
  const file = fileIn(folder, name);
  const download = (token?: string): Promise<unknown> =>
    untilSilent(watch.signal, (signal, heard) =>
      File.createDownloadTask(absoluteUrl(url), file, {
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        signal,
        onProgress({ bytesWritten }) {
          heard();
          watch.onProgress?.(bytesWritten);
        },
      }).downloadAsync(),
    ).catch(explainRefusal);

  folder.create();
  try {
    await (needsSignIn ? withAccessToken(download) : download());
    return await work(file);
  } finally {
    if (folder.exists) folder.delete();
  }
}

/** The library leaves the brackets of a name such as "[안내] 소풍.pdf" unescaped, and Android then refuses the address. */
export function fileIn(folder: Directory, name: string): File {
  return new File(`${folder.uri.replace(/\/$/, '')}/${encodeURIComponent(name)}`);
}
