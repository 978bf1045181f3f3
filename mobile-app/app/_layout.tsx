import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ScreenStack } from '@/features/navigation/navigators';
import { AppProviders } from '@/providers/AppProviders';

export { CrashScreen as ErrorBoundary } from '@/features/navigation/DeadEnds';

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <StatusBar style="dark" />
      <ScreenStack animation="fade" />
    </AppProviders>
  );
}
