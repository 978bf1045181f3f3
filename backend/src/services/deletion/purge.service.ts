import { DOWNLOAD_DAYS } from '@school-family/contract';
import type { Context } from '../../context.ts';
import type { Prisma } from '../../db/generated/client.ts';
import { after, DAY } from '../../lib/clock.ts';
import { hold, transact, type Change } from '../change.ts';
import { eraseMedia, erasePosts, removeErasedFiles } from '../media/erase.ts';
import { purgeSteps } from './apply-rules.ts';

/** No member is left, and no family that has left can still download from it. */
function abandoned(now: Date): Prisma.ClassWhereInput {
  const leftRecently = { barred: false, endedAt: { gt: after(now, -DOWNLOAD_DAYS * DAY) } };
  return { archived: true, memberships: { none: {} }, formerGuardians: { none: leftRecently } };
}

async function purgeAccount(ctx: Context, userId: string): Promise<void> {
  for (const step of purgeSteps) {
    const nextBatch = async (change: Change): Promise<boolean> => {
      // Two runs of the purge take turns.
      await hold(change, userId);
      return step(change, userId);
    };
    while (await transact(ctx, nextBatch));
  }
}

async function eraseClass(change: Change, classId: string): Promise<void> {
  const { tx } = change;
  await hold(change, classId);
  if ((await tx.class.count({ where: { id: classId, ...abandoned(change.now) } })) === 0) return;
  const recordings = await tx.submission.findMany({ where: { child: { classId } } });
  await eraseMedia(
    change,
    recordings.map(({ mediaId }) => mediaId),
  );
  const posts = await tx.post.findMany({ where: { classId }, select: { id: true } });
  await erasePosts(
    change,
    posts.map(({ id }) => id),
  );
  const formerIds = (await tx.formerGuardian.findMany({ where: { classId } })).map(({ userId }) => userId);
  await tx.notification.deleteMany({ where: { userId: { in: formerIds }, targetId: classId } });
  await tx.class.delete({ where: { id: classId } });
}

/** Erases each abandoned class with all that is in it. */
export async function eraseEmptyClasses(ctx: Context): Promise<void> {
  for (const { id } of await ctx.prisma.class.findMany({
    where: abandoned(ctx.clock.now()),
    select: { id: true },
  }))
    await transact(ctx, (change) => eraseClass(change, id));
}

/** Gives every item its turn, and then rejects with the first failure. */
export async function attemptEach<Item>(
  items: Item[],
  work: (item: Item) => Promise<unknown>,
): Promise<void> {
  const failures: unknown[] = [];
  for (const item of items) await work(item).catch((error: unknown) => failures.push(error));
  if (failures.length > 0) throw failures[0];
}

/** Removes the files of the deletions whose rows are all gone, and then marks their receipts purged. */
async function closeReceipts(ctx: Context): Promise<void> {
  const ready = await ctx.prisma.deletionReceipt.findMany({ where: { userId: null, purgedAt: null } });
  await eraseEmptyClasses(ctx);
  await removeErasedFiles(ctx);
  await ctx.prisma.deletionReceipt.updateMany({
    where: { id: { in: ready.map(({ id }) => id) }, purgedAt: null },
    data: { purgedAt: ctx.clock.now() },
  });
}

/**
 * Finishes every deletion that was asked for. Each step commits by itself and the next run finds what is left,
 * so it may be killed anywhere. Rows go before files, so a storage outage holds up only the files and the receipt.
 */
export async function purgePending(ctx: Context): Promise<void> {
  const pending = await ctx.prisma.deletionReceipt.findMany({ where: { purgedAt: null } });
  if (pending.length === 0) return;
  try {
    await attemptEach(
      pending.flatMap(({ userId }) => userId ?? []),
      (userId) => purgeAccount(ctx, userId),
    );
  } finally {
    await closeReceipts(ctx);
  }
}
