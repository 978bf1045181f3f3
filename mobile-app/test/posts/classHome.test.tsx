import { api } from '@school-family/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';
import { RefreshControl } from 'react-native';
import { Text } from '@/components';
import ClassLayout from '../../app/(app)/classes/[id]/(home)/_layout';
import AlbumRoute from '../../app/(app)/classes/[id]/(home)/album';
import TimelineRoute from '../../app/(app)/classes/[id]/(home)/index';
import LearningRoute from '../../app/(app)/classes/[id]/(home)/learning';
import NoticesRoute from '../../app/(app)/classes/[id]/(home)/notices';
import { renderRoutes } from '../support/render';
import { fakeServer } from '../support/server';
import { CLASS_ID, postNumber, serveClass } from './fixtures';

function ComposeParams() {
  const { id, kind } = useLocalSearchParams();
  return <Text>{`${kind} in ${id}`}</Text>;
}

async function openClass() {
  fakeServer.on(api.markClassSeen, () => null);
  fakeServer.on(api.listPosts, ({ query }) => ({
    data: query.kind ? [] : [postNumber(1, { kind: 'news' })],
    nextCursor: null,
  }));
  const routes = {
    'classes/[id]/(home)/_layout': ClassLayout,
    'classes/[id]/(home)/index': TimelineRoute,
    'classes/[id]/(home)/notices': NoticesRoute,
    'classes/[id]/(home)/album': AlbumRoute,
    'classes/[id]/(home)/learning': LearningRoute,
    'classes/[id]/compose': ComposeParams,
  };
  await renderRoutes(routes, `/classes/${CLASS_ID}`);
  await screen.findByText('Post 1');
}

it('a pull brings in what is new', async () => {
  serveClass({ role: 'parent' });
  await openClass();
  fakeServer.on(api.listPosts, () => ({ data: [postNumber(2), postNumber(1)], nextCursor: null }));
  await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));
  await screen.findByText('Post 2');
  await waitFor(() => expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false));
});

it('starts a notice from the Notices tab', async () => {
  serveClass();
  await openClass();
  fireEvent.press(screen.getByRole('tab', { name: 'Notices' }));
  await screen.findByText('No notices yet');
  fireEvent.press(screen.getByRole('button', { name: 'New post' }));
  expect(await screen.findByText(`notice in ${CLASS_ID}`)).toBeOnTheScreen();
});
