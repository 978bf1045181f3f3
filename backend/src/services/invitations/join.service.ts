import type { api, BodyOf, ReplyOf } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { AppError, invalidField } from '../../lib/app-error.ts';
import type { Caller } from '../access/callers.ts';
import type { Change } from '../change.ts';
import { getClass, listChildren } from '../class.service.ts';
import { nameFor } from '../roster/child-name.ts';
import { writeOnce } from '../write.ts';
import { admit } from './admit.ts';
import { checkName } from './name-check.ts';
import { enterInvitation, pendingIn } from './pending.service.ts';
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
  return nameFor('parent', own);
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
    const pending = await pendingIn(change, caller, asked.classId);
    if (await turnAwayIfRemoved(change, caller.userId, pending))
      return { classId: asked.classId, refusal: 'removed_from_class' as const };
    const accepted = await checkName(change, asked, pending, answer);
    for (const { invitation, name } of accepted) await admit(change, caller.userId, invitation, name);
    return { classId: asked.classId, refusal: accepted.length > 0 ? null : ('wrong_name' as const) };
  });
  // Thrown after the transaction, so that the miss or the revocation is committed.
  if (refusal) throw new AppError(refusal);
  return {
    class: await getClass(ctx, caller, classId),
    children: await listChildren(ctx, { ...caller, classId, role: 'parent' }),
  };
}
