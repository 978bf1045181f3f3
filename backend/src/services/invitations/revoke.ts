import type { Prisma } from '../../db/generated/client.ts';
import { hold, type Change } from '../change.ts';
import { settleRoster } from '../roster/settle.ts';
import { tellInvitees } from './announce.ts';

/** Revokes the matching invitations that nobody holds as a member. The caller holds the class exclusively. */
export async function revokeWhere(
  change: Change,
  where: Prisma.InvitationWhereInput & { classId: string },
  { skipInLists }: { skipInLists?: true } = {},
): Promise<void> {
  const revoked = await change.tx.invitation.updateManyAndReturn({
    where: { AND: [where, { state: { not: 'joined' } }] },
    data: { state: 'revoked', skipInLists },
  });
  if (revoked.length === 0) return;
  // The sweep counts from `endedAt`, so one that had expired or been declined keeps its earlier date.
  await change.tx.invitation.updateMany({
    where: { classId: where.classId, state: 'revoked', endedAt: null },
    data: { endedAt: change.now },
  });
  for (const { id } of revoked) change.journal({ kind: 'invitation_revoked', invitationId: id });
  await tellInvitees(change, revoked);
  await settleRoster(change, where.classId);
}

/** Does nothing if the invitation is gone, joined or revoked. */
export async function revokeInvitation(change: Change, invitationId: string): Promise<void> {
  const invitation = await change.tx.invitation.findUnique({ where: { id: invitationId } });
  if (!invitation) return;
  await hold(change, invitation.classId);
  await revokeWhere(change, { classId: invitation.classId, id: invitationId, state: { not: 'revoked' } });
}
