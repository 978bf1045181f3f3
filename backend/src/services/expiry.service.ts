import type { Context } from '../context.ts';
import { jobKind } from '../db/queue.ts';
import { after, DAY } from '../lib/clock.ts';

export const forgetExpiredJob = jobKind('forget-expired', { cron: '7 * * * *', erasesByAge: true });

export async function forgetExpired(ctx: Context): Promise<void> {
  const { prisma } = ctx;
  const now = ctx.clock.now();
  const daysAgo = (days: number): { lt: Date } => ({ lt: after(now, -days * DAY) });
  await prisma.signInCode.deleteMany({ where: { forgetAt: { lt: now } } });
  await prisma.signInChallenge.deleteMany({ where: { expiresAt: { lt: now } } });
  await prisma.rateLimit.deleteMany({ where: { expire: { lt: Date.now() } } });
  await prisma.storedReply.deleteMany({ where: { createdAt: daysAgo(7), postId: null } });
  await prisma.refreshToken.deleteMany({ where: { spentAt: daysAgo(90) } });
  await prisma.session.deleteMany({ where: { lastUsedAt: daysAgo(365) } });
  await prisma.notification.deleteMany({ where: { createdAt: daysAgo(90) } });
  await prisma.sentText.deleteMany({
    where: { OR: [{ triedAt: daysAgo(400) }, { triedAt: daysAgo(2), outcome: 'failed' }] },
  });
  await prisma.sentText.updateMany({
    where: { triedAt: daysAgo(2), numberKey: { not: null } },
    data: { numberKey: null, payerKey: null },
  });
  await prisma.comment.deleteMany({ where: { deletedAt: daysAgo(7) } });
}
