// What every change to a request needs.

import type { NotificationKind, Role } from '@school-family/contract';
import { uuid, word } from '../../db/columns.ts';
import type { Request as RequestRow } from '../../db/generated/client.ts';
import { sql } from '../../db/sql.ts';
import { userIdsOf, type Recipient } from '../access/recipients.ts';
import { canSeeRequest } from '../access/visibility.ts';
import { hold, type Change } from '../change.ts';
import type { Subject } from '../notify.ts';

/** Reads a request, and keeps anyone else from moving or withdrawing it until the change ends. */
export async function holdRequest(change: Change, id: string): Promise<RequestRow | null> {
  await hold(change, id);
  return change.tx.request.findUnique({ where: { id } });
}

/** Whether the class has a teacher who can sign in, and so see to a request. */
export async function isAttended({ tx }: Change, classId: string): Promise<boolean> {
  return (
    (await tx.membership.count({ where: { classId, role: 'teacher', user: { suspendedAt: null } } })) > 0
  );
}

const viewersOfRequest = sql({
  takes: { id: uuid },
  gives: { userId: uuid, role: word<Role>() },
  text: ($) => `
    SELECT m."userId", m.role::text FROM "Request" r JOIN "Membership" m ON ${canSeeRequest('m', 'r')}
    WHERE r.id = ${$.id}`,
});

/** Refreshes every screen that shows the request, and returns who can see it. */
export async function refreshViewers(change: Change, { id, classId }: RequestRow): Promise<Recipient[]> {
  const viewers = await viewersOfRequest(change.tx, { id });
  change.emit(userIdsOf(viewers), { type: 'request_updated', classId, targetId: id });
  return viewers;
}

export function about({ id, classId }: RequestRow, kind: NotificationKind, actorId?: string): Subject {
  return { kind, targetId: id, requestId: id, classId, actorId };
}

export async function clearFromInbox(change: Change, userId: string, requestId: string): Promise<void> {
  const { count } = await change.tx.notification.updateMany({
    where: { requestId, userId, readAt: null },
    data: { readAt: change.now },
  });
  if (count > 0) change.emit([userId], { type: 'inbox' });
}
