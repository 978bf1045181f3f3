// Replays for the journal entries whose first run needed a caller. They set the outcome, and notify nobody again.
import pg from 'pg';
import type { Prisma } from '../../../db/generated/client.ts';
import type { EntryOf } from '../../../gateways/journal/journal.gateway.ts';
import type { Change } from '../../change.ts';
import { hidePost } from '../../posts/publish.service.ts';
import { editableContent } from '../journal/edits.ts';
import { unseal } from '../journal/seal.ts';

interface PostContent {
  rereadVersion: number;
  slip: Prisma.SlipUncheckedCreateInput | null;
}

export async function repeatEdit(change: Change, { table, id, sealed }: EntryOf<'edited'>): Promise<void> {
  const { ctx, tx } = change;
  const [row] = await editableContent[table](tx, { id });
  if (!row) return;
  const content = unseal(ctx, row, sealed);
  if (content === null) {
    // A post that release 0.1.0 edited after this backup got another key at the upgrade. Its text here is outdated.
    if (table === 'Post') await hidePost(change, id);
    return;
  }
  const { slip: _slip, ...before } = JSON.parse(row.content) as PostContent;
  const columns = Object.keys(before).map(pg.escapeIdentifier).join(', ');
  await tx.$executeRawUnsafe(
    `UPDATE "${table}" edited SET (${columns}) = (SELECT ${columns} FROM json_populate_record(edited, $1::text::json))
     WHERE id = $2::uuid`,
    content,
    id,
  );
  if (table !== 'Post') return;

  const { slip, rereadVersion } = JSON.parse(content) as PostContent;
  const where = { postId: id };
  await (slip ? tx.slip.upsert({ where, create: slip, update: slip }) : tx.slip.deleteMany({ where }));
  // Nobody in the backup has read a correction that was made after it.
  if (rereadVersion !== before.rereadVersion) await tx.readReceipt.deleteMany({ where });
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
