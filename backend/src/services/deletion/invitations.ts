import type { Change } from '../change.ts';
import { UNLISTED } from '../roster/settle.ts';

/**
 * The children who are on a roster only because this number was invited, and so go with its invitations. One for
 * whom a teacher has recorded answers from paper is in the class all the same, and stays.
 */
export async function childrenListedFor({ tx }: Change, phone: string): Promise<string[]> {
  const children = await tx.child.findMany({
    where: {
      ...UNLISTED,
      invitations: { some: { phone }, none: { OR: [{ phone: { not: phone } }, { phone: null }] } },
      answers: { none: {} },
    },
  });
  return children.map(({ id }) => id);
}

/** Also the replay after a restore: a backup can hold invitations to a number that had no account then. */
export async function eraseInvitations(change: Change, invitationIds: string[]): Promise<void> {
  await change.tx.invitation.deleteMany({ where: { id: { in: invitationIds } } });
  if (invitationIds.length > 0) change.journal({ kind: 'invitations_erased', invitationIds });
}
