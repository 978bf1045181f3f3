// What a teacher does about an invitation that went to the wrong number, or whose name the family does not give.

import {
  foldName,
  isTypoOf,
  sameName,
  type api,
  type BodyOf,
  type Invitation,
} from '@school-family/contract';
import type { Context } from '../../context.ts';
import type { Invitation as InvitationRow } from '../../db/generated/client.ts';
import { AppError, found, invalidField } from '../../lib/app-error.ts';
import type { Member } from '../access/callers.ts';
import { hold, type Change } from '../change.ts';
import { notify } from '../notify.ts';
import { listedName } from '../roster/child-name.ts';
import { listApart } from '../roster/relist.ts';
import { setListedName } from '../roster/rename.service.ts';
import { settleRoster } from '../roster/settle.ts';
import { enterClass, write } from '../write.ts';
import { admit, lookalikeOf } from './admit.ts';
import { tellInvitees } from './announce.ts';
import { enterUnjoined, getInvitation, idOfNew, inviteInPlaceOf } from './manage.service.ts';
import { pendingIn } from './pending.service.ts';
import { revokeWhere } from './revoke.ts';
import { UNLOCKED } from './state.ts';

/** The number's latest invitation for each of its other children, where that was neither joined nor revoked. */
async function siblingsOf(
  { tx }: Change,
  { classId, listedPhone, childId }: InvitationRow,
): Promise<InvitationRow[]> {
  if (!childId) return [];
  const latest = await tx.invitation.findMany({
    where: { classId, listedPhone, childId: { not: childId } },
    orderBy: { createdAt: 'desc' },
    distinct: 'childId',
  });
  return latest.filter(({ joinedAt, state }) => !joinedAt && state !== 'revoked');
}

/** A number that is wrong for one twin is wrong for the other, so all of its invitations go to the right one. */
export async function correctNumber(
  ctx: Context,
  teacher: Member,
  id: string,
  correction: BodyOf<typeof api.correctInvitationNumber>,
): Promise<Invitation> {
  const sentId = await write(ctx, teacher, async (change) => {
    const wrong = await enterUnjoined(change, teacher, id);
    const { classId, listedPhone } = wrong;
    if (listedPhone === correction.phone) return id;
    const siblings = correction.onlyThisChild ? [] : await siblingsOf(change, wrong);
    const rightId = idOfNew(await inviteInPlaceOf(change, teacher, wrong, correction));
    for (const sibling of siblings) await inviteInPlaceOf(change, teacher, sibling, correction);
    const wrongIds = [wrong, ...siblings].map((invitation) => invitation.id);
    await revokeWhere(change, { classId, id: { in: wrongIds } }, { skipInLists: true });
    return rightId;
  });
  return getInvitation(ctx, sentId);
}

/**
 * Renames the invitation's child. But once a guardian has joined, a wholly different name means that the number
 * belongs to another child, who gets an entry of their own. The roster then asks whether that is so.
 */
async function renameChildOf(change: Change, invitation: InvitationRow, name: string): Promise<void> {
  const { id, classId, childId } = invitation;
  const children = await change.tx.child.findMany({ where: { classId } });
  const child = found(children.find((other) => other.id === childId));
  const before = listedName(child) ?? name;
  const isAnothers = children.some((other) => other !== child && foldName(other.name) === foldName(name));
  if (child.homeName === null || sameName(before, name) || (isTypoOf(before, name) && !isAnothers))
    return setListedName(change, child, name);
  await listApart(change, [invitation], {
    name,
    maybeSameAs: (await lookalikeOf(change, classId, name)) ?? childId,
  });
  // A backup from before this has the number with the other child.
  change.journal({ kind: 'invitation_revoked', invitationId: id });
}

export async function correctName(
  ctx: Context,
  teacher: Member,
  id: string,
  childName: string | null,
): Promise<Invitation> {
  await write(ctx, teacher, async (change) => {
    const invitation = await enterUnjoined(change, teacher, id);
    if (childName === null && invitation.role === 'teacher') throw invalidField('childName', 'required');
    if (childName === invitation.childName) return;
    if (childName !== null && invitation.childId) await renameChildOf(change, invitation, childName);
    const data = { childName, checkWaived: childName === null, ...UNLOCKED };
    await tellInvitees(change, [await change.tx.invitation.update({ where: { id }, data })]);
    await settleRoster(change, teacher.classId);
  });
  return getInvitation(ctx, id);
}

/** The invitee asked to join when they gave the answer, so accepting it lets them in with no further step. */
export async function acceptMissedAnswer(
  ctx: Context,
  teacher: Member,
  id: string,
  answer: string,
): Promise<Invitation> {
  const { classId } = teacher;
  await write(ctx, teacher, async (change) => {
    const { tx } = change;
    const { phone } = found(await tx.invitation.findUnique({ where: { id, classId } }));
    const invitee = phone ? await tx.user.findUnique({ where: { phone } }) : null;
    // As for a write of their own, so that deleting their account cannot miss the new membership.
    if (invitee) await hold(change, invitee.id, 'shared');
    await enterClass(change, teacher, { lock: 'exclusive' });
    if (await tx.invitation.count({ where: { id, state: 'joined' } })) return;

    const pending = invitee ? await pendingIn(change, { userId: invitee.id }, classId) : [];
    const invitation = pending.find((one) => one.id === id && one.firstMiss === answer);
    if (!invitee || !invitation) throw new AppError('answer_gone');
    // The miss counted on siblings' invitations too, and was no answer to those.
    const siblings = pending.filter(({ firstMiss }) => firstMiss === answer).map((one) => one.id);
    await tx.invitation.updateMany({ where: { id: { in: siblings } }, data: UNLOCKED });
    await admit(change, invitee.id, invitation, answer);
    await notify(change, [invitee.id], {
      kind: 'invitation',
      targetId: id,
      invitationId: id,
      classId,
      actorId: teacher.userId,
    });
  });
  return getInvitation(ctx, id);
}
