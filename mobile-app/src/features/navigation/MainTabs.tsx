import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomBarClearance } from '@/components';
import { BOTTOM_BAR_CLEARANCE, BottomBar } from './BottomBar';

export function MainTabs(): ReactElement {
  return (
    <BottomBarClearance value={BOTTOM_BAR_CLEARANCE}>
      <Tabs
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => (
          <View role="tabpanel" style={StyleSheet.absoluteFill}>
            {children}
          </View>
        )}
        tabBar={(props) => <BottomBar {...props} />}
      />
    </BottomBarClearance>
  );
}
