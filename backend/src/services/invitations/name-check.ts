import { canBeName, foldName, invitationRules, nameMatches } from '@school-family/contract';
import type { Invitation } from '../../db/generated/client.ts';
import { AppError } from '../../lib/app-error.ts';
import { after, HOUR, secondsUntil } from '../../lib/clock.ts';
import { membersOfClass } from '../access/recipients.ts';
import type { Change } from '../change.ts';
import { notify } from '../notify.ts';
import { tellInvitees, tellTeachers } from './announce.ts';
import { lockedUntil, needsResend } from './state.ts';

function lockOf(invitation: Invitation, now: Date): AppError | undefined {
  const until = needsResend(invitation) ? invitation.expiresAt : lockedUntil(invitation, now);
  if (!until) return undefined;
  const code = needsResend(invitation) ? 'invitation_needs_resend' : 'invitation_locked';
  return new AppError(code, { retryAfterSec: secondsUntil(until, now) });
}

async function recordMiss(change: Change, tried: Invitation[], answer: string): Promise<void> {
  const { tx, now } = change;
  for (const { id, misses, firstMiss } of tried) {
    const locks = (misses + 1) % invitationRules.missesPerLock === 0;
    await tx.invitation.update({
      where: { id },
      data: {
        misses: misses + 1,
        firstMiss: firstMiss ?? answer,
        lockedUntil: locks ? after(now, HOUR) : null,
      },
    });
  }
  const first = tried.find(({ misses }) => misses === 0);
  if (first) {
    const { id, classId } = first;
    const teachers = await membersOfClass(tx, classId, 'teacher');
    await notify(change, teachers, { kind: 'invitation_missed', targetId: id, invitationId: id, classId });
  }
  await tellInvitees(change, tried);
  if (tried[0]) await tellTeachers(change, tried[0].classId);
}

/** The invitations that ask for a name, and are not locked. */
function openToAnswers(pending: Invitation[], now: Date): Invitation[] {
  return pending.filter((invitation) => invitation.childName !== null && !lockOf(invitation, now));
}

/** The invitation whose name an answer gives. An exact spelling comes first, and then the earlier in `pending`. */
export function invitationNamed(answer: string, pending: Invitation[], now: Date): Invitation | undefined {
  const fitting = openToAnswers(pending, now).filter(({ childName }) => nameMatches(answer, childName ?? ''));
  return fitting.find(({ childName }) => foldName(childName ?? '') === foldName(answer)) ?? fitting[0];
}

export interface Accepted {
  invitation: Invitation;
  name: string;
}

/** Siblings named in one answer, as "민준, 민서". Every name has to be right, so this is no way to try several. */
function siblingsNamed(answer: string, pending: Invitation[], now: Date): Accepted[] {
  const names = answer.split(/[,/·& ]+/).filter(Boolean);
  const accepted = names.flatMap((name) => {
    const invitation = invitationNamed(name, pending, now);
    return invitation ? { invitation, name } : [];
  });
  return new Set(accepted.map(({ invitation }) => invitation)).size === names.length ? accepted : [];
}

/**
 * The invitations that an answer joins: none after a miss. `pending` holds all of the caller's in the class.
 * An answer is compared with every one of them that is not locked, and a miss counts on each, so siblings'
 * invitations add no guesses. Answers sent in parallel wait for the class's lock, so they add none either.
 */
export async function checkName(
  change: Change,
  asked: Invitation,
  pending: Invitation[],
  answer: string,
): Promise<Accepted[]> {
  const isPending = pending.some(({ id }) => id === asked.id);
  // A client may keep answering through one id for all siblings, also after that invitation was joined.
  const leadsOn = asked.state === 'joined' && asked.childName !== null;
  const named = pending.filter(({ childName }) => childName !== null);
  if (!isPending && !(leadsOn && named[0])) throw new AppError('invitation_ended');

  const match = invitationNamed(answer, isPending ? [asked, ...pending] : pending, change.now);
  if (match) return [{ invitation: match, name: answer }];
  const siblings = siblingsNamed(answer, pending, change.now);
  if (siblings.length > 0) return siblings;
  if (asked.childName === null) return [{ invitation: asked, name: answer }];
  if (!isPending && nameMatches(answer, asked.childName)) throw new AppError('invitation_ended');

  const tried = openToAnswers(pending, change.now);
  const lock = lockOf(isPending ? asked : (tried[0] ?? named[0] ?? asked), change.now);
  // While a sibling's invitation is open, the answer was tried on it and has to count as a miss there.
  if (lock && tried.length === 0) throw lock;
  if (!canBeName(answer) && tried.every(({ childName }) => canBeName(childName ?? '')))
    throw new AppError('not_a_name');
  await recordMiss(change, tried, answer);
  return [];
}
