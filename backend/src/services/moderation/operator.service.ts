import { id as idSchema } from '@school-family/contract';
import { OperatorError } from '../../config/operator-error.ts';
import type { Context } from '../../context.ts';
import type { Prisma } from '../../db/generated/client.ts';
import { endSessions } from '../auth/session.service.ts';
import { hold, transact, type Change } from '../change.ts';
import { revokeInvitation } from '../invitations/revoke.ts';
import { hideComment } from '../posts/comment.service.ts';
import { hidePost } from '../posts/publish.service.ts';
import { cancelUnattendedDoses } from '../requests/cancel.ts';
import { archiveClass } from '../roster/removal.ts';

const withSubject = {
  class: true,
  comment: true,
  author: true,
  reporter: true,
  post: { include: { media: { select: { id: true } } } },
} as const;
export type OpenReport = Prisma.ReportGetPayload<{ include: typeof withSubject }>;

/** Oldest first. One that waits for teachers is left out once they have deleted its comment. */
export function listOpenReports(ctx: Context): Promise<OpenReport[]> {
  return ctx.prisma.report.findMany({
    where: { OR: [{ forOperator: true }, { comment: { deletedAt: null } }] },
    include: withSubject,
    orderBy: { createdAt: 'asc' },
  });
}

/** With `takeDown` it also deletes the reported post or comment, or archives the reported class. */
export function settleReport(ctx: Context, id: string, takeDown: boolean): Promise<void> {
  return transact(ctx, async (change) => {
    const report = idSchema.safeParse(id).success && (await change.tx.report.findUnique({ where: { id } }));
    if (!report) throw new OperatorError('No open report has this id. `school-family reports` lists them.');
    await change.tx.report.delete({ where: { id } });
    if (!takeDown) return;
    const { subject, classId, postId, commentId } = report;
    if (subject === 'comment' && commentId) await hideComment(change, commentId);
    if (subject === 'post' && postId) await hidePost(change, postId);
    if (subject === 'class') await archiveClass(change, classId);
  });
}

/**
 * Suspending ends the account's sign-ins, and cancels the doses that no other teacher could give. It also revokes its
 * pending invitations, which takes children with no other invitation or guardian off the roster. Lifting undoes none of that.
 */
export async function setSuspension(
  change: Change,
  { userId, suspended }: { userId: string; suspended: boolean },
): Promise<void> {
  const { tx, now } = change;
  await hold(change, userId);
  await tx.user.updateMany({ where: { id: userId }, data: { suspendedAt: suspended ? now : null } });
  change.journal({ kind: 'suspension_set', userId, suspended });
  if (!suspended) return;
  await endSessions(change, userId);
  const taught = await tx.membership.findMany({
    where: { userId, role: 'teacher' },
    orderBy: { classId: 'asc' },
  });
  for (const { classId } of taught) {
    await hold(change, classId);
    await cancelUnattendedDoses(change, classId);
  }
  for (const { id } of await tx.invitation.findMany({ where: { invitedBy: userId, state: 'pending' } }))
    await revokeInvitation(change, id);
}

/** The names of the open classes in which this person is a teacher and no teacher can sign in. */
export async function unattendedClasses(ctx: Context, userId: string): Promise<string[]> {
  const classes = await ctx.prisma.class.findMany({
    where: {
      archived: false,
      memberships: {
        some: { userId, role: 'teacher' },
        none: { role: 'teacher', user: { suspendedAt: null } },
      },
    },
  });
  return classes.map(({ name }) => name);
}
