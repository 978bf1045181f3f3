import { limits } from '@school-family/contract';

// Without dots, colons, slashes and @, no phone makes a link of it; without control characters, no new line.
const UNSAFE = /[^\p{L}\p{M}\p{N} ()'&,·-]/gu;
// Phones make a call link of a long number, and offer a six-digit one as a sign-in code.
const LONG_NUMBER = /\p{Nd}{5,}(?:[ ()-]*\p{Nd})*|\p{Nd}(?:[ ()-]*\p{Nd}){6,}/gu;

/** A name that a user typed, made safe to put in a text message. */
export function nameForSms(name: string): string {
  const safe = name
    .normalize('NFKC')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(UNSAFE, ' ')
    .replace(LONG_NUMBER, '…')
    .replace(/ +/g, ' ');
  // Normalising can turn one character into eighteen, so the result is cut to the longest name that can be typed.
  return Array.from(safe).slice(0, limits.institutionName).join('').trim();
}
