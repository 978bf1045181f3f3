import type { Family, Invitation, Membership, Roster } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { groupBy } from '../../lib/group.ts';
import type { Member } from '../access/callers.ts';
import { listInvitations } from '../invitations/manage.service.ts';
import { listedName } from './child-name.ts';
import { listMemberships } from './members.service.ts';

const byName = new Intl.Collator('ko', { numeric: true });

/** Of invitations given oldest first, the latest that each number has for each child, unless it was joined. */
function outstanding(invitations: Invitation[]): Invitation[] {
  const keyOf = ({ phone, role, familyId }: Invitation): string =>
    `${phone} ${role === 'parent' ? familyId : role}`;
  return [...groupBy(invitations, keyOf).values()]
    .flatMap((own) => own.find(({ state }) => state === 'joined' || state === 'pending') ?? own.slice(-1))
    .filter(({ state }) => state !== 'joined');
}

export async function getRoster(ctx: Context, teacher: Member): Promise<Roster> {
  const [memberships, invitations, children] = await Promise.all([
    listMemberships(ctx, teacher),
    listInvitations(ctx, teacher),
    ctx.prisma.child.findMany({ where: { classId: teacher.classId }, include: { guardians: true } }),
  ]);
  const members = new Map<string, Membership>(memberships.map((member) => [member.userId, member]));
  const names = new Map<string | null, Family['maybeSameAs']>(
    children.map(({ id, name }) => [id, { id, name }]),
  );
  const waiting = outstanding(invitations);
  const waitingByChild = groupBy(waiting, ({ familyId }) => familyId);

  // A child who is off the roster still shows while an invitation is kept, so that a teacher can invite them back.
  const families = children
    .filter(({ id, removedAt }) => !removedAt || waitingByChild.has(id))
    .map((child): Family => ({
      id: child.id,
      classId: child.classId,
      name: child.unnamed ? null : child.name,
      listedName: child.tag === null ? null : listedName(child),
      onRoster: !child.removedAt,
      maybeSameAs: (!child.removedAt && names.get(child.maybeSameAs)) || null,
      members: child.guardians.flatMap(({ userId }) => members.get(userId) ?? []),
      invitations: waitingByChild.get(child.id) ?? [],
    }));
  // Numbers without a name come last.
  const sortKey = ({ name, invitations }: Family): string => name ?? invitations[0]?.phone ?? '';
  families.sort(
    (a, b) =>
      Number(!a.name) - Number(!b.name) ||
      byName.compare(sortKey(a), sortKey(b)) ||
      byName.compare(a.id, b.id),
  );

  const joined = families.filter((family) => family.members.length > 0);
  const expected = families.filter(
    (family) => family.onRoster || family.invitations.some(({ state }) => state !== 'revoked'),
  );
  return {
    families,
    teachers: {
      members: memberships.filter(({ role }) => role === 'teacher'),
      invitations: waiting.filter(({ role }) => role === 'teacher'),
    },
    joinedFamilies: joined.length,
    expectedFamilies: expected.length,
  };
}
