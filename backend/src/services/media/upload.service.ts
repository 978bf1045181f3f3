import path from 'node:path';
import { Readable } from 'node:stream';
import {
  limits,
  mediaLimitProblem,
  type api,
  type BodyOf,
  type MediaItem,
  type MediaVariant,
} from '@school-family/contract';
import type { Context } from '../../context.ts';
import type { Media, Prisma } from '../../db/generated/client.ts';
import { AppError, found } from '../../lib/app-error.ts';
import { DAY } from '../../lib/clock.ts';
import type { Caller } from '../access/callers.ts';
import { spend } from '../rate-limit.ts';
import { write, writeOnce } from '../write.ts';
import { eraseMedia, removeOrphanedFiles } from './erase.ts';
import { fileKey } from './files.ts';
import { mediaLinks } from './links.ts';
import { prepareClip } from './processing/clip.ts';
import { preparePhoto } from './processing/photo.ts';
import { Spool } from './processing/spool.ts';
import { reportOutage } from './storage-outage.ts';

/** A request body that has not been read yet. */
export interface IncomingFile {
  /** The request's length, where it states one. */
  statedBytes?: number;
  /** Rejects with `media_too_large` once more than `maxBytes` have come. */
  receive(maxBytes: number, onChunk: (chunk: Buffer) => Promise<void>): Promise<void>;
}

type Files = Partial<Record<MediaVariant, Buffer | Spool>>;

const MB = 1024 * 1024;

async function spendAllowance(ctx: Context, caller: Caller, bytes: number): Promise<void> {
  const limit = { name: 'upload', points: ctx.config.caps.uploadMegabytesPerUserPerDay, windowMs: DAY };
  const retryAfterSec = await spend(ctx, limit, caller.userId, Math.max(1, Math.ceil(bytes / MB)));
  if (retryAfterSec > 0) throw new AppError('too_many_uploads', { retryAfterSec });
}

export async function initUpload(
  ctx: Context,
  caller: Caller,
  file: BodyOf<typeof api.initUpload>,
): Promise<{ uploadId: string }> {
  const problem = mediaLimitProblem(file);
  if (problem) throw new AppError(problem);
  await spendAllowance(ctx, caller, 0);
  const uploadId = await writeOnce(ctx, caller, async ({ tx, now }) => {
    // The claimed media type and duration are not kept: the real ones are read from the bytes.
    const data = {
      ownerId: caller.userId,
      type: file.type,
      sizeBytes: file.sizeBytes,
      mimeType: '',
      createdAt: now,
    };
    return (await tx.media.create({ data })).id;
  });
  return { uploadId };
}

async function ownUpload(ctx: Context, caller: Caller, id: string): Promise<Media> {
  return found(await ctx.prisma.media.findUnique({ where: { id, ownerId: caller.userId } }));
}

/** A finished item never changes, so what a family saw is what stays. */
async function openUpload(ctx: Context, caller: Caller, id: string): Promise<Media> {
  const upload = await ownUpload(ctx, caller, id);
  if (upload.state === 'ready') throw new AppError('media_not_ready');
  return upload;
}

function withSpool<T>(ctx: Context, work: (spool: Spool) => Promise<T>): Promise<T> {
  return Spool.use(path.join(ctx.config.dataDir, 'spool'), work);
}

async function withReceived(
  ctx: Context,
  caller: Caller,
  expected: { file: IncomingFile; maxBytes: number },
  work: (received: Spool) => Promise<void>,
): Promise<void> {
  const { file, maxBytes } = expected;
  if ((file.statedBytes ?? 0) > maxBytes + MB) throw new AppError('media_too_large');
  await spendAllowance(ctx, caller, file.statedBytes ?? maxBytes);
  await withSpool(ctx, async (received) => {
    await file.receive(maxBytes, (chunk) => received.write(chunk));
    if (received.sizeBytes === 0) throw new AppError('media_damaged');
    await work(received);
  });
}

async function putFiles(ctx: Context, id: string, files: Files): Promise<void> {
  for (const [variant, content] of Object.entries(files)) {
    const key = fileKey(id, variant as MediaVariant);
    await (content instanceof Spool
      ? ctx.storage.put(key, content.stream(), content.sizeBytes)
      : ctx.storage.put(key, Readable.from([content]), content.length));
  }
}

/** Files first, then the row. If the row was erased meanwhile, its eraser may have missed the files, so they go here. */
async function store(
  ctx: Context,
  caller: Caller,
  id: string,
  files: Files,
  data: Prisma.MediaUpdateManyMutationInput,
): Promise<void> {
  await openUpload(ctx, caller, id);
  try {
    await putFiles(ctx, id, files).catch(reportOutage);
    await ctx.prisma.media.updateMany({ where: { id, state: { not: 'ready' } }, data });
  } finally {
    if ((await ctx.prisma.media.count({ where: { id } })) === 0)
      await removeOrphanedFiles(ctx, [id]).catch(reportOutage);
  }
  await ownUpload(ctx, caller, id);
}

/** The caller was checked when the request began, so a token that expires on the way does not fail it. */
export async function receiveUpload(
  ctx: Context,
  caller: Caller,
  id: string,
  file: IncomingFile,
): Promise<void> {
  const { type, state, sizeBytes: announced } = await openUpload(ctx, caller, id);
  await withReceived(ctx, caller, { file, maxBytes: limits.mediaBytes[type] }, async (received) => {
    if (state === 'initiated' && received.sizeBytes < announced) throw new AppError('media_damaged');
    if (type === 'photo') {
      const { display, thumb, width, height } = await preparePhoto(received);
      const facts = { mimeType: 'image/jpeg', sizeBytes: display.length, width, height, hasThumb: true };
      return store(ctx, caller, id, { file: display, thumb }, { ...facts, state: 'stored' });
    }
    return withSpool(ctx, async (cleaned) => {
      const facts = await prepareClip(type, received, cleaned);
      await store(
        ctx,
        caller,
        id,
        { file: cleaned },
        { ...facts, sizeBytes: cleaned.sizeBytes, state: 'stored' },
      );
    });
  });
}

export async function receivePoster(
  ctx: Context,
  caller: Caller,
  id: string,
  file: IncomingFile,
): Promise<void> {
  if ((await openUpload(ctx, caller, id)).type !== 'video') throw new AppError('media_unsupported');
  await withReceived(ctx, caller, { file, maxBytes: limits.mediaBytes.photo }, async (received) => {
    const { thumb } = await preparePhoto(received);
    await store(ctx, caller, id, { thumb }, { hasThumb: true });
  });
}

export async function completeUpload(ctx: Context, caller: Caller, id: string): Promise<MediaItem> {
  await ctx.prisma.media.updateMany({
    where: { id, ownerId: caller.userId, state: 'stored' },
    data: { state: 'ready' },
  });
  const media = await ownUpload(ctx, caller, id);
  if (media.state !== 'ready') throw new AppError('media_not_ready');
  return mediaLinks(ctx, caller).item({ ...media, createdAt: media.createdAt.toISOString() });
}

export function discardUpload(ctx: Context, caller: Caller, id: string): Promise<void> {
  return write(ctx, caller, async (change) => {
    const [upload] = await change.tx.$queryRaw<{ used: boolean }[]>`
      SELECT use IS NOT NULL AS used FROM "Media" WHERE id = ${id}::uuid AND "ownerId" = ${caller.userId}::uuid FOR UPDATE`;
    if (found(upload).used) throw new AppError('media_not_ready');
    await eraseMedia(change, [id]);
  });
}
