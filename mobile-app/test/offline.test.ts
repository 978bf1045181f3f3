import AsyncStorage from '@react-native-async-storage/async-storage';
import { api, type Page, type Post } from '@school-family/contract';
import { waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { evictWhatIsGone } from '@/features/offline/eviction';
import { keepQueriesSaved, restoreQueries } from '@/features/offline/persistence';
import { savedPages } from '@/features/posts/queries';
import { flushReadOutbox, recordRead, restoreReadOutbox } from '@/features/posts/readOutbox';
import { rowOrFile } from '@/features/offline/rowOrFile';
import { allSavedPosts, savedPostsQuery } from '@/features/offline/cache';
import { thumbnailStore } from '@/features/offline/thumbnailStore';
import { thumbnailUri } from '@/features/offline/thumbnails';
import { storePost, type PostFilter } from '@/features/posts/cache';
import { followPosts } from '@/features/posts/live';
import { classKey, classListKey, queryClient } from '@/lib/queries';
import { restoreSession } from '@/lib/session';
import { forgetInMemory } from '@/lib/wipe';
import { CLASS_ID, heldBack, postNumber } from './posts/fixtures';
import { phone } from './support/device';
import { me, signIn } from './support/render';
import { fakeServer, refusal } from './support/server';

const post = (id: string, more = {}) =>
  ({
    id,
    classId: 'a',
    kind: 'notice',
    body: `Post ${id}`,
    read: false,
    version: 1,
    media: [],
    documents: [],
    ...more,
  }) as unknown as Post;
const photo = (id: string) => ({ id, thumbUrl: `/media/${id}/thumb?t=signed` });
const rows = async () =>
  (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, value]) => value ?? '');
const stored = async () => (await rows()).join('');

function fetchPosts(classId: string, data: Post[]) {
  fakeServer.on(api.listPosts, () => ({ data, nextCursor: null }));
  return queryClient.fetchQuery(savedPostsQuery(classId));
}

let running: (() => void)[] = [];
const stop = () => running.splice(0).forEach((each) => each());

async function restart(userId = me.id) {
  stop();
  await forgetInMemory();
  await restoreSession();
  await Promise.all([restoreQueries(userId), restoreReadOutbox()]);
}

beforeEach(async () => {
  await signIn();
  running = [keepQueriesSaved(me.id), evictWhatIsGone()];
});
afterEach(stop);

test('posts come back after a restart, for their account only, and requests never reach the disk', async () => {
  queryClient.setQueryData(classKey('a', 'requests'), [{ medicineName: 'Amoxicillin' }]);
  await fetchPosts('a', [post('1'), post('2', { kind: 'news' })]);
  await waitFor(async () => expect(await stored()).toContain('Post 2'));
  expect(await stored()).not.toContain('Amoxicillin');

  await restart();
  expect(savedPages('a', { kind: 'notice' })?.pages[0]?.data).toEqual([post('1')]);
  await restart('someone-else');
  expect(allSavedPosts()).toEqual([]);
  expect(await stored()).not.toContain('Post 2');
});

test("four classes of the longest posts keep all 100 each, inside Android's limits", async () => {
  const body = '가😀'.repeat(2500);
  const files = () => Paths.cache.list().filter(({ name }) => name.includes('queries'));
  for (const classId of ['a', 'b', 'c', 'd'])
    await fetchPosts(
      classId,
      Array.from({ length: 100 }, (_, n) => post(`${classId}${n}`, { body })),
    );
  await waitFor(async () => expect((await rowOrFile.getItem('queries'))?.includes('"d99"')).toBe(true));

  expect(Buffer.byteLength(await stored())).toBeLessThan(2e6);
  await restart();
  expect(allSavedPosts().filter((kept) => kept.body === body).length).toBe(400);

  expect(files()).toHaveLength(1);
  running = [keepQueriesSaved(me.id), evictWhatIsGone()];
  queryClient.setQueryData(classListKey, []);
  await waitFor(() => expect(files()).toEqual([]));
});

test('the longest text that stays in a row is one that Android can read back', async () => {
  await rowOrFile.setItem('long', '가'.repeat(600_000));
  const bytes = Buffer.byteLength((await AsyncStorage.getItem('long'))!);
  expect(bytes).toBeGreaterThan(1e6);
  expect(bytes).toBeLessThan(2e6);
  await rowOrFile.setItem('long', '가'.repeat(600_001));
  expect((await AsyncStorage.getItem('long'))!.length).toBeLessThan(10);
  expect((await rowOrFile.getItem('long'))!.length).toBe(600_001);
});

test('thumbnails are kept by id, and go with a deleted post and with a lost class', async () => {
  phone.answerDownload = async (url) => ({ status: 200, body: url });
  await fetchPosts('a', [post('1', { media: [photo('m1')] }), post('2', { media: [photo('m2')] })]);
  await waitFor(() => expect(thumbnailUri(photo('m2'))).toMatch(/^file:/));
  expect(await new File(thumbnailUri({ id: 'm1', thumbUrl: '/expired' })!).text()).toBe(
    'http://server.test/media/m1/thumb?t=signed',
  );

  followPosts({ type: 'post_deleted', classId: 'a', targetId: '1' });
  await waitFor(async () => expect(await thumbnailStore.list()).toEqual(['m2']));
  queryClient.setQueryData(classListKey, []);
  await waitFor(async () => expect(await thumbnailStore.list()).toEqual([]));
  expect(allSavedPosts()).toEqual([]);
});

test('a late list neither loses a new post from the saved copy nor brings a deleted one back', async () => {
  const at = (day: number) => ({ createdAt: `2027-01-0${day}T00:00:00.000Z` });
  await fetchPosts('a', [post('1', at(1))]);
  const late = heldBack<Page<Post>>();
  fakeServer.on(api.listPosts, () => late.answer);
  const fetching = queryClient.fetchQuery({ ...savedPostsQuery('a'), staleTime: 0 });

  storePost(post('2', at(2)));
  storePost(post('3', at(3)));
  followPosts({ type: 'post_deleted', classId: 'a', targetId: '2' });
  late.release({ data: [post('2', at(2)), post('1', at(1))], nextCursor: null });
  await fetching;
  expect(allSavedPosts().map(({ id }) => id)).toEqual(['3', '1']);
});

test('a notice opened offline outlasts a restart, and is sent once', async () => {
  await fetchPosts('a', [post('1')]);
  await recordRead(post('1'));
  await recordRead(post('deleted'));
  expect(allSavedPosts()[0]?.read).toBe(true);
  await restart();

  fakeServer.on(api.markPostRead, ({ params }) => {
    if (params.id === 'deleted') throw refusal('not_found');
  });
  await flushReadOutbox();
  await restart();
  await flushReadOutbox();
  expect(fakeServer.calls(api.markPostRead).map(({ params }) => params.id)).toEqual(['1', 'deleted']);
});

test('a receipt names the version that was opened, and does not mark a later one as read', async () => {
  await recordRead(post('1'));
  await fetchPosts('a', [post('1', { version: 2 })]);
  fakeServer.on(api.markPostRead, () => null);
  fakeServer.on(api.getPost, () => post('1', { version: 2 }));
  await flushReadOutbox();
  expect(fakeServer.calls(api.markPostRead)).toMatchObject([{ body: { version: 1 } }]);
  expect(allSavedPosts()[0]?.read).toBe(false);
});

test('notices and learning posts from before the last 100 are saved for their tabs, and stay as news arrives', async () => {
  const older = [postNumber(3, { kind: 'learning' }), postNumber(2), postNumber(1, { pinned: true })];
  const latest = Array.from({ length: 100 }, (_, n) => postNumber(200 - n, { kind: 'news' }));
  fakeServer.on(api.listPosts, ({ query: { cursor, kind } }) =>
    cursor
      ? { data: older.filter((each) => (kind ? each.kind === kind : each.pinned)), nextCursor: null }
      : { data: latest, nextCursor: 'older' },
  );
  await queryClient.fetchQuery(savedPostsQuery(CLASS_ID));
  storePost(postNumber(201, { kind: 'news' }));
  const shown = (filter: PostFilter) => savedPages(CLASS_ID, filter)?.pages[0]?.data;
  expect(shown({})).toEqual([postNumber(201, { kind: 'news' }), ...latest.slice(0, 99)]);
  expect(shown({ kind: 'learning' })).toEqual(older.slice(0, 1));
  expect(shown({ kind: 'notice' })).toEqual(older.slice(1));
  expect(shown({ only: 'pinned' })).toEqual(older.slice(2));
});
