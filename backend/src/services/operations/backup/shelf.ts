// The folder that backups are written into. Only what carries this installation's fingerprint is ever touched.
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Report } from '../maintenance.ts';

/** With a backup every day, no deleted data outlives the promised 30 days. */
export const KEEP_DAYS = 28;
export const UNFINISHED = '.unfinished';

const NAME = /^school-family-(\d{4}-\d\d-\d\dT\d\d)-(\d\d)-(\d\d\.\d{3}Z)-([0-9a-f]{16})(\.unfinished)?$/;

export interface ShelvedBackup {
  folder: string;
  takenAt: Date;
  fingerprint: string;
  finished: boolean;
}

export const backupName = (takenAt: Date, fingerprint: string): string =>
  `school-family-${takenAt.toISOString().replaceAll(':', '-')}-${fingerprint}`;

/** Oldest first. */
export async function listBackups(shelf: string): Promise<ShelvedBackup[]> {
  return (await readdir(shelf)).sort().flatMap((name) => {
    const [, hour, minute, second, fingerprint, unfinished] = NAME.exec(name) ?? [];
    if (!fingerprint) return [];
    const takenAt = new Date(`${hour}:${minute}:${second}`);
    return [{ folder: path.join(shelf, name), takenAt, fingerprint, finished: !unfinished }];
  });
}

export async function removeOldBackups(backups: ShelvedBackup[], now: Date, report: Report): Promise<void> {
  for (const { folder, takenAt, finished } of backups) {
    if (finished && now.getTime() - takenAt.getTime() <= KEEP_DAYS * 86_400_000) continue;
    await rm(folder, { recursive: true });
    report(`Removed ${folder}`);
  }
}
