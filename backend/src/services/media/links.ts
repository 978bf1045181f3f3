import { hash, timingSafeEqual } from 'node:crypto';
import type { MediaItem } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { iso } from '../../db/statement.ts';
import { DAY } from '../../lib/clock.ts';
import type { Caller } from '../access/callers.ts';
import { fileKey } from './files.ts';

export type MediaRow = Omit<MediaItem, 'url' | 'thumbUrl' | 'storagePath'> & { hasThumb: boolean };

/** SQL for the columns of a `MediaRow`. */
export function mediaColumns(media: string): string {
  const plain = [
    'id',
    'postId',
    'type',
    'mimeType',
    'width',
    'height',
    'durationSec',
    'sizeBytes',
    'hasThumb',
  ];
  return `${plain.map((name) => `${media}."${name}"`).join(', ')}, ${iso(`${media}."createdAt"`)} AS "createdAt"`;
}

/** SQL for a post's `MediaRow`s as a JSON array, or null when it has none. */
export function mediaOfPost(post: string): string {
  return `(SELECT json_agg(item) FROM (
    SELECT ${mediaColumns('f')} FROM "Media" f WHERE f."postId" = ${post}.id ORDER BY f.position) item)`;
}

export interface MediaLinks {
  item(row: MediaRow): MediaItem;
  avatar(mediaId: string | null): string | null;
}

const SIGNATURE_CHARS = 22;
const TOKEN = /^(([\da-f-]{36})\.(\d{1,6}))\.([\w-]{22})$/;

/**
 * A page signs dozens of links, and an HMAC each would cost more than its query. So one HMAC makes a key for the
 * grant, and each link takes one hash. Ids have one length and the digest is cut, so it cannot be extended.
 */
function signer(ctx: Context, grant: string): (mediaId: string) => string {
  const key = ctx.keys.hash('media-link', grant).slice(0, SIGNATURE_CHARS);
  return (mediaId) => hash('sha256', key + mediaId, 'base64url').slice(0, SIGNATURE_CHARS);
}

/** Signs links for one viewer's sign-in. They stay the same all day, and last one to two days. */
export function mediaLinks(ctx: Context, viewer: Caller): MediaLinks {
  const grant = `${viewer.sessionId}.${Math.floor(ctx.clock.now().getTime() / DAY) + 2}`;
  const sign = signer(ctx, grant);
  return {
    item(row) {
      const { id } = row;
      const query = `?t=${grant}.${sign(id)}`;
      return {
        id,
        postId: row.postId,
        type: row.type,
        mimeType: row.mimeType,
        storagePath: fileKey(id, 'file'),
        url: `/media/${id}/file${query}`,
        thumbUrl: row.hasThumb ? `/media/${id}/thumb${query}` : null,
        width: row.width,
        height: row.height,
        durationSec: row.durationSec,
        sizeBytes: row.sizeBytes,
        createdAt: row.createdAt,
      };
    },
    avatar: (mediaId) => mediaId && `/media/${mediaId}/thumb?t=${grant}.${sign(mediaId)}`,
  };
}

/** The sign-in that a link was made for, if it is genuine and has not expired. This grants no access by itself. */
export function sessionOfLink(ctx: Context, mediaId: string, token: string): string | undefined {
  const [, grant, sessionId, lastDay, signature] = TOKEN.exec(token) ?? [];
  if (!grant || !signature || ctx.clock.now().getTime() >= Number(lastDay) * DAY) return undefined;
  return timingSafeEqual(Buffer.from(signature), Buffer.from(signer(ctx, grant)(mediaId)))
    ? sessionId
    : undefined;
}
