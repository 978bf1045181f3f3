import type { Context } from '../../context.ts';
import { jobKind } from '../../db/queue.ts';
import { after, DAY } from '../../lib/clock.ts';
import { hold, transact, type Change } from '../change.ts';
import { deleteAccount } from './account.service.ts';
import { eraseChild } from './child.service.ts';
import { LAPSE_DAYS } from './custody.ts';
import { attemptEach, eraseEmptyClasses } from './purge.service.ts';

export const eraseLapsedJob = jobKind('deletion.erase-lapsed', {
  cron: '35 * * * *',
  timeoutSec: 1800,
  erasesByAge: true,
});

/** After 90 days, erases accounts that lost their number, children who left their class, and stubs of erased doses. */
export async function eraseLapsed(ctx: Context): Promise<void> {
  const lapsed = { lte: after(ctx.clock.now(), -LAPSE_DAYS * DAY) };
  const accounts = await ctx.prisma.user.findMany({
    where: { phoneLostAt: lapsed, phone: null, deletionRequestedAt: null },
    select: { id: true },
  });
  const children = await ctx.prisma.child.findMany({
    where: { removedAt: lapsed },
    select: { id: true, classId: true },
  });
  const erasures = [
    ...accounts.map(
      ({ id }) =>
        (change: Change) =>
          deleteAccount(change, id),
    ),
    ...children.map(({ id, classId }) => async (change: Change) => {
      await hold(change, classId);
      // The child may have come back since the list was made.
      if (await change.tx.child.count({ where: { id, removedAt: lapsed } })) await eraseChild(change, id);
    }),
  ];
  await ctx.prisma.request.deleteMany({ where: { parentId: null, withdrawnAt: lapsed } });
  await attemptEach(erasures, (erase) => transact<unknown>(ctx, erase));
  await eraseEmptyClasses(ctx);
}
