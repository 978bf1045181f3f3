import type { ReadList } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { int, listOf, orNull, text, time, uuid } from '../../db/columns.ts';
import { sendSignalNow } from '../../db/signals.ts';
import { sql } from '../../db/sql.ts';
import type { PostViewer } from '../access/callers.ts';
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
      UPDATE "Notification" SET "readAt" = ${$.now}
      WHERE "postId" = (SELECT id FROM seen) AND "userId" = ${$.userId} AND "readAt" IS NULL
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

/**
 * Writes a parent's receipt the first time, and clears the post from the viewer's inbox. It does neither for a
 * version that families have since been asked to read again.
 */
export async function markPostRead(ctx: Context, viewer: PostViewer, version?: number): Promise<void> {
  const { classId, postId } = viewer;
  const [first] = await recordRead(ctx.pool, { ...viewer, version: version ?? null, now: ctx.clock.now() });
  // Sent after the write, since commits that hold a NOTIFY wait for each other and a whole class reads at once.
  if (first) await sendSignalNow(ctx.pool, { type: 'recount', to: first.teacherIds, classId, postId });
}

export async function countReads(ctx: Context, postId: string): Promise<ReadCounts | undefined> {
  return (await counts(ctx.pool, { postId }))[0];
}
