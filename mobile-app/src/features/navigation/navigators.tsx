import { Stack } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { TopTabs as Pager, type MaterialTopTabBarProps } from 'expo-router/js-top-tabs';
import type { ReactElement } from 'react';
import { colors } from '@/theme';
import type { BottomTabsProps, TopTabsProps } from './navigators.types';

export function ScreenStack({ animation }: { animation?: 'fade' }): ReactElement {
  return <Stack screenOptions={{ headerShown: false, animation }} />;
}

export function BottomTabs({ bar }: BottomTabsProps): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) =>
        bar({ current: state.routes[state.index]?.name, navigate: navigation.navigate })
      }
    />
  );
}

const pageOptions = { lazy: true, sceneStyle: { backgroundColor: colors.page } };

export function TopTabs({ bar, routes, params }: TopTabsProps): ReactElement {
  return (
    <Pager
      backBehavior="none"
      screenOptions={pageOptions}
      tabBar={({ state, navigation }: MaterialTopTabBarProps) =>
        bar({ current: state.routes[state.index].name, navigate: navigation.navigate })
      }
    >
      {routes.map((route) => (
        <Pager.Screen key={route} name={route} initialParams={params} />
      ))}
    </Pager>
  );
}
