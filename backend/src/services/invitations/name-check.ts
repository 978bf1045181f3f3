import { foldName, invitationRules, nameMatches } from '@school-family/contract';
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

/**
 * The invitation that an answer joins, or null after a miss. `pending` holds all of the caller's in the class.
 * An answer is held against every one of them that is not locked, and a miss counts on each, so siblings'
 * invitations add no guesses. The class's lock keeps parallel answers in line.
 */
export async function checkName(
  change: Change,
  asked: Invitation,
  pending: Invitation[],
  answer: string,
): Promise<Invitation | null> {
  const isPending = pending.some(({ id }) => id === asked.id);
  // A sibling's name may have joined the one asked for, which then still leads to the others.
  const leadsOn = asked.state === 'joined' && asked.childName !== null;
  const named = pending.filter(({ childName }) => childName !== null);
  if (!isPending && !(leadsOn && named[0])) throw new AppError('invitation_ended');

  const tried = named.filter((invitation) => !lockOf(invitation, change.now));
  const fitting = tried.filter(({ childName }) => nameMatches(answer, childName ?? ''));
  const match =
    fitting.find(({ childName }) => foldName(childName ?? '') === foldName(answer)) ??
    fitting.find(({ id }) => id === asked.id) ??
    fitting[0];
  if (match) return match;
  if (asked.childName === null) return asked;
  if (!isPending && nameMatches(answer, asked.childName)) throw new AppError('invitation_ended');

  const lock = lockOf(isPending ? asked : (tried[0] ?? named[0] ?? asked), change.now);
  // Refusing here with no miss recorded would make a locked invitation a free way to try its sibling's name.
  if (lock && tried.length === 0) throw lock;
  await recordMiss(change, tried, answer);
  return null;
}
