import type { Role } from '@school-family/contract';
import type { Transaction } from '../../db/database.ts';
import type { Invitation } from '../../db/generated/client.ts';
import { knownNames, stateAt } from './state.ts';

/** What one number is, or was, to one child of a class. A teacher is a family of their own. */
export interface Tie {
  phone: string;
  familyId: string;
  role: Role;
  /** `lapsed`: expired or left, but never found wrong. `removed`: a teacher took it off the class. */
  kind: 'member' | 'pending' | 'lapsed' | 'removed';
  /** Every name that the child goes by. Empty for a number alone. */
  names: string[];
  /** Names that a teacher has corrected since. They identify the invitation, but not the child. */
  formerNames: string[];
  invitationId?: string;
  /** Of a new invitation: the teacher overrode a removal. */
  invitedBack?: boolean;
}

export interface ClassTies {
  ties: Tie[];
  /** The families that have a Child row. */
  childIds: Set<string>;
  /** Numbers that have blocked the teacher. */
  blockers: Set<string>;
}

function kindOf(invitation: Invitation, now: Date): Tie['kind'] | undefined {
  const state = stateAt(invitation, now);
  if (state === 'pending') return 'pending';
  if (invitation.skipInLists) return 'removed';
  if (state === 'expired' || (state === 'declined' && invitation.joinedAt)) return 'lapsed';
  return undefined;
}

export async function loadTies(
  db: Transaction,
  { classId, userId: teacherId }: { classId: string; userId: string },
  now: Date,
): Promise<ClassTies> {
  const user = { select: { phone: true } };
  const invitations = await db.invitation.findMany({ where: { classId }, orderBy: { createdAt: 'desc' } });
  const children = await db.child.findMany({ where: { classId }, select: { id: true, name: true } });
  const guardians = await db.guardian.findMany({ where: { classId }, include: { user } });
  const teachers = await db.membership.findMany({ where: { classId, role: 'teacher' }, include: { user } });
  const removed = await db.formerGuardian.findMany({
    where: { classId, removedByTeacher: true, silent: false },
    include: { user },
  });
  const blocks = await db.invitationBlock.findMany({
    where: { teacherId, silent: false },
    include: { user },
  });

  const childNames = new Map(children.map(({ id, name }) => [id, name]));
  const ties: Tie[] = [];
  const add = (phone: string | null, tie: Pick<Tie, 'familyId' | 'kind'> & Partial<Tie>): Tie | undefined => {
    if (!phone) return undefined;
    ties.push({ phone, role: 'parent', names: [], formerNames: [], ...tie });
    return ties.at(-1);
  };

  const guardianTies = new Map<string, Tie | undefined>();
  for (const { childId, userId, user } of guardians) {
    const names = knownNames(childNames.get(childId));
    guardianTies.set(childId + userId, add(user.phone, { familyId: childId, kind: 'member', names }));
  }
  for (const { id, user } of teachers) add(user.phone, { familyId: id, kind: 'member', role: 'teacher' });
  for (const { id, user } of removed) add(user.phone, { familyId: id, kind: 'removed' });
  for (const invitation of invitations) {
    const { id: invitationId, familyId, role, state, joinedBy, joinedAt } = invitation;
    const names = knownNames(invitation.childName, joinedAt && childNames.get(familyId));
    const formerNames = knownNames(invitation.formerName);
    const kind = kindOf(invitation, now);
    if (kind) add(invitation.listedPhone, { familyId, kind, role, names, formerNames, invitationId });
    const guardian = state === 'joined' ? guardianTies.get(familyId + joinedBy) : undefined;
    guardian?.names.push(...names);
    guardian?.formerNames.push(...formerNames);
  }
  return {
    ties,
    childIds: new Set(childNames.keys()),
    blockers: new Set(blocks.flatMap(({ user }) => user.phone ?? [])),
  };
}
