import { api, type Post } from '@school-family/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking, type AppStateStatus } from 'react-native';
import { listedPost, postListKey, refreshPostScreen } from '@/features/posts/cache';
import { followPosts } from '@/features/posts/live';
import { PostScreen } from '@/features/postDetail/PostScreen';
import { queryClient } from '@/lib/queries';
import { onServerMessage, publishServerMessage } from '@/lib/serverMessages';
import { renderScreen } from '../support/render';
import { fakeServer, refusal } from '../support/server';
import { CLASS_ID, heldBack, postNumber, serveClass, uuid } from './fixtures';

onServerMessage(followPosts);

async function openPost(post: Post) {
  fakeServer.on(api.getPost, () => post);
  fakeServer.on(api.listComments, () => []);
  fakeServer.on(api.markPostRead, () => null);
  await renderScreen(<PostScreen postId={post.id} />);
  await screen.findByText('No comments yet.');
}

function moveApp(state: AppStateStatus) {
  AppState.currentState = state;
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.filter(([event]) => event === 'change');
  return act(async () => listeners.forEach(([, listener]) => listener(state)));
}

const receipts = () => fakeServer.calls(api.markPostRead).length;

it('counts a notice as read when it is looked at, not while the phone is in a pocket', async () => {
  serveClass({ role: 'parent' });
  await moveApp('background');
  await openPost(postNumber(1, { read: false }));
  expect(receipts()).toBe(0);
  await moveApp('active');
  await waitFor(() => expect(receipts()).toBe(1));
});

it('does not answer a request to read again just because the screen was left open', async () => {
  serveClass({ role: 'parent' });
  const post = postNumber(1, { read: false });
  await openPost(post);
  fakeServer.on(api.getPost, () => ({ ...post, title: 'Changed' }));
  await act(async () => publishServerMessage({ type: 'post_updated', classId: CLASS_ID, targetId: post.id }));
  await screen.findByText('Changed');
  expect(receipts()).toBe(1);
});

it("opens a link in the phone's browser", async () => {
  serveClass();
  await openPost(postNumber(1, { body: 'forms.gle/abc에서 신청해 주세요.' }));
  await act(async () => fireEvent.press(screen.getByRole('link', { name: 'forms.gle/abc' })));
  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith('https://forms.gle/abc'));
});

it('hides Delete once the server has refused it', async () => {
  serveClass();
  await openPost(postNumber(1, { deletable: true }));
  fakeServer.on(api.deletePost, () => Promise.reject(refusal('forbidden')));
  fakeServer.on(api.getPost, () => postNumber(1, { deletable: false }));
  fireEvent.press(screen.getByRole('button', { name: 'Delete post' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Delete post' })).not.toBeOnTheScreen());
  expect(screen.getByText('Post 1')).toBeOnTheScreen();
});

it('keeps what is typed while a comment is on its way', async () => {
  serveClass();
  const post = postNumber(1);
  await openPost(post);
  const slow = heldBack();
  fakeServer.on(api.createComment, () => slow.answer);
  fireEvent.changeText(screen.getByLabelText('Comment'), 'Thank you.');
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send comment' })));
  fireEvent.changeText(screen.getByLabelText('Comment'), 'Thank you.And one more');
  const { author, authorId, createdAt } = post;
  await act(async () =>
    slow.release({
      id: uuid(5),
      postId: post.id,
      author,
      authorId,
      createdAt,
      childId: null,
      body: 'Thank you.',
    }),
  );
  await waitFor(() => expect(screen.getByLabelText('Comment')).toHaveDisplayValue('And one more'));
});

it('does not bring a deleted post back from a list that still holds it', async () => {
  serveClass();
  const post = postNumber(1);
  const list = { pages: [{ data: [post], nextCursor: null }], pageParams: [undefined] };
  queryClient.setQueryData(postListKey(CLASS_ID, {}), list);
  await openPost(post);
  fakeServer.on(api.getPost, () => Promise.reject(refusal('not_found')));
  await act(() => refreshPostScreen(post.id));
  await screen.findByText('This post was deleted, or you can no longer see it');
  expect(listedPost(post.id)).toBeUndefined();
});
