import { createHmac } from 'node:crypto';
import type pg from 'pg';
import { OperatorError } from '../../config/operator-error.ts';
import { advisoryLocks, withConnection } from '../../db/connection.ts';
import { OPERATIONS_SCHEMA } from '../../db/migrate.ts';

const INSTALLATION = `${OPERATIONS_SCHEMA}.installation`;

/** Tells one installation from another without giving its secret away. */
export const fingerprintOf = (secret: Buffer): string =>
  createHmac('sha256', secret).update('installation').digest('hex').slice(0, 16);

/** Binds a new database to this secret. */
export async function claimInstallation(databaseUrl: string, secret: Buffer): Promise<void> {
  await withConnection(databaseUrl, async (client) => {
    await client.query(`SELECT pg_advisory_lock(${advisoryLocks.migration})`);
    await recordInstallation(client, secret, { restoring: false });
  });
  await requireInstallation(databaseUrl, secret);
}

/** Refuses a database that was never served, is half restored, or is bound to another secret. */
export async function requireInstallation(databaseUrl: string, secret: Buffer): Promise<void> {
  const installation = await withConnection(databaseUrl, async (client) => {
    if (!(await client.query('SELECT WHERE to_regclass($1) IS NOT NULL', [INSTALLATION])).rowCount)
      return undefined;
    return (await client.query<{ fingerprint: string; restoring: boolean }>(`TABLE ${INSTALLATION}`)).rows[0];
  });
  if (!installation)
    throw new OperatorError("No server has run on this database. Use the server's settings.");
  if (installation.restoring) {
    throw new OperatorError(
      'A restore has not finished. If it was interrupted, run it again with --replace.',
    );
  }
  if (installation.fingerprint !== fingerprintOf(secret)) {
    throw new OperatorError(
      'This database was set up with another secret. Set SERVER_SECRET to the text of the file "secret" ' +
        "in the first server's DATA_DIR or in a backup.",
    );
  }
}

export async function recordInstallation(
  client: pg.Client,
  secret: Buffer,
  { restoring }: { restoring: boolean },
): Promise<void> {
  await client.query(`CREATE TABLE IF NOT EXISTS ${INSTALLATION} (fingerprint text, restoring boolean)`);
  await client.query(`INSERT INTO ${INSTALLATION} SELECT $1, $2 WHERE NOT EXISTS (TABLE ${INSTALLATION})`, [
    fingerprintOf(secret),
    restoring,
  ]);
}

export async function markRestored(client: pg.Client): Promise<void> {
  await client.query(`UPDATE ${INSTALLATION} SET restoring = false`);
}
