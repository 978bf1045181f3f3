import { pushToggles, type Lost, type NotificationKind } from '@school-family/contract';
import { bool, orNull, text, time } from '../db/columns.ts';
import { sql } from '../db/sql.ts';
import { after } from '../lib/clock.ts';
import type { Change } from './change.ts';
import { followUps, type FollowUpKind } from './follow-up/kinds.ts';
import { lanes } from './texts/lanes.ts';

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
  /** For news of a deletion: how much each of these people lost. */
  lost?: Lost;
  /** The text message that follows, unless its subject is dealt with first. It needs `classId`. */
  text?: FollowUpKind;
}

function toggleOf(kind: NotificationKind): string {
  return Object.entries(pushToggles).find(([, kinds]) => kinds.some((own) => own === kind))?.[0] ?? '';
}

// The ids travel as one comma-separated text each way, because Prisma is slow with a long array.
const insertRows = sql({
  takes: { userIds: text, toggle: text, row: text, now: time, textDueAt: orNull(time) },
  gives: { muted: bool, userIds: text },
  text: ($) => `
    WITH recipient AS (
      SELECT id, ${$.toggle} = ANY("mutedPushes") AS muted FROM "User"
      WHERE id = ANY(string_to_array(${$.userIds}, ',')::uuid[]) AND "deletionRequestedAt" IS NULL
    ), written AS (
      INSERT INTO "Notification" ("userId", kind, "targetId", "classId", "actorId", "postId", "commentId",
        "requestId", "invitationId", lost, "textKind", "textDueAt", "createdAt")
      SELECT recipient.id, kind, "targetId", "classId", "actorId", "postId", "commentId",
        "requestId", "invitationId", lost, "textKind", ${$.textDueAt}, ${$.now}
      FROM recipient, json_populate_record(NULL::"Notification", ${$.row}::json)
    )
    SELECT muted, string_agg(id::text, ',') AS "userIds" FROM recipient GROUP BY muted`,
});

/** Writes an inbox row for each person but the actor, and pushes it to those who have not silenced its kind. */
export async function notify(change: Change, userIds: string[], subject: Subject): Promise<void> {
  const { kind, targetId, actorId, text: textKind } = subject;
  const recipients = userIds.filter((userId) => userId !== actorId);
  if (recipients.length === 0) return;
  const followUp = textKind && followUps[textKind];
  const groups = await insertRows(change.tx, {
    userIds: recipients.join(),
    toggle: toggleOf(kind),
    row: JSON.stringify({ ...subject, textKind }),
    now: change.now,
    textDueAt: followUp ? after(change.now, followUp.wait) : null,
  });
  if (followUp?.wait === 0) await change.enqueue(lanes[followUp.lane], {});
  for (const group of groups)
    change.emit(group.userIds.split(','), group.muted ? { type: 'inbox' } : { type: 'push', kind, targetId });
}

/** Drops the texts that are still waiting about a request. */
export async function cancelTexts(
  { tx }: Change,
  where: { requestId: string; kind?: NotificationKind },
): Promise<void> {
  await tx.notification.updateMany({ where, data: { textDueAt: null } });
}
