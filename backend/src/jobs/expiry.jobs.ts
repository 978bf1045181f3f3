import { forgetExpired, forgetExpiredJob } from '../services/expiry.service.ts';
import { handle, type JobHandler } from './handler.ts';

export const expiryJobs: JobHandler[] = [handle(forgetExpiredJob, forgetExpired)];
