import type { api, Language, ReplyOf } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { catalogues } from '../../i18n/index.ts';
import { after, DAY } from '../../lib/clock.ts';
import type { Member } from '../access/callers.ts';
import { addPost } from '../posts/publish.service.ts';
import { enterClass, write } from '../write.ts';

/**
 * An ordinary notice, so that a text follows it and the teacher sees who has read it. Asking again within a day
 * gives the same one.
 */
export function sendDownloadNotice(
  ctx: Context,
  teacher: Member,
  language: Language,
): Promise<ReplyOf<typeof api.sendDownloadNotice>> {
  const { classId, userId: authorId } = teacher;
  return write(ctx, teacher, async (change) => {
    const { tx, now } = change;
    await enterClass(change, teacher, { lock: 'exclusive', evenIfArchived: true });
    const recent = await tx.downloadNotice.findFirst({
      where: { post: { classId, authorId, deletedAt: null, createdAt: { gt: after(now, -DAY) } } },
    });
    if (recent) return recent;
    const { title, body } = catalogues[language].download.notice;
    const content = { kind: 'notice', title, body: body(`${ctx.config.publicUrl}/app/download`) } as const;
    return tx.downloadNotice.create({ data: { postId: await addPost(change, teacher, content) } });
  });
}
