import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Config } from './config.ts';
import { OperatorError } from './operator-error.ts';

export const secretFile = (dataDir: string): string => path.join(dataDir, 'secret');

/** The one secret from which every key is derived. SERVER_SECRET takes the same text as the file holds. */
export async function loadSecret(config: Pick<Config, 'dataDir' | 'serverSecret'>): Promise<Buffer> {
  if (config.serverSecret) return Buffer.from(config.serverSecret);
  const file = secretFile(config.dataDir);
  if (!existsSync(file)) await generateSecret(file);
  const secret = (await readFile(file, 'utf8')).trim();
  if (secret.length < 32)
    throw new OperatorError(
      `${file} is damaged. Put it back with "school-family restore-secret BACKUP_DIR".`,
    );
  return Buffer.from(secret);
}

export async function saveSecret(dataDir: string, secret: Buffer): Promise<void> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  await writeFile(secretFile(dataDir), secret, { mode: 0o600, flush: true });
}

async function generateSecret(file: string): Promise<void> {
  await mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
  const draft = `${file}.${randomUUID()}`;
  await writeFile(draft, `${randomBytes(32).toString('hex')}\n`, { mode: 0o600, flush: true });
  try {
    // Unlike a rename, a link fails if the file exists, so processes that start together keep the first secret.
    await link(draft, file);
  } catch (error) {
    if (!existsSync(file)) throw error;
  } finally {
    await rm(draft);
  }
}
