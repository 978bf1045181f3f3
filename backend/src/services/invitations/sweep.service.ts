import type { Context } from '../../context.ts';
import { time, uuid } from '../../db/columns.ts';
import { jobKind } from '../../db/queue.ts';
import { sql } from '../../db/sql.ts';
import { after, DAY } from '../../lib/clock.ts';
import { narrowTextedNames } from '../auth/texted-names.ts';
import { hold, transact, type Change } from '../change.ts';
import { eraseUnlistedChildren } from '../roster/unlisted.ts';
import { addressed, tellInvitees } from './announce.ts';

const KEPT_AFTER_ENDING = 30 * DAY;
/** A family that answers on paper never joins, and its child is in the class all the same. */
const ANSWERS_ON_PAPER = { removedAt: null, answers: { some: {} } };

export const sweepInvitationsJob = jobKind('sweep-invitations', {
  cron: '7 * * * *',
  timeoutSec: 600,
  erasesByAge: true,
});

const markExpired = sql({
  takes: { classId: uuid, now: time },
  gives: addressed,
  text: ($) => `
    UPDATE "Invitation" SET state = 'expired', "endedAt" = "expiresAt"
    WHERE "classId" = ${$.classId} AND state = 'pending' AND "expiresAt" <= ${$.now}
    RETURNING id, "classId", phone, "invitedBy"`,
});

/** Marks what has expired, and erases each invitation, number and name included, 30 days after it ended. */
export async function sweepInvitations(ctx: Context): Promise<void> {
  await narrowTextedNames(ctx);
  const now = ctx.clock.now();
  const longEnded = { endedAt: { lte: after(now, -KEPT_AFTER_ENDING) } };
  const due = await ctx.prisma.invitation.groupBy({
    by: 'classId',
    where: { OR: [longEnded, { state: 'pending', expiresAt: { lte: now } }] },
  });
  async function sweepClass(change: Change, classId: string): Promise<void> {
    await hold(change, classId);
    await tellInvitees(change, await markExpired(change.tx, { classId, now }));
    await change.tx.invitation.deleteMany({ where: { classId, ...longEnded } });
    await eraseUnlistedChildren(change, classId, ANSWERS_ON_PAPER);
  }
  for (const { classId } of due) await transact(ctx, (change) => sweepClass(change, classId));
}
