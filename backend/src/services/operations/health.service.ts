import type { HealthReport } from '@school-family/contract';
import pTimeout from 'p-timeout';
import type { Context } from '../../context.ts';
import { int } from '../../db/columns.ts';
import { sql } from '../../db/sql.ts';
import { AppError, found } from '../../lib/app-error.ts';
import { HOUR } from '../../lib/clock.ts';
import { countOverduePurges } from '../deletion/receipt.service.ts';
import { isDiskLow } from '../media/disk-reserve.ts';
import { areTextsFailing } from '../texts/usage.service.ts';
import { clockState } from './clock.service.ts';
import { readInstallation } from './installation.service.ts';
import { copyState } from './journal/journal.service.ts';
import { isProxyUntrusted } from './proxy.service.ts';

const PATIENCE = { milliseconds: 5000 };
const STALLED_QUEUE_SEC = 300;
/** A daily backup has been missed, with time to spare for a slow one. */
const STOPPED_BACKUPS_MS = 36 * HOUR;

type Findings = Omit<HealthReport, 'status' | 'database'>;

const queueState = sql({
  gives: { waiting: int, oldestWaitingSec: int, retrying: int, failed: int, scheduleLateSec: int },
  text: () => `
    SELECT count(*) FILTER (WHERE is_due)::int AS waiting,
      coalesce(extract(epoch FROM now() - min(start_after) FILTER (WHERE is_due)), 0)::int AS "oldestWaitingSec",
      count(*) FILTER (WHERE state = 'retry')::int AS retrying,
      count(*) FILTER (WHERE state = 'failed')::int
        + (SELECT count(*)::int FROM pgboss.archive WHERE state = 'failed') AS failed,
      (SELECT greatest(abs(extract(epoch FROM now() - max(cron_on))) - 60, 0)::int FROM pgboss.version)
        AS "scheduleLateSec"
    FROM pgboss.job, LATERAL (SELECT state < 'active' AND start_after <= now() AS is_due) due`,
});

const underWay = new WeakMap<Context, Promise<HealthReport>>();

/** Anyone may ask, so callers who ask together share one check. */
export function checkHealth(ctx: Context): Promise<HealthReport> {
  const report = underWay.get(ctx) ?? measure(ctx).finally(() => underWay.delete(ctx));
  underWay.set(ctx, report);
  return report;
}

async function measure(ctx: Context): Promise<HealthReport> {
  const [storage, rest] = await Promise.all([
    pTimeout(storageState(ctx), PATIENCE).catch(() => 'down' as const),
    pTimeout(readDatabase(ctx), PATIENCE).catch((err: unknown) => {
      ctx.log.warn({ err }, 'the health check could not read the database');
      throw new AppError('unavailable', { fields: { database: 'down' } });
    }),
  ]);
  const findings = { storage, ...rest };
  return { status: isSound(findings) ? 'ok' : 'degraded', database: 'ok', ...findings };
}

function isSound({ storage, texts, clock, proxy, backup, queue, overduePurges }: Findings): boolean {
  const states = [storage, texts, clock, backup.state, backup.journalCopy];
  return (
    states.every((state) => state === 'ok' || state === 'none') &&
    Math.max(queue.oldestWaitingSec, queue.scheduleLateSec) < STALLED_QUEUE_SEC &&
    !proxy &&
    queue.failed === 0 &&
    overduePurges === 0
  );
}

async function storageState(ctx: Context): Promise<HealthReport['storage']> {
  await ctx.storage.probe();
  return (await isDiskLow(ctx)) ? 'full' : 'ok';
}

async function readDatabase(ctx: Context): Promise<Omit<Findings, 'storage'>> {
  return {
    texts: (await areTextsFailing(ctx)) ? 'failing' : 'ok',
    clock: await clockState(ctx),
    proxy: (await isProxyUntrusted(ctx)) ? 'untrusted' : undefined,
    backup: await backupState(ctx),
    queue: found((await queueState(ctx.pool, {}))[0]),
    overduePurges: await countOverduePurges(ctx),
  };
}

async function backupState({ pool, clock }: Context): Promise<HealthReport['backup']> {
  const [{ backedUpAt, backupFailed } = {}] = await readInstallation(pool, {});
  const { journalCopy } = found((await copyState(pool, {}))[0]);
  let state: HealthReport['backup']['state'] = 'none';
  if (backedUpAt)
    state = Math.abs(clock.now().getTime() - backedUpAt.getTime()) < STOPPED_BACKUPS_MS ? 'ok' : 'stopped';
  return {
    state: backupFailed ? 'failed' : state,
    lastGoodAt: backedUpAt?.toISOString() ?? null,
    journalCopy,
  };
}
