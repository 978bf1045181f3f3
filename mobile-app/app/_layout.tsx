import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { AppProviders } from '@/providers/AppProviders';

export { CrashScreen as ErrorBoundary } from '@/features/navigation/DeadEnds';

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <StatusBar style="dark" />
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
    </AppProviders>
  );
}
