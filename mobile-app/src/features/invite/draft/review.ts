import { childName, foldName, parsePhone, type ListRow, type NumberStanding } from '@school-family/contract';
import { isBlank, type DraftNumber, type DraftRow } from './draft';

export interface ReviewedNumber extends DraftNumber {
  phone?: string;
  standing?: NumberStanding;
  /** Stands elsewhere in the list for the same child, or for a named child while this row has no name. */
  duplicate: boolean;
  /** The other children who have this number. */
  siblings: string[];
}

export interface ReviewedRow extends DraftRow {
  numbers: ReviewedNumber[];
  nameProblem?: string;
  /** The first other row with this name. */
  namesake?: DraftRow;
}

export type Standings = ReadonlyMap<string, NumberStanding>;

export function standingKey(name: string | null, phone: string): string {
  return `${phone} ${foldName(name ?? '')}`;
}

function readNumber(number: DraftNumber, needed: boolean): DraftNumber & { phone?: string } {
  if (number.problem || (number.text.trim() === '' && !needed)) return number;
  const parsed = parsePhone(number.text);
  return parsed.ok ? { ...number, phone: parsed.phone } : { ...number, problem: parsed.problem };
}

function readRow(row: DraftRow): ReviewedRow {
  const needsNumber = !isBlank(row) && row.numbers.every(({ text }) => text.trim() === '');
  const numbers = row.numbers.map((number, i) => ({
    ...readNumber(number, needsNumber && i === 0),
    duplicate: false,
    siblings: [],
  }));
  const problem = childName.safeParse(row.childName).error?.issues[0]?.message;
  return { ...row, numbers, nameProblem: problem === 'required' ? undefined : problem };
}

function append<Value>(groups: Map<string, Value[]>, key: string, value: Value): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

/** What is wrong with each row, and how the rows bear on one another. */
export function review(draftRows: DraftRow[], standings: Standings = new Map()): ReviewedRow[] {
  const rows = draftRows.map(readRow);
  const rowsByName = new Map<string, ReviewedRow[]>();
  const namesByPhone = new Map<string, string[]>();
  for (const row of rows.filter(({ childName }) => foldName(childName) !== '')) {
    append(rowsByName, foldName(row.childName), row);
    for (const { phone } of row.numbers) if (phone) append(namesByPhone, phone, row.childName.trim());
  }

  const seen = new Set<string>();
  for (const row of rows) {
    const name = foldName(row.childName);
    row.namesake = rowsByName.get(name)?.find((other) => other !== row);
    for (const number of row.numbers) {
      if (!number.phone) continue;
      const key = standingKey(name, number.phone);
      const others = [...new Set(namesByPhone.get(number.phone))].filter((other) => foldName(other) !== name);
      // An invitation with no name would let this number in without the named one's check.
      number.duplicate = seen.has(key) || (name === '' && others.length > 0);
      number.siblings = name === '' ? [] : others;
      number.standing = standings.get(key);
      seen.add(key);
    }
  }
  return rows;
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
