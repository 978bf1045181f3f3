import { api, type MediaItem } from '@school-family/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';
import { launchCameraAsync } from 'expo-image-picker';
import * as Linking from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { AttachmentPicker } from '@/features/media/AttachmentPicker';
import { AvatarPicker } from '@/features/media/AvatarPicker';
import { recoverPicks } from '@/features/media/recovered';
import { useAttachments, type Attachments } from '@/features/media/useAttachments';
import { SILENCE_LIMIT_MS } from '@/lib/files/silence';
import { cachedFile, mediaItem, phone, type SeenUpload } from '../support/device';
import { renderScreen } from '../support/render';
import { fakeServer, noReply, refusal } from '../support/server';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openSettings: jest.fn() }));

const MB = 1024 * 1024;
const OK = { status: 200, body: '{"data":null}' };
let attachments: Attachments;

const press = (name: string) => act(async () => void fireEvent.press(screen.getByRole('button', { name })));
const finish = () => act(() => attachments.finish().catch((error) => error.code));
const idsOf = (...numbers: number[]) => numbers.map((n) => mediaItem(n).id);
const picture = (name: string, sizeBytes?: number) => ({
  type: 'image' as const,
  uri: cachedFile(name, sizeBytes),
  fileName: name,
});
const video = (name: string, sizeBytes: number, duration: number) => ({
  ...picture(name, sizeBytes),
  type: 'video' as const,
  duration,
});

async function pick(button: string, picks: typeof phone.picks) {
  phone.picks = picks;
  await press(button);
}

/** Holds each upload until the test answers it. */
function holdUploads() {
  const answers = new Map<SeenUpload, (reply: typeof OK) => void>();
  phone.answerUpload = (upload) => new Promise((resolve) => answers.set(upload, resolve));
  return (index: number, reply = OK) => act(async () => answers.get(phone.uploads[index]!)!(reply));
}

function compose(existing?: MediaItem[]) {
  function Form() {
    const current = useAttachments(existing);
    attachments = current;
    return <AttachmentPicker attachments={current} />;
  }
  return renderScreen(<Form />);
}

beforeEach(() => {
  fakeServer.on(api.initUpload, () => ({ uploadId: mediaItem(fakeServer.calls(api.initUpload).length).id }));
  fakeServer.on(api.completeUpload, ({ body }) =>
    mediaItem(0, { id: (body as { uploadId: string }).uploadId }),
  );
  fakeServer.on(api.discardUpload, () => null);
});
afterEach(() => {
  jest.clearAllMocks();
  jest.useRealTimers();
});

it('uploads three at a time with progress, and keeps the order chosen', async () => {
  const answer = holdUploads();
  await compose();
  await pick(
    'Gallery',
    ['a', 'b', 'c', 'd'].map((name) => picture(`${name}.heic`)),
  );
  await waitFor(() => expect(phone.uploads).toHaveLength(3));
  expect(screen.getAllByText('Waiting')).toHaveLength(1);
  expect(phone.uploads[0]).toMatchObject({
    url: `http://server.test/media/${mediaItem(1).id}`,
    options: {
      httpMethod: 'PUT',
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      headers: { Authorization: 'Bearer access-1' },
    },
  });
  act(() => phone.uploads[0]!.progress(0.5));
  expect(screen.getByText('Uploading 47%')).toBeOnTheScreen();

  let sent: string[] | undefined;
  void attachments.finish().then((ids) => (sent = ids));
  for (const index of [2, 1]) await answer(index);
  await waitFor(() => expect(phone.uploads).toHaveLength(4));
  await answer(3);
  expect(sent).toBeUndefined();
  await answer(0);
  await waitFor(() => expect(sent).toEqual(idsOf(1, 2, 3, 4)));
});

it('Acceptance 6: refuses a 400 MB video, and one over five minutes, before sending a byte', async () => {
  await compose();
  const picks = [
    video('big.mov', 400 * MB, 60_000),
    video('long.mov', MB, 301_000),
    picture('huge.jpg', 21 * MB),
  ];
  await pick('Gallery', picks);
  expect(
    await screen.findByText(/big.mov: This video is too large. Videos can be up to 300 MB./),
  ).toBeOnTheScreen();
  expect(screen.getByText(/long.mov: This video is too long/)).toBeOnTheScreen();
  expect(screen.getByText(/huge.jpg: This photo is too large. Photos can be up to 20 MB./)).toBeOnTheScreen();
  await pick('Audio file', [{ uri: cachedFile('song.wav', 51 * MB), name: 'song.wav' }]);
  expect(await screen.findByText(/song.wav: This audio file is too large/)).toBeOnTheScreen();
  expect([fakeServer.calls(api.initUpload), phone.uploads, attachments.count]).toEqual([[], [], 0]);
  expect(new File(picks[0]!.uri).exists).toBe(false);
});

it('asks before a post goes without a refused video, even after a picker was backed out of', async () => {
  await compose();
  await pick('Gallery', [video('big.mov', 400 * MB, 60_000)]);
  await pick('Gallery', null);
  for (const [answer, goes] of [
    ['Cancel', false],
    ['Send without', true],
  ] as const) {
    let asked!: Promise<boolean>;
    act(() => void (asked = attachments.confirmRefusals()));
    expect(screen.getByText('Send without the files that were not attached?')).toBeOnTheScreen();
    await press(answer);
    expect(await asked).toBe(goes);
  }
  expect(await attachments.confirmRefusals()).toBe(true);
});

it('never deletes the only copy of a video that the camera made too large', async () => {
  await compose();
  await pick('Record video', [video('concert.mov', 400 * MB, 110_000)]);
  expect(await screen.findByText(/too large.*saved to your camera roll/)).toBeOnTheScreen();
  expect(phone.cameraRoll).toMatchObject([{ name: 'concert.mov' }]);

  phone.allows.addPhotos = false;
  const encore = video('encore.mov', 400 * MB, 110_000);
  await pick('Record video', [encore]);
  await press('Cancel');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(encore.uri));
  expect(new File(encore.uri).exists).toBe(true);
  expect(screen.queryByText(/saved to your camera roll/)).toBeNull();
});

it('keeps the only copy of a video that the server refused, when it is removed from the post', async () => {
  fakeServer.on(api.initUpload, () => Promise.reject(refusal('storage_full')));
  await compose();
  await pick('Record video', [video('concert.mov', 40 * MB, 110_000)]);
  expect(await finish()).toBe('media_not_ready');
  await act(async () => fireEvent.press(screen.getByRole('button', { name: /^Remove/ })));
  await screen.findByText(/saved to your camera roll/);
  expect([attachments.count, phone.cameraRoll]).toMatchObject([0, [{ name: 'concert.mov' }]]);
});

it('offers the photo that was being taken when Android ended the app', async () => {
  const android = jest.replaceProperty(Platform, 'OS', 'android');
  await compose();
  phone.lostPicks = [picture('garden.jpg')];
  await act(recoverPicks);
  // The system hands it over once, and it outlasts a second launch.
  await act(recoverPicks);
  android.restore();
  await press('Attach it');
  expect(await finish()).toEqual(idsOf(1));
  await act(recoverPicks);
  expect(screen.queryByText('Attach it')).toBeNull();
});

it('gives up on a silent upload, but not on a slow one or on a server that is still working', async () => {
  holdUploads();
  await compose();
  jest.useFakeTimers();
  const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
  await pick('Gallery', [picture('silent.jpg'), picture('slow.jpg')]);
  fakeServer.on(api.completeUpload, () => Promise.reject(refusal('media_not_ready')));
  for (const sent of [0.3, 0.6, 1]) {
    await wait(SILENCE_LIMIT_MS - 1000);
    act(() => phone.uploads[1]!.progress(sent));
  }
  await wait(2 * SILENCE_LIMIT_MS);
  fakeServer.on(api.completeUpload, () => mediaItem(2));
  await wait(5000);
  expect(screen.getByText(/took too long/)).toBeOnTheScreen();
  expect(attachments.uploads.map(({ state }) => state.status)).toEqual(['failed', 'done']);
  expect(phone.uploads).toHaveLength(2);
});

it("shows an old draft's photo by a fresh link, since its own has expired", async () => {
  fakeServer.on(api.completeUpload, () => mediaItem(1, { thumbUrl: '/thumb?t=fresh' }));
  await compose([mediaItem(1, { createdAt: new Date(Date.now() - 3 * 86_400_000).toISOString() })]);
  await waitFor(() => expect(screen.UNSAFE_getByType(Image).props.source.uri).toContain('t=fresh'));
});

it('stops at twenty, counting those that the post already has', async () => {
  await compose(Array.from({ length: 19 }, (_, n) => mediaItem(100 + n)));
  expect(attachments.changed).toBe(false);
  await pick('Gallery', [picture('a.jpg'), picture('b.jpg'), picture('c.jpg')]);
  expect(await screen.findByText(/up to 20 attachments, so 2 of these/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  expect([(await finish()).length, attachments.changed]).toEqual([20, true]);
});

it('holds the post back for a failed item, which can be retried or removed', async () => {
  phone.answerUpload = async ({ uri }) => {
    if (uri.endsWith('offline.jpg')) throw new Error('The Internet connection appears to be offline.');
    return { status: 400, body: JSON.stringify({ error: { code: 'media_damaged', message: '' } }) };
  };
  await compose();
  await pick('Gallery', [picture('offline.jpg'), picture('broken.jpg')]);
  expect(await screen.findByText(/empty, damaged or cut short/)).toBeOnTheScreen();
  expect(await finish()).toBe('media_not_ready');

  phone.answerUpload = async () => OK;
  await press('Retry offline.jpg');
  await press('Remove broken.jpg');
  expect(await finish()).toEqual(idsOf(1));
  expect(fakeServer.calls(api.discardUpload).map(({ params }) => params.uploadId)).toEqual(idsOf(2));
});

it('sends a video with its poster, and does not send them again when only the last step failed', async () => {
  fakeServer.on(api.completeUpload, () => Promise.reject(noReply()));
  await compose();
  await pick('Record video', [video('dance.mov', 200 * MB, 300_200)]);
  await screen.findByRole('button', { name: 'Retry dance.mov' });
  fakeServer.on(api.completeUpload, () => mediaItem(1, { type: 'video' }));
  await press('Retry dance.mov');
  expect(await finish()).toEqual(idsOf(1));
  expect(fakeServer.calls(api.initUpload)).toMatchObject([
    { body: { type: 'video', sizeBytes: 200 * MB, durationSec: 300.2 } },
  ]);
  expect(phone.uploads.map(({ url }) => url.split('/').pop())).toEqual([mediaItem(1).id, 'poster']);
  expect(new File(phone.uploads[1]!.uri).exists).toBe(false);
});

it('renews a token that expired while the file waited', async () => {
  fakeServer.on(api.refreshTokens, () => ({ accessToken: 'access-2', refreshToken: 'refresh-2' }));
  const expired = { status: 401, body: JSON.stringify({ error: { code: 'unauthenticated', message: '' } }) };
  phone.answerUpload = async ({ options }) =>
    options.headers.Authorization === 'Bearer access-2' ? OK : expired;
  await compose();
  await pick('Take photo', [picture('a.jpg')]);
  expect(await finish()).toEqual(idsOf(1));
});

it('uploads again what the server has swept while the form lay open', async () => {
  await compose();
  await pick('Take photo', [picture('a.jpg')]);
  await screen.findByText('Uploaded');
  const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 48 * 3_600_000);
  expect(await finish()).toEqual(idsOf(2));
  later.mockRestore();
});

it('on closing, cancels what is under way, keeps what is done, and leaves no copy on the phone', async () => {
  const answer = holdUploads();
  const view = await compose();
  const picks = [picture('done.jpg'), picture('slow.jpg')];
  await pick('Gallery', picks);
  await waitFor(() => expect(phone.uploads).toHaveLength(2));
  await answer(0);
  await screen.findByText('Uploaded');
  const sending = attachments.finish().catch((error) => error.code);
  view.unmount();
  expect(await sending).toBe('media_not_ready');
  expect(phone.uploads[1]!.cancelled).toBe(true);
  await waitFor(() =>
    expect(fakeServer.calls(api.discardUpload).map(({ params }) => params.uploadId)).toEqual(idsOf(2)),
  );
  expect(picks.map(({ uri }) => new File(uri).exists)).toEqual([false, false]);
});

it.each([
  ['camera', 'Take photo', 'Camera access is off'],
  ['microphone', 'Record video', 'Microphone access is off'],
] as const)(
  'explains a refused %s and opens Settings, while the gallery still works',
  async (permission, button, title) => {
    phone.allows[permission] = false;
    await compose();
    await pick(button, [picture('a.jpg')]);
    expect(await screen.findByText(title)).toBeOnTheScreen();
    await press('Open settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    expect(launchCameraAsync).not.toHaveBeenCalled();
    await press('Gallery');
    expect(await finish()).toEqual(idsOf(1));
  },
);

it('hands over a profile photo once it is uploaded, and null when it is removed', async () => {
  const [onChange, onBusyChange] = [jest.fn(), jest.fn()];
  await renderScreen(<AvatarPicker name="Kim" onChange={onChange} onBusyChange={onBusyChange} />);
  await pick('Choose photo', [picture('huge.jpg', 30 * MB)]);
  expect(await screen.findByText(/too large/)).toBeOnTheScreen();
  await pick('Choose photo', [picture('face.jpg')]);
  await screen.findByRole('button', { name: 'Remove photo' });
  await press('Remove photo');
  expect(onChange.mock.calls).toEqual([idsOf(1), [null]]);
  expect(onBusyChange.mock.calls).toEqual([[true], [false]]);
});
