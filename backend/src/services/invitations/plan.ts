// Decides what a list means for a class: which numbers are new, and whose child each row is. A row finds its
// child only through a number already tied to that name, never by the name alone. In doubt it makes a second
// entry, which a teacher can merge, because a wrong link would show one family another's posts.

import { randomUUID } from 'node:crypto';
import { foldName, invitationRules, type InviteResult, type Role } from '@school-family/contract';
import { addTo, groupBy } from '../../lib/group.ts';
import { sameName } from './state.ts';
import type { ClassTies, Tie } from './ties.ts';

export interface ListedChild {
  childName: string | null;
  /** E.164. */
  phones: string[];
  /** The teacher chose this family on the roster. */
  familyId?: string;
}

export interface List {
  rows: ListedChild[];
  role: Role;
  overrideRemoved?: string[];
}

export type Verdict = Pick<InviteResult, 'outcome' | 'reason'> & { invitationId?: string };

export interface Plan {
  /** For each row, one for each of its numbers. */
  verdicts: Verdict[][];
  created: Tie[];
  /** Pending invitations that gained a name or moved to another family. */
  changed: Tie[];
}

const isLive = (tie: Tie): boolean => tie.kind === 'member' || tie.kind === 'pending';
const fits = (names: string[], name: string | null): boolean =>
  name !== null && names.some((known) => sameName(known, name));
const isNumberAlone = (tie: Tie): boolean => tie.names.length + tie.formerNames.length === 0;

/** Among one number's ties, the one that a row speaks of. */
function tieFor(ties: Tie[], { childName, familyId }: ListedChild): Tie | undefined {
  const chosen = ties.find((tie) => tie.familyId === familyId);
  if (chosen || childName === null) return chosen ?? ties[0];
  return (
    ties.find(({ names }) => names.some((name) => foldName(name) === foldName(childName))) ??
    ties.find(({ names }) => fits(names, childName)) ??
    ties.find(({ formerNames }) => fits(formerNames, childName)) ??
    ties.find((tie) => tie.kind !== 'member' && isNumberAlone(tie))
  );
}

class Planner {
  readonly created = new Set<Tie>();
  readonly changed = new Set<Tie>();
  private readonly known: ClassTies;
  private readonly role: Role;
  private readonly overridden: Set<string>;
  private readonly byPhone: Map<string, Tie[]>;
  private readonly byFamily: Map<string, Tie[]>;
  private readonly rowsByPhone = new Map<string, ListedChild[]>();

  constructor(known: ClassTies, { rows, role, overrideRemoved }: List) {
    this.known = known;
    this.role = role;
    this.overridden = new Set(overrideRemoved);
    this.byPhone = groupBy(known.ties, (tie) => tie.phone);
    this.byFamily = groupBy(known.ties.filter(isLive), (tie) => tie.familyId);
    for (const row of rows) for (const phone of row.phones) addTo(this.rowsByPhone, phone, row);
  }

  planRow(row: ListedChild): Verdict[] {
    const familyId = this.role === 'parent' ? this.settleFamily(row) : undefined;
    return row.phones.map((phone) => this.judge(phone, row, familyId ?? randomUUID()));
  }

  private tiesOf(phone: string, ...kinds: Tie['kind'][]): Tie[] {
    return (this.byPhone.get(phone) ?? []).filter((tie) => kinds.includes(tie.kind));
  }

  private familyOf(familyId: string): Tie[] {
    return (this.byFamily.get(familyId) ?? []).filter((tie) => tie.familyId === familyId);
  }

  /** The tie that shows which child a row means, if this number has one. */
  private evidence(phone: string, row: ListedChild): Tie | undefined {
    const live = this.tiesOf(phone, 'member', 'pending');
    const ties = tieFor(live, row) ? live : this.tiesOf(phone, 'lapsed');
    const tie = tieFor(ties, row);
    if (tie?.role !== 'parent') return undefined;
    if (row.childName === null) return ties.length === 1 ? tie : undefined;
    const witnesses = isNumberAlone(tie) ? this.familyOf(tie.familyId) : [tie];
    return witnesses.some(({ names }) => fits(names, row.childName)) ? tie : undefined;
  }

  /** Whether the list names this number's child on another row too. */
  private isListedElsewhere(tie: Tie, row: ListedChild): boolean {
    const rows = this.rowsByPhone.get(tie.phone) ?? [];
    return rows.some((other) => other !== row && fits(tie.names, other.childName));
  }

  /** Chooses the row's family, and brings into it the pending invitations that the row shows to belong there. */
  private settleFamily(row: ListedChild): string {
    const phones = new Set(row.phones);
    const outsiders = (familyId: string): Tie[] =>
      this.familyOf(familyId).filter(({ phone }) => !phones.has(phone));
    const named = new Set([...phones].flatMap((phone) => this.evidence(phone, row)?.familyId ?? []));
    // A family that the list spreads over two rows may be two namesakes.
    const whole = [...named].filter((id) => !outsiders(id).some((tie) => this.isListedElsewhere(tie, row)));
    const settled = whole.filter((id) => this.known.childIds.has(id) || outsiders(id).length > 0);
    const loose = whole.filter((id) => !settled.includes(id));
    const existing = row.familyId ?? (settled.length === 1 ? settled[0] : loose[0]);
    const familyId = existing ?? randomUUID();

    for (const phone of phones) {
      const tie = tieFor(this.tiesOf(phone, 'member', 'pending'), row);
      if (tie?.kind !== 'pending' || tie.role !== 'parent') continue;
      const gainsName = isNumberAlone(tie) && row.childName !== null;
      const isThisChild = isNumberAlone(tie) || fits(tie.names, row.childName);
      const mayMove = row.familyId ?? (!settled.includes(tie.familyId) && !this.isListedElsewhere(tie, row));
      if (gainsName || (existing && isThisChild && mayMove)) this.move(tie, familyId, row.childName);
    }
    return familyId;
  }

  private move(tie: Tie, familyId: string, childName: string | null): void {
    if (tie.names.length === 0 && childName !== null) tie.names = [childName];
    else if (tie.familyId === familyId) return;
    if (tie.familyId !== familyId) addTo(this.byFamily, familyId, tie);
    tie.familyId = familyId;
    if (!this.created.has(tie)) this.changed.add(tie);
  }

  private judge(phone: string, row: ListedChild, familyId: string): Verdict {
    const { role } = this;
    const live = this.tiesOf(phone, 'member', 'pending');
    const standing = (tie: Tie): Verdict['outcome'] =>
      tie.kind === 'member' ? 'already_member' : 'already_invited';
    const otherRole = live.find((tie) => tie.role !== role);
    if (otherRole) return { outcome: standing(otherRole), reason: 'other_role' };
    const same = role === 'teacher' ? live[0] : tieFor(live, row);
    if (same) return { outcome: standing(same), invitationId: same.invitationId };
    if (this.known.blockers.has(phone)) return { outcome: 'blocked', reason: 'blocked_by_invitee' };
    const invitedBack = this.tiesOf(phone, 'removed').length > 0;
    if (invitedBack && !this.overridden.has(phone)) return { outcome: 'blocked', reason: 'removed' };
    if (live.length >= invitationRules.childrenPerGuardian)
      return { outcome: 'invalid', reason: 'too_many_children' };

    const invitationId = randomUUID();
    const names = row.childName === null ? [] : [row.childName];
    const tie: Tie = {
      phone,
      familyId,
      role,
      kind: 'pending',
      names,
      formerNames: [],
      invitationId,
      invitedBack,
    };
    this.created.add(tie);
    addTo(this.byPhone, phone, tie);
    addTo(this.byFamily, familyId, tie);
    return { outcome: 'invited', invitationId };
  }
}

/** Touches no database, but changes the ties that it is given. */
export function planInvitations(known: ClassTies, list: List): Plan {
  const planner = new Planner(known, list);
  const verdicts = list.rows.map((row) => planner.planRow(row));
  return { verdicts, created: [...planner.created], changed: [...planner.changed] };
}
