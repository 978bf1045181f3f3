import type { BlockedTeacher, PendingInvitation } from '@school-family/contract';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/database.ts';
import type { Invitation, Prisma } from '../../db/generated/client.ts';
import { AppError, found } from '../../lib/app-error.ts';
import type { Caller } from '../access/callers.ts';
import { hold, type Change } from '../change.ts';
import { settleRoster } from '../roster/settle.ts';
import { write } from '../write.ts';
import { tellInvitees } from './announce.ts';
import { pendingAt, presentShared, stateAt } from './state.ts';

type Invitee = Pick<Caller, 'userId'>;

async function numberOf(db: Transaction, { userId }: Invitee): Promise<string> {
  return found((await db.user.findUnique({ where: { id: userId }, select: { phone: true } }))?.phone);
}

/** The invitations that the caller can join now. */
export async function openTo(
  db: Transaction,
  caller: Invitee,
  now: Date,
): Promise<Prisma.InvitationWhereInput> {
  return {
    phone: await numberOf(db, caller),
    ...pendingAt(now),
    OR: [{ invitedBy: null }, { inviter: { blocksReceived: { none: { userId: caller.userId } } } }],
  };
}

/** The invitations to one class that a person can join now, oldest first. */
export async function pendingIn(
  { tx, now }: Change,
  invitee: Invitee,
  classId: string,
): Promise<Invitation[]> {
  return tx.invitation.findMany({
    where: { classId, ...(await openTo(tx, invitee, now)) },
    orderBy: [{ createdAt: 'asc' }, { id: 'asc' }],
  });
}

/** One of the invitations to the caller's number, in any state, read with its class held exclusively. */
export async function enterInvitation(change: Change, caller: Caller, id: string): Promise<Invitation> {
  const where = { id, phone: await numberOf(change.tx, caller) };
  await hold(change, found(await change.tx.invitation.findUnique({ where })).classId);
  return found(await change.tx.invitation.findUnique({ where }));
}

export async function listPending(ctx: Context, caller: Caller): Promise<PendingInvitation[]> {
  const now = ctx.clock.now();
  const rows = await ctx.prisma.invitation.findMany({
    where: await openTo(ctx.prisma, caller, now),
    include: { class: true, inviter: { select: { displayName: true } } },
    orderBy: [{ createdAt: 'desc' }, { id: 'asc' }],
  });
  return rows.map((row) => ({
    ...presentShared(row, now),
    phone: row.phone,
    className: row.class.name,
    institutionName: row.class.institutionName,
    teacherName: row.inviter?.displayName || null,
    checksName: row.childName !== null,
  }));
}

export function decline(ctx: Context, caller: Caller, id: string, blocks = false): Promise<void> {
  return write(ctx, caller, async (change) => {
    const { tx, now } = change;
    const invitation = await enterInvitation(change, caller, id);
    const state = stateAt(invitation, now);
    if (state !== 'pending' && state !== 'declined') throw new AppError('invitation_ended');

    const { phone, listedPhone } = invitation;
    const teacherId = blocks ? invitation.invitedBy : null;
    const where = { phone, ...pendingAt(now), ...(teacherId ? { invitedBy: teacherId } : { id }) };
    if (teacherId) {
      const block = { userId: caller.userId, teacherId, silent: phone !== listedPhone };
      await tx.invitationBlock.createMany({ data: { ...block, createdAt: now }, skipDuplicates: true });
      change.journal({ kind: 'teacher_blocked', ...block, invitationId: id });
    }
    const classIds = new Set((await tx.invitation.findMany({ where })).map(({ classId }) => classId));
    for (const classId of classIds) await hold(change, classId);
    const declined = await tx.invitation.updateManyAndReturn({
      where,
      data: { state: 'declined', endedAt: now },
    });
    for (const one of declined) change.journal({ kind: 'invitation_declined', invitationId: one.id });
    change.emit([caller.userId], { type: 'invitation', classId: invitation.classId, targetId: id });
    for (const classId of classIds) await settleRoster(change, classId);
  });
}

export async function listBlocked(ctx: Context, { userId }: Caller): Promise<BlockedTeacher[]> {
  const blocks = await ctx.prisma.invitationBlock.findMany({
    where: { userId, teacher: { deletionRequestedAt: null } },
    include: { teacher: { select: { displayName: true } } },
    orderBy: { createdAt: 'desc' },
  });
  return blocks.map(({ teacherId, teacher }) => ({ teacherId, teacherName: teacher.displayName }));
}

export function unblock(ctx: Context, caller: Caller, teacherId: string): Promise<void> {
  return write(ctx, caller, async (change) => {
    const { tx, now } = change;
    const { count } = await tx.invitationBlock.deleteMany({ where: { userId: caller.userId, teacherId } });
    if (count === 0) throw new AppError('not_found');
    change.journal({ kind: 'teacher_unblocked', userId: caller.userId, teacherId });
    await tellInvitees(change, await tx.invitation.findMany({ where: await openTo(tx, caller, now) }));
  });
}
