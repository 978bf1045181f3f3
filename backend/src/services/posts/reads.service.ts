import type { ReadList } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { sendSignals } from '../../db/signals.ts';
import { iso, statement } from '../../db/statement.ts';
import { found } from '../../lib/app-error.ts';
import type { PostViewer } from '../access/callers.ts';
import { isInAudience } from '../access/visibility.ts';
import { audienceCountOf, readCountOf } from './read-counts.ts';

const recordRead = statement<{ teacherIds: string[] }>(`
  WITH receipt AS (
    INSERT INTO "ReadReceipt" ("postId", "userId", "readAt") SELECT $1, $2, $3 WHERE $5
    ON CONFLICT DO NOTHING RETURNING true
  ), inbox AS (
    UPDATE "Notification" SET "readAt" = coalesce("readAt", $3), "textDueAt" = NULL
    WHERE "postId" = $1 AND "userId" = $2 AND ("readAt" IS NULL OR "textDueAt" IS NOT NULL)
  )
  SELECT ARRAY(SELECT "userId" FROM "Membership" WHERE "classId" = $4 AND role = 'teacher') AS "teacherIds"
  FROM receipt`);

const COUNTS = `${readCountOf('p')} AS "readCount", ${audienceCountOf('p')} AS "audienceCount"`;
type ReadCounts = Pick<ReadList, 'readCount' | 'audienceCount'>;
const counts = statement<ReadCounts>(`SELECT ${COUNTS} FROM "Post" p WHERE p.id = $1`);

const readList = statement<ReadList>(`
  SELECT ${COUNTS}, ${iso('p."remindedAt"')} AS "remindedAt",
    (SELECT count(DISTINCT i."familyId")::int FROM "Invitation" i
      WHERE p."wholeClass" AND i."classId" = p."classId" AND i.role = 'parent' AND i.state = 'pending'
        AND i."expiresAt" > $2 AND NOT EXISTS (SELECT FROM "Guardian" g WHERE g."childId" = i."childId")
    ) AS "notJoinedCount",
    (SELECT coalesce(json_agg(child ORDER BY child.name, child."childId"), '[]') FROM (
      SELECT k.id AS "childId", k.name, family."readAt", family.guardians FROM "Child" k, LATERAL (
        SELECT min(guardian."readAt") AS "readAt", coalesce(json_agg(guardian), '[]') AS guardians FROM (
          SELECT g."userId", (SELECT "displayName" FROM "User" WHERE id = g."userId"),
            (SELECT ${iso('"readAt"')} FROM "ReadReceipt" WHERE "postId" = p.id AND "userId" = g."userId") AS "readAt",
            (SELECT ${iso('max("textedAt")')} FROM "Notification" WHERE "postId" = p.id AND "userId" = g."userId") AS "textedAt"
          FROM "Guardian" g WHERE g."childId" = k.id ORDER BY g."createdAt") guardian) family
      WHERE ${isInAudience('k', 'p')}) child
    ) AS children
  FROM "Post" p WHERE p.id = $1`);

/** Writes a parent's receipt the first time, and clears the post from the viewer's inbox. */
export async function markPostRead(
  ctx: Context,
  { postId, userId, classId, role }: PostViewer,
): Promise<void> {
  const [first] = await recordRead(ctx.pool, postId, userId, ctx.clock.now(), classId, role === 'parent');
  // Not part of the write: a commit with a NOTIFY waits for every other one, and a class reads all at once.
  if (first) await sendSignals(ctx.pool, [{ type: 'recount', to: first.teacherIds, classId, postId }]);
}

export async function countReads(ctx: Context, postId: string): Promise<ReadCounts | undefined> {
  return (await counts(ctx.pool, postId))[0];
}

export async function listReads(ctx: Context, teacher: PostViewer): Promise<ReadList> {
  return found((await readList(ctx.pool, teacher.postId, ctx.clock.now()))[0]);
}
