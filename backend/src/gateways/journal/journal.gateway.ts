/** A change that must stay in force when an older backup is restored. It holds nothing readable but ids. */
export type JournalEntry =
  | { kind: 'account_deleted'; userId: string }
  | { kind: 'child_erased'; childId: string }
  | { kind: 'guardian_unlinked'; childId: string; userId: string }
  | { kind: 'member_removed'; membershipId: string }
  | { kind: 'child_removed'; childId: string }
  | { kind: 'children_merged'; childId: string; duplicateId: string }
  | { kind: 'class_archived'; classId: string }
  | { kind: 'invitation_revoked'; invitationId: string }
  | { kind: 'number_changed'; userId: string; sealedNumber: string }
  | { kind: 'number_released'; userId: string }
  | { kind: 'post_deleted'; postId: string }
  | { kind: 'media_erased'; mediaId: string }
  | { kind: 'comment_deleted'; commentId: string }
  | { kind: 'request_withdrawn'; requestId: string };

export interface Journal {
  /** Resolves once the entries are durable. */
  append(entries: JournalEntry[]): Promise<void>;
}
