import type { ExportableClass, PostKind, Question, Role, UploadType } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { bool, json, orNull, text, time, uuid, word } from '../../db/columns.ts';
import { iso, sql, type RowOf } from '../../db/sql.ts';
import type { Caller } from '../access/callers.ts';
import { canSeePost } from '../access/visibility.ts';
import { formerLinks, givesPost, ownLinks } from './former-access.ts';

export interface StoredFile {
  id: string;
  /** For a copy: the upload whose file it shares. */
  sourceId: string | null;
  type: UploadType;
  mimeType: string;
  /** Only a document has one. */
  name: string | null;
}

type Values = Record<'userId' | 'now', string>;

/**
 * SQL for the posts that the user wrote, or sees or saw as a guardian. Files and comments that were added after
 * `seenUntil` are left out. A teacher's download does not hold their colleagues' posts.
 */
function exportedPosts({ userId, now }: Values, classId: string): string {
  return `(
    WITH link AS MATERIALIZED (SELECT * FROM ${formerLinks(now)} link WHERE "userId" = ${userId}),
      guardian AS MATERIALIZED (SELECT DISTINCT "classId", "userId", 'parent' AS role FROM "Guardian" WHERE "userId" = ${userId})
    SELECT p.*, seen.until AS "seenUntil" FROM "Post" p, LATERAL (
      SELECT CASE WHEN p."authorId" = ${userId} OR EXISTS (SELECT FROM guardian m WHERE ${canSeePost('m', 'p')})
        THEN 'infinity' ELSE max("endedAt") END AS until FROM link WHERE ${givesPost('link', 'p')}) seen
    WHERE p."classId" = ${classId} AND p."deletedAt" IS NULL AND seen.until IS NOT NULL)`;
}

const FILES = `"Media" f WHERE f."postId" = p.id AND f."createdAt" <= p."seenUntil"`;

const classesOf = sql({
  takes: { userId: uuid, now: time },
  gives: {
    id: uuid,
    createdAt: time,
    name: text,
    institutionName: orNull(text),
    archived: bool,
    role: orNull(word<Role>()),
    joinedAt: orNull(time),
    consentAt: orNull(time),
    availableUntil: orNull(text),
    months: json<ExportableClass['months']>(),
  },
  text: ($) => `
    SELECT c.id, c."createdAt", c.name, c."institutionName", c.archived, m.role::text, m."joinedAt", m."consentAt",
      (SELECT ${iso('max("availableUntil")')} FROM ${formerLinks($.now)} link
        WHERE m.id IS NULL AND "classId" = c.id AND "userId" = ${$.userId} AND "isRecent") AS "availableUntil",
      (SELECT coalesce(json_agg(total ORDER BY month), '[]') FROM (
        SELECT to_char(p."createdAt" AT TIME ZONE 'Asia/Seoul', 'YYYY-MM') AS month, count(*) AS posts,
          sum(files.photos) AS photos, coalesce(sum(files.bytes), 0) AS "sizeBytes"
        FROM ${exportedPosts($, 'c.id')} p, LATERAL (
          SELECT count(*) FILTER (WHERE f.type = 'photo') AS photos, sum(f."sizeBytes") AS bytes FROM ${FILES}) files
        GROUP BY 1) total) AS months
    FROM "Class" c LEFT JOIN "Membership" m ON m."classId" = c.id AND m."userId" = ${$.userId}
    WHERE c.id = ANY(ARRAY(SELECT "classId" FROM "Membership" WHERE "userId" = ${$.userId}
      UNION SELECT "classId" FROM "Post" WHERE "authorId" = ${$.userId} UNION SELECT "classId" FROM ${ownLinks($)} own))
    ORDER BY c."createdAt", c.id`,
});
export type ClassRow = RowOf<typeof classesOf>;

export function readClasses(ctx: Context, { userId }: Caller): Promise<ClassRow[]> {
  return classesOf(ctx.pool, { userId, now: ctx.clock.now() });
}

export async function listExportableClasses(ctx: Context, caller: Caller): Promise<ExportableClass[]> {
  return (await readClasses(ctx, caller))
    .filter(({ months }) => months.length > 0)
    .map(({ id, name, availableUntil, months }) => ({ id, name, availableUntil, months }));
}

/** Under a post `p`: what the user and their children's guardians wrote, and what teachers wrote to them or to all. */
function isFamilyComment($: Values): string {
  return `(c."authorId" = ${$.userId} OR EXISTS (
    SELECT FROM ${ownLinks($)} own WHERE own."classId" = p."classId" AND c."createdAt" <= least(own."endedAt", p."seenUntil")
      AND (c."childId" = own."childId" OR (c."childId" IS NULL AND (
        EXISTS (SELECT FROM "Guardian" WHERE "childId" = own."childId" AND "userId" = c."authorId")
        OR EXISTS (SELECT FROM "FormerGuardian" WHERE "childId" = own."childId" AND "userId" = c."authorId")
        OR EXISTS (SELECT FROM "Membership" WHERE "classId" = p."classId" AND "userId" = c."authorId" AND role = 'teacher')
        OR EXISTS (SELECT FROM "Post" WHERE "classId" = p."classId" AND "authorId" = c."authorId"))))))`;
}

const postsOfMonth = sql({
  takes: { userId: uuid, now: time, classId: uuid, month: text },
  gives: {
    id: uuid,
    classId: uuid,
    createdAt: time,
    editedAt: orNull(time),
    editedSinceLeaving: bool,
    publishAt: orNull(time),
    kind: word<PostKind>(),
    title: orNull(text),
    body: text,
    learningContentUrl: orNull(text),
    authorName: text,
    questions: orNull(json<Question[]>()),
    files: json<StoredFile[]>(),
    comments: json<{ id: string; authorName: string; body: string; createdAt: string }[]>(),
  },
  text: ($) => {
    const firstDay = `(${$.month} || '-01')::timestamp`;
    return `
      SELECT p.id, p."classId", p."createdAt", p."editedAt", p."publishAt", p.kind::text, p.title, p.body,
        coalesce(p."editedAt" > p."seenUntil", false) AS "editedSinceLeaving",
        p."learningContentUrl", (SELECT "displayName" FROM "User" WHERE id = p."authorId") AS "authorName",
        (SELECT questions::json FROM "Slip" WHERE "postId" = p.id) AS questions,
        (SELECT coalesce(json_agg(file), '[]') FROM (
          SELECT f.id, f."sourceId", f.type, f."mimeType", f.name FROM ${FILES} ORDER BY f.position) file) AS files,
        (SELECT coalesce(json_agg(said), '[]') FROM (
          SELECT c.id, u."displayName" AS "authorName", c.body, ${iso('c."createdAt"')} AS "createdAt"
          FROM "Comment" c JOIN "User" u ON u.id = c."authorId"
          WHERE c."postId" = p.id AND c."deletedAt" IS NULL AND ${isFamilyComment($)} ORDER BY c."createdAt") said) AS comments
      FROM ${exportedPosts($, $.classId)} p
      WHERE p."createdAt" >= ${firstDay} AT TIME ZONE 'Asia/Seoul'
        AND p."createdAt" < (${firstDay} + interval '1 month') AT TIME ZONE 'Asia/Seoul'
      ORDER BY p."createdAt", p.id`;
  },
});
export type PostRow = RowOf<typeof postsOfMonth>;

/** A post's earlier text is not kept, so one that was edited after the family left comes with its files alone. */
export async function readPosts(
  ctx: Context,
  { userId }: Caller,
  classId: string,
  month: string,
): Promise<PostRow[]> {
  const posts = await postsOfMonth(ctx.pool, { userId, now: ctx.clock.now(), classId, month });
  const noText = { title: null, body: '', learningContentUrl: null, questions: null };
  return posts.map((post) => (post.editedSinceLeaving ? { ...post, ...noText } : post));
}
