import type PgBoss from 'pg-boss';
import type { Context } from '../context.ts';
import type { JobHandler } from './handler.ts';
import { jobHandlers } from './index.ts';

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
  for (const handler of jobHandlers) {
    const { name, cron, concurrency, timeoutSec } = handler.kind;
    // A scheduled run is not retried, since the next one does the same work.
    if (cron)
      await boss.schedule(name, cron, {}, { tz: 'Asia/Seoul', expireInSeconds: timeoutSec, retryLimit: 0 });
    await boss.work<object>(
      name,
      { batchSize: concurrency, includeMetadata: true, pollingIntervalSeconds: 0.5 },
      (jobs) => runBatch(ctx, handler, jobs),
    );
  }
}
