import { randomUUID } from 'node:crypto';
import { chmod, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { withConnection } from '../../src/db/connection.ts';
import { startEmbeddedDatabase } from '../../src/db/embedded.ts';

declare module 'vitest' {
  interface ProvidedContext {
    databaseUrl: string;
  }
}

export async function scratchFolder() {
  const folder = await mkdtemp(path.join(tmpdir(), 'school-family-'));
  await chmod(folder, 0o755);
  return folder;
}

/** Makes an empty database on the same server, and returns its URL. */
export async function createDatabase(serverUrl: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await withConnection(serverUrl, (client) => client.query(`CREATE DATABASE ${name}`));
  const url = new URL(serverUrl);
  url.pathname = name;
  return url.href;
}

/** Vitest's global set-up: one real PostgreSQL for the whole run. */
export async function setup(project) {
  const folder = await scratchFolder();
  const database = await startEmbeddedDatabase(folder);
  project.provide('databaseUrl', database.url);
  return async () => {
    await database.stop();
    await rm(folder, { recursive: true, force: true });
  };
}
