import { repairCopiesInBackground, repairCopiesJob } from '../services/operations/journal/journal.service.ts';
import { scrubNightly, scrubNightlyJob } from '../services/operations/scrub.service.ts';
import { handle, type JobHandler } from './handler.ts';

export const operationJobs: JobHandler[] = [
  handle(scrubNightlyJob, scrubNightly),
  handle(repairCopiesJob, repairCopiesInBackground),
];
