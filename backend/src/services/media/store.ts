// Turns a received file into what is served, and stores that.
import { Readable } from 'node:stream';
import { documentFormatOf, documentFormats } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { text, uuid } from '../../db/columns.ts';
import type { Media, Prisma } from '../../db/generated/client.ts';
import { sql } from '../../db/sql.ts';
import { AppError, found } from '../../lib/app-error.ts';
import { safeFileName } from '../documents/file-name.ts';
import { lettersOf } from '../posts/search.ts';
import { requireAllowance } from './allowance.ts';
import { decode } from './decoding/pool.ts';
import { removeOrphanedFiles } from './erase.ts';
import { requireRoom } from './disk-reserve.ts';
import { fileKey, type FilePart } from './files.ts';
import { Spool } from './spool.ts';
import { reportOutage } from './storage-outage.ts';

interface Prepared {
  files: Partial<Record<FilePart, Buffer | Spool>>;
  facts: Prisma.MediaUpdateInput;
  /** A document's text, and its pages as JSON. */
  content?: Record<'text' | 'letters' | 'pages', string>;
}

// Prisma takes over 100 ms to compile a query that holds ten pages of text, and every request would wait for it.
const saveContent = sql({
  takes: { id: uuid, text, letters: text, pages: text },
  text: ($) => `
    INSERT INTO "DocumentContent" ("mediaId", text, letters, pages)
    SELECT id, ${$.text}, ${$.letters}, ${$.pages}::jsonb FROM "Media" WHERE id = ${$.id} AND state <> 'ready' FOR SHARE
    ON CONFLICT ("mediaId") DO UPDATE SET text = excluded.text, letters = excluded.letters, pages = excluded.pages`,
});

async function prepare({ type, name, ownerId }: Media, source: Spool, target: Spool): Promise<Prepared> {
  const input = { ownerId, source, target };
  if (type === 'photo') {
    const { display, thumb, ...size } = await decode({ kind: 'photo', ...input });
    const facts = { ...size, mimeType: 'image/jpeg', sizeBytes: display.length, hasThumb: true };
    return { files: { file: display, thumb }, facts };
  }
  if (type !== 'document') {
    const facts = await decode({ kind: 'clip', detail: type, ...input });
    return { files: { file: target }, facts: { ...facts, sizeBytes: target.sizeBytes } };
  }
  const {
    format,
    thumb,
    text: read,
    pages,
  } = await decode({
    kind: 'document',
    detail: documentFormatOf(name ?? ''),
    ...input,
  });
  const [firstPage] = pages;
  return {
    files: thumb ? { file: source, thumb, pages: target } : { file: source },
    facts: {
      name: safeFileName(name ?? '', format),
      mimeType: documentFormats[format].mimeType,
      sizeBytes: source.sizeBytes,
      pageCount: pages.length,
      hasThumb: thumb !== null,
      width: firstPage?.width,
      height: firstPage?.height,
    },
    content: { text: read, letters: lettersOf(read), pages: JSON.stringify(pages) },
  };
}

async function putFiles(ctx: Context, id: string, files: Prepared['files']): Promise<void> {
  for (const [part, content] of Object.entries(files)) {
    const isSpool = content instanceof Spool;
    const sizeBytes = isSpool ? content.sizeBytes : content.length;
    await requireRoom(ctx, sizeBytes);
    const body = (): Readable => (isSpool ? content.stream() : Readable.from([content]));
    await ctx.storage.put(fileKey(id, part as FilePart), body, sizeBytes).catch(reportOutage);
  }
}

/** A finished item never changes, so what a family saw is what stays. */
export async function findUnfinished(
  ctx: Context,
  { id, ownerId }: Pick<Media, 'id' | 'ownerId'>,
): Promise<Media> {
  const upload = found(await ctx.prisma.media.findUnique({ where: { id, ownerId } }));
  if (upload.state === 'ready') throw new AppError('media_not_ready');
  return upload;
}

/** Files first, then the row. If the row was erased meanwhile, its eraser may have missed the files, so they go here. */
async function store(ctx: Context, upload: Media, { files, facts, content }: Prepared): Promise<void> {
  const { id } = await findUnfinished(ctx, upload);
  try {
    await putFiles(ctx, id, files);
    if (content) await saveContent(ctx.pool, { id, ...content });
    await ctx.prisma.media.update({ where: { id, state: { not: 'ready' } }, data: facts });
  } catch (error) {
    if ((await ctx.prisma.media.count({ where: { id } })) === 0)
      await removeOrphanedFiles(ctx, [id]).catch(reportOutage);
    throw error;
  }
}

export function storeUpload(ctx: Context, upload: Media, received: Spool): Promise<void> {
  return Spool.use(ctx, async (target) => {
    const prepared = await prepare(upload, received, target);
    // Asked again, since other files that were sent at the same time may have been stored meanwhile.
    await requireAllowance(ctx, upload.ownerId, { ...upload, sizeBytes: received.sizeBytes });
    await store(ctx, upload, { ...prepared, facts: { ...prepared.facts, state: 'stored' } });
  });
}

export function storePoster(ctx: Context, video: Media, source: Spool): Promise<void> {
  return Spool.use(ctx, async (target) => {
    const { thumb } = await decode({ kind: 'photo', ownerId: video.ownerId, source, target });
    await store(ctx, video, { files: { thumb }, facts: { hasThumb: true } });
  });
}
