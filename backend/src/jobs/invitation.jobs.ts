import { sweepInvitations, sweepInvitationsJob } from '../services/invitations/sweep.service.ts';
import { handle, type JobHandler } from './handler.ts';

export const invitationJobs: JobHandler[] = [handle(sweepInvitationsJob, sweepInvitations)];
