import type { ReadList } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { bool, int, json, listOf, orNull, text, time, uuid } from '../../db/columns.ts';
import { sendSignals } from '../../db/signals.ts';
import { iso, sql } from '../../db/sql.ts';
import { found } from '../../lib/app-error.ts';
import type { PostViewer } from '../access/callers.ts';
import { isInAudience } from '../access/visibility.ts';
import { hasJoined } from '../roster/child-name.ts';
import { audienceCountOf, readCountOf } from './read-counts.ts';

// The lock waits for an edit that is under way, and the version is then compared with that edit's result.
const recordRead = sql({
  takes: { postId: uuid, userId: uuid, classId: uuid, role: text, version: orNull(int), now: time },
  gives: { teacherIds: listOf(uuid) },
  text: ($) => `
    WITH seen AS (
      SELECT id FROM "Post" WHERE id = ${$.postId} AND "rereadVersion" <= coalesce(${$.version}, version) FOR KEY SHARE
    ), receipt AS (
      INSERT INTO "ReadReceipt" ("postId", "userId", "readAt")
      SELECT id, ${$.userId}, ${$.now} FROM seen WHERE ${$.role} = 'parent'
      ON CONFLICT DO NOTHING RETURNING true
    ), inbox AS (
      UPDATE "Notification" SET "readAt" = coalesce("readAt", ${$.now}), "textDueAt" = NULL
      WHERE "postId" = (SELECT id FROM seen) AND "userId" = ${$.userId}
        AND ("readAt" IS NULL OR "textDueAt" IS NOT NULL)
    )
    SELECT ARRAY(SELECT "userId" FROM "Membership" WHERE "classId" = ${$.classId} AND role = 'teacher') AS "teacherIds"
    FROM receipt`,
});

const COUNTS = `${readCountOf('p')} AS "readCount", ${audienceCountOf('p')} AS "audienceCount"`;
type ReadCounts = Pick<ReadList, 'readCount' | 'audienceCount'>;
const counts = sql({
  takes: { postId: uuid },
  gives: { readCount: int, audienceCount: int },
  text: ($) => `SELECT ${COUNTS} FROM "Post" p WHERE p.id = ${$.postId}`,
});

const readList = sql({
  takes: { postId: uuid, now: time },
  gives: {
    readCount: int,
    audienceCount: int,
    remindedAt: orNull(text),
    notJoinedCount: int,
    children: json<ReadList['children']>(),
  },
  text: ($) => `
  SELECT ${COUNTS}, ${iso('p."remindedAt"')} AS "remindedAt",
    (SELECT count(DISTINCT i."childId")::int FROM "Invitation" i
      WHERE p."wholeClass" AND i."classId" = p."classId" AND i.role = 'parent' AND i.state = 'pending'
        AND i."expiresAt" > ${$.now} AND NOT EXISTS (SELECT FROM "Guardian" g WHERE g."childId" = i."childId")
    ) AS "notJoinedCount",
    (SELECT coalesce(json_agg(child ORDER BY child.name, child."childId"), '[]') FROM (
      SELECT k.id AS "childId", k.name, family."readAt", family.guardians FROM "Child" k, LATERAL (
        SELECT min(guardian."readAt") AS "readAt", coalesce(json_agg(guardian), '[]') AS guardians FROM (
          SELECT g."userId", (SELECT "displayName" FROM "User" WHERE id = g."userId"),
            (SELECT ${iso('"readAt"')} FROM "ReadReceipt" WHERE "postId" = p.id AND "userId" = g."userId") AS "readAt",
            (SELECT ${iso('max("textedAt")')} FROM "Notification" WHERE "postId" = p.id AND "userId" = g."userId") AS "textedAt"
          FROM "Guardian" g WHERE g."childId" = k.id ORDER BY g."createdAt") guardian) family
      WHERE ${isInAudience('k', 'p')} AND ${hasJoined('k')}) child
    ) AS children
  FROM "Post" p WHERE p.id = ${$.postId}`,
});

/**
 * Writes a parent's receipt the first time, and clears the post from the viewer's inbox. It does neither for a
 * version that families have since been asked to read again.
 */
export async function markPostRead(ctx: Context, viewer: PostViewer, version?: number): Promise<void> {
  const { classId, postId } = viewer;
  const [first] = await recordRead(ctx.pool, { ...viewer, version: version ?? null, now: ctx.clock.now() });
  // Sent after the write, since commits that hold a NOTIFY wait for each other and a whole class reads at once.
  if (first) await sendSignals(ctx.pool, [{ type: 'recount', to: first.teacherIds, classId, postId }]);
}

export async function countReads(ctx: Context, postId: string): Promise<ReadCounts | undefined> {
  return (await counts(ctx.pool, { postId }))[0];
}

export async function listReads(ctx: Context, { postId }: PostViewer): Promise<ReadList> {
  return found((await readList(ctx.pool, { postId, now: ctx.clock.now() }))[0]);
}
