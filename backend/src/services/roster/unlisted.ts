import type { Prisma } from '../../db/generated/client.ts';
import type { Change } from '../change.ts';
import { eraseChild } from '../deletion/child.service.ts';
import { settleRoster, UNLISTED } from './settle.ts';

/**
 * A child whom nobody joined was listed only so that the family could be invited, and is erased with the last
 * invitation. Call it after deleting invitations, with their class held exclusively.
 */
export async function eraseUnlistedChildren(
  change: Change,
  classId: string,
  except?: Prisma.ChildWhereInput,
): Promise<void> {
  const unlisted = await change.tx.child.findMany({ where: { classId, ...UNLISTED, NOT: except } });
  for (const { id } of unlisted) await eraseChild(change, id);
  await settleRoster(change, classId);
}
