import type { api, CommentMode, Page, Post, PostKind, PostSlip, QueryOf } from '@school-family/contract';
import type { Context } from '../../context.ts';
import {
  bool,
  int,
  json,
  listOf,
  orNull,
  text,
  uuid,
  word,
  type Columns,
  type ValuesOf,
} from '../../db/columns.ts';
import { iso, sql, type Statement } from '../../db/sql.ts';
import { found } from '../../lib/app-error.ts';
import { readCursor, toPage } from '../../lib/cursor.ts';
import type { Member } from '../access/callers.ts';
import { canSeeComment, canSeePost, isGuardianOf } from '../access/visibility.ts';
import { mediaLinks, mediaOfPost, type AttachmentRow, type MediaLinks } from '../media/links.ts';
import { childNameFor } from '../roster/child-name.ts';
import { slipOfPost } from '../slips/conditions.ts';
import { audienceCountOf, hasRead, readCountOf } from './read-counts.ts';
import { hasEveryWord, wordsOf } from './search.ts';

/** SQL for whether a teacher may delete a post: their own, or one whose author has left the class. */
export function isDeletableBy(membership: string, post: string): string {
  return `(${post}."authorId" = ${membership}."userId" OR NOT EXISTS (
    SELECT FROM "Membership" writer
    WHERE writer."classId" = ${post}."classId" AND writer."userId" = ${post}."authorId" AND writer.role = 'teacher'))`;
}

const forEveryone = {
  id: uuid,
  classId: uuid,
  authorId: uuid,
  kind: word<PostKind>(),
  title: orNull(text),
  body: text,
  wholeClass: bool,
  learningContentUrl: orNull(text),
  urgent: bool,
  comments: word<CommentMode>(),
  version: int,
  pinned: bool,
  publishAt: orNull(text),
  createdAt: text,
  editedAt: orNull(text),
  authorName: text,
  authorAvatarId: orNull(uuid),
  media: orNull(json<AttachmentRow[]>()),
  slip: orNull(json<PostSlip>()),
  commentCount: int,
  audience: orNull(json<{ id: string; name: string }[]>()),
  deletable: bool,
};

const forRole = {
  parent: { gives: { read: bool }, columns: `false AS deletable, ${hasRead('m', 'p')} AS read` },
  teacher: {
    gives: { readCount: int, audienceCount: int, batchId: orNull(uuid) },
    columns: `${isDeletableBy('m', 'p')} AS deletable, p."batchId",
      ${readCountOf('p')} AS "readCount", ${audienceCountOf('p')} AS "audienceCount"`,
  },
};

type PostRow = ValuesOf<typeof forEveryone> &
  Partial<ValuesOf<typeof forRole.parent.gives & typeof forRole.teacher.gives>>;

/** Declares a query for those posts of a member's class that meet `condition`, as that member sees them. */
function postsWhere<Takes extends Columns>(
  takes: Takes,
  condition: (placeholders: Record<keyof Takes, string>) => string,
): (ctx: Context, member: Member, values: ValuesOf<Takes>) => Promise<PostRow[]> {
  const statementFor = (role: Member['role']): Statement<ValuesOf<Columns>, PostRow> =>
    sql<Columns, typeof forEveryone>({
      takes: { ...takes, classId: uuid, userId: uuid },
      gives: { ...forEveryone, ...forRole[role].gives },
      text: ($) => `
        SELECT p.id, p."classId", p."authorId", p.kind::text, p.title, p.body, p."wholeClass", p."learningContentUrl",
          p.urgent, p."commentMode"::text AS comments, p.version, p."pinnedAt" IS NOT NULL AS pinned,
          ${iso('p."publishAt"')} AS "publishAt", ${iso('p."createdAt"')} AS "createdAt",
          ${iso('p."editedAt"')} AS "editedAt",
          (SELECT "displayName" FROM "User" WHERE id = p."authorId") AS "authorName",
          (SELECT "avatarMediaId" FROM "User" WHERE id = p."authorId") AS "authorAvatarId",
          ${mediaOfPost('p')} AS media,
          (SELECT count(*)::int FROM "Comment" c WHERE c."postId" = p.id AND ${canSeeComment('m', 'c')}) AS "commentCount",
          CASE WHEN NOT p."wholeClass" THEN (
            SELECT json_agg(child ORDER BY child.name) FROM (
              SELECT k.id, ${childNameFor('m.role', 'k')} AS name FROM "PostAudience" a JOIN "Child" k ON k.id = a."childId"
              WHERE a."postId" = p.id AND (m.role = 'teacher' OR ${isGuardianOf('m', 'a."childId"')})) child
          ) END AS audience,
          ${slipOfPost('m', 'p', role)} AS slip, ${forRole[role].columns}
        FROM "Membership" m, LATERAL (
          SELECT * FROM "Post" p WHERE ${canSeePost('m', 'p')} AND ${condition($ as Record<keyof Takes, string>)}) p
        WHERE m."classId" = ${$.classId} AND m."userId" = ${$.userId}
        ORDER BY p."createdAt" DESC, p.id DESC`,
    });
  const statements = { parent: statementFor('parent'), teacher: statementFor('teacher') };
  return (ctx, { role, classId, userId }, values) =>
    statements[role](ctx.pool, { ...values, classId, userId });
}

const page = { before: text, beforeId: uuid, limit: int };

function inPage($: Record<keyof typeof page, string>): string {
  return `(p."createdAt", p.id) < (${$.before}::timestamptz, ${$.beforeId})
    ORDER BY p."createdAt" DESC, p.id DESC LIMIT ${$.limit}`;
}

// The timeline and its tabs are read all day, so each has a statement that walks its own index.
const pageOfAll = postsWhere(page, inPage);
const pageOfKind = postsWhere(
  { ...page, kind: text },
  ($) => `p.kind = ${$.kind}::"PostKind" AND ${inPage($)}`,
);
const onePost = postsWhere({ postId: uuid }, ($) => `p.id = ${$.postId}`);

const filter = { ...page, kind: orNull(text), words: listOf(text) };

function filtered(among: string): ReturnType<typeof postsWhere<typeof filter>> {
  return postsWhere(
    filter,
    ($) =>
      `${among} AND (${$.kind} IS NULL OR p.kind::text = ${$.kind}) AND ${hasEveryWord('p', $.words)} AND ${inPage($)}`,
  );
}

const filteredPage = {
  all: filtered('true'),
  pinned: filtered('p."pinnedAt" IS NOT NULL'),
  scheduled: filtered('p."publishAt" IS NOT NULL'),
};

function selectPage(
  ctx: Context,
  member: Member,
  { cursor, limit, kind, q = '', only }: QueryOf<typeof api.listPosts>,
): Promise<PostRow[]> {
  const [before, beforeId] = readCursor(cursor);
  const place = { before, beforeId, limit: limit + 1 };
  if (q || only)
    return filteredPage[only ?? 'all'](ctx, member, { ...place, kind: kind ?? null, words: wordsOf(q) });
  return kind ? pageOfKind(ctx, member, { ...place, kind }) : pageOfAll(ctx, member, place);
}

function presentPost(links: MediaLinks, row: PostRow): Post {
  const { media, documents } = links.attachments(row.media);
  const audience = row.audience ?? [];
  return {
    id: row.id,
    classId: row.classId,
    authorId: row.authorId,
    author: { id: row.authorId, displayName: row.authorName, avatarUrl: links.avatar(row.authorAvatarId) },
    kind: row.kind,
    title: row.title,
    body: row.body,
    wholeClass: row.wholeClass,
    audienceChildIds: audience.map(({ id }) => id),
    audienceNames: audience.map(({ name }) => name),
    learningContentUrl: row.learningContentUrl,
    urgent: row.urgent,
    comments: row.comments,
    version: row.version,
    pinned: row.pinned,
    publishAt: row.publishAt,
    createdAt: row.createdAt,
    editedAt: row.editedAt,
    media,
    documents,
    slip: row.slip,
    commentCount: row.commentCount,
    deletable: row.deletable,
    read: row.read,
    readCount: row.readCount,
    audienceCount: row.audienceCount,
    batchId: row.batchId,
  };
}

export async function listPosts(
  ctx: Context,
  member: Member,
  query: QueryOf<typeof api.listPosts>,
): Promise<Page<Post>> {
  const links = mediaLinks(ctx, member);
  return toPage(await selectPage(ctx, member, query), query.limit, (row) => presentPost(links, row));
}

export async function getPost(ctx: Context, member: Member, postId: string): Promise<Post> {
  const [row] = await onePost(ctx, member, { postId });
  return presentPost(mediaLinks(ctx, member), found(row));
}
