import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import type pg from 'pg';
import type { ConnectedConfig } from '../../../config/config.ts';
import { OperatorError } from '../../../config/operator-error.ts';
import { migrator } from '../../../db/migrate.ts';
import { FileJournal } from '../../../gateways/journal/file.journal.ts';
import { MissingFileError, type StorageGateway } from '../../../gateways/storage/storage.gateway.ts';
import { fileKey } from '../../media/files.ts';
import { fingerprintOf } from '../installation.service.ts';
import {
  forEachFile,
  outlastTransactions,
  progressOf,
  withMaintenanceLock,
  type Report,
} from '../maintenance.ts';
import {
  addFile,
  MEDIA_PREFIX,
  openArchive,
  sealArchive,
  SECRET_FILE,
  shareFile,
  verifyArchive,
  type Archive,
  type Manifest,
} from './archive.ts';
import { backupName, listBackups, removeOldBackups, UNFINISHED } from './shelf.ts';
import { listTables, saveTable } from './tables.ts';

export interface BackupSource {
  config: ConnectedConfig;
  storage: StorageGateway;
  secret: Buffer;
  report: Report;
}

interface MediaFile {
  mediaId: string;
  key: string;
}

type Snapshot = Pick<Manifest, 'takenAt' | 'schemaVersion' | 'tables' | 'jobs'> & { files: MediaFile[] };

/** Writes a new backup into `shelf`, beside a running server if there is one, and returns its folder. */
export function backUp(source: BackupSource, shelf: string): Promise<string> {
  const { config, secret, report } = source;
  return withMaintenanceLock(config.databaseUrl, report, async (client) => {
    await mkdir(shelf, { recursive: true, mode: 0o700 });
    const fingerprint = fingerprintOf(secret);
    const earlier = (await listBackups(shelf)).filter((backup) => backup.fingerprint === fingerprint);
    const latest = earlier.findLast(({ finished }) => finished);
    const previous = latest && (await openArchive(latest.folder).catch(() => undefined));
    const folder = path.join(shelf, backupName(new Date(), fingerprint));
    const archive: Archive = { folder: folder + UNFINISHED, sums: new Map() };

    let absentMediaIds: string[];
    try {
      await addFile(archive, SECRET_FILE, Readable.from(secret));
      const { files, ...snapshot } = await saveDatabase(client, archive, report);
      absentMediaIds = await saveMedia(source, archive, files, previous);
      await sealArchive(archive, { ...snapshot, absentMediaIds, journalDir: config.journalDir });
      await verifyArchive(await openArchive(archive.folder), report);
      await new FileJournal(config.journalDir).markBackup(snapshot.takenAt);
      await rename(archive.folder, folder);
    } finally {
      await rm(archive.folder, { recursive: true, force: true });
    }
    await requireNothingLost(client, absentMediaIds, folder);
    await removeOldBackups(earlier, new Date(), report);
    return folder;
  });
}

async function saveDatabase(client: pg.Client, archive: Archive, report: Report): Promise<Snapshot> {
  // A change is journalled just before it commits, so those under way must end before the snapshot begins.
  const takenAt = new Date().toISOString();
  await outlastTransactions(client, 'writers');
  await client.query('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY');
  const schemaVersion = await migrator(client).getDatabaseVersion();
  const tables = await listTables(client);
  const tableDone = progressOf('Tables saved', tables.length, report);
  for (const table of tables) {
    await saveTable(client, archive, table);
    tableDone();
  }
  const jobs = await client.query<Manifest['jobs'][number]>(
    `SELECT name, data FROM pgboss.job WHERE state < 'completed' ORDER BY created_on`,
  );
  const media = await client.query<{ id: string; hasThumb: boolean }>(
    `SELECT id, "hasThumb" FROM "Media" WHERE state = 'ready'`,
  );
  await client.query('COMMIT');

  const files = media.rows.flatMap(({ id, hasThumb }) => [
    { mediaId: id, key: fileKey(id, 'file') },
    ...(hasThumb ? [{ mediaId: id, key: fileKey(id, 'thumb') }] : []),
  ]);
  return { takenAt, schemaVersion, tables, jobs: jobs.rows, files };
}

/** Returns the ids of media whose files storage no longer has. */
async function saveMedia(
  { storage, report }: BackupSource,
  archive: Archive,
  files: MediaFile[],
  previous: Archive | undefined,
): Promise<string[]> {
  const absent = new Set<string>();
  const fileDone = progressOf('Media files saved', files.length, report);
  await forEachFile(files, async ({ mediaId, key }) => {
    const name = MEDIA_PREFIX + key;
    try {
      // A finished file never changes, so the previous backup's copy is as good.
      const isShared = previous && (await shareFile(archive, name, previous));
      if (!isShared) await addFile(archive, name, await storage.read(key));
    } catch (error) {
      if (!(error instanceof MissingFileError)) throw error;
      absent.add(mediaId);
    }
    fileDone();
  });
  return [...absent];
}

/** A file that was deleted during the backup has no row left. One that still has its row is lost. */
async function requireNothingLost(
  client: pg.Client,
  absentMediaIds: string[],
  folder: string,
): Promise<void> {
  const { rowCount: lost } = await client.query('SELECT FROM "Media" WHERE id = ANY($1)', [absentMediaIds]);
  if (!lost) return;
  throw new OperatorError(
    `Storage lacks the files of ${lost} media item(s), so ${folder} is without them and older backups were ` +
      'kept. Check DATA_DIR and the S3 settings. Their ids are under absentMediaIds in its manifest.json.',
  );
}
