import { mkdir, statfs } from 'node:fs/promises';
import path from 'node:path';
import type { Context } from '../../context.ts';
import { AppError } from '../../lib/app-error.ts';

/** Uploads leave this much free, so that the database can still write: for sign-in, text posts and deletion. */
const RESERVE = { bytes: 1024 ** 3, shareOfSmallDisk: 0.25 };

interface Disk {
  freeBytes: number;
  reserveBytes: number;
}

async function diskOf(folder: string): Promise<Disk> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const { bavail, blocks, bsize } = await statfs(folder);
  return {
    freeBytes: bavail * bsize,
    reserveBytes: Math.min(RESERVE.bytes, blocks * bsize * RESERVE.shareOfSmallDisk),
  };
}

/** The operator may have mounted a disk of its own at either folder. */
function disksForUploads({ config }: Context): Promise<Disk[]> {
  const folders = config.s3 ? ['spool'] : ['spool', 'media'];
  return Promise.all(folders.map((name) => diskOf(path.join(config.dataDir, name))));
}

export async function requireRoom(ctx: Context, bytes: number): Promise<void> {
  const disks = await disksForUploads(ctx);
  if (disks.some(({ freeBytes, reserveBytes }) => freeBytes - bytes < reserveBytes))
    throw new AppError('storage_full');
}

/** True from before the first upload is refused: the largest video needs nearly a reserve's worth of room. */
export async function isDiskLow(ctx: Context): Promise<boolean> {
  return (await disksForUploads(ctx)).some(({ freeBytes, reserveBytes }) => freeBytes < 2 * reserveBytes);
}
