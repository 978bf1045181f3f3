import type { ReactElement } from 'react';

export interface TabBarProps {
  current: string | undefined;
  navigate: (route: string, params?: object) => void;
}

export interface BottomTabsProps {
  bar: (props: TabBarProps) => ReactElement;
}

export interface TopTabsProps extends BottomTabsProps {
  routes: readonly string[];
  /** Every tab starts with these. */
  params: object;
}
