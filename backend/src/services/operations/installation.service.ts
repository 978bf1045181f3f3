// One row binds a database to the secret that it was set up with, and holds the state of restores and backups.
import { createHmac } from 'node:crypto';
import { existsSync } from 'node:fs';
import type { ConnectedConfig } from '../../config/config.ts';
import { OperatorError } from '../../config/operator-error.ts';
import { loadSecret, secretFile } from '../../config/secret.ts';
import { bool, orNull, text, time } from '../../db/columns.ts';
import { withLock } from '../../db/connection.ts';
import { sql } from '../../db/sql.ts';
import { unnumberedBackups } from '../../gateways/journal/file.journal.ts';

const HOW_TO_RECOVER =
  'Get it back with "school-family restore-secret BACKUP_DIR", or set SERVER_SECRET to the text of the ' +
  `file "secret" in the first server's DATA_DIR.`;

/** Tells one installation from another without giving its secret away. */
export const fingerprintOf = (secret: Buffer): string =>
  createHmac('sha256', secret).update('installation').digest('hex').slice(0, 16);

export const readInstallation = sql({
  gives: { fingerprint: text, restoring: bool, backedUpAt: orNull(time), backupFailed: bool },
  text: () => 'TABLE operations.installation',
});

export const recordInstallation = sql({
  takes: { fingerprint: text, restoring: bool },
  text: ($) => `INSERT INTO operations.installation VALUES (${$.fingerprint}, ${$.restoring})`,
});

export const markRestored = sql({ text: () => 'UPDATE operations.installation SET restoring = false' });

export const markBackedUp = sql({
  takes: { takenAt: time },
  text: ($) => `UPDATE operations.installation SET "backedUpAt" = ${$.takenAt}, "backupFailed" = false`,
});

export const markBackupFailed = sql({
  text: () => 'UPDATE operations.installation SET "backupFailed" = true',
});

/**
 * Returns the secret of a migrated database. Only a new database gets a new one. It refuses a database that is
 * half restored, or whose secret is not the one at hand.
 */
export function claimInstallation(config: ConnectedConfig): Promise<Buffer> {
  return withLock(config.databaseUrl, 'migration', async (client) => {
    const [installation] = await readInstallation(client, {});
    if (installation?.restoring)
      throw new OperatorError(
        'A restore has not finished. If it was interrupted, run it again with --replace.',
      );
    const file = secretFile(config.dataDir);
    if (installation && !config.serverSecret && !existsSync(file))
      throw new OperatorError(`This database needs its secret, and ${file} is missing. ${HOW_TO_RECOVER}`);

    const secret = await loadSecret(config);
    const fingerprint = fingerprintOf(secret);
    if (!installation) await recordInstallation(client, { fingerprint, restoring: false });
    else if (installation.fingerprint !== fingerprint)
      throw new OperatorError(`This database was set up with another secret. ${HOW_TO_RECOVER}`);

    // So that /health notices if the backups of release 0.1.0 stop at the upgrade, for want of a passphrase.
    const takenAt = !installation?.backedUpAt && (await unnumberedBackups(config.journalDir)).at(-1);
    if (takenAt) await markBackedUp(client, { takenAt: new Date(takenAt) });
    return secret;
  });
}
