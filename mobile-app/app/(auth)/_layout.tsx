import type { ReactElement } from 'react';
import { SignedOutOnly } from '@/features/auth/gates';
import { ScreenStack } from '@/features/navigation/navigators';

export default function AuthLayout(): ReactElement {
  return (
    <SignedOutOnly>
      <ScreenStack />
    </SignedOutOnly>
  );
}
