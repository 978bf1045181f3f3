import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { t } from '@/i18n';
import { askBeforeUnload } from '@/lib/unload';
import { confirm } from './Confirm';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    destructive: true,
  });
}

/**
 * Asks before leaving a screen with unsaved work. Call the returned function before navigating after a save.
 * Work that is kept on the device outlasts a reload, and gives `askToDropDraft` in place of the usual question.
 */
export function useDiscardGuard(dirty: boolean, askToDropDraft?: () => Promise<boolean>): () => void {
  const ask = askToDropDraft ?? confirmDiscard;
  const isLostOnReload = dirty && !askToDropDraft;
  useEffect(() => (isLostOnReload ? askBeforeUnload() : undefined), [isLostOnReload]);
  const navigation = useNavigation();
  const allowed = useRef(false);
  usePreventRemove(dirty, async ({ data }) => {
    if (allowed.current || (await ask())) navigation.dispatch(data.action);
  });
  return () => {
    allowed.current = true;
  };
}
