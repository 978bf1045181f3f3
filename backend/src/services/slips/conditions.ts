// What a child's answer is, as SQL. The tally, the cards, the first screen and the reminders all use these.
// Each takes the aliases of the rows that it is about.

import type { Role } from '@school-family/contract';
import { iso } from '../../db/sql.ts';
import { isGuardianOf, isInAudience } from '../access/visibility.ts';

/** The child's answers as `given`, without those of a guardian whom a teacher has taken off the child. */
function fromAnswersThatCount(child: string, post: string): string {
  return `FROM "SlipAnswer" given WHERE given."postId" = ${post}.id AND given."childId" = ${child}.id AND NOT EXISTS (
    SELECT FROM "FormerGuardian" former
    WHERE former."childId" = given."childId" AND former."userId" = given."guardianId" AND former.barred
      AND NOT ${isGuardianOf('former', 'former."childId"')})`;
}

/**
 * A subquery of a child's "SlipAnswer" rows, each with whether its choices are `inForce`. A teacher's record takes
 * the place of the guardians' earlier choices, until a guardian chooses against it: then the guardians decide again.
 */
export function answersOf(child: string, post: string): string {
  return `(
    SELECT given.*, CASE WHEN bool_or(contests) OVER () OR every("guardianId" IS NOT NULL) OVER ()
      THEN "guardianId" IS NOT NULL ELSE NOT overruled END AS "inForce"
    ${fromAnswersThatCount(child, post)})`;
}

/** True of a disputed child too. */
function hasAnswered(child: string, post: string): string {
  return `EXISTS (SELECT ${fromAnswersThatCount(child, post)})`;
}

/** Whether the answers in force choose differently on any question. A text, or a skipped question, is no choice. */
export function isDisputed(child: string, post: string): string {
  return `EXISTS (
    SELECT FROM ${answersOf(child, post)} answer, jsonb_array_elements(answer."values") WITH ORDINALITY question(choice, place)
    WHERE "inForce" AND jsonb_typeof(choice) = 'array' AND choice <> '[]'
    GROUP BY place HAVING count(DISTINCT choice) > 1)`;
}

function isClosed(slip: string): string {
  return `(${slip}.closed OR (SELECT archived FROM "Class" WHERE id = ${slip}."classId"))`;
}

export function isOpen(slip: string, now: string): string {
  return `(coalesce(${now} < ${slip}."dueAt", true) AND NOT ${isClosed(slip)})`;
}

export function hasOpenSlip(post: string, now: string): string {
  return `EXISTS (SELECT FROM "Slip" asked WHERE asked."postId" = ${post}.id AND ${isOpen('asked', now)})`;
}

/** Whether the post has a slip that this child's family can still answer, and has not. */
export function awaitsAnswer(child: string, post: string, now: string): string {
  return `(${hasOpenSlip(post, now)} AND ${isInAudience(child, post)} AND NOT ${hasAnswered(child, post)})`;
}

/** A subquery of one row, whose `state` is unanswered, disputed or answered. Most children have no two answers to compare. */
export function answerState(child: string, post: string): string {
  return `(
    SELECT CASE WHEN count(*) = 0 THEN 'unanswered'
      WHEN count(*) > 1 AND ${isDisputed(child, post)} THEN 'disputed' ELSE 'answered' END AS state
    ${fromAnswersThatCount(child, post)})`;
}

/** A subquery of one row, which counts the children in a post's audience that meet a condition on `pupil`. */
export function answerCounts(post: string, condition = 'true'): string {
  return `(
    SELECT count(*)::int AS children,
      count(*) FILTER (WHERE own.state = 'unanswered')::int AS unanswered,
      count(*) FILTER (WHERE own.state = 'disputed')::int AS disputed
    FROM "Child" pupil, LATERAL ${answerState('pupil', post)} own
    WHERE ${isInAudience('pupil', post)} AND ${condition})`;
}

/** A post's `slip` as JSON, as a member with this role sees it, or null. */
export function slipOfPost(membership: string, post: string, role: Role): string {
  const progress = {
    teacher: `'childCount', tally.children, 'disputedCount', tally.disputed,
      'answeredCount', tally.children - tally.unanswered - tally.disputed`,
    parent: `'state', CASE WHEN tally.unanswered > 0 THEN 'unanswered' WHEN tally.disputed > 0 THEN 'disputed' ELSE 'answered' END`,
  };
  const children = role === 'parent' ? isGuardianOf(membership, 'pupil.id') : undefined;
  return `(
    SELECT (
      SELECT json_build_object('questions', slip.questions, 'dueAt', ${iso('slip."dueAt"')},
        'closed', ${isClosed('slip')}, ${progress[role]})
      FROM ${answerCounts(post, children)} tally)
    FROM "Slip" slip WHERE slip."postId" = ${post}.id)`;
}
