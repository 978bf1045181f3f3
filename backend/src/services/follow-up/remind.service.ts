import type { api, ReplyOf } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { AppError, found } from '../../lib/app-error.ts';
import { after, HOUR, secondsUntil } from '../../lib/clock.ts';
import type { PostViewer } from '../access/callers.ts';
import { membersOfClass } from '../access/recipients.ts';
import { hold } from '../change.ts';
import { notify } from '../notify.ts';
import { enterClass, write } from '../write.ts';
import { scheduleReminderText } from './schedule.ts';
import { isUnreadFor } from './unread.ts';

const REMINDER_GAP = HOUR;

export function remindUnread(ctx: Context, teacher: PostViewer): Promise<ReplyOf<typeof api.remindUnread>> {
  const { postId, classId } = teacher;
  return write(ctx, teacher, async (change) => {
    const { tx, now } = change;
    await enterClass(change, teacher);
    await hold(change, `remind ${postId}`);
    const post = found(await tx.post.findUnique({ where: { id: postId, deletedAt: null } }));
    if (post.kind !== 'notice') throw new AppError('not_a_notice');
    const allowedAt = post.remindedAt && after(post.remindedAt, REMINDER_GAP);
    if (allowedAt && now < allowedAt)
      throw new AppError('reminded_recently', { retryAfterSec: secondsUntil(allowedAt, now) });

    const unread = await tx.$queryRawUnsafe<{ childId: string; userId: string }[]>(
      `SELECT g."childId", g."userId" FROM "Post" p
       JOIN "Child" k ON ${isUnreadFor('k', 'p')} JOIN "Guardian" g ON g."childId" = k.id WHERE p.id = $1::uuid`,
      postId,
    );
    if (unread.length === 0) return { remindedCount: 0 };

    await tx.post.update({ where: { id: postId }, data: { remindedAt: now } });
    const guardianIds = unread.map(({ userId }) => userId);
    await notify(change, guardianIds, {
      kind: 'reminder',
      targetId: postId,
      postId,
      classId,
      actorId: teacher.userId,
      textDueAt: await scheduleReminderText(change),
    });
    change.emit(await membersOfClass(tx, classId, 'teacher'), {
      type: 'post_updated',
      classId,
      targetId: postId,
    });
    return { remindedCount: new Set(unread.map(({ childId }) => childId)).size };
  });
}
