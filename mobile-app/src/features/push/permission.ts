import { useEffect } from 'react';
import { AppState } from 'react-native';
import { createStore, useStore } from '@/lib/store';
import { display } from './display';
import type { DisplayPermission } from './display.types';

const permission = createStore<DisplayPermission | undefined>(undefined);

export async function askToNotify(): Promise<void> {
  permission.set(await display.ask());
}

/** Looks again whenever the app returns, as it does from the system's settings. */
export function useNotificationPermission(): DisplayPermission | undefined {
  useEffect(() => {
    const check = (): void => void display.permission().then(permission.set);
    check();
    const foreground = AppState.addEventListener('change', check);
    return () => foreground.remove();
  }, []);
  return useStore(permission);
}
