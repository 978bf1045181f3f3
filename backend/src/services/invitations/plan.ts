// Decides what sending a list does to a class: which children and invitations are new, and which are moved.

import { randomUUID } from 'node:crypto';
import { invitationRules, type InviteResult, type Role } from '@school-family/contract';
import { addTo, groupBy } from '../../lib/group.ts';
import { isCalled, matchRows, type Match, type MatchedList, type Row } from './match.ts';
import { isLive, type ClassTies, type Entry, type Tie } from './ties.ts';

export interface List {
  rows: Row[];
  role: Role;
  overrideRemoved?: string[];
}

export type Verdict = Pick<InviteResult, 'outcome' | 'reason'> & { invitationId?: string };

/** A child to add, or one listed by number alone who now gets a name. */
export interface PlannedChild {
  id: string;
  name: string | null;
  listTag?: string;
  maybeSameAs?: string;
}

export interface PlannedInvitation {
  id: string;
  phone: string;
  childId?: string;
  childName: string | null;
  invitedBack?: boolean;
}

export interface Plan extends MatchedList {
  /** For each row, one for each of its numbers. */
  verdicts: Verdict[][];
  children: PlannedChild[];
  created: PlannedInvitation[];
  /** Pending invitations that gain a name, or move to the child with whom the list has them. */
  changed: (PlannedInvitation & { formerChildId?: string })[];
}

class Planner {
  readonly children = new Map<Entry, PlannedChild>();
  readonly created = new Map<Tie, PlannedInvitation>();
  readonly changed = new Map<Tie, Plan['changed'][number]>();
  private readonly role: Role;
  private readonly blockers: Set<string>;
  private readonly overridden: Set<string>;
  private readonly tiesByPhone: Map<string, Tie[]>;
  private readonly rowsByPhone = new Map<string, Row[]>();

  constructor({ ties, blockers }: ClassTies, { rows, role, overrideRemoved }: List) {
    this.role = role;
    this.blockers = blockers;
    this.overridden = new Set(overrideRemoved);
    this.tiesByPhone = groupBy(ties, (tie) => tie.phone);
    for (const row of rows) for (const phone of row.phones) addTo(this.rowsByPhone, phone, row);
  }

  planRow(match: Match): Verdict[] {
    const { row } = match;
    const name = row.childName ?? (row.familyId && match.child?.names[0]) ?? null;
    const known = match.child ?? this.addedEarlier(row);
    const child: Entry = known ?? { id: randomUUID(), shownAs: '', names: [], onRoster: true };
    // Called only once a number needs the child, so a row that invites nobody adds nobody.
    const enter = (): Entry => {
      if (known && (child.names.length > 0 || name === null)) return child;
      child.names = name === null ? [] : [name];
      const maybeSameAs = match.candidates[0]?.id;
      this.children.set(child, { id: child.id, name, listTag: row.listTag, maybeSameAs });
      return child;
    };

    return row.phones.map((phone) => {
      const live = this.liveTiesOf(phone);
      const outcomeOf = (tie: Tie): Verdict['outcome'] =>
        tie.kind === 'member' ? 'already_member' : 'already_invited';
      const otherRole = live.find((tie) => tie.role !== this.role);
      if (otherRole) return { outcome: outcomeOf(otherRole), reason: 'other_role' };

      const same =
        live.find((tie) => tie.child === child) ??
        live.find((tie) => name === null || this.role === 'teacher' || isCalled(tie.child, name)) ??
        live.find((tie) => tie.nameless);
      if (!same) return this.invite(phone, name, enter);
      const isMisplaced = known && same.child !== known && !this.isListedElsewhere(same, row);
      if (name !== null && same.kind === 'pending' && (same.nameless || isMisplaced))
        this.move(same, enter(), name);
      return { outcome: outcomeOf(same), invitationId: same.invitationId };
    });
  }

  private liveTiesOf(phone: string): Tie[] {
    return (this.tiesByPhone.get(phone) ?? []).filter(isLive);
  }

  /** The child that an earlier row of this list added, under this row's name and one of its numbers. */
  private addedEarlier({ childName, phones }: Row): Entry | undefined {
    const tied = phones.flatMap((phone) => this.liveTiesOf(phone)).map(({ child }) => child);
    return tied.find((child) => child && this.children.has(child) && isCalled(child, childName));
  }

  /** Whether another row has this number under the name of its present child. */
  private isListedElsewhere(tie: Tie, row: Row): boolean {
    const rows = this.rowsByPhone.get(tie.phone) ?? [];
    return rows.some((other) => other !== row && isCalled(tie.child, other.childName));
  }

  private move(tie: Tie, child: Entry, childName: string): void {
    const { invitationId: id = '', phone } = tie;
    const planned = this.created.get(tie) ?? this.changed.get(tie);
    if (planned) Object.assign(planned, { childId: child.id, childName });
    else this.changed.set(tie, { id, phone, childId: child.id, childName, formerChildId: tie.child?.id });
    Object.assign(tie, { child, nameless: false });
  }

  private invite(phone: string, childName: string | null, enter: () => Entry): Verdict {
    const { role } = this;
    if (this.blockers.has(phone)) return { outcome: 'blocked', reason: 'blocked_by_invitee' };
    const invitedBack = (this.tiesByPhone.get(phone) ?? []).some(({ kind }) => kind === 'removed');
    if (invitedBack && !this.overridden.has(phone)) return { outcome: 'blocked', reason: 'removed' };
    if (this.liveTiesOf(phone).length >= invitationRules.childrenPerGuardian)
      return { outcome: 'invalid', reason: 'too_many_children' };

    const [invitationId, child] = [randomUUID(), role === 'parent' ? enter() : undefined];
    const nameless = childName === null;
    const tie: Tie = { phone, role, child, kind: 'pending', identifies: true, invitationId, nameless };
    addTo(this.tiesByPhone, phone, tie);
    this.created.set(tie, { id: invitationId, phone, childId: child?.id, childName, invitedBack });
    return { outcome: 'invited', invitationId };
  }
}

/** Touches no database, but changes the entries and ties that it is given. */
export function planInvitations(known: ClassTies, list: List): Plan {
  const matched = matchRows(known, list.rows);
  const planner = new Planner(known, list);
  return {
    ...matched,
    verdicts: matched.matches.map((match) => planner.planRow(match)),
    children: [...planner.children.values()],
    created: [...planner.created.values()],
    changed: [...planner.changed.values()],
  };
}
