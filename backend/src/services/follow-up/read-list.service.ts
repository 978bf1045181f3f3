import type { GuardianRead, ReadList } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { int, json, orNull, text, time, uuid, word } from '../../db/columns.ts';
import { iso, sql } from '../../db/sql.ts';
import { found } from '../../lib/app-error.ts';
import type { PostViewer } from '../access/callers.ts';
import { isInAudience } from '../access/visibility.ts';
import { audienceCountOf, readCountOf } from '../posts/read-counts.ts';
import { hasJoined } from '../roster/child-name.ts';
import { callsForText, whyUnreachable } from './conditions.ts';
import { sendTime } from './kinds.ts';
import { timing, timingColumns } from './waiting.ts';

const selectReads = sql({
  takes: { postId: uuid, now: time },
  gives: {
    readCount: int,
    audienceCount: int,
    remindedAt: orNull(text),
    notJoined: json<ReadList['notJoined']>(),
    children: json<ReadList['children']>(),
  },
  text: ($) => `
    SELECT ${readCountOf('p')} AS "readCount", ${audienceCountOf('p')} AS "audienceCount",
      ${iso('p."remindedAt"')} AS "remindedAt",
      (SELECT coalesce(json_agg(child ORDER BY name), '[]') FROM (
        SELECT k.id AS "childId", k.name, ARRAY(
          SELECT DISTINCT "listedPhone" FROM "Invitation"
          WHERE "childId" = k.id AND state IN ('pending', 'expired') AND "listedPhone" IS NOT NULL) AS phones
        FROM "Child" k WHERE ${isInAudience('k', 'p')} AND NOT ${hasJoined('k')}) child) AS "notJoined",
      (SELECT coalesce(json_agg(child ORDER BY name), '[]') FROM (
        SELECT k.id AS "childId", k.name, min(guardian."readAt") AS "readAt",
          json_agg(guardian ORDER BY g."createdAt") AS guardians
        FROM "Child" k JOIN "Guardian" g ON g."childId" = k.id JOIN "User" u ON u.id = g."userId", LATERAL (
          SELECT u.id AS "userId", u."displayName", u.phone, ${iso('max(n."textedAt")')} AS "textedAt",
            (SELECT ${iso('"readAt"')} FROM "ReadReceipt" WHERE "postId" = p.id AND "userId" = u.id) AS "readAt",
            NULL AS "textDueAt",
            coalesce(${whyUnreachable('u', $.now)},
              CASE WHEN bool_or(n."textProblem" = 'unconfirmed') AND max(n."textedAt") IS NULL THEN 'unconfirmed' END
            ) AS "textProblem"
          FROM "Notification" n WHERE n."postId" = p.id AND n."userId" = u.id) guardian
        WHERE ${isInAudience('k', 'p')} GROUP BY k.id) child) AS children
    FROM "Post" p WHERE p.id = ${$.postId}`,
});

const selectWaitingTexts = sql({
  takes: { postId: uuid, now: time, gapHours: int },
  gives: { ...timing, textProblem: orNull(word<NonNullable<GuardianRead['textProblem']>>()) },
  text: ($) => `
    SELECT ${timingColumns($.gapHours)}, n."textProblem" FROM "Notification" n JOIN "User" u ON u.id = n."userId"
    WHERE n."postId" = ${$.postId} AND n."textDueAt" IS NOT NULL AND ${callsForText($.now)}`,
});

/** Who has read a post, and for everyone else, whether and when a text reaches them. */
export async function listReads(ctx: Context, { postId }: PostViewer): Promise<ReadList> {
  const now = ctx.clock.now();
  const values = { postId, now, gapHours: ctx.config.caps.followUpGapHours };
  const [[reads], waiting] = await Promise.all([
    selectReads(ctx.pool, values),
    selectWaitingTexts(ctx.pool, values),
  ]);
  // Latest first, so that the map keeps each person's earliest.
  const nextTexts = new Map(
    waiting
      .map((row) => ({ ...row, at: sendTime(row, now) }))
      .sort((a, b) => b.at.getTime() - a.at.getTime())
      .map(({ userId, at, textProblem }) => [userId, { textDueAt: at.toISOString(), textProblem }]),
  );
  const list = found(reads);
  return {
    ...list,
    notJoinedCount: list.notJoined.length,
    children: list.children.map((child) => ({
      ...child,
      guardians: child.guardians.map((guardian) => ({ ...guardian, ...nextTexts.get(guardian.userId) })),
    })),
  };
}
