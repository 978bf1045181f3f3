// Signing in only in order to delete. Unlike the usual sign-in, it never creates an account.

import { api, formatPhone } from '@school-family/contract';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { AuthFrame } from '@/features/auth/AuthFrame';
import { CodeForm } from '@/features/auth/CodeForm';
import { challengeToken, forgetCode, sentCode } from '@/features/auth/codes';
import { withDestination } from '@/features/auth/destination';
import { Leave } from '@/features/auth/gates';
import { NumberForm } from '@/features/auth/NumberForm';
import { PrivacyLink } from '@/features/auth/PrivacyLink';
import { ensureCodeSent } from '@/features/auth/sendCode';
import { t } from '@/i18n';
import { call } from '@/lib/api';
import { startSession } from '@/lib/session';
import { createStore, useStore } from '@/lib/store';
import { onWipe } from '@/lib/wipe';
import { NoAccount, type UnknownNumber } from './NoAccount';
import { deletionScreen, publicPageUrl } from './screens';

const unknownNumber = createStore<UnknownNumber | null>(null);
const forgetNumber = (): void => unknownNumber.set(null);
onWipe(forgetNumber);

export function FindAccount(): ReactElement {
  const unknown = useStore(unknownNumber);
  if (unknown) return <NoAccount number={unknown} onLeave={forgetNumber} />;
  return (
    <AuthFrame
      title={t('deletion.signIn.title')}
      intro={t('deletion.signIn.hint')}
      onBack={() => (router.canGoBack() ? router.back() : void openURL(publicPageUrl()))}
    >
      <NumberForm
        label={t('auth.number.label')}
        initialPhone={sentCode.get()?.phone}
        submit={ensureCodeSent}
        onSent={() => router.push(deletionScreen('/delete-account-code'))}
      />
      <PrivacyLink />
    </AuthFrame>
  );
}

export function DeletionCodeScreen(): ReactElement | null {
  const sent = useStore(sentCode);
  const [wasSent] = useState(!!sent);
  const start = deletionScreen('/delete-account');
  if (!sent) return wasSent ? null : <Leave to={start} />;

  const { phone } = sent;
  async function verify(code: string): Promise<void> {
    const reply = await call(api.verifyForDeletion, { body: { phone, code } });
    if ('accessToken' in reply) await startSession(reply);
    if ('numberToken' in reply) unknownNumber.set({ ...reply, phone });
    router.dismissTo(start);
    if (!('challengeToken' in reply)) return forgetCode();
    challengeToken.set(reply.challengeToken);
    router.replace(withDestination('/challenge', '/delete-account'));
  }
  return (
    <AuthFrame
      title={t('auth.code.title')}
      intro={t('auth.code.intro', { phone: formatPhone(phone) })}
      onBack={() => router.dismissTo(start)}
    >
      <CodeForm sent={sent} submit={verify} />
    </AuthFrame>
  );
}
