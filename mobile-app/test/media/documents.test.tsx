import { api, type DocumentDetail } from '@school-family/contract';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { evictGoneDocuments } from '@/features/documents/cache';
import { PostDocuments } from '@/features/documents/PostDocuments';
import { removeSavedPost, savedPostsQuery } from '@/features/offline/cache';
import { queryClient } from '@/lib/queries';
import { endSession } from '@/lib/session';
import { CLASS_ID, heldBack, postNumber, uuid } from '../posts/fixtures';
import { phone } from '../support/device';
import { renderScreen } from '../support/render';
import { fakeServer, refusal } from '../support/server';

const size = { width: 1654, height: 2339 };
const detail: DocumentDetail = {
  ...size,
  id: uuid(7),
  type: 'document',
  name: '[안내] 소풍.hwp',
  mimeType: 'application/x-hwp',
  sizeBytes: 13_312,
  pageCount: 12,
  url: '/original?t=signed',
  thumbUrl: null,
  createdAt: '2026-03-02T00:00:00.000Z',
  pages: Array.from({ length: 12 }, (_, n) => ({
    ...size,
    url: `/pages/${n}?t=signed`,
    text: n ? `${n}쪽 글` : '',
  })),
};
const post = postNumber(1, { documents: [detail] });

const press = async (name: string | RegExp, role = 'button') => {
  const found = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(found));
};
const pictures = () => screen.UNSAFE_queryAllByType(Image).map(({ props }) => props.source.uri);
const onDevice = () => Paths.cache.list().map(({ name }) => name);
const savePost = () => queryClient.setQueryData(savedPostsQuery(CLASS_ID).queryKey, [post]);

async function open() {
  await renderScreen(<PostDocuments post={post} />);
  await screen.findByRole('button', { name: 'Page 1 of 12' });
}

let stopEvicting: () => void;
beforeEach(() => {
  fakeServer.on(api.getDocument, () => detail);
  savePost();
  stopEvicting = evictGoneDocuments();
});
afterEach(async () => {
  stopEvicting();
  await act(endSession);
});

it('downloads each page once, and shows them all after a restart with no network', async () => {
  await open();
  await waitFor(() => expect(phone.downloads).toHaveLength(12));
  stopEvicting();
  screen.unmount();
  queryClient.clear();
  savePost();
  onlineManager.setOnline(false);

  await open();
  await press('More pages (2 left)');
  await waitFor(() => expect(pictures()).toEqual(detail.pages.map(() => expect.stringMatching(/^file:/))));
  expect(phone.downloads).toHaveLength(12);
  await press('Read as text', 'tab');
  expect(screen.queryByText('11쪽 글') ?? screen.queryByDisplayValue('11쪽 글')).toBeOnTheScreen();
  expect(screen.getByText(/^This page is a picture/)).toBeOnTheScreen();
});

it('shares the original under its own name, and every copy leaves the device with the post', async () => {
  await open();
  await press('Share');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(decodeURIComponent(jest.mocked(shareAsync).mock.lastCall![0])).toMatch(/\/\[안내] 소풍\.hwp$/);
  screen.unmount();
  await act(async () => {});
  expect(onDevice()).toContain(`document-${detail.id}`);
  removeSavedPost(post.id);
  await waitFor(() => expect(onDevice()).toEqual([]));
});

it('leaves the screen and the device as soon as the server refuses it', async () => {
  await open();
  fakeServer.on(api.getDocument, () => Promise.reject(refusal('not_found')));
  await act(() => queryClient.invalidateQueries());
  await screen.findByText('This is no longer here');
  await waitFor(() => expect([pictures(), onDevice()]).toEqual([[], []]));
});

it('keeps no page that arrives after its post has gone', async () => {
  const { answer, release } = heldBack<{ status: number; body: string }>();
  phone.answerDownload = () => answer;
  await open();
  await waitFor(() => expect(phone.downloads).not.toEqual([]));
  screen.unmount();
  await act(async () => removeSavedPost(post.id));
  await act(async () => release({ status: 200, body: 'late' }));
  await waitFor(() => expect(onDevice()).toEqual([]));
});

it('shows pages from the server on a device that can keep none', async () => {
  phone.answerDownload = () => Promise.reject(new Error('No space left on device'));
  await open();
  await waitFor(() => expect(pictures()).toContain('http://server.test/pages/0?t=signed'));
});
