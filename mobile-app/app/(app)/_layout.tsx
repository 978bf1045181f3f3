import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { SignedInOnly } from '@/features/auth/gates';
import { screens, WithScreens } from '@/providers/screens';

// On a phone, the system's back from a screen that a link opened leads to the tabs. A browser has its own history.
export const unstable_settings = Platform.OS === 'web' ? {} : { anchor: '(tabs)' };

export default function AppLayout(): ReactElement {
  return (
    <SignedInOnly>
      {(userId) => (
        <WithScreens key={userId}>
          {() => (
            <>
              <Stack screenOptions={{ headerShown: false }} />
              <screens.SignedInServices userId={userId} />
            </>
          )}
        </WithScreens>
      )}
    </SignedInOnly>
  );
}
