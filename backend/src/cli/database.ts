import { existsSync } from 'node:fs';
import pTimeout from 'p-timeout';
import type { Config, ConnectedConfig } from '../config/config.ts';
import { OperatorError } from '../config/operator-error.ts';
import { openContext, type Context, type ContextOptions } from '../context.ts';
import { connect, withLock } from '../db/connection.ts';
import { clusterFolder } from '../db/embedded-cluster.ts';
import { startEmbeddedDatabase } from '../db/embedded.ts';
import { migrate, requireServedDatabase } from '../db/migrate.ts';
import '../jobs/index.ts';
import { claimInstallation } from '../services/operations/installation.service.ts';

/** Just over the time that jobs are given to finish. */
const LONGEST_CLOSE_MS = 12_000;

/**
 * Runs `work` with the database of DATABASE_URL, or else with the embedded one for as long as it takes.
 * Ctrl-C ends it at once, unless the caller `drains` by itself.
 */
export async function withDatabase<T>(
  config: Config,
  work: (config: ConnectedConfig) => Promise<T>,
  { drains = false } = {},
): Promise<T> {
  const { databaseUrl } = config;
  if (databaseUrl) {
    const client = await connect(databaseUrl).catch((error: NodeJS.ErrnoException) => {
      throw new OperatorError(`Cannot connect to DATABASE_URL: ${error.message || error.code}`);
    });
    await client.end();
    return work({ ...config, databaseUrl });
  }
  const starting = startEmbeddedDatabase(config.dataDir);
  const interrupt = (): void =>
    void starting.then((database) => database.stop()).finally(() => process.exit(130));
  if (!drains) process.on('SIGINT', interrupt).on('SIGTERM', interrupt);
  const database = await starting;
  try {
    return await work({ ...config, databaseUrl: database.url, isDatabaseEmbedded: true });
  } finally {
    await database.stop();
    process.off('SIGINT', interrupt).off('SIGTERM', interrupt);
  }
}

/** A command that was run from the wrong folder must not make an empty database there and report success. */
export function withExistingDatabase<T>(
  settings: Config,
  work: (config: ConnectedConfig) => Promise<T>,
): Promise<T> {
  const { databaseUrl, dataDir } = settings;
  if (!databaseUrl && !existsSync(clusterFolder(dataDir)))
    throw new OperatorError(`There is no database in DATA_DIR (${dataDir}). Use the server's settings.`);
  return withDatabase(settings, async (config) => {
    await requireServedDatabase(config.databaseUrl);
    return work(config);
  });
}

export async function withContext<T>(
  options: ContextOptions,
  work: (ctx: Context) => Promise<T>,
): Promise<T> {
  const { config } = options;
  await migrate(config.databaseUrl);
  await claimInstallation(config);
  // Two processes that create the job queues at the same moment deadlock, so they take turns.
  const ctx = await withLock(config.databaseUrl, 'startUp', () => openContext(options));
  try {
    return await work(ctx);
  } finally {
    // Prisma never returns the connection of a transaction that begins while it disconnects.
    await pTimeout(ctx.close(), { milliseconds: LONGEST_CLOSE_MS, message: false });
  }
}

/** For a command that works on the server's data, whether or not the server is running. */
export function withServerData<T>(settings: Config, work: (ctx: Context) => Promise<T>): Promise<T> {
  return withExistingDatabase(settings, (config) => withContext({ config }, work));
}
