import { limits, type ClassList, type LeftOutNumber } from '@school-family/contract';
import type { FoundNumber } from './numbers.ts';
import { ListRefusal } from './refusal.ts';

const ECHOED_CHARACTERS = 120;

export interface Entry {
  line: number;
  number: FoundNumber;
  leftOut?: LeftOutNumber['reason'];
}

/** One child of a list, with everything that was written as their numbers. */
export interface Family {
  line: number;
  text: string;
  childName: string | null;
  unsure: boolean;
  entries: Entry[];
}

export function startFamily(line: number, text: string, childName: string | null, unsure = false): Family {
  return { line, text, childName, unsure, entries: [] };
}

function echo(text: string): string {
  const start = text.slice(0, 4 * ECHOED_CHARACTERS).replace(/[\s\p{Cc}]+/gu, ' ');
  return Array.from(start.trim()).slice(0, ECHOED_CHARACTERS).join('');
}

function addFamily(list: ClassList, family: Family): void {
  const { line, childName, entries } = family;
  const phones = new Set(entries.flatMap(({ number, leftOut }) => (leftOut ? [] : (number.phone ?? []))));
  const owner = { childName: childName ?? undefined, row: phones.size > 0 ? list.rows.length : undefined };
  const problems = entries.flatMap(({ line, number, leftOut }) =>
    number.problem && !leftOut ? [{ line, input: echo(number.input), reason: number.problem, ...owner }] : [],
  );
  const leftOut = entries.flatMap(({ line, number: { phone }, leftOut: reason }) =>
    reason && phone && !phones.has(phone) ? [{ line, phone, reason, ...owner }] : [],
  );
  list.problems.push(...problems);
  list.leftOut.push(...leftOut);

  const onTheList = entries.every((entry) => entry.leftOut === 'other_column');
  if (phones.size > 0) {
    list.rows.push({ childName, phones: [...phones] });
    list.sources.push({ line, text: echo(family.text), unsure: family.unsure });
  } else if (childName && problems.length === 0 && onTheList) {
    list.problems.push({ line, input: echo(family.text), reason: 'no_number', childName });
  }
}

export function countNumbers(list: ClassList): number {
  return list.rows.reduce((count, row) => count + row.phones.length, 0);
}

export function toClassList(families: Family[]): ClassList {
  const list: ClassList = { rows: [], problems: [], sources: [], leftOut: [] };
  for (const family of families) addFamily(list, family);
  list.problems.sort((a, b) => a.line - b.line);
  return list;
}

export function withinLimits(list: ClassList): ClassList {
  if (countNumbers(list) > limits.rosterNumbers) throw new ListRefusal('list_too_many_numbers');
  if (list.problems.length + list.leftOut.length > 2 * limits.rosterNumbers) {
    throw new ListRefusal('list_too_large');
  }
  return list;
}
