/** Korea has no daylight saving time. */
export const SEOUL_OFFSET_MS = 9 * 60 * 60 * 1000;

/** The day in Seoul, as YYYY-MM-DD. */
export function seoulDate(time: Date): string {
  return new Date(time.getTime() + SEOUL_OFFSET_MS).toISOString().slice(0, 10);
}
