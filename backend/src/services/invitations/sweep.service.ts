import type { Context } from '../../context.ts';
import { jobKind } from '../../db/queue.ts';
import { after, DAY } from '../../lib/clock.ts';
import { narrowTextedNames } from '../auth/texted-names.ts';
import { transact } from '../change.ts';
import { tellInvitees, tellTeachers, type Addressed } from './announce.ts';

const KEPT_AFTER_ENDING = 30 * DAY;

export const sweepInvitationsJob = jobKind('sweep-invitations', { cron: '7 * * * *', timeoutSec: 600 });

/** Marks what has expired, and erases each invitation, number and name included, 30 days after it ended. */
export async function sweepInvitations(ctx: Context): Promise<void> {
  await narrowTextedNames(ctx);
  await transact(ctx, async (change) => {
    const { tx, now } = change;
    const expired = await tx.$queryRaw<Addressed[]>`
      UPDATE "Invitation" SET state = 'expired', "endedAt" = "expiresAt"
      WHERE state = 'pending' AND "expiresAt" <= ${now}::timestamptz
      RETURNING id, "classId", phone, "invitedBy"`;
    await tx.invitation.deleteMany({ where: { endedAt: { lte: after(now, -KEPT_AFTER_ENDING) } } });
    await tellInvitees(change, expired);
    for (const classId of new Set(expired.map((row) => row.classId))) await tellTeachers(change, classId);
  });
}
