import { limits } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { time, uuid } from '../../db/columns.ts';
import { jobKind } from '../../db/queue.ts';
import { sql } from '../../db/sql.ts';
import { invalidField } from '../../lib/app-error.ts';
import { after, DAY, MINUTE } from '../../lib/clock.ts';
import { hold, transact, type Change } from '../change.ts';
import { believedTime } from '../operations/clock.service.ts';
import { journalEdit } from '../operations/journal/edits.ts';
import { announcePost } from './announce.ts';

/** One is queued for each post's time. It also runs each minute, since a restore brings back posts but no jobs. */
export const sendDuePostsJob = jobKind<{ dueAt: string }>('send-due-posts', {
  cron: '* * * * *',
  startAt: ({ dueAt }) => new Date(dueAt),
});

/** The time for which a post is to wait, or null to send it now. A time that has only just passed means now. */
export async function schedule(change: Change, publishAt: string | null | undefined): Promise<Date | null> {
  if (!publishAt) return null;
  const { now } = change;
  const dueAt = new Date(publishAt);
  if (dueAt < after(now, -MINUTE)) throw invalidField('publishAt', 'in_the_past');
  if (dueAt > after(now, limits.scheduleDays * DAY))
    throw invalidField('publishAt', `too_far_ahead:${limits.scheduleDays}`);
  if (dueAt <= now) return null;
  await change.enqueue(sendDuePostsJob, { dueAt: publishAt });
  return dueAt;
}

// A post goes out only if its author could still post it by hand.
const duePosts = sql({
  takes: { now: time },
  gives: { id: uuid, classId: uuid, batchId: uuid },
  text: ($) => `
    SELECT p.id, p."classId", coalesce(p."batchId", p.id) AS "batchId" FROM "Post" p
    JOIN "Class" c ON c.id = p."classId" AND NOT c.archived
    JOIN "Membership" m ON m."classId" = p."classId" AND m."userId" = p."authorId" AND m.role = 'teacher'
    JOIN "User" author ON author.id = p."authorId" AND author."suspendedAt" IS NULL
    WHERE p."publishAt" <= ${$.now} AND p."deletedAt" IS NULL
    ORDER BY p."publishAt", p.id`,
});

/** The copies of one post go out together, so that a parent in two of its classes gets one text. */
async function sendBatch(change: Change, batchId: string, classIds: string[]): Promise<void> {
  const { tx, now } = change;
  for (const classId of classIds) await hold(change, classId, 'shared');
  const stillDue = (await duePosts(tx, { now })).filter((post) => post.batchId === batchId);
  // The condition is checked again under each row's lock, so of two processes only one sends a post.
  const sent = await tx.post.updateManyAndReturn({
    where: { id: { in: stillDue.map(({ id }) => id) }, publishAt: { lte: now }, deletedAt: null },
    data: { publishAt: null, createdAt: now },
  });
  for (const post of sent) {
    await journalEdit(change, 'Post', post.id);
    await announcePost(change, post);
  }
}

export async function sendDuePosts(ctx: Context): Promise<void> {
  const due = await duePosts(ctx.pool, { now: await believedTime(ctx) });
  for (const batchId of new Set(due.map((post) => post.batchId))) {
    const classIds = due.filter((post) => post.batchId === batchId).map(({ classId }) => classId);
    await transact(ctx, (change) => sendBatch(change, batchId, classIds.sort()));
  }
}
