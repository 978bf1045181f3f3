import { timingSafeEqual } from 'node:crypto';
import type { MediaItem, PostDocument, Upload } from '@school-family/contract';
import type { Context } from '../../context.ts';
import type { Media } from '../../db/generated/client.ts';
import { iso } from '../../db/sql.ts';
import { DAY } from '../../lib/clock.ts';
import type { Caller } from '../access/callers.ts';
import { fileKey } from './files.ts';

export type MediaRow = Omit<MediaItem, 'url' | 'thumbUrl' | 'storagePath'> & { hasThumb: boolean };
export type DocumentRow = Omit<PostDocument, 'url' | 'thumbUrl'>;
export type AttachmentRow = MediaRow | DocumentRow;

/** SQL for the columns of a `MediaRow`. */
export function mediaColumns(media: string): string {
  const plain = ['id', 'postId', 'mimeType', 'width', 'height', 'durationSec', 'sizeBytes', 'hasThumb'];
  return `${plain.map((name) => `${media}."${name}"`).join(', ')}, ${media}.type::text,
    ${iso(`${media}."createdAt"`)} AS "createdAt"`;
}

/** SQL for a post's `AttachmentRow`s as a JSON array, or null when it has none. */
export function mediaOfPost(post: string): string {
  return `(SELECT json_agg(item) FROM (
    SELECT ${mediaColumns('f')}, f.name, f."pageCount" FROM "Media" f
    WHERE f."postId" = ${post}.id ORDER BY f.position) item)`;
}

export interface MediaLinks {
  item(row: MediaRow): MediaItem;
  document(row: DocumentRow): PostDocument;
  upload(row: Media): Upload;
  attachments(rows: AttachmentRow[] | null): { media: MediaItem[]; documents: PostDocument[] };
  /** Pages count from 1. */
  page(documentId: string, number: number): string;
  avatar(mediaId: string | null): string | null;
}

/** A link's token is `<sign-in>.<day on which it expires>.<signature>`. The first two are its grant. */
const TOKEN = /^(([\da-f-]{36})\.(\d{1,6}))\.([\w-]{22})$/;

/** The first 132 bits of an HMAC-SHA-256. */
function signatureOf(ctx: Context, grant: string, mediaId: string): string {
  return ctx.keys.hash('media-link', `${grant}.${mediaId}`).slice(0, 22);
}

export function documentRowOf(row: Media): DocumentRow {
  return { ...row, type: 'document', name: row.name ?? '', createdAt: row.createdAt.toISOString() };
}

/** Signs links for one viewer's sign-in. They stay the same all day, and last one to two days. */
export function mediaLinks(ctx: Context, viewer: Caller): MediaLinks {
  const grant = `${viewer.sessionId}.${Math.floor(ctx.clock.now().getTime() / DAY) + 2}`;
  const queryFor = (mediaId: string): string => `?t=${grant}.${signatureOf(ctx, grant, mediaId)}`;

  function item(row: MediaRow): MediaItem {
    const { id, postId, type, mimeType, width, height, durationSec, sizeBytes, createdAt } = row;
    const query = queryFor(id);
    const url = `/media/${id}/file${query}`;
    const thumbUrl = row.hasThumb ? `/media/${id}/thumb${query}` : null;
    const storagePath = fileKey(id, 'file');
    return {
      id,
      postId,
      type,
      mimeType,
      storagePath,
      url,
      thumbUrl,
      width,
      height,
      durationSec,
      sizeBytes,
      createdAt,
    };
  }

  function document(row: DocumentRow): PostDocument {
    const { id, type, name, mimeType, sizeBytes, pageCount, width, height, createdAt } = row;
    const query = queryFor(id);
    const url = `/media/${id}/file${query}`;
    const thumbUrl = pageCount > 0 ? `/media/${id}/thumb${query}` : null;
    return { id, type, name, mimeType, sizeBytes, pageCount, url, thumbUrl, width, height, createdAt };
  }

  return {
    item,
    document,
    upload: (row) =>
      row.type === 'document'
        ? document(documentRowOf(row))
        : item({ ...row, type: row.type, createdAt: row.createdAt.toISOString() }),
    attachments: (rows) => ({
      media: rows?.filter((row) => row.type !== 'document').map(item) ?? [],
      documents: rows?.filter((row) => row.type === 'document').map(document) ?? [],
    }),
    page: (documentId, number) => `/documents/${documentId}/pages/${number}${queryFor(documentId)}`,
    avatar: (mediaId) => mediaId && `/media/${mediaId}/thumb${queryFor(mediaId)}`,
  };
}

/** The sign-in that a link was made for, if it is genuine and has not expired. This grants no access by itself. */
export function sessionOfLink(ctx: Context, mediaId: string, token: string): string | undefined {
  const [, grant, sessionId, lastDay, signature] = TOKEN.exec(token) ?? [];
  if (!grant || !signature || ctx.clock.now().getTime() >= Number(lastDay) * DAY) return undefined;
  return timingSafeEqual(Buffer.from(signature), Buffer.from(signatureOf(ctx, grant, mediaId)))
    ? sessionId
    : undefined;
}
