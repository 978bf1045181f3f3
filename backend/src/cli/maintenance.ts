import path from 'node:path';
import type { Config } from '../config/config.ts';
import { OperatorError } from '../config/operator-error.ts';
import { saveSecret, secretFile } from '../config/secret.ts';
import { migrate } from '../db/migrate.ts';
import { createStorage } from '../gateways/storage/index.ts';
import { backUp } from '../services/operations/backup/backup.service.ts';
import {
  restoreBackup,
  verifyBackup,
  type RestoreChoices,
} from '../services/operations/backup/restore.service.ts';
import { claimInstallation } from '../services/operations/installation.service.ts';
import { scrubDatabase } from '../services/operations/scrub.service.ts';
import { withDatabase, withExistingDatabase } from './database.ts';

const print = console.log;

export async function backup(settings: Config, shelf: string): Promise<void> {
  await withExistingDatabase(settings, async (config) => {
    const passphrase = config.backupPassphrase;
    if (!passphrase) {
      throw new OperatorError(
        'Backups are encrypted, so set BACKUP_PASSPHRASE. Keep it somewhere else than this machine too: no ' +
          'backup can be restored without it.',
      );
    }
    await migrate(config.databaseUrl);
    const secret = await claimInstallation(config);
    const source = { config, secret, passphrase, storage: createStorage(config), print };
    print(`Backup written and verified: ${await backUp(source, path.resolve(shelf))}`);
  });
}

export async function restore(settings: Config, folder: string, choices: RestoreChoices): Promise<void> {
  const verified = await verifyBackup(path.resolve(folder), settings.backupPassphrase, print);
  await withDatabase(settings, async (config) => {
    await restoreBackup(config, verified, choices, print);
    // What the replay deleted, and what was replaced, would stay readable until the night.
    if (config.isDatabaseEmbedded) await scrubDatabase(config.databaseUrl, config.dataDir, print);
  });
  print(`Restored the backup of ${verified.manifest.takenAt}. Everyone has to sign in again.`);
}

export async function restoreSecret(settings: Config, folder: string): Promise<void> {
  const { secret } = await verifyBackup(path.resolve(folder), settings.backupPassphrase, print);
  await withExistingDatabase(settings, async (config) => {
    await migrate(config.databaseUrl);
    // Refuses the backup of another installation.
    await claimInstallation({ ...config, serverSecret: secret.toString() });
  });
  await saveSecret(settings.dataDir, secret);
  print(`Restored ${secretFile(settings.dataDir)}, and nothing else.`);
}

export async function scrub(settings: Config): Promise<void> {
  if (settings.databaseUrl) {
    throw new OperatorError(
      'DATABASE_URL is set, and scrub works on the embedded database only. ' +
        'docs/operating.md gives the steps for a PostgreSQL of your own.',
    );
  }
  await withExistingDatabase(settings, (config) => scrubDatabase(config.databaseUrl, config.dataDir, print));
  print('Scrubbed.');
}
