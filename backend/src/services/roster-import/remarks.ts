// What a list says beside its names and numbers, where that keeps someone from being invited.

import type { Entry, LeftOutReason } from './families.ts';
import type { NumberedText } from './numbers.ts';
import { CHILDREN, EMERGENCY, FIXED_LINES, OUTSIDERS, PHONES, RELATIVES } from './vocabulary.ts';

// "전학 옴", "전학생" and "…에서 전학" are arrivals, and "전학수" is a name.
const HAS_LEFT = new RegExp(
  String.raw`(?<!에서 ?|병원 ?)(?:(?:전출|퇴소|퇴원|자퇴|퇴학|제적|휴학|휴원)[생자]?|전학|이사 ?감|(?:입학|입소|등록) ?(?:취소|포기))(?:함|감|갔.+|완료|처리|됨)?` +
    String.raw`(?![가-힣]| ?(?:[옴온와왔]|예정|후))|(?:^|\()(?:left|moved)(?: (?:on|in|away|school|the|\d).*)?(?:$|\))` +
    String.raw`|\b(?:transferred(?! (?:in|from))|withdr[ae]wn?)\b|^(?:졸업|수료|이사|그만.+|inactive|graduated)$`,
  'i',
);
const IS_EXAMPLE =
  /(?:^|[(<[])\s*(?:(?:작성|입력)? ?예시|보기|견본|샘플|example|sample)\s*(?:$|[\d)>\]:])|^\(?(?:예|ex|e\.g)[).:]|^예시(?: |입니다)|^작성 ?예$|^[o○\u110b]{3}$/i;
const NO_CONTACT = new RegExp(
  String.raw`(?:연락|문자|초대|접근|수신|발송)[은을는]? ?(?:절대 ?)?(?:금지|불가|거부|사절|제외|(?:하|보내|주)지|하면 ?안|안 ?[됨함돼]|원치|[x×✕❌](?![a-z]))` +
    String.raw`|전화 ?금지|(?:do not|don['’]t|never|no) (?:contact|call|text)|restraining`,
  'i',
);
const ONLY_THEM = /(?:에게|한테|께|으?로|[모부마빠니지])만 ?(?:연락|문자)/;
const NO = /^(?:[xn×✕❌]|no|false|아니[오요]|[미비부]동의|동의 ?(?:안|하지).*|거부)$/i;
const BLANK = /^(?:[-0]?|없음|해당 ?없음|재[원학]|전입.*)$/;

export function saysLeft(text: string): boolean {
  return HAS_LEFT.test(text);
}

/** Why a whole row is not to be invited, from its cells or the words around its numbers. */
export function verdictOnRow(remarks: string[]): LeftOutReason | undefined {
  if (remarks.some((remark) => IS_EXAMPLE.test(remark.trim()))) return 'example';
  return remarks.some((remark) => saysLeft(remark.trim())) ? 'left' : undefined;
}

/** The same from a cell that only answers its heading: a date under "전출일", or an X under "문자 수신 동의". */
export function verdictUnder(label: string, cell: string): LeftOutReason | undefined {
  const isYes = !NO.test(cell) && !BLANK.test(cell);
  if (isYes && !label.includes('전입') && saysLeft(label.replace(/일자?$|여부$/, ''))) return 'left';
  if (NO_CONTACT.test(label)) return isYes ? 'do_not_contact' : undefined;
  if (!NO.test(cell)) return undefined;
  if (/^(?:재[원학]|enrolled|active)/.test(label)) return 'left';
  return /수신|문자|sms/.test(label) ? 'do_not_contact' : undefined;
}

export function relativesIn(text: string): string[] {
  return Object.entries(RELATIVES).flatMap(([relative, words]) => (words.test(text) ? relative : []));
}

/**
 * Leaves out the numbers that a note such as "부 연락 금지" speaks of. One that names nobody means the number that it
 * stands beside, or else all of the row's.
 */
export function heedNote(note: string, entries: Entry[], beside?: Entry): void {
  const usable = entries.filter(({ leftOut }) => leftOut !== 'other_column');
  for (const clause of note.split(/[,;/\t\n]|\. |(?<=^ ?\([^)]*\)) /)) {
    const bar = NO_CONTACT.exec(clause) ?? ONLY_THEM.exec(clause);
    if (!bar) continue;
    const before = relativesIn(clause.slice(0, bar.index + bar[0].length));
    const named = before.length > 0 ? before : relativesIn(clause);
    const theirs = usable.filter(({ relative = '' }) => named.includes(relative));
    const unknown = usable.filter(({ relative }) => !relative);

    let barred = beside ? [beside] : usable;
    if (!NO_CONTACT.test(clause)) barred = theirs[0] ? usable.filter((entry) => !theirs.includes(entry)) : [];
    else if (theirs[0]) barred = theirs;
    // A child's only number is not that of the parent who must not be contacted.
    else if (named[0] && !beside) barred = usable.length > 1 ? unknown : [];
    for (const entry of barred) entry.leftOut ??= 'do_not_contact';
  }
}

function labelled(words: string): { before: RegExp; after: RegExp } {
  return {
    before: new RegExp(`(?:${words}) ?(?:님|선생님|이모님?|번호|phone|${PHONES})*[\\s:)\\]]*$`, 'iu'),
    after: new RegExp(`^ ?\\([^)]{0,6}(?:${words})`, 'iu'),
  };
}
const NOT_A_GUARDIAN = labelled(`(?<![\\p{L}])(?:${FIXED_LINES})|본인|${OUTSIDERS}`);
// Before the first number, "김민준 학생" and "비상 연락처" only introduce the family.
const NOT_A_SECOND_GUARDIAN = labelled(`${CHILDREN}|${EMERGENCY}`);
const CROSSED_OUT = /^ ?\([x×✕❌]\)/i;
const BRACKET_AFTER = /^ ?\([^)]*\)/;

/** Whether a relation, as a table's column gives it, is no guardian's: "본인", "하원 도우미". */
export function isOutsider(relation: string): boolean {
  return NOT_A_GUARDIAN.before.test(relation) || NOT_A_SECOND_GUARDIAN.before.test(relation);
}

/** The numbers of a text, each with what the words around it say of it. */
export function labelledEntries({ words, numbers }: NumberedText, line: number): Entry[] {
  const entries = numbers.map((number, i): Entry => {
    const before = (i > 0 ? words[i]?.replace(BRACKET_AFTER, '') : words[i])?.slice(-20) ?? '';
    const after = words[i + 1] ?? '';
    const labels = i > 0 ? [NOT_A_GUARDIAN, NOT_A_SECOND_GUARDIAN] : [NOT_A_GUARDIAN];
    const isOthers = labels.some((label) => label.before.test(before) || label.after.test(after));
    const [relative] = [BRACKET_AFTER.exec(after)?.[0] ?? '', before].flatMap(relativesIn);
    if (CROSSED_OUT.test(after)) return { line, number, relative, leftOut: 'do_not_contact' };
    return { line, number, relative, leftOut: isOthers ? 'other_column' : undefined };
  });
  for (const [i, note] of words.entries()) heedNote(note, entries, entries[Math.max(0, i - 1)]);
  return entries;
}
