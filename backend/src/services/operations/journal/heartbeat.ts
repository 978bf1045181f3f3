// A rehearsal and a real restore can have the same settings. What tells them apart is that, in a rehearsal, the
// real server is still running. It shows that by touching the journal's folder, which leaves nothing behind in a crash.
import { existsSync } from 'node:fs';
import { stat, utimes } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '../../../lib/clock.ts';

const BEAT = SECOND;
/** No server has touched a folder that is this old, even one on another machine whose clock is a little off. */
const SURELY_IDLE = 10 * MINUTE;

export function startHeartbeat(journalDir: string): void {
  setInterval(() => utimes(journalDir, new Date(), new Date()).catch(() => undefined), BEAT).unref();
}

export async function hasHeartbeat(journalDir: string): Promise<boolean> {
  if (!existsSync(journalDir)) return false;
  const { mtimeMs } = await stat(journalDir);
  if (Date.now() - mtimeMs > SURELY_IDLE) return false;
  await sleep(3 * BEAT);
  return (await stat(journalDir)).mtimeMs !== mtimeMs;
}
