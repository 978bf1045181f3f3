// The sign-in for a store's reviewer, who has no Korean number: a teacher with one made-up family.
import { randomInt } from 'node:crypto';
import type { Context } from '../../context.ts';
import type { Prisma } from '../../db/generated/client.ts';
import { jobKind } from '../../db/queue.ts';
import { after, DAY } from '../../lib/clock.ts';
import { transact, type Change } from '../change.ts';
import { deleteAccount } from '../deletion/account.service.ts';
import { fillSampleClass } from './sample-class.ts';
import { sampleCodeOf } from './sample-code.ts';

export const endSampleJob = jobKind('end-sample', { cron: '* * * * *', erasesByAge: true });

async function deleteSampleAccounts(ctx: Context, sampleUntil: Prisma.DateTimeNullableFilter): Promise<void> {
  for (const { id } of await ctx.prisma.user.findMany({ where: { sampleUntil, deletionRequestedAt: null } }))
    await transact(ctx, (change) => deleteAccount(change, id));
}

export function endExpiredSample(ctx: Context): Promise<void> {
  return deleteSampleAccounts(ctx, { lte: ctx.clock.now() });
}

export function endSample(ctx: Context): Promise<void> {
  return deleteSampleAccounts(ctx, { not: null });
}

/** Carriers give out no number that starts with 010-0, so it is nobody's. */
async function unusedNumber({ tx }: Change): Promise<string> {
  for (;;) {
    const phone = `+82100${String(randomInt(10 ** 7)).padStart(7, '0')}`;
    const uses =
      (await tx.user.count({ where: { phone } })) + (await tx.invitation.count({ where: { phone } }));
    if (uses === 0) return phone;
  }
}

export interface SampleSignIn {
  phone: string;
  code: string;
  until: Date;
}

/** It takes the place of an earlier one. */
export async function issueSample(ctx: Context, days: number): Promise<SampleSignIn> {
  await endSample(ctx);
  return transact(ctx, async (change) => {
    const until = after(change.now, days * DAY);
    const phone = await unusedNumber(change);
    const teacherId = await fillSampleClass(change, phone, until);
    return { phone, code: sampleCodeOf(ctx, teacherId), until };
  });
}
