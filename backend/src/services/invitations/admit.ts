import { nameAtHome, nameMatches, sameName } from '@school-family/contract';
import type { Child, Invitation } from '../../db/generated/client.ts';
import { AppError } from '../../lib/app-error.ts';
import type { Change } from '../change.ts';
import { listedName } from '../roster/child-name.ts';
import { absorbChild, absorbIfEmpty } from '../roster/merge.service.ts';
import { listApart } from '../roster/relist.ts';
import { settleRoster } from '../roster/settle.ts';
import { knownNames, UNLOCKED } from './state.ts';

/** The id of a child on the roster whom a name given by a guardian could mean. */
export async function lookalikeOf(
  { tx }: Change,
  classId: string,
  name: string,
): Promise<string | undefined> {
  const children = await tx.child.findMany({
    where: { classId, removedAt: null },
    orderBy: { createdAt: 'asc' },
  });
  return children.find((child) => !child.unnamed && nameMatches(name, listedName(child) ?? ''))?.id;
}

function answersTo(child: Child, answer: string): boolean {
  return knownNames(listedName(child), child.homeName).some((name) => sameName(name, answer));
}

/** An invitation with no name takes any answer, but shares a named child only with someone who knows the name. */
async function childOfNumberAlone(
  change: Change,
  userId: string,
  invitation: Invitation & { child: Child },
  answer: string,
): Promise<Child> {
  const { tx } = change;
  const { id, classId, child } = invitation;
  if (answersTo(child, answer)) return child;

  const own = await tx.child.findMany({ where: { classId, guardians: { some: { userId } } } });
  const known = own.find((other) => answersTo(other, answer));
  if (known) {
    await tx.invitation.update({ where: { id }, data: { childId: known.id } });
    if (child.unnamed) await absorbIfEmpty(change, { childId: known.id, duplicateId: child.id });
    return known;
  }
  const named = { name: answer, maybeSameAs: await lookalikeOf(change, classId, answer) };
  if (!child.unnamed)
    return listApart(change, [invitation], { ...named, maybeSameAs: named.maybeSameAs ?? child.id });
  return tx.child.update({ where: { id: child.id }, data: { ...named, tag: null, unnamed: false } });
}

/** A sibling whom the guardian added by themselves, before the teacher listed them, is the listed child. */
async function absorbAddedSibling(change: Change, userId: string, child: Child): Promise<void> {
  const added = await change.tx.child.findMany({
    where: {
      classId: child.classId,
      guardians: { some: { userId }, every: { userId } },
      invitations: { none: {} },
    },
  });
  const same = added.find((sibling) => answersTo(sibling, listedName(child) ?? ''));
  if (same) await absorbChild(change, { childId: child.id, duplicateId: same.id });
}

async function becomeGuardian(
  change: Change,
  userId: string,
  invitation: Invitation,
  answer: string,
): Promise<void> {
  const { tx, now } = change;
  const { classId, childName, checkWaived } = invitation;
  const listed = await tx.child.findUniqueOrThrow({ where: { id: invitation.childId ?? '' } });
  const isSettled = childName !== null || (checkWaived && !listed.unnamed);
  const child = isSettled
    ? listed
    : await childOfNumberAlone(change, userId, { ...invitation, child: listed }, answer);
  const childId = child.id;

  const name = listedName(child) ?? answer;
  await tx.child.updateMany({
    where: { id: childId, guardians: { none: {} } },
    data: { homeName: nameMatches(answer, name) ? nameAtHome(answer, name) : answer },
  });
  await absorbAddedSibling(change, userId, child);
  await tx.guardian.createMany({ data: { childId, userId, classId, createdAt: now }, skipDuplicates: true });
  await tx.formerGuardian.deleteMany({ where: { userId, childId } });
}

/** Lets a person into the class by a pending invitation whose answer was accepted. The class is held exclusively. */
export async function admit(
  change: Change,
  userId: string,
  invitation: Invitation,
  answer: string,
): Promise<void> {
  const { tx, now } = change;
  const { id, classId, role, phone } = invitation;
  const membership = await tx.membership.upsert({
    where: { classId_userId: { classId, userId } },
    create: { classId, userId, role, joinedAt: now, consentAt: role === 'parent' ? now : null },
    update: {},
  });
  if (membership.role !== role) throw new AppError('other_role');
  if (role === 'parent') await becomeGuardian(change, userId, invitation, answer);
  await tx.invitation.update({
    where: { id },
    data: {
      state: 'joined',
      joinedBy: userId,
      joinedAt: now,
      endedAt: null,
      listedPhone: phone,
      ...UNLOCKED,
    },
  });
  await tx.formerGuardian.updateMany({ where: { classId, userId }, data: { silent: false } });
  await tx.notification.updateMany({ where: { invitationId: id, readAt: null }, data: { readAt: now } });
  await settleRoster(change, classId, [userId]);
  change.emit([userId], { type: 'invitation', classId, targetId: id });
}
