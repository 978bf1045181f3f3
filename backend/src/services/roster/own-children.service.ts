import { foldName, invitationRules, type OwnChild } from '@school-family/contract';
import type { Context } from '../../context.ts';
import type { Child } from '../../db/generated/client.ts';
import { AppError, found } from '../../lib/app-error.ts';
import type { Caller, Member } from '../access/callers.ts';
import { hold, type Change } from '../change.ts';
import { enterClass, write, writeOnce } from '../write.ts';
import { refreshClass } from './refresh.ts';

export async function listOwnChildren(ctx: Context, { userId }: Caller): Promise<OwnChild[]> {
  const children = await ctx.prisma.child.findMany({
    where: { guardians: { some: { userId } } },
    include: { class: true, guardians: { orderBy: [{ createdAt: 'asc' }, { userId: 'asc' }], take: 1 } },
    orderBy: [{ class: { archived: 'asc' } }, { class: { createdAt: 'desc' } }, { createdAt: 'asc' }],
  });
  return children.map((child) => ({
    id: child.id,
    classId: child.classId,
    name: child.name,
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
  if (siblings.some((sibling) => foldName(sibling.name) === foldName(name)))
    throw new AppError('child_exists');
}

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
      data: { name },
      include: { guardians: true },
    });
    await refreshClass(
      change,
      classId,
      guardians.map(({ userId }) => userId),
    );
  });
  return getOwnChild(ctx, caller, childId);
}

/** The sibling is the caller's alone. A second guardian is linked only by a teacher's invitation. */
export async function addSibling(ctx: Context, parent: Member, name: string): Promise<OwnChild> {
  const { classId, userId } = parent;
  const childId = await writeOnce(ctx, parent, async (change) => {
    await enterClass(change, parent, { lock: 'exclusive' });
    const own = await childrenIn(change, classId, userId);
    refuseNamesake(own, name);
    if (own.length >= invitationRules.childrenPerGuardian) throw new AppError('too_many_children');
    const createdAt = change.now;
    const { id } = await change.tx.child.create({
      data: { classId, name, createdAt, guardians: { create: { classId, userId, createdAt } } },
    });
    await refreshClass(change, classId, [userId]);
    return id;
  });
  return getOwnChild(ctx, parent, childId);
}
