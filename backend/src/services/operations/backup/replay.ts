import type { Context } from '../../../context.ts';
import type { JournalEntry } from '../../../gateways/journal/journal.gateway.ts';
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
import { progressOf, type PrintLine } from '../maintenance.ts';
import { repeatBlock, repeatDecline, repeatMove } from './repeat.ts';
import { repeatEdit } from './repeat-edit.ts';

function replay(change: Change, entry: JournalEntry): Promise<unknown> {
  switch (entry.kind) {
    case 'backup_begun':
      return Promise.resolve();
    case 'account_deleted':
      return deleteAccount(change, entry.userId);
    case 'child_erased':
      return eraseChild(change, entry.childId);
    case 'guardian_unlinked':
      return unlinkGuardian(change, entry, entry.how);
    case 'member_removed':
      return removeMember(change, entry.membershipId, entry.how);
    case 'child_removed':
      return removeChild(change, entry.childId);
    case 'children_merged':
      return absorbChild(change, entry);
    case 'class_archived':
      return archiveClass(change, entry.classId);
    case 'invitations_erased':
      return eraseInvitations(change, entry.invitationIds);
    case 'invitation_revoked':
      return revokeInvitation(change, entry.invitationId);
    case 'number_changed':
      return repeatNumberChange(change, entry.userId, entry.sealedNumber);
    case 'number_released':
      return releaseNumber(change, entry.userId);
    case 'answers_dropped':
      return dropAnswers(change, { id: { in: entry.answerIds } });
    case 'post_deleted':
      return hidePost(change, entry.postId);
    case 'media_erased':
      return eraseMedia(change, [entry.mediaId]);
    case 'suspension_set':
      return setSuspension(change, entry);
    case 'comment_block_set':
      return setCommentBlock(change, entry);
    case 'comment_deleted':
      return hideComment(change, entry.commentId);
    case 'request_withdrawn':
      return markWithdrawn(change, entry.requestId);
    case 'withdrawal_confirmed':
      return markConfirmed(change, entry);
    case 'request_moved':
      return repeatMove(change, entry);
    case 'edited':
      return repeatEdit(change, entry);
    case 'invitation_declined':
      return repeatDecline(change, entry.invitationId);
    case 'teacher_blocked':
      return repeatBlock(change, entry);
    case 'teacher_unblocked':
      return change.tx.invitationBlock.deleteMany({
        where: { userId: entry.userId, teacherId: entry.teacherId },
      });
  }
}

/** Each entry goes through the rule that made it, and does nothing if its subject is not in the backup. */
export async function replayJournal(ctx: Context, entries: JournalEntry[], print: PrintLine): Promise<void> {
  const entryDone = progressOf('Journal entries replayed', entries.length, print);
  for (const entry of entries) {
    await transact(ctx, (change) => replay(change, entry));
    entryDone();
  }
}
