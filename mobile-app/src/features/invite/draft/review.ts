import {
  childName,
  foldName,
  needConfirming,
  parsePhone,
  type ComparedChild,
  type ComparedRow,
  type ListedChild,
  type ListRow,
  type NumberStatus,
} from '@school-family/contract';
import { replaceEqualDeep } from '@tanstack/react-query';
import { isBlank, type DraftNumber, type DraftRow } from './draft';

export interface ReviewedNumber extends DraftNumber {
  phone?: string;
  status?: NumberStatus;
  /** It is elsewhere in the list for the same child, or for a named child while this row has no name. */
  duplicate: boolean;
  /** The other children who have this number. */
  siblings: string[];
}

export interface ReviewedRow extends DraftRow {
  numbers: ReviewedNumber[];
  nameProblem?: string;
  /** The first other row with this name. */
  namesake?: { key: string; number?: string };
  /** How it differs from the roster. Set only in a list that has children of the roster in it. */
  kind?: ComparedRow['kind'];
  /** The child of the roster whom it means, for certain or by the teacher's answer. */
  child?: ComparedChild;
  /** The children to ask about. */
  candidates: ComparedChild[];
}

/** A row as it reads without looking at the other rows. */
interface ReadRow {
  row: DraftRow;
  /** The name after `foldName`. */
  name: string;
  nameProblem?: string;
  numbers: (DraftNumber & { phone?: string })[];
}

/** The server's comparison of a draft with the roster, with its rows under the draft's keys. */
export interface Comparison {
  rows: Record<string, ComparedRow | undefined>;
  missing: ListedChild[];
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

function statusOf(phone?: string, compared?: ComparedRow, child?: ComparedChild): NumberStatus | undefined {
  const status = compared?.numbers.find((number) => number.phone === phone)?.status;
  // The server compared the row before the teacher said which child it is.
  const known =
    (status === 'new' || status === 'other_family') &&
    child?.numbers.find((number) => number.phone === phone);
  if (!known) return status;
  return known.joined ? 'already_member' : 'already_invited';
}

/** What is wrong with each row, and how the rows bear on one another and on the roster. */
export function review(draftRows: DraftRow[], comparison?: Comparison): ReviewedRow[] {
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
    const key = `${number.phone} ${name}`;
    const others = (rowsByPhone.get(number.phone) ?? []).filter((other) => other.name !== name);
    // A row with no name would let this number join without the name check that its other row asks for.
    const duplicate = seen.has(key) || (name === '' && others.length > 0);
    seen.add(key);
    const siblings = name === '' ? [] : [...new Set(others.map(({ row }) => row.childName.trim()))];
    return { ...number, duplicate, siblings };
  }

  const isChangedList = Object.values(comparison?.rows ?? {}).some((compared) => compared?.kind !== 'new');
  return rows.map(({ row, name, nameProblem, numbers }) => {
    const compared = comparison?.rows[row.key];
    const candidates = compared?.candidates ?? [];
    const child = compared?.child ?? candidates.find(({ id }) => id === row.childId);
    const other = child ? undefined : rowsByName.get(name)?.find((read) => read.row !== row)?.row;
    return {
      ...row,
      nameProblem,
      namesake: other && { key: other.key, number: other.numbers[0]?.text },
      kind: isChangedList ? compared?.kind : undefined,
      child,
      candidates,
      numbers: numbers.map((number) => ({
        ...reviewNumber(name, number),
        status: statusOf(number.phone, compared, child),
      })),
    };
  });
}

/** `review`, with a row that came out as before left the same object, so that its card need not render again. */
export function reviewToShow(draftRows: DraftRow[], comparison?: Comparison): ReviewedRow[] {
  return review(draftRows, comparison).map((reviewed, i) => {
    const row = draftRows[i] ?? reviewed;
    const shown = replaceEqualDeep(lastShown.get(row), reviewed);
    lastShown.set(row, shown);
    return shown;
  });
}

export function needsMending(row: ReviewedRow): boolean {
  return row.nameProblem !== undefined || row.numbers.some(({ problem }) => problem !== undefined);
}

export function isUnanswered({ candidates, child, childId }: ReviewedRow): boolean {
  return candidates.length > 0 && !child && childId !== null;
}

export function mustBeConfirmed({ status }: ReviewedNumber): boolean {
  return needConfirming.some((ended) => ended === status);
}

export function canBeInvited({ phone, duplicate, status }: ReviewedNumber): boolean {
  return !!phone && !duplicate && status !== 'already_invited' && status !== 'already_member';
}

export function willBeInvited(number: ReviewedNumber): boolean {
  return canBeInvited(number) && (number.override ?? !mustBeConfirmed(number));
}

/** Numbers that are already invited go too: they tell the server which child the others belong to. */
export function asListRow(row: ReviewedRow): ListRow {
  const name = childName.safeParse(row.childName).data ?? null;
  const phones = row.numbers.flatMap(({ phone, duplicate }) => (phone && (name || !duplicate) ? phone : []));
  return { childName: name, phones: row.nameProblem ? [] : [...new Set(phones)] };
}

function needsChecking(row: ReviewedRow): boolean {
  const isDoubtful = row.unsure || row.namesake || row.numbers.some(({ siblings }) => siblings.length > 0);
  return isUnanswered(row) || row.numbers.some(mustBeConfirmed) || (!!isDoubtful && row.kind !== 'unchanged');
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
  unanswered: number;
  kinds: Record<ComparedRow['kind'], number>;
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
    unanswered: count(isUnanswered),
    kinds: {
      new: count(({ kind }) => kind === 'new'),
      changed: count(({ kind }) => kind === 'changed'),
      unchanged: count(({ kind }) => kind === 'unchanged'),
    },
  };
}
