// Anyone can sign up, so what one account adds to the database and the journal in a day is bounded.

import { AppError } from '../lib/app-error.ts';
import { DAY } from '../lib/clock.ts';
import type { Change } from './change.ts';
import { overdraw } from './rate-limit.ts';

export function kilobytesOf(content: unknown): number {
  return Math.ceil(Buffer.byteLength(JSON.stringify(content)) / 1024);
}

/**
 * The `charge` of a change by the account with this number. Only the first charge can refuse: a change that has begun
 * may overdraw, so that a large one is not done and rolled back again and again.
 */
export function chargeTo(change: Change, number: string): Change['charge'] {
  const points = change.ctx.config.caps.writtenMegabytesPerUserPerDay * 1024;
  let hasBegun = false;
  return async (kilobytes) => {
    const retryAfterSec = await overdraw(
      change,
      { name: 'written', points, windowMs: DAY },
      number,
      kilobytes,
    );
    if (retryAfterSec > 0 && !hasBegun) throw new AppError('rate_limited', { retryAfterSec });
    hasBegun = true;
  };
}
