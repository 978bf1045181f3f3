export type TimeOfDay = { time: string } | { problem: 'not_a_time' | 'am_or_pm' };

const HOUR_WORDS = ['한', '두', '세', '네', '다섯', '여섯', '일곱', '여덟', '아홉', '열', '열한', '열두'];
const HOUR_WORD = new RegExp(`(${HOUR_WORDS.join('|')})(?= ?시)`);
const PERIOD = /^(오전|아침|오후|저녁|낮|점심|[ap]m) ?| ?(오전|오후|[ap]m)$/g;
const CLOCK_FORMS = [
  /^(\d{1,2})(?: ?[:;.] ?| )?(\d\d)(?::00|분)?$/,
  /^(\d{1,2}) ?시 ?(\d{1,2}) ?분?$/,
  /^(\d{1,2})(?: ?시)?$/,
];
/** Children are not in class in the small hours, so a bare "1:00" very likely means the afternoon. */
const EARLIEST_BARE_HOUR = 7;

function tidy(typed: string): string {
  return typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/([ap])\.m\.?/, '$1m')
    .replace(/ ?(?:에|쯤|경)$/, '')
    .replace(/^(?:정오|noon)$/, '12:00')
    .replace(HOUR_WORD, (word) => String(HOUR_WORDS.indexOf(word) + 1))
    .replace(/시 ?반$/, '시30');
}

function hourIn(period: string, hour: number): number | undefined {
  const isMidday = period === '낮' || period === '점심';
  if (period === '오전' || period === '아침' || period === 'am') return hour <= 12 ? hour % 12 : undefined;
  if (hour === 0) return undefined;
  return hour >= (isMidday ? 10 : 12) ? hour : hour + 12;
}

/** Reads "9:00", "0900", "1:30 pm" or "오후 1시 반" as `HH:mm`. It never guesses which half of the day is meant. */
export function readTimeOfDay(typed: string): TimeOfDay {
  const text = tidy(typed);
  const [period, secondPeriod] = (text.match(PERIOD) ?? []).map((word) => word.trim());
  const clock = text.replace(PERIOD, '');
  const [, hours, minutes = '0'] = CLOCK_FORMS.map((form) => form.exec(clock)).find(Boolean) ?? [];
  if (!hours || secondPeriod) return { problem: 'not_a_time' };

  const hour = period ? hourIn(period, Number(hours)) : Number(hours);
  if (hour === undefined || hour > 23 || Number(minutes) > 59) return { problem: 'not_a_time' };
  if (!period && hours.length === 1 && hour < EARLIEST_BARE_HOUR) return { problem: 'am_or_pm' };
  return { time: `${String(hour).padStart(2, '0')}:${minutes.padStart(2, '0')}` };
}
