import { COMMON_NOTE, partsOf, type NameParts } from './name-parts.ts';
import { romanises } from './romanised.ts';

const COMPOUND_SURNAMES = '남궁|황보|제갈|선우|독고|사공|서문|동방';
const KOREAN_NAME = new RegExp(`^(?:${COMPOUND_SURNAMES}|.)(.{2,})$`);
// Two syllables are a given name, as in "민준", unless they start with one of these.
const SURNAME_AND_SYLLABLE = /^[김이박최권곽황](.)$/;

const EAST_ASIAN_SURNAME =
  /^(?:kim|lee|yi|park|choi|jung|jeong|kang|cho|jo|yoon|jang|lim|han|oh|seo|shin|kwon|hwang|ahn|song|hong|wang|li|zhang|liu|chen|yang|zhao|huang|wu)$/;
const VIETNAMESE_SURNAME =
  /^(?:nguyen|tran|le|pham|hoang|huynh|phan|vu|vo|dang|bui|do|ho|ngo|duong|ly|응우옌|응웬|쩐|팜|레)$/;

/** A name without case, spaces or differences of Unicode form. */
export function foldName(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{Cf}]/gu, '');
}

/** Letters and digits only, without accents. */
function bare(text: string): string {
  const unaccented: Record<string, string> = { đ: 'd', ø: 'o', ł: 'l', ı: 'i', ß: 'ss', æ: 'ae' };
  return text
    .normalize('NFD')
    .replace(/[^\p{L}\d]/gu, '')
    .replace(/[đøłıßæ]/g, (letter) => unaccented[letter] ?? letter)
    .normalize('NFC');
}

/** One way to say a name. */
interface Form {
  /** As the list spells it, folded. */
  listed: string;
  /** Bare, in each order that its words may come. */
  spellings: string[];
  /** It could be a given name alone, to which the family may add the surname. */
  takesSurname?: boolean;
}

function formOf(words: string[], takesSurname = false): Form {
  const turns = words.map((_, start) => [...words.slice(start), ...words.slice(0, start)]);
  return { listed: words.join(''), spellings: turns.map((turn) => bare(turn.join(''))), takesSurname };
}

/** A name of several words counts whole, without its middle names, or by its given name. */
function formsOfWords(words: string[]): Form[] {
  const [first = '', last = ''] = [words[0], words.at(-1)];
  if (words.length === 1) return [formOf(words, true)];
  const forms = (...others: string[][]): Form[] => [words, ...others].map((some) => formOf(some));
  if (VIETNAMESE_SURNAME.test(bare(first)))
    return forms([last], [words.slice(1).slice(-2).join('')], [first, last]);
  if (EAST_ASIAN_SURNAME.test(bare(last))) {
    // "Min Jun Kim" has one given name in two short words, and "Emma Rose Kim" has two.
    const given = words.slice(0, -1).join('');
    return first.length > 3 ? forms([given], [first], [first, last]) : forms([given]);
  }
  if (EAST_ASIAN_SURNAME.test(bare(first))) return forms([words.slice(1).join('')]);
  return forms([first], [words.slice(0, -1).join('')], [first, last]);
}

function formsOfKoreanName(whole: string, isAsListed: boolean): Form[] {
  if (whole.length < (isAsListed ? 1 : 2)) return [];
  const given = (KOREAN_NAME.exec(whole) ?? (isAsListed ? SURNAME_AND_SYLLABLE.exec(whole) : null))?.[1];
  if (!given) return [formOf([whole], true)];
  return [formOf([whole.slice(0, -given.length), given], true), formOf([given])];
}

/** Several words are a spaced name, a foreign one, or a name with the teacher's note, as in "안경 민준". */
function formsOfHangul(reading: string, isAsListed: boolean): Form[] {
  const words = reading.split(' ');
  if (words.length === 1) return formsOfKoreanName(reading, isAsListed);
  if (VIETNAMESE_SURNAME.test(words[0] ?? '')) return formsOfWords(words);
  const names = [words.join(''), ...words.filter((word) => !COMMON_NOTE.test(word))];
  return names.flatMap((name) => formsOfKoreanName(name, false));
}

function formsOf({ hangul, latin }: NameParts): { hangul: Form[]; latin: Form[] } {
  // Only the last reading of several words is used, or "Ms Park" would answer to "Ms".
  const shortest = (readings: string[]): string | undefined => readings.filter(Boolean).at(-1);
  const korean = hangul.filter((reading) => !reading.includes(' ') || reading === shortest(hangul));
  return {
    hangul: korean.flatMap((reading) => formsOfHangul(reading, reading === korean[0])),
    latin: latin.length > 0 ? formsOfWords(shortest(latin)?.split(' ') ?? []) : [],
  };
}

/** "김민준A" is not "김민준B", but a note such as an age contradicts nothing. */
function marksConflict(one: string[], other: string[]): boolean {
  return [/^\d+$/, /^[a-z]$/, /^[남여]$/].some((kind) => {
    const [mine, theirs] = [one, other].map((marks) => marks.filter((mark) => kind.test(mark)).join());
    return mine && theirs && mine !== theirs;
  });
}

function saidInHangul(readings: string[], form: Form): boolean {
  return readings.map(bare).some((said) => {
    const given = form.takesSurname ? KOREAN_NAME.exec(said)?.[1] : undefined;
    return form.spellings.includes(said) || given === form.listed;
  });
}

/** What an answer in Latin letters offers for a form: itself and, for a given name alone, its own given name. */
function offeredFor(form: Form, readings: string[]): string[] {
  const fullNames = form.takesSurname ? readings.map((reading) => reading.split(' ')) : [];
  const shorter = fullNames.filter((words) => words.length <= 3).flatMap(formsOfWords);
  return [...readings, ...shorter.map(({ listed }) => listed)].map(bare);
}

function saidInLatin(readings: string[], form: Form): boolean {
  return offeredFor(form, readings).some((said) => form.spellings.includes(said));
}

/** The ways to say a name, folded: all of it, its given name, or another name in brackets after it. */
export function acceptedAnswers(name: string): string[] {
  const { hangul, latin } = formsOf(partsOf(name));
  return [...new Set([foldName(name), ...[...hangul, ...latin].map(({ listed }) => listed)])];
}

/** Those of a name's `acceptedAnswers` that an answer amounts to. One answer never tries two names. */
export function answersMeant(answer: string, name: string): string[] {
  if (foldName(answer) === foldName(name)) return [foldName(name)];
  const [said, listed] = [partsOf(answer), partsOf(name)];
  if (marksConflict(said.marks, listed.marks)) return [];
  const forms = formsOf(listed);

  // Each script that both use has to agree. Where they share none, one may be the other romanised.
  const agreeing: Form[][] = [];
  if (said.hangul[0] && forms.hangul[0])
    agreeing.push(forms.hangul.filter((form) => saidInHangul(said.hangul, form)));
  if (said.latin[0] && forms.latin[0])
    agreeing.push(forms.latin.filter((form) => saidInLatin(said.latin, form)));
  if (agreeing.length === 0) {
    const spell = (latin: string[], hangul: string[]): boolean =>
      latin.some((letters) => hangul.some((syllables) => romanises(letters, bare(syllables))));
    agreeing.push([
      ...forms.hangul.filter((form) => spell(offeredFor(form, said.latin), form.spellings)),
      ...forms.latin.filter(({ spellings }) => spell(spellings, said.hangul)),
    ]);
  }
  return agreeing.every((some) => some[0]) ? agreeing.flat().map((form) => form.listed) : [];
}

export function nameMatches(answer: string, name: string): boolean {
  return answersMeant(answer, name).length > 0;
}

/** False for digits, symbols, loose letters, and a title such as "엄마" with no name before it. */
export function canBeName(text: string): boolean {
  const { hangul, latin, marks } = partsOf(text);
  return [hangul, latin].some((readings) => (marks.length > 0 ? readings[0] : readings.at(-1)));
}

/** Whether two names in a teacher's lists can be one child's, as "민준" and "김민준(남)" can. */
export function sameName(one: string, other: string): boolean {
  if (one === other) return true;
  const [mine, theirs] = [one, other].map((name) => partsOf(name).marks.join());
  return !(mine && theirs && mine !== theirs) && (nameMatches(one, other) || nameMatches(other, one));
}

/** Whether one name could be a slip of the finger for the other: they differ in one place, by up to two letters. */
export function isTypoOf(one: string, other: string): boolean {
  const [a = '', b = ''] = [one, other].map((name) => {
    const { hangul, latin } = partsOf(name);
    return bare(hangul[0] ?? latin[0] ?? '').normalize('NFD');
  });
  const shorter = Math.min(a.length, b.length);
  let [start, end] = [0, 0];
  while (start < shorter && a[start] === b[start]) start++;
  while (start + end < shorter && a.at(-1 - end) === b.at(-1 - end)) end++;
  return a !== b && start + end >= 3 && Math.max(a.length, b.length) - start - end <= 2;
}

/**
 * What a family first sees their child called, after an answer that matched: the list's spelling without the
 * teacher's marks and notes, or the full name if the list had the given name alone.
 */
export function nameAtHome(answer: string, name: string): string {
  const unmarked = name.replace(/\s*[([{].*$/, '').replace(/([가-힣]) ?(?:[A-Za-z]|\d+)$/, '$1');
  if (foldName(answer) === foldName(name)) return name;
  if (foldName(answer) === foldName(unmarked)) return unmarked;
  if (!/^[가-힣]{2,5}$/.test(unmarked)) return answer;
  const said = partsOf(answer).hangul.map(bare);
  return said.find((full) => KOREAN_NAME.exec(full)?.[1] === unmarked) ?? unmarked;
}
