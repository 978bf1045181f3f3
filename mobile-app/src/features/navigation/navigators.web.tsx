// A browser needs no header, swipe or animation. The library's views pay for all three at every launch and tap.
import { Navigator, TabRouter, type StackNavigationState } from 'expo-router';
import type { ParamListBase } from 'expo-router/react-navigation';
import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import type { BottomTabsProps, TopTabsProps } from './navigators.types';

/** Its children lie on top of each other. public/index.html has the styles. */
function Stage({ children }: { children: ReactNode }): ReactElement {
  const { NavigationContent } = Navigator.useContext();
  return (
    <div className="stage">
      <NavigationContent>{children}</NavigationContent>
    </div>
  );
}

/** A screen that is drawn ahead of its turn waits under the one that is shown. */
type Place = 'shown' | 'covered' | 'waiting';

function scene(key: string, content: ReactElement, place: Place): ReactElement {
  return (
    <div key={key} className={place} aria-hidden={place !== 'shown'} inert={place === 'waiting'}>
      {content}
    </div>
  );
}

function StackScenes(): ReactElement[] {
  const { state, describe } = Navigator.useContext();
  const { routes, preloadedRoutes } = state as StackNavigationState<ParamListBase>;
  const open = useMemo(
    () => routes.map((route) => ({ key: route.key, content: describe(route, false).render() })),
    [routes, describe],
  );
  // Going back only covers a screen. It is taken down after the paint.
  const closed = useDeferredValue(open).filter(({ key }) => routes.every((route) => route.key !== key));
  return [
    ...[...open, ...closed].map(({ key, content }, index) =>
      scene(key, content, index === state.index ? 'shown' : 'covered'),
    ),
    ...preloadedRoutes.map((route) => scene(route.key, describe(route, true).render(), 'waiting')),
  ];
}

/** A tab is drawn on its first visit, and then kept. */
function TabScenes(): ReactNode {
  const { state, describe } = Navigator.useContext();
  const [visited, setVisited] = useState([state.index]);
  if (!visited.includes(state.index)) setVisited([...visited, state.index]);
  return state.routes.map(
    (route, index) =>
      visited.includes(index) &&
      scene(route.key, describe(route, false).render(), index === state.index ? 'shown' : 'covered'),
  );
}

function TabBar({ bar }: BottomTabsProps): ReactElement {
  const { state, navigation } = Navigator.useContext();
  return bar({ current: state.routes[state.index]?.name, navigate: navigation.navigate });
}

export function ScreenStack(): ReactElement {
  return (
    <Navigator>
      <Stage>
        <StackScenes />
      </Stage>
    </Navigator>
  );
}

export function BottomTabs({ bar }: BottomTabsProps): ReactElement {
  return (
    <Navigator router={TabRouter}>
      <Stage>
        <TabScenes />
      </Stage>
      <TabBar bar={bar} />
    </Navigator>
  );
}

export function TopTabs({ bar, routes, params }: TopTabsProps): ReactElement {
  return (
    <Navigator router={TabRouter} routerOptions={{ backBehavior: 'none' }}>
      {routes.map((route) => (
        <Navigator.Screen key={route} name={route} initialParams={params} />
      ))}
      <TabBar bar={bar} />
      <Stage>
        <TabScenes />
      </Stage>
    </Navigator>
  );
}
