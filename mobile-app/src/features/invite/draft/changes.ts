import type { api, BodyOf } from '@school-family/contract';
import { asListRow, canBeInvited, willBeInvited, type Comparison, type ReviewedRow } from './review';

export type Changes = BodyOf<typeof api.changeRoster>;

/** What the teacher has ticked. A tick counts only while the change that it was for is still shown. */
export function changesOf(rows: ReviewedRow[], comparison?: Comparison, remove: string[] = []): Changes {
  const changes: Changes = {
    rows: [],
    overrideRemoved: [],
    renames: [],
    dropped: [],
    removedChildIds: remove.filter((id) => comparison?.missing.some((child) => child.id === id)),
  };
  for (const row of rows) {
    const { child, listTag } = row;
    const numbers = row.numbers.filter((number) => willBeInvited(number) || !canBeInvited(number));
    const { childName, phones } = asListRow({ ...row, numbers });
    const newChild = (row.candidates.length > 0 && row.childId === null) || undefined;
    if (phones.length > 0) changes.rows.push({ childName, phones, familyId: child?.id, newChild, listTag });
    for (const { phone, override } of numbers) if (phone && override) changes.overrideRemoved.push(phone);
    if (!child) continue;
    if (child.renames && childName && !row.keepName)
      changes.renames.push({ childId: child.id, name: childName });
    for (const { phone } of child.dropped)
      if (row.drop?.includes(phone)) changes.dropped.push({ childId: child.id, phone });
  }
  return changes;
}

/** The changes that are not invitations. */
export function countCorrections({ renames, dropped, removedChildIds }: Changes): number {
  return renames.length + dropped.length + removedChildIds.length;
}
