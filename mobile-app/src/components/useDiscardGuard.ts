import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { t } from '@/i18n';
import { confirm } from './Confirm';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    destructive: true,
  });
}

/** Asks before leaving a screen with unsaved text. Call the returned function before navigating after a save. */
export function useDiscardGuard(dirty: boolean, ask = confirmDiscard): () => void {
  const navigation = useNavigation();
  const allowed = useRef(false);
  usePreventRemove(dirty, async ({ data }) => {
    if (allowed.current || (await ask())) navigation.dispatch(data.action);
  });
  return () => {
    allowed.current = true;
  };
}
