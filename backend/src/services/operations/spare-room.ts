// Uploads stop well before the disk is full, but another program can still take its last byte, and PostgreSQL then
// stops. So a file holds some room back, and is deleted when that happens.
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rm, statfs, writeFile } from 'node:fs/promises';
import path from 'node:path';

const MB = 2 ** 20;
const SPARE_MB = 64;
/** What PostgreSQL needs at once, for a new segment of its log. */
const LEAST_FREE_MB = 16;

/** Call it before the database starts, and then every second. */
export async function keepSpareRoom(dataDir: string): Promise<void> {
  const file = path.join(dataDir, 'spare-room');
  const { bavail, bsize } = await statfs(dataDir);
  const freeMb = (bavail * bsize) / MB;
  if (freeMb <= LEAST_FREE_MB) await rm(file, { force: true });
  // Random, since a file system that compresses would give zeros no room.
  else if (freeMb > 3 * SPARE_MB && !existsSync(file))
    await writeFile(file, Array<Buffer>(SPARE_MB).fill(randomBytes(MB)));
}
