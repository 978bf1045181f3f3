import type { AlbumItem, Page, PageQuery } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { int, json, orNull, text, uuid } from '../../db/columns.ts';
import { iso, sql } from '../../db/sql.ts';
import { invalidField } from '../../lib/app-error.ts';
import { readCursor } from '../../lib/cursor.ts';
import type { Member } from '../access/callers.ts';
import { canSeePost } from '../access/visibility.ts';
import { mediaColumns, mediaLinks, type MediaRow } from './links.ts';

type AlbumRow = MediaRow & { postId: string; postedAt: string; position: number };

// Walks the timeline's index from the cursor and stops when the page is full. OFFSET 0 keeps the planner from
// turning that walk into a join and a sort of the whole class. One JSON value is quicker to read than many rows.
const albumPage = sql({
  takes: { classId: uuid, userId: uuid, postedAt: text, postId: uuid, position: int, limit: int },
  gives: { rows: orNull(json<AlbumRow[]>()) },
  text: ($) => `
  SELECT json_agg(page) AS rows FROM "Membership" m, LATERAL (
    SELECT ${mediaColumns('f')}, f.position, ${iso('p."createdAt"')} AS "postedAt"
    FROM (
      SELECT p.id, p."createdAt" FROM "Post" p
      WHERE ${canSeePost('m', 'p')} AND (p."createdAt", p.id) <= (${$.postedAt}::timestamptz, ${$.postId})
      ORDER BY p."createdAt" DESC, p.id DESC OFFSET 0
    ) p, LATERAL (
      SELECT * FROM "Media" f
      WHERE f."postId" = p.id AND f.type IN ('photo', 'video') AND (p.id <> ${$.postId} OR f.position > ${$.position}) OFFSET 0
    ) f
    ORDER BY p."createdAt" DESC, p.id DESC, f.position LIMIT ${$.limit}
  ) page
  WHERE m."classId" = ${$.classId} AND m."userId" = ${$.userId}`,
});

/** A post's cursor, then the place within that post. */
function readAlbumCursor(cursor: string | undefined): [postedAt: string, postId: string, position: number] {
  if (!cursor) return [...readCursor(undefined), 0];
  const [, post, position] = /^(.+)_(\d{1,4})$/.exec(cursor) ?? [];
  if (!post) throw invalidField('cursor');
  return [...readCursor(post), Number(position)];
}

export async function listAlbum(
  ctx: Context,
  member: Member,
  { cursor, limit }: PageQuery,
): Promise<Page<AlbumItem>> {
  const [postedAt, postId, position] = readAlbumCursor(cursor);
  const [page] = await albumPage(ctx.pool, { ...member, postedAt, postId, position, limit: limit + 1 });
  const rows = page?.rows ?? [];
  const links = mediaLinks(ctx, member);
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    data: rows
      .slice(0, limit)
      .map((row) => Object.assign(links.item(row), { postId: row.postId, postedAt: row.postedAt })),
    nextCursor: last ? `${Date.parse(last.postedAt)}_${last.postId}_${last.position}` : null,
  };
}
