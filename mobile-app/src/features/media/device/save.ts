import { mediaFileName, type MediaItem } from '@school-family/contract';
import { File, Paths } from 'expo-file-system';
import { Asset } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { ensurePermission } from '@/lib/permissions';
import { absoluteUrl } from '@/lib/server';
import { deleteLocalFile } from './localFiles';

export type SaveTarget = 'toCameraRoll' | 'toFiles' | 'download';

/** A camera roll holds no sound files, so those go through the share sheet. */
export function saveTarget(item: MediaItem): SaveTarget {
  return item.type === 'audio' ? 'toFiles' : 'toCameraRoll';
}

/** Resolves to true when the item is now in the camera roll. */
export async function saveToDevice(item: MediaItem): Promise<boolean> {
  const toCameraRoll = saveTarget(item) === 'toCameraRoll';
  if (toCameraRoll && !(await ensurePermission('saveMedia'))) return false;

  // Both systems tell a photo from a video by the extension.
  const copy = new File(Paths.cache, mediaFileName(item));
  try {
    await File.downloadFileAsync(absoluteUrl(item.url), copy, { idempotent: true });
    if (toCameraRoll) await Asset.create(copy.uri);
    else await shareAsync(copy.uri, { mimeType: item.mimeType });
    return toCameraRoll;
  } finally {
    // On Android the receiving app reads a shared file after the sheet has closed.
    if (toCameraRoll) deleteLocalFile(copy.uri);
  }
}
