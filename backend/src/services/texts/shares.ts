import type { Role } from '@school-family/contract';
import { bool, int, listOf, text, uuid } from '../../db/columns.ts';
import { sql, type Connection } from '../../db/sql.ts';
import { isCutOffFromTexts } from './senders.ts';

/** Divided among a guardian's teachers, so that more classes or more teachers add nothing to the server's total. */
const TEXTS_FOR_TEACHERS = 20;
/** For the texts that follow a guardian's own requests. */
const TEXTS_FOR_GUARDIAN = 10;

/** SQL for the ids of the classes in which a person has this role, leaving out archived ones. */
function classesOf(userId: string, role: Role): string {
  return `ARRAY(
    SELECT own."classId" FROM "Membership" own
    WHERE own."userId" = ${userId} AND own.role = '${role}' AND NOT (SELECT archived FROM "Class" WHERE id = own."classId")
    ORDER BY 1)`;
}

const countJoined = sql({
  gives: { count: int },
  text: () => `
    SELECT count(DISTINCT "userId")::int FROM "Membership"
    WHERE role = 'parent' AND "classId" IN (SELECT id FROM "Class" WHERE NOT archived)`,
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
  // Guardians who are in the same classes have the same teachers, so those are counted once for each such group.
  text: ($) => `
    SELECT u.id, coalesce(u.phone, u.id::text) AS "countedAs",
      ${isCutOffFromTexts('u')} AS "sendsNothing",
      ${TEXTS_FOR_GUARDIAN} * (${classesOf('u.id', 'parent')} <> '{}')::int + (
        SELECT coalesce(sum(${TEXTS_FOR_TEACHERS} * guardians / (
          SELECT count(DISTINCT "userId") FROM "Membership" WHERE "classId" = ANY(classes) AND role = 'teacher')), 0)::int
        FROM (
          SELECT ${classesOf('guardian."userId"', 'parent')} AS classes, count(*) AS guardians
          FROM (
            SELECT DISTINCT "userId" FROM "Membership"
            WHERE "classId" = ANY(${classesOf('u.id', 'teacher')}) AND role = 'parent') guardian
          GROUP BY 1) alike) AS share
    FROM "User" u WHERE u.id = ANY(${$.userIds})`,
});
