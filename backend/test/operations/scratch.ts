import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { startEmbeddedDatabase } from '../../src/db/embedded.ts';
import { withConnection } from '../../src/db/connection.ts';
import { claimInstallation } from '../../src/services/operations/installation.service.ts';
import { runCommand, serve, type Settings } from '../support/command.ts';
import { SmsSink } from '../support/sms-sink.ts';
import { World, type WorldOptions } from '../support/world.ts';

export const BACKUP_PASSPHRASE = '해바라기 sunflower 5';

// What these functions start lasts until the test ends.

/** Closed to other users, as a home folder is. */
export async function privateFolder() {
  const folder = await mkdtemp(path.join(tmpdir(), 'school-family-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

export async function embeddedIn(dataDir: string) {
  const database = await startEmbeddedDatabase(dataDir);
  onTestFinished(() => database.stop());
  return database;
}

export async function serving(settings: Settings, program?: string) {
  const server = await serve(settings, program);
  onTestFinished(async () => void (await server.stop()));
  return server;
}

export async function openInstallation(env: Settings, options: WorldOptions = {}) {
  const world = await new World().start({ ...options, env });
  await claimInstallation(world.ctx.config);
  const stop = world.stop.bind(world);
  let stopped: Promise<void> | undefined;
  world.stop = () => (stopped ??= stop());
  onTestFinished(world.stop);
  return world;
}

export async function succeed(args: string[], env: Settings) {
  const { exitCode, output } = await runCommand(args, { BACKUP_PASSPHRASE, ...env });
  expect(exitCode, output).toBe(0);
  return output;
}

export async function smsSink() {
  const sink = await new SmsSink().start();
  onTestFinished(() => sink.stop());
  return sink;
}

export function query(databaseUrl: string, sql: string, values?: unknown[]) {
  return withConnection(databaseUrl, async (client) => (await client.query(sql, values)).rows);
}

export async function filesHolding(folder: string, text: string | Buffer) {
  const found: string[] = [];
  for (const entry of await readdir(folder, { recursive: true, withFileTypes: true })) {
    const file = path.join(entry.parentPath, entry.name);
    const bytes = entry.isFile() ? await readFile(file).catch(() => undefined) : undefined;
    if (bytes?.includes(text)) found.push(path.relative(folder, file));
  }
  return found;
}
