import pg from 'pg';
import type { Prisma } from '../../../db/generated/client.ts';
import type { EntryOf } from '../../../gateways/journal/journal.gateway.ts';
import type { Change } from '../../change.ts';
import { hidePost } from '../../posts/publish.service.ts';
import { listedName } from '../../roster/child-name.ts';
import { askForName } from '../../roster/rename.service.ts';
import { settleRoster } from '../../roster/settle.ts';
import { editableContent } from '../journal/edits.ts';
import { unseal } from '../journal/seal.ts';

/** The parts of a row's content that have consequences in other tables. */
interface Content {
  name?: string;
  rereadVersion?: number;
  slip?: Prisma.SlipUncheckedCreateInput | null;
}

export async function repeatEdit(change: Change, { table, id, sealed }: EntryOf<'edited'>): Promise<void> {
  const [row] = await editableContent[table](change.tx, { id });
  if (!row) return;
  const content = unseal(change.ctx, row, sealed);
  if (content === null) {
    // A post that release 0.1.0 edited after this backup got another key at the upgrade. Its text here is outdated.
    if (table === 'Post') await hidePost(change, id);
    return;
  }
  const [before, after] = [JSON.parse(row.content) as Content, JSON.parse(content) as Content];
  const columns = Object.keys(before)
    .filter((name) => name !== 'slip')
    .map(pg.escapeIdentifier)
    .join(', ');
  await change.tx.$executeRawUnsafe(
    `UPDATE "${table}" edited SET (${columns}) = (SELECT ${columns} FROM json_populate_record(edited, $1::text::json))
     WHERE id = $2::uuid`,
    content,
    id,
  );
  if (table === 'Post') await followPost(change, id, before, after);
  if (table === 'Child' && after.name !== before.name) await followListedName(change, id);
}

async function followPost({ tx }: Change, postId: string, before: Content, after: Content): Promise<void> {
  const [where, { slip }] = [{ postId }, after];
  await (slip ? tx.slip.upsert({ where, create: slip, update: slip }) : tx.slip.deleteMany({ where }));
  // Nobody in the backup has read a correction that was made after it.
  if (after.rereadVersion !== before.rereadVersion) await tx.readReceipt.deleteMany({ where });
}

async function followListedName(change: Change, id: string): Promise<void> {
  const child = await change.tx.child.findUniqueOrThrow({ where: { id } });
  const name = listedName(child);
  if (name) await askForName(change, id, name);
  await settleRoster(change, child.classId);
}
