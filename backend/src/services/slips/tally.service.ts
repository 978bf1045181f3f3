import {
  valueText,
  type AnswerValue,
  type api,
  type ChildAnswer,
  type GivenAnswer,
  type Question,
  type ReplyOf,
  type Role,
} from '@school-family/contract';
import type { Context } from '../../context.ts';
import { bool, json, orNull, text, time, uuid } from '../../db/columns.ts';
import { iso, sql, type Connection, type RowOf } from '../../db/sql.ts';
import { found } from '../../lib/app-error.ts';
import type { PostViewer } from '../access/callers.ts';
import { canSeePost, isGuardianOf, isInAudience } from '../access/visibility.ts';
import { ownLinks, titleAsSeen } from '../export/former-access.ts';
import { childNameFor, hasJoined } from '../roster/child-name.ts';
import { answersOf, isDisputed } from './conditions.ts';

const byName = new Intl.Collator('ko', { numeric: true });

function givenAnswer(answer: string, viewerId: string): string {
  const authorId = `coalesce(${answer}."guardianId", ${answer}."recordedBy")`;
  return `json_build_object('values', ${answer}."values", 'answeredAt', ${iso(`${answer}."answeredAt"`)},
    'answeredBy', (SELECT "displayName" FROM "User" WHERE id = ${authorId}),
    'byTeacher', ${answer}."guardianId" IS NULL, 'own', ${authorId} IS NOT DISTINCT FROM ${viewerId})`;
}

const childColumns = {
  childId: uuid,
  name: text,
  joined: bool,
  disputed: bool,
  given: json<[answer: GivenAnswer, inForce: boolean][]>(),
};

function childrenSeenBy($: { postId: string; userId: string }): string {
  return `
    SELECT k.id AS "childId", ${childNameFor('m.role', 'k')} AS name, ${hasJoined('k')} AS joined,
      answers.count > 1 AND ${isDisputed('k', 'p')} AS disputed, coalesce(answers.given, '[]') AS given
    FROM "Post" p
    JOIN "Membership" m ON m."userId" = ${$.userId} AND ${canSeePost('m', 'p')}
    JOIN "Child" k ON ${isInAudience('k', 'p')} AND (m.role = 'teacher' OR ${isGuardianOf('m', 'k.id')}),
    LATERAL (
      SELECT count(*), json_agg(json_build_array(${givenAnswer('a', $.userId)}, a."inForce") ORDER BY a."answeredAt") AS given
      FROM ${answersOf('k', 'p')} a) answers
    WHERE p.id = ${$.postId}`;
}

const allChildren = sql({ takes: { postId: uuid, userId: uuid }, gives: childColumns, text: childrenSeenBy });
const oneChild = sql({
  takes: { postId: uuid, userId: uuid, childId: uuid },
  gives: childColumns,
  text: ($) => `${childrenSeenBy($)} AND k.id = ${$.childId}`,
});

/** A text may hold an address or a number, so a parent reads only those that they wrote. */
function asSeenBy(role: Role, answer: GivenAnswer): GivenAnswer {
  if (role === 'teacher' || answer.own) return answer;
  return { ...answer, values: answer.values.map((value) => (typeof value === 'string' ? '' : value)) };
}

/** What is left of an answer whose choices were overruled: a note about an allergy still has to reach the teacher. */
function textsOf(answer: GivenAnswer): GivenAnswer[] {
  const values = answer.values.map((value) => (typeof value === 'string' ? value : []));
  return values.some(({ length }) => length > 0) ? [{ ...answer, values }] : [];
}

/** For each question, the latest value that is not blank. */
function combined([first, ...later]: GivenAnswer[]): AnswerValue[] | null {
  const latest = (value: AnswerValue, place: number): AnswerValue =>
    later.map(({ values }) => values[place]).findLast((other) => other?.length) ?? value;
  return first?.values.map(latest) ?? null;
}

function present(role: Role, row: RowOf<typeof allChildren>): ChildAnswer {
  const given = row.given.flatMap(([answer, inForce]) => {
    const seen = asSeenBy(role, answer);
    return inForce ? seen : textsOf(seen);
  });
  return { ...row, given, values: row.disputed ? null : combined(given) };
}

/** Refuses a child that the notice is not for, or that is not the parent's own. */
export async function answerOfChild(
  on: Connection,
  viewer: PostViewer,
  childId: string,
): Promise<ChildAnswer> {
  const [row] = await oneChild(on, { ...viewer, childId });
  return present(viewer.role, found(row));
}

export async function listAnswers(
  ctx: Context,
  viewer: PostViewer,
): Promise<ReplyOf<typeof api.listAnswers>> {
  const [slip, rows] = await Promise.all([
    ctx.prisma.slip.findUnique({ where: { postId: viewer.postId } }),
    allChildren(ctx.pool, viewer),
  ]);
  return {
    questions: found(slip).questions as Question[],
    children: rows.map((row) => present(viewer.role, row)).sort((a, b) => byName.compare(a.name, b.name)),
  };
}

const familyAnswers = sql({
  takes: { userId: uuid, now: time },
  gives: {
    postId: uuid,
    classId: uuid,
    childId: uuid,
    title: orNull(text),
    questions: json<Question[]>(),
    answer: json<GivenAnswer>(),
  },
  text: ($) => `
    SELECT a."postId", p."classId", a."childId", ${titleAsSeen($, 'p', 'a."childId"', 'a."answeredAt"')} AS title,
      s.questions::json, ${givenAnswer('a', $.userId)} AS answer
    FROM "SlipAnswer" a JOIN "Slip" s USING ("postId") JOIN "Post" p ON p.id = a."postId" AND p."deletedAt" IS NULL
    WHERE a.id IN (
      SELECT id FROM "SlipAnswer" WHERE "guardianId" = ${$.userId}
      UNION
      SELECT shared.id FROM ${ownLinks($)} tie JOIN "Child" k ON k.id = tie."childId"
      JOIN "Slip" asked ON asked."classId" = k."classId" JOIN "Post" notice ON notice.id = asked."postId",
      LATERAL ${answersOf('k', 'notice')} shared WHERE shared."inForce" AND shared."answeredAt" <= tie."endedAt")
    ORDER BY a."answeredAt"`,
});

export interface FamilyAnswer extends Omit<GivenAnswer, 'values'> {
  postId: string;
  classId: string;
  childId: string;
  title: string | null;
  lines: { prompt: string; answer: string }[];
}

/** For a person's download: every answer that they gave, and those of others that they can see for their children. */
export async function answersOfFamily(ctx: Context, userId: string): Promise<FamilyAnswer[]> {
  const rows = await familyAnswers(ctx.pool, { userId, now: ctx.clock.now() });
  return rows.map(({ questions, answer, ...about }) => {
    const { values, ...author } = asSeenBy('parent', answer);
    const lines = questions.map((question, place) => ({
      prompt: question.prompt,
      answer: valueText(question, values[place]),
    }));
    return { ...about, ...author, lines };
  });
}
