import { mkdir, statfs } from 'node:fs/promises';
import path from 'node:path';
import { limits } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { AppError } from '../../lib/app-error.ts';

/** Uploads leave this much free, so that the database can still write: for sign-in, text posts and deletion. */
const RESERVE = { bytes: 1024 ** 3, shareOfSmallDisk: 0.25 };

async function bytesBeyondReserve(folder: string): Promise<number> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const { bavail, blocks, bsize } = await statfs(folder);
  return bavail * bsize - Math.min(RESERVE.bytes, blocks * bsize * RESERVE.shareOfSmallDisk);
}

/** The operator may have mounted a disk of its own at either folder. */
async function roomForUploads({ config }: Context): Promise<number> {
  const folders = (config.s3 ? ['spool'] : ['spool', 'media']).map((name) => path.join(config.dataDir, name));
  return Math.min(...(await Promise.all(folders.map(bytesBeyondReserve))));
}

export async function requireRoom(ctx: Context, bytes: number): Promise<void> {
  if ((await roomForUploads(ctx)) < bytes) throw new AppError('storage_full');
}

/** True once a large photo would be refused. */
export async function isDiskLow(ctx: Context): Promise<boolean> {
  return (await roomForUploads(ctx)) < limits.mediaBytes.photo;
}
