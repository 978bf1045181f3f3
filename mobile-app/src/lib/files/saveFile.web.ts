import { withAccessToken } from '../api';
import { ApiError } from '../apiError';
import { apiErrorFrom, http } from '../http';
import { absoluteUrl } from '../server';
import { safeFileName } from './fileNames';
import { untilSilent } from './silence';
import type { DownloadWatch, SaveOutcome, ServerFile } from './types';

/** Long enough for a browser that first asks where to save. */
const BLOB_LIFETIME_MS = 60_000;

/** Browsers refuse to share most kinds of document. */
export const canShareFiles: boolean = false;

function noReply(): never {
  throw new ApiError('network');
}

export function fetchBlob(
  { url, needsSignIn }: Omit<ServerFile, 'name'>,
  watch: DownloadWatch = {},
): Promise<Blob> {
  const download = async (token?: string): Promise<Blob> => {
    const { status, data } = await untilSilent(watch.signal, (signal, heard) =>
      http
        .get<Blob>(url, {
          headers: { Authorization: token && `Bearer ${token}` },
          responseType: 'blob',
          validateStatus: null,
          signal,
          onDownloadProgress({ loaded }) {
            heard();
            watch.onProgress?.(loaded);
          },
        })
        .catch(noReply),
    );
    // A Wi-Fi portal answers 200 with a page of its own.
    if (status === 200 && !data.type.startsWith('text/html')) return data;
    throw apiErrorFrom(status, await new Response(data).json().catch(() => null));
  };
  return needsSignIn ? withAccessToken(download) : download();
}

/** A page is not told when the browser's own download fails, so the link is tried first. */
async function checkedLink(url: string, watch: DownloadWatch): Promise<string> {
  const { status } = await untilSilent(watch.signal, (signal) =>
    http.head(url, { validateStatus: null, signal }).catch(noReply),
  );
  if (status === 200) return absoluteUrl(url);
  throw new ApiError(status === 404 ? 'not_found' : 'unavailable', status);
}

export function handToBrowser(content: string | Blob, name: string): SaveOutcome {
  const href = typeof content === 'string' ? content : URL.createObjectURL(content);
  Object.assign(document.createElement('a'), { href, download: safeFileName(name) }).click();
  if (href !== content) setTimeout(() => URL.revokeObjectURL(href), BLOB_LIFETIME_MS);
  return 'handedOver';
}

export async function saveFile(file: ServerFile, watch: DownloadWatch = {}): Promise<SaveOutcome> {
  // Fetching it here keeps the access token out of any address.
  return handToBrowser(
    await (file.needsSignIn ? fetchBlob(file, watch) : checkedLink(file.url, watch)),
    file.name,
  );
}

export const shareFile = saveFile;

/** A browser keeps no copy. */
export function deleteSharedCopy(): void {}
