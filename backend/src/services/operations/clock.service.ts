// The job queue and every wait are stored as times, so a step of the clock would stall them or end them early.
import type { HealthReport } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { bool, float, time } from '../../db/columns.ts';
import { sql } from '../../db/sql.ts';
import { found } from '../../lib/app-error.ts';
import { DAY, MINUTE } from '../../lib/clock.ts';
import { transact } from '../change.ts';
import { rewinds } from './rewinds.ts';

/** No school's server is off for half a year, so a gap this long is taken for a wrong clock. */
export const LEAP_MS = 180 * DAY;
/** A clock that has leapt ahead is believed once it has stayed there this long. */
const DOUBT = `interval '3 days'`;
const MOST_SKEW_MS = 5 * MINUTE;

const HAS_LEAPT = `now() > "believedAt" + interval '${LEAP_MS} ms'
  AND ("leaptAt" IS NULL OR now() < "leaptAt" + ${DOUBT})`;

const noteTime = sql({
  gives: { elapsedMs: float },
  text: () => `
    WITH last AS (
      SELECT greatest("seenAt", (SELECT max(cron_on) FROM pgboss.version)) AS seen FROM operations.clock FOR UPDATE)
    UPDATE operations.clock SET
      "seenAt" = clock_timestamp(),
      "believedAt" = CASE WHEN ${HAS_LEAPT} THEN "believedAt" ELSE greatest("believedAt", now()) END,
      "leaptAt" = CASE WHEN ${HAS_LEAPT} THEN coalesce("leaptAt", now()) END
    FROM last RETURNING extract(epoch FROM "seenAt" - seen)::float8 * 1000 AS "elapsedMs"`,
});

/** Call it every few seconds. If the clock has gone back since the last call, every wait goes back with it. */
export async function watchClock(ctx: Context): Promise<void> {
  const { elapsedMs } = found((await noteTime(ctx.pool, {}))[0]);
  if (elapsedMs >= 0) return;
  // If this is cut off, pg-boss's own time is still ahead, so the next call finds the step again.
  await transact(ctx, async ({ tx }) => {
    for (const rewind of rewinds) await rewind(tx, { ms: -elapsedMs });
  });
  ctx.log.warn({ seconds: Math.round(-elapsedMs / 1000) }, 'the clock was set back');
}

const readClock = sql({
  gives: { now: time, believedAt: time, hasLeapt: bool },
  text: () => `SELECT now(), "believedAt", ${HAS_LEAPT} AS "hasLeapt" FROM operations.clock`,
});

export async function clockState(ctx: Context): Promise<HealthReport['clock']> {
  const { now, hasLeapt } = found((await readClock(ctx.pool, {}))[0]);
  const aheadOfDatabase = Date.now() - now.getTime();
  if (hasLeapt || aheadOfDatabase > LEAP_MS) return 'leapt';
  return Math.abs(aheadOfDatabase) > MOST_SKEW_MS ? 'skewed' : 'ok';
}

/** The time now or, while the clock has leapt ahead, the last time that it showed before. */
export async function believedTime(ctx: Context): Promise<Date> {
  if ((await clockState(ctx)) !== 'leapt') return ctx.clock.now();
  const { now, believedAt, hasLeapt } = found((await readClock(ctx.pool, {}))[0]);
  return hasLeapt ? believedAt : now;
}
