import type { api, ChildConsequences, ReplyOf } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { uuid } from '../../db/columns.ts';
import { sql } from '../../db/sql.ts';
import { found } from '../../lib/app-error.ts';
import type { Caller } from '../access/callers.ts';
import { hold, type Change } from '../change.ts';
import { eraseMedia, erasePosts } from '../media/erase.ts';
import { cancelErasedDoses } from '../requests/cancel.ts';
import { relistPending } from '../roster/relist.ts';
import { removeChild, unlinkGuardian } from '../roster/removal.ts';
import { settleRoster } from '../roster/settle.ts';
import { write } from '../write.ts';
import { applyChildRules } from './apply-rules.ts';
import { postsOnlyFor } from './custody.ts';
import { tellOfLosses } from './losses.ts';
import { childReceiptSubject, previewDeletion, refuseUnlessPreviewed } from './preview.service.ts';
import { openReceipt, receiptIdOf } from './receipt.service.ts';

const postsForChildAlone = sql({
  takes: { childId: uuid },
  gives: { id: uuid },
  text: ($) => postsOnlyFor(`ARRAY[${$.childId}]`),
});

/**
 * Erases a child's rows at once, and lists their files for removal. A pending invitation is someone else's way into
 * the class, so it stays, as that of a new family.
 */
export async function eraseChild(change: Change, childId: string): Promise<void> {
  const { tx } = change;
  const child = await tx.child.findUnique({ where: { id: childId } });
  if (!child) return;
  await hold(change, child.classId);
  await cancelErasedDoses(change, { childId });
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
  const posts = await postsForChildAlone(tx, { childId });
  await erasePosts(
    change,
    posts.map(({ id }) => id),
  );
  await applyChildRules(change, childId);
  change.journal({ kind: 'child_erased', childId });
  await settleRoster(change, child.classId);
}

type Outcome = ReplyOf<typeof api.deleteChildData>;

async function unlinkOrErase(change: Change, userId: string, child: ChildConsequences): Promise<Outcome> {
  const { id: childId } = child;
  if (child.stays) {
    await unlinkGuardian(change, { childId, userId }, 'left');
    await change.tx.formerGuardian.updateMany({ where: { childId, userId }, data: { childId: null } });
    return { outcome: 'unlinked', receiptId: null };
  }
  await tellOfLosses(change, { accountId: null, childIds: [childId] }, userId);
  // Before the removal, which would cancel the same doses for another reason, and so alert the teachers twice.
  await cancelErasedDoses(change, { childId });
  // Here the child's name itself must go, so pending invitations are revoked and then erased with the rest.
  await removeChild(change, childId, 'left');
  await eraseChild(change, childId);
  const { receiptId } = await openReceipt(change, childReceiptSubject(userId, childId));
  return { outcome: 'erased', receiptId };
}

export function deleteChildData(
  ctx: Context,
  caller: Caller,
  childId: string,
  previewed?: string,
): Promise<Outcome> {
  const { userId } = caller;
  async function work(change: Change): Promise<Outcome> {
    const { tx } = change;
    const own = { some: { userId } };
    const child = await tx.child.findFirst({
      where: { id: childId, OR: [{ guardians: own }, { formerGuardians: own }] },
    });
    if (!child) {
      // A repeat of a request whose reply was lost.
      const id = receiptIdOf(ctx, childReceiptSubject(userId, childId));
      return {
        outcome: 'erased',
        receiptId: found(await tx.deletionReceipt.findUnique({ where: { id } })).id,
      };
    }
    await hold(change, child.classId);
    const current = found((await previewDeletion(ctx, userId, tx)).children.find(({ id }) => id === childId));
    if (previewed) refuseUnlessPreviewed(current, previewed);
    return unlinkOrErase(change, userId, current);
  }
  return write(ctx, caller, work, 'exclusive');
}
