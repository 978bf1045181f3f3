import { z } from 'zod';
import { endpoint } from './endpoint.ts';
import type { ErrorTable } from './errors.ts';
import { id, paragraph, timestamp } from './fields.ts';
import { languages } from './languages.ts';
import { limits } from './limits.ts';
import { publicPages } from './public-pages.ts';

export const moderationErrors = {
  account_suspended: [403, 'The operator has suspended this account.'],
} as const satisfies ErrorTable;

export const reportReason = z.enum(['abuse', 'harmful', 'privacy', 'spam', 'other']);
export type ReportReason = z.output<typeof reportReason>;

export const newReport = z.object({ reason: reportReason, note: paragraph(limits.comment).default('') });

/** A report on a parent's comment goes to the class's teachers. Any other is about a teacher, so they do not get it. */
const reportReceipt = z.object({ sentTo: z.enum(['teachers', 'operator']) });
export type ReportReceipt = z.output<typeof reportReceipt>;

/** It does not say who made it. */
const commentReport = z.object({
  id,
  reason: reportReason,
  note: z.string(),
  createdAt: timestamp,
  postId: id,
  authorName: z.string(),
  body: z.string(),
});
export type CommentReport = z.output<typeof commentReport>;

const blockedPerson = z.object({ userId: id, displayName: z.string() });
export type BlockedPerson = z.output<typeof blockedPerson>;

export const moderationApi = {
  reportPost: endpoint({
    method: 'post',
    path: '/posts/:id/reports',
    summary: 'Report a post, or one comment under it',
    body: newReport.extend({ commentId: id.optional() }),
    reply: reportReceipt,
    creates: true,
  }),
  reportClass: endpoint({
    method: 'post',
    path: '/classes/:id/reports',
    summary: 'Report a class that one belongs to or is invited to',
    body: newReport,
    reply: reportReceipt,
    creates: true,
  }),
  listReports: endpoint({
    method: 'get',
    path: '/classes/:id/reports',
    summary: "For a teacher: the open reports on parents' comments",
    reply: z.array(commentReport),
  }),
  closeReport: endpoint({
    method: 'post',
    path: '/classes/:id/reports/:reportId/close',
    summary: 'Close a report, deleting its comment or leaving it',
    body: z.object({ deleteComment: z.boolean() }),
  }),
  blockCommenter: endpoint({
    method: 'post',
    path: '/posts/:id/comments/:commentId/block',
    summary: "Stop seeing any comment by this one's author, who is not told",
  }),
  listBlockedCommenters: endpoint({
    method: 'get',
    path: '/me/blocked-commenters',
    summary: 'The people whose comments the caller has blocked',
    reply: z.array(blockedPerson),
  }),
  unblockCommenter: endpoint({
    method: 'delete',
    path: '/me/blocked-commenters/:userId',
    summary: "See a person's comments again",
  }),
  termsPage: endpoint({
    method: 'get',
    path: publicPages.terms,
    summary: 'The terms that are agreed to at sign-up, in Korean and English; `lang` says which comes first',
    query: z.object({ lang: z.enum(languages).optional() }),
    produces: 'text/html',
  }),
};
