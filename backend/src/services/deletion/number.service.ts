// Deleting without the app, for a number that may turn out to have no account.

import type { api, BodyOf, DeletionTicket, ReplyOf } from '@school-family/contract';
import jwt from 'jsonwebtoken';
import type { Context } from '../../context.ts';
import { AppError } from '../../lib/app-error.ts';
import { SECOND } from '../../lib/clock.ts';
import { redeemCode, type CodeAttempt } from '../auth/code.service.ts';
import { signInIfKnown } from '../auth/sign-in.service.ts';
import { hold, transact } from '../change.ts';
import { settleRoster } from '../roster/settle.ts';
import { applyNumberRules } from './apply-rules.ts';
import { eraseChild } from './child.service.ts';
import { childrenListedFor, eraseInvitations } from './invitations.ts';
import { tellOfLosses } from './losses.ts';
import { openReceipt } from './receipt.service.ts';

const TOKEN_SECONDS = 15 * 60;
const PURPOSE = 'number-token';

const secondsNow = (ctx: Context): number => Math.floor(ctx.clock.now().getTime() / SECOND);

export function verifyForDeletion(
  ctx: Context,
  attempt: CodeAttempt,
): Promise<ReplyOf<typeof api.verifyForDeletion>> {
  const { phone } = attempt;
  return redeemCode(ctx, attempt, async (change) => {
    const known = await signInIfKnown(change, phone);
    if (known) return known;
    const claims = { sub: ctx.keys.hash('phone', phone), exp: secondsNow(ctx) + TOKEN_SECONDS };
    return {
      invitations: await change.tx.invitation.count({ where: { phone } }),
      numberToken: jwt.sign(claims, ctx.keys.for(PURPOSE)),
    };
  });
}

function checkToken(ctx: Context, phone: string, token: string): void {
  try {
    jwt.verify(token, ctx.keys.for(PURPOSE), {
      algorithms: ['HS256'],
      subject: ctx.keys.hash('phone', phone),
      clockTimestamp: secondsNow(ctx),
    });
  } catch {
    throw new AppError('challenge_expired');
  }
}

export async function eraseInvitationsToNumber(
  ctx: Context,
  { phone, numberToken }: BodyOf<typeof api.eraseInvitations>,
): Promise<DeletionTicket> {
  checkToken(ctx, phone, numberToken);
  return transact(ctx, async (change) => {
    const { tx } = change;
    if (await tx.user.count({ where: { phone } })) throw new AppError('challenge_expired');
    const invitations = await tx.invitation.findMany({ where: { phone }, orderBy: { classId: 'asc' } });
    const classIds = new Set(invitations.map(({ classId }) => classId));
    for (const classId of classIds) await hold(change, classId);

    const childIds = await childrenListedFor(change, phone);
    await tellOfLosses(change, { accountId: null, childIds }, null);
    await eraseInvitations(
      change,
      invitations.map(({ id }) => id),
    );
    await applyNumberRules(change, phone);
    for (const childId of childIds) await eraseChild(change, childId);
    for (const classId of classIds) await settleRoster(change, classId);
    return openReceipt(change, numberToken);
  });
}
