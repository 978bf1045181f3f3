import * as SecureStore from 'expo-secure-store';

const KEY = 'tokens';
// Kept out of backups, so that restoring one on another phone does not sign it in.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY, options),
  write: (value: string): Promise<void> => SecureStore.setItemAsync(KEY, value, options),
  clear: (): Promise<void> => SecureStore.deleteItemAsync(KEY, options),
};

/** Only a browser has other tabs. */
export function onVaultChangedElsewhere(_listener: () => void): () => void {
  return () => {};
}
