import { rename } from 'node:fs/promises';
import { api } from '@school-family/contract';
import { expect, it } from 'vitest';
import { HOUR } from '../../src/lib/clock.ts';
import { useWorld } from '../support/world.ts';

const world = useWorld();
const health = () => world.nobody().call(api.getHealth);

it('reports a sound server', async () => {
  expect(await health()).toEqual({
    status: 'ok',
    database: 'ok',
    storage: 'ok',
    texts: 'ok',
    clock: 'ok',
    backup: { state: 'none', lastGoodAt: null, journalCopy: 'none' },
    queue: { waiting: 0, oldestWaitingSec: 0, retrying: 0, failed: 0, scheduleLateSec: 0 },
    overduePurges: 0,
  });
});

it('reports storage that has gone, until it is back', async () => {
  await rename(`${world.dataDir}/media`, `${world.dataDir}/unmounted`);
  expect(await health()).toMatchObject({ status: 'degraded', storage: 'down' });
  await rename(`${world.dataDir}/unmounted`, `${world.dataDir}/media`);
  expect(await health()).toMatchObject({ status: 'ok' });
});

it('reports failing texts, until one gets through', async () => {
  world.smsDown = true;
  await world.nobody().attempt(api.sendCode, { body: { phone: world.newPhone() } });
  expect(await health()).toMatchObject({ status: 'degraded', texts: 'failing' });
  world.smsDown = false;
  await world.signIn();
  expect(await health()).toMatchObject({ status: 'ok' });
});

it('reports a stalled queue and an overdue purge, until the work is done', async () => {
  await (await world.signIn()).call(api.deleteMe);
  expect(await health()).toMatchObject({ status: 'ok', overduePurges: 0 });
  await world.ctx.pool.query(`UPDATE pgboss.job SET start_after = now() - interval '1 hour'`);
  const stalled = await health();
  expect(stalled.status).toBe('degraded');
  expect(stalled.queue.oldestWaitingSec).toBeGreaterThanOrEqual(3600);
  await world.advance(HOUR);
  expect(await health()).toMatchObject({ overduePurges: 1 });
  await world.drainJobs();
  expect(await health()).toMatchObject({ status: 'ok', overduePurges: 0, queue: { waiting: 0 } });
});
