import { scrubNightly, scrubNightlyJob } from '../services/operations/scrub.service.ts';
import { handle, type JobHandler } from './handler.ts';

export const operationJobs: JobHandler[] = [handle(scrubNightlyJob, scrubNightly)];
