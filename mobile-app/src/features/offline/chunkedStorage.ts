import AsyncStorage from '@react-native-async-storage/async-storage';
import { acceptsWrites } from '@/lib/deviceStore';

// Android cannot read back a row over 2 MB, and a UTF-16 unit takes up to three bytes.
const ROW_LENGTH = 400_000;
// Whole code points: half of an emoji does not survive the trip to SQLite.
function split(text: string): string[] {
  const rows = [];
  for (let start = 0; start < text.length;) {
    const cut = start + ROW_LENGTH;
    const end = (text.codePointAt(cut - 1) ?? 0) > 0xffff ? cut + 1 : cut;
    rows.push(text.slice(start, end));
    start = end;
  }
  return rows;
}

/** The longest text that is kept: under Android's 6 MB database and Safari's 5 MB, with room for drafts. */
export const STORAGE_BUDGET = 4 * ROW_LENGTH;

function rowKeys(key: string): string[] {
  return Array.from({ length: STORAGE_BUDGET / ROW_LENGTH }, (_, row) => `${key}:${row}`);
}

/** One long text as a fixed set of rows, written in one transaction. */
export const chunkedStorage = {
  async getItem(key: string): Promise<string | null> {
    const rows = new Map(await AsyncStorage.multiGet(rowKeys(key)));
    return (
      rowKeys(key)
        .map((row) => rows.get(row) ?? '')
        .join('') || null
    );
  },
  async setItem(key: string, text: string): Promise<void> {
    if (!acceptsWrites()) return;
    const rows = split(text);
    await AsyncStorage.multiSet(rowKeys(key).map((row, index) => [row, rows[index] ?? '']));
  },
  removeItem: (key: string): Promise<void> => AsyncStorage.multiRemove(rowKeys(key)),
};
