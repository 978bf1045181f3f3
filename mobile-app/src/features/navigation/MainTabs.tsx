import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomBarClearance } from '@/components';
import { useLanguage } from '@/i18n';
import { BOTTOM_BAR_CLEARANCE, BottomBar } from './BottomBar';

export function MainTabs(): ReactElement {
  const language = useLanguage();
  return (
    <BottomBarClearance value={BOTTOM_BAR_CLEARANCE}>
      <Tabs
        screenOptions={{ headerShown: false }}
        screenLayout={({ children, route }) => (
          // A new language starts the other tabs afresh. Settings redraws itself, and so keeps its place.
          <View
            key={route.name === 'settings' ? undefined : language}
            role="tabpanel"
            style={StyleSheet.absoluteFill}
          >
            {children}
          </View>
        )}
        tabBar={(props) => <BottomBar {...props} />}
      />
    </BottomBarClearance>
  );
}
