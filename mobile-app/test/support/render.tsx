import type { User } from '@school-family/contract';
import { QueryClientProvider } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { Overlays } from '@/components';
import { queryClient } from '@/lib/queries';
import { startSession } from '@/lib/session';
import { createStore, useStore } from '@/lib/store';

export const me: User = {
  id: '00000000-0000-4000-8000-000000000001',
  phone: '+821012345678',
  displayName: 'Kim Seoyeon',
  avatarUrl: null,
  createdAt: '2026-03-02T00:00:00.000Z',
  deletionRequestedAt: null,
  language: 'en',
  mutedPushes: [],
  followUpTexts: true,
  textUntilIRead: false,
};

export function signIn(user = me) {
  return startSession({
    user,
    accessToken: 'access-1',
    refreshToken: 'refresh-1',
    signOutToken: 'sign-out-1',
    needsProfile: !user.displayName,
  });
}

function Layout() {
  return (
    <QueryClientProvider client={queryClient}>
      <Stack screenOptions={{ headerShown: false }} />
      <Overlays />
    </QueryClientProvider>
  );
}

export async function startRouter(routes: Parameters<typeof renderRouter>[0], initialUrl: string) {
  // renderRouter turns fake timers on, so nothing mounts until the real ones are back.
  const open = createStore(false);
  const Gate = ({ children }: { children: ReactNode }) => (useStore(open) ? children : null);
  const view = renderRouter(routes, { initialUrl, wrapper: Gate });
  jest.useRealTimers();
  await act(async () => open.set(true));
  return view;
}

/** Signed in as `me`, inside the providers and the real router. */
export async function renderRoutes(routes: Record<string, ComponentType>, initialUrl = '/') {
  await signIn();
  const modules = Object.entries({ _layout: Layout, ...routes }).map(([name, Route]) => [
    name,
    () => <Route />,
  ]);
  return startRouter(Object.fromEntries(modules), initialUrl);
}

export function renderScreen(element: ReactElement) {
  return renderRoutes({ index: () => element });
}
