import { z } from 'zod';
import { accountApi, language } from './accounts.ts';
import { endpoint } from './endpoint.ts';
import type { ErrorTable } from './errors.ts';
import { id, opaqueToken, phoneNumber, timestamp } from './fields.ts';
import { publicPages } from './public-pages.ts';

export const deletionErrors = {
  too_many_exports: [429, 'This account has asked for its data too often. Wait and try again.'],
  consequences_changed: [409, 'Nothing was deleted, because the preview no longer holds. Look at it again.'],
} as const satisfies ErrorTable;

const count = z.number();
const postsWithFiles = { posts: count, photos: count, clips: count, documents: count };

export const childConsequences = z.object({
  id,
  name: z.string(),
  className: z.string(),
  hasLeftClass: z.boolean(),
  /** For a child who has left: when their data is erased without being asked. */
  erasedBy: timestamp.nullable(),
  /** Another guardian keeps the child, and with the child all that is counted here. */
  stays: z.boolean(),
  /** The caller has no other child in the class. */
  isOnlyChildInClass: z.boolean(),
  /** Posts addressed to this child alone, and their files. */
  ...postsWithFiles,
  comments: count,
  answers: count,
  requests: count,
  recordings: count,
  /** Coming doses that would be cancelled: the caller's own if the child stays, and otherwise all. */
  openMedicationRequests: count,
  /** Other guardians who are invited and have not joined. */
  pendingInvitations: count,
  /** As for the account, but for deleting this child's data. */
  receiptId: id,
  fingerprint: z.string(),
});
export type ChildConsequences = z.output<typeof childConsequences>;

export const classConsequences = z.object({
  id,
  name: z.string(),
  /** `archived` means that no teacher is left, whether or not the class was archived before. */
  outcome: z.enum(['continues', 'archived', 'erased']),
  /** How many families would lose any of the caller's posts there. The next four count those posts. */
  families: count,
  ...postsWithFiles,
  /** The posts of other teachers, which stay. */
  postsLeft: count,
  /** The caller still teaches the class, so can tell its families to download first. */
  canNotify: z.boolean(),
  /** The latest such notice. */
  notice: z.object({ id, createdAt: timestamp, readCount: count, audienceCount: count }).nullable(),
});
export type ClassConsequences = z.output<typeof classConsequences>;

export const deletionPreview = z.object({
  /** The receipt that deleting will give, so that a client whose reply is lost can still look it up. */
  receiptId: id,
  /** Pass it as `previewed`, and nothing is deleted unless this preview still holds. */
  fingerprint: z.string(),
  /** The caller's own. `posts` includes scheduled ones, and `clips` are videos and audio apart from recordings. */
  ...postsWithFiles,
  scheduledPosts: count,
  /** With a teacher's replies to home messages. */
  comments: count,
  answers: count,
  requests: count,
  recordings: count,
  children: z.array(childConsequences),
  /** Teachers' posts that go because every child that they are addressed to goes. */
  childPosts: count,
  /** The caller's classes, and any other that still has posts of theirs. */
  classes: z.array(classConsequences),
  /** Coming doses, the caller's own or for a child who goes, that would be cancelled. */
  openMedicationRequests: count,
  /** Other families' coming doses that would be cancelled, since their class would have no teacher. */
  unattendedMedicationRequests: count,
  /** Other families' recordings for the caller's posts, which stay with those families. */
  recordingsKept: count,
});
export type DeletionPreview = z.output<typeof deletionPreview>;

export const numberWithoutAccount = z.object({
  /** How many invitations hold the number. */
  invitations: count,
  /** Shows, for a few minutes, that the caller has the number. */
  numberToken: z.string(),
});
export type NumberWithoutAccount = z.output<typeof numberWithoutAccount>;

export const deletionTicket = z.object({ receiptId: id, purgeBy: timestamp });
export type DeletionTicket = z.output<typeof deletionTicket>;

export const deletionReceipt = deletionTicket.extend({
  state: z.enum(['pending', 'purged']),
  requestedAt: timestamp,
  purgedAt: timestamp.nullable(),
});
export type DeletionReceipt = z.output<typeof deletionReceipt>;

const previewed = z.object({ previewed: opaqueToken.optional() });
const pageLanguage = z.object({ lang: language.optional() });

export const deletionApi = {
  previewDeletion: endpoint({
    method: 'get',
    path: '/me/deletion-preview',
    summary: 'What deleting the account, or one of its children, would remove and what would stay',
    reply: deletionPreview,
  }),
  sendDownloadNotice: endpoint({
    method: 'post',
    path: '/classes/:id/download-notice',
    summary:
      "Before deleting one's account, send a notice that tells families to download. It works in an archived class",
    body: z.object({ language }),
    reply: z.object({ postId: id }),
  }),
  deleteMe: endpoint({
    method: 'delete',
    path: '/me',
    summary: 'Delete the account. Its data is hidden at once and purged straight after. There is no undo',
    query: previewed,
    reply: deletionTicket,
  }),
  deleteChildData: endpoint({
    method: 'delete',
    path: '/me/children/:childId',
    summary: "Erase one's own child. If another guardian remains, only unlink the caller and give no receipt",
    query: previewed,
    reply: z.object({ outcome: z.enum(['erased', 'unlinked']), receiptId: id.nullable() }),
  }),
  verifyForDeletion: endpoint({
    method: 'post',
    path: '/deletions/verify',
    summary: 'Sign in as POST /auth/verify does, but create no account for a number that has none',
    body: accountApi.verifyCode.body,
    reply: z.union([...accountApi.verifyCode.reply.options, numberWithoutAccount]),
  }),
  eraseInvitations: endpoint({
    method: 'post',
    path: '/deletions/invitations',
    summary: 'Erase the invitations to a number that has no account',
    body: z.object({ phone: phoneNumber, numberToken: opaqueToken }),
    reply: deletionTicket,
  }),
  getDeletionReceipt: endpoint({
    method: 'get',
    path: '/deletions/:receiptId',
    summary: 'Whether a purge has finished',
    reply: deletionReceipt,
  }),
  privacyPage: endpoint({
    method: 'get',
    path: publicPages.privacy,
    summary: 'What is kept, why and for how long, in Korean and English; `lang` says which comes first',
    query: pageLanguage,
    produces: 'text/html',
  }),
  deleteAccountPage: endpoint({
    method: 'get',
    path: publicPages.deleteAccount,
    summary: 'Where to delete an account without the app',
    query: pageLanguage,
    produces: 'text/html',
  }),
};
