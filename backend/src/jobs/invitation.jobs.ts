import { sweepInvitations, sweepInvitationsJob } from '../services/invitations/sweep.service.ts';
import { invitationTextJob, sendInvitationText } from '../services/invitations/text.service.ts';
import { handle, type JobHandler } from './handler.ts';

export const invitationJobs: JobHandler[] = [
  handle(invitationTextJob, sendInvitationText),
  handle(sweepInvitationsJob, sweepInvitations),
];
