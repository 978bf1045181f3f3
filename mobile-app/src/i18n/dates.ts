import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { parseISO } from 'date-fns/parseISO';
import { catalogues } from './catalogues';
import { currentLanguage, t } from './index';

type Moment = string | number | Date;

// `new Date('2026-03-02')` is midnight in UTC, which is the day before in the Americas.
function toDate(moment: Moment): Date {
  return typeof moment === 'string' ? parseISO(moment) : new Date(moment);
}

function formatAs(moment: Moment, pattern: 'time' | 'date' | 'dateWithYear' | 'month'): string {
  const style = catalogues[currentLanguage()].dates;
  return format(toDate(moment), style[pattern], { locale: style.locale });
}

export function formatTime(moment: Moment): string {
  return formatAs(moment, 'time');
}

export function formatDate(moment: Moment): string {
  return formatAs(moment, isThisYear(toDate(moment)) ? 'date' : 'dateWithYear');
}

export function formatMonth(moment: Moment): string {
  return formatAs(moment, 'month');
}

export function formatDateTime(moment: Moment): string {
  return formatDate(moment) + catalogues[currentLanguage()].dates.comma + formatTime(moment);
}

/** As short as the moment's age allows: "5 min ago", "Yesterday, 3:10 PM", "Mon, Mar 2". */
export function formatWhen(moment: Moment): string {
  const date = toDate(moment);
  const minutes = differenceInMinutes(Date.now(), date);
  if (minutes < 1) return t('common.time.justNow');
  if (minutes < 60) return t('common.time.minutesAgo', { minutes });
  if (isToday(date)) return t('common.time.today', { time: formatTime(date) });
  if (isYesterday(date)) return t('common.time.yesterday', { time: formatTime(date) });
  return formatDate(date);
}

/** Rounds up, so that whoever waits this long is not refused again. */
export function formatWait(seconds: number): string {
  if (seconds < 60) return t('common.time.seconds', { count: Math.ceil(seconds) });
  if (seconds < 2 * 3600) return t('common.time.minutes', { count: Math.ceil(seconds / 60) });
  return t('common.time.hours', { count: Math.ceil(seconds / 3600) });
}
