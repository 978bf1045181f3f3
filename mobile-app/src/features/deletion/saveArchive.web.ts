import { withAccessToken } from '@/lib/api';
import { apiErrorFrom } from '@/lib/apiError';
import { http } from '@/lib/http';
import type { ArchiveRequest } from './archiveRequest';

/** Long enough for a browser that first asks where to save. */
const LINK_LIFETIME_MS = 60_000;

/**
 * Fetched by the page, which keeps the token out of the address and tells the page when all of it has come.
 * Browsers hold a large Blob on disk.
 */
export async function saveArchive({ url, fileName, signal, onProgress }: ArchiveRequest): Promise<boolean> {
  const archive = await withAccessToken(async (token) => {
    const { status, data } = await http.get<Blob>(url, {
      headers: { Authorization: `Bearer ${token}` },
      responseType: 'blob',
      validateStatus: null,
      signal,
      onDownloadProgress: ({ loaded }) => onProgress(loaded),
    });
    if (status === 200 && data.type === 'application/zip') return data;
    throw apiErrorFrom(status, await new Response(data).json().catch(() => null));
  });
  const href = URL.createObjectURL(archive);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), LINK_LIFETIME_MS);
  return true;
}
