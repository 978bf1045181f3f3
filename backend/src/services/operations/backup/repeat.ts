// Replays for the journal entries whose first run needed a caller. They set the outcome, and notify nobody again.
import pg from 'pg';
import type { EntryOf } from '../../../gateways/journal/journal.gateway.ts';
import type { Change } from '../../change.ts';
import { hidePost } from '../../posts/publish.service.ts';
import { editableContent } from '../journal/edits.ts';
import { unseal } from '../journal/seal.ts';

export async function repeatEdit(change: Change, { table, id, sealed }: EntryOf<'edited'>): Promise<void> {
  const { ctx, tx } = change;
  const [row] = await editableContent[table](tx, { id });
  if (!row) return;
  let content: string;
  try {
    content = unseal(ctx, row, sealed);
  } catch (error) {
    // Release 0.1.0 journalled no edits. A post that it changed after this backup was upgraded with another key.
    if (table === 'Post') return hidePost(change, id);
    throw error;
  }
  const before = JSON.parse(row.content) as { rereadVersion?: number };
  const columns = Object.keys(before).map(pg.escapeIdentifier).join(', ');
  await tx.$executeRawUnsafe(
    `UPDATE "${table}" edited SET (${columns}) = (SELECT ${columns} FROM json_populate_record(edited, $1::text::json))
     WHERE id = $2::uuid`,
    content,
    id,
  );
  // Nobody in the backup has read a correction that was made after it.
  if ((JSON.parse(content) as typeof before).rereadVersion !== before.rereadVersion)
    await tx.readReceipt.deleteMany({ where: { postId: id } });
}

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
  const { userId, teacherId, silent } = entry;
  if ((await tx.user.count({ where: { id: { in: [userId, teacherId] } } })) < 2) return;
  await tx.invitationBlock.createMany({
    data: { userId, teacherId, silent, createdAt: now },
    skipDuplicates: true,
  });
}
