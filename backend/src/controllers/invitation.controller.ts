import type { api } from '@school-family/contract';
import type { Caller, Member } from '../services/access/callers.ts';
import * as corrections from '../services/invitations/correct.service.ts';
import { invite } from '../services/invitations/invite.service.ts';
import { join as joinClass } from '../services/invitations/join.service.ts';
import * as manage from '../services/invitations/manage.service.ts';
import * as pending from '../services/invitations/pending.service.ts';
import type { Controller } from './controller.ts';

export const create: Controller<typeof api.createInvitations, Member> = ({ ctx, caller, body }) =>
  invite(ctx, caller, body);

export const list: Controller<typeof api.listInvitations, Member> = ({ ctx, caller }) =>
  manage.listInvitations(ctx, caller);

export const revoke: Controller<typeof api.revokeInvitation, Member> = ({ ctx, caller, params }) =>
  manage.revoke(ctx, caller, params.invitationId);

export const resend: Controller<typeof api.resendInvitation, Member> = ({ ctx, caller, params }) =>
  manage.resend(ctx, caller, params.invitationId);

export const resendPending: Controller<typeof api.resendPendingInvitations, Member> = ({ ctx, caller }) =>
  manage.resendPending(ctx, caller);

export const correctName: Controller<typeof api.correctInvitationName, Member> = ({
  ctx,
  caller,
  params,
  body,
}) => corrections.correctName(ctx, caller, params.invitationId, body.childName);

export const correctNumber: Controller<typeof api.correctInvitationNumber, Member> = ({
  ctx,
  caller,
  params,
  body,
}) => corrections.correctNumber(ctx, caller, params.invitationId, body);

export const acceptAnswer: Controller<typeof api.acceptMissedAnswer, Member> = ({
  ctx,
  caller,
  params,
  body,
}) => corrections.acceptMissedAnswer(ctx, caller, params.invitationId, body.answer);

export const listPending: Controller<typeof api.listPendingInvitations, Caller> = ({ ctx, caller }) =>
  pending.listPending(ctx, caller);

export const join: Controller<typeof api.joinInvitation, Caller> = ({ ctx, caller, params, body }) =>
  joinClass(ctx, caller, params.id, body);

export const decline: Controller<typeof api.declineInvitation, Caller> = ({ ctx, caller, params, body }) =>
  pending.decline(ctx, caller, params.id, body.block);

export const listBlocked: Controller<typeof api.listBlockedTeachers, Caller> = ({ ctx, caller }) =>
  pending.listBlocked(ctx, caller);

export const unblock: Controller<typeof api.unblockTeacher, Caller> = ({ ctx, caller, params }) =>
  pending.unblock(ctx, caller, params.teacherId);
