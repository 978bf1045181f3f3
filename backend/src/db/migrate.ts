import type pg from 'pg';
import Postgrator from 'postgrator';
import { OperatorError } from '../config/operator-error.ts';
import { migrationsDir } from '../config/paths.ts';
import { advisoryLocks, withConnection } from './connection.ts';

/** Holds the tools' own bookkeeping, apart from the tables that the Prisma schema describes. */
export const OPERATIONS_SCHEMA = 'operations';

export function migrator(client: pg.Client): Postgrator {
  return new Postgrator({
    driver: 'pg',
    migrationPattern: `${migrationsDir.replace(/[\\*?()[\]{}]/g, '\\$&')}/*.sql`,
    schemaTable: `${OPERATIONS_SCHEMA}.migration`,
    newline: 'LF',
    execQuery: (sql) => client.query(sql),
  });
}

/** Brings the database up to date, all or nothing. Processes that start together take turns. */
export async function migrate(databaseUrl: string): Promise<void> {
  await withConnection(databaseUrl, async (client) => {
    await client.query('BEGIN');
    await applyMigrations(client);
    await client.query('COMMIT');
  });
}

/** Runs inside the caller's transaction. */
export async function applyMigrations(client: pg.Client, version = 'max'): Promise<void> {
  await client.query(`SELECT pg_advisory_xact_lock(${advisoryLocks.migration})`);
  const migrations = migrator(client);
  if ((await migrations.getDatabaseVersion()) > (await migrations.getMaxVersion())) {
    throw new OperatorError('The database was upgraded by a newer release. Run that release instead.');
  }
  await migrations.migrate(version);
}
