import { api, type InboxItem } from '@school-family/contract';
import { act, waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult } from 'expo-background-task';
import { scheduleNotificationAsync } from 'expo-notifications';
import { defineBackgroundNews, useBackgroundNews } from '@/features/push/backgroundNews';
import { publishServerMessage } from '@/lib/serverMessages';
import { endSession } from '@/lib/session';
import { uuid } from '../posts/fixtures';
import { phone } from '../support/device';
import { me, renderScreen, signIn } from '../support/render';
import { fakeServer } from '../support/server';

let inbox: Partial<InboxItem>[];
const restoreDevice = jest.fn(async () => {});
const announced = () =>
  jest.mocked(scheduleNotificationAsync).mock.calls.map(([{ content }]) => content.data);

function arrive(kind: InboxItem['kind'], readAt: string | null = null) {
  const push = { kind, targetId: uuid(inbox.length) };
  inbox.unshift({ ...push, readAt, createdAt: new Date(Date.UTC(2026, 2, 2, inbox.length)).toISOString() });
  return push;
}

function OpenApp() {
  useBackgroundNews();
  return null;
}

defineBackgroundNews(restoreDevice);
beforeEach(async () => {
  jest.clearAllMocks();
  inbox = [];
  arrive('learning');
  fakeServer.on(api.getMe, () => ({ ...me, mutedPushes: ['comment'] }));
  fakeServer.on(api.listNotifications, () => ({ data: [...inbox], nextCursor: null }));
  const view = await renderScreen(<OpenApp />);
  await act(async () => publishServerMessage({ type: 'ready' }));
  await waitFor(() => expect(fakeServer.calls(api.listNotifications)).toHaveLength(1));
  view.unmount();
});

it('announces once what came while it was closed, but nothing known, read or switched off', async () => {
  arrive('notice');
  arrive('comment');
  arrive('news', '2026-03-03T00:00:00.000Z');
  const expected = [arrive('notice'), arrive('request_updated')].reverse();
  expect(await phone.backgroundTask!()).toBe(BackgroundTaskResult.Success);
  await phone.backgroundTask!();
  expect(announced()).toEqual(expected);
});

it('reads the sign-in when the system starts it with no screen, and stops at a sign-out', async () => {
  const task = phone.backgroundTask!;
  await endSession();
  expect(phone.backgroundTask).toBeUndefined();
  await task();
  expect(fakeServer.calls(api.getMe)).toEqual([]);
  restoreDevice.mockImplementationOnce(() => signIn());
  await task();
  expect(fakeServer.calls(api.getMe)).toHaveLength(1);
});

it('tells the system when the server could not be reached', async () => {
  fakeServer.reset();
  expect(await phone.backgroundTask!()).toBe(BackgroundTaskResult.Failed);
});
