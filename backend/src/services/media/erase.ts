import type { Context } from '../../context.ts';
import { listOf, uuid } from '../../db/columns.ts';
import type { MediaErasure } from '../../db/generated/client.ts';
import { jobKind } from '../../db/queue.ts';
import { sql } from '../../db/sql.ts';
import type { Change } from '../change.ts';
import { allFileKeys, filesIdOf } from './files.ts';

export const removeErasedFilesJob = jobKind('media.remove-files', {
  cron: '*/5 * * * *',
  timeoutSec: 300,
  retryLimit: 8,
});

const BATCH = 500;

const moveToErasures = sql({
  takes: { mediaIds: listOf(uuid) },
  gives: { mediaId: uuid },
  text: ($) => `
    WITH gone AS (DELETE FROM "Media" WHERE id = ANY(${$.mediaIds}) RETURNING id, "sourceId")
    INSERT INTO "MediaErasure" ("mediaId", "sourceId") SELECT * FROM gone ON CONFLICT DO NOTHING RETURNING "mediaId"`,
});

/**
 * Deletes the rows, and with them their links, pages, submissions and use as an avatar. The same commit lists their
 * files for removal, so neither a crash nor a storage outage can leave one behind. Unknown ids are ignored.
 */
export async function eraseMedia(change: Change, mediaIds: string[]): Promise<void> {
  if (mediaIds.length === 0) return;
  const erased = await moveToErasures(change.tx, { mediaIds });
  if (erased.length > 0) await change.enqueue(removeErasedFilesJob, {});
}

/** A post's attachments, comments, receipts and inbox rows go with it. Recordings stay with their families. */
export async function erasePosts(change: Change, postIds: string[]): Promise<void> {
  const attachments = await change.tx.media.findMany({
    where: { postId: { in: postIds } },
    select: { id: true },
  });
  await eraseMedia(
    change,
    attachments.map(({ id }) => id),
  );
  await change.tx.post.deleteMany({ where: { id: { in: postIds } } });
}

/** Those of the ids whose files no row needs, neither the upload's own nor a copy's. */
export async function unusedAmong(ctx: Context, filesIds: string[]): Promise<string[]> {
  const users = await ctx.prisma.media.findMany({
    where: { OR: [{ id: { in: filesIds } }, { sourceId: { in: filesIds } }] },
    select: { id: true, sourceId: true },
  });
  const used = new Set(users.map(filesIdOf));
  return filesIds.filter((id) => !used.has(id));
}

/** Files that another row still shares stay. That row lists them again when it is erased. */
async function carryOut(ctx: Context, erasures: MediaErasure[]): Promise<void> {
  const filesIds = erasures.map(({ mediaId, sourceId }) => filesIdOf({ id: mediaId, sourceId }));
  await ctx.storage.remove((await unusedAmong(ctx, [...new Set(filesIds)])).flatMap(allFileKeys));
  await ctx.prisma.mediaErasure.deleteMany({
    where: { mediaId: { in: erasures.map(({ mediaId }) => mediaId) } },
  });
}

/** Once this resolves, no file remains of anything erased before it was called. It rejects while storage is down. */
export async function removeErasedFiles(ctx: Context): Promise<void> {
  for (;;) {
    const erasures = await ctx.prisma.mediaErasure.findMany({ take: BATCH });
    if (erasures.length === 0) return;
    await carryOut(ctx, erasures);
  }
}

/** For files whose row is already gone. If storage fails now, the job removes them later. */
export async function removeOrphanedFiles(ctx: Context, filesIds: string[]): Promise<void> {
  const erasures = filesIds.map((mediaId) => ({ mediaId, sourceId: null }));
  await ctx.prisma.mediaErasure.createMany({ data: erasures, skipDuplicates: true });
  await carryOut(ctx, erasures);
}
