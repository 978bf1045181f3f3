import { timingSafeEqual } from 'node:crypto';
import type { SignedIn, TokenPair } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { listOf, text, time, uuid } from '../../db/columns.ts';
import type { Prisma } from '../../db/generated/client.ts';
import { sql } from '../../db/sql.ts';
import { AppError } from '../../lib/app-error.ts';
import { after, MINUTE } from '../../lib/clock.ts';
import { randomToken } from '../../lib/keys.ts';
import type { Caller } from '../access/callers.ts';
import { hold, transact, type Change } from '../change.ts';
import { presentUser } from '../profile.service.ts';
import { signAccessToken } from './access-token.ts';

/** How long a spent token is still taken for a slow request or a second tab, and not for a thief. */
const REUSE_GRACE = 2 * MINUTE;

function signOutTokenOf(ctx: Context, sessionId: string): string {
  return `${sessionId}.${ctx.keys.hash('sign-out', sessionId)}`;
}

async function issueTokens({ ctx, tx }: Change, caller: Caller, parentHash?: string): Promise<TokenPair> {
  const refreshToken = randomToken();
  await tx.refreshToken.create({
    data: { hash: ctx.keys.hash('refresh-token', refreshToken), sessionId: caller.sessionId, parentHash },
  });
  return {
    accessToken: signAccessToken(ctx, caller),
    refreshToken,
    signOutToken: signOutTokenOf(ctx, caller.sessionId),
  };
}

export async function openSession(change: Change, userId: string): Promise<SignedIn> {
  const { ctx, tx, now } = change;
  const user = await tx.user.update({ where: { id: userId }, data: { lastSeenAt: now } });
  if (user.suspendedAt) throw new AppError('account_suspended');
  const session = await tx.session.create({ data: { userId, createdAt: now, lastUsedAt: now } });
  const caller = { userId, sessionId: session.id };
  return {
    ...(await issueTokens(change, caller)),
    user: presentUser(ctx, caller, user),
    needsProfile: user.displayName === '',
  };
}

/** Ends the user's sign-ins, or those that match, with their tokens, sockets, devices and media links. */
export async function endSessions(
  change: Change,
  userId: string,
  id?: Prisma.SessionWhereInput['id'],
): Promise<void> {
  await change.tx.session.deleteMany({ where: { userId, id } });
  change.sessionsEnded(userId);
}

export function signOut(ctx: Context, caller: Caller): Promise<void> {
  return transact(ctx, (change) => endSessions(change, caller.userId, caller.sessionId));
}

/** Answers alike whether or not there was a sign-in to end, so that a device can always let go of the token. */
export async function finishSignOut(ctx: Context, signOutToken: string): Promise<void> {
  const [sessionId = ''] = signOutToken.split('.');
  const [given, signed] = [Buffer.from(signOutToken), Buffer.from(signOutTokenOf(ctx, sessionId))];
  if (given.length !== signed.length || !timingSafeEqual(given, signed)) return;
  const session = await ctx.prisma.session.findUnique({ where: { id: sessionId } });
  if (session) await signOut(ctx, { userId: session.userId, sessionId });
}

export function signOutOthers(ctx: Context, caller: Caller): Promise<void> {
  return transact(ctx, (change) => endSessions(change, caller.userId, { not: caller.sessionId }));
}

const spendOtherTokens = sql({
  takes: { sessionId: uuid, hash: text, now: time },
  text: ($) => `
    UPDATE "RefreshToken" SET "spentAt" = ${$.now}
    WHERE "sessionId" = ${$.sessionId} AND "spentAt" IS NULL
      AND hash <> ${$.hash} AND "parentHash" IS DISTINCT FROM ${$.hash}`,
});

/** A token stays good until a later one is used, so a reply that was lost can be asked for again at any time. */
export async function refreshTokens(ctx: Context, refreshToken: string): Promise<TokenPair> {
  const hash = ctx.keys.hash('refresh-token', refreshToken);
  const pair = await transact(ctx, async (change) => {
    const { tx, now } = change;
    const session = await tx.session.findFirst({ where: { refreshTokens: { some: { hash } } } });
    if (!session) return null;
    const { id: sessionId, userId } = session;
    await hold(change, userId, 'shared');
    const { count } = await tx.session.updateMany({ where: { id: sessionId }, data: { lastUsedAt: now } });
    if (count === 0) return null;

    const { spentAt } = await tx.refreshToken.findUniqueOrThrow({ where: { hash } });
    if (spentAt && after(spentAt, REUSE_GRACE) < now) {
      await endSessions(change, userId, sessionId);
      return null;
    }
    // A spent token that is still within its grace must not spend the newer tokens of another tab.
    if (!spentAt) await spendOtherTokens(tx, { sessionId, hash, now });
    await tx.user.update({ where: { id: userId }, data: { lastSeenAt: now } });
    return issueTokens(change, { userId, sessionId }, hash);
  });
  if (!pair) throw new AppError('unauthenticated');
  return pair;
}

const sessionsAmong = sql({
  takes: { sessionIds: listOf(uuid) },
  gives: { id: uuid },
  text: ($) => `SELECT id FROM "Session" WHERE id = ANY(${$.sessionIds})`,
});

export async function liveSessionIds(ctx: Context, sessionIds: string[]): Promise<Set<string>> {
  const rows = await sessionsAmong(ctx.pool, { sessionIds });
  return new Set(rows.map(({ id }) => id));
}
