import { limits } from '@school-family/contract';
import type { Context } from '../../context.ts';

/** Derived from the server's secret, so it is stored nowhere. */
export function sampleCodeOf(ctx: Context, userId: string): string {
  const number = Buffer.from(ctx.keys.hash('sample-code', userId), 'base64url').readUInt32BE();
  return String(number % 10 ** limits.codeDigits).padStart(limits.codeDigits, '0');
}

/** The code that the operator was given for this number, while it is a sample account's. */
export async function sampleCodeFor(ctx: Context, phone: string): Promise<string | undefined> {
  const user = await ctx.prisma.user.findUnique({ where: { phone, sampleUntil: { gt: ctx.clock.now() } } });
  return user ? sampleCodeOf(ctx, user.id) : undefined;
}
