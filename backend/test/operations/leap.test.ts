import { api } from '@school-family/contract';
import { expect, it } from 'vitest';
import { jobKinds } from '../../src/db/queue.ts';
import { after, DAY } from '../../src/lib/clock.ts';
import { transact } from '../../src/services/change.ts';
import { issueSample } from '../../src/services/moderation/sample.service.ts';
import { watchClock } from '../../src/services/operations/clock.service.ts';
import { ask, followUps, freshMorning } from '../care/support.ts';
import { invite } from '../support/everyday.ts';
import { useWorld } from '../support/world.ts';

const world = useWorld();

/** The database's clock cannot be moved here, so the time that it last believed is moved the other way. */
async function stepClockAndRunJobs(days: number) {
  await world.advance(days * DAY);
  await world.ctx.pool.query(
    `UPDATE operations.clock SET "believedAt" = "believedAt" - $1 * interval '1 day'`,
    [days],
  );
  await watchClock(world.ctx);
  for (const kind of jobKinds.filter(({ cron }) => cron))
    await transact(world.ctx, (change) => change.enqueue(kind, {}));
  await world.drainJobs();
}

it('a year ahead and back loses no text, sends no scheduled post and keeps the sample account', async () => {
  await freshMorning(world);
  const { teacher, parents, classId, childIds, post } = await world.classroom('김하늘');
  const sample = await issueSample(world.ctx, 14);
  const scheduled = await post({ publishAt: after(world.ctx.clock.now(), 7 * DAY).toISOString() });
  await post();
  await ask(parents[0], classId, childIds[0]);
  const invited = world.newPhone();
  await invite(teacher, classId, invited);

  await stepClockAndRunJobs(366);
  expect.soft(followUps(world, teacher), 'the medication text').toHaveLength(1);
  await stepClockAndRunJobs(-366);
  expect.soft(followUps(world, parents[0]), "the notice's text").toHaveLength(1);
  expect.soft(world.textsTo(invited), 'the invitation').toHaveLength(1);
  expect.soft((await parents[0].attempt(api.getPost, { params: { id: scheduled.id } })).status).toBe(404);
  expect(await world.ctx.prisma.user.count({ where: { phone: sample.phone } }), 'the sample').toBe(1);
});
