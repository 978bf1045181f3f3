import type { Readable } from 'node:stream';
import { mediaFileName, type MediaVariant } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { batchedSql } from '../../db/batched-sql.ts';
import { bool, int, orNull, text, uuid } from '../../db/columns.ts';
import type { ByteRange } from '../../gateways/storage/storage.gateway.ts';
import { found } from '../../lib/app-error.ts';
import { canSeeMedia } from './access.ts';
import { fileKey, filesIdOf } from './files.ts';
import { sessionOfLink } from './links.ts';
import { reportOutage } from './storage-outage.ts';

export interface Link {
  id: string;
  token: string;
}

export interface LinkedFile {
  mimeType: string;
  fileName: string;
  /** True for a file that is served as it was uploaded, which a browser must never open on our origin. */
  downloadOnly: boolean;
  /** Null where ranges are not offered: for a thumbnail or a page. */
  sizeBytes: number | null;
  open(range?: ByteRange): Promise<Readable>;
}

const visibleMedia = batchedSql({
  takes: { sessionId: uuid, id: uuid },
  gives: {
    id: uuid,
    sourceId: orNull(uuid),
    name: orNull(text),
    mimeType: text,
    sizeBytes: int,
    hasThumb: bool,
  },
  text: ($) => `
    SELECT f.id, f."sourceId", f.name, f."mimeType", f."sizeBytes", f."hasThumb" FROM "Session" s, "Media" f
    WHERE s.id = ${$.sessionId} AND f.id = ${$.id} AND ${canSeeMedia('s."userId"', 'f')}`,
});
type VisibleMedia = NonNullable<Awaited<ReturnType<typeof visibleMedia>>>;

/** Every refusal is the same 404. */
export async function findVisible(ctx: Context, sessionId: string, id: string): Promise<VisibleMedia> {
  return found(await visibleMedia(ctx.pool, { sessionId, id }));
}

/** Checks access afresh on every request, so a link dies with the viewer's access. */
export async function findLinked(ctx: Context, { id, token }: Link): Promise<VisibleMedia> {
  return findVisible(ctx, found(sessionOfLink(ctx, id, token)), id);
}

export async function findLinkedFile(ctx: Context, link: Link, variant: MediaVariant): Promise<LinkedFile> {
  const media = await findLinked(ctx, link);
  const isDocument = media.name !== null;
  const open: LinkedFile['open'] = (range) =>
    ctx.storage.read(fileKey(filesIdOf(media), variant), range).catch(reportOutage);
  if (variant === 'file')
    return { ...media, fileName: media.name ?? mediaFileName(media), downloadOnly: isDocument, open };
  return picture(found(media.hasThumb ? media.id : null), isDocument ? 'image/webp' : 'image/jpeg', open);
}

export function picture(id: string, mimeType: string, open: LinkedFile['open']): LinkedFile {
  return { mimeType, fileName: mediaFileName({ id, mimeType }), downloadOnly: false, sizeBytes: null, open };
}
