const KEY = 'tokens';

export const tokenVault = {
  read: async (): Promise<string | null> => localStorage.getItem(KEY),
  write: async (value: string): Promise<void> => localStorage.setItem(KEY, value),
  clear: async (): Promise<void> => localStorage.removeItem(KEY),
};

export function onVaultChangedElsewhere(listener: () => void): () => void {
  const notify = (event: StorageEvent): void => {
    if (event.key === KEY || event.key === null) listener();
  };
  addEventListener('storage', notify);
  return () => removeEventListener('storage', notify);
}
