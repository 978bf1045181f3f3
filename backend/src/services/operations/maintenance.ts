import { setTimeout as sleep } from 'node:timers/promises';
import type pg from 'pg';
import { OperatorError } from '../../config/operator-error.ts';
import { bool, text } from '../../db/columns.ts';
import { advisoryLocks, OTHER_CLIENTS, withConnection } from '../../db/connection.ts';
import { sql } from '../../db/sql.ts';
import { found } from '../../lib/app-error.ts';

/** Receives lines for the operator to read. */
export type PrintLine = (line: string) => void;

const LONGEST_WAIT_MS = 120_000;
const PARALLEL_FILES = 8;

const tryLock = sql({ text: () => `SELECT WHERE pg_try_advisory_lock(${advisoryLocks.maintenance})` });

const newTransactionId = sql({
  gives: { xid: text },
  text: () => 'SELECT pg_current_xact_id()::xid::text AS xid',
});

const olderTransactions = sql({
  takes: { xid: text, readersToo: bool },
  text: ($) => `${OTHER_CLIENTS}
    AND (age(backend_xid) > age(${$.xid}::xid) OR (${$.readersToo} AND age(backend_xmin) > age(${$.xid}::xid)))`,
});

/** Backups, restores and scrubs take turns, across processes. */
export function withMaintenanceLock<T>(
  databaseUrl: string,
  print: PrintLine,
  work: (client: pg.Client) => Promise<T>,
): Promise<T> {
  return withConnection(databaseUrl, async (client) => {
    // Polled, because a statement that waits would hold a snapshot, which the scrub in turn waits for.
    for (let tries = 0; (await tryLock(client, {})).length === 0; tries++) {
      if (tries === 0) print('Waiting for a backup, restore or scrub to finish…');
      await sleep(250);
    }
    return work(client);
  });
}

/** Returns once the transactions under way now have ended: those that write, or those that read as well. */
export async function outlastTransactions(client: pg.Client, which: 'writers' | 'all'): Promise<void> {
  const { xid } = found((await newTransactionId(client, {}))[0]);
  const deadline = Date.now() + LONGEST_WAIT_MS;
  while ((await olderTransactions(client, { xid, readersToo: which === 'all' })).length > 0) {
    if (Date.now() > deadline) {
      throw new OperatorError(
        'A database transaction has been open for over two minutes. End it and try again.',
      );
    }
    await sleep(50);
  }
}

/** Returns a function to call for each item done. It reports every two seconds, and at the last. */
export function progressOf(label: string, total: number, print: PrintLine): () => void {
  let done = 0;
  let reportedAt = Date.now();
  return () => {
    if (++done < total && Date.now() - reportedAt < 2000) return;
    reportedAt = Date.now();
    print(`${label}: ${done} of ${total}`);
  };
}

/** Works on a few at a time, however many there are. After a failure it starts no more, and lets the rest end. */
export async function forEachFile<T>(items: Iterable<T>, work: (item: T) => Promise<void>): Promise<void> {
  // Leaving a loop over a generator closes it for every worker.
  const queue = (function* (): Generator<T> {
    yield* items;
  })();
  const worker = async (): Promise<void> => {
    for (const item of queue) await work(item);
  };
  const results = await Promise.allSettled(Array.from({ length: PARALLEL_FILES }, worker));
  for (const result of results) if (result.status === 'rejected') throw result.reason;
}
