import type { Prisma } from '../../db/generated/client.ts';

export type Table = Prisma.ModelName;
type Column<T extends Table> = keyof Prisma.TypeMap['model'][T]['payload']['scalars'];

/**
 * What happens to a row whose column points at a deleted account.
 * - `delete`: the request deletes it.
 * - `clear`: the request empties the column. The row is someone else's.
 * - `hide`: the request sets `deletedAt`, and the purge deletes it.
 * - `purge`: nobody can reach it once the request has ended, and the purge deletes it.
 */
export type Fate = 'delete' | 'clear' | 'hide' | 'purge';

export interface TableRule<T extends Table = Table> {
  account?: Partial<Record<Column<T>, Fate>>;
  /** Rows that hold a deleted account's number in this column are deleted by the request. */
  number?: Column<T>;
  /** What happens, at once, to a row whose column points at an erased child. */
  child?: Partial<Record<Column<T>, 'delete' | 'clear'>>;
  /** A row also goes when its row in one of these tables does, by a cascading key. */
  goesWith?: Table[];
  /** Columns that look as if they could point at a person, and why they need no rule of their own. */
  covered?: Partial<Record<Column<T>, string>>;
  /** For a table that none of the above reaches: why it may stay. */
  stays?: string;
}

/**
 * Deleting an account and erasing a child are carried out from this table, in this order. A test fails when the
 * live schema has a table, or a column that points at a person, that it does not name.
 */
export const tableRules: { [T in Table]: TableRule<T> } = {
  Session: { account: { userId: 'delete' } },
  RefreshToken: { goesWith: ['Session'] },
  Download: { goesWith: ['Session'] },
  DeviceToken: { account: { userId: 'delete' }, goesWith: ['Session'] },
  SignInChallenge: { account: { userId: 'delete' } },
  SignInCode: {
    stays: 'Keyed hashes that expire. Deleting must not reset the limit on wrong codes.',
    covered: { phoneKey: 'A keyed hash.' },
  },
  AskedCode: { goesWith: ['SignInCode'], covered: { phoneKey: 'A keyed hash.' } },
  SentText: { stays: 'Counts, with keyed hashes for two days. Deleting must not reset an allowance.' },
  InvitationText: { stays: 'Ids and times. A row is dropped within a minute of its invitation.' },
  RateLimit: { stays: 'Keyed hashes that expire. Deleting must not reset a limit.' },
  StoredReply: { account: { userId: 'purge' } },

  Membership: { account: { userId: 'delete' }, goesWith: ['Class'] },
  Guardian: {
    account: { userId: 'delete' },
    child: { childId: 'delete' },
    covered: { classId: "Repeats the child's class." },
  },
  FormerGuardian: { account: { userId: 'delete' }, child: { childId: 'clear' }, goesWith: ['Class'] },
  Invitation: {
    account: { joinedBy: 'delete', invitedBy: 'clear' },
    number: 'phone',
    child: { childId: 'delete' },
    goesWith: ['Class'],
    covered: {
      listedPhone: 'Goes with its row, which `phone` or `joinedBy` finds.',
      textId: 'Names a text message.',
    },
  },
  TextedNames: { number: 'phone' },
  Report: { account: { reporterId: 'delete', authorId: 'delete' }, goesWith: ['Class'] },
  CommentBlock: { account: { userId: 'delete', authorId: 'delete' } },
  InvitationBlock: { account: { userId: 'delete', teacherId: 'delete' } },

  Notification: {
    account: { userId: 'purge', actorId: 'purge' },
    goesWith: ['User', 'Class', 'Post', 'Comment', 'Request', 'Invitation'],
    covered: { targetId: 'Repeats one of the other ids.' },
  },
  Request: {
    account: { parentId: 'delete', acknowledgedBy: 'clear', completedBy: 'clear', confirmedBy: 'clear' },
    child: { childId: 'delete' },
    goesWith: ['Class'],
  },
  Submission: { account: { parentId: 'delete' }, child: { childId: 'delete' }, goesWith: ['Media'] },
  ReadReceipt: { account: { userId: 'purge' }, goesWith: ['Post'] },
  Comment: { account: { authorId: 'hide' }, child: { childId: 'delete' }, goesWith: ['Post'] },
  SlipAnswer: {
    account: { guardianId: 'delete', recordedBy: 'clear' },
    child: { childId: 'delete' },
    goesWith: ['Slip'],
  },
  Slip: { goesWith: ['Post'], covered: { classId: "Repeats the post's class." } },
  DownloadNotice: { goesWith: ['Post'] },
  PostAudience: { child: { childId: 'delete' }, goesWith: ['Post'] },
  Media: { account: { ownerId: 'purge' }, covered: { sourceId: "Names files of the same owner's." } },
  DocumentContent: { goesWith: ['Media'] },
  MediaErasure: {
    stays: 'Ids of files that are still to be removed. A purge ends only when it is empty.',
    covered: { mediaId: 'Names a file.', sourceId: 'Names a file.' },
  },
  Post: { account: { authorId: 'hide' }, covered: { batchId: 'Links the copies of one post.' } },

  Child: { child: { id: 'delete' }, goesWith: ['Class'], covered: { maybeSameAs: 'Emptied by its key.' } },
  Class: { account: { createdBy: 'clear' } },
  DeletionReceipt: {
    stays: 'Holds no personal data once purged.',
    covered: { userId: 'Emptied when the account goes.' },
  },
  User: { account: { id: 'purge' }, covered: { phone: 'Emptied by the request, with the name and photo.' } },
};

/** The other places where the server keeps anything, and how a deletion reaches each. */
export const storageRules = {
  schemas: {
    pgboss: 'Jobs hold only ids and times, and find nothing to do once the rows are gone.',
    operations: 'Migrations and bookkeeping, with nothing about people.',
  },
  dataFolder: {
    media: 'The purge removes every size of each erased Media row, here or in the S3 bucket.',
    spool: 'Uploads in transit, in files that have no name and end with their request.',
    postgres: 'Deleted rows stay readable in its files until the next scrub.',
    'postgres.log': 'Holds no statements and no values.',
    journal:
      'Ids. Changed numbers and edits are sealed with a key that goes with the row that they belong to.',
    secret: 'The signing key, with nothing about people.',
  },
};

export interface ColumnRule {
  table: Table;
  column: string;
  fate: Fate;
}

export function columnRules(subject: 'account' | 'child'): ColumnRule[] {
  return Object.entries(tableRules).flatMap(([table, rule]) =>
    Object.entries<Fate>(rule[subject] ?? {}).map(([column, fate]) => ({
      table: table as Table,
      column,
      fate,
    })),
  );
}
