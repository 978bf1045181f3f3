import { childName, foldName, parsePhone, type ListRow, type NumberStatus } from '@school-family/contract';
import { replaceEqualDeep } from '@tanstack/react-query';
import { isBlank, type DraftNumber, type DraftRow } from './draft';

export interface ReviewedNumber extends DraftNumber {
  phone?: string;
  standing?: NumberStatus;
  /** Stands elsewhere in the list for the same child, or for a named child while this row has no name. */
  duplicate: boolean;
  /** The other children who have this number. */
  siblings: string[];
}

export interface ReviewedRow extends DraftRow {
  numbers: ReviewedNumber[];
  nameProblem?: string;
  /** The first other row with this name. */
  namesake?: { key: string; number?: string };
}

/** What a row says by itself. */
interface ReadRow {
  row: DraftRow;
  /** Folded. */
  name: string;
  nameProblem?: string;
  numbers: (DraftNumber & { phone?: string })[];
}

export type Standings = ReadonlyMap<string, NumberStatus>;

function keyOf(foldedName: string, phone: string): string {
  return `${phone} ${foldedName}`;
}

export function standingKey(name: string | null, phone: string): string {
  return keyOf(foldName(name ?? ''), phone);
}

function readNumber(number: DraftNumber, needed: boolean): ReadRow['numbers'][number] {
  if (number.problem || (number.text.trim() === '' && !needed)) return number;
  const parsed = parsePhone(number.text);
  return parsed.ok ? { ...number, phone: parsed.phone } : { ...number, problem: parsed.problem };
}

function readAnew(row: DraftRow): ReadRow {
  const needsNumber = !isBlank(row) && row.numbers.every(({ text }) => text.trim() === '');
  const numbers = row.numbers.map((number, i) => readNumber(number, needsNumber && i === 0));
  const problem = childName.safeParse(row.childName).error?.issues[0]?.message;
  return {
    row,
    numbers,
    name: foldName(row.childName),
    nameProblem: problem === 'required' ? undefined : problem,
  };
}

// A key press changes one row of up to 500, and the others are the same objects as before.
const alreadyRead = new WeakMap<DraftRow, ReadRow>();
const lastShown = new WeakMap<DraftRow, ReviewedRow>();

function readRow(row: DraftRow): ReadRow {
  const read = alreadyRead.get(row) ?? readAnew(row);
  alreadyRead.set(row, read);
  return read;
}

function append<Value>(groups: Map<string, Value[]>, key: string, value: Value): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

/** What is wrong with each row, and how the rows bear on one another. */
export function review(draftRows: DraftRow[], standings: Standings = new Map()): ReviewedRow[] {
  const rows = draftRows.map(readRow);
  const rowsByName = new Map<string, ReadRow[]>();
  const rowsByPhone = new Map<string, ReadRow[]>();
  for (const read of rows.filter(({ name }) => name !== '')) {
    append(rowsByName, read.name, read);
    for (const { phone } of read.numbers) if (phone) append(rowsByPhone, phone, read);
  }

  const seen = new Set<string>();
  function reviewNumber(name: string, number: ReadRow['numbers'][number]): ReviewedNumber {
    if (!number.phone) return { ...number, duplicate: false, siblings: [] };
    const key = keyOf(name, number.phone);
    const others = (rowsByPhone.get(number.phone) ?? []).filter((other) => other.name !== name);
    // An invitation with no name would let this number in without the named one's check.
    const duplicate = seen.has(key) || (name === '' && others.length > 0);
    seen.add(key);
    const siblings = name === '' ? [] : [...new Set(others.map(({ row }) => row.childName.trim()))];
    return { ...number, duplicate, siblings, standing: standings.get(key) };
  }

  return rows.map(({ row, name, nameProblem, numbers }) => {
    const twin = rowsByName.get(name)?.find((other) => other.row !== row)?.row;
    const namesake = twin && { key: twin.key, number: twin.numbers[0]?.text };
    return { ...row, nameProblem, namesake, numbers: numbers.map((number) => reviewNumber(name, number)) };
  });
}

/** `review`, with a row that came out as before left the same object, so that its card need not render again. */
export function reviewToShow(draftRows: DraftRow[], standings?: Standings): ReviewedRow[] {
  return review(draftRows, standings).map((reviewed, i) => {
    const row = draftRows[i] ?? reviewed;
    const shown = replaceEqualDeep(lastShown.get(row), reviewed);
    lastShown.set(row, shown);
    return shown;
  });
}

export function needsMending(row: ReviewedRow): boolean {
  return row.nameProblem !== undefined || row.numbers.some(({ problem }) => problem !== undefined);
}

export function willBeInvited({ phone, duplicate, standing = 'new', override }: ReviewedNumber): boolean {
  return !!phone && !duplicate && (standing === 'new' || (standing === 'removed' && override === true));
}

/** Numbers that are already invited go too: they tell the server which child the others belong to. */
export function outgoingRows(rows: ReviewedRow[]): ListRow[] {
  return rows.flatMap((row) => {
    const name = childName.safeParse(row.childName).data ?? null;
    const phones = row.numbers.flatMap(({ phone, duplicate }) =>
      phone && (name || !duplicate) ? phone : [],
    );
    return phones.length > 0 && !row.nameProblem ? [{ childName: name, phones: [...new Set(phones)] }] : [];
  });
}

function needsChecking({ unsure, namesake, numbers }: ReviewedRow): boolean {
  return (
    !!unsure ||
    !!namesake ||
    numbers.some(({ siblings, standing }) => siblings.length > 0 || standing === 'removed')
  );
}

function isUnnamed(row: ReviewedRow): boolean {
  return row.childName.trim() === '' && row.numbers.some(willBeInvited);
}

export function isMarked(row: ReviewedRow): boolean {
  return needsMending(row) || needsChecking(row) || isUnnamed(row);
}

export interface Tally {
  children: number;
  numbers: number;
  toInvite: number;
  toMend: number;
  toCheck: number;
  unnamed: number;
}

export function tally(rows: ReviewedRow[]): Tally {
  const count = (test: (row: ReviewedRow) => boolean): number => rows.filter(test).length;
  const numbers = rows.flatMap((row) => (row.nameProblem ? [] : row.numbers.filter(({ phone }) => phone)));
  return {
    children: count((row) => !isBlank(row)),
    numbers: numbers.length,
    toInvite: numbers.filter(willBeInvited).length,
    toMend: count(needsMending),
    toCheck: count(needsChecking),
    unnamed: count(isUnnamed),
  };
}
