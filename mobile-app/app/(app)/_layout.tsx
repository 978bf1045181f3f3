import { Stack } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { SignedInOnly } from '@/features/auth/gates';
import { SignedInServices } from '@/providers/SignedInServices';

// A screen opened by a link has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout(): ReactElement {
  return (
    <SignedInOnly>
      {(userId) => (
        <Fragment key={userId}>
          <Stack screenOptions={{ headerShown: false }} />
          <SignedInServices userId={userId} />
        </Fragment>
      )}
    </SignedInOnly>
  );
}
