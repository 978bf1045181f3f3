import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useOpenScreen } from '@/features/navigation/useOpenScreen';
import { CLASS_ID as id, serveClass } from './posts/fixtures';
import { signIn, startRouter } from './support/render';
import { FakeSocket } from './support/socket';

const openings = [
  ['/change-number', 'change-number'],
  ['/children', 'children'],
  [`/classes/${id}`, 'classes/[id]/(home)', { id }],
  [`/classes/${id}/compose?kind=notice`, 'classes/[id]/compose', { id, kind: 'notice' }],
  [`/classes/${id}/invite?role=teacher`, 'classes/[id]/invite', { id, role: 'teacher' }],
  [`/classes/${id}/request-new`, 'classes/[id]/request-new', { id }],
  [`/classes/${id}/requests`, 'classes/[id]/requests', { id }],
  [`/classes/${id}/roster`, 'classes/[id]/roster', { id }],
  ['/classes/new', 'classes/new'],
  ['/delete-account', 'delete-account'],
  ['/invitations', 'invitations'],
  [`/learning/${id}`, 'learning/[id]', { id }],
  [`/posts/${id}/edit`, 'posts/[id]/edit', { id }],
  [`/posts/${id}`, 'posts/[id]/index', { id }],
  [`/posts/${id}/reads`, 'posts/[id]/reads', { id }],
  ['/profile', 'profile'],
  [`/viewer?postId=${id}&mediaId=${id}`, 'viewer', { postId: id, mediaId: id }],
];

test('a name opens the screen at its address, and only once after a double tap', async () => {
  let openScreen: CallableFunction;
  function FirstTab() {
    const open = useOpenScreen();
    useEffect(() => void (openScreen = open), [open]);
    return null;
  }
  FakeSocket.install();
  serveClass();
  await signIn();
  const view = await startRouter({ appDir: './app', overrides: { '(app)/(tabs)/index': FirstTab } }, '/');

  for (const [address, name, params] of openings) {
    await act(async () => openScreen(name, params));
    expect(view.getPathnameWithParams()).toBe(address);
    await act(async () => openScreen(name, params));
    expect(view.getPathnameWithParams()).toBe(address);
    await act(async () => router.back());
    expect(view.getPathnameWithParams()).toBe('/');
  }
});
