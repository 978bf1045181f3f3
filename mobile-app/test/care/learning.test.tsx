import { api, type Post, type SchoolClass } from '@school-family/contract';
import { notifyManager } from '@tanstack/react-query';
import { act, cleanup, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { openSettings } from 'expo-linking';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { PlayerScreen } from '@/features/learning/PlayerScreen';
import { youtubePlayerUrl } from '@/features/learning/youtube';
import { ViewerScreen } from '@/features/viewer/ViewerScreen';
import { children, postNumber, serveClass } from '../posts/fixtures';
import { mediaItem, phone } from '../support/device';
import { renderRoutes } from '../support/render';
import { fakeServer, noReply, refusal } from '../support/server';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openSettings: jest.fn() }));

// On a timer, a query's result would arrive after the act() that caused it.
notifyManager.setScheduler(queueMicrotask);

const LINK = 'https://notebook.example/item/7';
const audio = mediaItem(1, { type: 'audio' });
const isAndroid = Platform.OS === 'android';

const button = (name: string) => screen.queryByRole('button', { name });
async function press(name: string, role = 'button') {
  const found = (await screen.findAllByRole(role, { name })).at(-1)!;
  await act(async () => void fireEvent.press(found));
}
const recordings = () => Paths.cache.list().filter(({ name }) => name.includes('recording'));
const page = () => screen.getByLabelText('Learning material').props;

async function openPlayer(changes: Partial<Post> = {}, schoolClass: Partial<SchoolClass> = {}) {
  const audience = { wholeClass: false, audienceChildIds: [children[0]!.id] };
  const post = postNumber(1, { kind: 'learning', learningContentUrl: LINK, ...audience, ...changes });
  serveClass({ role: 'parent', ...schoolClass });
  fakeServer.on(api.getPost, () => post);
  fakeServer.on(api.markPostRead, () => null);
  fakeServer.on(api.listSubmissions, () => []);
  fakeServer.on(api.initUpload, () => ({ uploadId: audio.id }));
  fakeServer.on(api.completeUpload, () => audio);
  fakeServer.on(api.createSubmission, () => ({}));
  const Blank = () => null;
  await renderRoutes({
    index: Blank,
    other: Blank,
    viewer: ViewerScreen,
    player: () => <PlayerScreen postId={post.id} />,
  });
  await act(async () => router.push('/player'));
  await screen.findByText('Recordings');
}

async function record() {
  await press('Record');
  await press('Stop');
}

describe('the page', () => {
  it('gets the microphone only on a say-so, even after the app has recorded', async () => {
    await openPlayer();
    await record();
    expect(page().mediaCapturePermissionGrantType).toBe('prompt');
    expect(page().javaScriptEnabled).toBe(!isAndroid);
    expect(!!screen.queryByText(/notebook\.example .* microphone/)).toBe(isAndroid);
    if (isAndroid) await press('Allow and start');
    expect(page().javaScriptEnabled).toBe(true);
  });

  it('stops under another screen, and a say-so does not carry over', async () => {
    await openPlayer();
    if (isAndroid) await press('Allow and start');
    await act(async () => router.push('/other'));
    expect(screen.queryByLabelText('Learning material', { includeHiddenElements: true })).toBeNull();
    await act(async () => router.back());
    expect(page().javaScriptEnabled).toBe(!isAndroid);
  });

  it('is given no token and no bridge, and can go nowhere but to https pages', async () => {
    await openPlayer();
    const { source, onMessage, incognito, onShouldStartLoadWithRequest: mayLoad } = page();
    expect({ source, onMessage, incognito }).toEqual({ source: { uri: LINK }, incognito: true });
    const addresses = [LINK, 'http://notebook.example', 'file:///data', 'tel:119', 'intent://scan'];
    expect(addresses.filter((url) => mayLoad({ url }))).toEqual([LINK]);
  });

  it("plays a YouTube link in YouTube's player, which is told the server's origin", async () => {
    await openPlayer({ learningContentUrl: 'https://youtu.be/abcDEF12_-3?si=tracking' });
    expect(page().source).toEqual({
      uri: 'https://www.youtube-nocookie.com/embed/abcDEF12_-3?playsinline=1&rel=0',
      headers: { Referer: 'http://server.test/' },
    });
  });

  it.each([
    [
      'https://m.youtube.com/watch?v=abcDEF12_-3&list=RD1&t=1m30s',
      'abcDEF12_-3?playsinline=1&rel=0&start=90',
    ],
    ['https://www.youtube.com/shorts/abcDEF12_-3/?t=7', 'abcDEF12_-3?playsinline=1&rel=0&start=7'],
    ['https://youtube.com/playlist?list=PL1', 'videoseries?playsinline=1&rel=0&list=PL1'],
    ['https://www.youtube.com/@channel', undefined],
    ['https://www.youtube.com/watch?v=../../account', undefined],
    ['https://youtube.com.example/watch?v=abcDEF12_-3', undefined],
  ])('finds the player for %s', (link, player) => {
    expect(youtubePlayerUrl(link)?.split('/embed/')[1]).toBe(player);
  });

  it('offers a retry when it cannot be loaded', async () => {
    await openPlayer();
    await act(async () => page().onError());
    expect(screen.getByText('The page could not be loaded.')).toBeTruthy();
    await press('Retry');
    expect(page().source.uri).toBe(LINK);
  });
});

describe('recording', () => {
  it('Acceptance 10: explains a refused microphone, and sends the recording once it is allowed', async () => {
    phone.allows.microphone = false;
    await openPlayer();
    await press('Record');
    await press('Open settings');
    expect(openSettings).toHaveBeenCalled();
    expect(button('Stop')).toBeNull();

    phone.allows.microphone = true;
    await press('Record');
    expect(setAudioModeAsync).toHaveBeenLastCalledWith({ allowsRecording: true, playsInSilentMode: true });
    await press('Stop');
    await press('Play Your recording');
    const [uri] = phone.playing;
    await press('Send recording');
    await screen.findByText('Recording sent to the teacher');
    expect(fakeServer.calls(api.initUpload)[0]!.body).toMatchObject({ type: 'audio', durationSec: 3 });
    expect(phone.uploads.map((upload) => upload.uri)).toEqual([uri]);
    expect(fakeServer.calls(api.createSubmission)[0]!.body).toEqual({
      childId: children[0]!.id,
      mediaId: audio.id,
    });
    expect(new File(uri!).exists).toBe(false);
  });

  it('keeps the recording through a failed upload and a lost reply, and sends it as one', async () => {
    await openPlayer();
    await record();
    const { answerUpload } = phone;
    phone.answerUpload = () => Promise.reject(new Error('No signal'));
    await press('Send recording');
    await screen.findByText(/Could not reach the server/);
    expect(new File(phone.uploads[0]!.uri).exists).toBe(true);

    phone.answerUpload = answerUpload;
    fakeServer.on(api.createSubmission, () => Promise.reject(noReply('ETIMEDOUT')));
    await press('Send recording');
    await screen.findByText(/took too long/);
    fakeServer.on(api.createSubmission, () => ({}));
    await press('Send recording');
    await screen.findByText('Recording sent to the teacher');
    const [first, second] = fakeServer.calls(api.createSubmission);
    expect(second).toEqual(first);
    expect(first!.headers['Idempotency-Key']).toBeTruthy();
  });

  it('keeps the recording through a restart, and does not send it a second time', async () => {
    await openPlayer();
    await record();
    fakeServer.on(api.createSubmission, () => Promise.reject(noReply('ETIMEDOUT')));
    await press('Send recording');
    await screen.findByText(/took too long/);

    cleanup();
    await openPlayer();
    await screen.findByText('This recording has not been sent yet.');
    fakeServer.on(api.createSubmission, () => Promise.reject(refusal('already_sent')));
    await press('Send recording');
    await screen.findByText('Recording sent to the teacher');
    const keys = fakeServer.calls(api.createSubmission).map(({ headers }) => headers['Idempotency-Key']);
    expect(keys).toEqual([expect.any(String), keys[0]]);
    expect(recordings()).toEqual([]);
  });

  it('asks whose it is when the material is for two siblings', async () => {
    await openPlayer({ wholeClass: true });
    await record();
    await screen.findByRole('radio', { name: 'Seoa' });
    await press('Send recording');
    expect(screen.getByText('Choose a child.')).toBeTruthy();
    await press('Seoa', 'radio');
    await press('Send recording');
    await waitFor(() =>
      expect(fakeServer.calls(api.createSubmission)).toMatchObject([{ body: { childId: children[1]!.id } }]),
    );
  });

  it('does not claim to have sent it for one sibling when an earlier try named the other', async () => {
    await openPlayer({ wholeClass: true });
    await record();
    fakeServer.on(api.createSubmission, () => Promise.reject(refusal('already_sent')));
    await press('Seoa', 'radio');
    await press('Send recording');
    await screen.findByText(/Check which child it is listed under/);
  });

  it('ends and is kept when another screen opens, and is thrown away only after a question', async () => {
    await openPlayer();
    await press('Record');
    await act(async () => router.push('/other'));
    await screen.findByText(/^Recording stopped because you left/);
    await act(async () => router.back());
    await press('Play Your recording');
    const [uri] = phone.playing;

    await press('Back');
    expect(screen.getByText('Discard this recording?')).toBeTruthy();
    expect(new File(uri!).exists).toBe(true);
    await press('Discard');
    await waitFor(() => expect(recordings()).toEqual([]));
  });

  it('goes on, with the screen kept awake, while a picture is looked at', async () => {
    await openPlayer({ media: [mediaItem(2), mediaItem(3, { type: 'video' })] });
    await press('Record');
    await press('Photo 1 of 1');
    await screen.findByText('Still recording');
    expect([screen.getByText('1 / 1'), phone.keptAwake]).toEqual([expect.anything(), true]);
    await press('Close');
    await press('Stop');
    expect([button('Send recording'), phone.keptAwake]).toEqual([expect.anything(), false]);
  });

  it('gives the microphone back when the screen is left in the middle of it', async () => {
    await openPlayer();
    await press('Record');
    await press('Back');
    await press('Discard');
    await waitFor(() =>
      expect(setAudioModeAsync).toHaveBeenLastCalledWith({ allowsRecording: false, playsInSilentMode: true }),
    );
  });

  it('offers no player meanwhile, since starting one ends the recording on an iPhone', async () => {
    await openPlayer({ media: [audio] });
    const players = () => screen.queryAllByRole('button', { name: /^Play / });
    expect(players()).toHaveLength(1);
    await press('Record');
    expect(players()).toHaveLength(0);
  });

  it('stops by itself before it outgrows the limit', async () => {
    phone.recordedMs = 30 * 60_000;
    await openPlayer();
    await press('Record');
    expect(await screen.findByText('30:00')).toBeTruthy();
  });

  it('refuses a take with no sound in it', async () => {
    phone.recordedMs = 100;
    await openPlayer();
    await record();
    expect(screen.getByText('That was too short. Record again.')).toBeTruthy();
    expect(button('Send recording')).toBeNull();
  });

  it.each([{ role: 'teacher' as const }, { archived: true }])(
    'is not offered with %j',
    async (schoolClass) => {
      await openPlayer({}, schoolClass);
      expect(button('Record')).toBeNull();
    },
  );
});
