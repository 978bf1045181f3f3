import type { Invitation } from '../../db/generated/client.ts';
import { membersOfClass } from '../access/recipients.ts';
import type { Change } from '../change.ts';

export type Addressed = Pick<Invitation, 'id' | 'classId' | 'phone' | 'invitedBy'>;

interface Invitee {
  userId: string;
  muted: boolean;
  invitation: Addressed;
}

export async function tellTeachers(change: Change, classId: string): Promise<void> {
  const teachers = await membersOfClass(change.tx, classId, 'teacher');
  change.emit(teachers, { type: 'roster_updated', classId, targetId: classId });
}

/** One invitation for each number that has an account and has not blocked its sender. */
async function inviteesOf({ tx }: Change, invitations: Addressed[]): Promise<Invitee[]> {
  const byPhone = new Map(invitations.map((invitation) => [invitation.phone, invitation]));
  const users = await tx.$queryRaw<{ id: string; phone: string; muted: boolean; blocked: string[] }[]>`
    SELECT u.id, u.phone, 'invitation' = ANY(u."mutedPushes") AS muted,
      ARRAY(SELECT b."teacherId"::text FROM "InvitationBlock" b WHERE b."userId" = u.id) AS blocked
    FROM "User" u WHERE u.phone = ANY(${[...byPhone.keys()]}::text[])`;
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

/**
 * `notify` for many invitations at once. It runs the same statements whether or not a number has an account, so
 * that the time of the teacher's request says next to nothing about that.
 */
export async function pushInvitations(change: Change, invitations: Addressed[]): Promise<void> {
  const invitees = await inviteesOf(change, invitations);
  const column = (valueOf: (invitee: Invitee) => string): string[] => invitees.map(valueOf);
  await change.tx.$executeRaw`
    INSERT INTO "Notification" ("userId", kind, "targetId", "invitationId", "classId", "actorId", "createdAt")
    SELECT given."userId", 'invitation', i.id, i.id, i."classId", i."invitedBy", ${change.now}::timestamptz
    FROM unnest(${column(({ userId }) => userId)}::uuid[], ${column(({ invitation }) => invitation.id)}::uuid[])
      AS given("userId", "invitationId")
    JOIN "Invitation" i ON i.id = given."invitationId" JOIN "User" u ON u.id = given."userId" FOR KEY SHARE OF u`;
  for (const invitee of invitees) {
    refreshInvitee(change, invitee);
    const push = { type: 'push', kind: 'invitation', targetId: invitee.invitation.id } as const;
    change.emit([invitee.userId], invitee.muted ? { type: 'inbox' } : push);
  }
}
