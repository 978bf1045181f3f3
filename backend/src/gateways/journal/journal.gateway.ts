import type { RequestState } from '@school-family/contract';

export type EditedTable = 'Post' | 'User' | 'Class' | 'Child';

/** Why someone is out of a class: a teacher `removed` them, or `transferred` their child out, or they `left`. */
export type Departure = 'removed' | 'transferred' | 'left';

/** A change that must stay in force when an older backup is restored. Anything but ids, states and times is sealed. */
export type JournalEntry =
  | { kind: 'backup_begun'; takenAt: string }
  | { kind: 'account_deleted'; userId: string }
  | { kind: 'child_erased'; childId: string }
  | { kind: 'guardian_unlinked'; childId: string; userId: string; how?: Departure }
  | { kind: 'member_removed'; membershipId: string; how?: Departure }
  | { kind: 'child_removed'; childId: string }
  | { kind: 'children_merged'; childId: string; duplicateId: string }
  | { kind: 'class_archived'; classId: string }
  | { kind: 'invitations_erased'; invitationIds: string[] }
  | { kind: 'invitation_revoked'; invitationId: string }
  | { kind: 'number_changed'; userId: string; sealedNumber: string }
  | { kind: 'number_released'; userId: string }
  | { kind: 'answers_dropped'; answerIds: string[] }
  | { kind: 'post_deleted'; postId: string }
  | { kind: 'media_erased'; mediaId: string }
  | { kind: 'suspension_set'; userId: string; suspended: boolean }
  | { kind: 'comment_block_set'; userId: string; authorId: string; blocked: boolean }
  | { kind: 'comment_deleted'; commentId: string }
  | { kind: 'request_withdrawn'; requestId: string }
  | { kind: 'withdrawal_confirmed'; requestId: string; teacherId: string; confirmedAt: string }
  | { kind: 'request_moved'; requestId: string; state: RequestState; teacherId: string; movedAt: string }
  | { kind: 'edited'; table: EditedTable; id: string; sealed: string }
  | { kind: 'invitation_declined'; invitationId: string }
  | { kind: 'teacher_blocked'; userId: string; teacherId: string; silent: boolean; invitationId?: string }
  | { kind: 'teacher_unblocked'; userId: string; teacherId: string };

export type EntryOf<Kind extends JournalEntry['kind']> = Extract<JournalEntry, { kind: Kind }>;

export interface Journal {
  /** Resolves once one change's entries are durable, with those of the `copies` folders that could not take them. */
  append(entries: JournalEntry[], sequence: number, copies: string[]): Promise<string[]>;
}
