import type { Table } from '../deletion/rules.ts';
import type { Records } from './records.ts';

/**
 * For each table: the list in a download that holds a person's rows of it, or why none does. A new table fails the
 * type check until it is named here, and a test checks that each list is filled for an account that has used everything.
 */
export const exportRules: Record<Table, keyof Records | { leftOut: string }> = {
  User: 'profile',
  Session: 'signIns',
  DeviceToken: 'signIns',
  RefreshToken: { leftOut: 'Hashes of secrets.' },
  SignInCode: { leftOut: 'Hashes of secrets.' },
  SignInChallenge: { leftOut: 'Hashes of secrets.' },
  Download: { leftOut: 'Hashes of secrets.' },
  RateLimit: { leftOut: 'Counters under keyed hashes.' },
  AskedCode: { leftOut: 'Keyed hashes.' },
  SentText: { leftOut: 'Counts and keyed hashes.' },
  InvitationText: { leftOut: 'When an invitation, which is listed itself, is to be texted.' },
  TextedNames: { leftOut: 'Keyed hashes.' },
  StoredReply: { leftOut: 'Ids of rows that are listed themselves.' },

  Class: 'classes',
  Membership: 'classes',
  Child: 'children',
  Guardian: 'children',
  FormerGuardian: 'formerClasses',
  Invitation: 'invitations',
  InvitationBlock: 'blockedTeachers',

  Post: 'posts',
  PostAudience: { leftOut: 'It decides which posts are listed, and names other families.' },
  DownloadNotice: { leftOut: 'Marks a post that is listed itself.' },
  Media: 'posts',
  DocumentContent: { leftOut: 'Made from the original file, which is in the download.' },
  MediaErasure: { leftOut: 'Ids of files that are being removed.' },
  Comment: 'comments',
  ReadReceipt: 'readPosts',
  Slip: 'posts',
  SlipAnswer: 'answers',
  Request: 'requests',
  Submission: 'recordings',

  Notification: 'notifications',
  Report: 'reports',
  CommentBlock: 'blockedCommenters',
  DeletionReceipt: { leftOut: 'It belongs to no living account.' },
};
