import type { Context } from '../../context.ts';
import { jobKind } from '../../db/queue.ts';

interface FormerMember {
  classId: string;
  userId: string;
  leftAt: string;
}

export const clearInboxJob = jobKind<FormerMember>('roster.clear-inbox', { concurrency: 4 });

/** Deletes a former member's inbox rows about a class. Newer rows stay, since they may have joined again. */
export async function clearInbox(ctx: Context, { classId, userId, leftAt }: FormerMember): Promise<void> {
  await ctx.prisma.notification.deleteMany({
    where: { classId, userId, kind: { not: 'invitation' }, createdAt: { lte: leftAt } },
  });
}
