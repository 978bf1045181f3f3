import { setTimeout as sleep } from 'node:timers/promises';
import type pg from 'pg';
import { OperatorError } from '../../config/operator-error.ts';
import { advisoryLocks, withConnection } from '../../db/connection.ts';

/** Receives lines for the operator to read. */
export type Report = (line: string) => void;

const LONGEST_WAIT_MS = 120_000;
const PARALLEL_FILES = 8;

/** Backups, restores and scrubs take turns, across processes. */
export function withMaintenanceLock<T>(
  databaseUrl: string,
  report: Report,
  work: (client: pg.Client) => Promise<T>,
): Promise<T> {
  return withConnection(databaseUrl, async (client) => {
    // Polled, because a statement that waits would hold a snapshot, which the scrub in turn waits for.
    const tryLock = `SELECT WHERE pg_try_advisory_lock(${advisoryLocks.maintenance})`;
    for (let tries = 0; (await client.query(tryLock)).rowCount === 0; tries++) {
      if (tries === 0) report('Waiting for a backup, restore or scrub to finish…');
      await sleep(250);
    }
    return work(client);
  });
}

/** Returns once the transactions under way now have ended: those that write, or those that read as well. */
export async function outlastTransactions(client: pg.Client, which: 'writers' | 'all'): Promise<void> {
  const { rows } = await client.query<{ xid: string }>('SELECT pg_current_xact_id()::xid AS xid');
  const older = `SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND pid <> pg_backend_pid() AND backend_type = 'client backend'
      AND (age(backend_xid) > age($1::xid) OR ($2 AND age(backend_xmin) > age($1::xid)))`;
  const deadline = Date.now() + LONGEST_WAIT_MS;
  while ((await client.query(older, [rows[0]?.xid, which === 'all'])).rowCount !== 0) {
    if (Date.now() > deadline) {
      throw new OperatorError(
        'A database transaction has been open for over two minutes. End it and try again.',
      );
    }
    await sleep(50);
  }
}

/** Returns a function to call for each item done. It reports every two seconds, and at the last. */
export function progressOf(label: string, total: number, report: Report): () => void {
  let done = 0;
  let reportedAt = Date.now();
  return () => {
    if (++done < total && Date.now() - reportedAt < 2000) return;
    reportedAt = Date.now();
    report(`${label}: ${done} of ${total}`);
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
