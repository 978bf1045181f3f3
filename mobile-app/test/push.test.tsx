import { api, notificationKind } from '@school-family/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { existsSync } from 'node:fs';
import { AppState, Linking, Platform } from 'react-native';
import { screenOf } from '@/features/inbox/open';
import { PermissionBanner } from '@/features/push/PermissionBanner';
import { usePushes } from '@/features/inbox/usePushes';
import { publishServerMessage } from '@/lib/serverMessages';
import { renderRoutes, renderScreen } from './support/render';
import { fakeServer } from './support/server';

const targetId = '00000000-0000-4000-8000-00000000000a';
const system = jest.mocked(Notifications);
const permission = (granted: boolean) =>
  system.getPermissionsAsync.mockResolvedValue({ granted, canAskAgain: false } as never);
const tapOn = (data: object) => ({ notification: { request: { content: { data } } } }) as never;
const Blank = () => null;

function Listening() {
  usePushes();
  return null;
}

const renderListening = () =>
  renderRoutes({ index: Listening, 'requests/[id]': Blank, 'classes/[id]/roster': Blank });

beforeEach(() => {
  jest.clearAllMocks();
  permission(true);
});

test('the device is registered once, and again only if that failed', async () => {
  await renderListening();
  const connect = () => act(async () => publishServerMessage({ type: 'ready' }));
  await connect();
  fakeServer.on(api.registerDevice, () => null);
  await waitFor(async () => {
    await connect();
    expect(fakeServer.calls(api.registerDevice)).not.toEqual([]);
  });
  await connect();
  expect(fakeServer.calls(api.registerDevice).map(({ body }) => body)).toEqual([
    { token: expect.any(String), platform: Platform.OS },
  ]);
  expect(system.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a push is shown with its kind and target, and no content', async () => {
  await renderListening();
  await act(async () => publishServerMessage({ type: 'push', kind: 'medication_request', targetId }));
  expect(system.scheduleNotificationAsync.mock.calls.map(([request]) => request.content)).toEqual([
    {
      title: 'School Family',
      body: 'A family sent a medication request.',
      data: { kind: 'medication_request', targetId },
    },
  ]);
});

test('with notifications denied a push is shown inside the app, and opens its target', async () => {
  permission(false);
  const view = await renderListening();
  await act(async () => publishServerMessage({ type: 'push', kind: 'home_message', targetId }));
  await act(async () => fireEvent.press(screen.getByText('A family sent a message.')));
  expect(view.getPathname()).toBe(`/requests/${targetId}`);
  expect(system.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('the notification that launched the app opens its target, with no network', async () => {
  system.getLastNotificationResponse.mockReturnValueOnce(tapOn({ kind: 'medication_request', targetId }));
  const view = await renderListening();
  await waitFor(() => expect(view.getPathname()).toBe(`/requests/${targetId}`));
  expect(system.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a tapped notification finds its class in the inbox, and marks its row read', async () => {
  const row = { id: 'row', kind: 'invitation_missed', targetId, classId: 'sunflower', readAt: null };
  fakeServer.on(api.listNotifications, () => ({ data: [row], nextCursor: null }));
  fakeServer.on(api.markNotificationsRead, () => null);
  const view = await renderListening();
  const [[tap]] = system.addNotificationResponseReceivedListener.mock.calls as unknown as [
    [(response: unknown) => void],
  ];
  await act(async () => tap(tapOn({ kind: 'invitation_missed', targetId })));
  await waitFor(() => expect(view.getPathname()).toBe('/classes/sunflower/roster'));
  expect(fakeServer.calls(api.markNotificationsRead)[0]?.body).toEqual({ ids: ['row'] });
});

test.each(notificationKind.options)('%s leads to a screen that exists', (kind) => {
  const route = screenOf({ kind, targetId: '[id]', classId: '[id]' });
  const files = [`${route}.tsx`, `${route}/index.tsx`, `${route}/(home)/index.tsx`, `/(tabs)${route}.tsx`];
  expect(files.filter((file) => existsSync(`${__dirname}/../app/(app)${file}`))).toHaveLength(1);
});

test('the banner leads to the settings while notifications are denied, and goes on returning', async () => {
  permission(false);
  await renderScreen(<PermissionBanner />);
  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
  expect(Linking.openSettings).toHaveBeenCalled();

  permission(true);
  await act(async () =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')),
  );
  expect(screen.queryByText('Notifications are off')).toBeNull();
});
