import { childName, limits } from '@school-family/contract';
import {
  CHILDREN,
  FIXED_LINES,
  NICKNAMES,
  OUTSIDERS,
  PHONES,
  RELATIONS,
  SHORT_RELATIONS,
  STAFF,
  SURNAMES,
} from './vocabulary.ts';

/** What the words beside a number say about whose it is. */
export interface Naming {
  /** The names that could be the child's, likeliest first. */
  names: string[];
  /** Every name, guardians' included. */
  nameCount: number;
  /** A word such as 엄마 is there. */
  related: boolean;
  unsure: boolean;
  /** "이수진(모)" can be the mother, or the child whose mother it is. */
  eitherWay: boolean;
}

interface Name {
  text: string;
  /** Has the shape of a full Korean name. */
  full: boolean;
  role?: 'child' | 'guardian';
  bracketed: boolean;
  /** Marked as the child's, but perhaps not all of it or not the only one. */
  doubtful?: boolean;
}

const ENDING = '(?:입니다|이에요|예요|이고요?|이구요|께서|[은는이가요])?';
const RELATION = new RegExp(
  `^(?:${RELATIONS}|${SHORT_RELATIONS})(?:명|성명|이름|성함|번호|폰|연락처)?\\d?$`,
  'i',
);
const ENDS_IN_RELATION = new RegExp(
  `^(.*?)(?:이?네)?(${RELATIONS}|${NICKNAMES}|(?<=.{2})[이고]모|(?<=.{3})[부모])${ENDING}$`,
);
const STARTS_WITH_RELATION = new RegExp(`^(${RELATIONS})([${SURNAMES}][가-힣]{2})$`);
const LONE_RELATION = new RegExp(`^[^(]*[가-힣] ?\\((?:${RELATIONS}|[부모])\\)[^\\p{L}]*$`, 'u');
// Only adults are addressed so.
const HONORIFIC = /(?<![\p{L}])([가-힣]{3}) ?[님씨](?![가-힣])|\b(?:mrs?|ms|miss)\.? (?=\p{L})/giu;
const ENGLISH_OWNER = /\b(mother|father|mom|mum|dad|parent|guardian) of ([\p{L}' -]+)/giu;
const NAME_ENDING =
  /(?<=.{3})(?:입니다|이에요|예요|학생|어린이)$|(?<=.{2})이네$|(?<=^.{2}[^세해어아에예네게구고려])이?요$/;
const COMMONEST_SURNAMES = /^[김이박최]/;
/** Follows a name that had a relation or an ending written onto it, which shows it to be the child's. */
const JOINED = '+';
const CHILD_LABEL = new RegExp(`^(?:${CHILDREN})(?:명|성명|이름)?${ENDING}$`, 'i');
const STAFF_WORD = new RegExp(`(?:^|[^a-z])(?:${STAFF})(?![\\p{L}])|담임|선생님$`, 'iu');
const NO_NAME =
  '(?:해당 ?)?없[음슴]|미정|미기재|미입력|미제출|모름|합계|총원|총계|소계|전학|전출|결번|퇴소|퇴원|none|null|n/a|x|total';
const FILLER = new RegExp(
  [
    `${NO_NAME}|해당|동일|상동|인원|비고|기타|전입`,
    '이름[과은을이]?|성명|성함|번호[은는가]?|순번|연번|성별|관계|주소|생년월일|생일|남자?|여자?|남아|여아|쌍둥이|형제|자매|남매|동생|첫째|둘째',
    '오전|오후|안내|공지|참고|주의|추가|변경|수정|확인|신입|재원|이상|우리|저희|그리고|저는|제가|이고|이며|또는|혹은|여기|사진|이모티콘|비상|긴급|기준|현재|본인|네+|넵|예시|금지',
    `(?:${FIXED_LINES})(?:전화|번호)?|(?:${PHONES})(?:폰|전화|번호)?[은는가]?|${STAFF}|(?:${OUTSIDERS})+님?`,
    'no|name|number|n|a|and|is|my|of|s|the|hi|hello|thanks|male|female|boy|girl|[mf]|[ap]m',
  ]
    .map((words) => `^(?:${words})$`)
    .join('|'),
  'i',
);
const EMPTY_NAME_CELL = new RegExp(`^(?:${NO_NAME})$`, 'i');
const MENTIONS_RELATION = new RegExp(`${RELATIONS}|(?:${NICKNAMES})(?![가-힣])| [부모]$`);
const HEADING =
  /.반$|학년|학기|학교|유치원|어린이집|학원|연락|명단|명렬|명부|목록|현황|요일$|^(?:class|list|roster|contacts?|grade|school|room|page|sheet)$/i;
// Words of headings and notes that children are also called, and full names that end like one: 김이반.
const ALSO_A_NAME = /^(?:수정|기준|현재|재원|미정|동일|인원|이상|[김이박최정].반|[김이박최]학[기원년])$/;
const SENTENCE_END = /(?:니다|[세해어아에예네게구고려]요|니까)$/;
const FULL_NAME = new RegExp(
  `^(?:[${SURNAMES}][가-힣]{2}|(?:남궁|황보|제갈|선우|독고|사공|서문|동방)[가-힣]{2})`,
);
// "김 민 준" and "김 민준", spread to line up in a column.
const SPREAD_NAME = new RegExp(
  `(?<![\\p{L}\\d])([${SURNAMES}]) {1,4}([가-힣])(?: {0,4}(?![남여부모](?![가-힣]))([가-힣]))?(?![가-힣])`,
  'g',
);
// A mark that tells namesakes apart stays with the name: 김민준A, 김민준(2).
const TOKEN =
  /[가-힣]{2,}(?:\([a-e1-4큰작대소]\)|[a-e](?![a-z])|[1-9]\d{0,2}(?![\d\p{L}.)]))|\d+[가-힣]+|[가-힣]+|\p{L}[\p{L}\p{M}]*(?:['’.-]\p{L}{2,})*|[()[\]]|[\t,;|/:\d]| {2,}|\s-\s/giu;

function isWord(token: string): boolean {
  return /^\p{L}/u.test(token) && !FILLER.test(token) && !HEADING.test(token) && !SENTENCE_END.test(token);
}

export function isFullName(text: string): boolean {
  return /^.{3,4}$/.test(text) && FULL_NAME.test(text) && isWord(text) && !RELATION.test(text);
}

export function namesStaff(text: string): boolean {
  // A parent's message may well greet the teacher.
  const greets = text.split(/\P{L}+/u).some((word) => SENTENCE_END.test(word));
  return STAFF_WORD.test(text.trim()) && !MENTIONS_RELATION.test(text) && !greets;
}

function closeGaps(text: string): string {
  return text.replace(SPREAD_NAME, (spread, surname: string, first: string, second = '') => {
    const given = first + second;
    const apart = /^[남여부모]$/.test(surname) || RELATION.test(given) || !isWord(given);
    return apart ? spread : surname + given;
  });
}

/** Rewrites the other ways to say whose a number is as "보호자 <guardian>" and "<child> <relation>". */
function plainRelations(text: string): string {
  return text
    .replace(HONORIFIC, (whole, name = '') =>
      !name || (isFullName(name) && !MENTIONS_RELATION.test(name + '님')) ? ` 보호자 ${name}` : whole,
    )
    .replace(ENGLISH_OWNER, '$2 $1')
    .replace(/['’]s\b|\bh\.p\b/gi, '');
}

function tokensOf(text: string): string[] {
  const unnumbered = text.replace(/^[\s\-*•·]*(?:\d+번|[가나다라마바사아자차카타파하a-z][.)]\s)/, '');
  return (plainRelations(closeGaps(unnumbered)).match(TOKEN) ?? []).flatMap((token) => {
    if (RELATION.test(token)) return [token];
    const [, name, relation] = ENDS_IN_RELATION.exec(token) ?? [];
    if (relation) return name ? [name, JOINED, relation] : [relation];
    // "하준이요" answers a question about the child.
    if (/^..이요$/.test(token)) return [token.slice(0, -1), JOINED];
    return STARTS_WITH_RELATION.exec(token)?.slice(1) ?? [token.replace(NAME_ENDING, '')];
  });
}

/** "민준이 엄마" and "김민준의 엄마" are 민준's mother, but 김송이 is a whole name. */
function markAsChild(name: Name): void {
  name.role = 'child';
  const [, stem = '', particle] = /^([가-힣]{2,})([이의])$/.exec(name.text) ?? [];
  // 이 follows only a syllable that ends in a consonant.
  const fits = particle === '의' || /[\u11a8-\u11c2]$/.test(stem.normalize('NFD'));
  if (!fits || (stem.length === 2 && COMMONEST_SURNAMES.test(stem))) return;
  name.text = stem;
  name.doubtful = stem.length === 2 && SURNAMES.slice(0, 20).includes(stem.charAt(0));
}

function findNames(tokens: string[], isName: (token: string) => boolean): Name[] {
  const names: Name[] = [];
  let depth = 0;
  let last: Name | undefined;
  let label: Name['role'];
  for (const [at, token] of tokens.entries()) {
    const before = last;
    last = undefined;
    if (/^[([]$/.test(token)) depth += 1;
    // "(모) 이수진" names the mother; after "김민준 (모)" another child may follow.
    else if (/^[)\]]$/.test(token)) [depth, label] = [0, names.length === 0 ? label : undefined];
    else if (token === JOINED && before && before.role !== 'child') {
      markAsChild(before);
      // "민준, 서준맘" has two children.
      for (const name of names.slice(-3))
        if (!name.role && name.text.length === before.text.length) name.role = 'child';
    } else if (RELATION.test(token)) {
      // "김민준 엄마" says whose mother; "보호자 박성호" says who.
      if (before && !before.role && (before === names[0] || before.bracketed)) markAsChild(before);
      label = 'guardian';
    } else if (CHILD_LABEL.test(token)) {
      if (before && !before.role && names.length === 1) before.role = 'child';
      else label = 'child';
    } else if (isName(token)) {
      const full = FULL_NAME.test(token) && /^[가-힣]{3,4}(?![가-힣])/.test(token);
      const sameScript = /[가-힣]/.test(token) === /[가-힣]/.test(before?.text ?? '');
      if (before && sameScript && !full && mayGoOn(before) && tokens[at + 1] !== JOINED) {
        before.text += ` ${token}`;
        last = before;
      } else {
        last = { text: token, full, role: label, bracketed: depth > 0 };
        names.push(last);
      }
      label = undefined;
    }
  }
  return names.filter((name) => name.text.length > 1 && childName.safeParse(name.text).success);
}

/** A foreign name runs over several words; a Korean one does not. */
function mayGoOn({ text, full }: Name): boolean {
  return (
    !full && text.length <= limits.childName && !(text.length === 2 && SURNAMES.includes(text.charAt(0)))
  );
}

/** Picks the child's name out of free text, such as "3. 김민준 엄마 이영희" or "박성호(박하준 아빠)". */
export function readNaming(text: string, { leadsNumber = false } = {}): Naming {
  const tokens = tokensOf(text);
  const certain = findNames(tokens, isWord);
  // A number is someone's, so before one, a word that may be a name is taken if there is no other.
  const needsName = leadsNumber && certain.every(({ role }) => role === 'guardian');
  const all = needsName ? findNames(tokens, (token) => isWord(token) || ALSO_A_NAME.test(token)) : certain;
  const chatty = tokens.some((token) => SENTENCE_END.test(token));
  const labelled = all.filter((name) => name.role === 'child');
  const open = all.filter((name) => !name.role && (name.full || !chatty));
  const outside = open.filter((name) => !name.bracketed);
  const names = [labelled, outside, open].find((group) => group.length > 0) ?? [];
  // "장미 김민준": a short word before a full name is more often a class or a note than the child.
  const likely =
    names[0]?.full || !names.some((name) => name.full) ? names : names.filter((name) => name.full);
  return {
    names: likely.map((name) => name.text),
    nameCount: all.length,
    related: tokens.some((token) => RELATION.test(token)),
    unsure:
      names.length > 1 ||
      names.some(({ text }) => text.split(' ').length > 3) ||
      names.some((name) => (name.role ? name.doubtful : chatty)),
    eitherWay: all.length === 1 && LONE_RELATION.test(text),
  };
}

/** The name in a cell that is known to hold the child's, whatever its shape; null for a filler or a note. */
export function readNameCell(cell: string): string | null {
  if (MENTIONS_RELATION.test(cell)) return readNaming(cell).names[0] ?? null;
  const text = cell
    .replace(/\s+/g, ' ')
    .replace(/^\d{1,3}(?:[.)번]\s*|\s+)(?=\p{L})|^[^\p{L}\d]+|[^\p{L}\p{M}\d).]+$/gu, '')
    // A namesake's mark stays, and so does an English name, which Join then takes.
    .replace(/ ?\((?![a-eA-E1-4큰작대소]\))(?!(?<=[가-힣] ?\()[A-Z][a-z]{2,}\))[^)]*\)$/, '');
  const closed = /^[가-힣](?: ?[가-힣]){1,2}$/.test(text) ? text.replaceAll(' ', '') : text;
  if (!/\p{L}/u.test(closed) || EMPTY_NAME_CELL.test(closed)) return null;
  if (MENTIONS_RELATION.test(closed) || RELATION.test(closed)) return readNaming(closed).names[0] ?? null;
  return childName.safeParse(closed).data ?? null;
}

/** False for a footer or a heading in the column of names. */
export function couldBeName(name: string): boolean {
  return name.split(' ').every(isWord) && name.split(' ').length <= 4;
}
