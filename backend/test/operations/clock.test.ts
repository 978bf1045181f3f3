// The database's clock cannot be moved here, so these write what a wrong clock would have left behind.
// `npm run faults` steps a server's clock for real.
import { api } from '@school-family/contract';
import { expect, it } from 'vitest';
import { jobKinds } from '../../src/db/queue.ts';
import { DAY } from '../../src/lib/clock.ts';
import { transact } from '../../src/services/change.ts';
import { purgeJob } from '../../src/services/deletion/receipt.service.ts';
import { watchClock } from '../../src/services/operations/clock.service.ts';
import { invite, uploadPhoto } from '../support/everyday.ts';
import { useWorld } from '../support/world.ts';

const world = useWorld();
const health = () => world.nobody().call(api.getHealth);
const run = (sql: string) => world.ctx.pool.query(sql);

it('after a step back, schedules, jobs and sign-in go on without waiting for the clock to catch up', async () => {
  const leaver = await world.signIn();
  await leaver.call(api.deleteMe);
  await run(`
    UPDATE operations.clock SET "seenAt" = now() + interval '1 day 10 minutes';
    UPDATE pgboss.version SET cron_on = now() + interval '1 day 10 minutes';
    UPDATE pgboss.job SET start_after = start_after + interval '1 day';
    UPDATE "RateLimit" SET expire = expire + ${DAY}`);
  const askForCode = async () =>
    (await world.nobody().attempt(api.sendCode, { body: { phone: leaver.phone } })).status;
  expect(await health()).toMatchObject({ status: 'degraded', queue: { waiting: 0 } });
  expect(await askForCode()).toBe(429);

  await watchClock(world.ctx);
  expect(await health()).toMatchObject({ status: 'ok', queue: { scheduleLateSec: 0 } });
  expect(await world.ctx.queue.boss.fetch(purgeJob.name)).toHaveLength(1);
  expect(await askForCode()).toBe(200);
});

it('a leap ahead erases nothing by age, until the clock has stayed there for three days', async () => {
  const { teacher, classId, params, childIds, post } = await world.classroom('김하늘', '이바다');
  await post();
  await uploadPhoto(teacher);
  await invite(teacher, classId, world.newPhone());
  await teacher.call(api.removeChild, { params: { ...params, childId: childIds[0]! } });
  await world.drainJobs();
  async function afterEverySchedule() {
    for (const kind of jobKinds.filter(({ cron }) => cron))
      await transact(world.ctx, (change) => change.enqueue(kind, {}));
    await world.drainJobs();
    const tables = [
      '"Child"',
      '"Media"',
      '"Session"',
      '"Notification"',
      `"Invitation" WHERE state = 'pending'`,
    ];
    return Promise.all(tables.map(async (table) => (await run(`SELECT FROM ${table}`)).rowCount!));
  }
  const before = await afterEverySchedule();

  await world.advance(400 * DAY);
  await run(`UPDATE operations.clock SET "believedAt" = now() - interval '400 days'`);
  await watchClock(world.ctx);
  expect(await health()).toMatchObject({ status: 'degraded', clock: 'leapt' });
  expect(await afterEverySchedule()).toEqual(before);

  await run(`UPDATE operations.clock SET "leaptAt" = "leaptAt" - interval '3 days'`);
  await watchClock(world.ctx);
  expect(await health()).toMatchObject({ clock: 'ok' });
  const after = await afterEverySchedule();
  expect(after.map((count, index) => count < before[index]!)).not.toContain(false);
});
