import type { api, BodyOf, ReplyOf, SignedIn } from '@school-family/contract';
import type { Context } from '../../context.ts';
import type { User } from '../../db/generated/client.ts';
import { AppError } from '../../lib/app-error.ts';
import { after, DAY, MINUTE } from '../../lib/clock.ts';
import { randomToken } from '../../lib/keys.ts';
import { hold, transact, type Change } from '../change.ts';
import { notify } from '../notify.ts';
import { spendOrRefuse, type Limit } from '../rate-limit.ts';
import { opensAccount } from './challenge-answers.ts';
import { redeemCode, type CodeAttempt } from './code.service.ts';
import { releaseNumber } from './number.service.ts';
import { openSession } from './session.service.ts';

/** Korean carriers may give a number to someone else after this long. */
export const DORMANT_AFTER = 90 * DAY;
const CHALLENGE_LIFETIME = 10 * MINUTE;
// A long window, since a few common given names would otherwise be tried day after day.
const CHALLENGE_TRIES: Limit = { name: 'challenge', points: 5, windowMs: 30 * DAY };

/** The number's account, read again under its lock in case it was being deleted or moved. */
async function holdAccountOf(change: Change, phone: string): Promise<User | null> {
  const user = await change.tx.user.findUnique({ where: { phone } });
  if (!user) return null;
  await hold(change, user.id);
  return change.tx.user.findUnique({ where: { phone } });
}

async function signUp(change: Change, phone: string): Promise<SignedIn> {
  const user = await change.tx.user.create({
    data: { phone, createdAt: change.now, lastSeenAt: change.now, termsAcceptedAt: change.now },
  });
  return openSession(change, user.id);
}

async function signInAgain(change: Change, userId: string): Promise<SignedIn> {
  const hasOtherDevices = (await change.tx.session.count({ where: { userId } })) > 0;
  if (hasOtherDevices) await notify(change, [userId], { kind: 'new_sign_in', targetId: userId });
  return openSession(change, userId);
}

type Verified = ReplyOf<typeof api.verifyCode>;

/** For a number that has just been proved. Null if it has no account. */
export async function signInIfKnown(change: Change, phone: string): Promise<Verified | null> {
  const user = await holdAccountOf(change, phone);
  if (!user) return null;
  if (change.now < after(user.lastSeenAt, DORMANT_AFTER)) return signInAgain(change, user.id);

  const challengeToken = randomToken();
  await change.tx.signInChallenge.create({
    data: {
      tokenHash: change.ctx.keys.hash('challenge', challengeToken),
      userId: user.id,
      expiresAt: after(change.now, CHALLENGE_LIFETIME),
    },
  });
  return { challengeToken };
}

export function verifyCode(ctx: Context, attempt: CodeAttempt): Promise<Verified> {
  const { phone } = attempt;
  return redeemCode(
    ctx,
    attempt,
    async (change) => (await signInIfKnown(change, phone)) ?? signUp(change, phone),
  );
}

export async function answerChallenge(
  ctx: Context,
  { challengeToken, answer }: BodyOf<typeof api.answerChallenge>,
): Promise<SignedIn> {
  const signedIn = await transact(ctx, async (change) => {
    const tokenHash = ctx.keys.hash('challenge', challengeToken);
    const challenged = { challenges: { some: { tokenHash, expiresAt: { gt: change.now } } } };
    const holder = await change.tx.user.findFirst({ where: challenged });
    if (holder) await hold(change, holder.id);
    const user = await change.tx.user.findFirst({ where: challenged });
    if (!user?.phone) throw new AppError('challenge_expired');

    if (!answer) {
      await releaseNumber(change, user.id);
      return signUp(change, user.phone);
    }
    await spendOrRefuse(change, CHALLENGE_TRIES, user.id, 'challenge_locked');
    if (!(await opensAccount(change, { ...user, phone: user.phone }, answer))) return null;
    await change.tx.signInChallenge.deleteMany({ where: { userId: user.id } });
    return signInAgain(change, user.id);
  });
  // Thrown after the transaction, so that the spent try is committed.
  if (!signedIn) throw new AppError('wrong_answer');
  return signedIn;
}
