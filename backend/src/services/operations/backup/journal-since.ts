// Finds the changes that were made after a backup, in whichever copies of the journal have survived.
import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type pg from 'pg';
import type { Config } from '../../../config/config.ts';
import { OperatorError } from '../../../config/operator-error.ts';
import {
  copyJournal,
  readJournal,
  unnumberedBackups,
  type JournalLine,
} from '../../../gateways/journal/file.journal.ts';
import { addCopy, continueNumbersAfter, repairCopies } from '../journal/journal.service.ts';
import type { PrintLine } from '../maintenance.ts';
import type { Manifest } from './manifest.ts';
import { journalCopyOn } from './shelf.ts';

export interface JournalPlaces {
  /** Where the restored server will keep it. */
  own: string;
  /** Where the backed-up server kept it. */
  original: string;
  onShelf: string;
}

/** Nothing undoes these, so repeating one that the backup already has does no harm. */
const FINAL: JournalLine['kind'][] = [
  'account_deleted',
  'child_erased',
  'member_removed',
  'post_deleted',
  'media_erased',
  'comment_deleted',
  'request_withdrawn',
];

export function journalPlaces(
  config: Config,
  folder: string,
  manifest: Manifest,
  fingerprint: string,
): JournalPlaces {
  const onShelf = journalCopyOn(path.dirname(folder), fingerprint);
  return { own: config.journalDir, original: manifest.journalDir, onShelf };
}

function isAfter({ sequence, takenAt }: Manifest, line: JournalLine): boolean {
  if (sequence || line.sequence) return (line.sequence ?? 0) > (sequence ?? 0);
  // Both are from release 0.1.0, which had only the clock to go by.
  return line.at >= takenAt || FINAL.includes(line.kind);
}

export function journalSince(places: JournalPlaces, manifest: Manifest): Promise<JournalLine[]> {
  return readJournal([places.own, places.original, places.onShelf], (line) => isAfter(manifest, line));
}

/** Tells the journal that goes with a backup from one that was begun afresh. */
async function knowsBackup(folder: string, { takenAt }: Manifest): Promise<boolean> {
  const lines = await readJournal(
    [folder],
    (line) => line.kind === 'backup_begun' && line.takenAt === takenAt,
  );
  return lines.length > 0 || (await unnumberedBackups(folder)).includes(takenAt);
}

export async function requireJournal(
  { own, original, onShelf }: JournalPlaces,
  manifest: Manifest,
): Promise<void> {
  for (const folder of [onShelf, own, original]) if (await knowsBackup(folder, manifest)) return;
  throw new OperatorError(
    `There is no journal for this backup in ${onShelf} or ${own}, so whatever was deleted or removed after ` +
      `${manifest.takenAt} would come back. Set JOURNAL_DIR to the journal. If it is lost, add --without-journal.`,
  );
}

/** Gives the restored server the whole journal, and has it go on from where the other stopped. */
export async function takeOverJournal(
  client: pg.Client,
  { own, original, onShelf }: JournalPlaces,
  manifest: Manifest,
  since: JournalLine[],
  print: PrintLine,
): Promise<void> {
  await mkdir(own, { recursive: true, mode: 0o700 });
  for (const folder of [original, onShelf]) await copyJournal(folder, own);
  await continueNumbersAfter(client, { sequence: since.at(-1)?.sequence ?? manifest.sequence ?? 0 });
  if (!existsSync(onShelf)) return;
  // What someone deletes in a rehearsal must not be deleted from the real school at its next restore.
  if (own !== original && (await knowsBackup(original, manifest))) {
    print(
      `${original} is still there, so this copy writes nothing to the backup folder until it is backed up.`,
    );
    return;
  }
  await addCopy(client, { folder: onShelf });
  await repairCopies(client, own);
}
