import type { api, FamilyRequest, Page, QueryOf } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { iso, statement, type Statement } from '../../db/statement.ts';
import { found, invalidField } from '../../lib/app-error.ts';
import { readCursor, toPage } from '../../lib/cursor.ts';
import { confirmMember, type Caller, type Member } from '../access/callers.ts';
import { canSeeRequest } from '../access/visibility.ts';

function nameOf(userId: string): string {
  return `(SELECT "displayName" FROM "User" WHERE id = ${userId} AND "deletionRequestedAt" IS NULL)`;
}

const TIMES = ['acknowledgedAt', 'completedAt', 'withdrawnAt', 'createdAt', 'updatedAt'];
const COLUMNS = `r.id, r."classId", r."childId", r."parentId", r.type, r."medicineName", r.dose, r.times, r.date,
  r.notes, r.consent, r.state, ${TIMES.map((name) => `${iso(`r."${name}"`)} AS "${name}"`).join(', ')},
  (SELECT name FROM "Child" WHERE id = r."childId") AS "childName", sender."displayName" AS "parentName",
  ${nameOf('r."acknowledgedBy"')} AS "acknowledgedByName", ${nameOf('r."completedBy"')} AS "completedByName"`;
const visibleAmong = (requests: string): string => `${requests} r
  JOIN "Membership" m ON m."userId" = $1 AND ${canSeeRequest('m', 'r')}
  JOIN "User" sender ON sender.id = r."parentId" AND sender."deletionRequestedAt" IS NULL`;

// Teachers seldom complete a message, so those must not bury a dose that is still to be given.
// The index "Request_rank_by_hand" repeats RANK, and serves a page only while the two are the same.
const TOP_RANK = 3;
const RANK = `CASE WHEN r."withdrawnAt" IS NOT NULL OR r.state = 'completed' THEN 0
  WHEN r.state = 'sent' THEN ${TOP_RANK} WHEN r.type = 'medication' THEN 2 ELSE 1 END`;

const oneRequest = statement<FamilyRequest>(
  `SELECT ${COLUMNS} FROM ${visibleAmong('"Request"')} WHERE r.id = $2`,
);

function pageAmong(candidates: string): Statement<FamilyRequest & { rank: number }> {
  return statement(`
    SELECT ${COLUMNS}, ${RANK} AS rank FROM ${visibleAmong(candidates)}
    WHERE r."classId" = $2 AND ($3 OR r."withdrawnAt" IS NULL) AND (${RANK}, r."createdAt", r.id) < ($4, $5, $6)
    ORDER BY rank DESC, r."createdAt" DESC, r.id DESC LIMIT $7`);
}

const requestPage = {
  teacher: pageAmong('"Request"'),
  // OFFSET keeps the planner off the class's index, which it would read to the end for a family with few requests.
  parent: pageAmong(`(SELECT * FROM "Request"
    WHERE "childId" = ANY(ARRAY(SELECT "childId" FROM "Guardian" WHERE "userId" = $1 AND "classId" = $2)) OFFSET 0)`),
};

function readRankedCursor(cursor: string | undefined): unknown[] {
  if (!cursor) return [TOP_RANK, ...readCursor(undefined)];
  const [, rank, position] = /^(\d)_(.+)$/.exec(cursor) ?? [];
  if (!position) throw invalidField('cursor');
  return [rank, ...readCursor(position)];
}

export async function listRequests(
  ctx: Context,
  { userId, classId, role }: Member,
  { cursor, limit, withdrawn }: QueryOf<typeof api.listRequests>,
): Promise<Page<FamilyRequest>> {
  const position = readRankedCursor(cursor);
  const rows = await requestPage[role](
    ctx.pool,
    userId,
    classId,
    withdrawn === 'include',
    ...position,
    limit + 1,
  );
  const { data, nextCursor } = toPage(rows, limit, ({ rank, ...request }) => request);
  return { data, nextCursor: nextCursor && `${rows[limit - 1]?.rank}_${nextCursor}` };
}

export async function getRequest(ctx: Context, caller: Caller, requestId: string): Promise<FamilyRequest> {
  return found((await oneRequest(ctx.pool, caller.userId, requestId))[0]);
}

export async function confirmRequestViewer(ctx: Context, caller: Caller, requestId: string): Promise<Member> {
  const { classId } = await getRequest(ctx, caller, requestId);
  return confirmMember(ctx, caller, classId);
}
