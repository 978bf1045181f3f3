import {
  foldName,
  formatPhone,
  type ClassList,
  type LeftOutNumber,
  type ListPreview,
  type ListProblemReason,
} from '@school-family/contract';
import { newKey } from '@/lib/idempotency';

export interface DraftNumber {
  key: string;
  text: string;
  /** What the server found wrong with it. It holds until the teacher changes the text. */
  problem?: ListProblemReason;
  /** The teacher's tick on whether to invite it. Without one, its status decides. */
  override?: boolean;
}

/** One child with their guardians' numbers. */
export interface DraftRow {
  key: string;
  childName: string;
  numbers: DraftNumber[];
  /** Shown with its fields, not as a summary. */
  open: boolean;
  source?: { line?: number; text: string };
  unsure?: boolean;
  listTag?: string;
  /** It agreed with the roster when it was brought in, so it is shown last. */
  unchanged?: boolean;
  /** The answer to "is this a child on the roster?": that child's id, or null for no. */
  childId?: string | null;
  /** Leave the roster's spelling of the name as it is. */
  keepName?: boolean;
  /** Numbers to take off the child. */
  drop?: string[];
}

export interface SetAside extends Omit<LeftOutNumber, 'row'> {
  key: string;
  rowKey?: string;
}

/** Everything that the teacher has entered and not yet sent. */
export interface Draft {
  /** The row being typed. It is sent with the others, whether or not it was added to them. */
  entry: DraftRow;
  rows: DraftRow[];
  setAside: SetAside[];
  pasted: string;
  /** The ids of children whom the list lacks, and whom the teacher ticked for removal. */
  remove?: string[];
}

export function newNumber(text = '', problem?: ListProblemReason): DraftNumber {
  return { key: newKey(), text, problem };
}

export function newRow(childName: string, phones: string[], source?: DraftRow['source']): DraftRow {
  const numbers = phones.map((phone) => newNumber(formatPhone(phone)));
  return { key: newKey(), childName, numbers, open: childName === '', source };
}

export function emptyDraft(): Draft {
  return { entry: newRow('', ['']), rows: [], setAside: [], pasted: '' };
}

export function isBlank(row: DraftRow): boolean {
  return row.childName.trim() === '' && row.numbers.every(({ text }) => text.trim() === '');
}

export function isEmpty(draft: Draft): boolean {
  return isBlank(draft.entry) && draft.rows.length + draft.setAside.length === 0 && draft.pasted === '';
}

export type ChangeRow = (change: (row: DraftRow) => DraftRow) => void;

export function changeRow(draft: Draft, key: string, change: (row: DraftRow) => DraftRow): Draft {
  if (key === draft.entry.key) return { ...draft, entry: change(draft.entry) };
  return { ...draft, rows: draft.rows.map((row) => (row.key === key ? change(row) : row)) };
}

export function changeNumber(row: DraftRow, key: string, change: Partial<DraftNumber>): DraftRow {
  return {
    ...row,
    numbers: row.numbers.map((number) => (number.key === key ? { ...number, ...change } : number)),
  };
}

export function toggled(items: string[] = [], item: string, on: boolean): string[] {
  return [...items.filter((other) => other !== item), ...(on ? [item] : [])];
}

export function removeRows(draft: Draft, keys: string[]): Draft {
  const gone = new Set(keys);
  const entry = gone.has(draft.entry.key) ? newRow('', ['']) : draft.entry;
  return { ...draft, entry, rows: draft.rows.filter((row) => !gone.has(row.key)) };
}

function filledNumbers(numbers: DraftNumber[]): DraftNumber[] {
  const filled = numbers.filter(({ text }) => text.trim() !== '');
  return filled.length > 0 ? filled : numbers.slice(0, 1);
}

export function closeRow(row: DraftRow): DraftRow {
  return { ...row, numbers: filledNumbers(row.numbers), open: false, unsure: false };
}

export function addEntry(draft: Draft): Draft {
  return { ...draft, entry: newRow('', ['']), rows: [closeRow(draft.entry), ...draft.rows] };
}

/** Makes one child of two rows. */
export function mergeRows(draft: Draft, fromKey: string, intoKey: string): Draft {
  const from = [draft.entry, ...draft.rows].find((row) => row.key === fromKey);
  const merged = changeRow(removeRows(draft, [fromKey]), intoKey, (into) => {
    const added = from?.numbers.filter(({ text }) => !into.numbers.some((number) => number.text === text));
    return { ...into, numbers: filledNumbers([...into.numbers, ...(added ?? [])]) };
  });
  const setAside = draft.setAside.map((item) =>
    item.rowKey === fromKey ? { ...item, rowKey: intoKey } : item,
  );
  return { ...merged, setAside };
}

function fingerprint({ childName, numbers }: DraftRow): string {
  return [foldName(childName), ...numbers.map(({ text }) => text)].join('|');
}

/** Adds rows above the others. Opening the same list twice adds nothing. */
export function addRows(draft: Draft, rows: DraftRow[]): Draft {
  const present = new Set(draft.rows.map(fingerprint));
  return { ...draft, rows: [...rows.filter((row) => !present.has(fingerprint(row))), ...draft.rows] };
}

/** Adds what the server read, with the rows that need mending first. */
export function addList(draft: Draft, list: ListPreview): Draft {
  const read = list.rows.map(({ childName, phones }, i): DraftRow => {
    const { unsure, listTag, ...source } = list.sources[i] ?? { text: '' };
    return {
      ...newRow(childName ?? '', phones, source),
      unsure,
      listTag,
      unchanged: list.changes.rows[i]?.kind === 'unchanged',
    };
  });
  const broken = new Map<number | string, DraftRow>();
  for (const [i, { line, input, reason, childName, row: index }] of list.problems.entries()) {
    // Two bad numbers of one child on one line are mended in one row.
    const id = index ?? `${line} ${childName ?? i}`;
    const row = broken.get(id) ?? read[index ?? -1] ?? newRow(childName ?? '', [], { line, text: input });
    const isNumber = reason !== 'no_number' && reason !== 'unreadable_contact';
    row.numbers.push(newNumber(isNumber ? input : '', reason));
    Object.assign(row, { open: true, unchanged: false });
    broken.set(id, row);
  }

  const known = new Set(draft.setAside.map(({ phone }) => phone));
  const setAside = list.leftOut
    .filter(({ phone }) => !known.has(phone))
    .map(({ row, ...item }) => {
      const sameLine = broken.get(`${item.line} ${item.childName}`);
      return { ...item, key: newKey(), rowKey: (read[row ?? -1] ?? sameLine)?.key };
    });
  const rows = [...new Set([...broken.values(), ...read])];
  return { ...addRows(draft, rows), setAside: [...draft.setAside, ...setAside] };
}

/** Takes a number that was left out after all, to its child if they are in the list. */
export function takeSetAside(draft: Draft, item: SetAside): Draft {
  const row = newRow(item.childName ?? '', [item.phone]);
  const added = {
    ...draft,
    rows: [row, ...draft.rows],
    setAside: draft.setAside.filter(({ key }) => key !== item.key),
  };
  const child = draft.rows.find(({ key }) => key === item.rowKey);
  if (child) return mergeRows(added, row.key, child.key);
  // Points this child's other left-out numbers at the new row.
  const sameChild = (other: SetAside): boolean =>
    !!item.childName && other.line === item.line && other.childName === item.childName;
  return {
    ...added,
    setAside: added.setAside.map((other) => (sameChild(other) ? { ...other, rowKey: row.key } : other)),
  };
}

export function holdsNothing(list: ClassList): boolean {
  return list.rows.length + list.problems.length + list.leftOut.length === 0;
}

export function withAnotherNumber(row: DraftRow): DraftRow {
  return { ...row, numbers: [...row.numbers, newNumber()] };
}
