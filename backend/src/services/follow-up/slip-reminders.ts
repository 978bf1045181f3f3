import type { Context } from '../../context.ts';
import { listOf, orNull, time, uuid } from '../../db/columns.ts';
import { jobKind } from '../../db/queue.ts';
import { sql } from '../../db/sql.ts';
import { after, DAY } from '../../lib/clock.ts';
import { hold, transact } from '../change.ts';
import { notify } from '../notify.ts';
import { awaitsAnswer } from '../slips/conditions.ts';
import { isNight, lastChanceBefore } from '../texts/night.ts';
import { followUps } from './kinds.ts';

export const slipRemindersJob = jobKind('slip-reminders', { cron: '* * * * *' });

/**
 * A day before the deadline. A slip that gives less than two days is reminded halfway instead, but no later than
 * the last hour in which a text can still go out.
 */
export function slipReminderTime(postedAt: Date, dueAt: Date): Date {
  const halfway = (postedAt.getTime() + dueAt.getTime()) / 2;
  return new Date(Math.max(dueAt.getTime() - DAY, Math.min(halfway, lastChanceBefore(dueAt).getTime())));
}

// The inbox row is the record that a guardian was reminded; a deadline that moves by days earns a new one. With no
// deadline, only those who joined in the month after the notice are reminded, since they had no push for it.
const unreminded = sql({
  takes: { now: time, settledBy: time },
  gives: { postId: uuid, classId: uuid, postedAt: time, dueAt: orNull(time), userIds: listOf(uuid) },
  text: ($) => `
    SELECT p.id AS "postId", p."classId", p."createdAt" AS "postedAt", s."dueAt", array_agg(DISTINCT g."userId") AS "userIds"
    FROM "Slip" s JOIN "Post" p ON p.id = s."postId" JOIN "Child" k ON ${awaitsAnswer('k', 'p', $.now)}
      JOIN "Guardian" g ON g."childId" = k.id
    WHERE p."deletedAt" IS NULL AND p."publishAt" IS NULL AND greatest(p."createdAt", g."createdAt") <= ${$.settledBy}
      AND (s."dueAt" BETWEEN ${$.now} AND ${$.now} + interval '24 hours'
        OR s."dueAt" IS NULL AND g."createdAt" > p."createdAt" AND p."createdAt" > ${$.now} - interval '30 days')
      AND NOT EXISTS (
        SELECT FROM "Notification" n WHERE n."postId" = p.id AND n."userId" = g."userId" AND n.kind = 'slip_due'
          AND coalesce(n."createdAt" > s."dueAt" - interval '48 hours', true))
    GROUP BY p.id, s."dueAt"`,
});

/** Reminds each family once of a slip that it has not answered. Not at night, since a push goes with the text. */
export async function remindOfSlips(ctx: Context): Promise<void> {
  if (isNight(ctx.clock.now())) return;
  await transact(ctx, async (change) => {
    const { tx, now } = change;
    await hold(change, slipRemindersJob.name);
    const slips = await unreminded(tx, { now, settledBy: after(now, -followUps.unread.wait) });
    for (const { postId, classId, postedAt, dueAt, userIds } of slips)
      if (!dueAt || slipReminderTime(postedAt, dueAt) <= now)
        await notify(change, userIds, { kind: 'slip_due', targetId: postId, postId, classId, text: 'slip' });
  });
}
