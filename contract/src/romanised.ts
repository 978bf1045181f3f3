// How each letter of Hangul is written in Latin letters: by the official rule, and as passports have it.
// Each list is in Unicode's order, so that a syllable's code gives its three indexes.
const INITIALS = 'g|k kk|gg|k n d|t tt|dd|t r|l m b|p|v pp|bb|p s|sh ss|s  j|ch|z jj|j ch k|c t p|f h'.split(
  ' ',
);
const VOWELS = (
  'a ae|ai|e|ay ya|ia yae eo|ou|u|o e|ae|ei yeo|you|yu|yo|ye ye|yea|yae|ae|e o|oo wa|oa wae oe|oi|we yo ' +
  'woo|wu|oo|ou|u weo|wo|wu we wi|wee|ui yoo|you|yu|u|eu eu|u ui|eui|ee|i|e ee|yi|i|y|ie'
).split(' ');
const FINALS = ' k|g|ck k k n n n t|d l|r k m l l l p l m p|b p t|s t ng t t k t p t'.split(' ');

/** Syllables that custom spells against the rule, nearly all of them surnames. */
const CUSTOMARY: Record<string, string> = {
  이: 'lee|rhee|li',
  박: 'park',
  임: 'lim|rim',
  유: 'ryu',
  류: 'yoo|yu',
  노: 'roh?|rho',
  나: 'ra',
};

const LONGEST_NAME = 6;

function spellingsOf(syllable: string): string {
  const code = syllable.charCodeAt(0) - 0xac00;
  const [initial, vowel] = [INITIALS[Math.floor(code / 588)], VOWELS[Math.floor(code / 28) % 21]];
  const byRule = `(?:${initial})(?:${vowel})h?(?:${FINALS[code % 28]})`;
  return `(?:${[byRule, CUSTOMARY[syllable]].filter(Boolean).join('|')})`;
}

/** Whether `latin`, in lower case and without spaces, is a way to write the Hangul name. */
export function romanises(latin: string, hangul: string): boolean {
  if (hangul.length > LONGEST_NAME) return false;
  return new RegExp(`^${Array.from(hangul, spellingsOf).join('')}$`).test(latin);
}
