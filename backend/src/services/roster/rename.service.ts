import { foldName, type Child } from '@school-family/contract';
import type { Context } from '../../context.ts';
import type { Child as ChildRow } from '../../db/generated/client.ts';
import { AppError, found } from '../../lib/app-error.ts';
import type { Member } from '../access/callers.ts';
import type { Change } from '../change.ts';
import { listChildren } from '../class.service.ts';
import { tellInvitees } from '../invitations/announce.ts';
import { knownNames, UNLOCKED } from '../invitations/state.ts';
import { journalEdit } from '../operations/journal/edits.ts';
import { enterClass, write } from '../write.ts';
import { listedName } from './child-name.ts';
import { settleRoster } from './settle.ts';

const FORMER_NAMES_KEPT = 5;

/** Sets the teachers' name for a child, which Join then asks for. The caller settles the roster afterwards. */
export async function setListedName(change: Change, child: ChildRow, name: string): Promise<void> {
  const { tx } = change;
  const [, ...formerNames] = new Set(knownNames(name, listedName(child), ...child.formerNames));
  await tx.child.update({
    where: { id: child.id },
    data: { name, tag: null, unnamed: false, formerNames: formerNames.slice(0, FORMER_NAMES_KEPT) },
  });
  await journalEdit(change, 'Child', child.id);
  await askForName(change, child.id, name);
}

/** Has the child's open invitations ask for this name at Join. */
export async function askForName(change: Change, childId: string, name: string): Promise<void> {
  const asking = await change.tx.invitation.updateManyAndReturn({
    where: { childId, checkWaived: false, state: { not: 'joined' } },
    data: { childName: name, ...UNLOCKED },
  });
  await tellInvitees(change, asking);
}

export async function renameListedChild(
  ctx: Context,
  teacher: Member,
  childId: string,
  name: string,
): Promise<Child> {
  const { classId } = teacher;
  await write(ctx, teacher, async (change) => {
    await enterClass(change, teacher, { lock: 'exclusive', evenIfArchived: true });
    const children = await change.tx.child.findMany({ where: { classId, removedAt: null } });
    const child = found(children.find(({ id }) => id === childId));
    if (child.name === name) return;
    // A namesake has the name both with and without their tag.
    const taken = children.flatMap((other) =>
      other === child ? [] : knownNames(other.name, listedName(other)),
    );
    if (taken.map(foldName).includes(foldName(name))) throw new AppError('name_taken');
    await setListedName(change, child, name);
    await settleRoster(change, classId);
  });
  return found((await listChildren(ctx, teacher)).find(({ id }) => id === childId));
}
