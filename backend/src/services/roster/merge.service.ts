import type { Context } from '../../context.ts';
import { AppError, found, invalidField } from '../../lib/app-error.ts';
import type { Member } from '../access/callers.ts';
import type { Change } from '../change.ts';
import { tellTeachers } from '../invitations/announce.ts';
import { knownNames } from '../invitations/state.ts';
import { moveAnswers } from '../slips/answer.service.ts';
import { enterClass, write } from '../write.ts';
import { listedName } from './child-name.ts';
import { settleRoster, UNLISTED } from './settle.ts';

/** Every table that points at a child is here: what was left behind would be deleted with the duplicate. */
async function moveEverything(change: Change, from: string, childId: string): Promise<void> {
  const { tx } = change;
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
  await tx.invitation.updateMany({ where, data: { childId } });
  await tx.child.updateMany({
    where: { maybeSameAs: from, id: { not: childId } },
    data: { maybeSameAs: childId },
  });
  await moveAnswers(change, from, childId);
}

interface Merger {
  childId: string;
  duplicateId: string;
}

/** Journalled, since a later removal or erasure names only the child that was kept. */
export async function absorbChild(change: Change, { childId, duplicateId }: Merger): Promise<void> {
  const { tx } = change;
  const duplicate = await tx.child.findUnique({ where: { id: duplicateId } });
  if (!duplicate) return;
  // After a restore, the entry that was kept may be missing.
  const kept = await tx.child.upsert({
    where: { id: childId },
    create: { ...duplicate, id: childId },
    update: {},
  });
  await moveEverything(change, duplicateId, childId);
  await tx.child.delete({ where: { id: duplicateId } });

  const [name, ...formerNames] = new Set(
    [kept, duplicate].flatMap((child) => knownNames(listedName(child), ...child.formerNames)),
  );
  await tx.child.update({
    where: { id: childId },
    data: { name, tag: null, unnamed: !name, formerNames, homeName: kept.homeName ?? duplicate.homeName },
  });
  change.journal({ kind: 'children_merged', childId, duplicateId });
  const guardians = await tx.guardian.findMany({ where: { childId } });
  const userIds = guardians.map(({ userId }) => userId);
  await tx.formerGuardian.deleteMany({ where: { childId, userId: { in: userIds } } });
  await settleRoster(change, kept.classId, userIds);
}

/**
 * After an invitation has moved to another entry: if nobody ever joined the one that it left, and no number remains
 * there, the two were one child. Says whether they were.
 */
export async function absorbIfEmpty(change: Change, merger: Merger): Promise<boolean> {
  const isEmpty = (await change.tx.child.count({ where: { id: merger.duplicateId, ...UNLISTED } })) > 0;
  if (isEmpty) await absorbChild(change, merger);
  return isEmpty;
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
    found(await tx.child.findUnique({ where: { id: childId, classId } }));
    const duplicate = await tx.child.findUnique({ where: { id: duplicateId, classId, removedAt: null } });
    if (!duplicate || duplicateId === childId) throw invalidField('duplicateId');

    const both = { in: [childId, duplicateId] };
    const userIds = (await tx.guardian.findMany({ where: { childId: both } })).map(({ userId }) => userId);
    const removals = await tx.formerGuardian.count({
      where: {
        childId: both,
        userId: { in: userIds },
        removedByTeacher: true,
        user: { joinedInvitations: { none: { childId: both, state: 'joined', invitedBack: true } } },
      },
    });
    if (removals > 0) throw new AppError('merge_restores_guardian');
    await absorbChild(change, { childId, duplicateId });
  });
}

/** The teacher's "no" to the roster's question whether an entry is the same child as another. */
export function keepApart(ctx: Context, teacher: Member, childId: string): Promise<void> {
  const { classId } = teacher;
  return write(ctx, teacher, async (change) => {
    await enterClass(change, teacher, { lock: 'exclusive' });
    const { count } = await change.tx.child.updateMany({
      where: { id: childId, classId },
      data: { maybeSameAs: null },
    });
    if (count === 0) throw new AppError('not_found');
    await tellTeachers(change, classId);
  });
}
