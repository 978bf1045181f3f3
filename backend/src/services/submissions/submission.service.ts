import type { api, BodyOf, Role, Submission } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { bool, json, text, uuid, word } from '../../db/columns.ts';
import { iso, sql } from '../../db/sql.ts';
import { AppError, found, invalidField } from '../../lib/app-error.ts';
import type { Caller, PostViewer } from '../access/callers.ts';
import { userIdsOf, type Recipient } from '../access/recipients.ts';
import { isGuardianOf, isInAudience } from '../access/visibility.ts';
import type { Change } from '../change.ts';
import { canHearSubmission } from '../media/access.ts';
import { claimRecording } from '../media/attach.ts';
import { eraseMedia } from '../media/erase.ts';
import { mediaColumns, mediaLinks, type MediaRow } from '../media/links.ts';
import { notify } from '../notify.ts';
import { childNameFor } from '../roster/child-name.ts';
import { enterClass, write, writeOnce } from '../write.ts';

const submissionsOfPost = sql({
  takes: { postId: uuid, classId: uuid, userId: uuid },
  gives: {
    id: uuid,
    postId: uuid,
    childId: uuid,
    childName: text,
    parentId: uuid,
    parentName: text,
    createdAt: text,
    file: json<MediaRow>(),
  },
  text: ($) => `
    SELECT s.id, s."postId", s."childId", s."parentId", ${iso('s."createdAt"')} AS "createdAt",
      (SELECT ${childNameFor('m.role', 'k')} FROM "Child" k WHERE k.id = s."childId") AS "childName", sender."displayName" AS "parentName",
      (SELECT to_json(item) FROM (SELECT ${mediaColumns('f')} FROM "Media" f WHERE f.id = s."mediaId") item) AS file
    FROM "Submission" s
    JOIN "Membership" m ON m."classId" = ${$.classId} AND m."userId" = ${$.userId} AND ${canHearSubmission('m', 's')}
    JOIN "User" sender ON sender.id = s."parentId" AND sender."deletionRequestedAt" IS NULL
    WHERE s."postId" = ${$.postId} ORDER BY s."createdAt" DESC, s.id`,
});

export async function listSubmissions(ctx: Context, viewer: PostViewer): Promise<Submission[]> {
  const links = mediaLinks(ctx, viewer);
  return (await submissionsOfPost(ctx.pool, viewer)).map(({ file, ...submission }) => {
    const media = links.item(file);
    return { ...submission, media, audioPath: media.url, durationSec: media.durationSec ?? 0 };
  });
}

const lessonForChild = sql({
  takes: { postId: uuid, childId: uuid, userId: uuid },
  gives: { isLearning: bool, isForChild: bool },
  text: ($) => `
    SELECT p.kind = 'learning' AS "isLearning", EXISTS (
      SELECT FROM "Child" k JOIN "Membership" m ON m."classId" = k."classId" AND m."userId" = ${$.userId}
      WHERE k.id = ${$.childId} AND ${isInAudience('k', 'p')} AND ${isGuardianOf('m', 'k.id')}) AS "isForChild"
    FROM "Post" p WHERE p.id = ${$.postId} AND p."deletedAt" IS NULL`,
});

const listenersOf = sql({
  takes: { id: uuid, classId: uuid },
  gives: { userId: uuid, role: word<Role>() },
  text: ($) => `
    SELECT m."userId", m.role::text FROM "Submission" s
    JOIN "Membership" m ON m."classId" = ${$.classId} AND ${canHearSubmission('m', 's')} WHERE s.id = ${$.id}`,
});

/** Refreshes every screen that plays the recording, and returns who can hear it. */
async function refreshListeners(
  change: Change,
  { id, classId, postId }: { id: string; classId: string; postId: string },
): Promise<Recipient[]> {
  const listeners = await listenersOf(change.tx, { id, classId });
  change.emit(userIdsOf(listeners), { type: 'submission', classId, targetId: postId });
  return listeners;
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
    const lesson = found((await lessonForChild(tx, { postId, childId, userId }))[0]);
    if (!lesson.isLearning) throw new AppError('not_learning');
    if (!lesson.isForChild) throw invalidField('childId');
    await claimRecording(change, userId, mediaId);
    const { id } = await tx.submission.create({
      data: { postId, childId, mediaId, parentId: userId, createdAt: now },
    });
    const teachers = userIdsOf(await refreshListeners(change, { id, classId, postId }), 'teacher');
    await notify(change, teachers, {
      kind: 'submission',
      targetId: postId,
      postId,
      classId,
      actorId: userId,
    });
    return id;
  });
  return found((await listSubmissions(ctx, parent)).find(({ id }) => id === submissionId));
}

/** Its sender can do this at any time, also after leaving the class. */
export function deleteRecording(ctx: Context, caller: Caller, id: string): Promise<void> {
  return write(ctx, caller, async (change) => {
    const { postId, mediaId, child } = found(
      await change.tx.submission.findUnique({
        where: { id, parentId: caller.userId },
        include: { child: true },
      }),
    );
    if (postId) await refreshListeners(change, { id, classId: child.classId, postId });
    await eraseMedia(change, [mediaId]);
    change.journal({ kind: 'media_erased', mediaId });
  });
}
