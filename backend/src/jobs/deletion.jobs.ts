import { purgePending } from '../services/deletion/purge.service.ts';
import { purgeJob } from '../services/deletion/receipt.service.ts';
import { eraseLapsed, eraseLapsedJob } from '../services/deletion/retention.service.ts';
import { handle, type JobHandler } from './handler.ts';

export const deletionJobs: JobHandler[] = [
  handle(purgeJob, purgePending),
  handle(eraseLapsedJob, eraseLapsed),
];
