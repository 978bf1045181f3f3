import type { api } from '@school-family/contract';
import type { Caller, Member, PostViewer } from '../services/access/callers.ts';
import * as blocks from '../services/moderation/block.service.ts';
import * as reports from '../services/moderation/report.service.ts';
import type { Controller } from './controller.ts';

export const reportPost: Controller<typeof api.reportPost, PostViewer> = ({ ctx, caller, body }) =>
  reports.reportPost(ctx, caller, body);

export const reportClass: Controller<typeof api.reportClass, Caller> = ({ ctx, caller, params, body }) =>
  reports.reportClass(ctx, caller, params.id, body);

export const listReports: Controller<typeof api.listReports, Member> = ({ ctx, caller }) =>
  reports.listReports(ctx, caller);

export const closeReport: Controller<typeof api.closeReport, Member> = ({ ctx, caller, params, body }) =>
  reports.closeReport(ctx, caller, params.reportId, body.deleteComment);

export const block: Controller<typeof api.blockCommenter, PostViewer> = ({ ctx, caller, params }) =>
  blocks.blockCommenter(ctx, caller, params.commentId);

export const listBlocked: Controller<typeof api.listBlockedCommenters, Caller> = ({ ctx, caller }) =>
  blocks.listBlockedCommenters(ctx, caller);

export const unblock: Controller<typeof api.unblockCommenter, Caller> = ({ ctx, caller, params }) =>
  blocks.unblockCommenter(ctx, caller, params.userId);
