import { access, constants, mkdir } from 'node:fs/promises';
import type { Config } from '../config/config.ts';
import { OperatorError } from '../config/operator-error.ts';
import type { Context } from '../context.ts';
import { startWorkers } from '../jobs/workers.ts';
import { startServer, type RunningServer } from '../server.ts';
import { startHeartbeat } from '../services/operations/journal/heartbeat.ts';
import { keepSpareRoom } from '../services/operations/spare-room.ts';
import { withContext, withDatabase } from './database.ts';

export async function serve(settings: Config): Promise<void> {
  // The handlers stay, because under npm one Ctrl-C arrives twice.
  const stopAsked = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await requireWritable('DATA_DIR', settings.dataDir);
  // A failure here shows in /health too, as storage that is full or down.
  const checkRoom = (): Promise<void> => keepSpareRoom(settings.dataDir).catch(() => undefined);
  await checkRoom();
  setInterval(checkRoom, 1000).unref();
  await requireWritable('JOURNAL_DIR', settings.journalDir);
  startHeartbeat(settings.journalDir);

  await withDatabase(settings, (config) => withContext({ config }, (ctx) => serveUntil(ctx, stopAsked)), {
    drains: true,
  });
}

async function serveUntil(ctx: Context, stopAsked: Promise<unknown>): Promise<void> {
  // pg-boss does not await its record of a job's outcome, so losing the database just then would end the process.
  process.on('unhandledRejection', (err) => ctx.log.error({ err }, 'a background task failed'));
  await ctx.storage.probe().catch((error: Error) => {
    const setting = ctx.config.s3 ? 'S3_ENDPOINT, S3_BUCKET and their keys' : 'DATA_DIR';
    throw new OperatorError(`Cannot reach media storage. Check ${setting}. (${error.message})`);
  });
  const server = await listen(ctx);
  try {
    await startWorkers(ctx);
    announce(ctx.config, server.port);
    await stopAsked;
    ctx.log.info('stopping');
  } finally {
    await server.stop();
  }
}

async function requireWritable(setting: string, folder: string): Promise<void> {
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await access(folder, constants.W_OK);
  } catch (error) {
    throw new OperatorError(`Cannot write to ${setting}: ${(error as Error).message}`);
  }
}

async function listen(ctx: Context): Promise<RunningServer> {
  try {
    return await startServer(ctx);
  } catch (error) {
    const { syscall, message } = error as NodeJS.ErrnoException;
    if (syscall !== 'listen' && syscall !== 'getaddrinfo') throw error;
    throw new OperatorError(`Cannot listen. Choose another PORT or HOST. (${message})`);
  }
}

function announce(config: Config, port: number): void {
  const isOnLocalhost = ['0.0.0.0', '::', '127.0.0.1', 'localhost', undefined].includes(config.host);
  console.log(`Ready: ${isOnLocalhost ? `http://localhost:${port}` : config.publicUrl}/app/`);
  console.log(`Links in text messages lead to ${config.publicUrl}/app/`);
  if (!config.sms) console.log('No SMS gateway is set, so sign-in codes appear here.');
  if (config.isProxyUndeclared)
    console.log('PUBLIC_URL is https, but TRUST_PROXY is not set. See docs/hosting.md.');
  // pm2 waits for this before it retires the process that this one replaces.
  process.send?.('ready');
}
