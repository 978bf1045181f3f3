import { z } from 'zod';
import { language } from './accounts.ts';
import { endpoint } from './endpoint.ts';
import type { ErrorTable } from './errors.ts';
import { id, timestamp } from './fields.ts';

export const deletionErrors = {
  too_many_exports: [429, 'This account has asked for its data too often. Wait and try again.'],
} as const satisfies ErrorTable;

const count = z.number();

export const childConsequences = z.object({
  id,
  name: z.string(),
  className: z.string(),
  hasLeftClass: z.boolean(),
  /** Another guardian keeps the child, and with the child all that is counted here. */
  stays: z.boolean(),
  /** The caller has no other child in the class. */
  isOnlyChildInClass: z.boolean(),
  /** Posts addressed to this child alone. */
  posts: count,
  requests: count,
  openMedicationRequests: count,
  recordings: count,
});
export type ChildConsequences = z.output<typeof childConsequences>;

export const deletionPreview = z.object({
  /** The receipt that deleting will give, so that a client whose reply is lost can still look it up. */
  receiptId: id,
  posts: count,
  photos: count,
  /** Videos and audio files, apart from recordings. */
  clips: count,
  comments: count,
  requests: count,
  recordings: count,
  children: z.array(childConsequences),
  classes: z.array(z.object({ id, name: z.string(), outcome: z.enum(['continues', 'archived', 'erased']) })),
  /** Unfinished medication requests that go with the account, so that no teacher will see them. */
  openMedicationRequests: count,
  /** Other families' unfinished medication requests in the classes that would be left with no teacher. */
  unattendedMedicationRequests: count,
  /** Other families' recordings for the caller's posts, which stay with those families. */
  recordingsKept: count,
});
export type DeletionPreview = z.output<typeof deletionPreview>;

export const deletionTicket = z.object({ receiptId: id, purgeBy: timestamp });
export type DeletionTicket = z.output<typeof deletionTicket>;

export const deletionReceipt = deletionTicket.extend({
  state: z.enum(['pending', 'purged']),
  requestedAt: timestamp,
  purgedAt: timestamp.nullable(),
});
export type DeletionReceipt = z.output<typeof deletionReceipt>;

const pageLanguage = z.object({ lang: language.optional() });

export const deletionApi = {
  previewDeletion: endpoint({
    method: 'get',
    path: '/me/deletion-preview',
    summary: 'What deleting the account, or one of its children, would remove and what would stay',
    reply: deletionPreview,
  }),
  exportMyData: endpoint({
    method: 'get',
    path: '/me/export',
    summary: "A ZIP of the account's data: pages to read, data.json and media",
    query: pageLanguage,
    produces: 'application/zip',
  }),
  deleteMe: endpoint({
    method: 'delete',
    path: '/me',
    summary: 'Delete the account. Its data is hidden at once and purged straight after. There is no undo',
    reply: deletionTicket,
  }),
  deleteChildData: endpoint({
    method: 'delete',
    path: '/me/children/:childId',
    summary: "Erase one's own child. If another guardian remains, only unlink the caller and give no receipt",
    reply: z.object({ outcome: z.enum(['erased', 'unlinked']), receiptId: id.nullable() }),
  }),
  getDeletionReceipt: endpoint({
    method: 'get',
    path: '/deletions/:receiptId',
    summary: 'Whether a purge has finished',
    reply: deletionReceipt,
  }),
  privacyPage: endpoint({
    method: 'get',
    path: '/privacy',
    summary: 'What is kept, why and for how long, in Korean and English; `lang` says which comes first',
    query: pageLanguage,
    produces: 'text/html',
  }),
  deleteAccountPage: endpoint({
    method: 'get',
    path: '/delete-account',
    summary: 'Where to delete an account without the app',
    query: pageLanguage,
    produces: 'text/html',
  }),
};
