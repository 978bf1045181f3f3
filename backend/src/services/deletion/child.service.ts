import type { api, ReplyOf } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { found } from '../../lib/app-error.ts';
import type { Caller } from '../access/callers.ts';
import { hold, type Change } from '../change.ts';
import { eraseMedia, erasePosts } from '../media/erase.ts';
import { relistPending } from '../roster/relist.ts';
import { removeChild, unlinkGuardian } from '../roster/removal.ts';
import { settleRoster } from '../roster/settle.ts';
import { write } from '../write.ts';
import { applyChildRules } from './apply-rules.ts';
import { childrenOf, isForChildAlone } from './custody.ts';
import { openReceipt } from './receipt.service.ts';

/** True only while the children's classes are locked. */
export function listChildrenOf({ tx }: Change, userId: string): Promise<{ id: string; stays: boolean }[]> {
  return tx.$queryRawUnsafe(`SELECT id::text, stays FROM ${childrenOf('$1::uuid')} own`, userId);
}

/**
 * Erases a child's rows at once, and lists their files for removal. A pending invitation is someone else's way into
 * the class, so it stays, as that of a new family.
 */
export async function eraseChild(change: Change, childId: string): Promise<void> {
  const { tx } = change;
  const child = await tx.child.findUnique({ where: { id: childId } });
  if (!child) return;
  await hold(change, child.classId);
  for (const guardian of await tx.guardian.findMany({ where: { childId } }))
    await unlinkGuardian(change, guardian, 'left');
  await relistPending(change, childId);
  for (const { id } of await tx.invitation.findMany({ where: { childId } }))
    change.journal({ kind: 'invitation_revoked', invitationId: id });

  const recordings = await tx.submission.findMany({ where: { childId } });
  await eraseMedia(
    change,
    recordings.map(({ mediaId }) => mediaId),
  );
  const posts = await tx.$queryRawUnsafe<{ id: string }[]>(
    `SELECT p.id::text FROM "Post" p WHERE ${isForChildAlone('p', '$1::uuid')}`,
    childId,
  );
  await erasePosts(
    change,
    posts.map(({ id }) => id),
  );
  await applyChildRules(change, childId);
  change.journal({ kind: 'child_erased', childId });
  await settleRoster(change, child.classId);
}

export function deleteChildData(
  ctx: Context,
  caller: Caller,
  childId: string,
): Promise<ReplyOf<typeof api.deleteChildData>> {
  const { userId } = caller;
  return write(ctx, caller, async (change) => {
    const ownChild = async (): Promise<{ stays: boolean }> =>
      found((await listChildrenOf(change, userId)).find(({ id }) => id === childId));
    // Asked before the lock too, so that a stranger cannot hold up a class.
    await ownChild();
    await hold(change, found(await change.tx.child.findUnique({ where: { id: childId } })).classId);

    if ((await ownChild()).stays) {
      await unlinkGuardian(change, { childId, userId }, 'left');
      await change.tx.formerGuardian.updateMany({ where: { childId, userId }, data: { childId: null } });
      return { outcome: 'unlinked', receiptId: null };
    }
    // Here the child's name itself must go, so pending invitations are revoked and then erased with the rest.
    await removeChild(change, childId, 'left');
    await eraseChild(change, childId);
    return { outcome: 'erased', receiptId: (await openReceipt(change, childId)).receiptId };
  });
}
