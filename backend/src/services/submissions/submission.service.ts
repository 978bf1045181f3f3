import type { api, BodyOf, Submission } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { iso, statement } from '../../db/statement.ts';
import { AppError, found, invalidField } from '../../lib/app-error.ts';
import type { PostViewer } from '../access/callers.ts';
import { userIdsOf, type Recipient } from '../access/recipients.ts';
import { isGuardianOf, isInAudience } from '../access/visibility.ts';
import type { Change } from '../change.ts';
import { canHearSubmission } from '../media/access.ts';
import { claimRecording } from '../media/attach.ts';
import { mediaColumns, mediaLinks, type MediaRow } from '../media/links.ts';
import { notify } from '../notify.ts';
import { enterClass, writeOnce } from '../write.ts';

type SubmissionRow = Omit<Submission, 'audioPath' | 'durationSec' | 'media'> & { file: MediaRow };

const submissionsOfPost = statement<SubmissionRow>(`
  SELECT s.id, s."postId", s."childId", s."parentId", ${iso('s."createdAt"')} AS "createdAt",
    (SELECT name FROM "Child" WHERE id = s."childId") AS "childName", sender."displayName" AS "parentName",
    (SELECT to_json(item) FROM (SELECT ${mediaColumns('f')} FROM "Media" f WHERE f.id = s."mediaId") item) AS file
  FROM "Submission" s
  JOIN "Membership" m ON m."classId" = $2 AND m."userId" = $3 AND ${canHearSubmission('m', 's')}
  JOIN "User" sender ON sender.id = s."parentId" AND sender."deletionRequestedAt" IS NULL
  WHERE s."postId" = $1 ORDER BY s."createdAt" DESC, s.id`);

export async function listSubmissions(ctx: Context, viewer: PostViewer): Promise<Submission[]> {
  const links = mediaLinks(ctx, viewer);
  const rows = await submissionsOfPost(ctx.pool, viewer.postId, viewer.classId, viewer.userId);
  return rows.map(({ file, ...submission }) => {
    const media = links.item(file);
    return { ...submission, media, audioPath: media.url, durationSec: media.durationSec ?? 0 };
  });
}

async function checkLessonIsFor({ tx }: Change, parent: PostViewer, childId: string): Promise<void> {
  const [lesson] = await tx.$queryRawUnsafe<{ isLearning: boolean; isForChild: boolean }[]>(
    `SELECT p.kind = 'learning' AS "isLearning", EXISTS (
       SELECT FROM "Child" k JOIN "Membership" m ON m."classId" = k."classId" AND m."userId" = $3::uuid
       WHERE k.id = $2::uuid AND ${isInAudience('k', 'p')} AND ${isGuardianOf('m', 'k.id')}) AS "isForChild"
     FROM "Post" p WHERE p.id = $1::uuid AND p."deletedAt" IS NULL`,
    parent.postId,
    childId,
    parent.userId,
  );
  const { isLearning, isForChild } = found(lesson);
  if (!isLearning) throw new AppError('not_learning');
  if (!isForChild) throw invalidField('childId');
}

export async function submitRecording(
  ctx: Context,
  parent: PostViewer,
  { childId, mediaId }: BodyOf<typeof api.createSubmission>,
): Promise<Submission> {
  const { postId, classId, userId } = parent;
  const submissionId = await writeOnce(ctx, parent, async (change) => {
    const { tx, now } = change;
    await enterClass(change, parent);
    await checkLessonIsFor(change, parent, childId);
    await claimRecording(change, userId, mediaId);
    const { id } = await tx.submission.create({
      data: { postId, childId, mediaId, parentId: userId, createdAt: now },
    });
    const listeners = await tx.$queryRawUnsafe<Recipient[]>(
      `SELECT m."userId", m.role::text FROM "Submission" s
       JOIN "Membership" m ON m."classId" = $2::uuid AND ${canHearSubmission('m', 's')} WHERE s.id = $1::uuid`,
      id,
      classId,
    );
    change.emit(userIdsOf(listeners), { type: 'submission', classId, targetId: postId });
    const subject = { kind: 'submission', targetId: postId, postId, classId, actorId: userId } as const;
    await notify(change, userIdsOf(listeners, 'teacher'), subject);
    return id;
  });
  return found((await listSubmissions(ctx, parent)).find(({ id }) => id === submissionId));
}
