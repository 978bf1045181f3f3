import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Overlays } from '@/components';
import { watchConnectivity } from '@/lib/connectivity';
import { queryClient } from '@/lib/queries';
import { colors } from '@/theme';
import { SessionProvider } from './SessionProvider';

onlineManager.setEventListener(watchConnectivity);

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <QueryClientProvider client={queryClient}>
        <SessionProvider>
          {children}
          <Overlays />
        </SessionProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.page } });
