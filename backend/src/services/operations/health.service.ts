import type { HealthReport } from '@school-family/contract';
import pTimeout from 'p-timeout';
import type { Context } from '../../context.ts';
import { AppError, found } from '../../lib/app-error.ts';
import { countOverduePurges } from '../deletion/receipt.service.ts';

const PATIENCE = { milliseconds: 5000 };
const STALLED_QUEUE_SEC = 300;

const QUEUE_SQL = `
  SELECT count(*) FILTER (WHERE is_due)::int AS waiting,
    coalesce(extract(epoch FROM now() - min(start_after) FILTER (WHERE is_due)), 0)::int AS "oldestWaitingSec",
    count(*) FILTER (WHERE state = 'retry')::int AS retrying,
    count(*) FILTER (WHERE state = 'failed')::int + (SELECT count(*)::int FROM pgboss.archive WHERE state = 'failed') AS failed
  FROM pgboss.job, LATERAL (SELECT state < 'active' AND start_after <= now() AS is_due) due`;

const underWay = new WeakMap<Context, Promise<HealthReport>>();

/** The route is open, so callers who ask together share one check. */
export function checkHealth(ctx: Context): Promise<HealthReport> {
  const report = underWay.get(ctx) ?? measure(ctx).finally(() => underWay.delete(ctx));
  underWay.set(ctx, report);
  return report;
}

async function measure(ctx: Context): Promise<HealthReport> {
  const [storage, { queue, overduePurges }] = await Promise.all([
    pTimeout(ctx.storage.probe(), PATIENCE).then(
      () => 'ok' as const,
      () => 'down' as const,
    ),
    pTimeout(readDatabase(ctx), PATIENCE).catch((err: unknown) => {
      ctx.log.warn({ err }, 'the health check could not read the database');
      throw new AppError('unavailable', { fields: { database: 'down' } });
    }),
  ]);
  const isQueueSound = queue.failed === 0 && queue.oldestWaitingSec < STALLED_QUEUE_SEC;
  const status = storage === 'ok' && isQueueSound && overduePurges === 0 ? 'ok' : 'degraded';
  return { status, database: 'ok', storage, queue, overduePurges };
}

async function readDatabase(ctx: Context): Promise<Pick<HealthReport, 'queue' | 'overduePurges'>> {
  const { rows } = await ctx.pool.query<HealthReport['queue']>(QUEUE_SQL);
  return {
    queue: found(rows[0]),
    overduePurges: await countOverduePurges(ctx),
  };
}
