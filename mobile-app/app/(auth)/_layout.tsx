import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { SignedOutOnly } from '@/features/auth/gates';

export default function AuthLayout(): ReactElement {
  return (
    <SignedOutOnly>
      <Stack screenOptions={{ headerShown: false }} />
    </SignedOutOnly>
  );
}
