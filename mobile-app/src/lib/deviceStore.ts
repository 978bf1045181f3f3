import AsyncStorage from '@react-native-async-storage/async-storage';

/** Sign-outs that the server has yet to hear of. The wipe spares them. */
export const SIGN_OUTS_KEY = 'sign-outs';

let accepting = false;

/** Writes are taken only while someone is signed in, so that a late autosave cannot outlive a wipe. */
export function acceptWrites(accept: boolean): void {
  accepting = accept;
}

export function acceptsWrites(): boolean {
  return accepting;
}

export const deviceStore = {
  async get<Value>(key: string): Promise<Value | null> {
    return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null');
  },
  async set(key: string, value: unknown): Promise<void> {
    if (accepting) await AsyncStorage.setItem(key, JSON.stringify(value));
  },
  remove: (key: string): Promise<void> => AsyncStorage.removeItem(key),
  keys: async (pattern: RegExp): Promise<string[]> =>
    (await AsyncStorage.getAllKeys()).filter((key) => pattern.test(key)),
};
