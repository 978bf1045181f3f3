import type { api, Page, Post, QueryOf } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { iso, statement, type Statement } from '../../db/statement.ts';
import { found } from '../../lib/app-error.ts';
import { readCursor, toPage } from '../../lib/cursor.ts';
import type { Member } from '../access/callers.ts';
import { canSeeComment, canSeePost, isGuardianOf } from '../access/visibility.ts';
import { mediaLinks, mediaOfPost, type MediaLinks, type MediaRow } from '../media/links.ts';
import { audienceCountOf, hasRead, readCountOf } from './read-counts.ts';

interface PostRow extends Omit<Post, 'author' | 'media' | 'audienceChildIds'> {
  authorName: string;
  authorAvatarId: string | null;
  audienceChildIds: string[] | null;
  media: MediaRow[] | null;
}

/** Whether a teacher may delete a post: their own, or one whose author has left the class. */
export function isDeletableBy(membership: string, post: string): string {
  return `(${post}."authorId" = ${membership}."userId" OR NOT EXISTS (
    SELECT FROM "Membership" writer
    WHERE writer."classId" = ${post}."classId" AND writer."userId" = ${post}."authorId" AND writer.role = 'teacher'))`;
}

const ROLE_COLUMNS = {
  parent: `false AS deletable, ${hasRead('m', 'p')} AS read`,
  teacher: `${isDeletableBy('m', 'p')} AS deletable,
    ${readCountOf('p')} AS "readCount", ${audienceCountOf('p')} AS "audienceCount"`,
};

/** For each role, one statement that gives the chosen posts of class $1 as member $2 sees them. */
function postsWhere(choice: string): Record<Member['role'], Statement<PostRow>> {
  const forRole = (role: Member['role']): Statement<PostRow> =>
    statement(`
      SELECT p.id, p."classId", p."authorId", p.kind, p.title, p.body, p."wholeClass", p."learningContentUrl", p.urgent,
        ${iso('p."createdAt"')} AS "createdAt", ${iso('p."editedAt"')} AS "editedAt",
        (SELECT "displayName" FROM "User" WHERE id = p."authorId") AS "authorName",
        (SELECT "avatarMediaId" FROM "User" WHERE id = p."authorId") AS "authorAvatarId",
        ${mediaOfPost('p')} AS media,
        (SELECT count(*)::int FROM "Comment" c WHERE c."postId" = p.id AND ${canSeeComment('m', 'c')}) AS "commentCount",
        CASE WHEN NOT p."wholeClass" THEN (
          SELECT json_agg(a."childId") FROM "PostAudience" a
          WHERE a."postId" = p.id AND (m.role = 'teacher' OR ${isGuardianOf('m', 'a."childId"')})
        ) END AS "audienceChildIds",
        ${ROLE_COLUMNS[role]}
      FROM "Membership" m, LATERAL (SELECT * FROM "Post" p WHERE ${canSeePost('m', 'p')} AND ${choice}) p
      WHERE m."classId" = $1 AND m."userId" = $2
      ORDER BY p."createdAt" DESC, p.id DESC`);
  return { parent: forRole('parent'), teacher: forRole('teacher') };
}

const PAGE = `(p."createdAt", p.id) < ($3, $4) ORDER BY p."createdAt" DESC, p.id DESC LIMIT $5`;
const pageOfAll = postsWhere(PAGE);
const pageOfKind = postsWhere(`p.kind = $6 AND ${PAGE}`);
const onePost = postsWhere(`p.id = $3`);

function presentPost(links: MediaLinks, { authorName, authorAvatarId, ...row }: PostRow): Post {
  return {
    ...row,
    author: { id: row.authorId, displayName: authorName, avatarUrl: links.avatar(authorAvatarId) },
    audienceChildIds: row.audienceChildIds ?? [],
    media: row.media?.map(links.item) ?? [],
  };
}

export async function listPosts(
  ctx: Context,
  member: Member,
  { cursor, limit, kind }: QueryOf<typeof api.listPosts>,
): Promise<Page<Post>> {
  const values = [member.classId, member.userId, ...readCursor(cursor), limit + 1];
  const rows = await (kind
    ? pageOfKind[member.role](ctx.pool, ...values, kind)
    : pageOfAll[member.role](ctx.pool, ...values));
  const links = mediaLinks(ctx, member);
  return toPage(rows, limit, (row) => presentPost(links, row));
}

export async function getPost(ctx: Context, member: Member, postId: string): Promise<Post> {
  const [row] = await onePost[member.role](ctx.pool, member.classId, member.userId, postId);
  return presentPost(mediaLinks(ctx, member), found(row));
}
