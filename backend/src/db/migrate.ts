import type pg from 'pg';
import Postgrator from 'postgrator';
import { OperatorError } from '../config/operator-error.ts';
import { migrationsDir } from '../config/paths.ts';
import { advisoryLocks, isInUse, withConnection } from './connection.ts';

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

/** For a command that runs beside the server: it must not set a database up, or migrate one under an older server. */
export function requireServedDatabase(databaseUrl: string): Promise<void> {
  return withConnection(databaseUrl, async (client) => {
    const migrations = migrator(client);
    const version = await migrations.getDatabaseVersion();
    if (version === 0)
      throw new OperatorError("No server has run on this database. Use the server's settings.");
    if (version < (await migrations.getMaxVersion()) && (await isInUse(client)))
      throw new OperatorError(
        'A server of an older release is using the database. Restart it with this release first.',
      );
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
