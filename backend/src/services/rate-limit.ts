import type { ErrorCode } from '@school-family/contract';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from '../context.ts';
import { AppError } from '../lib/app-error.ts';
import { SECOND } from '../lib/clock.ts';

/** At most `points` in each window, for each subject, across all processes. */
export interface Limit {
  name: string;
  points: number;
  windowMs: number;
}

function limiter(ctx: Context, limit: Limit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: ctx.pool,
    storeType: 'pool',
    tableName: 'RateLimit',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.points,
    duration: limit.windowMs / SECOND,
  });
}

/** Spends points and returns 0 or, when they do not fit, the seconds to wait. The subject is stored hashed. */
export async function spend(ctx: Context, limit: Limit, subject: string, points = 1): Promise<number> {
  try {
    await limiter(ctx, limit).consume(ctx.keys.hash('rate-limit', subject), points);
    return 0;
  } catch (refusal) {
    if (!(refusal instanceof RateLimiterRes)) throw refusal;
    // The library counts refused points too, so one large refusal would use up the rest of the window.
    await refund(ctx, limit, subject, points);
    return Math.max(1, Math.ceil(refusal.msBeforeNext / SECOND));
  }
}

export async function spendOrRefuse(
  ctx: Context,
  limit: Limit,
  subject: string,
  code: ErrorCode = 'rate_limited',
): Promise<void> {
  const retryAfterSec = await spend(ctx, limit, subject);
  if (retryAfterSec > 0) throw new AppError(code, { retryAfterSec });
}

export async function refund(ctx: Context, limit: Limit, subject: string, points = 1): Promise<void> {
  await limiter(ctx, limit).reward(ctx.keys.hash('rate-limit', subject), points);
}
