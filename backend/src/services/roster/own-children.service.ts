import { foldName, invitationRules, sameName, type OwnChild } from '@school-family/contract';
import type { Context } from '../../context.ts';
import type { Child } from '../../db/generated/client.ts';
import { AppError, found } from '../../lib/app-error.ts';
import type { Caller, Member } from '../access/callers.ts';
import { hold, type Change } from '../change.ts';
import { admit, lookalikeOf } from '../invitations/admit.ts';
import { invitationNamed } from '../invitations/name-check.ts';
import { pendingIn } from '../invitations/pending.service.ts';
import { turnAwayIfRemoved } from '../invitations/turn-away.ts';
import { journalEdit } from '../operations/journal/edits.ts';
import { enterClass, write, writeOnce } from '../write.ts';
import { listedName, nameFor } from './child-name.ts';
import { refreshClass } from './refresh.ts';
import { settleRoster } from './settle.ts';

export async function listOwnChildren(ctx: Context, { userId }: Caller): Promise<OwnChild[]> {
  const children = await ctx.prisma.child.findMany({
    where: { guardians: { some: { userId } } },
    include: { class: true, guardians: { orderBy: [{ createdAt: 'asc' }, { userId: 'asc' }], take: 1 } },
    orderBy: [{ class: { archived: 'asc' } }, { class: { createdAt: 'desc' } }, { createdAt: 'asc' }],
  });
  return children.map((child) => ({
    id: child.id,
    classId: child.classId,
    name: nameFor('parent', child),
    parentUserId: child.guardians[0]?.userId ?? null,
    className: child.class.name,
    archived: child.class.archived,
  }));
}

async function getOwnChild(ctx: Context, caller: Caller, childId: string): Promise<OwnChild> {
  return found((await listOwnChildren(ctx, caller)).find(({ id }) => id === childId));
}

function childrenIn({ tx }: Change, classId: string, userId: string): Promise<Child[]> {
  return tx.child.findMany({ where: { classId, guardians: { some: { userId } } } });
}

function refuseNamesake(siblings: Child[], name: string): void {
  if (siblings.some((sibling) => foldName(nameFor('parent', sibling)) === foldName(name)))
    throw new AppError('child_exists');
}

/** Teachers go on seeing the roster's name. */
export async function renameChild(
  ctx: Context,
  caller: Caller,
  childId: string,
  name: string,
): Promise<OwnChild> {
  const { classId } = await getOwnChild(ctx, caller, childId);
  await write(ctx, caller, async (change) => {
    await hold(change, classId);
    const own = await childrenIn(change, classId, caller.userId);
    found(own.find(({ id }) => id === childId));
    refuseNamesake(
      own.filter(({ id }) => id !== childId),
      name,
    );
    const { guardians } = await change.tx.child.update({
      where: { id: childId },
      data: { homeName: name },
      include: { guardians: true },
    });
    await journalEdit(change, 'Child', childId);
    await refreshClass(
      change,
      classId,
      guardians.map(({ userId }) => userId),
    );
  });
  return getOwnChild(ctx, caller, childId);
}

/**
 * A sibling for whom the caller has an invitation is joined by it. Any other is a new entry, and the caller's alone:
 * if a listed child has that name, the roster asks the teacher whether the two are one.
 */
export async function addSibling(ctx: Context, parent: Member, name: string): Promise<OwnChild> {
  const { classId, userId } = parent;
  const childId = await writeOnce(ctx, parent, async (change) => {
    const { tx, now: createdAt } = change;
    await enterClass(change, parent, { lock: 'exclusive' });
    const own = await childrenIn(change, classId, userId);
    refuseNamesake(own, name);
    const pending = await pendingIn(change, parent, classId);
    const invitation = invitationNamed(name, pending, createdAt);
    if (invitation?.childId && !(await turnAwayIfRemoved(change, userId, pending))) {
      await admit(change, userId, invitation, name);
      return invitation.childId;
    }

    if (own.some((child) => sameName(listedName(child) ?? '', name))) throw new AppError('child_exists');
    if (own.length >= invitationRules.childrenPerGuardian) throw new AppError('too_many_children');
    await change.charge(1);
    const maybeSameAs = await lookalikeOf(change, classId, name);
    const guardians = { create: { classId, userId, createdAt } };
    const { id } = await tx.child.create({
      data: { classId, name, homeName: name, maybeSameAs, createdAt, guardians },
    });
    await settleRoster(change, classId, [userId]);
    return id;
  });
  return getOwnChild(ctx, parent, childId);
}
