import type { api, BodyOf, CommentReport, ReportReason, ReportReceipt } from '@school-family/contract';
import type { Context } from '../../context.ts';
import type { Prisma, Report } from '../../db/generated/client.ts';
import { AppError, found } from '../../lib/app-error.ts';
import { DAY } from '../../lib/clock.ts';
import type { Caller, Member, PostViewer } from '../access/callers.ts';
import { membersOfClass } from '../access/recipients.ts';
import { hold } from '../change.ts';
import { openTo } from '../invitations/pending.service.ts';
import { notify } from '../notify.ts';
import { getComment, hideComment } from '../posts/comment.service.ts';
import { spendOrRefuse, type Limit } from '../rate-limit.ts';
import { enterClass, write } from '../write.ts';

const REPORTS_PER_PERSON: Limit = { name: 'report', points: 30, windowMs: DAY };

type Target = Pick<Report, 'subject' | 'classId' | 'authorId' | 'forOperator'> & {
  postId?: string;
  commentId?: string;
};

/** Reporting the same thing again only updates the first report, so a repeat needs no Idempotency-Key. */
async function fileReport(
  ctx: Context,
  caller: Caller,
  target: Target,
  complaint: BodyOf<typeof api.reportClass>,
): Promise<ReportReceipt> {
  const { classId, commentId, forOperator } = target;
  const where = { ...target, reporterId: caller.userId };
  await write(ctx, caller, async (change) => {
    const { tx, now } = change;
    await hold(change, `report ${caller.userId}`);
    if ((await tx.report.updateMany({ where, data: complaint })).count > 0) return;
    await spendOrRefuse(change, REPORTS_PER_PERSON, caller.userId);
    await tx.report.create({ data: { ...where, ...complaint, createdAt: now } });
    if (forOperator) return;
    const teachers = await membersOfClass(tx, classId, 'teacher');
    await notify(change, teachers, { kind: 'report', targetId: classId, classId, commentId });
  });
  if (forOperator) ctx.log.warn({ classId }, 'a report waits for the operator: run school-family reports');
  return { sentTo: forOperator ? 'operator' : 'teachers' };
}

export async function reportPost(
  ctx: Context,
  viewer: PostViewer,
  { commentId, ...complaint }: BodyOf<typeof api.reportPost>,
): Promise<ReportReceipt> {
  const { classId, postId } = viewer;
  const { authorId, byTeacher } = commentId
    ? await getComment(ctx, viewer, commentId)
    : { ...found(await ctx.prisma.post.findUnique({ where: { id: postId } })), byTeacher: true };
  // A teacher can delete a parent's comment unaided, so their report asks for more than that.
  const forOperator = byTeacher || viewer.role === 'teacher';
  const subject = commentId ? 'comment' : 'post';
  return fileReport(ctx, viewer, { subject, classId, postId, commentId, authorId, forOperator }, complaint);
}

/** Someone who is only invited can report too, so that they need not join a class that looks false. */
export async function reportClass(
  ctx: Context,
  caller: Caller,
  classId: string,
  complaint: BodyOf<typeof api.reportClass>,
): Promise<ReportReceipt> {
  const ties = [
    { memberships: { some: { userId: caller.userId } } },
    { invitations: { some: await openTo(ctx.prisma, caller, ctx.clock.now()) } },
  ];
  const { createdBy } = found(await ctx.prisma.class.findUnique({ where: { id: classId, OR: ties } }));
  return fileReport(
    ctx,
    caller,
    { subject: 'class', classId, authorId: createdBy, forOperator: true },
    complaint,
  );
}

function forTeachersOf(classId: string): Prisma.ReportWhereInput {
  return { classId, forOperator: false, comment: { deletedAt: null, post: { deletedAt: null } } };
}

export async function listReports(ctx: Context, teacher: Member): Promise<CommentReport[]> {
  const reports = await ctx.prisma.report.findMany({
    where: forTeachersOf(teacher.classId),
    include: { comment: { include: { author: true } } },
    orderBy: { createdAt: 'asc' },
  });
  return reports.map(({ id, reason, note, createdAt, comment }) => {
    const { postId, body, author } = found(comment);
    return {
      id,
      reason: reason as ReportReason,
      note,
      createdAt: createdAt.toISOString(),
      postId,
      authorName: author.displayName,
      body,
    };
  });
}

export function closeReport(
  ctx: Context,
  teacher: Member,
  id: string,
  deleteComment: boolean,
): Promise<void> {
  return write(ctx, teacher, async (change) => {
    await enterClass(change, teacher, { evenIfArchived: true });
    const open = forTeachersOf(teacher.classId);
    const commentId = (await change.tx.report.findFirst({ where: { ...open, id } }))?.commentId;
    if (!commentId) throw new AppError('not_found');
    await change.tx.report.deleteMany({ where: { ...open, commentId } });
    if (deleteComment) await hideComment(change, commentId);
  });
}
