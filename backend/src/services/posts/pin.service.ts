import { limits, type Post } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { AppError, found, invalidField } from '../../lib/app-error.ts';
import type { PostViewer } from '../access/callers.ts';
import { hold } from '../change.ts';
import { enterClass, write } from '../write.ts';
import { tellViewers } from './announce.ts';
import { getPost } from './timeline.service.ts';

/** Any of a class's teachers can pin or unpin any of its notices. That is no edit, and nobody is notified. */
export async function pinPost(ctx: Context, teacher: PostViewer, pinned: boolean): Promise<Post> {
  const { postId: id, classId } = teacher;
  await write(ctx, teacher, async (change) => {
    const { tx, now } = change;
    await enterClass(change, teacher);
    await hold(change, `pins ${classId}`);
    const post = found(await tx.post.findUnique({ where: { id, deletedAt: null } }));
    if (post.kind !== 'notice') throw invalidField('pinned');
    const others = await tx.post.count({
      where: { classId, id: { not: id }, pinnedAt: { not: null }, deletedAt: null },
    });
    if (pinned && others >= limits.pinnedNotices) throw new AppError('pin_limit');
    await tx.post.update({ where: { id }, data: { pinnedAt: pinned ? now : null } });
    await tellViewers(change, post, 'post_updated');
  });
  return getPost(ctx, teacher, id);
}
