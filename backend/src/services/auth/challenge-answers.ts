import { acceptedAnswers, foldName } from '@school-family/contract';
import type { Transaction } from '../../db/database.ts';
import type { User } from '../../db/generated/client.ts';
import { nameForSms } from '../../lib/sms-name.ts';
import type { Change } from '../change.ts';
import { neverTexted } from './texted-names.ts';

/** The names that any text to a member can carry: of their classes, past and present, and institutions. */
async function placeNames(tx: Transaction, userId: string): Promise<string[]> {
  const own = { some: { userId } };
  const classes = await tx.class.findMany({
    where: { OR: [{ memberships: own }, { formerGuardians: own }] },
  });
  return classes
    .flatMap(({ name, institutionName }) => [name, institutionName ?? ''])
    .map((name) => foldName(nameForSms(name)));
}

/** The folded answers that open a dormant account. Whoever holds the number now may have read our texts. */
export async function challengeAnswers(change: Change, user: User, phone: string): Promise<string[]> {
  const children = await change.tx.child.findMany({ where: { guardians: { some: { userId: user.id } } } });
  const names = children.length > 0 ? children.map(({ name }) => name) : [user.displayName];
  const places = await placeNames(change.tx, user.id);
  const answers = names
    .flatMap(acceptedAnswers)
    .filter((answer) => !places.some((place) => place.includes(answer)));
  return neverTexted(change, phone, answers);
}
