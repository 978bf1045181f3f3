// The shelf is the folder that backups are written into. Several installations can share one, since each touches
// only the names that end in its own fingerprint.
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { DAY } from '../../../lib/clock.ts';
import { LEAP_MS } from '../clock.service.ts';
import type { PrintLine } from '../maintenance.ts';

/** With a backup every day, no deleted data outlives the promised 30 days. */
const KEEP_MS = 28 * DAY;
export const UNFINISHED = '.unfinished';

const NAME =
  /^school-family-(?:(\d{6,})-)?(\d{4}-\d\d-\d\dT\d\d)-(\d\d)-(\d\d\.\d{3}Z)-([0-9a-f]{16})(\.unfinished)?$/;

export interface ShelvedBackup {
  folder: string;
  /** Counts up on each shelf. It is 0 for those of release 0.1.0. */
  number: number;
  takenAt: Date;
  fingerprint: string;
  finished: boolean;
}

export function backupName(number: number, takenAt: Date, fingerprint: string): string {
  const time = takenAt.toISOString().replaceAll(':', '-');
  return `school-family-${String(number).padStart(6, '0')}-${time}-${fingerprint}`;
}

export const journalCopyOn = (shelf: string, fingerprint: string): string =>
  path.join(shelf, `journal-${fingerprint}`);

/** In the order in which they were written. */
export async function listBackups(shelf: string): Promise<ShelvedBackup[]> {
  const backups = (await readdir(shelf)).sort().flatMap((name) => {
    const [, number = 0, hour, minute, second, fingerprint, unfinished] = NAME.exec(name) ?? [];
    if (!fingerprint) return [];
    const [folder, takenAt] = [path.join(shelf, name), new Date(`${hour}:${minute}:${second}`)];
    return [{ folder, number: Number(number), takenAt, fingerprint, finished: !unfinished }];
  });
  return backups.sort((a, b) => a.number - b.number);
}

/**
 * The backups that are over 28 days old. Age is normally read off the date. But a backup that is dated after the
 * one that followed it, or half a year ago, shows that the clock was wrong then or is wrong now. Its age is then
 * the following backup's age plus the time between the two, or plus one day if that time cannot be true either.
 */
export function expiredAmong<Backup extends { takenAt: Date }>(inOrder: Backup[], now: Date): Backup[] {
  const isBelievable = (ms: number): boolean => ms >= 0 && ms < LEAP_MS;
  let next = { takenAt: now, age: 0 };
  return inOrder.toReversed().filter(({ takenAt }) => {
    const ageByClock = now.getTime() - takenAt.getTime();
    const gap = next.takenAt.getTime() - takenAt.getTime();
    const ageByOrder = next.age + (isBelievable(gap) ? gap : DAY);
    next = { takenAt, age: gap >= 0 && isBelievable(ageByClock) ? ageByClock : ageByOrder };
    return next.age > KEEP_MS;
  });
}

export async function removeBackups(backups: ShelvedBackup[], print: PrintLine): Promise<void> {
  for (const { folder } of backups) {
    await rm(folder, { recursive: true });
    print(`Removed ${folder}`);
  }
}
