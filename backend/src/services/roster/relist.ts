import type { Child, Invitation } from '../../db/generated/client.ts';
import type { Change } from '../change.ts';

/** Moves invitations to a new entry on their class's roster. */
export async function listApart(
  { tx, now }: Change,
  invitations: [Invitation, ...Invitation[]],
  { name, maybeSameAs }: { name: string | null; maybeSameAs?: string | null },
): Promise<Child> {
  return tx.child.create({
    data: {
      classId: invitations[0].classId,
      name: name ?? '',
      unnamed: name === null,
      maybeSameAs,
      createdAt: now,
      invitations: { connect: invitations.map(({ id }) => ({ id })) },
    },
  });
}

/** Before a child is erased. A pending invitation is someone else's way in, and gets an entry with no history. */
export async function relistPending(change: Change, childId: string): Promise<void> {
  const [first, ...others] = await change.tx.invitation.findMany({
    where: { childId, state: 'pending' },
    orderBy: { childName: { sort: 'asc', nulls: 'last' } },
  });
  if (first) await listApart(change, [first, ...others], { name: first.childName });
}
