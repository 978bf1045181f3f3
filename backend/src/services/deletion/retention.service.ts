import type { Context } from '../../context.ts';
import { jobKind } from '../../db/queue.ts';
import { after, DAY } from '../../lib/clock.ts';
import { hold, transact, type Change } from '../change.ts';
import { deleteAccount } from './account.service.ts';
import { eraseChild } from './child.service.ts';
import { attemptEach, eraseEmptyClasses } from './purge.service.ts';

export const eraseLapsedJob = jobKind('deletion.erase-lapsed', {
  cron: '35 * * * *',
  timeoutSec: 1800,
  erasesByAge: true,
});

export const LAPSE_DAYS = 90;

/** Erases the accounts that lost their number, and the children who left their class, 90 days ago. */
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
  await attemptEach(erasures, (erase) => transact<unknown>(ctx, erase));
  await eraseEmptyClasses(ctx);
}
