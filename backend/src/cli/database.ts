import { existsSync } from 'node:fs';
import type { Config, ConnectedConfig } from '../config/config.ts';
import { OperatorError } from '../config/operator-error.ts';
import { loadSecret } from '../config/secret.ts';
import { openContext, type Context, type ContextOptions } from '../context.ts';
import { connect } from '../db/connection.ts';
import { clusterFolder } from '../db/embedded-cluster.ts';
import { startEmbeddedDatabase } from '../db/embedded.ts';
import { migrate } from '../db/migrate.ts';
import '../jobs/index.ts';
import { claimInstallation } from '../services/operations/installation.service.ts';

/** Runs `work` with the database of DATABASE_URL, or else with the embedded one for as long as it takes. */
export async function withDatabase<T>(
  config: Config,
  work: (config: ConnectedConfig) => Promise<T>,
): Promise<T> {
  const { databaseUrl } = config;
  if (databaseUrl) {
    const client = await connect(databaseUrl).catch((error: NodeJS.ErrnoException) => {
      throw new OperatorError(`Cannot connect to DATABASE_URL: ${error.message || error.code}`);
    });
    await client.end();
    return work({ ...config, databaseUrl });
  }
  const database = await startEmbeddedDatabase(config.dataDir);
  try {
    return await work({ ...config, databaseUrl: database.url, isDatabaseEmbedded: true });
  } finally {
    await database.stop();
  }
}

/** A command that was run from the wrong folder must not make an empty database there and report success. */
export function requireExistingData(config: Config): void {
  if (config.databaseUrl || existsSync(clusterFolder(config.dataDir))) return;
  throw new OperatorError(`There is no database in DATA_DIR (${config.dataDir}). Use the server's settings.`);
}

export async function withContext<T>(
  options: ContextOptions,
  work: (ctx: Context) => Promise<T>,
): Promise<T> {
  const { config } = options;
  await migrate(config.databaseUrl);
  await claimInstallation(config.databaseUrl, await loadSecret(config));
  const ctx = await openContext(options);
  try {
    return await work(ctx);
  } finally {
    await ctx.close();
  }
}
