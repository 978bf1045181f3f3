// A long document outlasts the request that brought it. Its row then tells every server process how the work is going.
import { setTimeout as sleep } from 'node:timers/promises';
import type { ErrorCode } from '@school-family/contract';
import pTimeout from 'p-timeout';
import type { Context } from '../../context.ts';
import type { Media } from '../../db/generated/client.ts';
import { AppError } from '../../lib/app-error.ts';
import { after, SECOND } from '../../lib/clock.ts';

/** Well under the minute after which proxies and phones give up on a silent request. */
const REQUEST_PATIENCE_MS = 10 * SECOND;
/** If the server dies, the mark runs out within this time, and the uploader is told to send the file again. */
const BUSY_MARK_MS = 15 * SECOND;

async function markBusy(ctx: Context, id: string): Promise<void> {
  const data = { busyUntil: after(ctx.clock.now(), BUSY_MARK_MS), refusal: null };
  await ctx.prisma.media.updateMany({ where: { id }, data });
}

async function reportUntilDone(ctx: Context, id: string, work: Promise<void>): Promise<void> {
  const isDone = work.then(() => true);
  try {
    while (!(await Promise.race([isDone, sleep(BUSY_MARK_MS / 3, false, { ref: false })])))
      await markBusy(ctx, id);
  } catch (error) {
    if (!(error instanceof AppError) || error.code === 'unavailable') throw error;
    await ctx.prisma.media.updateMany({ where: { id }, data: { refusal: error.code } });
  }
}

/** Waits for the work on an upload, or, if it takes long, leaves it running. */
export function awaitOrLeaveRunning(ctx: Context, id: string, work: Promise<void>): Promise<void> {
  return pTimeout(work, {
    milliseconds: REQUEST_PATIENCE_MS,
    async fallback() {
      await markBusy(ctx, id);
      reportUntilDone(ctx, id, work).catch((err: unknown) =>
        ctx.log.error({ err }, 'a document was not stored'),
      );
    },
  });
}

/** Why an upload cannot be completed yet. */
export function whyUnfinished(ctx: Context, { refusal, busyUntil }: Media): AppError {
  if (refusal) return new AppError(refusal as ErrorCode);
  if (busyUntil && busyUntil > ctx.clock.now())
    return new AppError('document_processing', { retryAfterSec: 1 });
  return new AppError('media_not_ready');
}
