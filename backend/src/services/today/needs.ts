// What needs a person now, as SQL for JSON lists. `m` is their "Membership" row in a class `c`.

import { limits } from '@school-family/contract';
import { iso } from '../../db/sql.ts';
import { canSeePost, canSeeRequest, isInAudience } from '../access/visibility.ts';
import { hasRead } from '../posts/read-counts.ts';
import { isOpenDose, isUnansweredMessage, needsTeacher } from '../requests/conditions.ts';
import { childNameFor } from '../roster/child-name.ts';
import { answerCounts, answerState, isOpen } from '../slips/conditions.ts';

/** Placeholders for the present moment, and for its date in Seoul. */
interface Moment {
  now: string;
  date: string;
}

function jsonList(query: string): string {
  return `to_json(ARRAY(SELECT item FROM (${query}) item))`;
}

function requestsWhere(condition: string): string {
  return jsonList(`
    SELECT r.id, r.type, r.date, r.times, r.state, r."awaitsConfirmation", r."cancelReason",
      ${iso('r."createdAt"')} AS "createdAt",
      (SELECT ${childNameFor('m.role', 'patient')} FROM "Child" patient WHERE patient.id = r."childId") AS "childName"
    FROM "Request" r WHERE ${canSeeRequest('m', 'r')} AND ${condition}
    ORDER BY r."awaitsConfirmation" DESC, r."dueAt", r."createdAt"`);
}

export function childrenOfParent({ now, date }: Moment): string {
  const slips = `
    SELECT p.id, p.title, ${iso('s."dueAt"')} AS "dueAt", answer.state = 'disputed' AS disputed
    FROM "Slip" s JOIN "Post" p ON p.id = s."postId", LATERAL ${answerState('k', 'p')} answer
    WHERE s."classId" = c.id AND ${isOpen('s', now)} AND ${canSeePost('m', 'p')} AND ${isInAudience('k', 'p')}
      AND answer.state <> 'answered'
    ORDER BY s."dueAt", p."createdAt" DESC`;
  // Among the same latest notices as the class's unread count.
  const unreadNotices = jsonList(`
    SELECT p.id, p.title, p.urgent, ${iso('p."createdAt"')} AS "createdAt"
    FROM (
      SELECT p.id FROM "Post" p WHERE ${canSeePost('m', 'p')} AND p.kind = 'notice' AND NOT c.archived
      ORDER BY p."createdAt" DESC LIMIT ${limits.unreadCount}) latest
    JOIN "Post" p USING (id)
    WHERE NOT ${hasRead('m', 'latest')} AND ${isInAudience('k', 'p')} AND p.id <> ALL(waiting.ids)
    ORDER BY p.urgent DESC, p."createdAt" DESC LIMIT ${limits.todayNotices}`);
  const doses = requestsWhere(`r."childId" = k.id AND r.type = 'medication' AND r.date = ${date}
    AND (r."withdrawnAt" IS NULL OR r."cancelReason" IS NOT NULL)`);
  return jsonList(`
    SELECT k.id, ${childNameFor('m.role', 'k')} AS name, waiting.slips, ${unreadNotices} AS "unreadNotices",
      ${doses} AS doses
    FROM "Guardian" g JOIN "Child" k ON k.id = g."childId", LATERAL (
      SELECT coalesce(json_agg(slip), '[]') AS slips, coalesce(array_agg(slip.id), '{}') AS ids FROM (${slips}) slip) waiting
    WHERE g."userId" = m."userId" AND g."classId" = c.id ORDER BY name, k.id`);
}

export function requestsForTeacher({ date }: Moment): string {
  return requestsWhere(`${needsTeacher('r')} AND (r."awaitsConfirmation"
    OR (${isUnansweredMessage('r')} AND NOT c.archived) OR (${isOpenDose('r')} AND r.date = ${date}))`);
}

export function closingSlips({ now }: Moment): string {
  return jsonList(`
    SELECT p.id, p.title, ${iso('s."dueAt"')} AS "dueAt", tally.children AS "childCount",
      tally.children - tally.unanswered - tally.disputed AS "answeredCount"
    FROM "Slip" s JOIN "Post" p ON p.id = s."postId", LATERAL ${answerCounts('p')} tally
    WHERE s."classId" = c.id AND ${canSeePost('m', 'p')} AND p."publishAt" IS NULL
      AND ${isOpen('s', now)} AND s."dueAt" <= ${now} + interval '2 days' AND tally.unanswered + tally.disputed > 0
    ORDER BY s."dueAt"`);
}
