import {
  limits,
  mediaLimitProblem,
  type api,
  type BodyOf,
  type Upload,
  type UploadType,
} from '@school-family/contract';
import pLimit from 'p-limit';
import type { Context } from '../../context.ts';
import { bool, uuid } from '../../db/columns.ts';
import { sql } from '../../db/sql.ts';
import { AppError, found } from '../../lib/app-error.ts';
import { turnsByKey } from '../../lib/turns.ts';
import type { Caller } from '../access/callers.ts';
import { write, writeOnce } from '../write.ts';
import { acceptUpload } from './allowance.ts';
import { copyMedia } from './copies.ts';
import { eraseMedia } from './erase.ts';
import { mediaLinks } from './links.ts';
import { awaitOrLeaveRunning, whyUnfinished } from './long-work.ts';
import { findVisible } from './serve.service.ts';
import { Spool } from './spool.ts';
import { findUnfinished, storePoster, storeUpload } from './store.ts';

/** A request body that has not been read yet. */
export interface IncomingFile {
  /** The request's length, where it states one. */
  statedBytes?: number;
  /** Rejects with `media_too_large` once more than `maxBytes` have come. */
  receive(maxBytes: number, onChunk: (chunk: Buffer) => Promise<void>): Promise<void>;
}

/** Room for the boundaries and headers around a multipart file. */
const FORM_BYTES = 1024 * 1024;
// Twenty files at once on a fast network would delay everyone's requests, so the steps of uploads take turns.
// No turn is held while the network is awaited, so a stalled upload keeps none waiting.
const inOwnersTurn = turnsByKey(1);
const inChunksTurn = pLimit(2);

export async function initUpload(
  ctx: Context,
  caller: Caller,
  file: BodyOf<typeof api.initUpload>,
): Promise<{ uploadId: string }> {
  const { type, sizeBytes } = file;
  const problem = mediaLimitProblem(file);
  if (problem) throw new AppError(problem);
  return inOwnersTurn(caller.userId, async () => {
    await acceptUpload(ctx, caller, { type, sizeBytes });
    const uploadId = await writeOnce(ctx, caller, async ({ tx, now }) => {
      // The claimed media type and duration are not kept: the real ones are read from the bytes.
      const name = type === 'document' ? file.name : null;
      const data = { ownerId: caller.userId, type, name, sizeBytes, mimeType: '', createdAt: now };
      return (await tx.media.create({ data })).id;
    });
    return { uploadId };
  });
}

interface Arrival {
  id: string;
  type: UploadType;
  file: IncomingFile;
}

async function withReceived(
  ctx: Context,
  caller: Caller,
  { id, type, file }: Arrival,
  work: (received: Spool) => Promise<void>,
): Promise<void> {
  const maxBytes = limits.mediaBytes[type];
  if ((file.statedBytes ?? 0) > maxBytes + FORM_BYTES) throw new AppError('media_too_large');
  await acceptUpload(ctx, caller, { id, type, sizeBytes: file.statedBytes ?? maxBytes });
  await Spool.use(ctx, async (received) => {
    await file.receive(maxBytes, (chunk) => inChunksTurn(() => received.write(chunk)));
    if (received.sizeBytes === 0) throw new AppError('media_damaged');
    await work(received);
  });
}

/** The caller was checked when the request began, so a token that expires on the way does not fail it. */
export async function receiveUpload(
  ctx: Context,
  caller: Caller,
  id: string,
  file: IncomingFile,
): Promise<void> {
  const upload = await findUnfinished(ctx, { id, ownerId: caller.userId });
  // A long document's request is answered first, while its spool stays open until the work has ended.
  await new Promise<void>((answer, refuse) => {
    withReceived(ctx, caller, { id, type: upload.type, file }, async (received) => {
      if (upload.state === 'initiated' && received.sizeBytes < upload.sizeBytes)
        throw new AppError('media_damaged');
      const work = storeUpload(ctx, upload, received);
      if (upload.type === 'document') answer(awaitOrLeaveRunning(ctx, id, work));
      await work;
    }).then(answer, refuse);
  });
}

export async function receivePoster(
  ctx: Context,
  caller: Caller,
  id: string,
  file: IncomingFile,
): Promise<void> {
  const video = await findUnfinished(ctx, { id, ownerId: caller.userId });
  if (video.type !== 'video') throw new AppError('media_unsupported');
  await withReceived(ctx, caller, { id, type: 'photo', file }, (received) =>
    storePoster(ctx, video, received),
  );
}

export async function completeUpload(ctx: Context, caller: Caller, id: string): Promise<Upload> {
  const own = { id, ownerId: caller.userId };
  await ctx.prisma.media.updateMany({ where: { ...own, state: 'stored' }, data: { state: 'ready' } });
  const upload = found(await ctx.prisma.media.findUnique({ where: own }));
  if (upload.state !== 'ready') throw whyUnfinished(ctx, upload);
  return mediaLinks(ctx, caller).upload(upload);
}

/** Only of one's own files, so that deleting an account takes all that its owner uploaded. */
export async function copyUpload(ctx: Context, caller: Caller, id: string): Promise<Upload> {
  await findVisible(ctx, caller.sessionId, id);
  const { type } = found(
    await ctx.prisma.media.findUnique({ where: { id, ownerId: caller.userId, use: 'post' } }),
  );
  await acceptUpload(ctx, caller, { type, sizeBytes: 0 });
  const copyId = await writeOnce(ctx, caller, async (change) =>
    found((await copyMedia(change, [id])).get(id)),
  );
  return completeUpload(ctx, caller, copyId);
}

// The lock keeps a post from claiming the upload between this check and its erasure.
const lockOwnUpload = sql({
  takes: { id: uuid, userId: uuid },
  gives: { used: bool },
  text: ($) =>
    `SELECT use IS NOT NULL AS used FROM "Media" WHERE id = ${$.id} AND "ownerId" = ${$.userId} FOR UPDATE`,
});

export function discardUpload(ctx: Context, caller: Caller, id: string): Promise<void> {
  return write(ctx, caller, async (change) => {
    const [upload] = await lockOwnUpload(change.tx, { id, userId: caller.userId });
    if (found(upload).used) throw new AppError('media_not_ready');
    await eraseMedia(change, [id]);
  });
}
