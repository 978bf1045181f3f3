import type { Context } from '../../context.ts';
import { AppError, found, invalidField } from '../../lib/app-error.ts';
import type { Member } from '../access/callers.ts';
import type { Change } from '../change.ts';
import { enterClass, write } from '../write.ts';
import { refreshClass } from './refresh.ts';

/** Every table that points at a child is here: what was left behind would be deleted with the duplicate. */
async function moveEverything({ tx }: Change, from: string, childId: string): Promise<void> {
  const where = { childId: from };
  const moved = <Row>(rows: Row[]): { data: Row[]; skipDuplicates: true } => ({
    data: rows.map((row) => ({ ...row, childId })),
    skipDuplicates: true,
  });
  await tx.guardian.createMany(moved(await tx.guardian.findMany({ where })));
  await tx.postAudience.createMany(moved(await tx.postAudience.findMany({ where })));
  await tx.comment.updateMany({ where, data: { childId } });
  await tx.request.updateMany({ where, data: { childId } });
  await tx.submission.updateMany({ where, data: { childId } });
  await tx.formerGuardian.updateMany({ where, data: { childId } });
  await tx.invitation.updateMany({ where, data: { childId, familyId: childId } });
}

/** Journalled, since a later removal or erasure names only the child that was kept. */
export async function absorbChild(
  change: Change,
  { childId, duplicateId }: { childId: string; duplicateId: string },
): Promise<void> {
  const { tx } = change;
  const duplicate = await tx.child.findUnique({ where: { id: duplicateId } });
  if (!duplicate) return;
  // A backup can be older than the entry that was kept.
  await tx.child.createMany({ data: { ...duplicate, id: childId }, skipDuplicates: true });
  await moveEverything(change, duplicateId, childId);
  await tx.child.delete({ where: { id: duplicateId } });
  change.journal({ kind: 'children_merged', childId, duplicateId });
}

/** Afterwards the guardians of both see what either entry's did, but for each other's home messages. */
export function mergeChildren(
  ctx: Context,
  teacher: Member,
  childId: string,
  duplicateId: string,
): Promise<void> {
  const { classId } = teacher;
  return write(ctx, teacher, async (change) => {
    const { tx } = change;
    await enterClass(change, teacher, { lock: 'exclusive' });
    found(await tx.child.findUnique({ where: { id: childId, classId, removedAt: null } }));
    const duplicate = await tx.child.findUnique({ where: { id: duplicateId, classId, removedAt: null } });
    if (!duplicate || duplicateId === childId) throw invalidField('duplicateId');

    const both = { in: [childId, duplicateId] };
    const userIds = (await tx.guardian.findMany({ where: { childId: both } })).map(({ userId }) => userId);
    const removedFromOne = await tx.formerGuardian.count({
      where: { childId: both, userId: { in: userIds }, removedByTeacher: true },
    });
    if (removedFromOne) throw new AppError('merge_restores_guardian');

    await absorbChild(change, { childId, duplicateId });
    await tx.formerGuardian.deleteMany({ where: { childId, userId: { in: userIds } } });
    await refreshClass(change, classId, userIds);
  });
}
