import { namesChild, type Heading } from './headers.ts';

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
  /** Columns that say who the guardian is. */
  guardians: number[];
  uses: ColumnUse[];
  /** The only names stand beside a relation, so they may be the guardians'. */
  unsure: boolean;
}

// Google's and Outlook's exports of an address book, whose names are contacts' and not children's.
const ADDRESS_BOOK = /^phone \d - value$|^business phone 2$|^근무처 전화 2$/;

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

function useColumns(headings: Heading[]): ColumnUse[] {
  const phones = headings.filter((heading) => mayHoldPhones(heading) && heading.owner !== 'staff');
  const ofGuardians = phones.filter((heading) => heading.owner !== 'child' && heading.kind !== undefined);
  // A pupil's own number counts only in a list that has no other.
  const used = ofGuardians.length > 0 ? phones.filter((heading) => heading.owner !== 'child') : phones;
  const hasMobileColumn = used.some((heading) => heading.mobile);
  return headings.map((heading) => {
    if (used.includes(heading))
      return hasMobileColumn && !heading.mobile && !heading.owner ? 'mobiles' : 'phones';
    if (heading.owner === 'staff' || ['phone', 'fixed_line', 'other'].includes(heading.kind ?? ''))
      return 'ignored';
    return 'unknown';
  });
}

function describeTable(all: Heading[], start: number, end: number): Table {
  const headings = all.slice(start, end);
  const where = (test: (heading: Heading) => boolean): number[] => columnsWhere(headings, test);
  const [child] = headings.some(({ label }) => ADDRESS_BOOK.test(label)) ? [] : childColumns(headings);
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
    guardians,
    uses: useColumns(headings),
    unsure: onlyName && guardians.length === 1 && headings[guardians[0] ?? 0]?.kind === 'relation',
  };
}

/** Column numbers inside a table count from its `start`. */
export function findTables(headings: Heading[]): Table[] {
  const [first = 0, ...repeats] = childColumns(headings);
  const lead = first - headings.findIndex(({ label }) => label !== '');
  const leadsWithPhone = headings.slice(0, first).some(mayHoldPhones);
  const starts = repeats.map((column) => {
    if (leadsWithPhone) return column - lead;
    return headings[column - 1]?.kind === 'index' ? column - 1 : column;
  });
  const tables = [0, ...starts].map((start, i) => describeTable(headings, start, starts[i] ?? Infinity));
  const sideBySide = tables.every((table) => table.uses.includes('phones'));
  return sideBySide ? tables : [describeTable(headings, 0, Infinity)];
}
