// Without dots, colons, slashes and @, no phone makes a link of it; without control characters, no new line.
const UNSAFE = /[^\p{L}\p{M}\p{N} ()'&,·-]/gu;
// Phones make a call link of a long number, and offer a six-digit one as a sign-in code.
const LONG_NUMBER = /\p{Nd}{5,}(?:[ ()-]*\p{Nd})*|\p{Nd}(?:[ ()-]*\p{Nd}){6,}/gu;

/** A name that a user typed, made safe to put in a text message. */
export function nameForSms(name: string): string {
  return name
    .normalize('NFKC')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(UNSAFE, ' ')
    .replace(LONG_NUMBER, '…')
    .replace(/ +/g, ' ')
    .trim();
}
