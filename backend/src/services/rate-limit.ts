import type { ErrorCode } from '@school-family/contract';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from '../context.ts';
import type { RateLimit } from '../db/generated/client.ts';
import { AppError } from '../lib/app-error.ts';
import { SECOND } from '../lib/clock.ts';
import type { Change } from './change.ts';

/** At most `points` in each window, for each subject, across all processes. */
export interface Limit {
  name: string;
  points: number;
  windowMs: number;
}

/** Inside a transaction, give the change: its points then roll back with it, so a retry spends them once. */
type Scope = Context | Change;

/** What the library needs of a database client. */
function clientOf(scope: Scope): object {
  if (!('tx' in scope)) return scope.pool;
  return {
    async query({ text, values }: { text: string; values: unknown[] }) {
      // eslint-disable-next-line no-restricted-syntax -- The library writes this SQL.
      const rows = await scope.tx.$queryRawUnsafe<RateLimit[]>(text, ...values);
      return { rows: rows.map(({ points, expire }) => ({ points, expire: Number(expire) })) };
    },
  };
}

function limiter(scope: Scope, limit: Limit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: clientOf(scope),
    storeType: 'pool',
    tableName: 'RateLimit',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.points,
    duration: limit.windowMs / SECOND,
  });
}

/** A subject can be a number or an address, so only its keyed hash is stored. */
function keyOf(scope: Scope, subject: string): string {
  return ('tx' in scope ? scope.ctx : scope).keys.hash('rate-limit', subject);
}

function secondsLeft({ msBeforeNext }: RateLimiterRes): number {
  return Math.max(1, Math.ceil(msBeforeNext / SECOND));
}

/** Spends points and returns 0 or, when they do not fit, the seconds to wait. */
export async function spend(scope: Scope, limit: Limit, subject: string, points = 1): Promise<number> {
  try {
    await limiter(scope, limit).consume(keyOf(scope, subject), points);
    return 0;
  } catch (refusal) {
    if (!(refusal instanceof RateLimiterRes)) throw refusal;
    // The library counts refused points too, so one large refusal would use up the rest of the window.
    await refund(scope, limit, subject, points);
    return secondsLeft(refusal);
  }
}

/** Spends points even past the limit. Returns the seconds to wait if it was used up before, and otherwise 0. */
export async function overdraw(scope: Scope, limit: Limit, subject: string, points: number): Promise<number> {
  const state = await limiter(scope, limit).penalty(keyOf(scope, subject), points);
  return state.consumedPoints - points < limit.points ? 0 : secondsLeft(state);
}

export async function spendOrRefuse(
  scope: Scope,
  limit: Limit,
  subject: string,
  code: ErrorCode = 'rate_limited',
): Promise<void> {
  const retryAfterSec = await spend(scope, limit, subject);
  if (retryAfterSec > 0) throw new AppError(code, { retryAfterSec });
}

export async function hasSpent(ctx: Context, limit: Limit, subject: string): Promise<boolean> {
  return (await limiter(ctx, limit).get(keyOf(ctx, subject))) !== null;
}

export async function refund(scope: Scope, limit: Limit, subject: string, points = 1): Promise<void> {
  await limiter(scope, limit).reward(keyOf(scope, subject), points);
}
