import { isDeepStrictEqual } from 'node:util';
import { postContentProblems, pushToggles, type api, type BodyOf, type Post } from '@school-family/contract';
import type { Context } from '../../context.ts';
import { uuid } from '../../db/columns.ts';
import type { Post as PostRow } from '../../db/generated/client.ts';
import { sql } from '../../db/sql.ts';
import { AppError, found, invalidField } from '../../lib/app-error.ts';
import type { PostViewer } from '../access/callers.ts';
import type { Recipient } from '../access/recipients.ts';
import type { Change } from '../change.ts';
import { copyPostMedia, setPostMedia } from '../media/attach.ts';
import { journalEdit } from '../operations/journal/edits.ts';
import { saveSlip } from '../slips/slip.service.ts';
import { write } from '../write.ts';
import { announcePost, notifyViewers, tellViewers } from './announce.ts';
import { enterCopies } from './copies.service.ts';
import { schedule } from './schedule.service.ts';
import { getPost } from './timeline.service.ts';

type Edit = BodyOf<typeof api.editPost>;
type Wording = Pick<PostRow, 'title' | 'body' | 'learningContentUrl'>;

// A receipt holds a weaker lock on the same row, so it lands wholly before an edit or is judged against its result.
const lockPost = sql({
  takes: { id: uuid },
  text: ($) => `SELECT FROM "Post" WHERE id = ${$.id} FOR UPDATE`,
});

function wordingAfter(post: PostRow, edit: Edit): Wording {
  const { title = post.title, body = post.body, learningContentUrl = post.learningContentUrl } = edit;
  return { title: title || null, body, learningContentUrl: learningContentUrl || null };
}

async function attachedIds({ tx }: Change, postId: string): Promise<string> {
  const attached = await tx.media.findMany({
    where: { postId },
    select: { id: true },
    orderBy: { position: 'asc' },
  });
  return attached.map(({ id }) => id).join();
}

/** For an edit that changes nothing: whether it is one whose reply was lost, and which asked families then. */
function hasAlreadyAsked(post: PostRow, { version, title, body, mediaIds, slip }: Edit): boolean {
  if (version) return version < post.rereadVersion;
  const hasContent = [title, body, mediaIds, slip].some((part) => part !== undefined);
  return hasContent && post.version > 1 && post.version === post.rereadVersion;
}

async function publishAtAfter(
  change: Change,
  post: PostRow,
  edit: Edit,
  isCopy: boolean,
): Promise<Date | null> {
  if (edit.publishAt === undefined || (isCopy && !post.publishAt)) return post.publishAt;
  const publishAt = await schedule(change, edit.publishAt);
  if (publishAt && !post.publishAt) throw new AppError('already_published');
  return publishAt;
}

/** Starts the read count again, and replaces the inbox rows. Their texts are urgent only where an urgent one still waited. */
async function askAgain(change: Change, post: PostRow, viewers: Recipient[]): Promise<void> {
  const { tx } = change;
  const postId = post.id;
  const unsent = await tx.notification.findMany({
    where: { postId, textKind: 'urgent', textDueAt: { not: null } },
  });
  const awaitingUrgent = new Set(unsent.map(({ userId }) => userId));
  await tx.readReceipt.deleteMany({ where: { postId } });
  await tx.notification.deleteMany({ where: { postId, kind: { in: [...pushToggles.notice] } } });
  for (const urgent of [true, false]) {
    const group = viewers.filter(({ userId }) => awaitingUrgent.has(userId) === urgent);
    await notifyViewers(change, post, group, urgent);
  }
}

async function editOne(change: Change, teacher: PostViewer, id: string, edit: Edit): Promise<void> {
  const { tx, now } = change;
  const isCopy = id !== teacher.postId;
  await lockPost(tx, { id });
  const before = found(await tx.post.findUnique({ where: { id, deletedAt: null } }));
  if (before.authorId !== teacher.userId) throw new AppError('forbidden');

  const attachedBefore = await attachedIds(change, id);
  if (edit.mediaIds)
    await (isCopy ? copyPostMedia(change, teacher.postId, id) : setPostMedia(change, before, edit.mediaIds));
  const attached = await attachedIds(change, id);
  const wording = wordingAfter(before, edit);
  const fields = postContentProblems({
    ...wording,
    kind: before.kind,
    slip: edit.slip,
    hasMedia: attached !== '',
  });
  if (edit.askToReread && before.kind !== 'notice') fields.askToReread = 'invalid';
  if (Object.keys(fields).length > 0) throw new AppError('invalid_input', { fields });

  const next = {
    ...wording,
    version: before.version + 1,
    publishAt: await publishAtAfter(change, before, edit, isCopy),
  };
  const slip =
    edit.slip === undefined ? undefined : await saveSlip(change, { ...before, ...next }, edit.slip);
  if (next.publishAt && (await tx.slip.count({ where: { postId: id, dueAt: { lte: next.publishAt } } })) > 0)
    throw invalidField('slip.dueAt', 'deadline_too_early');

  const isChanged =
    slip?.changed || attached !== attachedBefore || !isDeepStrictEqual(wording, wordingAfter(before, {}));
  const wasOut = !before.publishAt;
  const goesOut = !wasOut && !next.publishAt;
  const wantsReread = slip?.askAgain || (edit.askToReread && (isChanged || !hasAlreadyAsked(before, edit)));
  const asksAgain = wasOut && wantsReread;
  const { comments: commentMode = before.commentMode } = edit;
  if (wasOut && !isChanged && !asksAgain && commentMode === before.commentMode) return;

  const post = await tx.post.update({
    where: { id },
    data: {
      ...next,
      commentMode,
      ...(wasOut && isChanged && { editedAt: now }),
      ...(goesOut && { createdAt: now }),
      ...(asksAgain && { rereadVersion: next.version, remindedAt: null }),
    },
  });
  await journalEdit(change, 'Post', id);
  if (goesOut) return announcePost(change, post);
  const viewers = await tellViewers(change, post, 'post_updated');
  if (asksAgain) await askAgain(change, post, viewers);
}

export async function editPost(ctx: Context, teacher: PostViewer, edit: Edit): Promise<Post> {
  await write(ctx, teacher, async (change) => {
    const copies = await enterCopies(change, teacher, { allClasses: edit.allClasses });
    // The teacher's own post goes first, since the others take their attachments from it.
    for (const id of new Set([teacher.postId, ...copies.map((copy) => copy.id)]))
      await editOne(change, teacher, id, edit);
  });
  return getPost(ctx, teacher, teacher.postId);
}
