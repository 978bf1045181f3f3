import { isClockTime, seoulDate, type FamilyRequest } from '@school-family/contract';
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

/** Words as they were typed, or `HH:mm` as the language writes it. */
export function dosingTimeLabel(time: string): string {
  if (!isClockTime(time)) return time;
  // Any day will do on which no time zone changes its clocks. The no-break space keeps "PM" with its time.
  return formatTime(`2001-01-10T${time}`).replace(' ', '\u00a0');
}

export function dosingTimesLabel(times: string[]): string {
  return times.map(dosingTimeLabel).join(', ');
}

export function doseSummary({ medicineName, dose, times }: FamilyRequest): string {
  return [medicineName, dose, dosingTimesLabel(times)].join(' · ');
}
