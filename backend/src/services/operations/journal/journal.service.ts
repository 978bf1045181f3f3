// Numbers the journal's entries, and keeps a copy of it beside the backups, where it outlives the data disk.
import type { HealthReport } from '@school-family/contract';
import type { Context } from '../../../context.ts';
import { float, int, listOf, text, word } from '../../../db/columns.ts';
import { jobKind } from '../../../db/queue.ts';
import { sql, type Connection } from '../../../db/sql.ts';
import { copyJournal } from '../../../gateways/journal/file.journal.ts';
import type { Journal, JournalEntry } from '../../../gateways/journal/journal.gateway.ts';
import { found } from '../../../lib/app-error.ts';

/** Enough for disks that take turns. Each copy costs every journalled change a write. */
const MOST_COPIES = 3;

export const repairCopiesJob = jobKind('journal.repair-copies', { cron: '* * * * *' });

const nextNumber = sql({
  gives: { sequence: float, copies: listOf(text) },
  text: () => `
    SELECT nextval('operations.journal_sequence')::float8 AS sequence,
      ARRAY(SELECT folder FROM operations.journal_copy) AS copies`,
});

const countMiss = sql({
  takes: { folder: text },
  text: ($) => `UPDATE operations.journal_copy SET missed = missed + 1 WHERE folder = ${$.folder}`,
});

/**
 * Call it last in a transaction, whose locks then make the numbers of two changes to one thing follow their
 * order. Returns the number. A copy that cannot be written does not stop the change, and is repaired later.
 */
export async function writeJournal(
  journal: Journal,
  on: Connection,
  entries: JournalEntry[],
): Promise<number> {
  const { sequence, copies } = found((await nextNumber(on, {}))[0]);
  const missed = await journal.append(entries, sequence, copies);
  for (const folder of copies) if (missed.includes(folder)) await countMiss(on, { folder });
  return sequence;
}

export const continueNumbersAfter = sql({
  takes: { sequence: float },
  text: ($) => `SELECT FROM setval('operations.journal_sequence', ${$.sequence}::bigint + 1, false)`,
});

/** From now on every entry is written there too. It counts as behind until `repairCopies` has filled it. */
export const addCopy = sql({
  takes: { folder: text },
  text: ($) => `
    WITH forgotten AS (
      DELETE FROM operations.journal_copy WHERE folder IN (
        SELECT folder FROM operations.journal_copy WHERE folder <> ${$.folder}
        ORDER BY sequence DESC OFFSET ${MOST_COPIES - 1}))
    INSERT INTO operations.journal_copy VALUES (${$.folder}, nextval('operations.journal_sequence'), 1)
    ON CONFLICT (folder) DO UPDATE SET sequence = excluded.sequence, missed = journal_copy.missed + 1`,
});

const copiesBehind = sql({
  gives: { folder: text, missed: int },
  text: () => 'SELECT folder, missed FROM operations.journal_copy WHERE missed > 0',
});

const markRepaired = sql({
  takes: { folder: text, missed: int },
  text: ($) =>
    `UPDATE operations.journal_copy SET missed = 0 WHERE folder = ${$.folder} AND missed = ${$.missed}`,
});

/** Returns the errors of the copies that still cannot be written, by folder. */
export async function repairCopies(on: Connection, journalDir: string): Promise<Map<string, unknown>> {
  const failures = new Map<string, unknown>();
  for (const copy of await copiesBehind(on, {})) {
    await copyJournal(journalDir, copy.folder).then(
      () => markRepaired(on, copy),
      (error: unknown) => failures.set(copy.folder, error),
    );
  }
  return failures;
}

export async function repairCopiesInBackground({ pool, config, log }: Context): Promise<void> {
  for (const [folder, err] of await repairCopies(pool, config.journalDir))
    log.warn({ err, folder }, 'the journal cannot be copied to a backup folder');
}

/** One whole copy is enough, since the other disks may be unplugged. */
export const copyState = sql({
  gives: { journalCopy: word<HealthReport['backup']['journalCopy']>() },
  text: () => `
    SELECT CASE WHEN count(*) = 0 THEN 'none' WHEN min(missed) = 0 THEN 'ok' ELSE 'behind' END AS "journalCopy"
    FROM operations.journal_copy`,
});
