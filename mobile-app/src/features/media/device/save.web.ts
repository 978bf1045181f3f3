import { mediaFileName, type MediaItem } from '@school-family/contract';
import { ApiError } from '@/lib/apiError';
import { absoluteUrl } from '@/lib/server';

export function saveTarget(): 'download' {
  return 'download';
}

/** The browser shows the download itself, and streams it to disk. */
export async function saveToDevice(item: MediaItem): Promise<boolean> {
  const url = new URL(absoluteUrl(item.url), location.href);
  // A page is not told when a download fails, so the link is tried first.
  const { ok, status } = await fetch(url, { method: 'HEAD' });
  if (!ok) throw new ApiError(status === 404 ? 'not_found' : 'unavailable', status);
  url.searchParams.set('download', '1');
  Object.assign(document.createElement('a'), { href: url.href, download: mediaFileName(item) }).click();
  return false;
}
