import { after, DAY, HOUR } from '../../lib/clock.ts';
import { seoulHour, startOfSeoulDay } from '../../lib/seoul.ts';

const NIGHT_STARTS = 21;
const NIGHT_ENDS = 7;
const NIGHT_LENGTH = DAY - (NIGHT_STARTS - NIGHT_ENDS) * HOUR;

/** The time itself by day, and otherwise the end of that night in Seoul. */
export function afterNight(time: Date, endsAtHour = NIGHT_ENDS): Date {
  const hour = seoulHour(time);
  if (hour >= endsAtHour && hour < NIGHT_STARTS) return time;
  return after(startOfSeoulDay(time), endsAtHour * HOUR + (hour < endsAtHour ? 0 : DAY));
}

export function isNight(time: Date): boolean {
  return afterNight(time) > time;
}

/** The last time at which a text is still of use for a deadline: an hour before it, or before the night that precedes it. */
export function lastChanceBefore(deadline: Date): Date {
  const lastHour = after(deadline, -HOUR);
  return isNight(lastHour) ? after(afterNight(lastHour), -NIGHT_LENGTH - HOUR) : lastHour;
}
