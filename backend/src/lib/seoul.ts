import { SEOUL_OFFSET_MS, seoulDate } from '@school-family/contract';
import { after, HOUR } from './clock.ts';

export { seoulDate };

export function startOfSeoulDay(time: Date): Date {
  return after(new Date(seoulDate(time)), -SEOUL_OFFSET_MS);
}

export function seoulHour(time: Date): number {
  return Math.floor((time.getTime() - startOfSeoulDay(time).getTime()) / HOUR);
}
