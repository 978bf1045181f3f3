import type { User } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { AppError } from '../../lib/app-error.ts';
import type { Caller } from '../access/callers.ts';
import { hold, type Change } from '../change.ts';
import { deleteAccount } from '../deletion/account.service.ts';
import { followNumberChange } from '../invitations/number-change.ts';
import { seal, unseal } from '../operations/journal/seal.ts';
import { presentUser } from '../profile.service.ts';
import { redeemCode, type CodeAttempt } from './code.service.ts';
import { endSessions } from './session.service.ts';
import { forgetTexted } from './texted-names.ts';

async function setNumber(change: Change, userId: string, to: string | null): Promise<void> {
  const { tx, now } = change;
  const before = await tx.user.findUnique({ where: { id: userId } });
  if (!before?.phone) return;
  await followNumberChange(change, { userId, from: before.phone, to });
  await forgetTexted(change, before.phone, { keepRecent: to === null });
  await tx.user.update({ where: { id: userId }, data: { phone: to, phoneLostAt: to ? null : now } });
  await tx.signInChallenge.deleteMany({ where: { userId } });
  change.journal(
    to
      ? { kind: 'number_changed', userId, sealedNumber: seal(change.ctx, before, to) }
      : { kind: 'number_released', userId },
  );
}

/** After a restore. If the backup has that number on another account, this one is left with none. */
export async function repeatNumberChange(
  change: Change,
  userId: string,
  sealedNumber: string,
): Promise<void> {
  const user = await change.tx.user.findUnique({ where: { id: userId } });
  if (!user) return;
  const phone = unseal(change.ctx, user, sealedNumber);
  const holder = phone ? await change.tx.user.findUnique({ where: { phone } }) : null;
  if (holder?.id !== userId) await setNumber(change, userId, holder ? null : phone);
}

/** The account loses its number and its sign-ins. It is erased 90 days later. */
export async function releaseNumber(change: Change, userId: string): Promise<void> {
  await setNumber(change, userId, null);
  await endSessions(change, userId);
}

/** Someone who tried their new number first made an account on it. If it never took part in a class, it goes. */
async function clearEmptyAccount(change: Change, id: string): Promise<void> {
  await hold(change, id);
  const none = { none: {} };
  const isEmpty = await change.tx.user.count({
    where: { id, memberships: none, formerGuardianships: none, posts: none, comments: none },
  });
  if (!isEmpty) throw new AppError('number_taken');
  // Released first, or the deletion would take the number's invitations along.
  await releaseNumber(change, id);
  await deleteAccount(change, id);
}

/** Ends the account's other sign-ins, since the old phone may have gone with the old number. */
export function changeNumber(ctx: Context, caller: Caller, attempt: CodeAttempt): Promise<User> {
  return redeemCode(ctx, attempt, async (change) => {
    const { tx } = change;
    await hold(change, caller.userId);
    if (!(await tx.session.count({ where: { id: caller.sessionId } }))) throw new AppError('unauthenticated');
    const holder = await tx.user.findUnique({ where: { phone: attempt.phone } });
    if (holder?.id === caller.userId) throw new AppError('same_number');
    if (holder) await clearEmptyAccount(change, holder.id);
    await setNumber(change, caller.userId, attempt.phone);
    await endSessions(change, caller.userId, { not: caller.sessionId });
    return presentUser(ctx, caller, await tx.user.findUniqueOrThrow({ where: { id: caller.userId } }));
  });
}
