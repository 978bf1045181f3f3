import { api } from '@school-family/contract';
import { confirm, toast } from '@/components';
import { flushReadOutbox } from '@/features/posts/readOutbox';
import { pushGateway } from '@/features/push/pushGateway';
import { t } from '@/i18n';
import { call } from '@/lib/api';
import { currentSession, endSession } from '@/lib/session';
import { keepSignOut } from '@/lib/signOutOutbox';

const PATIENCE_MS = 5000;

async function tellServer(): Promise<void> {
  await Promise.allSettled([flushReadOutbox(), pushGateway.unregister()]);
  await call(api.signOut);
}

/** Wipes the device even when the server cannot be told; it is then told as soon as it can be reached. */
export async function signOut(): Promise<void> {
  const wasTold = await new Promise<boolean>((resolve) => {
    const timer = setTimeout(resolve, PATIENCE_MS, false);
    void Promise.allSettled([tellServer()]).then(([{ status }]) => {
      clearTimeout(timer);
      resolve(status === 'fulfilled');
    });
  });
  const signOutToken = currentSession()?.tokens.signOutToken;
  if (!wasTold && signOutToken) await Promise.allSettled([keepSignOut(signOutToken)]);
  await endSession();
}

export async function offerToSignOutOthers(message: string): Promise<void> {
  const question = { title: t('auth.others.title'), message, confirmLabel: t('auth.others.confirm') };
  if (!(await confirm({ ...question, icon: 'shield', destructive: true }))) return;
  await call(api.signOutOthers).then(() => toast.success(t('auth.others.done')), toast.error);
}
