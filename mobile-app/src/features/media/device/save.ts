import { mediaFileName, type MediaItem } from '@school-family/contract';
import { Asset } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { withDownloaded } from '@/lib/files/download';
import { shareFile } from '@/lib/files/saveFile';
import type { SaveOutcome } from '@/lib/files/types';
import { ensurePermission } from '@/lib/permissions';
import { deleteLocalFile } from './localFiles';
import type { LocalFile } from './types';

export type SaveTarget = 'toCameraRoll' | 'toFiles' | 'download';

/** A camera roll holds no sound files, so those go through the share sheet. */
export function saveTarget(item: MediaItem): SaveTarget {
  return item.type === 'audio' ? 'toFiles' : 'toCameraRoll';
}

/** Saves pictures in order, or one sound. `onSaved` hears of each picture, so that a retry can leave it out. */
export async function saveToDevice(
  items: MediaItem[],
  onSaved?: (item: MediaItem) => void,
): Promise<SaveOutcome> {
  const sound = items.find((item) => saveTarget(item) === 'toFiles');
  if (sound) return shareFile({ ...sound, name: mediaFileName(sound) });
  if (!(await ensurePermission('saveMedia'))) return 'cancelled';
  for (const item of items) {
    // Both systems tell a photo from a video by the extension.
    await withDownloaded({ url: item.url, name: mediaFileName(item) }, ({ uri }) => Asset.create(uri));
    onSaved?.(item);
  }
  return 'saved';
}

/** Moves what the in-app camera made to the camera roll. Failing that, it is offered in the share sheet. */
export async function keepCapture({ uri }: LocalFile): Promise<SaveOutcome> {
  const saved = (await ensurePermission('saveMedia')) && (await Asset.create(uri).catch(() => null));
  if (!saved) return shareAsync(uri).then(() => 'shared');
  deleteLocalFile(uri);
  return 'saved';
}
