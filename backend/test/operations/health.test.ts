import { rename } from 'node:fs/promises';
import { api } from '@school-family/contract';
import { describe, expect, it } from 'vitest';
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

describe.each([
  ['', 'untrusted'],
  ['loopback', undefined],
  ['off', undefined],
])('behind an https proxy, with TRUST_PROXY=%s', (TRUST_PROXY, proxy) => {
  const env = { PUBLIC_URL: 'https://school.test', SMS_MODULE: 'unused.mjs', TRUST_PROXY };
  const proxied = useWorld({ env });

  it('reports forwarded requests only if the setting was forgotten', async () => {
    const visitor = proxied.nobody();
    await visitor.call(api.sendCode, { body: { phone: proxied.newPhone() } });
    expect(await visitor.call(api.getHealth)).toMatchObject({ status: 'ok' });
    const headers = { 'X-Forwarded-For': '192.0.2.1' };
    for (let count = 0; count < 2; count++)
      await visitor.call(api.sendCode, { body: { phone: proxied.newPhone() }, headers });
    const { data } = await visitor.attempt(api.getHealth);
    expect([data.status, data.proxy]).toEqual([proxy ? 'degraded' : 'ok', proxy]);
    expect(proxied.logLines.filter((line) => line.includes('TRUST_PROXY'))).toHaveLength(proxy ? 1 : 0);
  });
});
