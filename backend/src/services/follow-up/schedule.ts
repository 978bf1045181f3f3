import type { RequestType } from '@school-family/contract';
import { after, MINUTE } from '../../lib/clock.ts';
import type { Change } from '../change.ts';
import { lanes } from './lanes.ts';

const UNREAD_WAIT = 15 * MINUTE;
const MEDICATION_WAIT = 5 * MINUTE;

/** Arranges for a text to follow a notice, and returns the `textDueAt` for its parents' inbox rows. */
export async function scheduleNoticeText(change: Change, urgent: boolean): Promise<Date> {
  if (!urgent) return after(change.now, UNREAD_WAIT);
  await change.enqueue(lanes.urgent.job, {});
  return change.now;
}

export async function scheduleReminderText(change: Change): Promise<Date> {
  await change.enqueue(lanes.unread.job, {});
  return change.now;
}

export function requestTextDueAt(type: RequestType, now: Date): Date {
  return after(now, type === 'medication' ? MEDICATION_WAIT : UNREAD_WAIT);
}
