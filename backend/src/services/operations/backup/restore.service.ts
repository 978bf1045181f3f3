import { createReadStream, existsSync } from 'node:fs';
import { mkdir, readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type pg from 'pg';
import type { Config, ConnectedConfig } from '../../../config/config.ts';
import { OperatorError } from '../../../config/operator-error.ts';
import { secretFile } from '../../../config/secret.ts';
import { openContext, type Context } from '../../../context.ts';
import { advisoryLocks } from '../../../db/connection.ts';
import { applyMigrations, migrator, OPERATIONS_SCHEMA } from '../../../db/migrate.ts';
import { jobKinds } from '../../../db/queue.ts';
import { FileJournal } from '../../../gateways/journal/file.journal.ts';
import { createStorage } from '../../../gateways/storage/index.ts';
import type { StorageGateway } from '../../../gateways/storage/storage.gateway.ts';
import { transact } from '../../change.ts';
import { purgePending } from '../../deletion/purge.service.ts';
import { eraseMedia, removeErasedFiles } from '../../media/erase.ts';
import { mediaIdOfKey } from '../../media/files.ts';
import { markRestored, recordInstallation } from '../installation.service.ts';
import { forEachFile, progressOf, withMaintenanceLock, type Report } from '../maintenance.ts';
import {
  MEDIA_PREFIX,
  openArchive,
  SECRET_FILE,
  verifyArchive,
  type Archive,
  type Manifest,
} from './archive.ts';
import { replayJournal } from './replay.ts';
import { listBackups } from './shelf.ts';
import { holdsRows, loadTables } from './tables.ts';

export interface VerifiedBackup {
  archive: Archive;
  manifest: Manifest;
  secret: Buffer;
}

export interface RestoreChoices {
  replace: boolean;
  withoutJournal: boolean;
}

/** Takes one backup, or the folder that holds them, which means the newest. */
export async function verifyBackup(folder: string, report: Report): Promise<VerifiedBackup> {
  const shelved = existsSync(folder) ? (await listBackups(folder)).filter(({ finished }) => finished) : [];
  if (new Set(shelved.map(({ fingerprint }) => fingerprint)).size > 1) {
    throw new OperatorError(`${folder} holds backups of several installations. Name the one to restore.`);
  }
  const archive = await openArchive(shelved.at(-1)?.folder ?? folder);
  const manifest = await verifyArchive(archive, report);
  return { archive, manifest, secret: await readFile(path.join(archive.folder, SECRET_FILE)) };
}

/** From its first write until its last, the database is marked so that no server will start on it. */
export async function restoreBackup(
  config: ConnectedConfig,
  backup: VerifiedBackup,
  { replace, withoutJournal }: RestoreChoices,
  report: Report,
): Promise<void> {
  const storage = createStorage(config);
  await withMaintenanceLock(config.databaseUrl, report, async (client) => {
    await requireRestorable(client, config, backup);
    if (!withoutJournal) requireJournal(config, backup.manifest);
    if (!replace) await requireEmpty(client, storage);
    await restoreDatabase(client, backup);
    report('Tables restored');
    await restoreSecret(config, backup.secret);
    await restoreMedia(storage, backup.archive, report);

    // The replay repeats entries that the journal already has.
    const ctx = await openContext({ config, storage, journal: { append: async () => undefined } });
    try {
      await resumeWork(ctx, backup.manifest);
      const journal = await gatherJournal(config, backup.manifest);
      await replayJournal(ctx, await journal.readSince(new Date(backup.manifest.takenAt)), report);
      await purgePending(ctx);
      await removeErasedFiles(ctx);
    } finally {
      await ctx.close();
    }
    await markRestored(client);
  });
}

async function requireRestorable(client: pg.Client, config: Config, backup: VerifiedBackup): Promise<void> {
  const others = await client.query(`SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND pid <> pg_backend_pid() AND backend_type = 'client backend'`);
  if (others.rowCount) throw new OperatorError('The database is in use. Stop every server before a restore.');
  if (backup.manifest.schemaVersion > (await migrator(client).getMaxVersion())) {
    throw new OperatorError('This backup was written by a newer release. Restore it with that release.');
  }
  if (config.serverSecret && config.serverSecret !== backup.secret.toString()) {
    throw new OperatorError(
      `SERVER_SECRET must be the text of the backup's file "${SECRET_FILE}", or unset.`,
    );
  }
}

async function requireEmpty(client: pg.Client, storage: StorageGateway): Promise<void> {
  const refusal = (place: string): Error =>
    new OperatorError(
      `${place} already holds data. Add --replace to discard it, or choose an empty DATA_DIR.`,
    );
  if (await holdsRows(client)) throw refusal('The database');
  for await (const { key } of storage.list()) if (mediaIdOfKey(key)) throw refusal('Media storage');
}

async function restoreDatabase(
  client: pg.Client,
  { archive, manifest, secret }: VerifiedBackup,
): Promise<void> {
  await client.query(`BEGIN; SELECT pg_advisory_xact_lock(${advisoryLocks.migration})`);
  await client.query(
    `DROP SCHEMA IF EXISTS public, pgboss, ${OPERATIONS_SCHEMA} CASCADE; CREATE SCHEMA public`,
  );
  await applyMigrations(client, String(manifest.schemaVersion));
  await loadTables(client, archive, manifest.tables);
  await applyMigrations(client);
  // A sign-in that ended after the backup would otherwise work again, so all of them end.
  await client.query('DELETE FROM "Session"; DELETE FROM "SignInChallenge"; DELETE FROM "SignInCode"');
  await recordInstallation(client, secret, { restoring: true });
  await client.query('COMMIT');
  await client.query('ANALYZE');
}

async function restoreSecret({ dataDir, serverSecret }: Config, secret: Buffer): Promise<void> {
  if (serverSecret) return;
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  await writeFile(secretFile(dataDir), secret, { mode: 0o600, flush: true });
}

/** Files from after the backup go, since no row is left through which anyone could delete them. */
async function restoreMedia(storage: StorageGateway, archive: Archive, report: Report): Promise<void> {
  const names = [...archive.sums.keys()].filter((name) => name.startsWith(MEDIA_PREFIX));
  const fileDone = progressOf('Media files restored', names.length, report);
  await forEachFile(names, async (name) => {
    const file = path.join(archive.folder, name);
    const { size } = await stat(file);
    await storage.put(name.slice(MEDIA_PREFIX.length), createReadStream(file), size);
    fileDone();
  });
  const later: string[] = [];
  for await (const { key } of storage.list()) {
    if (mediaIdOfKey(key) && !archive.sums.has(MEDIA_PREFIX + key)) later.push(key);
  }
  await storage.remove(later);
}

/** Drops the uploads that the backup has no files for, and queues the jobs that were waiting. */
function resumeWork(ctx: Context, { absentMediaIds, jobs }: Manifest): Promise<void> {
  return transact(ctx, async (change) => {
    const unfinished = await change.tx.media.findMany({
      where: { state: { not: 'ready' } },
      select: { id: true },
    });
    await eraseMedia(change, [...absentMediaIds, ...unfinished.map(({ id }) => id)]);
    for (const kind of jobKinds.filter(({ cron }) => !cron)) {
      await ctx.queue.add(
        change.tx,
        kind,
        jobs.filter(({ name }) => name === kind.name).map(({ data }) => data ?? {}),
      );
    }
  });
}

/** Without the journal, a restore would bring back whatever was deleted since. */
function requireJournal({ journalDir }: Config, { takenAt, journalDir: writtenTo }: Manifest): void {
  if ([journalDir, writtenTo].some((folder) => new FileJournal(folder).knowsBackup(takenAt))) return;
  throw new OperatorError(
    `${journalDir} has no journal for this backup, so whatever was deleted or removed after ${takenAt} would ` +
      'come back. Set JOURNAL_DIR to the journal. If it is lost, add --without-journal.',
  );
}

/** A restore into a new DATA_DIR brings along the journal that the backed-up server was writing. */
async function gatherJournal({ journalDir }: Config, manifest: Manifest): Promise<FileJournal> {
  const journal = new FileJournal(journalDir);
  await mkdir(journalDir, { recursive: true, mode: 0o700 });
  if (existsSync(manifest.journalDir)) await journal.takeIn(manifest.journalDir);
  return journal;
}
