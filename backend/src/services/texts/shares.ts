import { bool, int, listOf, text, uuid } from '../../db/columns.ts';
import { sql, type Connection } from '../../db/sql.ts';

/** Divided among a guardian's teachers, so that more classes or more teachers add nothing to the server's total. */
const TEXTS_FOR_TEACHERS = 20;
/** For the texts that follow a guardian's own requests. */
const TEXTS_FOR_GUARDIAN = 10;

const JOINED = `(
  SELECT m."userId", m."classId" FROM "Membership" m JOIN "Class" c ON c.id = m."classId"
  WHERE m.role = 'parent' AND NOT c.archived)`;

const TAUGHT = `(
  SELECT joined."userId" AS "guardianId", t."userId" AS "teacherId"
  FROM ${JOINED} joined JOIN "Membership" t ON t."classId" = joined."classId" AND t.role = 'teacher')`;

const countJoined = sql({
  gives: { count: int },
  text: () => `SELECT count(DISTINCT "userId")::int FROM ${JOINED} joined`,
});

/** How many different people are guardians in a class that is not archived. Every allowance grows with it. */
export async function joinedPeople(on: Connection): Promise<number> {
  const [joined] = await countJoined(on, {});
  return joined?.count ?? 0;
}

/**
 * Each account's own texts for a day. They are counted under its number, so that deleting the account and
 * signing up again does not start a new count.
 */
export const sharesOf = sql({
  takes: { userIds: listOf(uuid) },
  gives: { id: uuid, countedAs: text, sendsNothing: bool, share: int },
  text: ($) => `
    SELECT u.id, coalesce(u.phone, u.id::text) AS "countedAs",
      coalesce(u."sampleUntil", u."suspendedAt") IS NOT NULL AS "sendsNothing", floor(
      ${TEXTS_FOR_GUARDIAN} * EXISTS (SELECT FROM ${JOINED} joined WHERE "userId" = u.id)::int
      + (SELECT coalesce(sum(${TEXTS_FOR_TEACHERS}.0 / teachers), 0) FROM (
          SELECT count(DISTINCT "teacherId") AS teachers FROM ${TAUGHT} everyone
          WHERE "guardianId" IN (SELECT "guardianId" FROM ${TAUGHT} own WHERE "teacherId" = u.id)
          GROUP BY "guardianId") guardian))::int AS share
    FROM "User" u WHERE u.id = ANY(${$.userIds})`,
});
