import AsyncStorage from '@react-native-async-storage/async-storage';
import { api } from '@school-family/contract';
import { onlineManager } from '@tanstack/react-query';
import { act, cleanup, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Text } from '@/components';
import { ComposeScreen } from '@/features/compose/ComposeScreen';
import { EditPostScreen } from '@/features/compose/EditPostScreen';
import { blankDraft, loadDrafts, saveDraft } from '@/features/compose/drafts';
import { blankValues } from '@/features/compose/postForm';
import { draftSlot } from '@/features/drafts/draftStore';
import { wipeDevice } from '@/lib/wipe';
import { cachedFile, phone } from '../support/device';
import { renderRoutes, signIn } from '../support/render';
import { fakeServer, noReply, refusal } from '../support/server';
import { children, CLASS_ID, heldBack, postNumber, serveClass, uuid } from './fixtures';

const press = async (role: string, name: string) => {
  const target = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(target));
};
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const keysSent = () => fakeServer.calls(api.createPost).map(({ headers }) => headers['Idempotency-Key']);
const draftBodies = async (classId = CLASS_ID) =>
  (await loadDrafts(classId)).map(({ values }) => values.body);

async function openCompose() {
  await renderRoutes(
    { index: () => <Text>Home</Text>, compose: () => <ComposeScreen classId={CLASS_ID} /> },
    '/compose',
  );
  await screen.findByLabelText('Message');
}

beforeEach(() => {
  serveClass();
  fakeServer.on(api.checkPost, () => ({ findings: [] }));
});

it('keeps the text, the audience and the key through a failed send and a restart', async () => {
  fakeServer.on(api.createPost, () => Promise.reject(noReply('ETIMEDOUT')));
  await openCompose();
  await type('Message', 'Minjun had a mild fever.');
  await press('radio', 'Chosen children');
  await press('checkbox', 'Minjun');
  await press('button', 'Send');
  await screen.findByText('The server took too long to answer. Try again.');

  cleanup();
  fakeServer.on(api.createPost, () => postNumber(1));
  await openCompose();
  await press('button', 'Send');
  await screen.findByText('Home');

  const [first, second] = fakeServer.calls(api.createPost);
  expect(second?.body).toEqual(first?.body);
  expect(second?.body).toMatchObject({
    body: 'Minjun had a mild fever.',
    wholeClass: false,
    audienceChildIds: [children[0]!.id],
  });
  expect(keysSent()).toEqual([expect.any(String), keysSent()[0]]);
  expect(await draftBodies()).toEqual([]);
});

it('refuses a draft whose only chosen child has left, and does not send it to everyone', async () => {
  await signIn();
  const values = {
    ...blankValues('news'),
    body: 'Private',
    wholeClass: false,
    audienceChildIds: [uuid(999)],
  };
  await saveDraft({ ...blankDraft(CLASS_ID, 'news'), values });
  await openCompose();
  await screen.findByRole('checkbox', { name: 'Minjun' });
  await press('button', 'Send');
  await screen.findByText('Choose at least one child.');
  expect(keysSent()).toEqual([]);
});

it('does not offer a draft to another class, or to whoever signs in next', async () => {
  await openCompose();
  await type('Message', 'Mine');
  await waitFor(async () => expect(await draftBodies()).toEqual(['Mine']));
  expect(await draftBodies(uuid(7))).toEqual([]);
  screen.unmount();
  await act(wipeDevice);
  expect(await draftBodies()).toEqual([]);
});

it('asks before leaving when the device could not keep the draft', async () => {
  await renderRoutes({ index: () => <Text>Home</Text>, compose: () => <ComposeScreen classId={CLASS_ID} /> });
  act(() => router.push('/compose'));
  const message = await screen.findByLabelText('Message');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('The disk is full'));
  await act(async () => fireEvent.changeText(message, 'Hello'));
  await press('button', 'Back');
  expect(await screen.findByText('Discard what you wrote?')).toBeOnTheScreen();
});

it('an edit sends only what was changed', async () => {
  const post = postNumber(1, { body: 'Bring a hat.' });
  fakeServer.on(api.getPost, () => post);
  fakeServer.on(api.editPost, () => post);
  await renderRoutes(
    { index: () => <Text>Home</Text>, edit: () => <EditPostScreen postId={post.id} /> },
    '/edit',
  );
  await type('Message', '');
  await press('button', 'Save');
  await screen.findByText('Home');
  expect(fakeServer.calls(api.editPost).map(({ body }) => body)).toEqual([
    { body: '', askToReread: false, allClasses: false, version: 1 },
  ]);
});

it('cannot send offline', async () => {
  await openCompose();
  act(() => onlineManager.setOnline(false));
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it("explains the day's urgent limit, and sends the same notice as an ordinary one", async () => {
  fakeServer.on(api.createPost, ({ body }) =>
    (body as { urgent: boolean }).urgent
      ? Promise.reject(refusal('urgent_limit', { retryAfterSec: 600 }))
      : postNumber(1),
  );
  await openCompose();
  await press('radio', 'Notice');
  await type('Title', 'Snow day');
  await press('checkbox', 'Urgent');
  await press('button', 'Send');
  await screen.findByText(/used today's urgent notices/);
  await press('checkbox', 'Urgent');
  await press('button', 'Send');
  await screen.findByText('Home');
});

it('takes the form away after a 403, and keeps the draft', async () => {
  await openCompose();
  await type('Message', 'Hello');
  serveClass({ role: 'parent' });
  fakeServer.on(api.createPost, () => Promise.reject(refusal('forbidden')));
  await press('button', 'Send');
  await screen.findByText('Only a teacher of this class can post here');
  expect(await draftBodies()).toEqual(['Hello']);
});

it('opens a draft from when a class had one, with its key, and says which of its photos have expired', async () => {
  await signIn();
  const photo = (n: number, daysOld: number) => ({
    id: uuid(n),
    type: 'photo',
    thumbUrl: null,
    createdAt: new Date(Date.now() - daysOld * 86_400_000).toISOString(),
  });
  const values = {
    kind: 'news',
    wholeClass: true,
    audienceChildIds: [],
    title: '',
    body: 'Snow',
    learningContentUrl: '',
    urgent: false,
  };
  await draftSlot(CLASS_ID, 'post').save({
    idempotencyKey: 'key',
    values,
    media: [photo(1, 3), photo(2, 60)],
  });
  fakeServer.on(api.createPost, () => postNumber(1));
  await openCompose();
  await screen.findByText(/^1 attachment is missing/);
  await press('button', 'Send');
  await screen.findByText('Home');
  expect(fakeServer.calls(api.createPost)).toMatchObject([{ body: { body: 'Snow', mediaIds: [uuid(1)] } }]);
  expect([keysSent(), await draftBodies()]).toEqual([['key'], []]);
});

it('says that a file is missing from a draft, if it was still uploading when the app ended', async () => {
  fakeServer.on(api.initUpload, () => heldBack().answer);
  await openCompose();
  await type('Message', 'Our picnic');
  phone.picks = [{ type: 'image', uri: cachedFile('hat.jpg'), fileName: 'hat.jpg' }];
  await press('button', 'Gallery');
  cleanup();
  await openCompose();
  await screen.findByText(/^1 attachment is missing/);
});
