import type { api, BodyOf, InviteResult } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { found } from '../../lib/app-error.ts';
import type { Member } from '../access/callers.ts';
import type { Change } from '../change.ts';
import { inviteList, presentResults, validRows } from '../invitations/invite.service.ts';
import { revokeWhere } from '../invitations/revoke.ts';
import { enterClass, writeOnce } from '../write.ts';
import { removeChildren, unlinkGuardian } from './removal.ts';
import { setListedName } from './rename.service.ts';
import { settleRoster } from './settle.ts';

type RosterChanges = BodyOf<typeof api.changeRoster>;

async function rename(change: Change, classId: string, renames: RosterChanges['renames']): Promise<void> {
  for (const { childId, name } of renames)
    await setListedName(
      change,
      found(await change.tx.child.findUnique({ where: { id: childId, classId } })),
      name,
    );
  await settleRoster(change, classId);
}

async function dropNumbers(
  change: Change,
  classId: string,
  dropped: RosterChanges['dropped'],
): Promise<void> {
  const { tx } = change;
  const keys = new Set(dropped.map(({ childId, phone }) => `${childId} ${phone}`));
  const invitations = await tx.invitation.findMany({
    where: { classId, skipInLists: false },
    select: { id: true, childId: true, listedPhone: true },
  });
  const ids = invitations.filter((one) => keys.has(`${one.childId} ${one.listedPhone}`)).map(({ id }) => id);
  await revokeWhere(change, { classId, id: { in: ids } }, { skipInLists: true });
  for (const guardian of await tx.guardian.findMany({ where: { classId }, include: { user: true } }))
    if (keys.has(`${guardian.childId} ${guardian.user.phone}`)) await unlinkGuardian(change, guardian);
}

/** Invites before it drops, so that a child whose only number is replaced never leaves the roster. */
export async function changeRoster(
  ctx: Context,
  teacher: Member,
  changes: RosterChanges,
): Promise<InviteResult[]> {
  const { rows, overrideRemoved, renames, dropped, removedChildIds } = changes;
  const { classId } = teacher;
  const verdicts = await writeOnce(ctx, teacher, async (change) => {
    await enterClass(change, teacher, { lock: 'exclusive' });
    if (renames.length > 0) await rename(change, classId, renames);
    const verdicts = await inviteList(change, teacher, {
      rows: validRows(rows),
      role: 'parent',
      overrideRemoved,
    });
    if (dropped.length > 0) await dropNumbers(change, classId, dropped);
    if (removedChildIds.length > 0) await removeChildren(change, classId, removedChildIds);
    return verdicts;
  });
  return presentResults(ctx, rows, verdicts);
}
