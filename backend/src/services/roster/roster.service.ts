import type { Family, Invitation, Membership, Roster } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { groupBy } from '../../lib/group.ts';
import type { Member } from '../access/callers.ts';
import { listInvitations } from '../invitations/manage.service.ts';
import { knownNames, sameName } from '../invitations/state.ts';
import { listMemberships } from './members.service.ts';

const byName = new Intl.Collator('ko', { numeric: true });

function isForSameChild(one: Invitation, other: Invitation): boolean {
  if (one.familyId === other.familyId || !one.childName || !other.childName) return true;
  return sameName(one.childName, other.childName);
}

/** Of invitations given oldest first, the unjoined ones that no later one has taken the place of. */
function outstanding(invitations: Invitation[]): Invitation[] {
  return [...groupBy(invitations, ({ phone }) => phone).values()].flatMap((own) =>
    own.filter((invitation) => {
      if (invitation.state === 'pending' || invitation.state === 'joined')
        return invitation.state === 'pending';
      return !own.some(
        (later) => later.createdAt > invitation.createdAt && isForSameChild(invitation, later),
      );
    }),
  );
}

export async function getRoster(ctx: Context, teacher: Member): Promise<Roster> {
  const [memberships, invitations, children] = await Promise.all([
    listMemberships(ctx, teacher),
    listInvitations(ctx, teacher),
    ctx.prisma.child.findMany({ where: { classId: teacher.classId }, include: { guardians: true } }),
  ]);
  const members = new Map<string, Membership>(memberships.map((member) => [member.userId, member]));
  const childrenById = new Map(children.map((child) => [child.id, child]));
  const waiting = outstanding(invitations);
  const history = groupBy(invitations, ({ familyId }) => familyId);
  const waitingByFamily = groupBy(
    waiting.filter(({ role }) => role === 'parent'),
    ({ familyId }) => familyId,
  );

  const present = children.filter(({ removedAt }) => !removedAt).map(({ id }) => id);
  const families = [...new Set([...present, ...waitingByFamily.keys()])].map((id): Family => {
    const child = childrenById.get(id);
    const listed = knownNames(...(history.get(id) ?? []).map(({ childName }) => childName));
    const name = child?.name ?? listed.at(-1) ?? null;
    return {
      id,
      name,
      listedName: listed.some((other) => other === name) ? null : (listed.at(-1) ?? null),
      members: child?.guardians.flatMap(({ userId }) => members.get(userId) ?? []) ?? [],
      invitations: waitingByFamily.get(id) ?? [],
    };
  });
  // Numbers without a name come last.
  const sortKey = ({ name, invitations }: Family): string => name ?? invitations[0]?.phone ?? '';
  families.sort(
    (a, b) =>
      Number(!a.name) - Number(!b.name) ||
      byName.compare(sortKey(a), sortKey(b)) ||
      byName.compare(a.id, b.id),
  );

  const joined = families.filter((family) => family.members.length > 0);
  const missing = families.filter(
    (family) => family.members.length === 0 && family.invitations.some(({ state }) => state !== 'revoked'),
  );
  return {
    families,
    teachers: {
      members: memberships.filter(({ role }) => role === 'teacher'),
      invitations: waiting.filter(({ role }) => role === 'teacher'),
    },
    joinedFamilies: joined.length,
    expectedFamilies: joined.length + missing.length,
  };
}
