import { SIGN_OUTS_KEY } from './deviceStore';
import type { Vault } from './tokenVault';

const KEY = 'tokens';

function vault(key: string): Vault {
  return {
    read: async () => localStorage.getItem(key),
    write: async (value) => localStorage.setItem(key, value),
    clear: async () => localStorage.removeItem(key),
  };
}

export const tokenVault = vault(KEY);
export const signOutVault = vault(SIGN_OUTS_KEY);

export function onVaultChangedElsewhere(listener: () => void): void {
  addEventListener('storage', ({ key }) => {
    if (key === KEY || key === null) listener();
  });
  // A page that the Back button brings out of the browser's cache may have missed that event.
  addEventListener('pageshow', ({ persisted }) => {
    if (persisted) listener();
  });
}
