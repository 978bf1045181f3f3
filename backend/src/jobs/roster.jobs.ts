import { clearInbox, clearInboxJob } from '../services/roster/former-inbox.service.ts';
import { handle, type JobHandler } from './handler.ts';

export const rosterJobs: JobHandler[] = [handle(clearInboxJob, clearInbox)];
