// What a child's answer is, as SQL. The tally, the cards, the first screen and the reminders all use these.
// Each takes the aliases of the rows that it is about.

import type { Role } from '@school-family/contract';
import { iso } from '../../db/sql.ts';
import { isGuardianOf, isInAudience } from '../access/visibility.ts';

/** An answer counts unless a teacher has taken its guardian off the child. */
function counts(answer: string): string {
  return `NOT EXISTS (
    SELECT FROM "FormerGuardian" former
    WHERE former."childId" = ${answer}."childId" AND former."userId" = ${answer}."guardianId" AND former."removedByTeacher"
      AND NOT ${isGuardianOf('former', 'former."childId"')})`;
}

/**
 * A subquery of the "SlipAnswer" rows that make up a child's answer. A teacher's record takes the place of the
 * guardians' earlier answers, until a guardian chooses against it: then the guardians' answers decide again.
 */
export function answersInForce(child: string, post: string): string {
  return `(
    SELECT * FROM (
      SELECT given.*, bool_or(given.contests) OVER () OR every(given."guardianId" IS NOT NULL) OVER () AS "guardiansDecide"
      FROM "SlipAnswer" given
      WHERE given."postId" = ${post}.id AND given."childId" = ${child}.id AND ${counts('given')}) counted
    WHERE CASE WHEN "guardiansDecide" THEN "guardianId" IS NOT NULL ELSE NOT overruled END)`;
}

/** True of a disputed child too. */
export function hasAnswered(child: string, post: string): string {
  return `EXISTS (
    SELECT FROM "SlipAnswer" given
    WHERE given."postId" = ${post}.id AND given."childId" = ${child}.id AND ${counts('given')})`;
}

/** Whether the answers in force choose differently on any question. A text, or a skipped question, is no choice. */
export function isDisputed(child: string, post: string): string {
  return `EXISTS (
    SELECT FROM ${answersInForce(child, post)} answer, jsonb_array_elements(answer."values") WITH ORDINALITY question(choice, place)
    WHERE jsonb_typeof(choice) = 'array' AND choice <> '[]' GROUP BY place HAVING count(DISTINCT choice) > 1)`;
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

/** A subquery of one row, which counts the children in a post's audience that meet a condition on `pupil`. */
export function answerCounts(post: string, condition = 'true'): string {
  return `(
    SELECT count(*)::int AS children,
      count(*) FILTER (WHERE NOT ${hasAnswered('pupil', post)})::int AS unanswered,
      count(*) FILTER (WHERE ${isDisputed('pupil', post)})::int AS disputed
    FROM "Child" pupil WHERE ${isInAudience('pupil', post)} AND ${condition})`;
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
