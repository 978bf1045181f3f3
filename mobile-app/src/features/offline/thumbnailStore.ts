import { Directory, File, Paths } from 'expo-file-system';
import { withDownloaded } from '@/lib/files/download';

function folder(): Directory {
  return new Directory(Paths.cache, 'thumbnails');
}

export const thumbnailStore = {
  available: (): boolean => true,
  list: async (): Promise<string[]> =>
    folder().exists
      ? folder()
          .list()
          .map((file) => file.name)
      : [],
  uri: (mediaId: string): string => new File(folder(), mediaId).uri,
  async save(mediaId: string, url: string): Promise<void> {
    folder().create({ idempotent: true });
    await withDownloaded({ url, name: mediaId }, (file) => file.move(new File(folder(), mediaId)));
  },
  remove: async (mediaId: string): Promise<void> => new File(folder(), mediaId).delete(),
};
