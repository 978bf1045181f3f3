// Who still needs a text, as SQL. Each takes the aliases of the rows that it is about.

import { DAY } from '../../lib/clock.ts';
import { canSeePost, canSeeRequest, isInAudience } from '../access/visibility.ts';
import { DORMANT_AFTER } from '../auth/sign-in.service.ts';
import { awaitsAnswer, hasOpenSlip } from '../slips/conditions.ts';
import { isCutOffFromTexts } from '../texts/senders.ts';
import { kindsIn, REMINDER_GAP } from './kinds.ts';

/** Why a "User" row gets no text, or null. `canBeOff` is SQL for whether their switch covers that text. */
export function whyUnreachable(user: string, now: string, canBeOff = 'true'): string {
  return `CASE
    WHEN ${user}.phone IS NULL OR ${user}."lastSeenAt" <= ${now} - interval '${DORMANT_AFTER / DAY} days'
      OR ${isCutOffFromTexts(user)} THEN 'dormant'
    WHEN ${canBeOff} AND NOT ${user}."followUpTexts" THEN 'switched_off' END`;
}

/** The ids of a post and of its copies in other classes. */
function copiesOf(post: string): string {
  return `(SELECT ${post}.id UNION SELECT id FROM "Post" WHERE "batchId" = ${post}."batchId")`;
}

function hasOpened(userId: string, postIds: string): string {
  return `EXISTS (SELECT FROM "ReadReceipt" WHERE "userId" = ${userId} AND "postId" IN ${postIds})`;
}

/** Unread by the child's whole family, or by a guardian who has asked to be texted until they read it themselves. */
function isUnreadBy(user: string, child: string, postIds: string): string {
  return `NOT EXISTS (
    SELECT FROM "Guardian" reader
    WHERE reader."childId" = ${child}.id AND (reader."userId" = ${user}.id OR NOT ${user}."textUntilIRead")
      AND ${hasOpened('reader."userId"', postIds)})`;
}

/** Whether Remind is for this guardian of this child: the unanswered while a slip is open, or else the unread. */
export function needsReminder(user: string, child: string, post: string, now: string): string {
  return `(${isInAudience(child, post)} AND CASE
    WHEN ${hasOpenSlip(post, now)} THEN ${awaitsAnswer(child, post, now)}
    ELSE ${isUnreadBy(user, child, `(${post}.id)`)} END)`;
}

/** Whether a condition holds for some child `k` of the "User" row `u`. */
function forOwnChild(condition: string): string {
  // OFFSET 0 keeps the planner from going through the whole class for each guardian.
  return `EXISTS (
    SELECT FROM "Guardian" g, LATERAL (SELECT * FROM "Child" WHERE id = g."childId" OFFSET 0) k
    WHERE g."userId" = u.id AND ${condition})`;
}

/**
 * Whether a reminder of the post `p` would only repeat a text that `u` has just had about its copy in another class.
 * It would not once they have dealt with that copy, since nothing then leads them to this one.
 */
export function repeatsReminder(remindedAt: string, now: string): string {
  return `EXISTS (
    SELECT FROM "Post" twin JOIN "Notification" other ON other."postId" = twin.id AND other."userId" = u.id
    WHERE twin."batchId" = p."batchId" AND twin.id <> p.id AND twin."deletedAt" IS NULL AND other."textKind" = 'reminder'
      AND other."textedAt" BETWEEN ${remindedAt} - interval '${REMINDER_GAP} ms' AND ${now}
      AND ${forOwnChild(needsReminder('u', 'k', 'twin', now))})`;
}

function postCallsForText(now: string): string {
  return `CASE n."textKind"
    WHEN 'urgent' THEN NOT ${hasOpened('u.id', copiesOf('p'))}
    WHEN 'slip' THEN ${forOwnChild(awaitsAnswer('k', 'p', now))}
    WHEN 'reminder' THEN ${forOwnChild(needsReminder('u', 'k', 'p', now))} AND NOT ${repeatsReminder('n."createdAt"', now)}
    ELSE ${forOwnChild(`${isInAudience('k', 'p')} AND ${isUnreadBy('u', 'k', copiesOf('p'))}`)} END`;
}

const REQUEST_CALLS_FOR_TEXT = `CASE
  WHEN n."textKind" <> 'dose_cancelled' THEN r.state = 'sent' AND r."withdrawnAt" IS NULL
    AND (SELECT "deletionRequestedAt" FROM "User" WHERE id = r."parentId") IS NULL
  WHEN m.role = 'teacher' THEN r."awaitsConfirmation"
  ELSE n."readAt" IS NULL END`;

/** The account that caused the inbox row `n`, and pays for its text. Where none did, as after a deletion, its reader. */
export const PAYER = `coalesce(n."actorId", (SELECT "authorId" FROM "Post" WHERE id = n."postId"), n."userId")`;

/** Whether the subject of the inbox row `n` still calls for a text to its reader, the "User" row `u`. */
export function callsForText(now: string): string {
  return `EXISTS (
    SELECT FROM "Membership" m WHERE m."classId" = n."classId" AND m."userId" = u.id AND CASE
      WHEN n."postId" IS NULL THEN
        (SELECT ${canSeeRequest('m', 'r')} AND ${REQUEST_CALLS_FOR_TEXT} FROM "Request" r WHERE r.id = n."requestId")
      ELSE (SELECT ${canSeePost('m', 'p')} AND ${postCallsForText(now)} FROM "Post" p WHERE p.id = n."postId") END)
    AND NOT (SELECT ${isCutOffFromTexts('payer')} FROM "User" payer WHERE payer.id = ${PAYER})
    AND ${whyUnreachable('u', now, `n."textKind" = ANY('{${kindsIn('unread').join()}}')`)} IS NULL`;
}
