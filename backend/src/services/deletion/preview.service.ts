import type { DeletionPreview } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { statement } from '../../db/statement.ts';
import { found } from '../../lib/app-error.ts';
import { childrenOf, isForChildAlone } from './custody.ts';
import { receiptIdOf } from './receipt.service.ts';

const count = (rows: string): string => `(SELECT count(*)::int FROM ${rows})`;
const OPEN_MEDICATION = `r.type = 'medication' AND r.state IN ('sent', 'acknowledged') AND r."withdrawnAt" IS NULL`;
const OPEN_FOR_CHILD = `r."classId" = k."classId" AND r."childId" = k.id AND ${OPEN_MEDICATION}`;

// Years of rows are counted from indexes alone, so a new condition may need a new index column.
// A child's counts hold only what this guardian can see: the other guardian's home messages are left out.
const preview = statement<Omit<DeletionPreview, 'receiptId'>>(`
  WITH child AS (
    SELECT k.id, k.name, c.name AS "className", k."removedAt" IS NOT NULL AS "hasLeftClass", own.stays,
      k."removedAt" IS NULL AND NOT EXISTS (
        SELECT FROM "Guardian" g WHERE g."userId" = $1 AND g."classId" = c.id AND g."childId" <> k.id
      ) AS "isOnlyChildInClass",
      ${count(`"Post" p WHERE p."deletedAt" IS NULL AND ${isForChildAlone('p', 'k.id')}`)} AS posts,
      ${count(`"Request" r WHERE r."childId" = k.id AND (r.type = 'medication' OR r."parentId" = $1)`)} AS requests,
      ${count(`"Request" r WHERE ${OPEN_FOR_CHILD}`)} AS "openMedicationRequests",
      ${count(`"Submission" s WHERE s."childId" = k.id`)} AS recordings
    FROM ${childrenOf('$1')} own JOIN "Child" k USING (id) JOIN "Class" c ON c.id = k."classId"
  ), class AS (
    SELECT c.id, c.name, CASE
        WHEN others.members = 0 THEN 'erased'
        WHEN others.teachers = 0 AND NOT c.archived THEN 'archived'
        ELSE 'continues' END AS outcome
    FROM "Membership" m JOIN "Class" c ON c.id = m."classId", LATERAL (
      SELECT count(*) AS members, count(*) FILTER (WHERE role = 'teacher') AS teachers
      FROM "Membership" WHERE "classId" = c.id AND "userId" <> $1) others
    WHERE m."userId" = $1
  ), upload AS (
    SELECT type, count(*) FROM "Media" WHERE "ownerId" = $1 AND use IN ('post', 'avatar') GROUP BY use, type
    UNION ALL -- less those of deleted posts
    SELECT f.type, -count(*) FROM "Post" p JOIN "Media" f ON f."postId" = p.id
    WHERE p."authorId" = $1 AND p."deletedAt" IS NOT NULL GROUP BY f.type
  )
  SELECT
    ${count(`"Post" WHERE "authorId" = $1 AND "deletedAt" IS NULL`)} AS posts,
    (SELECT coalesce(sum(count), 0)::int FROM upload WHERE type = 'photo') AS photos,
    (SELECT coalesce(sum(count), 0)::int FROM upload WHERE type <> 'photo') AS clips,
    ${count(`"Comment" c WHERE c."authorId" = $1 AND c."deletedAt" IS NULL
      AND NOT EXISTS (SELECT FROM "Post" p WHERE p.id = c."postId" AND p."deletedAt" IS NOT NULL)`)} AS comments,
    ${count(`"Request" WHERE "parentId" = $1`)} AS requests,
    ${count(`"Submission" WHERE "parentId" = $1`)} AS recordings,
    (SELECT coalesce(json_agg(child ORDER BY name, id), '[]') FROM child) AS children,
    (SELECT coalesce(json_agg(class ORDER BY name, id), '[]') FROM class) AS classes,
    ${count(`(SELECT r.id FROM "Request" r WHERE r."parentId" = $1 AND ${OPEN_MEDICATION}
      UNION SELECT r.id FROM child JOIN "Child" k USING (id), "Request" r
        WHERE NOT stays AND ${OPEN_FOR_CHILD}) erased`)} AS "openMedicationRequests",
    ${count(`"Request" r JOIN "Child" k ON k.id = r."childId" AND k."removedAt" IS NULL WHERE ${OPEN_MEDICATION}
      AND r."classId" = ANY(ARRAY(SELECT id FROM class WHERE outcome = 'archived'))`)} AS "unattendedMedicationRequests",
    ${count(`"Submission" s JOIN "Post" p ON p.id = s."postId" WHERE p."authorId" = $1 AND s."parentId" <> $1
      AND p."deletedAt" IS NULL AND p."classId" NOT IN (SELECT id FROM class WHERE outcome = 'erased')`)} AS "recordingsKept"`);

export async function previewDeletion(ctx: Context, userId: string): Promise<DeletionPreview> {
  const [consequences] = await preview(ctx.pool, userId);
  return { receiptId: receiptIdOf(ctx, userId), ...found(consequences) };
}
