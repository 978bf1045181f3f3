import { api } from '@school-family/contract';
import { act, cleanup, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { blankDraft, loadDrafts, saveDraft } from '@/features/compose/drafts';
import { blankValues } from '@/features/compose/postForm';
import { EditPostScreen } from '@/features/compose/EditPostScreen';
import { dropOrphanedDrafts } from '@/features/drafts/draftStore';
import { PostScreen } from '@/features/postDetail/PostScreen';
import { deviceStore } from '@/lib/deviceStore';
import { forgetInMemory } from '@/lib/wipe';
import { cachedFile, phone } from '../support/device';
import { renderScreen, signIn } from '../support/render';
import { fakeServer, noReply, refusal } from '../support/server';
import { children, CLASS_ID, heldBack, postNumber, serveClass, uuid } from './fixtures';

const post = postNumber(1);
const unsent = () => deviceStore.keys(/^unsent:/);
const press = (name: string) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

async function launch(Screen: typeof PostScreen) {
  cleanup();
  await forgetInMemory();
  await renderScreen(<Screen postId={post.id} />);
}

beforeEach(() => {
  serveClass();
  fakeServer.on(api.getPost, () => post);
  fakeServer.on(api.listComments, () => []);
  fakeServer.on(api.markPostRead, () => null);
  fakeServer.on(api.checkPost, () => ({ findings: [] }));
});

it('brings a comment back after a restart, with the key that keeps it from going twice', async () => {
  fakeServer.on(api.createComment, () => Promise.reject(noReply('ETIMEDOUT')));
  await launch(PostScreen);
  await type('Comment', 'See you at nine');
  await press('Send comment');
  await screen.findByText(/took too long/);

  await launch(PostScreen);
  await screen.findByDisplayValue('See you at nine');
  fakeServer.on(api.createComment, () => ({ ...post, id: uuid(5), childId: null }));
  await press('Send comment');
  await waitFor(async () => expect(await unsent()).toEqual([]));
  const [first, second] = fakeServer.calls(api.createComment);
  expect(second).toEqual(first);
});

it("never sends a teacher's answer to one family to the class, while the comments are loading", async () => {
  const fromFamily = {
    ...post,
    id: uuid(5),
    postId: post.id,
    childId: children[0]!.id,
    body: 'He has a rash',
  };
  fakeServer.on(api.getPost, () => ({ ...post, commentCount: 1 }));
  fakeServer.on(api.listComments, () => [fromFamily]);
  fakeServer.on(api.createComment, () => ({ ...fromFamily, id: uuid(6) }));
  await launch(PostScreen);
  fireEvent.press(await screen.findByRole('button', { name: /^Reply to Minjun/ }));
  await type('Comment', 'I will look at the rash');

  const comments = heldBack();
  fakeServer.on(api.listComments, () => comments.answer);
  await launch(PostScreen);
  await screen.findByDisplayValue('I will look at the rash');
  await press('Send comment');
  expect(fakeServer.calls(api.createComment)).toEqual([]);
  await act(async () => comments.release([fromFamily]));
  expect(await screen.findByRole('radio', { name: /Minjun/ })).toBeChecked();
});

it('asks a teacher whom a comment is for, while the comments that are there have not loaded', async () => {
  fakeServer.on(api.getPost, () => ({ ...post, commentCount: 1 }));
  fakeServer.on(api.listComments, () => heldBack().answer);
  await launch(PostScreen);
  await type('Comment', 'I will look at the rash');
  await press('Send comment');
  expect(await screen.findByRole('radio', { name: 'Whole class' })).not.toBeChecked();
  expect(fakeServer.calls(api.createComment)).toEqual([]);
});

it('says that a file is missing from an edit, if it was still uploading when the app ended', async () => {
  fakeServer.on(api.initUpload, () => heldBack().answer);
  await launch(EditPostScreen);
  await type('Message', 'Bring two hats');
  phone.picks = [{ type: 'image', uri: cachedFile('hat.jpg'), fileName: 'hat.jpg' }];
  await press('Gallery');
  await launch(EditPostScreen);
  await screen.findByText(/^1 attachment is missing/);
});

it('brings an edit back, without undoing a change made elsewhere to another field', async () => {
  await launch(EditPostScreen);
  await type('Message', 'Bring two hats');

  fakeServer.on(api.getPost, () => ({ ...post, title: 'Renamed' }));
  fakeServer.on(api.editPost, () => post);
  await launch(EditPostScreen);
  await screen.findByDisplayValue('Bring two hats');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Renamed');
  await press('Save');
  await waitFor(async () => expect(await unsent()).toEqual([]));
  expect(fakeServer.calls(api.editPost)[0]!.body).toEqual({
    body: 'Bring two hats',
    askToReread: false,
    allClasses: false,
    version: 1,
  });
});

it('drops what was begun on a post once the server says that the post is gone, and not before', async () => {
  await launch(EditPostScreen);
  await type('Message', 'Bring two hats');
  fakeServer.on(api.getPost, () => Promise.reject(noReply()));
  await dropOrphanedDrafts();
  expect(await unsent()).toHaveLength(1);
  fakeServer.on(api.getPost, () => Promise.reject(refusal('not_found')));
  await dropOrphanedDrafts();
  expect(await unsent()).toEqual([]);
});

it('drops the draft of a lost class, and keeps that of another', async () => {
  await signIn();
  const values = { ...blankValues('news'), body: 'Snow' };
  const classIds = [CLASS_ID, uuid(77)];
  for (const classId of classIds) await saveDraft({ ...blankDraft(classId, 'news'), values });
  fakeServer.on(api.getClass, ({ params }) =>
    params.id === CLASS_ID ? {} : Promise.reject(refusal('not_found')),
  );
  await dropOrphanedDrafts();
  expect(await Promise.all(classIds.map(loadDrafts))).toMatchObject([[{ values }], []]);
});
