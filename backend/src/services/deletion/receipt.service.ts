import type { DeletionReceipt, DeletionTicket } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { jobKind } from '../../db/queue.ts';
import { found } from '../../lib/app-error.ts';
import { after, DAY, MINUTE } from '../../lib/clock.ts';
import type { Change } from '../change.ts';

/** Each run works through every pending receipt, so running it every minute retries a failed purge without limit. */
export const purgeJob = jobKind('deletion.purge', { cron: '* * * * *', timeoutSec: 30, retryLimit: 4 });

const PURGE_CEILING = 30 * DAY;
const OVERDUE_AFTER = 10 * MINUTE;

/**
 * A keyed hash of what is deleted, shaped as a UUID. So the app knows it before it deletes, and a
 * deletion that is repeated or replayed after a restore gives the same receipt.
 */
export function receiptIdOf(ctx: Context, subjectId: string): string {
  const hex = Buffer.from(ctx.keys.hash('deletion-receipt', subjectId), 'base64url').toString('hex');
  return hex.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

function ticketOf(receipt: { id: string; requestedAt: Date }): DeletionTicket {
  return { receiptId: receipt.id, purgeBy: after(receipt.requestedAt, PURGE_CEILING).toISOString() };
}

/** Writes the receipt, unless it is there, and starts the purge. `userId` is an account with rows still to go. */
export async function openReceipt(
  change: Change,
  subjectId: string,
  userId?: string,
): Promise<DeletionTicket> {
  const id = receiptIdOf(change.ctx, subjectId);
  const receipt = await change.tx.deletionReceipt.upsert({
    where: { id },
    create: { id, userId, requestedAt: change.now },
    update: {},
  });
  if (!receipt.purgedAt) await change.enqueue(purgeJob, {});
  return ticketOf(receipt);
}

export async function getReceipt(ctx: Context, id: string): Promise<DeletionReceipt> {
  const receipt = found(await ctx.prisma.deletionReceipt.findUnique({ where: { id } }));
  return {
    ...ticketOf(receipt),
    state: receipt.purgedAt ? 'purged' : 'pending',
    requestedAt: receipt.requestedAt.toISOString(),
    purgedAt: receipt.purgedAt?.toISOString() ?? null,
  };
}

export function countOverduePurges(ctx: Context): Promise<number> {
  return ctx.prisma.deletionReceipt.count({
    where: { purgedAt: null, requestedAt: { lt: after(ctx.clock.now(), -OVERDUE_AFTER) } },
  });
}
