import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { t } from '@/i18n';
import { AuthFrame } from './AuthFrame';
import { sentCode } from './codes';
import { useDestination, withDestination } from './destination';
import { NumberForm } from './NumberForm';
import { TermsLinks } from './TermsLinks';

export function SignInScreen({ sendCode }: { sendCode: (phone: string) => Promise<void> }): ReactElement {
  const next = useDestination();
  return (
    <AuthFrame
      title={t('auth.number.title')}
      intro={t(next === '/invitations' ? 'auth.welcome.invited' : 'auth.number.intro')}
      onBack={() => router.dismissTo(withDestination('/welcome', next))}
    >
      <NumberForm
        label={t('auth.number.label')}
        initialPhone={sentCode.get()?.phone}
        submit={sendCode}
        onSent={() => router.push(withDestination('/code', next))}
      />
      <TermsLinks agreeing />
    </AuthFrame>
  );
}
