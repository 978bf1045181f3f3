import { api } from '@school-family/contract';
import * as invitations from '../controllers/invitation.controller.ts';
import { classTeacher, signedIn } from '../middleware/guards.ts';
import { route, type Route } from './route.ts';

export const invitationRoutes: Route[] = [
  route(api.createInvitations, classTeacher, invitations.create),
  route(api.listInvitations, classTeacher, invitations.list),
  route(api.revokeInvitation, classTeacher, invitations.revoke),
  route(api.resendInvitation, classTeacher, invitations.resend),
  route(api.resendPendingInvitations, classTeacher, invitations.resendPending),
  route(api.correctInvitationName, classTeacher, invitations.correctName),
  route(api.correctInvitationNumber, classTeacher, invitations.correctNumber),
  route(api.acceptMissedAnswer, classTeacher, invitations.acceptAnswer),
  route(api.listPendingInvitations, signedIn, invitations.listPending),
  route(api.joinInvitation, signedIn, invitations.join),
  route(api.declineInvitation, signedIn, invitations.decline),
  route(api.listBlockedTeachers, signedIn, invitations.listBlocked),
  route(api.unblockTeacher, signedIn, invitations.unblock),
];
