import { pushToggles, type NotificationKind } from '@school-family/contract';
import type { Change } from './change.ts';

/** Name every row that the notification is about: it is hidden and deleted along with any of them. */
export interface Subject {
  kind: NotificationKind;
  targetId: string;
  classId?: string;
  actorId?: string;
  postId?: string;
  commentId?: string;
  requestId?: string;
  invitationId?: string;
  textDueAt?: Date;
}

function toggleOf(kind: NotificationKind): string {
  return Object.entries(pushToggles).find(([, kinds]) => kinds.some((own) => own === kind))?.[0] ?? '';
}

/** Writes an inbox row for each person but the actor, and pushes it to those who have not silenced its kind. */
export async function notify(change: Change, userIds: string[], subject: Subject): Promise<void> {
  const { kind, targetId, classId, actorId, postId, commentId, requestId, invitationId, textDueAt } = subject;
  const recipients = userIds.filter((userId) => userId !== actorId);
  if (recipients.length === 0) return;
  // The ids travel as one text: Prisma spends milliseconds on a long array.
  const groups = await change.tx.$queryRaw<{ muted: boolean; userIds: string }[]>`
    WITH recipient AS (
      SELECT id, ${toggleOf(kind)} = ANY("mutedPushes") AS muted FROM "User"
      WHERE id = ANY(string_to_array(${recipients.join()}, ',')::uuid[]) AND "deletionRequestedAt" IS NULL
        AND (${postId}::uuid IS NULL OR EXISTS (SELECT FROM "Post" WHERE id = ${postId}::uuid FOR KEY SHARE))
      FOR KEY SHARE
    ), written AS (
      INSERT INTO "Notification" ("userId", kind, "targetId", "classId", "actorId", "postId", "commentId",
        "requestId", "invitationId", "createdAt", "textDueAt")
      SELECT id, ${kind}, ${targetId}::uuid, ${classId}::uuid, ${actorId}::uuid, ${postId}::uuid, ${commentId}::uuid,
        ${requestId}::uuid, ${invitationId}::uuid, ${change.now}::timestamptz, ${textDueAt}::timestamptz
      FROM recipient
    )
    SELECT muted, string_agg(id::text, ',') AS "userIds" FROM recipient GROUP BY muted`;
  for (const group of groups)
    change.emit(group.userIds.split(','), group.muted ? { type: 'inbox' } : { type: 'push', kind, targetId });
}
