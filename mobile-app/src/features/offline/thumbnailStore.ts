import { Directory, File, Paths } from 'expo-file-system';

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
    // Android leaves a partial file behind when a download breaks off.
    const download = await File.downloadFileAsync(url, new File(folder(), 'unfinished'), {
      idempotent: true,
    });
    download.rename(mediaId);
  },
  remove: async (mediaId: string): Promise<void> => new File(folder(), mediaId).delete(),
};
