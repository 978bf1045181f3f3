import { randomUUID } from 'node:crypto';
import { acceptedAnswers, foldName, type api, type BodyOf, type ReplyOf } from '@school-family/contract';
import type { Context } from '../../context.ts';
import type { Invitation } from '../../db/generated/client.ts';
import { AppError, invalidField } from '../../lib/app-error.ts';
import type { Caller } from '../access/callers.ts';
import type { Change } from '../change.ts';
import { getClass, listChildren } from '../class.service.ts';
import { refreshClass } from '../roster/refresh.ts';
import { writeOnce } from '../write.ts';
import { checkName } from './name-check.ts';
import { enterInvitation, openTo } from './pending.service.ts';
import { knownNames, sameName, UNLOCKED } from './state.ts';
import { turnAwayIfRemoved } from './turn-away.ts';

type Answer = BodyOf<typeof api.joinInvitation>;

async function nameGiven(
  { tx }: Change,
  { userId }: Caller,
  { childName, childId }: Answer,
): Promise<string> {
  if (childName) return childName;
  const own = await tx.child.findFirst({ where: { id: childId, guardians: { some: { userId } } } });
  if (!own) throw invalidField('childId');
  return own.name;
}

/** Makes the joiner a guardian of the invitation's child, who is created if they are the first to join. */
async function becomeGuardian(
  { tx, now }: Change,
  userId: string,
  invitation: Invitation,
  answer: string,
): Promise<void> {
  const { classId, familyId } = invitation;
  const family = await tx.invitation.findMany({ where: { classId, familyId } });
  const child = await tx.child.findUnique({ where: { id: familyId } });
  const names = knownNames(child?.name, ...family.map(({ childName }) => childName));
  const familyName = invitation.childName ?? names.find((name) => sameName(name, answer));
  // A number alone takes any name, but shares a child only with someone who knows that child's.
  const belongs = familyName !== undefined || names.length === 0;
  // The teacher's spelling, unless their list had the given name alone and the guardian gave all of it.
  const name = familyName && acceptedAnswers(familyName).includes(foldName(answer)) ? familyName : answer;

  const own = await tx.child.findMany({ where: { classId, guardians: { some: { userId } } } });
  const existing = (belongs && child) || own.find((sibling) => sameName(sibling.name, name));
  const childId = existing?.id ?? (belongs ? familyId : randomUUID());
  await tx.child.upsert({
    where: { id: childId },
    create: { id: childId, classId, name, createdAt: now },
    update: { removedAt: null },
  });
  await tx.guardian.createMany({ data: { childId, userId, classId, createdAt: now }, skipDuplicates: true });
  await tx.formerGuardian.deleteMany({ where: { userId, childId } });
  await tx.invitation.updateMany({
    where: belongs ? { classId, familyId } : { id: invitation.id },
    data: { familyId: childId, childId },
  });
}

async function accept(
  change: Change,
  { userId }: Caller,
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
  await refreshClass(change, classId, [userId]);
  change.emit([userId], { type: 'invitation', classId, targetId: id });
}

export async function join(
  ctx: Context,
  caller: Caller,
  id: string,
  body: Answer,
): Promise<ReplyOf<typeof api.joinInvitation>> {
  const { classId, refusal } = await writeOnce(ctx, caller, async (change) => {
    const asked = await enterInvitation(change, caller, id);
    const answer = await nameGiven(change, caller, body);
    const pending = await change.tx.invitation.findMany({
      where: { classId: asked.classId, ...(await openTo(change.tx, caller, change.now)) },
      orderBy: [{ createdAt: 'asc' }, { id: 'asc' }],
    });
    if (await turnAwayIfRemoved(change, caller.userId, pending))
      return { classId: asked.classId, refusal: 'removed_from_class' as const };
    const invitation = await checkName(change, asked, pending, answer);
    if (invitation) await accept(change, caller, invitation, answer);
    return { classId: asked.classId, refusal: invitation ? null : ('wrong_name' as const) };
  });
  // Only now, since a miss or a revocation has to be committed.
  if (refusal) throw new AppError(refusal);
  return {
    class: await getClass(ctx, caller, classId),
    children: await listChildren(ctx, { ...caller, classId, role: 'parent' }),
  };
}
