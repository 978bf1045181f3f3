import { seoulDate } from '@school-family/contract';
import { t } from '@/i18n';
import { formatDate, formatTime } from '@/i18n/dates';

const DAY_MS = 24 * 60 * 60 * 1000;
const DAYS_OFFERED = 7;

/** The coming days at the school, wherever the phone is. */
export function dosingDays(): string[] {
  return Array.from({ length: DAYS_OFFERED }, (_, ahead) => seoulDate(new Date(Date.now() + ahead * DAY_MS)));
}

/** "Today" or "Tomorrow", if the date is either. */
export function nearDayName(date: string): string | undefined {
  return [t('requests.today'), t('requests.tomorrow')][dosingDays().indexOf(date)];
}

export function dosingDayLabel(date: string): string {
  return [nearDayName(date), formatDate(date)].filter(Boolean).join(' · ');
}

/** `HH:mm` as the language writes it. The day is one on which no time zone changes its clocks. */
export function dosingTimeLabel(time: string): string {
  // A line must not break between a time and its half of the day.
  return formatTime(`2001-01-10T${time}`).replace(' ', '\u00a0');
}
