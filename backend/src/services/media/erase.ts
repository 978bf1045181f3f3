import type { Context } from '../../context.ts';
import { jobKind } from '../../db/queue.ts';
import type { Change } from '../change.ts';
import { allFileKeys } from './files.ts';

export const removeErasedFilesJob = jobKind('media.remove-files', {
  cron: '*/5 * * * *',
  timeoutSec: 300,
  retryLimit: 8,
});

const BATCH = 500;

/**
 * Deletes the rows, and with them their links, submissions and use as an avatar. The same commit lists their
 * files for removal, so neither a crash nor a storage outage can strand one. Unknown ids are ignored.
 */
export async function eraseMedia(change: Change, mediaIds: string[]): Promise<void> {
  if (mediaIds.length === 0) return;
  const erased = await change.tx.$executeRaw`
    WITH gone AS (DELETE FROM "Media" WHERE id = ANY(${mediaIds}::uuid[]) RETURNING id)
    INSERT INTO "MediaErasure" SELECT id FROM gone ON CONFLICT DO NOTHING`;
  if (erased > 0) await change.enqueue(removeErasedFilesJob, {});
}

/** A post's attachments, comments, receipts and inbox rows go with it. Recordings stay with their families. */
export async function erasePosts(change: Change, postIds: string[]): Promise<void> {
  const attachments = await change.tx.$queryRaw<
    { id: string }[]
  >`SELECT id FROM "Media" WHERE "postId" = ANY(${postIds}::uuid[])`;
  await eraseMedia(
    change,
    attachments.map(({ id }) => id),
  );
  await change.tx.$executeRaw`DELETE FROM "Post" WHERE id = ANY(${postIds}::uuid[])`;
}

/** Once this resolves, no file remains of anything erased before it was called. It rejects while storage is down. */
export async function removeErasedFiles(ctx: Context): Promise<void> {
  for (;;) {
    const mediaIds = (await ctx.prisma.mediaErasure.findMany({ take: BATCH })).map((row) => row.mediaId);
    if (mediaIds.length === 0) return;
    await ctx.storage.remove(mediaIds.flatMap(allFileKeys));
    await ctx.prisma.mediaErasure.deleteMany({ where: { mediaId: { in: mediaIds } } });
  }
}

/** For files whose row is already gone. If storage fails now, the job removes them later. */
export async function removeOrphanedFiles(ctx: Context, mediaIds: string[]): Promise<void> {
  await ctx.prisma.mediaErasure.createMany({
    data: mediaIds.map((mediaId) => ({ mediaId })),
    skipDuplicates: true,
  });
  await ctx.storage.remove(mediaIds.flatMap(allFileKeys));
  await ctx.prisma.mediaErasure.deleteMany({ where: { mediaId: { in: mediaIds } } });
}
