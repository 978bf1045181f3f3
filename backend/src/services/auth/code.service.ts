import { randomInt } from 'node:crypto';
import { limits, type api, type Language, type ReplyOf } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { text, time } from '../../db/columns.ts';
import type { AskedCode } from '../../db/generated/client.ts';
import { sql } from '../../db/sql.ts';
import { catalogues } from '../../i18n/index.ts';
import { AppError } from '../../lib/app-error.ts';
import { after, DAY, HOUR, MINUTE, SECOND, secondsUntil } from '../../lib/clock.ts';
import { hold, transact, type Change } from '../change.ts';
import { sampleCodeFor } from '../moderation/sample-code.ts';
import { spendOrRefuse } from '../rate-limit.ts';
import { CodeAllowance, RESEND_GAP } from '../texts/code-allowance.ts';
import { deliver } from '../texts/delivery.ts';

const CODE_LIFETIME = 5 * MINUTE;
const TRIES = 5;
const LOCKS = [15 * MINUTE, HOUR, 4 * HOUR];
const LONGEST_LOCK = DAY;

export interface CodeAttempt {
  phone: string;
  code: string;
  address: string;
}

interface CodeRequest {
  phone: string;
  language: Language;
  address: string;
}

function hashCode(ctx: Context, phone: string, code: string): string {
  return ctx.keys.hash('code', `${phone} ${code}`);
}

function askerOf(ctx: Context, phone: string, address: string): { phoneKey: string; addressKey: string } {
  return { phoneKey: ctx.keys.hash('phone', phone), addressKey: ctx.keys.hash('address', address) };
}

type CodeKey = Pick<AskedCode, 'phoneKey' | 'addressKey' | 'codeHash'>;

// Stored before it is sent, since a text can arrive before a slow gateway answers. Earlier codes stay good meanwhile.
const storeCode = sql({
  takes: { phoneKey: text, addressKey: text, codeHash: text, expiresAt: time, forgetAt: time },
  text: ($) => `
    WITH number AS (
      INSERT INTO "SignInCode" ("phoneKey", "forgetAt") VALUES (${$.phoneKey}, ${$.forgetAt})
      ON CONFLICT ("phoneKey") DO UPDATE SET "forgetAt" = ${$.forgetAt} RETURNING "phoneKey")
    INSERT INTO "AskedCode" ("phoneKey", "addressKey", "codeHash", "expiresAt", missed)
    SELECT "phoneKey", ${$.addressKey}, ${$.codeHash}, ${$.expiresAt}, false FROM number
    ON CONFLICT ("phoneKey", "addressKey", "codeHash") DO UPDATE SET "expiresAt" = ${$.expiresAt}, missed = false`,
});

/** Makes a code the number's newest, in place of the earlier ones from its address, unless it has been used already. */
async function confirmCode(change: Change, key: CodeKey): Promise<void> {
  const { tx } = change;
  const { phoneKey, codeHash } = key;
  await hold(change, phoneKey);
  const asked = await tx.askedCode.findFirst({ where: key });
  if (!asked) return;
  await tx.signInCode.update({ where: { phoneKey }, data: { codeHash, expiresAt: asked.expiresAt } });
  await tx.askedCode.deleteMany({ where: { ...key, codeHash: { not: codeHash } } });
}

/** Ends a code whose text was refused. True if nobody had a try at it meanwhile. */
async function discardCode(change: Change, key: CodeKey): Promise<boolean> {
  await hold(change, key.phoneKey);
  const asked = await change.tx.askedCode.findFirst({ where: key });
  await change.tx.askedCode.deleteMany({ where: key });
  return asked?.missed === false;
}

export async function sendCode(ctx: Context, request: CodeRequest): Promise<ReplyOf<typeof api.sendCode>> {
  const { phone, language, address } = request;
  const allowance = new CodeAllowance(ctx, phone);
  await allowance.spendOwn(address);
  const { knownOnly, isTexted } = await allowance.spendShared();
  const sampleCode = await sampleCodeFor(ctx, phone);
  const code = sampleCode ?? String(randomInt(10 ** limits.codeDigits)).padStart(limits.codeDigits, '0');
  const now = ctx.clock.now();
  const key = { ...askerOf(ctx, phone, address), codeHash: hashCode(ctx, phone, code) };
  await storeCode(ctx.pool, {
    ...key,
    expiresAt: after(now, CODE_LIFETIME),
    forgetAt: after(now, LONGEST_LOCK + DAY),
  });
  const delivery =
    isTexted && !sampleCode ? await deliver(ctx, phone, catalogues[language].texts.code(code)) : null;
  if (delivery?.outcome === 'failed') {
    // Each code brings a try that no lock stops, so one that was tried stays spent. Otherwise guesses would be free.
    const wasUntried = await transact(ctx, (change) => discardCode(change, key));
    await allowance.giveBack(wasUntried ? undefined : RESEND_GAP);
    throw new AppError('sms_failed');
  }
  await transact(ctx, (change) => confirmCode(change, key));
  if (delivery?.outcome === 'unconfirmed') {
    // A code that may have arrived stays spent, but the person can ask again at once.
    await allowance.giveBack(RESEND_GAP);
    throw new AppError('sms_unconfirmed');
  }
  return { expiresInSec: CODE_LIFETIME / SECOND, resendAfterSec: RESEND_GAP.windowMs / SECOND, knownOnly };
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

/**
 * Takes the number's newest code, or the one that this address asked for. Wrong codes lock the number, but a
 * stranger's must not keep its owner out: a code always gets one try from the address that asked for it.
 */
async function checkCode(change: Change, { phone, code, address }: CodeAttempt): Promise<AppError | null> {
  const { ctx, tx, now } = change;
  const asker = askerOf(ctx, phone, address);
  const where = { phoneKey: asker.phoneKey };
  await hold(change, where.phoneKey);
  const entry = await tx.signInCode.findUnique({ where });
  const own = await tx.askedCode.findMany({ where: { ...asker, expiresAt: { gt: now } } });
  const lockedUntil = entry?.lockedUntil && entry.lockedUntil > now ? entry.lockedUntil : null;
  const live = entry?.expiresAt && entry.expiresAt > now ? [entry, ...own] : own;
  const isRight = live.some(({ codeHash }) => codeHash === hashCode(ctx, phone, code));
  if (isRight && (!lockedUntil || own.some(({ missed }) => !missed))) {
    await tx.signInCode.delete({ where });
    return null;
  }

  await tx.askedCode.updateMany({ where: asker, data: { missed: true } });
  if (lockedUntil) return new AppError('code_locked', { retryAfterSec: secondsUntil(lockedUntil, now) });
  // With no live code there is nothing to guess, so the try is not counted.
  if (!entry || live.length === 0) return new AppError('wrong_code');
  if (entry.misses + 1 < TRIES) {
    await tx.signInCode.update({ where, data: { misses: entry.misses + 1 } });
    return new AppError('wrong_code');
  }
  const lockEnd = after(now, LOCKS[entry.locks] ?? LONGEST_LOCK);
  await tx.signInCode.update({ where, data: { misses: 0, locks: entry.locks + 1, lockedUntil: lockEnd } });
  return new AppError('wrong_code', { retryAfterSec: secondsUntil(lockEnd, now) });
}
