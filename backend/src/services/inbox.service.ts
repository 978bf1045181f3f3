import {
  limits,
  type api,
  type BodyOf,
  type InboxItem,
  type Lost,
  type Page,
  type PageQuery,
} from '@school-family/contract';
import type { Context } from '../context.ts';
import { bool, int, json, orNull, text, uuid, word } from '../db/columns.ts';
import { iso, sql } from '../db/sql.ts';
import { readCursor, toPage } from '../lib/cursor.ts';
import type { Caller } from './access/callers.ts';
import { canSeeComment, canSeePost, canSeeRequest } from './access/visibility.ts';
import { write } from './write.ts';

/** A row shows only while its reader may still see what it is about. A teacher's block of a commenter hides no report. */
const IS_VISIBLE = `
  (SELECT actor."deletionRequestedAt" FROM "User" actor WHERE actor.id = n."actorId") IS NULL
  AND CASE
    WHEN n.kind = 'invitation' THEN
      (SELECT i.state IN ('pending', 'joined') FROM "Invitation" i WHERE i.id = n."invitationId")
    WHEN n."classId" IS NULL THEN true
    ELSE (
      SELECT (n."postId" IS NULL OR (SELECT ${canSeePost('m', 'p')} FROM "Post" p WHERE p.id = n."postId"))
        AND (n."commentId" IS NULL OR (
          SELECT ${canSeeComment('m', 'c')} OR (n.kind = 'report' AND m.role = 'teacher' AND c."deletedAt" IS NULL)
          FROM "Comment" c WHERE c.id = n."commentId"))
        AND (n."requestId" IS NULL OR (SELECT ${canSeeRequest('m', 'r')} FROM "Request" r WHERE r.id = n."requestId"))
      FROM "Membership" m WHERE m."classId" = n."classId" AND m."userId" = n."userId")
  END`;

const inboxPage = sql({
  takes: { userId: uuid, beforeTime: text, beforeId: uuid, limit: int },
  gives: {
    id: uuid,
    kind: word<InboxItem['kind']>(),
    targetId: uuid,
    classId: orNull(uuid),
    createdAt: text,
    readAt: orNull(text),
    className: orNull(text),
    actorName: orNull(text),
    postTitle: orNull(text),
    accepted: bool,
    lost: orNull(json<Lost>()),
  },
  text: ($) => `
    SELECT n.id, n.kind, n."targetId", n."classId",
      ${iso('n."createdAt"')} AS "createdAt", ${iso('n."readAt"')} AS "readAt",
      (SELECT name FROM "Class" WHERE id = n."classId") AS "className",
      (SELECT "displayName" FROM "User" WHERE id = coalesce(n."actorId", p."authorId")) AS "actorName",
      p.title AS "postTitle", n.lost::json,
      n.kind = 'invitation' AND (SELECT state = 'joined' FROM "Invitation" WHERE id = n."invitationId") AS accepted
    FROM "Notification" n LEFT JOIN "Post" p ON p.id = n."postId"
    WHERE n."userId" = ${$.userId} AND (n."createdAt", n.id) < (${$.beforeTime}::timestamptz, ${$.beforeId})
      AND ${IS_VISIBLE}
    ORDER BY n."createdAt" DESC, n.id DESC LIMIT ${$.limit}`,
});

const unreadCount = sql({
  takes: { userId: uuid },
  gives: { count: int },
  text: ($) => `
    SELECT count(*)::int FROM (
      SELECT FROM "Notification" n WHERE n."userId" = ${$.userId} AND n."readAt" IS NULL AND ${IS_VISIBLE}
      LIMIT ${limits.unreadCount}) unread`,
});

export async function listInbox(
  ctx: Context,
  { userId }: Caller,
  query: PageQuery,
): Promise<Page<InboxItem>> {
  const [beforeTime, beforeId] = readCursor(query.cursor);
  const rows = await inboxPage(ctx.pool, { userId, beforeTime, beforeId, limit: query.limit + 1 });
  return toPage(rows, query.limit, (row) => row);
}

export async function countUnread(ctx: Context, caller: Caller): Promise<{ count: number }> {
  const [unread] = await unreadCount(ctx.pool, caller);
  return { count: unread?.count ?? 0 };
}

export function markInboxRead(ctx: Context, caller: Caller, ids?: string[]): Promise<void> {
  return write(ctx, caller, async (change) => {
    await change.tx.notification.updateMany({
      where: { userId: caller.userId, readAt: null, id: ids && { in: ids } },
      data: { readAt: change.now },
    });
    change.emit([caller.userId], { type: 'inbox' });
  });
}

export function registerDevice(
  ctx: Context,
  caller: Caller,
  device: BodyOf<typeof api.registerDevice>,
): Promise<void> {
  const { userId, sessionId } = caller;
  return write(ctx, caller, async ({ tx, now }) => {
    const update = { ...device, updatedAt: now };
    await tx.deviceToken.upsert({ where: { sessionId }, create: { sessionId, userId, ...update }, update });
  });
}

export async function unregisterDevice(ctx: Context, caller: Caller): Promise<void> {
  await ctx.prisma.deviceToken.deleteMany({ where: { sessionId: caller.sessionId } });
}
