import { membersOfClass } from '../access/recipients.ts';
import type { Change } from '../change.ts';

/** After a change of who belongs to a class: what these people may see has changed, and so have the teachers' counts. */
export async function refreshClass(change: Change, classId: string, userIds: string[]): Promise<void> {
  const teachers = await membersOfClass(change.tx, classId, 'teacher');
  change.emit(teachers, { type: 'roster_updated', classId, targetId: classId });
  change.emit([...new Set([...userIds, ...teachers])], { type: 'class_updated', classId, targetId: classId });
}
