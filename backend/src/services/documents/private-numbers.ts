import { plainDigits } from '@school-family/contract';

// A date of birth, then seven digits of which the first gives the century and sex. Tables put the halves in two cells.
const RESIDENT_NUMBER =
  /(?<!\d-?)(\d\d(?:0[1-9]|1[0-2])(?:0[1-9]|[12]\d|3[01]))([\s|-]{0,7})([1-8]\d{6})(?!-?\d)/g;
// A spreadsheet's number cell drops the first zero.
const MOBILE_NUMBER = /(?<!\d)(?:82[ .)-]{0,3})?0?10[\s.)-]{0,3}(\d{4})[\s.-]{0,3}(\d{4})(?!\d)/g;

const CHECK_WEIGHTS = [2, 3, 4, 5, 6, 7, 8, 9, 2, 3, 4, 5];
/** Numbers issued since October 2020 end in random digits, with no check digit. */
const BORN_SINCE_2020 = /^[23]\d{5}[3478]/;

function hasCheckDigit(digits: string): boolean {
  const sum = CHECK_WEIGHTS.reduce((total, weight, index) => total + weight * Number(digits[index]), 0);
  return (11 - (sum % 11)) % 10 === Number(digits[12]);
}

/** The distinct resident registration numbers in a text. One whose end is masked is not among them. */
export function residentNumbersIn(text: string): Set<string> {
  const numbers = [...plainDigits(text).matchAll(RESIDENT_NUMBER)].flatMap(([, birth, gap, rest]) => {
    const digits = `${birth}${rest}`;
    // Thirteen digits in a row are more often a bank account or a barcode.
    return gap?.includes('-') || BORN_SINCE_2020.test(digits) || hasCheckDigit(digits) ? [digits] : [];
  });
  return new Set(numbers);
}

/** The distinct mobile numbers in a text, as E.164. */
export function mobileNumbersIn(text: string): Set<string> {
  return new Set(
    [...plainDigits(text).matchAll(MOBILE_NUMBER)].map(([, middle, last]) => `+8210${middle}${last}`),
  );
}
