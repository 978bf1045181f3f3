import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import type pg from 'pg';
import type { ConnectedConfig } from '../../../config/config.ts';
import { OperatorError } from '../../../config/operator-error.ts';
import { json, text } from '../../../db/columns.ts';
import { withConnection } from '../../../db/connection.ts';
import { migrator } from '../../../db/migrate.ts';
import { sql } from '../../../db/sql.ts';
import { createJournal } from '../../../gateways/journal/index.ts';
import type { StorageGateway } from '../../../gateways/storage/storage.gateway.ts';
import { fingerprintOf, markBackedUp, markBackupFailed } from '../installation.service.ts';
import { addCopy, repairCopies, writeJournal } from '../journal/journal.service.ts';
import { outlastTransactions, progressOf, withMaintenanceLock, type PrintLine } from '../maintenance.ts';
import {
  addFile,
  beginArchive,
  finishArchive,
  openArchive,
  SECRET_FILE,
  verifyArchive,
  type Archive,
  type NewArchive,
} from './archive.ts';
import { newKey } from './encryption.ts';
import type { Manifest } from './manifest.ts';
import { listMediaFiles, requireNothingLost, saveMedia, type MediaFile } from './media.ts';
import {
  backupName,
  expiredAmong,
  journalCopyOn,
  listBackups,
  removeBackups,
  UNFINISHED,
  type ShelvedBackup,
} from './shelf.ts';
import { listTables, saveTable } from './tables.ts';

export interface BackupSource {
  config: ConnectedConfig;
  storage: StorageGateway;
  secret: Buffer;
  passphrase: string;
  print: PrintLine;
}

type Snapshot = Omit<Manifest, 'format' | 'fileCount' | 'absentMediaIds'> & { files: MediaFile[] };

const waitingJobs = sql({
  gives: { name: text, data: json<Manifest['jobs'][number]['data']>() },
  text: () => `SELECT name, data::json FROM pgboss.job WHERE state < 'completed' ORDER BY created_on`,
});

/** Writes a new backup into `shelf`, beside a running server if there is one, and returns its folder. */
export async function backUp(source: BackupSource, shelf: string): Promise<string> {
  const { databaseUrl } = source.config;
  try {
    return await withMaintenanceLock(databaseUrl, source.print, (client) =>
      renewShelf(client, source, shelf),
    );
  } catch (error) {
    // On a new connection, since the first may have been left in the middle of a COPY.
    await withConnection(databaseUrl, (client) => markBackupFailed(client, {}));
    throw error;
  }
}

/** Expired backups go whether or not the new one succeeds, since they hold what people have deleted. */
async function renewShelf(client: pg.Client, source: BackupSource, shelf: string): Promise<string> {
  const [fingerprint, now] = [fingerprintOf(source.secret), new Date()];
  await mkdir(shelf, { recursive: true, mode: 0o700 });
  const earlier = (await listBackups(shelf)).filter((backup) => backup.fingerprint === fingerprint);
  const finished = earlier.filter((backup) => backup.finished);
  const [expired, latest] = [expiredAmong(finished, now), finished.at(-1)];
  const unwanted = earlier.filter((backup) => !backup.finished || expired.includes(backup));
  // Removing them first makes room. The latest waits, so that its media can be shared.
  await removeBackups(
    unwanted.filter((backup) => backup !== latest),
    source.print,
  );
  try {
    await keepJournalIn(client, source, journalCopyOn(shelf, fingerprint));
    const folder = path.join(shelf, backupName((latest?.number ?? 0) + 1, now, fingerprint));
    await writeBackup(client, source, folder, await openToShare(source, latest));
    return folder;
  } finally {
    await removeBackups(
      unwanted.filter((backup) => backup === latest),
      source.print,
    );
  }
}

async function keepJournalIn(client: pg.Client, { config }: BackupSource, folder: string): Promise<void> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await addCopy(client, { folder });
  // A change that is under way may not know of the new copy.
  await outlastTransactions(client, 'writers');
  const failures = await repairCopies(client, config.journalDir);
  if (failures.has(folder)) throw failures.get(folder);
}

async function openToShare(source: BackupSource, latest?: ShelvedBackup): Promise<Archive | undefined> {
  try {
    const archive = latest && (await openArchive(latest.folder, source.passphrase));
    return archive?.key && archive;
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    source.print(`Every file is copied anew. ${error.message}`);
    return undefined;
  }
}

async function writeBackup(
  client: pg.Client,
  source: BackupSource,
  folder: string,
  previous: Archive | undefined,
): Promise<void> {
  const { storage, secret, passphrase, print } = source;
  try {
    const archive = await beginArchive(folder + UNFINISHED, previous?.key ?? (await newKey(passphrase)));
    await addFile(archive, SECRET_FILE, Readable.from(secret));
    const { files, ...snapshot } = await saveDatabase(client, source, archive);
    const absent = await saveMedia({ storage, archive, previous, print }, files);
    const absentMediaIds = absent.filter(({ isItem }) => isItem).flatMap(({ mediaIds }) => mediaIds);
    await finishArchive(archive, { ...snapshot, absentMediaIds });
    await verifyArchive(archive, print);
    await rename(archive.folder, folder);
    await requireNothingLost(client, absent, folder);
    await markBackedUp(client, { takenAt: new Date(snapshot.takenAt) });
  } finally {
    await rm(folder + UNFINISHED, { recursive: true, force: true });
  }
}

async function saveDatabase(client: pg.Client, source: BackupSource, archive: NewArchive): Promise<Snapshot> {
  const { config, print } = source;
  const takenAt = new Date().toISOString();
  const sequence = await writeJournal(createJournal(config), client, [{ kind: 'backup_begun', takenAt }]);
  // A change takes its number just before it commits, so those under way must end before the snapshot begins.
  await outlastTransactions(client, 'writers');
  await client.query('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY');
  const schemaVersion = await migrator(client).getDatabaseVersion();
  const tables = await listTables(client, {});
  const tableDone = progressOf('Tables saved', tables.length, print);
  for (const table of tables) {
    await saveTable(client, archive, table);
    tableDone();
  }
  const [jobs, files] = [await waitingJobs(client, {}), await listMediaFiles(client)];
  await client.query('COMMIT');
  return { takenAt, sequence, schemaVersion, journalDir: config.journalDir, tables, jobs, files };
}
