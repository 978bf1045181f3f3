import AsyncStorage from '@react-native-async-storage/async-storage';
import { deviceFiles } from '@/lib/deviceFiles';
import { acceptsWrites } from '@/lib/deviceStore';

// Android cannot read back a row over 2 MB, and a UTF-16 unit takes up to three bytes. One such row also leaves
// room for drafts in Android's 6 MB database, a limit that Expo Go cannot raise, and in a browser's 5 MB.
const LONGEST_ROW = 600_000;
const IN_FILE = 'file';

/** AsyncStorage for a text of any length: one that outgrows its row moves to a file. */
export const rowOrFile = {
  async getItem(key: string): Promise<string | null> {
    const row = await AsyncStorage.getItem(key);
    return row === IN_FILE ? deviceFiles.readText(key) : row;
  },
  async setItem(key: string, text: string): Promise<void> {
    if (!acceptsWrites()) return;
    if (text.length <= LONGEST_ROW) {
      await Promise.all([AsyncStorage.setItem(key, text), deviceFiles.remove(key)]);
      return;
    }
    await Promise.all([deviceFiles.writeText(key, text), AsyncStorage.setItem(key, IN_FILE)]);
  },
  async removeItem(key: string): Promise<void> {
    await Promise.all([AsyncStorage.removeItem(key), deviceFiles.remove(key)]);
  },
};
