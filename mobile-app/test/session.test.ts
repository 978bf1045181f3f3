import AsyncStorage from '@react-native-async-storage/async-storage';
import { api } from '@school-family/contract';
import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { signOut } from '@/features/auth/signOut';
import { call } from '@/lib/api';
import { deviceStore } from '@/lib/deviceStore';
import { queryClient } from '@/lib/queries';
import { currentSession, endSession, restoreSession } from '@/lib/session';
import { onWipe } from '@/lib/wipe';
import { flushSignOuts } from '@/lib/signOutOutbox';
import { signOutVault } from '@/lib/tokenVault';
import { me, signIn } from './support/render';
import { fakeServer, foreignReply, noReply, refusal } from './support/server';

const renewed = { accessToken: 'access-2', refreshToken: 'refresh-2' };
const keychain = () => SecureStore.getItemAsync('tokens');

beforeEach(async () => {
  jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
  jest.clearAllMocks();
  await signOutVault.clear();
  await signIn();
  fakeServer.on(api.getMe, ({ headers }) => {
    if (headers.Authorization !== 'Bearer access-2') throw refusal('unauthenticated');
    return me;
  });
});

describe('refresh', () => {
  test('requests that are refused together share one refresh, and are repeated', async () => {
    fakeServer.on(api.refreshTokens, () => renewed);
    expect(await Promise.all([call(api.getMe), call(api.getMe), call(api.getMe)])).toEqual([me, me, me]);
    expect(fakeServer.calls(api.refreshTokens).map(({ body }) => body)).toEqual([
      { refreshToken: 'refresh-1' },
    ]);
    expect(await keychain()).toBe(JSON.stringify(renewed));
  });

  test.each([
    ['no reply', () => noReply()],
    ['a timeout', () => noReply('ETIMEDOUT')],
    ['a 5xx', () => refusal('internal')],
    ['a 429', () => refusal('rate_limited', { retryAfterSec: 1 })],
    ["a proxy's 401", () => foreignReply(401)],
  ])('%s signs nobody out, and the next request recovers', async (_, failure) => {
    fakeServer.on(api.refreshTokens, () => {
      throw failure();
    });
    await expect(call(api.getMe)).rejects.toMatchObject({ name: 'ApiError' });
    fakeServer.on(api.refreshTokens, () => renewed);
    expect(await call(api.getMe)).toEqual(me);
  });

  test("the server's 401 ends the sign-in", async () => {
    fakeServer.on(api.refreshTokens, () => {
      throw refusal('unauthenticated');
    });
    await expect(call(api.getMe)).rejects.toMatchObject({ code: 'unauthenticated' });
    expect([currentSession(), await keychain()]).toEqual([null, null]);
  });

  test("a tab that missed another's sign-in never repeats its request as the new account", async () => {
    const other = { ...me, id: 'another-account' };
    await deviceStore.set('user', other);
    fakeServer.on(api.refreshTokens, () => renewed);
    await expect(call(api.getMe)).rejects.toMatchObject({ code: 'unauthenticated' });
    expect([currentSession()?.user, fakeServer.calls(api.refreshTokens)]).toEqual([other, []]);
  });

  test('a reply that arrives after sign-out stores nothing', async () => {
    fakeServer.on(api.refreshTokens, () => endSession().then(() => renewed));
    await expect(call(api.getMe)).rejects.toMatchObject({ code: 'unauthenticated' });
    expect([currentSession(), await keychain()]).toEqual([null, null]);
  });
});

describe('launch', () => {
  test('a stored sign-in comes back without the server, and its tokens are only in the keychain', async () => {
    await restoreSession();
    expect(currentSession()?.user).toEqual(me);
    expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toMatch(
      /access-1|refresh-1/,
    );
  });

  test('the first launch after a reinstall clears what the keychain kept', async () => {
    await AsyncStorage.clear();
    await restoreSession();
    expect([currentSession(), await keychain()]).toEqual([null, null]);
  });

  test('Expo Go finds the server on the machine that serves the bundle', () => {
    jest.replaceProperty(process.env, 'EXPO_PUBLIC_SERVER_URL', '');
    const expoConfig: { hostUri?: string } = { hostUri: 'laptop.test:8081' };
    jest.isolateModules(() => {
      jest.doMock('expo-constants', () => ({ expoConfig }));
      const { serverAddress } = jest.requireActual('@/config/serverAddress');
      expect(serverAddress()).toBe('http://laptop.test:3000');
      delete expoConfig.hostUri;
      expect(serverAddress).toThrow('EXPO_PUBLIC_SERVER_URL');
    });
  });
});

describe('signing out', () => {
  test('with no server, only a token that can end the sign-in stays, until the server has it', async () => {
    await signOut();
    await restoreSession();
    await flushSignOuts();
    expect([await keychain(), await signOutVault.read()]).toEqual([null, '["sign-out-1"]']);

    fakeServer.on(api.finishSignOut, () => null);
    onlineManager.setOnline(false);
    onlineManager.setOnline(true);
    await waitFor(async () => expect(await signOutVault.read()).toBeNull());
    expect(fakeServer.calls(api.finishSignOut).at(-1)?.body).toEqual({ signOutToken: 'sign-out-1' });
  });

  test('nothing stays when the server was told', async () => {
    fakeServer.on(api.signOut, () => null);
    await signOut();
    expect(await signOutVault.read()).toBeNull();
  });
});

describe('wipe', () => {
  test('signing out leaves no data, even with no server and a step that fails', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const forget = onWipe(() => Promise.reject(new Error('A feature broke')));
    await deviceStore.set('draft', 'Minjun has a fever');
    queryClient.setQueryData(['classes'], []);
    const downloads = new Directory(Paths.cache, 'downloads');
    downloads.create();
    for (const file of [
      new File(downloads, 'photo.jpg'),
      new File(Paths.cache, 'export.zip'),
      new File(Paths.cache, 'ExponentAsset-font.otf'),
    ])
      file.write('bytes');

    await signOut();
    await deviceStore.set('draft', 'a late autosave');

    expect([await keychain(), await AsyncStorage.getAllKeys(), queryClient.getQueryCache().getAll()]).toEqual(
      [null, [], []],
    );
    expect(Paths.cache.list().map((entry) => entry.name)).toEqual(['ExponentAsset-font.otf']);
    for (const cleared of [
      Image.clearDiskCache,
      Image.clearMemoryCache,
      Notifications.dismissAllNotificationsAsync,
    ])
      expect(cleared).toHaveBeenCalled();
    expect(warn).toHaveBeenCalledTimes(1);
    forget();
  });
});
