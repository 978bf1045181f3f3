import { endExpiredSample, endSampleJob } from '../services/moderation/sample.service.ts';
import { handle, type JobHandler } from './handler.ts';

export const moderationJobs: JobHandler[] = [handle(endSampleJob, endExpiredSample)];
