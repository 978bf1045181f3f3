import { api } from '@school-family/contract';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import fc from 'fast-check';
import { Platform } from 'react-native';
import { extractCode } from '@/features/auth/codes';
import { safeDestination } from '@/features/auth/destination';
import { defineBackgroundNews } from '@/features/push/backgroundNews';
import { me, startRouter } from './support/render';
import { fakeServer, refusal } from './support/server';
import { FakeSocket } from './support/socket';

const press = async (name: string | RegExp) =>
  fireEventAsync.press(await screen.findByRole('button', { name }));
const type = async (label: string, text: string) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

test('the whole app signs in from a link, keeps its tokens in the keychain, and is wiped when the sign-in dies', async () => {
  defineBackgroundNews(async () => {});
  FakeSocket.install();
  const tokens = { accessToken: 'access-1', refreshToken: 'refresh-1' };
  fakeServer.on(api.sendCode, () => ({ expiresInSec: 300, resendAfterSec: 30, knownOnly: false }));
  fakeServer.on(api.verifyCode, () => ({ ...tokens, user: { ...me, displayName: '' }, needsProfile: true }));
  fakeServer.on(api.updateMe, () => me);
  fakeServer.on(api.listNotifications, () => ({ data: [], nextCursor: null }));
  const view = await startRouter('./app', '/inbox');

  await press('Get started');
  await type('Phone number', '+82 10 1234 5678');
  await press('Send code');
  expect(await screen.findByLabelText('6-digit code')).toHaveProp(
    'autoComplete',
    Platform.OS === 'ios' ? 'one-time-code' : 'sms-otp',
  );
  await type('6-digit code', '012 345');
  await type('Your name', 'Kim Seoyeon');
  await press('Continue');
  await screen.findByText('Nothing here yet');
  expect(view.getPathname()).toBe('/inbox');
  expect(fakeServer.calls(api.verifyCode).map(({ body }) => body)).toEqual([
    { phone: me.phone, code: '012345' },
  ]);
  expect(await SecureStore.getItemAsync('tokens')).toBe(JSON.stringify(tokens));

  fakeServer.on(api.refreshTokens, () => {
    throw refusal('unauthenticated');
  });
  await act(async () => FakeSocket.latest().drop(4401));
  await waitFor(() => expect(view.getPathnameWithParams()).toBe('/welcome'));
  expect(await SecureStore.getItemAsync('tokens')).toBeNull();
});

test('a code is found however it is pasted', () => {
  const fullWidth = (code: string) =>
    code.replace(/\d/g, (digit) => String.fromCharCode(0xff10 + Number(digit)));
  const pastings = (code: string) => [
    code,
    fullWidth(code),
    ` ${code.slice(0, 3)}-${code.slice(3)}\n`,
    `[Web발신] 1588-0000 5분 안에 [${code}]를 입력하세요`,
  ];
  fc.assert(
    fc.property(fc.stringMatching(/^[0-9]{6}$/), (code) =>
      pastings(code).every((pasted) => extractCode(pasted) === code),
    ),
    { seed: 1 },
  );
});

test('a link can lead only to a screen of the app after sign-in', () => {
  const outside = [
    '//other.test',
    'https://other.test',
    '/\\other.test',
    '/../privacy',
    '/inbox?x=1',
    '',
    ['/inbox'],
  ];
  expect(outside.filter(safeDestination)).toEqual([]);
  expect(safeDestination(`/posts/${me.id}`)).toBe(`/posts/${me.id}`);
});
