import type { Language } from '@school-family/contract';
import type pg from 'pg';
import type { Context } from '../../context.ts';
import { after, HOUR } from '../../lib/clock.ts';
import { canSeePost, canSeeRequest } from '../access/visibility.ts';
import { DORMANT_AFTER } from '../auth/sign-in.service.ts';
import type { Lane } from './lanes.ts';
import { isUnreadFor } from './unread.ts';

/** An inbox row whose text has not gone out. */
export interface WaitingRow {
  id: string;
  userId: string;
  phone: string;
  language: Language;
  targetId: string;
  postId: string | null;
  className: string;
  isDue: boolean;
  isWanted: boolean;
}

/** The rows that one text stands for. They are all one person's. */
export type DueText = [WaitingRow, ...WaitingRow[]];

const STILL_OPEN = `EXISTS (
  SELECT FROM "Membership" m WHERE m."classId" = n."classId" AND m."userId" = n."userId" AND (
    EXISTS (
      SELECT FROM "Post" p WHERE p.id = n."postId" AND ${canSeePost('m', 'p')} AND EXISTS (
        SELECT FROM "Guardian" g JOIN "Child" k ON k.id = g."childId"
        WHERE g."userId" = m."userId" AND ${isUnreadFor('k', 'p')}))
    OR EXISTS (
      SELECT FROM "Request" r JOIN "User" sender ON sender.id = r."parentId"
      WHERE r.id = n."requestId" AND ${canSeeRequest('m', 'r')} AND r.state = 'sent' AND r."withdrawnAt" IS NULL
        AND sender."deletionRequestedAt" IS NULL)))`;

/** The people whom a lane may text now, those who have waited longest first. */
export async function duePeople(ctx: Context, db: pg.Pool | pg.Client, lane: Lane): Promise<string[]> {
  const now = ctx.clock.now();
  const gapStart = after(now, -ctx.config.caps.followUpGapHours * HOUR);
  const { rows } = await db.query<{ userId: string }>(
    `SELECT n."userId" FROM "Notification" n JOIN "User" u ON u.id = n."userId"
     WHERE n."textDueAt" <= $1 AND ${lane.rows} AND coalesce(u."lastFollowUpAt" <= $2, true)
     GROUP BY n."userId" ORDER BY min(n."textDueAt")`,
    [now, lane.bundled ? gapStart : 'infinity'],
  );
  return rows.map(({ userId }) => userId);
}

/** What to send these people, as things stand this moment. Rows that no longer call for a text are dropped. */
export async function dueTexts(
  ctx: Context,
  db: pg.Client,
  lane: Lane,
  userIds: string[],
): Promise<DueText[]> {
  const now = ctx.clock.now();
  const { rows } = await db.query<WaitingRow>(
    `SELECT n.id, n."userId", u.phone, u.language, n."targetId", n."postId", c.name AS "className",
       n."textDueAt" <= $2 OR n."textFailures" > 0 AS "isDue",
       u.phone IS NOT NULL AND u."lastSeenAt" > $3 AND (u."followUpTexts" OR NOT $4) AND ${STILL_OPEN} AS "isWanted"
     FROM "Notification" n JOIN "User" u ON u.id = n."userId" JOIN "Class" c ON c.id = n."classId"
     WHERE n."userId" = ANY($1) AND n."textDueAt" IS NOT NULL AND ${lane.rows} ORDER BY n."createdAt"`,
    [userIds, now, after(now, -DORMANT_AFTER), lane.optional],
  );
  const dropped = rows.filter((row) => row.isDue && !row.isWanted).map(({ id }) => id);
  if (dropped.length > 0)
    await db.query(`UPDATE "Notification" SET "textDueAt" = NULL WHERE id = ANY($1)`, [dropped]);

  // A reminder also stands for its notice's own text, if that is still to come.
  const subjectOf = (row: WaitingRow): string => `${row.userId} ${row.targetId}`;
  const dueSubjects = new Set(rows.filter((row) => row.isDue && row.isWanted).map(subjectOf));
  const texts = new Map<string, DueText>();
  for (const row of rows.filter((row) => dueSubjects.has(subjectOf(row)))) {
    const key = lane.bundled ? row.userId : row.id;
    texts.set(key, [...(texts.get(key) ?? []), row] as DueText);
  }
  return [...texts.values()];
}
