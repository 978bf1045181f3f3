import { api, type MediaItem } from '@school-family/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { router } from 'expo-router';
import { shareAsync } from 'expo-sharing';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { albumRows } from '@/features/media/albumRows';
import { AlbumScreen } from '@/features/media/AlbumScreen';
import { MediaGrid } from '@/features/media/MediaGrid';
import { PostMediaList } from '@/features/media/PostMediaList';
import { ViewerScreen } from '@/features/viewer/ViewerScreen';
import { queryClient } from '@/lib/queries';
import { CLASS_ID, postNumber } from '../posts/fixtures';
import { mediaItem, phone } from '../support/device';
import { renderRoutes, renderScreen } from '../support/render';
import { fakeServer, refusal } from '../support/server';

const [photo, video, sound] = [
  mediaItem(1),
  mediaItem(2, { type: 'video' }),
  mediaItem(3, { type: 'audio' }),
];
const post = postNumber(1, { media: [photo, video, sound] });
const linkTo = (item: MediaItem) => `http://server.test${item.url}`;
const savedCopy = (item: MediaItem, extension: string) => ({
  name: `${item.id}.${extension}`,
  content: `mock:${linkTo(item)}`,
});
const postedIn = (month: number, n: number) => ({
  ...mediaItem(n),
  postId: post.id,
  postedAt: new Date(2026, month - 1, 15).toISOString(),
});

async function press(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

async function gesture(id: string, moved: object) {
  const steps = [
    { state: State.BEGAN },
    { state: State.ACTIVE, numberOfPointers: 1 },
    moved,
    { state: State.END, ...moved },
  ];
  await act(async () => fireGestureHandler(getByGestureTestId(id), steps));
}
const swipe = (translationX: number) => gesture('viewer-drag', { translationX });

async function openViewer(tile = 'Photo 1 of 3') {
  fakeServer.on(api.getPost, () => post);
  await renderRoutes({ index: () => <MediaGrid post={post} />, viewer: ViewerScreen, other: () => null });
  await press(tile);
  await screen.findByRole('button', { name: 'Next' });
}

afterEach(() => jest.restoreAllMocks());

it('Acceptance 7: with permission granted, the photo is saved to the camera roll', async () => {
  await openViewer();
  await press('Save to camera roll');
  expect(await screen.findByText('Saved to your camera roll.')).toBeOnTheScreen();
  expect(phone.cameraRoll).toEqual([savedCopy(photo, 'jpg')]);
  expect(phone.asked).toEqual(['addPhotos']);
  expect(Paths.cache.list()).toEqual([]);
});

it('explains a refused permission, saves nothing, and goes on working', async () => {
  phone.allows.addPhotos = false;
  await openViewer();
  await press('Save to camera roll');
  expect(await screen.findByText('Photo access is off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  await press('Cancel');
  await press('Next');
  expect([screen.getByText('2 / 3'), phone.cameraRoll]).toEqual([expect.anything(), []]);
});

it('says so when the download fails', async () => {
  phone.answerDownload = () => Promise.reject(new Error('UnableToDownload'));
  await openViewer();
  await press('Save to camera roll');
  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(phone.cameraRoll).toEqual([]);
});

it("saves each of a post's items: pictures to the camera roll, sound through the share sheet", async () => {
  await renderScreen(<PostMediaList post={post} />);
  await press('Save to camera roll, Video 2 of 3');
  await waitFor(() => expect(phone.cameraRoll).toEqual([savedCopy(video, 'mp4')]));
  await press('Save file, Audio 3 of 3');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(expect.stringContaining(`${sound.id}.m4a`), {
      mimeType: 'audio/mp4',
    }),
  );
});

it("saves all of a post's photos with one tap, and after a failure only the rest", async () => {
  const photos = [4, 5, 6].map((n) => mediaItem(n));
  const { answerDownload } = phone;
  phone.answerDownload = async (url) =>
    url === linkTo(photos[2]!) ? { status: 503, body: '' } : answerDownload(url);
  await renderScreen(<PostMediaList post={{ id: post.id, media: [...photos, sound] }} />);
  await press('Save all 3 photos');
  await screen.findByText('Save the rest (2 of 3 saved)');
  expect(screen.queryByText(/are in your camera roll/)).toBeNull();

  phone.answerDownload = answerDownload;
  await press(/^The server cannot/);
  await press(/^Save the rest/);
  await screen.findByText('All 3 photos are in your camera roll.');
  expect(phone.cameraRoll).toEqual(photos.map((each) => savedCopy(each, 'jpg')));
});

it('turns to landscape until it is left, and leaves no back gesture to fight a swipe', async () => {
  await openViewer();
  expect(screen.UNSAFE_queryAllByProps({ gestureEnabled: false })).not.toEqual([]);
  await press('Turn the screen');
  expect(phone.orientationLock).toBe('landscape');
  await press('Close');
  expect(phone.orientationLock).toBeNull();
});

it('pauses a video under another screen', async () => {
  await openViewer('Video 2 of 3');
  await press('Play Video 2 of 3');
  await act(async () => router.push('/other'));
  expect([...phone.playing]).toEqual([]);
});

it('seeks in a sound by a drag, and by a screen reader', async () => {
  await openViewer();
  await press('Close');
  await press('Play Audio 3 of 3');
  const bar = screen.getByRole('slider');
  fireEvent(bar, 'layout', { nativeEvent: { layout: { width: 130 } } });
  fireEvent(bar, 'responderGrant', { nativeEvent: { pageX: 60, locationX: 10 } });
  await act(async () => fireEvent(bar, 'responderRelease', { nativeEvent: { pageX: 130 } }));
  expect(screen.getByText('0:40 / 1:05')).toBeOnTheScreen();
  await act(async () => fireEvent(bar, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } }));
  expect(screen.getByText('0:30 / 1:05')).toBeOnTheScreen();
});

it('turns the page on a long swipe, but not on a short one, past the end, or while zoomed', async () => {
  await openViewer();
  for (const distance of [-20, 400]) await swipe(distance);
  await gesture('viewer-pinch', { scale: 3 });
  await swipe(-400);
  expect(screen.getByText('1 / 3')).toBeOnTheScreen();
  await gesture('viewer-pinch', { scale: 0.1 });
  await swipe(-400);
  expect(await screen.findByText('2 / 3')).toBeOnTheScreen();
});

it('plays video and sound only when asked, and stops each on leaving its page', async () => {
  await openViewer('Video 2 of 3');
  expect([...phone.playing]).toEqual([]);
  await press('Play Video 2 of 3');
  expect([...phone.playing]).toEqual([linkTo(video)]);
  await press('Next');
  await press('Play Audio 3 of 3');
  expect([...phone.playing]).toEqual([linkTo(sound)]);
  await press('Previous');
  expect([...phone.playing]).toEqual([]);
});

it('drops the picture when its post is deleted', async () => {
  await openViewer();
  fakeServer.on(api.getPost, () => Promise.reject(refusal('not_found')));
  await act(() => queryClient.invalidateQueries());
  expect(await screen.findByText('This is no longer available.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save to camera roll' })).toBeNull();
});

it('shows six tiles of a larger post, and counts the rest', async () => {
  await renderScreen(
    <MediaGrid post={{ id: post.id, media: Array.from({ length: 20 }, (_, n) => mediaItem(n)) }} />,
  );
  expect(screen.getAllByRole('button')).toHaveLength(6);
  expect(screen.getByText('+14')).toBeOnTheScreen();
});

describe('the album', () => {
  it('starts a new row for each month', () => {
    const items = [5, 5, 5, 5, 4, 3, 3].map((month, n) => postedIn(month, n));
    expect(albumRows(items, 3).map((row) => (row.kind === 'tiles' ? row.items.length : 'month'))).toEqual([
      'month',
      3,
      1,
      'month',
      1,
      'month',
      2,
    ]);
  });

  it('says what will appear in it while it is empty', async () => {
    fakeServer.on(api.listAlbum, () => ({ data: [], nextCursor: null }));
    await renderScreen(<AlbumScreen classId={CLASS_ID} />);
    expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
  });

  it('loads further pages for the viewer, which stays on its photo when newer ones arrive', async () => {
    const newest = [postedIn(5, 1)];
    fakeServer.on(api.listAlbum, ({ query }) =>
      query.cursor ? { data: [postedIn(4, 2)], nextCursor: null } : { data: [...newest], nextCursor: 'more' },
    );
    await renderRoutes(
      { index: () => null, viewer: ViewerScreen },
      `/viewer?classId=${CLASS_ID}&mediaId=${mediaItem(2).id}`,
    );
    expect(await screen.findByText('2 / 2')).toBeOnTheScreen();
    newest.unshift(postedIn(6, 3));
    await act(() => queryClient.invalidateQueries());
    expect(await screen.findByText('3 / 3')).toBeOnTheScreen();
  });
});
