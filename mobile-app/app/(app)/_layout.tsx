import { Stack } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { SignedInOnly } from '@/features/auth/gates';
import { SignedInServices } from '@/providers/SignedInServices';

// On a phone, the system's back from a screen that a link opened leads to the tabs. A browser has its own history.
export const unstable_settings = Platform.OS === 'web' ? {} : { anchor: '(tabs)' };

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
