import iconv from 'iconv-lite';

/** Korean carriers count a text in EUC-KR, and bill one past this size as a long message. */
export const SHORT_TEXT_BYTES = 90;
const LONG_TEXT_UNITS = 3;
/** Three Hangul syllables. Less than that does not tell one class from another. */
export const SHORTEST_NAME_BYTES = 6;

export function smsBytes(text: string): number {
  return iconv.encode(text, 'euc-kr').length;
}

export function billedUnits(text: string): number {
  return smsBytes(text) <= SHORT_TEXT_BYTES ? 1 : LONG_TEXT_UNITS;
}

/** "Zoë" becomes "Zoe". A letter that EUC-KR lacks altogether would arrive as a question mark, and is left out. */
function encodable(name: string): string {
  const unaccented = name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');
  return iconv.decode(iconv.encode(unaccented, 'euc-kr'), 'euc-kr').replaceAll('?', '');
}

/**
 * Makes a class's name fit. Its last words tell it from the others, as in "한빛초등학교 3학년 2반", so a note in
 * brackets goes first, then the leading words, and only then is it cut.
 */
export function shortenName(name: string, bytes: number): string {
  const wordsOf = (text: string): string[] => text.split(' ').filter(Boolean);
  const whole = wordsOf(encodable(name)).join(' ');
  if (smsBytes(whole) <= bytes) return whole;
  const ending = wordsOf(whole.replace(/\(.*?\)/g, ' '))
    .map((_, start, words) => words.slice(start).join(' '))
    .find((words) => smsBytes(words) <= bytes);
  if (ending && smsBytes(ending) >= SHORTEST_NAME_BYTES) return ending;
  let start = whole;
  while (start && smsBytes(`${start}…`) > bytes) start = start.slice(0, -1);
  return `${start.trim()}…`;
}
