import { mediaFileName, type MediaItem } from '@school-family/contract';
import { confirm } from '@/components';
import { t } from '@/i18n';
import { fetchBlob, handToBrowser, saveFile } from '@/lib/files/saveFile.web';
import type { SaveOutcome } from '@/lib/files/types';
import type { LocalFile } from './types';

/** Chrome drops downloads that start faster than ten a second. */
const DOWNLOAD_GAP_MS = 200;

export function saveTarget(): 'download' {
  return 'download';
}

/** An iPhone's browsers take one download for each tap. Their share sheet takes all, and has "Save Images". */
function savesManyBySharing(): boolean {
  return navigator.vendor.startsWith('Apple') && navigator.maxTouchPoints > 0 && 'canShare' in navigator;
}

async function share(items: MediaItem[]): Promise<SaveOutcome> {
  const files = await Promise.all(
    items.map(
      async (item) => new File([await fetchBlob(item)], mediaFileName(item), { type: item.mimeType }),
    ),
  );
  // The sheet opens only straight after a tap, and the first tap is long past.
  const agreed = await confirm({
    icon: 'download',
    title: t('media.save.ready', { number: files.length }),
    message: t('media.save.readyHint'),
    confirmLabel: t('common.continue'),
  });
  if (!agreed) return 'cancelled';
  await navigator.share({ files }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return 'shared';
}

export async function saveToDevice(items: MediaItem[]): Promise<SaveOutcome> {
  if (items.length > 1 && savesManyBySharing()) return share(items);
  for (const item of items) {
    if (item !== items[0]) await new Promise((resume) => setTimeout(resume, DOWNLOAD_GAP_MS));
    await saveFile({ url: `${item.url}&download=1`, name: mediaFileName(item) });
  }
  return 'handedOver';
}

export async function keepCapture({ uri, name }: LocalFile): Promise<SaveOutcome> {
  return handToBrowser(uri, name ?? '');
}
