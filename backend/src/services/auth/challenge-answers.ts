import { acceptedAnswers, foldName } from '@school-family/contract';
import type { Transaction } from '../../db/database.ts';
import type { User } from '../../db/generated/client.ts';

/** The names that texts to this account's number can carry: of classes, institutions and inviting teachers. */
async function textedNames(tx: Transaction, user: User): Promise<string[]> {
  const toThisNumber = { OR: [{ phone: user.phone }, { joinedBy: user.id }] };
  const own = { some: { userId: user.id } };
  const classes = await tx.class.findMany({
    where: { OR: [{ memberships: own }, { formerGuardians: own }, { invitations: { some: toThisNumber } }] },
  });
  const inviters = await tx.user.findMany({ where: { sentInvitations: { some: toThisNumber } } });
  return [
    ...classes.flatMap(({ name, institutionName }) => [name, institutionName ?? '']),
    ...inviters.map(({ displayName }) => displayName),
  ].map(foldName);
}

/** The folded answers that open a dormant account. Whoever holds the number now may have read our texts. */
export async function challengeAnswers(tx: Transaction, user: User): Promise<string[]> {
  const children = await tx.child.findMany({ where: { guardians: { some: { userId: user.id } } } });
  const names = children.length > 0 ? children.map(({ name }) => name) : [user.displayName];
  const texted = await textedNames(tx, user);
  return names.flatMap(acceptedAnswers).filter((answer) => !texted.some((text) => text.includes(answer)));
}
