import { isDeepStrictEqual } from 'node:util';
import type { api, BodyOf, SlipDraft } from '@school-family/contract';
import type { Context } from '../../context.ts';
import type { Post, Prisma } from '../../db/generated/client.ts';
import { AppError, invalidField } from '../../lib/app-error.ts';
import type { PostViewer } from '../access/callers.ts';
import { userIdsOf, viewersOfPost } from '../access/recipients.ts';
import { hold, type Change, type LockMode } from '../change.ts';
import { journalEdit } from '../operations/journal/edits.ts';
import { enterClass, write } from '../write.ts';

/** Answers hold it shared, so none is checked against questions that are being replaced. */
export function holdSlip(change: Change, postId: string, mode: LockMode): Promise<void> {
  return hold(change, `slip ${postId}`, mode);
}

/** Journalled, so that a restore cannot bring back a consent that was since changed. */
export async function dropAnswers(change: Change, where: Prisma.SlipAnswerWhereInput): Promise<number> {
  const answerIds = (await change.tx.slipAnswer.findMany({ where, select: { id: true } })).map(
    ({ id }) => id,
  );
  if (answerIds.length === 0) return 0;
  await change.tx.slipAnswer.deleteMany({ where });
  change.journal({ kind: 'answers_dropped', answerIds });
  return answerIds.length;
}

export interface SlipChange {
  changed: boolean;
  /** Whether families have something new to answer: a slip was added, or their answers were to other questions. */
  askAgain: boolean;
}

/** Gives a new or edited post its slip, or with null takes it off. `post.version` is the one after the edit. */
export async function saveSlip(
  change: Change,
  post: Pick<Post, 'id' | 'classId' | 'version' | 'publishAt'>,
  draft: SlipDraft | null,
): Promise<SlipChange> {
  const { tx, now } = change;
  const where = { postId: post.id };
  await holdSlip(change, post.id, 'exclusive');
  const slip = await tx.slip.findUnique({ where });
  if (!draft) {
    await dropAnswers(change, where);
    await tx.slip.deleteMany({ where });
    return { changed: !!slip, askAgain: false };
  }

  const { questions, dueAt: deadline = slip?.dueAt } = draft;
  const dueAt = deadline ? new Date(deadline) : null;
  const asksAnew = !isDeepStrictEqual(slip?.questions, questions);
  // Nobody could answer. An earlier deadline for questions that families already have simply ends the slip.
  if (dueAt && dueAt <= (post.publishAt ?? now) && (asksAnew || post.publishAt))
    throw invalidField('slip.dueAt', 'deadline_too_early');
  if (!asksAnew) {
    await tx.slip.update({ where, data: { dueAt } });
    return { changed: dueAt?.getTime() !== slip?.dueAt?.getTime(), askAgain: false };
  }

  const dropped = await dropAnswers(change, where);
  const asked = { questions, dueAt, closed: false, version: post.version };
  await tx.slip.upsert({ where, create: { ...where, classId: post.classId, ...asked }, update: asked });
  return { changed: true, askAgain: !slip || dropped > 0 };
}

export function updateSlip(
  ctx: Context,
  teacher: PostViewer,
  data: BodyOf<typeof api.updateSlip>,
): Promise<void> {
  const { postId, classId } = teacher;
  return write(ctx, teacher, async (change) => {
    const { tx } = change;
    await enterClass(change, teacher);
    await holdSlip(change, postId, 'exclusive');
    if ((await tx.slip.count({ where: { postId } })) === 0) throw new AppError('not_found');
    await tx.slip.update({ where: { postId }, data });
    await journalEdit(change, 'Post', postId);
    change.emit(userIdsOf(await viewersOfPost(tx, postId)), {
      type: 'post_updated',
      classId,
      targetId: postId,
    });
  });
}
