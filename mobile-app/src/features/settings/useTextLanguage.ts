import { useEffect } from 'react';
import { AppState } from 'react-native';
import { saveAccount } from '@/features/auth/queries';
import { useLanguage } from '@/i18n';
import { useOnline } from '@/lib/network';
import { useMe } from '@/lib/session';

/** Texts come in the account's language, so this keeps it the one that the device in use shows. */
export function useTextLanguage(): void {
  const language = useLanguage();
  const differs = useMe().language !== language;
  const online = useOnline();
  useEffect(() => {
    if (!differs || !online) return;
    const save = (): void => {
      // A failed save is tried again when the app is next in front or online.
      if (AppState.currentState !== 'background') saveAccount({ language }).catch(() => undefined);
    };
    save();
    const subscription = AppState.addEventListener('change', save);
    return () => subscription.remove();
  }, [differs, online, language]);
}
