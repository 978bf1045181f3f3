import { existsSync } from 'node:fs';
import type pg from 'pg';
import type { Config, ConnectedConfig } from '../../../config/config.ts';
import { OperatorError } from '../../../config/operator-error.ts';
import { saveSecret } from '../../../config/secret.ts';
import { openContext, type Context } from '../../../context.ts';
import { advisoryLocks, isInUse } from '../../../db/connection.ts';
import { applyMigrations, migrator, OPERATIONS_SCHEMA } from '../../../db/migrate.ts';
import { jobKinds } from '../../../db/queue.ts';
import { createStorage } from '../../../gateways/storage/index.ts';
import type { StorageGateway } from '../../../gateways/storage/storage.gateway.ts';
import { transact } from '../../change.ts';
import { purgePending } from '../../deletion/purge.service.ts';
import { eraseMedia, removeErasedFiles } from '../../media/erase.ts';
import { mediaIdOfKey } from '../../media/files.ts';
import { fingerprintOf, markBackedUp, markRestored, recordInstallation } from '../installation.service.ts';
import { hasHeartbeat } from '../journal/heartbeat.ts';
import { withMaintenanceLock, type PrintLine } from '../maintenance.ts';
import { openArchive, readSmallFile, SECRET_FILE, verifyArchive, type Archive } from './archive.ts';
import { journalPlaces, journalSince, requireJournal, takeOverJournal } from './journal-since.ts';
import type { Manifest } from './manifest.ts';
import { restoreMedia } from './media.ts';
import { replayJournal, requireKnownKinds } from './replay.ts';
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
  skipUnknown: boolean;
}

/** Takes one backup, or the folder that holds them, which means the newest. */
export async function verifyBackup(
  folder: string,
  passphrase: string | undefined,
  print: PrintLine,
): Promise<VerifiedBackup> {
  const shelved = existsSync(folder) ? (await listBackups(folder)).filter(({ finished }) => finished) : [];
  if (new Set(shelved.map(({ fingerprint }) => fingerprint)).size > 1) {
    throw new OperatorError(`${folder} holds backups of several installations. Name the one to restore.`);
  }
  const archive = await openArchive(shelved.at(-1)?.folder ?? folder, passphrase);
  const manifest = await verifyArchive(archive, print);
  return { archive, manifest, secret: await readSmallFile(archive, SECRET_FILE) };
}

/** From its first write until its last, the database is marked so that no server will start on it. */
export async function restoreBackup(
  config: ConnectedConfig,
  backup: VerifiedBackup,
  { replace, withoutJournal, skipUnknown }: RestoreChoices,
  print: PrintLine,
): Promise<void> {
  const { archive, manifest, secret } = backup;
  const places = journalPlaces(config, archive.folder, manifest, fingerprintOf(secret));
  const storage = createStorage(config);
  await withMaintenanceLock(config.databaseUrl, print, async (client) => {
    await requireRestorable(client, config, backup);
    if (!withoutJournal) await requireJournal(places, manifest);
    if (!replace) await requireEmpty(client, storage);
    const since = await journalSince(places, manifest);
    if (!skipUnknown) requireKnownKinds(since);

    await restoreDatabase(client, backup);
    print('Tables restored');
    if (!config.serverSecret) await saveSecret(config.dataDir, secret);
    await restoreMedia(storage, archive, print);

    // The replay repeats entries that the journal already has, so it writes none.
    const ctx = await openContext({ config, storage, journal: { append: async () => [] } });
    try {
      await resumeWork(ctx, manifest);
      await replayJournal(ctx, since, print);
      await purgePending(ctx);
      await removeErasedFiles(ctx);
    } finally {
      await ctx.close();
    }
    await takeOverJournal(client, places, manifest, since, print);
    await markBackedUp(client, { takenAt: new Date(manifest.takenAt) });
    await markRestored(client, {});
  });
}

async function requireRestorable(client: pg.Client, config: Config, backup: VerifiedBackup): Promise<void> {
  if (await isInUse(client))
    throw new OperatorError('The database is in use. Stop every server before a restore.');
  if (await hasHeartbeat(config.journalDir)) {
    throw new OperatorError(
      `A running server keeps its journal in ${config.journalDir}. For a rehearsal, leave JOURNAL_DIR unset. ` +
        'For a real restore, stop every server first.',
    );
  }
  if (backup.manifest.schemaVersion > (await migrator(client).getMaxVersion())) {
    throw new OperatorError('This backup was written by a newer release. Restore it with that release.');
  }
  if (config.serverSecret && config.serverSecret !== backup.secret.toString()) {
    throw new OperatorError(
      "SERVER_SECRET is not the backed-up server's. Unset it, and the backup's is used.",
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
  await recordInstallation(client, { fingerprint: fingerprintOf(secret), restoring: true });
  await client.query('COMMIT');
  await client.query('ANALYZE');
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
