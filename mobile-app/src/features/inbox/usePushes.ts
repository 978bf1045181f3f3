import { notification } from '@school-family/contract';
import { useEffect, useRef } from 'react';
import { toast } from '@/components';
import { openPush } from './open';
import { t } from '@/i18n';
import { deviceStore } from '@/lib/deviceStore';
import { newKey } from '@/lib/idempotency';
import { useServerMessage } from '@/lib/serverMessages';
import { display } from '@/features/push/display';
import { askToNotify } from '@/features/push/permission';
import { pushGateway, type Push } from '@/features/push/pushGateway';

const TOKEN_KEY = 'device-token';

async function registerDevice(): Promise<void> {
  let token = await deviceStore.get<string>(TOKEN_KEY);
  if (!token) {
    token = newKey();
    await deviceStore.set(TOKEN_KEY, token);
    if (display.asksAtSignIn) void askToNotify();
  }
  await pushGateway.register(token);
}

/** The text depends on the kind alone, so a lock screen shows no name, title or medicine. */
async function announce(push: Push): Promise<void> {
  const text = t(`inbox.push.${push.kind}`);
  const shown = await display.show(push, text).catch(() => false);
  if (!shown) toast.info(text, () => void openPush(push));
}

export function usePushes(): void {
  const registered = useRef(false);
  useServerMessage(({ type }) => {
    if (type !== 'ready' || registered.current) return;
    registered.current = true;
    registerDevice().catch(() => (registered.current = false));
  });

  useEffect(() => pushGateway.onReceive((push) => void announce(push)), []);
  useEffect(
    () =>
      display.onTap((payload) => {
        const push = notification.pick({ kind: true, targetId: true }).safeParse(payload).data;
        if (push) void openPush(push);
      }),
    [],
  );
}
