import { listOf, uuid } from '../../db/columns.ts';
import type { Prisma } from '../../db/generated/client.ts';
import { sql } from '../../db/sql.ts';
import { AppError, found } from '../../lib/app-error.ts';
import type { Change } from '../change.ts';
import { copyMedia } from './copies.ts';
import { eraseMedia } from './erase.ts';
import { filesIdOf } from './files.ts';

function notReady(field: string): AppError {
  return new AppError('media_not_ready', { fields: { [field]: 'invalid' } });
}

/** Erases these rows, and journals that, so that restoring an older backup does not bring them back. */
async function takeDown(change: Change, where: Prisma.MediaWhereInput): Promise<void> {
  const mediaIds = (await change.tx.media.findMany({ where, select: { id: true } })).map(({ id }) => id);
  await eraseMedia(change, mediaIds);
  for (const mediaId of mediaIds) change.journal({ kind: 'media_erased', mediaId });
}

const claimForPost = sql({
  takes: { id: uuid, authorId: uuid, mediaIds: listOf(uuid) },
  gives: { id: uuid },
  text: ($) => `
    UPDATE "Media" SET "postId" = ${$.id}, use = 'post', position = array_position(${$.mediaIds}, id)
    WHERE id = ANY(${$.mediaIds}) AND "ownerId" = ${$.authorId} AND state = 'ready' AND (use IS NULL OR "postId" = ${$.id})
    RETURNING id`,
});

/** Makes these uploads the post's attachments, in this order. Others that it had are erased. */
export async function setPostMedia(
  change: Change,
  post: { id: string; authorId: string },
  mediaIds: string[],
): Promise<void> {
  const claimed = await claimForPost(change.tx, { ...post, mediaIds });
  if (claimed.length !== mediaIds.length) throw notReady('mediaIds');
  await takeDown(change, { postId: post.id, id: { notIn: mediaIds } });
}

/**
 * Gives a post the attachments of another by the same author. Each gets a row of its own and shares the files, so
 * erasing either post leaves the other whole. Copies that the post already has keep their ids.
 */
export async function copyPostMedia(change: Change, fromPostId: string, toPostId: string): Promise<void> {
  const { tx } = change;
  const wanted = await tx.media.findMany({ where: { postId: fromPostId }, orderBy: { position: 'asc' } });
  const post = await tx.post.findUniqueOrThrow({ where: { id: toPostId }, include: { media: true } });
  const present = new Map(post.media.map((row) => [filesIdOf(row), row.id]));
  const places = wanted.map((row) => {
    const keptId = present.get(filesIdOf(row));
    present.delete(filesIdOf(row));
    return { originalId: row.id, keptId };
  });
  const copies = await copyMedia(
    change,
    places.flatMap(({ originalId, keptId }) => (keptId ? [] : [originalId])),
  );
  await setPostMedia(
    change,
    post,
    places.map(({ originalId, keptId }) => keptId ?? found(copies.get(originalId))),
  );
}

export async function setAvatar(change: Change, ownerId: string, mediaId: string | null): Promise<void> {
  const { tx } = change;
  // Locks the profile, so that two changes at once cannot both keep their photo.
  await tx.user.update({ where: { id: ownerId }, data: { avatarMediaId: null } });
  if (mediaId) {
    const { count } = await tx.media.updateMany({
      where: { id: mediaId, ownerId, type: 'photo', state: 'ready', OR: [{ use: null }, { use: 'avatar' }] },
      data: { use: 'avatar' },
    });
    if (count === 0) throw notReady('avatarMediaId');
    await tx.user.update({ where: { id: ownerId }, data: { avatarMediaId: mediaId } });
  }
  await takeDown(change, { ownerId, use: 'avatar', id: { notIn: mediaId ? [mediaId] : [] } });
}

/** Reserves the owner's finished audio upload for a Submission row that the caller then creates. */
export async function claimRecording({ tx }: Change, ownerId: string, mediaId: string): Promise<void> {
  const { count } = await tx.media.updateMany({
    where: { id: mediaId, ownerId, type: 'audio', state: 'ready', use: null },
    data: { use: 'recording' },
  });
  if (count === 0) throw notReady('mediaId');
}
