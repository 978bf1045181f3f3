import type { Lost } from '@school-family/contract';
import { bool, json, listOf, orNull, time, uuid } from '../../db/columns.ts';
import { sql } from '../../db/sql.ts';
import { canSeeComment, canSeePost, canSeeRequest, isGuardianOf } from '../access/visibility.ts';
import type { Change } from '../change.ts';
import { formerLinks, givesPost } from '../export/former-access.ts';
import { canHearSubmission } from '../media/access.ts';
import { notify } from '../notify.ts';
import { postsOnlyFor } from './custody.ts';
import { FILE_COUNTS } from './preview.service.ts';

/** What a deletion is about to erase. */
export interface Erasure {
  /** The account, if one goes. */
  accountId: string | null;
  childIds: string[];
}

/** SQL for a row for each member `m` and each of these rows `x` that the member loses. */
function lostBy(kind: keyof Lost, rows: string, isLost: string): string {
  return `SELECT m."userId", m."classId", true, '${kind}', 1 FROM (${rows}) x
    JOIN "Membership" m ON m."classId" = x."classId" WHERE ${isLost}`;
}

const lossesOf = sql({
  takes: { accountId: orNull(uuid), childIds: listOf(uuid), now: time },
  gives: { classId: uuid, isMember: bool, byTeacher: bool, lost: json<Lost>(), userIds: listOf(uuid) },
  text: ($) => {
    const goes = (row: string, owner: string): string =>
      `(${row}."${owner}" = ${$.accountId} OR ${row}."childId" = ANY(${$.childIds}))`;
    const isUnderLostPost = (row: string): string => `${row}."postId" = ANY(ARRAY(SELECT id FROM post))`;
    const byTeacher = (classId: string): string => `${classId} IN (SELECT "classId" FROM taught)`;
    const isForThem = `(m.role = 'teacher' OR ${isGuardianOf('m', 'x."childId"')})`;
    const seesItsPost = `EXISTS (SELECT FROM "Post" p WHERE p.id = x."postId" AND ${canSeePost('m', 'p')})`;
    const withClass = (table: string): string =>
      `SELECT x.*, k."classId" FROM "${table}" x JOIN "Child" k ON k.id = x."childId"`;
    const others = [
      // A post stands for the comments under it. Another family's public comment is no loss to a parent.
      lostBy(
        'comments',
        `SELECT x.*, p."classId" FROM "Comment" x JOIN "Post" p ON p.id = x."postId"
         WHERE ${goes('x', 'authorId')} AND p.id NOT IN (SELECT id FROM post)`,
        `${seesItsPost} AND ${canSeeComment('m', 'x')} AND (${isForThem} OR ${byTeacher('x."classId"')})`,
      ),
      lostBy(
        'comments',
        `SELECT * FROM "Request" WHERE "acknowledgedBy" = ${$.accountId} AND reply IS NOT NULL`,
        canSeeRequest('m', 'x'),
      ),
      lostBy(
        'answers',
        `${withClass('SlipAnswer')} WHERE ${goes('x', 'guardianId')} OR ${isUnderLostPost('x')}`,
        `${isForThem} AND ${seesItsPost}`,
      ),
      lostBy(
        'requests',
        `SELECT * FROM "Request" x WHERE ${goes('x', 'parentId')} AND "parentId" IS NOT NULL`,
        canSeeRequest('m', 'x'),
      ),
      lostBy(
        'recordings',
        `${withClass('Submission')} WHERE ${goes('x', 'parentId')} OR ${isUnderLostPost('x')}`,
        `${canHearSubmission('m', 'x')} AND (m.role = 'teacher' OR ${goes('x', 'parentId')})`,
      ),
      lostBy(
        'children',
        `SELECT * FROM "Child" WHERE id = ANY(${$.childIds}) AND "removedAt" IS NULL`,
        `m.role = 'teacher'`,
      ),
    ];
    return `
      WITH post AS MATERIALIZED (
        SELECT p.id, p."classId", p."authorId", p."wholeClass", p."publishAt", p."createdAt", p."deletedAt", files.*
        FROM "Post" p, LATERAL (SELECT ${FILE_COUNTS} FROM "Media" f WHERE f."postId" = p.id) files
        WHERE p."deletedAt" IS NULL
          AND (p."authorId" = ${$.accountId} OR p.id = ANY(ARRAY${postsOnlyFor($.childIds)}))
      ), taught AS (
        SELECT "classId" FROM post WHERE "authorId" = ${$.accountId}
        UNION SELECT "classId" FROM "Membership" WHERE "userId" = ${$.accountId} AND role = 'teacher'
        UNION SELECT "classId" FROM "Request" WHERE "acknowledgedBy" = ${$.accountId}
      ), seen AS (
        SELECT m."userId", true AS "isMember", p.* FROM post p JOIN "Membership" m ON ${canSeePost('m', 'p')}
        UNION ALL
        SELECT DISTINCT link."userId", false, p.* FROM post p JOIN ${formerLinks($.now)} link ON ${givesPost('link', 'p')}
        WHERE NOT EXISTS (SELECT FROM "Membership" m WHERE m."userId" = link."userId" AND ${canSeePost('m', 'p')})
      ), loss ("userId", "classId", "isMember", kind, count) AS (
        SELECT "userId", "classId", "isMember", unnest('{posts,photos,clips,documents}'::text[]),
          unnest(ARRAY[count(*), sum(photos), sum(clips), sum(documents)])
        FROM seen GROUP BY 1, 2, 3
        UNION ALL ${others.join(' UNION ALL ')}
      ), person AS (
        SELECT "userId", "classId", "isMember", jsonb_object_agg(kind, count) AS lost FROM (
          SELECT "userId", "classId", "isMember", kind, sum(count) AS count FROM loss WHERE count > 0 GROUP BY 1, 2, 3, 4) total
        GROUP BY 1, 2, 3
      )
      SELECT "classId", "isMember", ${byTeacher('"classId"')} AS "byTeacher", lost::json, array_agg("userId") AS "userIds"
      FROM person GROUP BY "classId", "isMember", person.lost`;
  },
});

/** Tells everyone but the person who asked how much they lose. Call it before anything is erased. */
export async function tellOfLosses(change: Change, erasure: Erasure, askedBy: string | null): Promise<void> {
  const groups = await lossesOf(change.tx, { ...erasure, now: change.now });
  for (const { classId, isMember, byTeacher, lost, userIds } of groups)
    await notify(
      change,
      userIds.filter((userId) => userId !== askedBy),
      {
        kind: byTeacher ? 'teacher_erased' : 'family_erased',
        targetId: classId,
        // A row with a class shows only to its members, and a family that has left can lose part of its download.
        classId: isMember ? classId : undefined,
        lost,
      },
    );
}
