import {
  mayBeSameDose,
  requestGroups,
  seoulDate,
  type api,
  type CancelReason,
  type FamilyRequest,
  type Page,
  type QueryOf,
  type RequestGroup,
  type RequestState,
  type RequestType,
  type Role,
  type SentDose,
} from '@school-family/contract';
import type { Context } from '../../context.ts';
import {
  bool,
  float,
  int,
  json,
  listOf,
  orNull,
  text,
  time,
  uuid,
  word,
  type ValuesOf,
} from '../../db/columns.ts';
import { iso, sql, type Statement } from '../../db/sql.ts';
import { found, invalidField } from '../../lib/app-error.ts';
import { confirmMember, type Caller, type Member } from '../access/callers.ts';
import { canSeeRequest } from '../access/visibility.ts';
import { childNameFor } from '../roster/child-name.ts';
import { isOpenDose, needsTeacher } from './conditions.ts';

const requestRow = {
  id: uuid,
  classId: uuid,
  childId: orNull(uuid),
  childName: orNull(text),
  parentId: orNull(uuid),
  parentName: orNull(text),
  type: word<RequestType>(),
  medicineName: orNull(text),
  dose: orNull(text),
  times: listOf(text),
  date: text,
  notes: orNull(text),
  consent: bool,
  state: word<RequestState>(),
  acknowledgedAt: orNull(text),
  acknowledgedByName: orNull(text),
  reply: orNull(text),
  completedAt: orNull(text),
  completedByName: orNull(text),
  withdrawnAt: orNull(text),
  cancelReason: orNull(word<CancelReason>()),
  awaitsConfirmation: bool,
  confirmedAt: orNull(text),
  confirmedByName: orNull(text),
  group: word<RequestGroup>(),
  createdAt: text,
  updatedAt: text,
  otherDoses: orNull(json<(SentDose & Pick<FamilyRequest, 'id' | 'state'>)[]>()),
};

const TIMES = ['acknowledgedAt', 'completedAt', 'withdrawnAt', 'confirmedAt', 'createdAt', 'updatedAt'];
const TEACHERS = ['acknowledgedBy', 'completedBy', 'confirmedBy'];

function groupOn(today: string): string {
  return `CASE WHEN NOT ${needsTeacher('r')} THEN 'closed' WHEN r."awaitsConfirmation" THEN 'unconfirmed'
    WHEN r.type = 'home' THEN 'messages' WHEN r.date = ${today} THEN 'today'
    WHEN r.date > ${today} THEN 'later' ELSE 'earlier' END`;
}

function columnsOn(today: string): string {
  const nameOf = (column: string): string =>
    `(SELECT "displayName" FROM "User" WHERE id = r."${column}" AND "deletionRequestedAt" IS NULL)`;
  return `r.id, r."classId", r."childId", r."parentId", r.type::text, r."medicineName", r.dose, r.times, r.date, r.notes,
    r.consent, r.state::text, r.reply, r."cancelReason"::text, r."awaitsConfirmation", ${groupOn(today)} AS "group",
    ${TIMES.map((name) => `${iso(`r."${name}"`)} AS "${name}"`).join(', ')},
    ${TEACHERS.map((name) => `${nameOf(name)} AS "${name}Name"`).join(', ')},
    ${nameOf('parentId')} AS "parentName", (SELECT ${childNameFor('m.role', 'k')} FROM "Child" k WHERE k.id = r."childId") AS "childName",
    (SELECT json_agg(other) FROM (
      SELECT id, state, "parentId", "medicineName", date, times FROM "Request"
      WHERE ${isOpenDose('r')} AND "childId" = r."childId" AND date = r.date AND id <> r.id
        AND type = 'medication' AND "withdrawnAt" IS NULL) other) AS "otherDoses"`;
}

function present({ otherDoses, ...request }: ValuesOf<typeof requestRow>): FamilyRequest {
  const sameDoses = (otherDoses ?? []).filter((other) => mayBeSameDose(request, other));
  return { ...request, sameDoses: sameDoses.map(({ id, state }) => ({ id, state })) };
}

const requestsById = sql({
  takes: { userId: uuid, ids: listOf(uuid), today: text },
  gives: requestRow,
  text: ($) => `
    SELECT ${columnsOn($.today)} FROM "Request" r JOIN "Membership" m ON m."userId" = ${$.userId} AND ${canSeeRequest('m', 'r')}
    WHERE r.id = ANY(${$.ids}) ORDER BY r."createdAt"`,
});

// A list runs from the highest position down. Within a group, doses that are still to come go by when they are
// due, soonest first; `urgency` is the same for all other rows, so those go by when they were sent, newest first.
const position = { rank: int, urgency: float, createdAt: time, id: uuid };
const pageValues = { userId: uuid, classId: uuid, today: text, withdrawn: bool, limit: int, ...position };
const pageRow = { ...requestRow, rank: int, urgency: float };
const TOP = { rank: 0, urgency: 0, createdAt: new Date(0), id: '00000000-0000-0000-0000-000000000000' };
const CLOSED_RANK = -requestGroups.length;

function pageAmong(
  candidates: (userId: string) => string,
): Statement<ValuesOf<typeof pageValues>, ValuesOf<typeof pageRow>> {
  return sql({
    takes: pageValues,
    gives: pageRow,
    text: ($) => {
      const listed = `${candidates($.userId)} r WHERE r."classId" = ${$.classId} AND ${canSeeRequest('m', 'r')}
        AND (${$.withdrawn} OR r."withdrawnAt" IS NULL)`;
      const closedBefore = `CASE WHEN ${$.rank} = ${CLOSED_RANK} THEN ${$.createdAt} ELSE 'infinity' END`;
      // The few open requests are sorted. The years of closed ones are read in order from an index.
      return `
        SELECT ${columnsOn($.today)}, r.rank, r.urgency FROM "Membership" m, LATERAL (
          SELECT * FROM (
            SELECT r.*, -array_position('{${requestGroups.join()}}', ${groupOn($.today)}) AS rank,
              coalesce(CASE WHEN r.date >= ${$.today} THEN -date_part('epoch', r."dueAt") END, 0) AS urgency
            FROM ${listed} AND ${needsTeacher('r')}
            UNION ALL (
              SELECT r.*, ${CLOSED_RANK}, 0 FROM ${listed} AND NOT ${needsTeacher('r')}
                AND (r."createdAt", r.id) < (${closedBefore}, ${$.id})
              ORDER BY r."createdAt" DESC, r.id DESC LIMIT ${$.limit})) r
          WHERE (rank, urgency, "createdAt", id) < (${$.rank}, ${$.urgency}, ${$.createdAt}, ${$.id})
          ORDER BY rank DESC, urgency DESC, "createdAt" DESC, id DESC LIMIT ${$.limit}) r
        WHERE m."userId" = ${$.userId} AND m."classId" = ${$.classId}
        ORDER BY r.rank DESC, r.urgency DESC, r."createdAt" DESC, r.id DESC`;
    },
  });
}

const requestPage = {
  teacher: pageAmong(() => '"Request"'),
  // Without OFFSET 0 the planner reads all of the class's requests to find the few of one family.
  parent: pageAmong(
    (userId) => `(SELECT * FROM "Request"
      WHERE "childId" = ANY(ARRAY(SELECT "childId" FROM "Guardian" WHERE "userId" = ${userId} AND "classId" = m."classId"))
      OFFSET 0)`,
  ),
} satisfies Record<Role, unknown>;

const CURSOR = /^(-\d)_(0|-\d{1,12})_(\d{1,13})_([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/;

function readPosition(cursor: string): ValuesOf<typeof position> {
  const [, rank, urgency, createdAt, id] = CURSOR.exec(cursor) ?? [];
  if (!id) throw invalidField('cursor');
  return { rank: Number(rank), urgency: Number(urgency), createdAt: new Date(Number(createdAt)), id };
}

export async function listRequests(
  ctx: Context,
  member: Member,
  { cursor, limit, withdrawn }: QueryOf<typeof api.listRequests>,
): Promise<Page<FamilyRequest>> {
  const rows = await requestPage[member.role](ctx.pool, {
    ...member,
    ...(cursor ? readPosition(cursor) : TOP),
    today: seoulDate(ctx.clock.now()),
    withdrawn: withdrawn === 'include',
    limit: limit + 1,
  });
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    data: rows.slice(0, limit).map(({ rank, urgency, ...row }) => present(row)),
    nextCursor: last ? [last.rank, last.urgency, Date.parse(last.createdAt), last.id].join('_') : null,
  };
}

/** Those of the requests that the caller may see. */
export async function getRequests(ctx: Context, { userId }: Caller, ids: string[]): Promise<FamilyRequest[]> {
  return (await requestsById(ctx.pool, { userId, ids, today: seoulDate(ctx.clock.now()) })).map(present);
}

export async function getRequest(ctx: Context, caller: Caller, requestId: string): Promise<FamilyRequest> {
  return found((await getRequests(ctx, caller, [requestId]))[0]);
}

export async function confirmRequestViewer(ctx: Context, caller: Caller, requestId: string): Promise<Member> {
  const { classId } = await getRequest(ctx, caller, requestId);
  return confirmMember(ctx, caller, classId);
}
