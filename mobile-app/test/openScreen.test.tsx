import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { defineBackgroundNews } from '@/features/push/backgroundNews';
import { CLASS_ID as id, serveClass } from './posts/fixtures';
import { signIn, startRouter } from './support/render';
import { FakeSocket } from './support/socket';

const addresses = [
  '/change-number',
  '/children',
  `/classes/${id}`,
  `/classes/${id}/compose?kind=notice`,
  `/classes/${id}/invite?role=teacher`,
  `/classes/${id}/request-new`,
  `/classes/${id}/requests`,
  `/classes/${id}/roster`,
  '/classes/new',
  '/delete-account',
  '/invitations',
  `/learning/${id}`,
  `/posts/${id}/edit`,
  `/posts/${id}`,
  `/posts/${id}/reads`,
  '/profile',
  `/viewer?postId=${id}&mediaId=${id}`,
];

test('each address opens its screen, and only once after a double tap', async () => {
  defineBackgroundNews(async () => {});
  FakeSocket.install();
  serveClass();
  await signIn();
  const view = await startRouter('./app', '/');

  for (const address of addresses) {
    await act(async () => router.navigate(address));
    expect(view.getPathnameWithParams()).toBe(address);
    await act(async () => router.navigate(address));
    expect(view.getPathnameWithParams()).toBe(address);
    await act(async () => router.back());
    expect(view.getPathnameWithParams()).toBe('/');
  }
});
