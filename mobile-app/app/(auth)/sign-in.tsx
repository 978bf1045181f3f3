import type { ReactElement } from 'react';
import { SignInScreen } from '@/features/auth/SignInScreen';
import { loadScreens } from '@/providers/screens';

export default function SignInRoute(): ReactElement {
  return <SignInScreen sendCode={async (phone) => (await loadScreens()).ensureCodeSent(phone)} />;
}
