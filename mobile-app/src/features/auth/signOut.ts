import { api } from '@school-family/contract';
import { confirm, toast } from '@/components';
import { flushReadOutbox } from '@/features/offline/readOutbox';
import { pushGateway } from '@/features/push/pushGateway';
import { t } from '@/i18n';
import { call } from '@/lib/api';
import { endSession } from '@/lib/session';

const PATIENCE_MS = 5000;

async function tellServer(): Promise<void> {
  await Promise.allSettled([flushReadOutbox(), pushGateway.unregister()]);
  await call(api.signOut);
}

/** Wipes the device even when the server cannot be told; the tokens then exist nowhere, and expire unused. */
export async function signOut(): Promise<void> {
  await new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, PATIENCE_MS);
    void Promise.allSettled([tellServer()]).then(() => resolve(clearTimeout(timer)));
  });
  await endSession();
}

export async function offerToSignOutOthers(message: string): Promise<void> {
  const question = { title: t('auth.others.title'), message, confirmLabel: t('auth.others.confirm') };
  if (!(await confirm({ ...question, icon: 'shield', destructive: true }))) return;
  await call(api.signOutOthers).then(() => toast.success(t('auth.others.done')), toast.error);
}
