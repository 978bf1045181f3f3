import { api, formatPhone } from '@school-family/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { t } from '@/i18n';
import { call } from '@/lib/api';
import { startSession } from '@/lib/session';
import { useStore } from '@/lib/store';
import { AuthFrame } from './AuthFrame';
import { CodeForm } from './CodeForm';
import { challengeToken, forgetCode, markCodeSpent, sentCode } from './codes';
import { useDestination, withDestination } from './destination';
import { Leave } from './gates';

export function CodeScreen(): ReactElement {
  const next = useDestination();
  const sent = useStore(sentCode);
  const signIn = withDestination('/sign-in', next);
  if (!sent) return <Leave to={signIn} />;

  const verify = async (code: string): Promise<void> => {
    const reply = await call(api.verifyCode, { body: { phone: sent.phone, code } });
    if ('challengeToken' in reply) {
      markCodeSpent();
      challengeToken.set(reply.challengeToken);
      router.replace(withDestination('/challenge', next));
      return;
    }
    await startSession(reply);
    forgetCode();
  };
  return (
    <AuthFrame
      title={t('auth.code.title')}
      intro={t('auth.code.intro', { phone: formatPhone(sent.phone) })}
      onBack={() => router.dismissTo(signIn)}
    >
      <CodeForm sent={sent} submit={verify} />
    </AuthFrame>
  );
}
