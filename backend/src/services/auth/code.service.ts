import { randomInt } from 'node:crypto';
import { limits, type api, type Language, type ReplyOf } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { catalogues } from '../../i18n/index.ts';
import { AppError } from '../../lib/app-error.ts';
import { after, DAY, HOUR, MINUTE, SECOND, secondsUntil } from '../../lib/clock.ts';
import { hold, transact, type Change } from '../change.ts';
import { refund, spend, spendOrRefuse, type Limit } from '../rate-limit.ts';

const CODE_LIFETIME = 5 * MINUTE;
const TRIES = 5;
const LOCKS = [15 * MINUTE, HOUR, 4 * HOUR];
const LONGEST_LOCK = DAY;
const RESEND_GAP: Limit = { name: 'code-gap', points: 1, windowMs: 30 * SECOND };

export interface CodeAttempt {
  phone: string;
  code: string;
  address: string;
}

async function isKnownNumber(ctx: Context, phone: string): Promise<boolean> {
  const [accounts, invitations] = await Promise.all([
    ctx.prisma.user.count({ where: { phone } }),
    ctx.prisma.invitation.count({ where: { phone, state: 'pending' } }),
  ]);
  return accounts + invitations > 0;
}

/**
 * A flood of made-up numbers can use up the common capacity, but not the reserve. An unknown number then gets no
 * text, yet the same reply as a known one, so that the reserve tells nobody which numbers have an account.
 */
async function spendDailyCapacity(
  ctx: Context,
  phone: string,
): Promise<{ knownOnly: boolean; texts: boolean }> {
  const { codesPerDay, reservedCodesPerDay } = ctx.config.caps;
  const retryAfterSec = await spend(ctx, { name: 'code-day', points: codesPerDay, windowMs: DAY }, 'all');
  if (retryAfterSec === 0) return { knownOnly: false, texts: true };
  const reserve = { name: 'code-reserve', points: reservedCodesPerDay, windowMs: DAY };
  await spendOrRefuse(ctx, reserve, 'all');
  const texts = await isKnownNumber(ctx, phone);
  if (!texts) await refund(ctx, reserve, 'all');
  return { knownOnly: true, texts };
}

export async function sendCode(
  ctx: Context,
  { phone, language, address }: { phone: string; language: Language; address: string },
): Promise<ReplyOf<typeof api.sendCode>> {
  const { caps } = ctx.config;
  const ownLimits: [Limit, string][] = [
    [RESEND_GAP, phone],
    [{ name: 'code-address', points: caps.codesPerAddressPerHour, windowMs: HOUR }, address],
    [{ name: 'code-number', points: caps.codesPerNumberPerDay, windowMs: DAY }, phone],
  ];
  const spent: typeof ownLimits = [];
  try {
    for (const [limit, subject] of ownLimits) {
      await spendOrRefuse(ctx, limit, subject);
      spent.push([limit, subject]);
    }
    const { knownOnly, texts } = await spendDailyCapacity(ctx, phone);
    const code = await issueCode(ctx, phone);
    if (texts) await textCode(ctx, phone, catalogues[language].texts.code(code));
    return { expiresInSec: CODE_LIFETIME / SECOND, resendAfterSec: RESEND_GAP.windowMs / SECOND, knownOnly };
  } catch (error) {
    // A code that was never sent costs the person nothing.
    await Promise.all(spent.map(([limit, subject]) => refund(ctx, limit, subject)));
    throw error;
  }
}

function hashCode(ctx: Context, phone: string, code: string): string {
  return ctx.keys.hash('code', `${phone} ${code}`);
}

async function issueCode(ctx: Context, phone: string): Promise<string> {
  const code = String(randomInt(10 ** limits.codeDigits)).padStart(limits.codeDigits, '0');
  const phoneKey = ctx.keys.hash('phone', phone);
  const now = ctx.clock.now();
  const fresh = {
    codeHash: hashCode(ctx, phone, code),
    expiresAt: after(now, CODE_LIFETIME),
    forgetAt: after(now, LONGEST_LOCK + DAY),
  };
  await ctx.prisma.signInCode.upsert({ where: { phoneKey }, create: { phoneKey, ...fresh }, update: fresh });
  return code;
}

async function textCode(ctx: Context, phone: string, text: string): Promise<void> {
  try {
    await ctx.sms.send(phone, text);
  } catch (err) {
    ctx.log.error({ err }, 'the SMS gateway did not take a sign-in code');
    throw new AppError('sms_failed');
  }
}

/** Runs `work` in the change that uses up the code, so a failure there leaves the code good for a retry. */
export async function redeemCode<T>(
  ctx: Context,
  attempt: CodeAttempt,
  work: (change: Change) => Promise<T>,
): Promise<T> {
  const perAddress = {
    name: 'verify-address',
    points: ctx.config.caps.verifiesPerAddressPerHour,
    windowMs: HOUR,
  };
  await spendOrRefuse(ctx, perAddress, attempt.address);
  // The refusal is returned, since throwing it would roll back the count of wrong tries.
  const outcome = await transact(ctx, async (change) => (await checkCode(change, attempt)) ?? work(change));
  if (outcome instanceof AppError) throw outcome;
  return outcome;
}

async function checkCode(change: Change, { phone, code }: CodeAttempt): Promise<AppError | null> {
  const { ctx, tx, now } = change;
  const where = { phoneKey: ctx.keys.hash('phone', phone) };
  await hold(change, where.phoneKey);
  const entry = await tx.signInCode.findUnique({ where });
  if (entry?.lockedUntil && entry.lockedUntil > now)
    return new AppError('code_locked', { retryAfterSec: secondsUntil(entry.lockedUntil, now) });
  // With no live code there is nothing to guess, so the try is not counted.
  if (!entry?.expiresAt || entry.expiresAt <= now) return new AppError('wrong_code');

  if (entry.codeHash === hashCode(ctx, phone, code)) {
    await tx.signInCode.delete({ where });
    return null;
  }
  if (entry.misses + 1 < TRIES) {
    await tx.signInCode.update({ where, data: { misses: entry.misses + 1 } });
    return new AppError('wrong_code');
  }
  const lockedUntil = after(now, LOCKS[entry.locks] ?? LONGEST_LOCK);
  await tx.signInCode.update({ where, data: { misses: 0, locks: entry.locks + 1, lockedUntil } });
  return new AppError('wrong_code', { retryAfterSec: secondsUntil(lockedUntil, now) });
}
