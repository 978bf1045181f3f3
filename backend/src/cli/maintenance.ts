import path from 'node:path';
import type { Config } from '../config/config.ts';
import { OperatorError } from '../config/operator-error.ts';
import { loadSecret } from '../config/secret.ts';
import { createStorage } from '../gateways/storage/index.ts';
import { backUp } from '../services/operations/backup/backup.service.ts';
import {
  restoreBackup,
  verifyBackup,
  type RestoreChoices,
} from '../services/operations/backup/restore.service.ts';
import { requireInstallation } from '../services/operations/installation.service.ts';
import { scrubDatabase } from '../services/operations/scrub.service.ts';
import { requireExistingData, withDatabase } from './database.ts';

const report = console.log;

export async function backup(settings: Config, shelf: string): Promise<void> {
  requireExistingData(settings);
  await withDatabase(settings, async (config) => {
    const secret = await loadSecret(config);
    await requireInstallation(config.databaseUrl, secret);
    const folder = await backUp(
      { config, secret, storage: createStorage(config), report },
      path.resolve(shelf),
    );
    report(`Backup written and verified: ${folder}`);
  });
}

export async function restore(settings: Config, folder: string, choices: RestoreChoices): Promise<void> {
  const verified = await verifyBackup(path.resolve(folder), report);
  await withDatabase(settings, async (config) => {
    await restoreBackup(config, verified, choices, report);
    // What the replay deleted, and what was replaced, would stay readable until the night.
    if (config.isDatabaseEmbedded) await scrubDatabase(config.databaseUrl, config.dataDir, report);
  });
  report(`Restored the backup of ${verified.manifest.takenAt}. Everyone has to sign in again.`);
}

export async function scrub(settings: Config): Promise<void> {
  if (settings.databaseUrl) {
    throw new OperatorError(
      'DATABASE_URL is set, and scrub works on the embedded database only. ' +
        'docs/operating.md gives the steps for a PostgreSQL of your own.',
    );
  }
  requireExistingData(settings);
  await withDatabase(settings, (config) => scrubDatabase(config.databaseUrl, config.dataDir, report));
  report('Scrubbed.');
}
