import type { Membership, SchoolClass } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { AppError, found } from '../../lib/app-error.ts';
import type { Member } from '../access/callers.ts';
import type { Change } from '../change.ts';
import { getClass } from '../class.service.ts';
import { enterClass, write } from '../write.ts';
import { archiveClass, removeChild, removeMember, unlinkGuardian } from './removal.ts';

export async function listMemberships(ctx: Context, { classId }: Member): Promise<Membership[]> {
  const rows = await ctx.prisma.membership.findMany({
    where: { classId },
    include: { user: { select: { displayName: true, phone: true } } },
    orderBy: [{ joinedAt: 'asc' }, { id: 'asc' }],
  });
  return rows.map(({ id, userId, role, joinedAt, consentAt, user }) => ({
    id,
    classId,
    userId,
    role,
    joinedAt: joinedAt.toISOString(),
    consentAt: consentAt?.toISOString() ?? null,
    ...user,
  }));
}

/** Removing and leaving work in an archived class too. */
function removing(ctx: Context, member: Member, work: (change: Change) => Promise<void>): Promise<void> {
  return write(ctx, member, async (change) => {
    await enterClass(change, member, { lock: 'exclusive', evenIfArchived: true });
    await work(change);
  });
}

export function endMembership(ctx: Context, member: Member, membershipId: string): Promise<void> {
  const { classId, userId, role } = member;
  return removing(ctx, member, async (change) => {
    const target = await change.tx.membership.findUnique({ where: { id: membershipId, classId } });
    if (target?.userId !== userId) {
      if (role !== 'teacher') throw new AppError('forbidden');
      return removeMember(change, found(target).id, 'removed');
    }
    const needsThem = await change.tx.class.count({
      where: {
        id: classId,
        archived: false,
        memberships: { none: { role: 'teacher', userId: { not: userId } } },
      },
    });
    if (needsThem) throw new AppError('last_teacher');
    await removeMember(change, membershipId, 'left');
  });
}

export function removeGuardian(
  ctx: Context,
  teacher: Member,
  childId: string,
  userId: string,
): Promise<void> {
  return removing(ctx, teacher, async (change) => {
    found(await change.tx.guardian.findFirst({ where: { classId: teacher.classId, childId, userId } }));
    await unlinkGuardian(change, { childId, userId });
  });
}

export function removeFamily(ctx: Context, teacher: Member, childId: string): Promise<void> {
  return removing(ctx, teacher, async (change) => {
    found(await change.tx.child.findUnique({ where: { id: childId, classId: teacher.classId } }));
    await removeChild(change, childId);
  });
}

export async function archive(ctx: Context, teacher: Member): Promise<SchoolClass> {
  await removing(ctx, teacher, (change) => archiveClass(change, teacher.classId, teacher.userId));
  return getClass(ctx, teacher, teacher.classId);
}
