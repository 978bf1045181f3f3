import { parsePhone, type ListProblemReason } from '@school-family/contract';

export type FoundNumber = { input: string } & (
  { phone: string; problem?: never } | { phone?: never; problem: ListProblemReason }
);

/** Text cut at its phone numbers: `words[i]` comes before `numbers[i]`, and the last words after them all. */
export interface NumberedText {
  words: string[];
  numbers: FoundNumber[];
}

function anyOf(patterns: RegExp[], flags: string): RegExp {
  return new RegExp(patterns.map((pattern) => pattern.source).join('|'), flags);
}

const NOT_PHONES = anyOf(
  [
    /(?<![\w.+-])[\w.+-]{1,64}@[\w-]+\.[\w.-]+/,
    /https?:\/\/\S+/,
    // A resident registration number.
    /(?<![\d-])\d\d[01]\d[0-3]\d ?- ?[1-8][\d*]{6}(?!\d)/,
    /(?<![\d.-]|\d )(?:19|20)\d\d ?[-./년] ?[01]?\d ?[-./월] ?[0-3]?\d(?!\d)일?/,
    /(?<![\d.-])\d\d[-./][01]?\d[-./][0-3]?\d(?![\d-])/,
    /(?<![\d.-]|\d )20\d\d ?[-~] ?20\d\d(?=학년|년)/,
  ],
  'g',
);

const GAP = String.raw`(?: {0,2}[-._·/~)]{1,2} {0,2}| {1,2})`;
// Masks and letters that stand for digits belong to the number, so that it is reported and not cut short.
const DIGIT = String.raw`(?:[\d*?○●]|[xol](?![a-km-np-wyz]))`;
const KOREA = String.raw`(?:(?:\+ ?\(?|00)82${GAP}?|82${GAP}?(?=\(?0?10))(?:\(0\) ?)?\(?`;
const PREFIX = String.raw`(?:${KOREA}0?\d{1,2}|0\d{1,3}|1[016-9](?=-\d+-|\.\d+\.| \d+ ))`;
const PHONE_LIKE = new RegExp(
  `(?<!\\d)(?:${[
    String.raw`\d+(?:[.,]\d+)?e\+?\d+`,
    String.raw`\+(?! ?\(?82|0)\d(?:[ ().-]{0,2}\d){6,14}`,
    String.raw`1,0\d\d,\d{3},\d{3}`,
    String.raw`${PREFIX}${GAP}${DIGIT}{3,5}${GAP}${DIGIT}{2,6}`,
    String.raw`${PREFIX}${GAP}\d${DIGIT}{3,}`,
    String.raw`(?:${KOREA})?0?1[016-9]\d{3,4}${GAP}\d{4}`,
    String.raw`(?:${KOREA}\d|0\d|1[016-9]\d\d)${DIGIT}{5,}`,
    String.raw`[o0][1l][o0]${GAP}?${DIGIT}{4}${GAP}?${DIGIT}{4}`,
    String.raw`010[\t,]\d{4}[\t,]\d{4}`,
    String.raw`\d{3,4}-\d{4}`,
    String.raw`010(?=[\s,.-]{1,3}\d)`,
    // Whatever digits cling to the end stay, so that a number that is too long is never cut to fit.
  ].join('|')})\\d*(?:[-.]\\d+)*`,
  'gi',
);
// "010-2000-0001/0002" names a second number by its last digits.
const SHORTHAND = /^ ?[/~,] ?\d{1,4}(?=\s*$)/;

export function readNumber(input: string): FoundNumber {
  const parsed = parsePhone(input);
  if (parsed.ok && !/[xol]/i.test(input)) return { input, phone: parsed.phone };
  const garbled = parsed.ok || parsed.problem === 'no_number' || /[*?○●xol]/i.test(input);
  return { input, problem: garbled ? 'unreadable_number' : parsed.problem };
}

/** Finds what is meant as a phone number, valid or not, in text that has been through `plainDigits`. */
export function cutAtNumbers(input: string): NumberedText {
  const text = input.replace(NOT_PHONES, ' ');
  const found: NumberedText = { words: [], numbers: [] };
  let end = 0;
  for (const match of text.matchAll(PHONE_LIKE)) {
    found.words.push(text.slice(end, match.index));
    found.numbers.push(readNumber(match[0]));
    end = match.index + match[0].length;
  }
  found.words.push(text.slice(end));
  return found;
}

export function hasPhone(text: string): boolean {
  return cutAtNumbers(text).numbers.some((number) => number.phone !== undefined);
}

/** In a cell that is meant for numbers, digits that look like none are reported too. */
export function cutPhoneCell(cell: string): NumberedText {
  const found = cutAtNumbers(cell);
  const rest = found.words.at(-1) ?? '';
  const stray = found.numbers.length > 0 ? SHORTHAND.exec(rest) : /\d[\d .-]{1,30}\d/.exec(cell);
  if (stray && /[1-9]/.test(stray[0])) {
    const input = stray[0].replace(/^\D+/, '');
    found.numbers.push(input.length < 7 ? { input, problem: 'number_too_short' } : readNumber(input));
    found.words.push('');
  }
  return found;
}
