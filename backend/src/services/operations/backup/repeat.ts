// Replays for the journal entries whose first run needed a caller. They set the outcome, and notify nobody again.
import type { EntryOf } from '../../../gateways/journal/journal.gateway.ts';
import type { Change } from '../../change.ts';

export async function repeatMove({ tx }: Change, entry: EntryOf<'request_moved'>): Promise<void> {
  const { requestId, state, movedAt } = entry;
  const teacherId = (await tx.user.findUnique({ where: { id: entry.teacherId } }))?.id;
  const step =
    state === 'completed'
      ? { completedBy: teacherId, completedAt: movedAt }
      : { acknowledgedBy: teacherId, acknowledgedAt: movedAt };
  await tx.request.updateMany({
    where: { id: requestId, state: { not: 'completed' } },
    data: { ...step, state, updatedAt: movedAt },
  });
  await tx.notification.updateMany({
    where: { requestId, userId: entry.teacherId, readAt: null },
    data: { readAt: movedAt },
  });
}

export async function repeatDecline({ tx, now }: Change, invitationId: string): Promise<void> {
  await tx.invitation.updateMany({
    where: { id: invitationId, state: 'pending' },
    data: { state: 'declined', endedAt: now },
  });
}

export async function repeatBlock({ tx, now }: Change, entry: EntryOf<'teacher_blocked'>): Promise<void> {
  const { userId, teacherId, silent, invitationId } = entry;
  // Someone who signed up only to refuse is not in the backup. An empty account on that number holds their block.
  const phone = invitationId && (await tx.invitation.findUnique({ where: { id: invitationId } }))?.phone;
  if (phone)
    await tx.user.createMany({
      data: { id: userId, phone, createdAt: now, lastSeenAt: now },
      skipDuplicates: true,
    });
  if ((await tx.user.count({ where: { id: { in: [userId, teacherId] } } })) < 2) return;
  await tx.invitationBlock.createMany({
    data: { userId, teacherId, silent, createdAt: now },
    skipDuplicates: true,
  });
}
