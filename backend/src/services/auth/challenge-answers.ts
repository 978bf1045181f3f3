import { answersMeant, canBeName, foldName } from '@school-family/contract';
import type { Transaction } from '../../db/database.ts';
import type { User } from '../../db/generated/client.ts';
import { AppError } from '../../lib/app-error.ts';
import { nameForSms } from '../../lib/sms-name.ts';
import type { Change } from '../change.ts';
import { knownNames } from '../invitations/state.ts';
import { listedName } from '../roster/child-name.ts';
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

/**
 * Whether an answer opens a dormant account, by the rule that Join has. Whoever holds the number now may have read
 * our texts, so a name that was in one does not count. Text that cannot be a name throws, which gives the try back.
 */
export async function opensAccount(
  change: Change,
  user: User & { phone: string },
  answer: string,
): Promise<boolean> {
  const children = await change.tx.child.findMany({ where: { guardians: { some: { userId: user.id } } } });
  const childNames = children.flatMap((child) => knownNames(child.homeName, listedName(child)));
  const names = childNames.length > 0 ? childNames : [user.displayName];
  const meant = names.flatMap((name) => answersMeant(answer, name));
  if (meant.length === 0 && !canBeName(answer) && names.every(canBeName)) throw new AppError('not_a_name');

  const places = await placeNames(change.tx, user.id);
  const unseen = meant.filter((form) => !places.some((place) => place.includes(form)));
  return (await neverTexted(change, user.phone, unseen)).length > 0;
}
