import { Directory, File, Paths } from 'expo-file-system';
import { withDownloaded } from '@/lib/files/download';
import { deleteSharedCopy } from '@/lib/files/saveFile';
import type { DeviceCopy } from './deviceCopy.types';

const PREFIX = 'document-';
const DETAIL = 'detail.json';

// The cache folder is left out of backups, and is emptied by the wipe.
function folderOf(id: string): Directory {
  return new Directory(Paths.cache, PREFIX + id);
}

export const deviceCopy: DeviceCopy = {
  documentIds: async () =>
    Paths.cache.list().flatMap(({ name }) => (name.startsWith(PREFIX) ? name.slice(PREFIX.length) : [])),
  async readDetail(id) {
    const file = new File(folderOf(id), DETAIL);
    return file.exists ? JSON.parse(await file.text()) : null;
  },
  async writeDetail(detail) {
    folderOf(detail.id).create({ idempotent: true });
    new File(folderOf(detail.id), DETAIL).write(JSON.stringify(detail));
  },
  async page(id, index, url) {
    const file = new File(folderOf(id), `${index}.webp`);
    if (file.exists) return file.uri;
    await withDownloaded({ url, name: file.name }, (download) => {
      folderOf(id).create({ idempotent: true });
      return download.move(file, { overwrite: true });
    });
    return file.uri;
  },
  async remove(id) {
    if (folderOf(id).exists) folderOf(id).delete();
    deleteSharedCopy();
  },
};
