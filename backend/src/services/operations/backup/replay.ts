import { OperatorError } from '../../../config/operator-error.ts';
import type { Context } from '../../../context.ts';
import type { EntryOf, JournalEntry } from '../../../gateways/journal/journal.gateway.ts';
import { releaseNumber, repeatNumberChange } from '../../auth/number.service.ts';
import { transact, type Change } from '../../change.ts';
import { deleteAccount } from '../../deletion/account.service.ts';
import { eraseChild } from '../../deletion/child.service.ts';
import { eraseInvitations } from '../../deletion/invitations.ts';
import { revokeInvitation } from '../../invitations/revoke.ts';
import { eraseMedia } from '../../media/erase.ts';
import { setCommentBlock } from '../../moderation/block.service.ts';
import { setSuspension } from '../../moderation/operator.service.ts';
import { hideComment } from '../../posts/comment.service.ts';
import { hidePost } from '../../posts/publish.service.ts';
import { markConfirmed, markWithdrawn } from '../../requests/cancel.ts';
import { absorbChild } from '../../roster/merge.service.ts';
import { archiveClass, removeChild, removeMember, unlinkGuardian } from '../../roster/removal.ts';
import { dropAnswers } from '../../slips/slip.service.ts';
import { editableContent } from '../journal/edits.ts';
import { progressOf, type PrintLine } from '../maintenance.ts';
import { repeatBlock, repeatDecline, repeatMove } from './repeat.ts';
import { repeatEdit } from './repeat-edit.ts';

type Kind = JournalEntry['kind'];

const replays: { [K in Kind]: (change: Change, entry: EntryOf<K>) => Promise<unknown> } = {
  backup_begun: () => Promise.resolve(),
  account_deleted: (change, entry) => deleteAccount(change, entry.userId),
  child_erased: (change, entry) => eraseChild(change, entry.childId),
  guardian_unlinked: (change, entry) => unlinkGuardian(change, entry, entry.how),
  member_removed: (change, entry) => removeMember(change, entry.membershipId, entry.how),
  child_removed: (change, entry) => removeChild(change, entry.childId),
  children_merged: absorbChild,
  class_archived: (change, entry) => archiveClass(change, entry.classId),
  invitations_erased: (change, entry) => eraseInvitations(change, entry.invitationIds),
  invitation_revoked: (change, entry) => revokeInvitation(change, entry.invitationId),
  number_changed: (change, entry) => repeatNumberChange(change, entry.userId, entry.sealedNumber),
  number_released: (change, entry) => releaseNumber(change, entry.userId),
  answers_dropped: (change, entry) => dropAnswers(change, { id: { in: entry.answerIds } }),
  post_deleted: (change, entry) => hidePost(change, entry.postId),
  media_erased: (change, entry) => eraseMedia(change, [entry.mediaId]),
  suspension_set: setSuspension,
  comment_block_set: setCommentBlock,
  comment_deleted: (change, entry) => hideComment(change, entry.commentId),
  request_withdrawn: (change, entry) => markWithdrawn(change, entry.requestId),
  withdrawal_confirmed: markConfirmed,
  request_moved: repeatMove,
  edited: repeatEdit,
  invitation_declined: (change, entry) => repeatDecline(change, entry.invitationId),
  teacher_blocked: repeatBlock,
  teacher_unblocked: (change, entry) =>
    change.tx.invitationBlock.deleteMany({
      where: { userId: entry.userId, teacherId: entry.teacherId },
    }),
};

function replay<K extends Kind>(change: Change, kind: K, entry: EntryOf<K>): Promise<unknown> {
  return replays[kind](change, entry);
}

/** A newer release may have written the journal, whatever the types say. */
function isKnown(entry: JournalEntry): boolean {
  return entry.kind in replays && (entry.kind !== 'edited' || entry.table in editableContent);
}

export function requireKnownKinds(entries: JournalEntry[]): void {
  const kinds = new Set(entries.filter((entry) => !isKnown(entry)).map(({ kind }) => kind));
  if (kinds.size === 0) return;
  throw new OperatorError(
    `A newer release journalled changes that this one cannot repeat: ${[...kinds].join(', ')}. Restore with that ` +
      'release. Or add --skip-unknown, which undoes those changes and may bring deleted data back.',
  );
}

/** Each entry goes through the rule that made it, and does nothing if its subject is not in the backup. */
export async function replayJournal(ctx: Context, entries: JournalEntry[], print: PrintLine): Promise<void> {
  const entryDone = progressOf('Journal entries replayed', entries.length, print);
  for (const entry of entries) {
    if (isKnown(entry)) await transact(ctx, (change) => replay(change, entry.kind, entry));
    entryDone();
  }
}
