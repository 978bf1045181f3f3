import {
  EVERY_CLASS,
  invitationRules,
  limits,
  type ClassList,
  type LeftOutNumber,
} from '@school-family/contract';
import { groupBy } from '../../lib/group.ts';
import { matchingClass, partsOfClass } from './classes.ts';
import type { FoundNumber } from './numbers.ts';
import { ListRefusal } from './refusal.ts';

const ECHOED_CHARACTERS = 120;
/** What forms put in an unused cell. */
const FILLER_NUMBER = '+821000000000';

export type LeftOutReason = LeftOutNumber['reason'];

export interface Entry {
  line: number;
  number: FoundNumber;
  /** Whose the number is, where the list says: a key of `RELATIVES`. */
  relative?: string;
  leftOut?: LeftOutReason;
}

/** One child of a list, with everything that was written as their numbers. */
export interface Family {
  line: number;
  text: string;
  childName: string | null;
  /** Further children who were written together with this one, and share the numbers. */
  siblings?: string[];
  unsure: boolean;
  entries: Entry[];
  leftOut?: LeftOutReason;
  className?: string;
  /** What followed the name, such as "(남)". It goes back on the name of a namesake. */
  mark?: string;
  /** Other things that may tell namesakes apart, such as the child's number. Each place holds one kind. */
  tags?: string[];
}

/** Which part of a list to take, if it covers several classes. */
export interface Wanted {
  /** The name of the teacher's class. It decides where nothing was chosen. */
  className?: string;
  sheet?: string;
  class?: string;
}

export function startFamily(line: number, text: string, childName: string | null, unsure = false): Family {
  return { line, text, childName, unsure, entries: [] };
}

function echo(text: string): string {
  const start = text.slice(0, 4 * ECHOED_CHARACTERS).replace(/[\s\p{Cc}]+/gu, ' ');
  return Array.from(start.trim()).slice(0, ECHOED_CHARACTERS).join('');
}

function addFamily(list: ClassList, family: Family, listTag?: string): void {
  const { line, childName } = family;
  const barred = family.entries.filter(({ leftOut }) => leftOut === 'do_not_contact');
  const reasonFor = ({ number: { phone }, leftOut }: Entry): LeftOutReason | undefined => {
    if (phone === FILLER_NUMBER) return 'example';
    return phone && barred.some(({ number }) => number.phone === phone) ? 'do_not_contact' : leftOut;
  };
  const entries = family.entries.map((entry) => ({ ...entry, leftOut: family.leftOut ?? reasonFor(entry) }));
  const phones = new Set(entries.flatMap(({ number, leftOut }) => (leftOut ? [] : (number.phone ?? []))));
  const owner = { childName: childName ?? undefined, row: phones.size > 0 ? list.rows.length : undefined };
  const problems = entries.flatMap(({ line, number, leftOut }) =>
    number.problem && !leftOut ? [{ line, input: echo(number.input), reason: number.problem, ...owner }] : [],
  );
  const leftOut = entries.flatMap(({ line, number: { phone }, leftOut: reason }) =>
    reason && phone && !phones.has(phone) ? [{ line, phone, reason, ...owner }] : [],
  );
  list.problems.push(...problems);
  list.leftOut.push(...new Map(leftOut.map((number) => [number.phone, number])).values());

  const isInClass = !family.leftOut && entries.every(({ leftOut }) => leftOut === 'other_column');
  if (phones.size > 0) {
    list.rows.push({ childName, phones: [...phones] });
    list.sources.push({ line, text: echo(family.text), unsure: family.unsure, listTag });
  } else if (childName && problems.length === 0 && isInClass) {
    list.problems.push({ line, input: echo(family.text), reason: 'no_number', childName });
  }
}

/** Adds a child with what the list has to tell them from others of their name. */
function addAmong(list: ClassList, family: Family, namesakes: Family[]): void {
  if (!family.childName || namesakes.length < 2) return addFamily(list, family);
  const isUnique = (valueOf: (one: Family) => string | undefined): boolean =>
    namesakes.every((other) => other === family || valueOf(other) !== valueOf(family));
  const marked = `${family.childName}(${family.mark})`;
  if (family.mark && isUnique(({ mark }) => mark) && marked.length <= limits.childName)
    return addFamily(list, { ...family, childName: marked });
  const isTelling = (tag: string, kind: number): boolean =>
    tag !== '' && tag.length <= invitationRules.listTagLength && isUnique(({ tags }) => tags?.[kind]);
  addFamily(list, family, family.tags?.find(isTelling));
}

export function countNumbers(list: ClassList): number {
  return list.rows.reduce((count, row) => count + row.phones.length, 0);
}

export function toClassList(families: Family[], wanted: Wanted): ClassList {
  const list: ClassList = { rows: [], problems: [], sources: [], leftOut: [] };
  const spellings = groupBy(new Set(families.flatMap(({ className }) => className ?? [])), partsOfClass);
  const classes = [...spellings.values()].flatMap((names) => names.slice(0, 1));
  if (classes.length > 1) {
    list.classes = classes;
    list.class = wanted.class ?? matchingClass(classes, wanted.className ?? '');
  }
  const taken = list.class === undefined ? [] : spellings.get(partsOfClass(list.class));
  const isWanted = ({ className }: Family): boolean =>
    !list.classes || list.class === EVERY_CLASS || !!taken?.includes(className ?? '');

  const children = families.flatMap((family) =>
    [family.childName, ...(family.siblings ?? [])].map((childName): Family => ({
      ...family,
      childName,
      leftOut: isWanted(family) ? family.leftOut : 'other_class',
    })),
  );
  const byName = groupBy(children, ({ childName, leftOut }) => (leftOut ? null : childName));
  for (const child of children) addAmong(list, child, byName.get(child.childName) ?? []);
  list.problems.sort((a, b) => a.line - b.line);
  return list;
}

export function withinLimits(list: ClassList): ClassList {
  if (countNumbers(list) > limits.rosterNumbers) throw new ListRefusal('list_too_many_numbers');
  const ofThisClass = list.leftOut.filter(({ reason }) => reason !== 'other_class');
  if (list.problems.length + ofThisClass.length > 2 * limits.rosterNumbers) {
    throw new ListRefusal('list_too_large');
  }
  return list;
}
