import type { Role } from '@school-family/contract';
import type { Transaction } from '../../db/database.ts';
import type { Child } from '../../db/generated/client.ts';
import { listedName } from '../roster/child-name.ts';
import { knownNames, stateAt } from './state.ts';

/** A child, as a list is compared with them. */
export interface Entry {
  id: string;
  /** The name that teachers see. */
  shownAs: string;
  /** The teacher's name for the child, then any earlier ones. Empty for a number alone. */
  names: string[];
  onRoster: boolean;
}

/** What one number is, or was, to one child of a class. */
export interface Tie {
  phone: string;
  role: Role;
  /** Missing for a teacher, and for a removed guardian whose child has been erased. */
  child?: Entry;
  /** `removed`: a teacher took the person out of the class, or replaced the number as wrong. */
  kind: 'member' | 'pending' | 'expired' | 'declined' | 'revoked' | 'removed';
  /** Whether the number still shows whose child a row is. One that a teacher took off the child does not. */
  identifies: boolean;
  invitationId?: string;
  /** A pending invitation that was sent with no name. */
  nameless?: boolean;
}

export interface ClassTies {
  children: Entry[];
  /** Members first, then invitations from the newest. */
  ties: Tie[];
  /** Numbers that have blocked the teacher. */
  blockers: Set<string>;
}

export function isLive({ kind }: Tie): boolean {
  return kind === 'member' || kind === 'pending';
}

function entryOf(child: Child): Entry {
  const names = knownNames(listedName(child), ...child.formerNames);
  return { id: child.id, shownAs: child.name, names, onRoster: !child.removedAt };
}

export async function loadTies(
  db: Transaction,
  { classId, userId: teacherId }: { classId: string; userId: string },
  now: Date,
): Promise<ClassTies> {
  const include = { user: { select: { phone: true } } };
  const invitations = await db.invitation.findMany({ where: { classId }, orderBy: { createdAt: 'desc' } });
  const children = await db.child.findMany({ where: { classId }, orderBy: [{ name: 'asc' }, { id: 'asc' }] });
  const guardians = await db.guardian.findMany({ where: { classId }, include });
  const teachers = await db.membership.findMany({ where: { classId, role: 'teacher' }, include });
  const former = await db.formerGuardian.findMany({ where: { classId, silent: false }, include });
  const blocks = await db.invitationBlock.findMany({ where: { teacherId, silent: false }, include });

  const entries = new Map<string | null, Entry>(children.map((child) => [child.id, entryOf(child)]));
  const departures = new Map<string | null, Date | null>(
    children.map(({ id, removedAt }) => [id, removedAt]),
  );
  const ties: Tie[] = [];
  function add(
    phone: string | null,
    kind: Tie['kind'],
    { childId, endedAt }: { childId: string | null; endedAt?: Date | null },
    more?: Partial<Tie>,
  ): void {
    const departedAt = departures.get(childId);
    const leftWithChild = !!endedAt && !!departedAt && endedAt >= departedAt;
    const identifies = leftWithChild || (kind !== 'revoked' && kind !== 'removed');
    if (phone) ties.push({ phone, role: 'parent', child: entries.get(childId), kind, identifies, ...more });
  }

  for (const guardian of guardians) add(guardian.user.phone, 'member', guardian);
  for (const { user } of teachers) add(user.phone, 'member', { childId: null }, { role: 'teacher' });
  for (const invitation of invitations) {
    const { id: invitationId, role, childName, checkWaived } = invitation;
    const state = stateAt(invitation, now);
    if (state === 'joined') continue;
    const nameless = state === 'pending' && childName === null && !checkWaived;
    const kind = invitation.skipInLists ? 'removed' : state;
    add(invitation.listedPhone, kind, invitation, { role, invitationId, nameless });
  }
  for (const one of former) add(one.user.phone, one.removedByTeacher ? 'removed' : 'declined', one);
  return {
    children: [...entries.values()],
    ties,
    blockers: new Set(blocks.flatMap(({ user }) => user.phone ?? [])),
  };
}
