import { once } from 'node:events';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { WebSocket } from 'ws';
import { jobKinds } from '../src/db/queue.ts';
import { signalPayloads } from '../src/db/signals.ts';
import { jobHandlers } from '../src/jobs/index.ts';
import { transact } from '../src/services/change.ts';
import { useWorld } from './support/world.ts';

const world = useWorld();

it.each([
  ['{"type":"auth","accessToken":"forged"}', 4401],
  ['{"type":"ping"}', 4401],
  ['not JSON', 1008],
  ['x'.repeat(5000), 1009],
])('closes a socket whose first message is bad (%#)', async (first, code) => {
  const socket = new WebSocket(`${world.url.replace('http', 'ws')}/ws`);
  await once(socket, 'open');
  socket.send(first);
  expect((await once(socket, 'close'))[0]).toBe(code);
});

it("answers the app's heartbeat", async () => {
  const { socket, messages } = await (await world.signIn()).connect();
  socket.send('{"type":"ping"}');
  await expect.poll(() => messages).toEqual([{ type: 'ready' }, { type: 'pong' }]);
});

it('says nothing of a change that is rolled back', async () => {
  const someone = await world.signIn();
  const live = await someone.connect();
  const failing = transact(world.ctx, async (change) => {
    change.emit([someone.id], { type: 'inbox' });
    throw new Error('refused');
  });
  await expect(failing).rejects.toThrow('refused');
  expect(await world.received(someone, live)).toEqual([]);
});

it('catches up on revocations, and has clients refetch, after its LISTEN connection drops', async () => {
  const [staying, revoked] = [await world.signIn(), await world.signIn()];
  const [kept, cut] = [await staying.connect(), await revoked.connect()];
  await world.ctx.prisma.session.deleteMany({ where: { userId: revoked.id } });
  await world.ctx.pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'`,
  );
  expect(await cut.closed).toBe(4401);
  await expect.poll(() => kept.messages).toEqual([{ type: 'ready' }, { type: 'ready' }]);
  expect(await world.received(staying, kept)).toEqual([]);
});

it('splits a signal for a large class into payloads that NOTIFY takes', () => {
  const to = Array.from({ length: 1000 }, () => randomUUID());
  const payloads = signalPayloads([
    { type: 'send', to, message: { type: 'request_updated', classId: to[0], targetId: to[0] } },
  ]);
  expect(Math.max(...payloads.map(({ length }) => length))).toBeLessThan(8000);
  expect(payloads.flatMap((payload) => JSON.parse(payload).to)).toEqual(to);
});

it('has exactly one handler for each kind of job', () => {
  expect(jobHandlers.map(({ kind }) => kind.name).sort()).toEqual(
    [...new Set(jobKinds.map(({ name }) => name))].sort(),
  );
});
