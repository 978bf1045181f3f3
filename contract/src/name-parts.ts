// Takes a name apart, as a teacher lists it or as a guardian says it.

export interface NameParts {
  /** The Hangul words, and then what is left as titles and turns of speech are taken off them, one by one. */
  hangul: string[];
  /** The same for words in other scripts, in lower case and with the given name first. */
  latin: string[];
  /** What tells namesakes apart: a number, a letter, or a note in brackets. */
  marks: string[];
}

const BRACKETS = /[([{]([^)\]}]*)[)\]}]?/g;
const HANGUL_WORD = /^[가-힣]+$/;
const TOKEN =
  /\d+(?:번|세|살|반|학년)?|[가-힣]+|[^\P{L}가-힣](?:(?:[^\P{L}가-힣]|[\p{M}\d'-])*(?:[^\P{L}가-힣]|\p{M}))?/gu;
const MARK = /^(?:\d.*|[a-z]|큰|작은)$/;
/** Words beside a name that anyone could guess. */
export const COMMON_NOTE =
  /^(?:.|boy|girl|male|female|twins?|new|big|small|little|[남여][아자]|쌍둥이?|첫째|둘째|동생|아이)$/;

const BEFORE_HANGUL =
  /^(?:(?:안녕하세요|저희|우리|아이는|이름은) ?|(?:네|제|저|아이|애|아들|딸|자녀|이름|\S+반)[은는]? )/;
const TITLES =
  '엄마|아빠|어머니|어머님|아버지|아버님|맘|파파|할머니|할아버지|학?부모|보호자|선생|교사|쌤|원장|어린이|학생|님';
const SPEECH = '입니다|[에예]?요|라고 ?(?:합니다|해)|감사합니다|네|의';
// The last group could be the end of a name, so it counts only as a word of its own.
const AFTER_HANGUL = new RegExp(` ?(?:${TITLES}|${SPEECH})$| (?:모|부|이모|고모|삼촌|군|양|씨|이|남|여)$`);
// A parent signs with their own name last: "민준 엄마 이수진".
const SIGNATURE = new RegExp(`^(.{2,}(?:${TITLES})) [가-힣]{2,4}$`);

const RELATIONS = 'mom|mum|mommy|mummy|mother|dad|daddy|father|parent|guardian|teacher';
const BEFORE_LATIN = new RegExp(
  `^(?:hi|hello|it'?s|i'?m|i am|the|my|our|his|her|(?:child|son|daughter)(?:'s)?|name|is|of|mrs?|ms|miss|${RELATIONS}) `,
);
const AFTER_LATIN = new RegExp(`(?:^|(?:'s)? )(?:${RELATIONS})$`);

/** The text, and each shorter one that `shorten` makes of it in turn. */
function shortenings(text: string, shorten: (text: string) => string): string[] {
  const shorter = shorten(text);
  return shorter === text ? [text] : [text, ...shortenings(shorter, shorten)];
}

/** Korean adds 이 to a name that ends in a consonant: "민준이". */
function withoutEnding(text: string): string {
  if (AFTER_HANGUL.test(text)) return text.replace(AFTER_HANGUL, '');
  if (SIGNATURE.test(text)) return text.replace(SIGNATURE, '$1');
  return /[\u11a8-\u11c2]\u110b\u1175$/.test(text.normalize('NFD')) ? text.slice(0, -1) : text;
}

function readingsOf(words: string[], before: RegExp, withoutEnd: (text: string) => string): string[] {
  if (words.length === 0) return [];
  return shortenings(words.join(' '), (text) => text.replace(before, '')).flatMap((text) =>
    shortenings(text, withoutEnd),
  );
}

export function partsOf(name: string): NameParts {
  const text = name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Cf}/gu, '')
    // Loose consonants and vowels, as in "민준이요ㅎㅎ".
    .replace(/[\u1100-\u11ff]/g, ' ')
    .replace(/[’‘`ʼ]/g, "'")
    .replace(/\p{Pd}/gu, '-');
  const unbracketed = text.replace(BRACKETS, ' ');
  const hasNotes = /\p{L}/u.test(unbracketed);
  // "Clarke, Mina" has the surname first.
  const main = (hasNotes ? unbracketed : text).replace(/^([^,가-힣]+),([^,가-힣]+)$/, '$2 $1');
  const tokens = main.match(TOKEN) ?? [];
  const words = tokens.filter((token) => !MARK.test(token));
  const isKorean = HANGUL_WORD.test(words[0] ?? '');

  // In brackets, a word in another script is another name of the child: "이서연(Sophie)".
  const noted = (hasNotes && text.match(BRACKETS)?.join(' ').match(TOKEN)) || [];
  const aliases = noted.filter(
    (word) => HANGUL_WORD.test(word) !== isKorean && !MARK.test(word) && !COMMON_NOTE.test(word),
  );
  const named = [...words, ...aliases];
  const hangul = named.filter((word) => HANGUL_WORD.test(word));
  const latin = named.filter((word) => !HANGUL_WORD.test(word));
  return {
    hangul: readingsOf(hangul, BEFORE_HANGUL, withoutEnding),
    latin: readingsOf(latin, BEFORE_LATIN, (reading) => reading.replace(AFTER_LATIN, '')),
    marks: [...tokens, ...noted].filter((token) => !named.includes(token)),
  };
}
