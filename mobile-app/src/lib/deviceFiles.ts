import { File, Paths } from 'expo-file-system';
import { acceptsWrites } from './deviceStore';

// The cache folder is left out of backups, and is emptied by the wipe.
function fileNamed(name: string): File {
  return new File(Paths.cache, `kept-${name}`);
}

/** What is too large for `deviceStore`. It too takes writes only while someone is signed in. */
export const deviceFiles = {
  async writeText(name: string, text: string): Promise<void> {
    if (acceptsWrites()) fileNamed(name).write(text);
  },
  readText: async (name: string): Promise<string | null> =>
    fileNamed(name).exists ? fileNamed(name).text() : null,
  async copyIn(name: string, uri: string): Promise<void> {
    if (acceptsWrites()) new File(uri).copySync(fileNamed(name), { overwrite: true });
  },
  /** The address of a copy, which is the caller's to delete. */
  async copyOut(name: string): Promise<string | null> {
    if (!fileNamed(name).exists) return null;
    const copy = new File(Paths.cache, name);
    await fileNamed(name).copy(copy, { overwrite: true });
    return copy.uri;
  },
  async remove(name: string): Promise<void> {
    if (fileNamed(name).exists) fileNamed(name).delete();
  },
};
