import {
  invitationRules,
  type Invitation,
  type InvitationState,
  type PendingInvitation,
} from '@school-family/contract';
import type { Invitation as InvitationRow, Prisma } from '../../db/generated/client.ts';
import { after, DAY } from '../../lib/clock.ts';

/** An invitation expires on time, whether or not the sweep has marked it. */
export function stateAt(row: InvitationRow, now: Date): InvitationState {
  return row.state === 'pending' && row.expiresAt <= now ? 'expired' : row.state;
}

export function pendingAt(now: Date): Prisma.InvitationWhereInput {
  return { state: 'pending', expiresAt: { gt: now } };
}

export function expiryFrom(now: Date): Date {
  return after(now, invitationRules.lifetimeDays * DAY);
}

export const UNLOCKED = { misses: 0, firstMiss: null, lockedUntil: null };

export function needsResend(row: InvitationRow): boolean {
  return row.misses >= invitationRules.missesUntilResend;
}

export function lockedUntil(row: InvitationRow, now: Date): Date | null {
  return row.lockedUntil && row.lockedUntil > now ? row.lockedUntil : null;
}

export function knownNames(...names: (string | null | undefined)[]): string[] {
  return names.filter((name) => typeof name === 'string');
}

/** The fields that teachers and the invitee both see. */
export function presentShared(
  row: InvitationRow,
  now: Date,
): Pick<Invitation, keyof Invitation & keyof PendingInvitation> {
  return {
    id: row.id,
    classId: row.classId,
    phone: row.listedPhone,
    role: row.role,
    invitedBy: row.invitedBy,
    state: stateAt(row, now),
    createdAt: row.createdAt.toISOString(),
    expiresAt: row.expiresAt.toISOString(),
    joinedAt: row.joinedAt?.toISOString() ?? null,
    lockedUntil: lockedUntil(row, now)?.toISOString() ?? null,
    needsResend: needsResend(row),
  };
}

export function presentToTeacher(row: InvitationRow, now: Date): Invitation {
  const { childName, checkWaived, textState, misses, firstMiss, turnedAway } = row;
  const forTeachers = { childName, checkWaived, textState, misses, firstMiss, turnedAway };
  return { ...presentShared(row, now), familyId: row.childId ?? row.id, ...forTeachers };
}
