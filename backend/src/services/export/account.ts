// What a download holds about the account itself.

import type { Context } from '../../context.ts';
import type { User } from '../../db/generated/client.ts';
import type { Caller } from '../access/callers.ts';
import type { StoredFile } from './posts.ts';

export type Profile = Omit<User, 'journalKey'>;

export function readProfile(ctx: Context, { userId }: Caller): Promise<Profile> {
  return ctx.prisma.user.findUniqueOrThrow({ where: { id: userId }, omit: { journalKey: true } });
}

/** The profile photo, and uploads that nothing uses yet. */
export function readUploads(ctx: Context, { userId }: Caller): Promise<(StoredFile & { createdAt: Date })[]> {
  return ctx.prisma.media.findMany({
    where: { ownerId: userId, state: 'ready', OR: [{ use: null }, { use: 'avatar' }] },
    select: { id: true, sourceId: true, type: true, mimeType: true, name: true, use: true, createdAt: true },
    orderBy: { createdAt: 'asc' },
  });
}

export type DetailName =
  | 'invitations'
  | 'blockedTeachers'
  | 'blockedCommenters'
  | 'reports'
  | 'formerClasses'
  | 'readPosts'
  | 'notifications'
  | 'signIns';

/** The lists that only data.json holds. */
export async function readDetails(
  { prisma }: Context,
  { id: userId, phone }: Profile,
): Promise<Record<DetailName, object[]>> {
  const where = { userId };
  const row = { id: true, createdAt: true };
  const named = { select: { name: true } };
  const withClassName = <Row extends { class: { name: string } }>({
    class: { name },
    ...rest
  }: Row): object => ({
    ...rest,
    className: name,
  });

  // Without the child's name, which an invitee must know and is never told.
  const invitations = await prisma.invitation.findMany({
    where: { OR: [{ joinedBy: userId }, { phone: phone ?? '' }] },
    select: { ...row, class: named, role: true, state: true, joinedAt: true },
  });
  const reports = await prisma.report.findMany({
    where: { reporterId: userId },
    select: { ...row, class: named, subject: true, reason: true, note: true },
  });
  const blocks = await prisma.invitationBlock.findMany({ where });
  const formerClasses = await prisma.formerGuardian.findMany({ where, include: { class: named } });
  const receipts = await prisma.readReceipt.findMany({ where });
  const signIns = await prisma.session.findMany({ where, include: { device: true } });
  return {
    invitations: invitations.map(withClassName),
    blockedTeachers: blocks.map(({ teacherId, createdAt }) => ({ id: teacherId, createdAt })),
    blockedCommenters: (await prisma.commentBlock.findMany({ where })).map(({ authorId }) => ({
      id: authorId,
    })),
    reports: reports.map(withClassName),
    formerClasses: formerClasses.map((link) => ({
      id: link.id,
      createdAt: link.endedAt,
      className: link.class.name,
    })),
    readPosts: receipts.map(({ postId, readAt }) => ({ id: postId, createdAt: readAt })),
    notifications: await prisma.notification.findMany({
      where,
      select: { ...row, kind: true, targetId: true, readAt: true, textedAt: true },
    }),
    signIns: signIns.map(({ id, createdAt, lastUsedAt, device }) => ({
      id,
      createdAt,
      lastUsedAt,
      platform: device?.platform ?? null,
    })),
  };
}
