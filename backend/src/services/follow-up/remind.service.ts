import type { api, ReminderPlan, ReplyOf } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { bool, json, orNull, time, uuid } from '../../db/columns.ts';
import { sql, type Connection } from '../../db/sql.ts';
import { AppError, found } from '../../lib/app-error.ts';
import { after, secondsUntil } from '../../lib/clock.ts';
import type { PostViewer } from '../access/callers.ts';
import { membersOfClass } from '../access/recipients.ts';
import { hold } from '../change.ts';
import { notify } from '../notify.ts';
import { hasOpenSlip } from '../slips/conditions.ts';
import { afterNight, isNight } from '../texts/night.ts';
import { enterClass, write } from '../write.ts';
import { needsReminder, repeatsReminder, whyUnreachable } from './conditions.ts';
import { REMINDER_GAP } from './kinds.ts';

type Reminded = ReminderPlan['children'][number] & { guardianIds: string[] };

const selectNotice = sql({
  takes: { postId: uuid, now: time },
  gives: {
    isNotice: bool,
    remindedAt: orNull(time),
    hasOpenSlip: bool,
    textsAreDelayed: bool,
    children: json<Reminded[]>(),
  },
  text: ($) => `
    SELECT p.kind = 'notice' AND p."publishAt" IS NULL AS "isNotice", p."remindedAt",
      ${hasOpenSlip('p', $.now)} AS "hasOpenSlip",
      EXISTS (SELECT FROM "Notification" WHERE "postId" = p.id AND "textDueAt" IS NOT NULL AND "textProblem" IS NOT NULL)
        AS "textsAreDelayed",
      (SELECT coalesce(json_agg(child ORDER BY name), '[]') FROM (
        SELECT k.id AS "childId", k.name, array_agg(u.id) AS "guardianIds",
          bool_or(${whyUnreachable('u', $.now)} IS NULL AND NOT ${repeatsReminder($.now, $.now)}) AS texted
        FROM "Child" k JOIN "Guardian" g ON g."childId" = k.id JOIN "User" u ON u.id = g."userId"
        WHERE ${needsReminder('u', 'k', 'p', $.now)} GROUP BY k.id) child) AS children
    FROM "Post" p WHERE p.id = ${$.postId} AND p."deletedAt" IS NULL`,
});

/** Children who share a guardian, as twins do, are one family. */
function countFamilies(children: Reminded[]): number {
  let families: string[][] = [];
  for (const { guardianIds } of children) {
    const related = families.filter((family) => family.some((userId) => guardianIds.includes(userId)));
    families = [...families.filter((family) => !related.includes(family)), guardianIds.concat(...related)];
  }
  return families.length;
}

async function planFor(
  on: Connection,
  postId: string,
  now: Date,
): Promise<[ReminderPlan, guardianIds: string[]]> {
  const { isNotice, remindedAt, children, ...notice } = found((await selectNotice(on, { postId, now }))[0]);
  if (!isNotice) throw new AppError('not_a_notice');
  const allowedAt = remindedAt && after(remindedAt, REMINDER_GAP);
  const plan = {
    ...notice,
    familyCount: countFamilies(children),
    children: children.map(({ childId, name, texted }) => ({ childId, name, texted })),
    textsHeldUntil: isNight(now) ? afterNight(now).toISOString() : null,
    remindedAt: remindedAt?.toISOString() ?? null,
    waitSec: allowedAt && now < allowedAt ? secondsUntil(allowedAt, now) : 0,
  };
  return [plan, children.flatMap(({ guardianIds }) => guardianIds)];
}

export async function previewReminder(ctx: Context, { postId }: PostViewer): Promise<ReminderPlan> {
  const [plan] = await planFor(ctx.pool, postId, ctx.clock.now());
  return plan;
}

export function remind(ctx: Context, teacher: PostViewer): Promise<ReplyOf<typeof api.remindUnread>> {
  const { postId, classId, userId: actorId } = teacher;
  return write(ctx, teacher, async (change) => {
    const { tx, now } = change;
    await enterClass(change, teacher);
    await hold(change, `remind ${postId}`);
    const [{ waitSec, familyCount }, guardianIds] = await planFor(tx, postId, now);
    if (waitSec > 0) throw new AppError('reminded_recently', { retryAfterSec: waitSec });
    if (familyCount === 0) return { remindedCount: 0 };

    await tx.post.update({ where: { id: postId }, data: { remindedAt: now } });
    const about = { classId, targetId: postId };
    await notify(change, guardianIds, { ...about, kind: 'reminder', postId, actorId, text: 'reminder' });
    change.emit(await membersOfClass(tx, classId, 'teacher'), { ...about, type: 'post_updated' });
    return { remindedCount: familyCount };
  });
}
