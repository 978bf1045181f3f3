import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Overlays } from '@/components';
import { watchConnectivity } from '@/lib/connectivity';
import { queryClient } from '@/lib/queries';
import { colors } from '@/theme';
import { SessionProvider } from './SessionProvider';

onlineManager.setEventListener(watchConnectivity);

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.root}>
      <QueryClientProvider client={queryClient}>
        <SessionProvider>
          {children}
          <Overlays />
        </SessionProvider>
      </QueryClientProvider>
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.page } });
