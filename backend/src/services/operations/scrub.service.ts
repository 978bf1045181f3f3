import { statfs } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { OperatorError } from '../../config/operator-error.ts';
import type { Context } from '../../context.ts';
import { jobKind } from '../../db/queue.ts';
import { outlastTransactions, progressOf, withMaintenanceLock } from './maintenance.ts';
import type { PrintLine } from './maintenance.ts';

/** While the scrub waits for a table, requests queue behind it, so it waits this long at most. */
const LOCK_WAIT = '200ms';
const RETRY_PAUSE_MS = 1000;
const MOST_TRIES = 300;
const LOCK_REFUSALS = ['55P03', '40P01'];
const SPARE_BYTES = 64 * 2 ** 20;

interface Table {
  name: string;
  bytes: number;
}

export const scrubNightlyJob = jobKind('scrub', { cron: '20 3 * * *', timeoutSec: 3 * 3600 });

/** Every night and not only after a purge, since posts and invitations are erased daily too. */
export async function scrubNightly({ config, log }: Context): Promise<void> {
  if (!config.isDatabaseEmbedded) return;
  await scrubDatabase(config.databaseUrl, config.dataDir, (line) => log.info(`scrub: ${line}`)).catch(
    (error) => {
      if (error instanceof OperatorError) log.error(`scrub: ${error.message}`);
      throw error;
    },
  );
}

/**
 * Deleted rows stay readable in table files, in the planner's statistics and in the write-ahead log. This
 * writes all three anew from the rows that are left. It needs a superuser, and `wal_recycle=off`.
 */
export async function scrubDatabase(
  databaseUrl: string,
  dataDir: string,
  print: PrintLine = () => undefined,
): Promise<void> {
  await withMaintenanceLock(databaseUrl, print, async (client) => {
    const { rows: tables } = await client.query<Table>(`
      SELECT relid::regclass::text AS name, pg_total_relation_size(relid)::float8 AS bytes
      FROM pg_stat_user_tables JOIN pg_class ON pg_class.oid = relid WHERE relkind = 'r'`);
    const { bavail, bsize } = await statfs(dataDir);
    requireSpace(tables, bavail * bsize);
    await client.query(`SET lock_timeout = '${LOCK_WAIT}'`);

    // A rewrite keeps any deleted row that an older transaction could still see.
    await outlastTransactions(client, 'all');
    const tableDone = progressOf('Tables rewritten', tables.length, print);
    for (const { name } of tables) {
      await givingWay(client, `VACUUM FULL ${name}`, print);
      // ANALYZE alone would keep the old sample values of a table that is now empty.
      const forget = `DELETE FROM pg_statistic WHERE starelid = ${client.escapeLiteral(name)}::regclass`;
      await givingWay(
        client,
        `LOCK ${name} IN SHARE UPDATE EXCLUSIVE MODE; ${forget}; ANALYZE ${name}`,
        print,
      );
      tableDone();
    }
    await outlastTransactions(client, 'all');
    await givingWay(client, 'VACUUM FULL pg_statistic', print);
    await retireLog(client);
  });
}

/** A table exists twice while it is rewritten, and the write-ahead log takes a copy of every one. */
export function requireSpace(tables: Table[], freeBytes: number): void {
  const sizes = tables.map(({ bytes }) => bytes);
  const needed = Math.max(0, ...sizes) + sizes.reduce((sum, bytes) => sum + bytes, SPARE_BYTES);
  if (freeBytes >= needed) return;
  const megabytes = (bytes: number): number => Math.ceil(bytes / 2 ** 20);
  throw new OperatorError(
    `A scrub needs ${megabytes(needed)} MB free in DATA_DIR, and there are ${megabytes(freeBytes)} MB.`,
  );
}

async function givingWay(client: pg.Client, sql: string, print: PrintLine): Promise<void> {
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    try {
      await client.query(sql);
      return;
    } catch (error) {
      if (!(error instanceof pg.DatabaseError && LOCK_REFUSALS.includes(error.code ?? ''))) throw error;
      if (tries === 0) print('A table is in use. Giving way, and trying again…');
      await sleep(RETRY_PAUSE_MS);
    }
  }
  throw new OperatorError('A table stayed in use, so the scrub did not finish. Run it again.');
}

async function retireLog(client: pg.Client): Promise<void> {
  for (let round = 0; round < 2; round++) {
    await client.query('SELECT pg_switch_wal()');
    await client.query('CHECKPOINT');
  }
}
