import { DRAFT_UPLOAD_DAYS, UNUSED_UPLOAD_HOURS } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { orNull, time, uuid } from '../../db/columns.ts';
import { OPERATIONS_SCHEMA } from '../../db/migrate.ts';
import { jobKind } from '../../db/queue.ts';
import { sql } from '../../db/sql.ts';
import { after, DAY, HOUR } from '../../lib/clock.ts';
import { transact, type Change } from '../change.ts';
import { eraseMedia, erasePosts, removeErasedFiles, removeOrphanedFiles, unusedAmong } from './erase.ts';
import { mediaIdOfKey } from './files.ts';

export const sweepMediaJob = jobKind('media.sweep', {
  cron: '20 * * * *',
  timeoutSec: 1800,
  erasesByAge: true,
});
export const sweepStrayFilesJob = jobKind('media.sweep-strays', { cron: '40 3 * * *', timeoutSec: 4 * 3600 });

/** A deleted post's row is kept this long, so that it still counts towards the day's limit on urgent notices. */
const DELETED_POST_KEPT_MS = DAY;
const BATCH = 500;

const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);

// The lock keeps a post that claims one at this moment from losing it.
const lockUnusedUploads = sql({
  takes: { before: time, draftsBefore: time },
  gives: { id: uuid },
  text: ($) => `
    SELECT id FROM "Media" f
    WHERE use IS NULL AND "createdAt" <= ${$.before} AND NOT (
      state = 'ready' AND "createdAt" > ${$.draftsBefore}
      AND EXISTS (SELECT FROM "Membership" WHERE "userId" = f."ownerId" AND role = 'teacher'))
    LIMIT ${BATCH} FOR UPDATE SKIP LOCKED`,
});

const firstMigration = sql({
  gives: { ranAt: orNull(time) },
  text: () => `SELECT min(run_at) AS "ranAt" FROM ${OPERATIONS_SCHEMA}.migration`,
});

async function eraseUnusedUploads(change: Change): Promise<number> {
  const uploads = await lockUnusedUploads(change.tx, {
    before: after(change.now, -UNUSED_UPLOAD_HOURS * HOUR),
    draftsBefore: after(change.now, -DRAFT_UPLOAD_DAYS * DAY),
  });
  await eraseMedia(change, idsOf(uploads));
  return uploads.length;
}

async function eraseDeletedPosts(change: Change): Promise<number> {
  const { tx, now } = change;
  const where = { deletedAt: { lte: after(now, -DELETED_POST_KEPT_MS) } };
  const postIds = idsOf(await tx.post.findMany({ where, select: { id: true }, take: BATCH }));
  await erasePosts(change, postIds);
  return postIds.length;
}

export async function sweepMedia(ctx: Context): Promise<void> {
  for (const eraseBatch of [eraseUnusedUploads, eraseDeletedPosts])
    while ((await transact(ctx, eraseBatch)) === BATCH);
  await removeErasedFiles(ctx);
}

async function removeUnknown(ctx: Context, mediaIds: string[]): Promise<void> {
  const strays = await unusedAmong(ctx, mediaIds);
  if (strays.length === 0) return;
  await removeOrphanedFiles(ctx, strays);
  ctx.log.warn({ count: strays.length }, 'removed media files that had no row');
}

/**
 * Removes files that have no row, such as those of an upload whose process died while its owner was being erased.
 * A row is always written before its files. Files older than the database are left alone: otherwise starting
 * once with an empty or wrong DATABASE_URL would erase every photo.
 */
export async function sweepStrayFiles(ctx: Context): Promise<void> {
  const databaseCreatedAt = (await firstMigration(ctx.pool, {}))[0]?.ranAt;
  if (!databaseCreatedAt) return;
  const batch = new Set<string>();
  for await (const { key, modifiedAt } of ctx.storage.list()) {
    const mediaId = mediaIdOfKey(key);
    if (mediaId && modifiedAt > databaseCreatedAt) batch.add(mediaId);
    if (batch.size < BATCH) continue;
    await removeUnknown(ctx, [...batch]);
    batch.clear();
  }
  await removeUnknown(ctx, [...batch]);
}
