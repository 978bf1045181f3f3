import * as SecureStore from 'expo-secure-store';
import { SIGN_OUTS_KEY } from './deviceStore';

// Kept out of backups, so that restoring one on another phone does not sign it in.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export interface Vault {
  read: () => Promise<string | null>;
  write: (value: string) => Promise<void>;
  clear: () => Promise<void>;
}

function vault(key: string): Vault {
  return {
    read: () => SecureStore.getItemAsync(key, options),
    write: (value) => SecureStore.setItemAsync(key, value, options),
    clear: () => SecureStore.deleteItemAsync(key, options),
  };
}

export const tokenVault = vault('tokens');
export const signOutVault = vault(SIGN_OUTS_KEY);

/** Only a browser has other tabs. */
export function onVaultChangedElsewhere(_listener: () => void): void {}
