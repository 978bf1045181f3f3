import { api, SOCKET_UNAUTHENTICATED } from '@school-family/contract';
import { QueryObserver, type QueryKey } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { refreshQueries } from '@/features/realtime/refresh';
import { LiveConnection } from '@/features/realtime/socket';
import { classKey, postKey, queryClient } from '@/lib/queries';
import { signIn } from './support/render';
import { fakeServer } from './support/server';
import { FakeSocket } from './support/socket';

describe('the connection', () => {
  const heard = jest.fn();
  let connection: LiveConnection;

  beforeEach(async () => {
    await signIn();
    jest.useFakeTimers();
    heard.mockClear();
    FakeSocket.install();
    connection = new LiveConnection(heard);
    connection.wake();
  });
  afterEach(() => {
    connection.stop();
    jest.useRealTimers();
  });

  test('sends its token in the first message, never in the address, and skips what it cannot read', () => {
    const socket = FakeSocket.latest();
    socket.accept();
    socket.deliver({ type: 'from_a_newer_server' });
    socket.onmessage?.({ data: '<html>' });
    expect([socket.url, socket.sent]).toEqual([
      'ws://server.test/ws',
      [{ type: 'auth', accessToken: 'access-1' }],
    ]);
    expect(heard.mock.calls).toEqual([[{ type: 'ready' }]]);
  });

  test('stays while pings are answered, and is replaced when one is not', () => {
    const socket = FakeSocket.latest();
    socket.accept();
    jest.advanceTimersByTime(25_000);
    socket.deliver({ type: 'pong' });
    jest.advanceTimersByTime(25_000);
    expect([socket.sent.slice(1), socket.closed]).toEqual([[{ type: 'ping' }, { type: 'ping' }], false]);
    jest.advanceTimersByTime(11_000);
    expect([socket.closed, FakeSocket.all.length]).toEqual([true, 2]);
  });

  test('backs off up to 30 seconds, and not when the app comes to the front', () => {
    for (const longest of [1, 2, 4, 8, 16, 30, 30]) {
      const droppedAt = Date.now();
      const dropped = FakeSocket.latest();
      dropped.drop();
      while (FakeSocket.latest() === dropped) jest.advanceTimersToNextTimer();
      expect((Date.now() - droppedAt) / 1000).toBeGreaterThanOrEqual(longest / 2);
      expect((Date.now() - droppedAt) / 1000).toBeLessThanOrEqual(longest);
    }
    FakeSocket.latest().drop();
    connection.wake();
    expect(FakeSocket.all).toHaveLength(9);
  });

  test('renews its token on 4401 and comes straight back', async () => {
    fakeServer.on(api.refreshTokens, () => ({ accessToken: 'access-2', refreshToken: 'refresh-2' }));
    FakeSocket.latest().drop(SOCKET_UNAUTHENTICATED);
    await jest.advanceTimersByTimeAsync(100);
    FakeSocket.latest().accept();
    expect(FakeSocket.latest().sent).toEqual([{ type: 'auth', accessToken: 'access-2' }]);
  });

  test('once stopped, never reconnects', () => {
    FakeSocket.latest().drop();
    connection.stop();
    jest.advanceTimersByTime(120_000);
    expect(FakeSocket.all).toHaveLength(1);
  });
});

describe('events', () => {
  const watchers: (() => void)[] = [];
  afterEach(() => watchers.splice(0).forEach((stop) => stop()));

  function watch(
    queryKey: QueryKey,
    queryFn = jest.fn(async () => 'fresh'),
    initialData: string | null = 'old',
  ) {
    const options = {
      queryKey,
      queryFn,
      initialData: initialData ?? undefined,
      meta: { refreshOn: ['comment'] as const },
    };
    watchers.push(new QueryObserver(queryClient, options).subscribe(() => {}));
    return () => queryClient.getQueryData(queryKey);
  }

  test('refetch only the class or post that they name, and ready refetches everything', async () => {
    const watched = [classKey('a'), postKey('p'), ['inbox'], classKey('b'), postKey('q')].map((key) =>
      watch(key),
    );
    const values = () => watched.map((read) => read());
    refreshQueries({ type: 'submission', classId: 'b', targetId: 'q' });
    refreshQueries({ type: 'comment', classId: 'a', targetId: 'p' });
    await waitFor(() => expect(values()).toEqual(['fresh', 'fresh', 'fresh', 'old', 'old']));

    queryClient.setQueryData(classKey('a', 'album'), 'not on screen');
    refreshQueries({ type: 'ready' });
    await waitFor(() => expect(values()).not.toContain('old'));
    expect(queryClient.getQueryData(classKey('a', 'album'))).toBeUndefined();
  });

  test('are not lost on a query whose first request is still under way', async () => {
    const queryFn = jest.fn(async () => 'fresh').mockReturnValueOnce(new Promise(() => {}));
    const read = watch(postKey('p'), queryFn, null);
    refreshQueries({ type: 'comment', classId: 'a', targetId: 'p' });
    await waitFor(() => expect(read()).toBe('fresh'));
  });
});
