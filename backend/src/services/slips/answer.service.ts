import { isDeepStrictEqual } from 'node:util';
import {
  blankValue,
  isSlipOpen,
  valueProblem,
  type AnswerValue,
  type api,
  type BodyOf,
  type ChildAnswer,
  type Question,
} from '@school-family/contract';
import type { Context } from '../../context.ts';
import type { Post, Slip } from '../../db/generated/client.ts';
import { AppError, found, invalidField } from '../../lib/app-error.ts';
import { groupBy } from '../../lib/group.ts';
import type { PostViewer } from '../access/callers.ts';
import { membersOfClass } from '../access/recipients.ts';
import { hold, type Change } from '../change.ts';
import { notify } from '../notify.ts';
import { markPostRead } from '../posts/reads.service.ts';
import { kilobytesOf } from '../write-allowance.ts';
import { enterClass, write } from '../write.ts';
import { dropAnswers, holdSlip } from './slip.service.ts';
import { answerOfChild } from './tally.service.ts';

type Answer = BodyOf<typeof api.answerSlip>;

/** One value for each question, in the one form in which equal choices compare as equal. */
function checkedValues(questions: Question[], given: Answer['values']): AnswerValue[] {
  if (given.length > questions.length) throw invalidField('values', `too_many:${questions.length}`);
  return questions.map((question, place) => {
    const raw = given[place]?.length ? given[place] : blankValue(question);
    const value = typeof raw === 'string' ? raw : [...new Set(raw)].sort((a, b) => a - b);
    const problem = valueProblem(question, value);
    if (problem) throw invalidField(`values.${place}`, problem);
    return value;
  });
}

function choicesOf({ values }: ChildAnswer): string {
  return JSON.stringify(values?.filter(Array.isArray));
}

/** Changes one child's answers under their lock, and tells the teachers and that child's guardians. */
function changeAnswers(
  ctx: Context,
  viewer: PostViewer,
  childId: string,
  work: (change: Change, slip: Slip & { post: Post }) => Promise<unknown>,
): Promise<ChildAnswer> {
  const { postId, classId, userId } = viewer;
  return write(ctx, viewer, async (change) => {
    const { tx } = change;
    await enterClass(change, viewer);
    await holdSlip(change, postId, 'shared');
    await hold(change, `answer ${postId} ${childId}`);
    const slip = found(await tx.slip.findUnique({ where: { postId }, include: { post: true } }));
    const before = await answerOfChild(tx, viewer, childId);
    const earlier = await tx.slipAnswer.findMany({ where: { postId, childId }, select: { id: true } });
    await work(change, slip);
    const answer = await answerOfChild(tx, viewer, childId);
    // An older backup holds these without the answer that overturned them, so a restore has the family asked again.
    if (before.values && choicesOf(before) !== choicesOf(answer))
      change.journal({ kind: 'answers_dropped', answerIds: earlier.map(({ id }) => id) });

    const guardians = await tx.guardian.findMany({ where: { childId } });
    const told = [
      ...guardians.map((guardian) => guardian.userId),
      ...(await membersOfClass(tx, classId, 'teacher')),
    ];
    change.emit(told, { type: 'slip_updated', classId, targetId: postId });
    if (answer.disputed && !before.disputed)
      await notify(change, told, {
        kind: 'slip_disputed',
        targetId: postId,
        postId,
        classId,
        actorId: userId,
      });
    return answer;
  });
}

async function saveOwnAnswer(
  change: Change,
  parent: PostViewer,
  childId: string,
  values: AnswerValue[],
): Promise<void> {
  const { tx, now } = change;
  const ofChild = { postId: parent.postId, childId };
  const own = { ...ofChild, guardianId: parent.userId };
  const earlier = await tx.slipAnswer.findFirst({ where: { ...own, overruled: false } });
  if (isDeepStrictEqual(earlier?.values, values)) return;
  await dropAnswers(change, own);
  await tx.slipAnswer.create({ data: { ...own, values, answeredAt: now } });

  const isRecorded = (await tx.slipAnswer.count({ where: { ...ofChild, guardianId: null } })) > 0;
  if (!isRecorded) return;
  const { disputed, given } = await answerOfChild(tx, parent, childId);
  const agreesWithRecord = !disputed && given.some(({ byTeacher }) => byTeacher);
  if (!agreesWithRecord) await tx.slipAnswer.updateMany({ where: own, data: { contests: true } });
}

async function recordAnswer(
  change: Change,
  { postId, userId }: PostViewer,
  childId: string,
  values: AnswerValue[],
): Promise<void> {
  const { tx, now } = change;
  await dropAnswers(change, { postId, childId, guardianId: null });
  await tx.slipAnswer.updateMany({ where: { postId, childId }, data: { overruled: true, contests: false } });
  await tx.slipAnswer.create({ data: { postId, childId, recordedBy: userId, values, answeredAt: now } });
}

export async function answerSlip(
  ctx: Context,
  viewer: PostViewer,
  childId: string,
  { values, version }: Answer,
): Promise<ChildAnswer> {
  const isParent = viewer.role === 'parent';
  const answer = await changeAnswers(ctx, viewer, childId, async (change, slip) => {
    if (isParent && !isSlipOpen(slip, change.now)) throw new AppError('slip_closed');
    if ((version ?? slip.post.version) < Math.max(slip.version, slip.post.rereadVersion))
      throw new AppError('slip_changed');
    await change.charge(kilobytesOf(values));
    const save = isParent ? saveOwnAnswer : recordAnswer;
    await save(change, viewer, childId, checkedValues(slip.questions as Question[], values));
  });
  if (isParent) await markPostRead(ctx, viewer, version);
  return answer;
}

export function removeRecordedAnswer(
  ctx: Context,
  teacher: PostViewer,
  childId: string,
): Promise<ChildAnswer> {
  return changeAnswers(ctx, teacher, childId, (change) =>
    dropAnswers(change, { postId: teacher.postId, childId, guardianId: null }),
  );
}

/** The later choices, the earlier ones where those are blank, and both texts. */
function mergedValues(earlier: AnswerValue[], later: AnswerValue[]): AnswerValue[] {
  return later.map((value, place) => {
    const other = earlier[place] ?? value;
    if (typeof value === 'string') return [...new Set([other, value])].filter(Boolean).join('\n');
    return value.length > 0 ? value : other;
  });
}

/**
 * For merging two entries of one child. A guardian who answered for both is left with one answer. Teachers' records
 * all stay, so two that differ show as a dispute.
 */
export async function moveAnswers({ tx }: Change, fromChildId: string, childId: string): Promise<void> {
  const answers = await tx.slipAnswer.findMany({
    where: { childId: { in: [fromChildId, childId] }, guardianId: { not: null } },
    orderBy: { answeredAt: 'asc' },
  });
  for (const [earlier, later] of groupBy(
    answers,
    ({ postId, guardianId }) => `${postId} ${guardianId}`,
  ).values()) {
    if (!earlier || !later) continue;
    const values = mergedValues(earlier.values as AnswerValue[], later.values as AnswerValue[]);
    await tx.slipAnswer.delete({ where: { id: earlier.id } });
    await tx.slipAnswer.update({ where: { id: later.id }, data: { values } });
  }
  await tx.slipAnswer.updateMany({ where: { childId: fromChildId }, data: { childId } });
}
