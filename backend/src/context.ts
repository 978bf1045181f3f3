import type { Config } from './config/config.ts';
import { loadSecret } from './config/secret.ts';
import { openDatabase, type Database } from './db/database.ts';
import { migrate } from './db/migrate.ts';
import { openQueue, type Queue } from './db/queue.ts';
import { createJournal } from './gateways/journal/index.ts';
import type { Journal } from './gateways/journal/journal.gateway.ts';
import { createSmsGateway } from './gateways/sms/index.ts';
import type { SmsGateway } from './gateways/sms/sms.gateway.ts';
import { createStorage } from './gateways/storage/index.ts';
import type { StorageGateway } from './gateways/storage/storage.gateway.ts';
import { systemClock, type Clock } from './lib/clock.ts';
import { deriveKeys, type Keys } from './lib/keys.ts';
import { createLogger, type Logger } from './lib/log.ts';

interface Surroundings {
  clock: Clock;
  log: Logger;
  sms: SmsGateway;
  storage: StorageGateway;
  journal: Journal;
}

export interface ContextOptions extends Partial<Surroundings> {
  config: Config & { databaseUrl: string };
}

/** Everything outside the rules that a service may touch. */
export interface Context extends Required<ContextOptions>, Database {
  keys: Keys;
  queue: Queue;
}

/** Migrates the database and connects to everything. It serves nothing and runs no job. */
export async function openContext(options: ContextOptions): Promise<Context> {
  const { config } = options;
  const log = options.log ?? createLogger(config.logLevel);
  await migrate(config.databaseUrl);
  const keys = deriveKeys(await loadSecret(config));
  const queue = await openQueue(config.databaseUrl, log);
  const database = openDatabase(config.databaseUrl, log);
  return {
    ...database,
    config,
    log,
    keys,
    queue,
    clock: options.clock ?? systemClock,
    sms: options.sms ?? (await createSmsGateway(config)),
    storage: options.storage ?? createStorage(config),
    journal: options.journal ?? createJournal(config),
    async close() {
      await queue.close();
      await database.close();
    },
  };
}
