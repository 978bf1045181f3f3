import { Directory, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fileIn, withDownloaded } from './download';
import { safeFileName, unusedFileName } from './fileNames';
import type { DownloadWatch, SaveOutcome, ServerFile } from './types';

export const canShareFiles: boolean = true;

function unlessCancelled(error: Error): null {
  if (/cancel/i.test(error.message)) return null;
  throw error;
}

/** Saves into a folder that the person picks. */
export async function saveFile(file: ServerFile, watch?: DownloadWatch): Promise<SaveOutcome> {
  const folder = await Directory.pickDirectoryAsync().catch(unlessCancelled);
  if (!folder) return 'cancelled';
  const taken = folder.list().map((entry) => entry.name);
  const name = unusedFileName(safeFileName(file.name), taken);
  await withDownloaded({ ...file, name }, (copy) => copy.copy(folder), watch);
  return 'saved';
}

/** On Android the receiving app reads a shared file after the sheet has closed, so the copy outlives the sheet. */
function sharedFolder(): Directory {
  return new Directory(Paths.cache, 'shared');
}

export function deleteSharedCopy(): void {
  if (sharedFolder().exists) sharedFolder().delete();
}

export async function shareFile(file: ServerFile): Promise<SaveOutcome> {
  const name = safeFileName(file.name);
  deleteSharedCopy();
  sharedFolder().create();
  const shared = fileIn(sharedFolder(), name);
  await withDownloaded({ ...file, name }, (copy) => copy.move(shared));
  await shareAsync(shared.uri, { mimeType: file.mimeType });
  return 'shared';
}
