// Behind a proxy that is not trusted, everyone has the proxy's address, so a stranger can use up anyone's sign-in
// codes. Anyone can forge X-Forwarded-For, so only the operator can say whom to trust. This tells them to.
import type { Context } from '../../context.ts';
import { DAY } from '../../lib/clock.ts';
import { hasSpent, spend, type Limit } from '../rate-limit.ts';

/** One a day. Every process's /health also learns from it that a forwarded request has come. */
const WARNING: Limit = { name: 'proxy-warning', points: 1, windowMs: DAY };

export async function noteForwardedRequest(ctx: Context): Promise<void> {
  if (ctx.config.isProxyUndeclared && (await spend(ctx, WARNING, 'all')) === 0)
    ctx.log.warn('everyone behind the proxy shares its limits on sign-in codes: set TRUST_PROXY');
}

export async function isProxyUntrusted(ctx: Context): Promise<boolean> {
  return ctx.config.isProxyUndeclared && (await hasSpent(ctx, WARNING, 'all'));
}
