import type { Language } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { bool, int, listOf, orNull, text, time, uuid, word } from '../../db/columns.ts';
import { sql, type Connection, type RowOf } from '../../db/sql.ts';
import { groupBy } from '../../lib/group.ts';
import { believedTime } from '../operations/clock.service.ts';
import { hasOpenSlip } from '../slips/conditions.ts';
import { callsForText, PAYER } from './conditions.ts';
import { kindsIn, sendTime, type FollowUpKind, type FollowUpLane } from './kinds.ts';

export const timing = {
  userId: uuid,
  kind: word<FollowUpKind>(),
  textDueAt: time,
  gapEndsAt: orNull(time),
  doseAt: orNull(time),
  slipDueAt: orNull(time),
};

/** SQL for the `timing` of the inbox row `n` and its reader `u`. A dose that was long past wakes nobody. */
export function timingColumns(gapHours: string): string {
  return `n."userId", n."textKind" AS kind, n."textDueAt",
    u."lastFollowUpAt" + ${gapHours} * interval '1 hour' AS "gapEndsAt",
    (SELECT "dueAt" FROM "Request" WHERE id = n."requestId" AND "dueAt" >= n."createdAt" - interval '1 hour') AS "doseAt",
    (SELECT "dueAt" FROM "Slip" WHERE n."textKind" = 'slip' AND "postId" = n."postId") AS "slipDueAt"`;
}

const ofLane = { kinds: listOf(text), now: time, gapHours: int };

const dueRows = sql({
  takes: ofLane,
  gives: timing,
  text: ($) => `
    SELECT ${timingColumns($.gapHours)} FROM "Notification" n JOIN "User" u ON u.id = n."userId"
    WHERE n."textDueAt" <= ${$.now} AND n."textKind" = ANY(${$.kinds}) ORDER BY n."textDueAt"`,
});

const waitingRows = sql({
  takes: { ...ofLane, userIds: listOf(uuid) },
  gives: {
    ...timing,
    id: uuid,
    phone: text,
    language: word<Language>(),
    classId: uuid,
    className: text,
    targetId: uuid,
    postId: orNull(uuid),
    /** The same for the copies of a notice that went to several classes. */
    subjectId: uuid,
    payerId: uuid,
    textProblem: orNull(text),
    textFailures: int,
    textUnmatched: int,
    textIsRepeat: bool,
    hasOpenSlip: bool,
    isWanted: bool,
  },
  text: ($) => `
    SELECT ${timingColumns($.gapHours)}, n.id, u.phone, u.language, n."classId", c.name AS "className",
      n."targetId", n."postId", coalesce(p."batchId", n."targetId") AS "subjectId",
      ${PAYER} AS "payerId",
      n."textProblem", n."textFailures", n."textUnmatched", n."textIsRepeat",
      ${hasOpenSlip('p', $.now)} AS "hasOpenSlip", ${callsForText($.now)} AS "isWanted"
    FROM "Notification" n JOIN "User" u ON u.id = n."userId" JOIN "Class" c ON c.id = n."classId"
      LEFT JOIN "Post" p ON p.id = n."postId"
    WHERE n."userId" = ANY(${$.userIds}) AND n."textDueAt" IS NOT NULL AND n."textKind" = ANY(${$.kinds})
    ORDER BY n."textKind" = 'unread', n."createdAt", c.name`,
});

/** An inbox row whose text has not gone out. */
export type WaitingRow = RowOf<typeof waitingRows>;
/** The rows that one text stands for. They are all one person's, and the first gives the text its wording. */
export type DueText = [WaitingRow, ...WaitingRow[]];

function laneValues(ctx: Context, lane: FollowUpLane): Parameters<typeof dueRows>[1] {
  return { kinds: kindsIn(lane), now: ctx.clock.now(), gapHours: ctx.config.caps.followUpGapHours };
}

/** The people whom a lane may text now, those who have waited longest first. */
export async function duePeople(ctx: Context, lane: FollowUpLane): Promise<string[]> {
  const values = laneValues(ctx, lane);
  const due = (await dueRows(ctx.pool, values)).filter((row) => sendTime(row, values.now) <= values.now);
  return [...new Set(due.map(({ userId }) => userId))];
}

/** What to send these people this moment. Rows that no longer call for a text are dropped. */
export async function dueTexts(
  ctx: Context,
  db: Connection,
  lane: FollowUpLane,
  userIds: string[],
): Promise<DueText[]> {
  const values = laneValues(ctx, lane);
  // By a clock that has leapt ahead, every account would look unused and every slip closed.
  const rows = await waitingRows(db, { ...values, userIds, now: await believedTime(ctx) });
  const due = rows.filter((row) => sendTime(row, values.now) <= values.now);
  const dropped = due.filter((row) => !row.isWanted).map(({ id }) => id);
  if (dropped.length > 0)
    await ctx.prisma.notification.updateMany({ where: { id: { in: dropped } }, data: { textDueAt: null } });

  // A text takes along rows that are not due yet: those about the same notice, and a teacher's other requests.
  const matterOf = (row: WaitingRow): string =>
    `${row.userId} ${lane === 'medication' ? row.kind : row.subjectId}`;
  const dueMatters = new Set(due.filter((row) => row.isWanted).map(matterOf));
  const going = rows.filter((row) => row.isWanted && dueMatters.has(matterOf(row)));
  return [...groupBy(going, lane === 'unread' ? (row) => row.userId : matterOf).values()] as DueText[];
}
