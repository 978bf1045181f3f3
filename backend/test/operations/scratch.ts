import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { startEmbeddedDatabase } from '../../src/db/embedded.ts';
import { withConnection } from '../../src/db/connection.ts';
import { serve, type Settings } from '../support/command.ts';
import { SmsSink } from '../support/sms-sink.ts';

// What these start lasts until the test ends.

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

export async function smsSink() {
  const sink = await new SmsSink().start();
  onTestFinished(() => sink.stop());
  return sink;
}

export function query(databaseUrl: string, sql: string, values?: unknown[]) {
  return withConnection(databaseUrl, async (client) => (await client.query(sql, values)).rows);
}

export async function filesHolding(folder: string, text: string) {
  const found: string[] = [];
  for (const entry of await readdir(folder, { recursive: true, withFileTypes: true })) {
    const file = path.join(entry.parentPath, entry.name);
    const bytes = entry.isFile() ? await readFile(file).catch(() => undefined) : undefined;
    if (bytes?.includes(text)) found.push(path.relative(folder, file));
  }
  return found;
}
