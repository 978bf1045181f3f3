import type { ReactElement } from 'react';
import { Button } from '@/components';
import { t } from '@/i18n';
import { useSignedInUser } from '@/lib/session';
import { AuthFrame } from './AuthFrame';
import { useDestination, withDestination } from './destination';
import { Leave } from './gates';
import { ProfileForm } from './ProfileForm';
import { signOut } from './signOut';

export function ProfileSetupScreen(): ReactElement {
  const user = useSignedInUser();
  const next = useDestination();
  if (!user) return <Leave to={withDestination('/welcome', next)} />;
  if (user.displayName) return <Leave to={next ?? '/'} />;
  return (
    <AuthFrame title={t('auth.profile.title')} intro={t('auth.profile.intro')}>
      <ProfileForm submitLabel={t('common.continue')} />
      <Button variant="quiet" accessibilityLabel={t('auth.profile.otherNumber')} onPress={signOut} />
    </AuthFrame>
  );
}
