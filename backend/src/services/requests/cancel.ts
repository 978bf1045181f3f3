// Closing a request that is not to be carried out. These need no caller and do nothing the second time, so
// removals, deletions and the replay after a restore use them too.

import { nextDoseAt, seoulDate, type CancelReason } from '@school-family/contract';
import type { Prisma, Request as RequestRow } from '../../db/generated/client.ts';
import { userIdsOf } from '../access/recipients.ts';
import type { Change } from '../change.ts';
import { notify } from '../notify.ts';
import { about, holdRequest, isAttended, refreshViewers } from './changes.ts';

/** Doses that are still to be given. One for a past day is left as it is: nobody waits for it any more. */
function comingDoses(now: Date): Prisma.RequestWhereInput {
  return {
    type: 'medication',
    state: { not: 'completed' },
    withdrawnAt: null,
    date: { gte: seoulDate(now) },
  };
}

/** Without a reason, it is the sender who withdraws the request. */
async function close(change: Change, request: RequestRow, cancelReason?: CancelReason): Promise<void> {
  const { tx, now } = change;
  const isComingDose = request.type === 'medication' && request.date >= seoulDate(now);
  const wasAccepted = isComingDose && request.state === 'acknowledged';
  // A teacher may have read a dose without acknowledging it, and its sender is no longer there to stop them.
  const mayStillBeGiven = wasAccepted || request.awaitsConfirmation || cancelReason === 'sender_left';
  const awaitsConfirmation = mayStillBeGiven && cancelReason !== 'no_teacher';
  await tx.request.update({
    where: { id: request.id },
    data: {
      withdrawnAt: now,
      cancelReason,
      awaitsConfirmation,
      dueAt: nextDoseAt(request, now),
      updatedAt: now,
    },
  });

  const viewers = (await refreshViewers(change, request)).filter(
    ({ userId }) => userId !== request.parentId || cancelReason === 'no_teacher',
  );
  const subject = cancelReason
    ? about(request, 'request_cancelled')
    : about(request, 'request_withdrawn', request.parentId ?? undefined);
  const isTexted = { teacher: awaitsConfirmation, parent: wasAccepted && !!cancelReason };
  for (const role of ['teacher', 'parent'] as const) {
    const text = isTexted[role] ? 'dose_cancelled' : undefined;
    await notify(change, userIdsOf(viewers, role), { ...subject, text });
  }
}

export async function markWithdrawn(change: Change, requestId: string): Promise<void> {
  const request = await holdRequest(change, requestId);
  if (!request || request.withdrawnAt) return;
  await close(change, request);
  change.journal({ kind: 'request_withdrawn', requestId });
}

/** The caller holds the class's lock exclusively, so no teacher can complete one of these meanwhile. */
async function cancelAll(
  change: Change,
  where: Prisma.RequestWhereInput,
  reason: CancelReason,
): Promise<void> {
  for (const request of await change.tx.request.findMany({ where })) await close(change, request, reason);
}

/** For someone who is no longer the child's guardian, so that their consent no longer holds. */
export function cancelDosesOfSender(
  change: Change,
  { childId, userId }: { childId: string; userId: string },
): Promise<void> {
  return cancelAll(change, { childId, parentId: userId, ...comingDoses(change.now) }, 'sender_left');
}

/** Does nothing while the class has a teacher who can sign in. */
export async function cancelUnattendedDoses(change: Change, classId: string): Promise<void> {
  if (await isAttended(change, classId)) return;
  await cancelAll(change, { classId, ...comingDoses(change.now) }, 'no_teacher');
  await change.tx.request.updateMany({
    where: { classId, awaitsConfirmation: true },
    data: { awaitsConfirmation: false },
  });
}

/**
 * Call it before a sender's or a child's requests are deleted. A dose that someone may be counting on must not just
 * vanish, so its row stays, with nothing that the family wrote and no link to whoever is being erased.
 */
export async function cancelErasedDoses(
  change: Change,
  owner: { parentId: string } | { childId: string },
): Promise<void> {
  const { tx, now } = change;
  const doses = await tx.request.findMany({
    where: { parentId: { not: null }, ...owner, OR: [comingDoses(now), { awaitsConfirmation: true }] },
  });
  const ids = { in: doses.map(({ id }) => id) };
  await tx.notification.deleteMany({ where: { requestId: ids } });
  for (const dose of doses) await close(change, dose, 'data_deleted');
  await tx.request.updateMany({
    where: { id: ids },
    data: { parentId: null, medicineName: null, dose: null, times: [], notes: null, draftId: null },
  });
  if ('childId' in owner)
    await tx.request.updateMany({ where: { ...owner, parentId: null }, data: { childId: null } });
}

export interface Confirmation {
  requestId: string;
  teacherId: string;
  confirmedAt: string;
}

export async function markConfirmed(change: Change, confirmation: Confirmation): Promise<void> {
  const { requestId, teacherId, confirmedAt } = confirmation;
  const request = await holdRequest(change, requestId);
  if (!request?.awaitsConfirmation) return;
  // A backup can be older than the teacher's account.
  const teacher = await change.tx.user.findUnique({ where: { id: teacherId } });
  await change.tx.request.update({
    where: { id: requestId },
    data: { awaitsConfirmation: false, confirmedBy: teacher?.id, confirmedAt, updatedAt: change.now },
  });
  await refreshViewers(change, request);
  change.journal({ kind: 'withdrawal_confirmed', requestId, teacherId, confirmedAt });
}
