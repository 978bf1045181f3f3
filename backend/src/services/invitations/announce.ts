import { bool, listOf, orNull, text, time, uuid } from '../../db/columns.ts';
import type { Invitation } from '../../db/generated/client.ts';
import { sql } from '../../db/sql.ts';
import { membersOfClass } from '../access/recipients.ts';
import type { Change } from '../change.ts';

export type Addressed = Pick<Invitation, 'id' | 'classId' | 'phone' | 'invitedBy'>;

/** The columns of `Addressed`, for a statement that returns them. */
export const addressed = { id: uuid, classId: uuid, phone: orNull(text), invitedBy: orNull(uuid) };

interface Invitee {
  userId: string;
  muted: boolean;
  invitation: Addressed;
}

export async function tellTeachers(change: Change, classId: string): Promise<void> {
  const teachers = await membersOfClass(change.tx, classId, 'teacher');
  change.emit(teachers, { type: 'roster_updated', classId, targetId: classId });
}

const accountsOf = sql({
  takes: { phones: listOf(orNull(text)) },
  gives: { id: uuid, phone: text, muted: bool, blocked: listOf(uuid) },
  text: ($) => `
    SELECT u.id, u.phone, 'invitation' = ANY(u."mutedPushes") AS muted,
      ARRAY(SELECT b."teacherId" FROM "InvitationBlock" b WHERE b."userId" = u.id) AS blocked
    FROM "User" u WHERE u.phone = ANY(${$.phones})`,
});

/** One invitation for each number that has an account and has not blocked its sender. */
async function inviteesOf({ tx }: Change, invitations: Addressed[]): Promise<Invitee[]> {
  const byPhone = new Map(invitations.map((invitation) => [invitation.phone, invitation]));
  const users = await accountsOf(tx, { phones: [...byPhone.keys()] });
  return users.flatMap(({ id: userId, phone, muted, blocked }) => {
    const invitation = byPhone.get(phone);
    return invitation && !blocked.includes(invitation.invitedBy ?? '') ? [{ userId, muted, invitation }] : [];
  });
}

function refreshInvitee(change: Change, { userId, invitation }: Invitee): void {
  change.emit([userId], { type: 'invitation', classId: invitation.classId, targetId: invitation.id });
}

/** Has the invitees who are signed in look at their pending invitations again. */
export async function tellInvitees(change: Change, invitations: Addressed[]): Promise<void> {
  for (const invitee of await inviteesOf(change, invitations)) refreshInvitee(change, invitee);
}

const addInboxRows = sql({
  takes: { userIds: listOf(uuid), invitationIds: listOf(uuid), now: time },
  text: ($) => `
    INSERT INTO "Notification" ("userId", kind, "targetId", "invitationId", "classId", "actorId", "createdAt")
    SELECT given."userId", 'invitation', i.id, i.id, i."classId", i."invitedBy", ${$.now}
    FROM unnest(${$.userIds}, ${$.invitationIds}) AS given("userId", "invitationId")
    JOIN "Invitation" i ON i.id = given."invitationId"`,
});

/**
 * `notify` for many invitations at once. The same statements run whether or not a number has an account, so a
 * teacher cannot tell that from how long the request takes.
 */
export async function pushInvitations(change: Change, invitations: Addressed[]): Promise<void> {
  const invitees = await inviteesOf(change, invitations);
  await addInboxRows(change.tx, {
    userIds: invitees.map(({ userId }) => userId),
    invitationIds: invitees.map(({ invitation }) => invitation.id),
    now: change.now,
  });
  for (const invitee of invitees) {
    refreshInvitee(change, invitee);
    const push = { type: 'push', kind: 'invitation', targetId: invitee.invitation.id } as const;
    change.emit([invitee.userId], invitee.muted ? { type: 'inbox' } : push);
  }
}
