import {
  seoulDate,
  type ChildConsequences,
  type ClassConsequences,
  type DeletionPreview,
} from '@school-family/contract';
import type { Context } from '../../context.ts';
import { int, json, text, time, uuid } from '../../db/columns.ts';
import { iso, sql, type Connection } from '../../db/sql.ts';
import { AppError, found } from '../../lib/app-error.ts';
import { isInAudience } from '../access/visibility.ts';
import { formerLinks } from '../export/former-access.ts';
import { audienceCountOf, readCountOf } from '../posts/read-counts.ts';
import { isOpenDose } from '../requests/conditions.ts';
import { childNameFor } from '../roster/child-name.ts';
import { childrenOf, LAPSE_DAYS, postsOnlyFor } from './custody.ts';
import { receiptIdOf } from './receipt.service.ts';

type Values = Record<'userId' | 'now' | 'today', string>;

const count = (rows: string): string => `(SELECT count(*)::int FROM ${rows})`;

/** SQL columns that count "Media" rows `f` by kind. */
export const FILE_COUNTS = `count(*) FILTER (WHERE f.type = 'photo')::int AS photos,
  count(*) FILTER (WHERE f.type IN ('video', 'audio'))::int AS clips,
  count(*) FILTER (WHERE f.type = 'document')::int AS documents`;

/** One row, which counts the posts `p` that meet a condition, and their files. */
function postsWithFiles(condition: string): string {
  return `(SELECT count(DISTINCT p.id)::int AS posts, ${FILE_COUNTS}
    FROM "Post" p LEFT JOIN "Media" f ON f."postId" = p.id WHERE p."deletedAt" IS NULL AND ${condition})`;
}

function comingDoses($: Values, condition: string): string {
  return count(`"Request" r WHERE ${isOpenDose('r')} AND r.date >= ${$.today} AND ${condition}`);
}

const isOnLivePost = (row: string): string =>
  `NOT EXISTS (SELECT FROM "Post" WHERE id = ${row}."postId" AND "deletedAt" IS NOT NULL)`;

// The other guardian's home messages are not counted, since this guardian may not know of them.
const childRows = ($: Values): string => `
  SELECT k.id, ${childNameFor("'parent'", 'k')} AS name, c.name AS "className", own.stays, alone.*,
    link."childId" IS NULL AS "hasLeftClass", ${iso(`k."removedAt" + interval '${LAPSE_DAYS} days'`)} AS "erasedBy",
    link."childId" IS NOT NULL AND NOT EXISTS (
      SELECT FROM "Guardian" WHERE "userId" = ${$.userId} AND "classId" = c.id AND "childId" <> k.id
    ) AS "isOnlyChildInClass",
    ${count(`"Comment" note WHERE "childId" = k.id AND "deletedAt" IS NULL AND ${isOnLivePost('note')}`)} AS comments,
    ${count(`"SlipAnswer" a WHERE "childId" = k.id AND ${isOnLivePost('a')}`)} AS answers,
    ${count(`"Request" WHERE "childId" = k.id AND "parentId" IS NOT NULL
      AND (type = 'medication' OR "parentId" = ${$.userId})`)} AS requests,
    ${count(`"Submission" WHERE "childId" = k.id`)} AS recordings,
    ${comingDoses($, `r."childId" = k.id AND (r."parentId" = ${$.userId} OR NOT own.stays)`)} AS "openMedicationRequests",
    ${count(`"Invitation" WHERE "childId" = k.id AND state = 'pending'`)} AS "pendingInvitations"
  FROM ${childrenOf($.userId)} own JOIN "Child" k USING (id) JOIN "Class" c ON c.id = k."classId"
  LEFT JOIN "Guardian" link ON link."childId" = k.id AND link."userId" = ${$.userId},
  LATERAL ${postsWithFiles(`p.id IN ${postsOnlyFor('ARRAY[k.id]')}`)} alone`;

function classRows($: Values): string {
  const isOwnPost = `p."classId" = c.id AND p."authorId" = ${$.userId} AND p."publishAt" IS NULL`;
  // Siblings count as one family, which is named here by one of its guardians.
  const families = `(
    SELECT DISTINCT min(g."userId"::text) FROM "Child" k JOIN "Guardian" g ON g."childId" = k.id
    WHERE k."classId" = c.id AND g."userId" <> ${$.userId} AND own.posts > 0 AND EXISTS (
      SELECT FROM "Post" p WHERE ${isOwnPost} AND p."deletedAt" IS NULL AND ${isInAudience('k', 'p')})
    GROUP BY k.id) family`;
  return `
    SELECT c.id, c.name, own.*, ${count(families)} AS families, m.role IS NOT DISTINCT FROM 'teacher' AS "canNotify",
      CASE WHEN others.teachers > 0 THEN 'continues'
        WHEN others.members = 0 AND NOT EXISTS (SELECT FROM ${formerLinks($.now)} link
          WHERE "classId" = c.id AND "userId" <> ${$.userId} AND "isRecent") THEN 'erased'
        WHEN m.role = 'teacher' THEN 'archived' ELSE 'continues' END AS outcome,
      ${count(`"Post" p WHERE own.posts > 0 AND p."classId" = c.id AND p."authorId" <> ${$.userId}
        AND p."deletedAt" IS NULL AND p."publishAt" IS NULL`)} AS "postsLeft",
      (SELECT json_build_object('id', p.id, 'createdAt', ${iso('p."createdAt"')},
          'readCount', ${readCountOf('p')}, 'audienceCount', ${audienceCountOf('p')})
        FROM "DownloadNotice" JOIN "Post" p ON p.id = "postId"
        WHERE m.role = 'teacher' AND ${isOwnPost} AND p."deletedAt" IS NULL ORDER BY p."createdAt" DESC LIMIT 1) AS notice
    FROM "Class" c LEFT JOIN "Membership" m ON m."classId" = c.id AND m."userId" = ${$.userId},
    LATERAL ${postsWithFiles(isOwnPost)} own, LATERAL (
      SELECT count(*) AS members, count(*) FILTER (WHERE role = 'teacher') AS teachers
      FROM "Membership" WHERE "classId" = c.id AND "userId" <> ${$.userId}) others
    WHERE c.id = ANY(ARRAY(SELECT "classId" FROM "Membership" WHERE "userId" = ${$.userId}
      UNION SELECT "classId" FROM "Post" WHERE "authorId" = ${$.userId} AND "deletedAt" IS NULL))`;
}

const consequences = sql({
  takes: { userId: uuid, now: time, today: text },
  gives: {
    posts: int,
    scheduledPosts: int,
    photos: int,
    clips: int,
    documents: int,
    comments: int,
    answers: int,
    requests: int,
    recordings: int,
    children: json<Omit<ChildConsequences, 'receiptId' | 'fingerprint'>[]>(),
    childPosts: int,
    classes: json<ClassConsequences[]>(),
    openMedicationRequests: int,
    unattendedMedicationRequests: int,
    recordingsKept: int,
  },
  text: ($) => `
    WITH child AS (${childRows($)}), class AS (${classRows($)}), erased AS (SELECT id FROM child WHERE NOT stays)
    SELECT files.*,
      ${count(`"Post" WHERE "authorId" = ${$.userId} AND "deletedAt" IS NULL`)} AS posts,
      ${count(`"Post" WHERE "authorId" = ${$.userId} AND "deletedAt" IS NULL AND "publishAt" IS NOT NULL`)} AS "scheduledPosts",
      ${count(`"Comment" c WHERE "authorId" = ${$.userId} AND "deletedAt" IS NULL AND ${isOnLivePost('c')}`)}
        + ${count(`"Request" WHERE "acknowledgedBy" = ${$.userId} AND reply IS NOT NULL`)} AS comments,
      ${count(`"SlipAnswer" a WHERE "guardianId" = ${$.userId} AND ${isOnLivePost('a')}`)} AS answers,
      ${count(`"Request" WHERE "parentId" = ${$.userId}`)} AS requests,
      ${count(`"Submission" WHERE "parentId" = ${$.userId}`)} AS recordings,
      (SELECT coalesce(json_agg(child ORDER BY name, id), '[]') FROM child) AS children,
      ${count(`"Post" WHERE id IN ${postsOnlyFor('ARRAY(SELECT id FROM erased)')}
        AND "authorId" <> ${$.userId} AND "deletedAt" IS NULL`)} AS "childPosts",
      (SELECT coalesce(json_agg(class ORDER BY name, id), '[]') FROM class) AS classes,
      (SELECT coalesce(sum("openMedicationRequests"), 0)::int FROM child) AS "openMedicationRequests",
      ${comingDoses($, `r."classId" = ANY(ARRAY(SELECT id FROM class WHERE outcome = 'archived'))`)} AS "unattendedMedicationRequests",
      ${count(`"Submission" s JOIN "Post" p ON p.id = s."postId" WHERE p."authorId" = ${$.userId} AND s."parentId" <> ${$.userId}
        AND p."deletedAt" IS NULL AND p."classId" NOT IN (SELECT id FROM class WHERE outcome = 'erased')`)} AS "recordingsKept"
    FROM (SELECT ${FILE_COUNTS} FROM "Media" f
      WHERE f."ownerId" = ${$.userId} AND f.use IN ('post', 'avatar') AND ${isOnLivePost('f')}) files`,
});

/** Only this guardian can work it out, so a repeat of their request can be answered with it. */
export function childReceiptSubject(userId: string, childId: string): string {
  return `${userId} ${childId}`;
}

/** Pass a change's `tx`, with the classes held, for a preview that stays true until the change ends. */
export async function previewDeletion(
  ctx: Context,
  userId: string,
  on: Connection = ctx.pool,
): Promise<DeletionPreview> {
  const now = ctx.clock.now();
  const preview = found((await consequences(on, { userId, now, today: seoulDate(now) }))[0]);
  const fingerprintOf = (facts: object): string => ctx.keys.hash('deletion-preview', JSON.stringify(facts));
  // Reading the notice, or a colleague's new post, changes nothing about what goes.
  const classes = preview.classes.map(({ notice, postsLeft, ...facts }) => facts);
  return {
    ...preview,
    receiptId: receiptIdOf(ctx, userId),
    fingerprint: fingerprintOf({ ...preview, classes }),
    children: preview.children.map((child) => ({
      ...child,
      receiptId: receiptIdOf(ctx, childReceiptSubject(userId, child.id)),
      fingerprint: fingerprintOf(child),
    })),
  };
}

export function refuseUnlessPreviewed(current: { fingerprint: string }, previewed: string): void {
  if (current.fingerprint !== previewed) throw new AppError('consequences_changed');
}
