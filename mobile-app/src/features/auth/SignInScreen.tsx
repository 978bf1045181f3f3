import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PrivacyLink } from './PrivacyLink';
import { AuthFrame } from './AuthFrame';
import { ensureCodeSent, sentCode } from './codes';
import { useDestination, withDestination } from './destination';
import { NumberForm } from './NumberForm';

// Drawn while Welcome shows, and not again by the tap that opens it.
const NumberStep = memo(function NumberStep({ next }: { next?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <AuthFrame
      title={t('auth.number.title')}
      intro={t('auth.number.intro')}
      onBack={() => router.dismissTo(withDestination('/welcome', next))}
    >
      <NumberForm
        label={t('auth.number.label')}
        initialPhone={sentCode.get()?.phone}
        submit={ensureCodeSent}
        onSent={() => router.push(withDestination('/code', next))}
      />
      <PrivacyLink />
    </AuthFrame>
  );
});

export function SignInScreen(): ReactElement {
  return <NumberStep next={useDestination()} />;
}
