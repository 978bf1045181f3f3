import type { Prisma } from '../../db/generated/client.ts';
import { AppError } from '../../lib/app-error.ts';
import type { Change } from '../change.ts';
import { eraseMedia } from './erase.ts';

function notReady(field: string): AppError {
  return new AppError('media_not_ready', { fields: { [field]: 'invalid' } });
}

/** What someone took down stays down, after a restore too. */
async function takeDown(change: Change, where: Prisma.MediaWhereInput): Promise<void> {
  const mediaIds = (await change.tx.media.findMany({ where, select: { id: true } })).map(({ id }) => id);
  await eraseMedia(change, mediaIds);
  for (const mediaId of mediaIds) change.journal({ kind: 'media_erased', mediaId });
}

/** Makes these uploads the post's attachments, in this order. Others that it had are erased. */
export async function setPostMedia(
  change: Change,
  post: { id: string; authorId: string },
  mediaIds: string[],
): Promise<void> {
  const claimed = await change.tx.$executeRaw`
    UPDATE "Media" SET "postId" = ${post.id}::uuid, use = 'post', position = array_position(${mediaIds}::uuid[], id)
    WHERE id = ANY(${mediaIds}::uuid[]) AND "ownerId" = ${post.authorId}::uuid AND state = 'ready'
      AND (use IS NULL OR "postId" = ${post.id}::uuid)`;
  if (claimed !== mediaIds.length) throw notReady('mediaIds');
  await takeDown(change, { postId: post.id, id: { notIn: mediaIds } });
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
