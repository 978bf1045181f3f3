import { foldName } from './names.ts';
import { SEOUL_OFFSET_MS } from './seoul.ts';
import { readTimeOfDay, type TimeOfDay } from './time-of-day.ts';

/** A day in Seoul, and its times: each is `HH:mm`, or words such as "after lunch". */
export interface Dosing {
  date: string;
  times: string[];
}

const HOUR_MS = 60 * 60 * 1000;
const END_OF_DAY = '23:59';
/** With these and digits alone, a text is a mistyped time or a dose in the wrong field. */
const CLOCK_AND_DOSE_WORDS = /오전|오후|[시분반]|[ap]\.?m|ml|mg|cc/gi;
const CLOCK_AMONG_WORDS =
  /(?:오[전후] ?)?\d{1,2}(?::\d\d(?: ?[ap]m)?| ?[ap]m| ?시(?!간)(?: ?\d{1,2}분| ?반)?)/i;

/** Roughly when a school day reaches these moments. The first match counts. */
const USUAL_TIMES: [words: RegExp, time: string][] = [
  [/오전 ?간식|morning snack/i, '10:00'],
  [/등원|등교|아침|오전|arriv|breakfast|morning/i, '09:00'],
  [/저녁|dinner|evening/i, '18:00'],
  [/낮잠.*전|before.*nap/i, '13:00'],
  [/낮잠|간식|오후|nap|snack|afternoon/i, '15:00'],
  [/하원|하교|귀가|pick.?up/i, '16:00'],
  [/(?:점심|식|밥).*전|before.*(?:lunch|meal)/i, '11:30'],
  [/점심|식사|식후|밥|lunch|meal/i, '12:30'],
];

/** The clock time in a text such as "13시 식후", if it has one. */
function clockTimeIn(text: string): TimeOfDay | undefined {
  const [clock] = CLOCK_AMONG_WORDS.exec(text.normalize('NFKC')) ?? [];
  return clock === undefined ? undefined : readTimeOfDay(clock);
}

function statedTime(time: string): string | undefined {
  const reading = clockTimeIn(time);
  return reading && 'time' in reading ? reading.time : undefined;
}

/** Reads a clock time as `HH:mm`, and takes words as they are, since prescriptions are written that way. */
export function readDosingTime(typed: string): TimeOfDay {
  const reading = readTimeOfDay(typed);
  if ('time' in reading || reading.problem === 'am_or_pm') return reading;
  const text = typed.normalize('NFKC');
  const words = /\d/.test(text) ? text.replace(CLOCK_AND_DOSE_WORDS, '') : text;
  const clock = clockTimeIn(text);
  const isImpossible = clock && 'problem' in clock && clock.problem === 'not_a_time';
  return /\p{L}/u.test(words) && !isImpossible ? { time: typed } : reading;
}

export function isClockTime(time: string): boolean {
  return /^\d\d:\d\d$/.test(time);
}

/** Good for ordering, and never shown. Words that name no moment, such as "as needed", come last. */
function estimate(time: string): string {
  return statedTime(time) ?? USUAL_TIMES.find(([words]) => words.test(time))?.[1] ?? END_OF_DAY;
}

function instantOf(date: string, clockTime: string): number {
  return Date.parse(`${date}T${clockTime}Z`) - SEOUL_OFFSET_MS;
}

function estimatedInstants({ date, times }: Dosing): number[] {
  return times.map((time) => instantOf(date, estimate(time)));
}

/** Earliest first, without blanks or repeats. */
export function inDosingOrder(times: string[]): string[] {
  return [...new Set(times)].filter(Boolean).sort((a, b) => estimate(a).localeCompare(estimate(b)));
}

/** The first dose that is not past at `from`, or else the last one. */
export function nextDoseAt(dosing: Dosing, from: Date): Date | null {
  const instants = estimatedInstants(dosing);
  const next = instants.find((instant) => instant >= from.getTime()) ?? instants.pop();
  return next === undefined ? null : new Date(next);
}

/** Words without a clock time are past only with their day, since each school has its own lunch and nap times. */
export function pastTimes({ date, times }: Dosing, now: Date): string[] {
  return times.filter((time) => instantOf(date, statedTime(time) ?? END_OF_DAY) < now.getTime());
}

/** Only after the last time: a request is completed once, so its earlier doses may well have been given. */
export function isOverdue(dosing: Dosing, now: Date): boolean {
  return dosing.times.length > 0 && pastTimes(dosing, now).length === dosing.times.length;
}

export interface SentDose extends Dosing {
  parentId: string | null;
  medicineName: string | null;
}

/**
 * Whether two requests for one child might be one dose asked for twice. Guardians seldom write a medicine's name
 * or time alike, so any two of these count: a like name, a time within the hour, and different senders.
 */
export function mayBeSameDose(one: SentDose, other: SentDose): boolean {
  const [name, otherName] = [foldName(one.medicineName ?? ''), foldName(other.medicineName ?? '')];
  const otherInstants = estimatedInstants(other);
  const signs = [
    name.includes(otherName) || otherName.includes(name),
    estimatedInstants(one).some((at) => otherInstants.some((otherAt) => Math.abs(at - otherAt) <= HOUR_MS)),
    one.parentId !== other.parentId,
  ];
  return one.date === other.date && signs.filter(Boolean).length >= 2;
}
