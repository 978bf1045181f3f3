import type { Readable } from 'node:stream';
import { mediaFileName, type MediaVariant } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { statement } from '../../db/statement.ts';
import type { ByteRange } from '../../gateways/storage/storage.gateway.ts';
import { found } from '../../lib/app-error.ts';
import { canSeeMedia } from './access.ts';
import { fileKey } from './files.ts';
import { sessionOfLink } from './links.ts';
import { reportOutage } from './storage-outage.ts';

export interface LinkedFile {
  mimeType: string;
  fileName: string;
  /** Not recorded for a thumbnail. */
  sizeBytes: number | null;
  open(range?: ByteRange): Promise<Readable>;
}

const visibleMedia = statement<{ mimeType: string; sizeBytes: number; hasThumb: boolean }>(`
  SELECT f."mimeType", f."sizeBytes", f."hasThumb" FROM "Session" s, "Media" f
  WHERE s.id = $1 AND f.id = $2 AND ${canSeeMedia('s."userId"', 'f')}`);

/** Checks access afresh on every request, so a link dies with the viewer's access. Every refusal is the same 404. */
export async function findLinkedFile(
  ctx: Context,
  link: { id: string; variant: MediaVariant; token: string },
): Promise<LinkedFile> {
  const { id, variant } = link;
  const [row] = await visibleMedia(ctx.pool, found(sessionOfLink(ctx, id, link.token)), id);
  const media = found(variant === 'file' || row?.hasThumb ? row : undefined);
  const mimeType = variant === 'file' ? media.mimeType : 'image/jpeg';
  return {
    mimeType,
    fileName: mediaFileName({ id, mimeType }),
    sizeBytes: variant === 'file' ? media.sizeBytes : null,
    open: (range) => ctx.storage.read(fileKey(id, variant), range).catch(reportOutage),
  };
}
