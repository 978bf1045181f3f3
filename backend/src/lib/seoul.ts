import { after, HOUR } from './clock.ts';

// Korea has no daylight saving time.
const OFFSET = 9 * HOUR;

/** The day in Seoul, as YYYY-MM-DD. */
export function seoulDate(time: Date): string {
  return after(time, OFFSET).toISOString().slice(0, 10);
}

export function startOfSeoulDay(time: Date): Date {
  return after(new Date(seoulDate(time)), -OFFSET);
}
