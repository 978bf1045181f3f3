// Finds the child that each row of a list speaks of. It is sure only where both a number and the name agree. A name
// or a number alone makes a question for the teacher, because a wrong link would show one family another's posts.

import { acceptedAnswers, foldName, isTypoOf, sameName } from '@school-family/contract';
import { addTo, groupBy } from '../../lib/group.ts';
import { isLive, type ClassTies, type Entry, type Tie } from './ties.ts';

export interface Row {
  childName: string | null;
  /** E.164. */
  phones: string[];
  /** The teacher chose this child of the roster. */
  familyId?: string;
  /** The teacher said that this is none of the roster's children. */
  newChild?: boolean;
  listTag?: string;
}

export interface Match {
  row: Row;
  child?: Entry;
  /** Without `child`: those whom the row could mean, the likeliest first. */
  candidates: Entry[];
}

export interface MatchedList {
  matches: Match[];
  /** The list is a new edition of the roster, so a child or number that it lacks may have gone. */
  isWholeClass: boolean;
}

/** With no number in common, fewer shared names than this could be chance. */
const NAMES_BEYOND_CHANCE = 5;

export function isCalled(child: Entry | undefined, name: string | null): boolean {
  return name !== null && !!child?.names.some((known) => sameName(known, name));
}

function childrenOf(ties: Tie[]): Entry[] {
  return [...new Set(ties.flatMap(({ child }) => child ?? []))];
}

/** Those that pass the test, or all of them if none does. */
function preferring(children: Entry[], test: (child: Entry) => boolean): Entry[] {
  const passing = children.filter(test);
  return passing.length > 0 ? passing : children;
}

class Matcher {
  private readonly byId: Map<string, Entry>;
  private readonly byName = new Map<string, Entry[]>();
  private readonly tiesByPhone: Map<string, Tie[]>;
  private readonly liveTies: Map<Entry | undefined, Tie[]>;

  constructor({ children, ties }: ClassTies) {
    this.byId = new Map(children.map((child) => [child.id, child]));
    this.tiesByPhone = groupBy(ties, ({ phone }) => phone);
    this.liveTies = groupBy(ties.filter(isLive), ({ child }) => child);
    for (const child of children)
      for (const form of new Set(child.names.flatMap(acceptedAnswers))) addTo(this.byName, form, child);
  }

  private tiedTo(phones: string[]): Entry[] {
    const ties = phones.flatMap((phone) => this.tiesByPhone.get(phone) ?? []);
    return childrenOf(ties.filter(({ identifies }) => identifies));
  }

  /** Of two entries with the row's name, the one that the row holds whole. Two that have joined stay a question. */
  private chooseAmong(fitting: Entry[], { childName, phones }: Row): Entry | undefined {
    const isExact = ({ names }: Entry): boolean => foldName(names[0] ?? '') === foldName(childName ?? '');
    const present = preferring(fitting, ({ onRoster }) => onRoster);
    if (present.length === 1) return present[0];
    const tiesOf = (child: Entry): Tie[] => this.liveTies.get(child) ?? [];
    const whole = present.filter((child) => tiesOf(child).every(({ phone }) => phones.includes(phone)));
    const joined = whole.filter((child) => tiesOf(child).some(({ kind }) => kind === 'member'));
    if (joined.length === 0) return preferring(whole, isExact)[0];
    const [child, another] = preferring(joined, isExact);
    return another ? undefined : child;
  }

  childOf(row: Row): Entry | undefined {
    if (row.familyId) return this.byId.get(row.familyId);
    const tied = this.tiedTo(row.phones);
    if (row.childName === null) return tied.length === 1 ? tied[0] : undefined;
    const fitting = tied.filter((child) => isCalled(child, row.childName));
    if (fitting.length > 0) return this.chooseAmong(fitting, row);
    return tied.find(({ names }) => names.length === 0);
  }

  /** A child with one of the row's numbers under another name, or with its name under other numbers. */
  candidatesFor({ childName, phones }: Row, isWholeClass: boolean): Entry[] {
    if (childName === null) return [];
    // In a short list, another name for a known number is a sibling.
    const renamed = this.tiedTo(phones).filter(
      ({ names, onRoster }) => onRoster && (isWholeClass || isTypoOf(names[0] ?? '', childName)),
    );
    const alike = new Set(acceptedAnswers(childName).flatMap((form) => this.byName.get(form) ?? []));
    const namesakes = [...alike].filter((child) => isCalled(child, childName));
    return [...new Set([...renamed, ...namesakes])].sort((a, b) => Number(b.onRoster) - Number(a.onRoster));
  }
}

/** A list that spreads one entry's numbers over two rows may be saying that they are two children. */
function isSplit(rows: Row[]): boolean {
  const [first, ...others] = rows.filter(({ childName, familyId }) => childName !== null && !familyId);
  const agrees = ({ childName, phones }: Row): boolean =>
    sameName(childName ?? '', first?.childName ?? '') &&
    phones.some((phone) => first?.phones.includes(phone));
  return !others.every(agrees);
}

export function matchRows(known: ClassTies, rows: Row[]): MatchedList {
  const matcher = new Matcher(known);
  const found = rows.map((row) => ({ row, child: matcher.childOf(row) }));
  const claims = groupBy(found, ({ child }) => child);
  const unclaimed = (children: Entry[]): Entry[] => children.filter((child) => !claims.has(child));

  const present = known.children.filter(({ onRoster }) => onRoster);
  const alike = new Set(
    (claims.get(undefined) ?? []).flatMap(({ row }) => matcher.candidatesFor(row, false)),
  );
  const sure = present.filter((child) => claims.has(child)).length;
  const listed = sure + unclaimed(present).filter((child) => alike.has(child)).length;
  const isWholeClass =
    rows.length > 1 && listed * 2 >= present.length && (sure > 0 || listed >= NAMES_BEYOND_CHANCE);

  const matches = found.map(({ row, child }): Match => {
    if (!child)
      return { row, candidates: row.newChild ? [] : unclaimed(matcher.candidatesFor(row, isWholeClass)) };
    const rivals = (claims.get(child) ?? []).map((claim) => claim.row);
    if (row.familyId || !isSplit(rivals)) return { row, child, candidates: [] };
    return { row, candidates: row.newChild || child.names.length === 0 ? [] : [child] };
  });
  return { matches, isWholeClass };
}
