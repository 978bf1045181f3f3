export const phoneProblems = [
  'no_number',
  'number_too_short',
  'number_too_long',
  'retired_prefix',
  'not_mobile',
  'not_korean',
  'digits_lost',
] as const;
export type PhoneProblem = (typeof phoneProblems)[number];
export type PhoneResult = { ok: true; phone: string } | { ok: false; problem: PhoneProblem };

const SCIENTIFIC = /(?:^|\D)(\d+)(?:[.,](\d+))?e\+?(\d+)/i;
// A spreadsheet's "1020000001.0". Nine digits or more, so that the last group of "010.2000.00" stays.
const DECIMAL_TAIL = /^(\+?\d{9,})[.,]0{1,2}$/;
// From the first digit to the last; words around the number, such as "(엄마)", are left out.
const NUMBER_SPAN = /(?:\+[\s(]*)?\d(?:.*\d)?/s;
const SEPARATORS = /[\s\-().,/_·~]/g;
// One or two digits set apart, as in "010-2000-001 (2)" or "10. 2000-0001", may be no part of the number.
const STRAY_DIGITS = /\D\d{1,2}$|^10[.)]?\s+\d{4}[-.]/;

function refuse(problem: PhoneProblem): PhoneResult {
  return { ok: false, problem };
}

/** Undoes what keyboards, chat apps and word processors do to digits and dashes. */
export function plainDigits(input: string): string {
  return (
    input
      // NFKC would turn the list marker "①" and the footnote "²" into digits.
      .replace(/\p{No}/gu, ' ')
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      // U+1173 is what NFKC makes of "ㅡ", which Korean keyboards put where a dash is meant.
      .replace(/[\p{Pd}\u1173\u2212\u2500\u30fc]/gu, '-')
  );
}

/** Reads one Korean mobile number, 010 and eight digits, as E.164. It never guesses a digit. */
export function parsePhone(input: string): PhoneResult {
  const text = plainDigits(input);
  const [scientific, whole = '', fraction = '', exponent] = SCIENTIFIC.exec(text) ?? [];
  if (scientific && fraction.length !== Number(exponent)) return refuse('digits_lost');
  const span = (scientific ? whole + fraction : (NUMBER_SPAN.exec(text)?.[0] ?? '')).replace(
    DECIMAL_TAIL,
    '$1',
  );
  const dialled = span.replace(SEPARATORS, '');
  if (!/^\+?\d+$/.test(dialled)) return refuse('no_number');
  if (/^\+(?!82)/.test(dialled)) return refuse('not_korean');

  const national = dialled.replace(/^(?:\+82|0082|82(?=0?10))?0?/, '');
  if (/^[1-9]\d{0,7}$/.test(dialled)) return refuse('number_too_short');
  if (/^1[16-9]/.test(national)) return refuse('retired_prefix');
  if (!national.startsWith('10') && national.length > 1) return refuse('not_mobile');
  if (national.length > 10) return refuse('number_too_long');
  if (national.length < 10 || STRAY_DIGITS.test(span)) return refuse('number_too_short');
  return { ok: true, phone: `+82${national}` };
}

/** `+821012345678` as people write it: `010-1234-5678`. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+82(10)(\d{4})(\d{4})$/, '0$1-$2-$3');
}

/** Adds dashes to a number that is still being typed. Anything else is left as typed, for `parsePhone` to judge. */
export function formatPhoneAsTyped(input: string): string {
  const parsed = parsePhone(input);
  if (parsed.ok) return formatPhone(parsed.phone);
  // A gap in the middle stays: regrouping would move the cursor, and the next digit would land at the end.
  const groups = /^(01\d)-?(?:(\d{4})-?(\d{0,4})|(\d{0,3}))$/.exec(input);
  return groups ? groups.slice(1).filter(Boolean).join('-') : input;
}
