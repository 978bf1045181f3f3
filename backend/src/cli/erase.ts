import { lostKinds, type DeletionPreview } from '@school-family/contract';
import type { Config } from '../config/config.ts';
import { OperatorError } from '../config/operator-error.ts';
import { transact } from '../services/change.ts';
import { deleteAccount } from '../services/deletion/account.service.ts';
import { previewDeletion } from '../services/deletion/preview.service.ts';
import { purgePending } from '../services/deletion/purge.service.ts';
import { findAccount } from '../services/operations/find-account.ts';
import { withServerData } from './database.ts';
import { quoted } from './terminal.ts';

function describe(preview: DeletionPreview): string[] {
  const counts = lostKinds.filter((kind) => kind !== 'children');
  const outcomes = { continues: 'carries on', archived: 'will be archived', erased: 'will be erased' };
  return [
    counts.map((name) => `${name}: ${preview[name]}`).join(', '),
    ...preview.classes.map(({ name, outcome }) => `class ${quoted(name)} ${outcomes[outcome]}`),
    ...preview.children.map(
      ({ name, stays }) =>
        `child ${quoted(name)} ${stays ? 'stays with another guardian' : 'will be erased'}`,
    ),
  ];
}

export async function erase(settings: Config, numberOrId: string, isConfirmed: boolean): Promise<void> {
  await withServerData(settings, async (ctx) => {
    const { id, displayName } = await findAccount(ctx, numberOrId);
    console.log(
      [`Account ${id}, ${quoted(displayName)}`, ...describe(await previewDeletion(ctx, id))].join('\n  '),
    );
    if (!isConfirmed) throw new OperatorError('Nothing was erased. Add --yes to erase it; there is no undo.');
    const { receiptId } = await transact(ctx, (change) => deleteAccount(change, id));
    console.log(`Deleted, with receipt ${receiptId}. Purging…`);
    await purgePending(ctx);
    console.log('Purged.');
  });
}
