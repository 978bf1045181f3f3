import { deletionJobs } from './deletion.jobs.ts';
import { expiryJobs } from './expiry.jobs.ts';
import { followUpJobs } from './follow-up.jobs.ts';
import { invitationJobs } from './invitation.jobs.ts';
import { mediaJobs } from './media.jobs.ts';
import { moderationJobs } from './moderation.jobs.ts';
import { operationJobs } from './operations.jobs.ts';
import { postJobs } from './post.jobs.ts';
import { rosterJobs } from './roster.jobs.ts';
import type { JobHandler } from './handler.ts';

export const jobHandlers: JobHandler[] = [
  ...deletionJobs,
  ...expiryJobs,
  ...followUpJobs,
  ...invitationJobs,
  ...mediaJobs,
  ...moderationJobs,
  ...operationJobs,
  ...postJobs,
  ...rosterJobs,
];
