import type PgBoss from 'pg-boss';
import type { Context } from '../context.ts';
import { clockState, watchClock } from '../services/operations/clock.service.ts';
import type { JobHandler } from './handler.ts';
import { jobHandlers } from './index.ts';

const CLOCK_WATCH_MS = 5000;

/** Runs jobs side by side. One that fails is retried alone, and its error is logged but not stored. */
export async function runBatch(
  ctx: Context,
  handler: JobHandler,
  jobs: PgBoss.JobWithMetadata[],
): Promise<void> {
  const failed: string[] = [];
  await Promise.all(
    jobs.map(async (job) => {
      try {
        // Its schedule brings it round again.
        if (handler.kind.erasesByAge && (await clockState(ctx)) === 'leapt') return;
        await handler.run(ctx, job.data ?? {}, { isLast: job.retryCount >= job.retryLimit });
      } catch (err) {
        ctx.log.error({ err, job: job.name, jobId: job.id, retryCount: job.retryCount }, 'job failed');
        failed.push(job.id);
      }
    }),
  );
  if (failed.length > 0) await ctx.queue.boss.fail(handler.kind.name, failed);
}

export async function startWorkers(ctx: Context): Promise<void> {
  const { boss } = ctx.queue;
  await watchClock(ctx);
  const workerIds: string[] = [];
  for (const handler of jobHandlers) {
    const { name, cron, concurrency, timeoutSec } = handler.kind;
    // A scheduled run is not retried, since the next one does the same work.
    if (cron)
      await boss.schedule(name, cron, {}, { tz: 'Asia/Seoul', expireInSeconds: timeoutSec, retryLimit: 0 });
    const workerId = await boss.work<object>(
      name,
      { batchSize: concurrency, includeMetadata: true, pollingIntervalSeconds: 0.5 },
      (jobs) => runBatch(ctx, handler, jobs),
    );
    workerIds.push(workerId);
  }

  const timer = setInterval(() => {
    watchClock(ctx).catch((err: unknown) => ctx.log.warn({ err }, 'the clock could not be checked'));
    // A worker times its pause by the clock, so one that was busy during a step back would sleep for that long.
    for (const workerId of workerIds) boss.notifyWorker(workerId);
  }, CLOCK_WATCH_MS);
  boss.once('stopped', () => clearInterval(timer));
}
