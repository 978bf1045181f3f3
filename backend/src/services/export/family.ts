// What a download holds about a person's children, apart from posts.

import type { CancelReason, RequestState, RequestType } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { bool, float, listOf, orNull, text, time, uuid, word } from '../../db/columns.ts';
import { sql, type RowOf } from '../../db/sql.ts';
import type { Caller } from '../access/callers.ts';
import { childrenOf } from '../deletion/custody.ts';
import { childNameFor } from '../roster/child-name.ts';
import { answersOfFamily, type FamilyAnswer } from '../slips/tally.service.ts';
import { ownLinks, titleAsSeen } from './former-access.ts';

const takes = { userId: uuid, now: time };
const CHILD_NAME = childNameFor("'parent'", 'k');

/** SQL for the ids of a table's rows that the user sent, or that were sent for a child while the user was a guardian. */
function ownOrShared($: Record<keyof typeof takes, string>, table: string, isShared = 'true'): string {
  return `(SELECT id FROM "${table}" WHERE "parentId" = ${$.userId}
    UNION SELECT id FROM ${ownLinks($)} own JOIN "${table}" USING ("childId") WHERE "createdAt" <= own."endedAt" AND ${isShared})`;
}

/** SQL for a value about child `k`, or null unless the user was the child's guardian at a time and was not barred. */
function ifGuardianAt($: Record<keyof typeof takes, string>, moment: string, value: string): string {
  return `CASE WHEN EXISTS (SELECT FROM ${ownLinks($)} own WHERE own."childId" = k.id AND ${moment} <= own."endedAt") THEN ${value} END`;
}

const children = sql({
  takes: { userId: uuid },
  gives: { id: uuid, createdAt: time, name: text, classId: uuid, className: text, leftClassAt: orNull(time) },
  text: ($) => `
    SELECT k.id, k."createdAt", ${CHILD_NAME} AS name, k."classId", c.name AS "className", k."removedAt" AS "leftClassAt"
    FROM ${childrenOf($.userId)} own JOIN "Child" k USING (id) JOIN "Class" c ON c.id = k."classId"
    ORDER BY k."createdAt"`,
});

const requests = sql({
  takes,
  gives: {
    id: uuid,
    createdAt: time,
    classId: uuid,
    childId: uuid,
    childName: orNull(text),
    parentName: orNull(text),
    type: word<RequestType>(),
    date: text,
    medicineName: orNull(text),
    dose: orNull(text),
    times: listOf(text),
    notes: orNull(text),
    consent: bool,
    state: word<RequestState>(),
    reply: orNull(text),
    acknowledgedAt: orNull(time),
    completedAt: orNull(time),
    withdrawnAt: orNull(time),
    cancelReason: orNull(word<CancelReason>()),
  },
  text: ($) => `
    SELECT r.id, r."createdAt", r."classId", r."childId", ${ifGuardianAt($, 'r."createdAt"', CHILD_NAME)} AS "childName", r.type::text, r.date,
      (SELECT "displayName" FROM "User" WHERE id = r."parentId") AS "parentName", r."medicineName", r.dose, r.times, r.notes,
      r.consent, r.state::text, ${ifGuardianAt($, 'r."acknowledgedAt"', 'r.reply')} AS reply,
      r."acknowledgedAt", r."completedAt", r."withdrawnAt", r."cancelReason"::text
    FROM "Request" r JOIN "Child" k ON k.id = r."childId"
    WHERE r.id IN ${ownOrShared($, 'Request', "type = 'medication'")} ORDER BY r."createdAt"`,
});

const recordings = sql({
  takes,
  gives: {
    id: uuid,
    sourceId: orNull(uuid),
    type: word<'audio'>(),
    mimeType: text,
    name: orNull(text),
    durationSec: orNull(float),
    createdAt: time,
    classId: uuid,
    childId: uuid,
    childName: orNull(text),
    postTitle: orNull(text),
  },
  text: ($) => `
    SELECT f.id, f."sourceId", f.type::text, f."mimeType", f.name, f."durationSec", s."createdAt", k."classId", s."childId",
      ${ifGuardianAt($, 's."createdAt"', CHILD_NAME)} AS "childName",
      (SELECT ${titleAsSeen($, 'p', 'k.id', 's."createdAt"')} FROM "Post" p WHERE p.id = s."postId" AND p."deletedAt" IS NULL) AS "postTitle"
    FROM "Submission" s JOIN "Media" f ON f.id = s."mediaId" JOIN "Child" k ON k.id = s."childId"
    WHERE s.id IN ${ownOrShared($, 'Submission')} ORDER BY s."createdAt"`,
});

// A teacher's reply to a home message is listed as a comment of theirs, without the message.
const comments = sql({
  takes: { userId: uuid },
  gives: { id: uuid, createdAt: time, classId: uuid, postId: orNull(uuid), body: text },
  text: ($) => `
    SELECT c.id, c."createdAt", p."classId", c."postId", c.body FROM "Comment" c JOIN "Post" p ON p.id = c."postId"
    WHERE c."authorId" = ${$.userId} AND c."deletedAt" IS NULL
    UNION ALL SELECT id, "acknowledgedAt", "classId", NULL, reply FROM "Request"
    WHERE "acknowledgedBy" = ${$.userId} AND reply IS NOT NULL ORDER BY 2`,
});

export interface Family {
  children: RowOf<typeof children>[];
  requests: RowOf<typeof requests>[];
  recordings: RowOf<typeof recordings>[];
  comments: RowOf<typeof comments>[];
  answers: FamilyAnswer[];
}

export async function readFamily(ctx: Context, { userId }: Caller): Promise<Family> {
  const values = { userId, now: ctx.clock.now() };
  return {
    children: await children(ctx.pool, values),
    requests: await requests(ctx.pool, values),
    recordings: await recordings(ctx.pool, values),
    comments: await comments(ctx.pool, values),
    answers: await answersOfFamily(ctx, userId),
  };
}
