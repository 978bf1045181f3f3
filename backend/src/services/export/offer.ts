import type { Change } from '../change.ts';
import { notify } from '../notify.ts';

/** Tells a guardian whose child has left a class that they can still download what they saw there. */
export async function offerDownload(
  change: Change,
  { classId, userId }: { classId: string; userId: string },
): Promise<void> {
  // It names no `classId`, since such a row shows only to the class's members.
  const offer = { kind: 'download_offered', targetId: classId } as const;
  const isTold = await change.tx.notification.count({ where: { ...offer, userId, createdAt: change.now } });
  if (!isTold) await notify(change, [userId], offer);
}
