import jwt from 'jsonwebtoken';
import type { Context } from '../../context.ts';
import { AppError } from '../../lib/app-error.ts';
import { SECOND } from '../../lib/clock.ts';
import type { Caller } from '../access/callers.ts';

const LIFETIME_SEC = 15 * 60;

function nowInSeconds(ctx: Context): number {
  return Math.floor(ctx.clock.now().getTime() / SECOND);
}

export function signAccessToken(ctx: Context, caller: Caller): string {
  const claims = { sub: caller.userId, sid: caller.sessionId, iat: nowInSeconds(ctx) };
  return jwt.sign(claims, ctx.keys.for('access-token'), { expiresIn: LIFETIME_SEC });
}

/** Who the token names. Whether that sign-in is still alive is for `access/callers.ts` to confirm. */
export function readAccessToken(ctx: Context, token: string): Caller {
  try {
    const claims = jwt.verify(token, ctx.keys.for('access-token'), {
      algorithms: ['HS256'],
      clockTimestamp: nowInSeconds(ctx),
    }) as { sub: string; sid: string };
    return { userId: claims.sub, sessionId: claims.sid };
  } catch {
    throw new AppError('unauthenticated');
  }
}
