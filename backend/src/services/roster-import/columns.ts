import { namesChild, type Heading } from './headers.ts';
import { hasPhone } from './numbers.ts';
import type { SheetRow } from './sheet.ts';
import { PHONES } from './vocabulary.ts';

/**
 * `phones`: guardians' numbers, and anything wrong there is reported. `mobiles`: a landline there is a home
 * phone. `unknown`: a valid number is taken and the rest ignored. `ignored`: a valid number is left out.
 */
export type ColumnUse = 'phones' | 'mobiles' | 'unknown' | 'ignored';

/** The columns of one table. A sheet may have several side by side. */
export interface Table {
  start: number;
  end: number;
  child?: number;
  surname?: number;
  index?: number;
  /** A number that is the child's own, such as 학번. `index` may only count the rows. */
  id?: number;
  gender?: number;
  birthday?: number;
  grade?: number;
  className?: number;
  headings: Heading[];
  /** Columns that say who the guardian is. */
  guardians: number[];
  uses: ColumnUse[];
  /** The only names are beside a relation, so they may be the guardians'. */
  unsure: boolean;
}

// Fields that an address book has, and a class list lacks.
const CONTACT_FIELD =
  /^phone \d - |^business |^근무처|닉네임|별명|그룹|^회사|부서|직[책함위]|홈페이지|메신저|nickname|company|organi[sz]ation|group|job title/;
// "연락처 2" and "추가 번호" continue the column before them.
const FURTHER = /\d|추가|보조|second|other/;
const PHONE_WORDS = new RegExp(`${PHONES}|${FURTHER.source}|번호|contact|number|no\\b|[^\\p{L}]`, 'gu');

/** Its names are those of contacts, not of children. */
function isAddressBook(headings: Heading[]): boolean {
  const fields = headings.filter(({ label }) => CONTACT_FIELD.test(label)).length;
  const hasEmail = headings.some(({ label }) => /메일|mail/.test(label));
  const isOfFamilies = headings.some(({ owner, kind }) =>
    owner === 'child' ? kind === 'name' : owner === 'guardian',
  );
  return fields >= (hasEmail ? 1 : 2) && !isOfFamilies;
}

function columnsWhere(headings: Heading[], test: (heading: Heading) => boolean): number[] {
  return headings.flatMap((heading, column) => (test(heading) ? [column] : []));
}

function childColumns(headings: Heading[]): number[] {
  const names = columnsWhere(headings, namesChild);
  const owned = names.filter((column) => headings[column]?.owner === 'child');
  const candidates = owned.length > 0 ? owned : names;
  return candidates.filter((column) => headings[column]?.label === headings[candidates[0] ?? 0]?.label);
}

export function mayHoldPhones({ owner, kind }: Heading): boolean {
  return kind === 'phone' || (owner === 'guardian' && (kind === undefined || kind === 'index'));
}

/** It says "phone", and nothing of whose. */
function isPlain({ owner, kind, label }: Heading): boolean {
  return kind === 'phone' && !owner && label.replace(PHONE_WORDS, '') === '';
}

/**
 * The columns of guardians' numbers: those that say so, or else those that say only "phone", or else any others but
 * the pupil's and outsiders'. A column headed just "어머니" counts if it holds numbers, and not names.
 */
function guardiansColumns(headings: Heading[], holdsMobiles: (column: number) => boolean): number[] {
  const phones = columnsWhere(headings, mayHoldPhones);
  const firstOfGuardian = headings.findIndex(({ owner }) => owner === 'guardian');
  const isSpeltOut = headings.some(({ owner, kind }) => owner === 'guardian' && kind === 'phone');
  const isGuardians = (column: number): boolean => {
    const [heading, before] = [headings[column], headings[column - 1]];
    if (!heading || heading.owner || !before) return heading?.owner === 'guardian';
    if (before.kind === 'relation') return !headings[column - 2]?.owner?.match(/emergency|outsider/);
    if (!isSpeltOut && isPlain(heading)) return firstOfGuardian >= 0 && column > firstOfGuardian;
    const continues =
      !holdsMobiles(column - 1) || FURTHER.test(heading.label) || heading.label === before.label;
    return continues && isPlain(heading) && isGuardians(column - 1);
  };
  const tiers = [
    phones.filter(isGuardians),
    columnsWhere(headings, isPlain),
    phones.filter((column) => !headings[column]?.owner),
    phones.filter((column) => headings[column]?.owner === 'emergency'),
  ];
  const best = tiers.findIndex((columns) =>
    columns.some((column) => headings[column]?.kind === 'phone' || holdsMobiles(column)),
  );
  return tiers.slice(0, best < 0 ? undefined : best + 1).flat();
}

function useColumns(headings: Heading[], holdsMobiles: (column: number) => boolean): ColumnUse[] {
  const used = guardiansColumns(headings, holdsMobiles);
  const hasMobileColumn = used.some((column) => headings[column]?.mobile);
  const namesGuardians = used.some(
    (column) => headings[column]?.owner === 'guardian' && holdsMobiles(column),
  );
  return headings.map(({ owner, kind = '', mobile, label }, column) => {
    if (used.includes(column)) return hasMobileColumn && !mobile && !owner ? 'mobiles' : 'phones';
    // Beside guardians' columns, one with a heading such as "태권도" is someone else's.
    const isUnheardOf = namesGuardians && label !== '' && !owner && !kind && !FURTHER.test(label);
    const isOthers = isUnheardOf || owner === 'outsider' || (owner === 'emergency' && used.length > 0);
    return isOthers || ['phone', 'fixed_line', 'other'].includes(kind) ? 'ignored' : 'unknown';
  });
}

function describeTable(all: Heading[], rows: SheetRow[], start: number, end: number): Table {
  const headings = all.slice(start, end);
  const where = (test: (heading: Heading) => boolean): number[] => columnsWhere(headings, test);
  const childs = (label: RegExp): number | undefined =>
    where((heading) => heading.owner !== 'guardian' && label.test(heading.label))[0];
  const withMobiles = headings.map((_, column) =>
    rows.some(({ cells }) => hasPhone(cells[start + column] ?? '')),
  );
  const [child] = isAddressBook(headings) ? [] : childColumns(headings);
  const guardians = where(
    ({ owner, kind }) =>
      kind === 'relation' || (owner === 'guardian' && (kind === 'name' || kind === undefined)),
  );
  const onlyName = where(({ kind }) => kind === 'name').length === 1 && !headings[child ?? 0]?.owner;
  return {
    start,
    end,
    child,
    surname: where(({ kind, owner }) => kind === 'surname' && owner !== 'guardian')[0],
    index: where(({ kind, owner }) => kind === 'index' && owner !== 'guardian')[0],
    id: childs(/^(?:학번|(?:학생|원아|출석) ?번호|(?:student |child )?id)$/),
    gender: childs(/^(?:성별|gender|sex)$/),
    birthday: childs(/생년|생일|birth/),
    grade: childs(/^(?:학년|grade)$/),
    className: childs(
      /^(?:(?:소속|배정|학년)?[ /·-]?반|학[급반]|소속|class(?:room)?|homeroom) ?(?:명|이름|name)?$/,
    ),
    headings,
    guardians,
    uses: useColumns(headings, (column) => withMobiles[column] ?? false),
    unsure: onlyName && guardians.length === 1 && headings[guardians[0] ?? 0]?.kind === 'relation',
  };
}

/** Column numbers inside a table count from its `start`. */
export function findTables(headings: Heading[], rows: SheetRow[]): Table[] {
  const [first = 0, ...repeats] = childColumns(headings);
  const lead = first - headings.findIndex(({ label }) => label !== '');
  const leadsWithPhone = headings.slice(0, first).some(mayHoldPhones);
  const starts = repeats.map((column) => {
    if (leadsWithPhone) return column - lead;
    return headings[column - 1]?.kind === 'index' ? column - 1 : column;
  });
  const tables = [0, ...starts].map((start, i) =>
    describeTable(headings, rows, start, starts[i] ?? Infinity),
  );
  const sideBySide = tables.every((table) => table.uses.includes('phones'));
  return sideBySide ? tables : [describeTable(headings, rows, 0, Infinity)];
}
