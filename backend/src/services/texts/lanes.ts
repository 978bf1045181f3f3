import { jobKind, type JobKind } from '../../db/queue.ts';
import { QUICK_RETRIES } from './retries.ts';

function laneJob(name: string): JobKind<Record<string, never>> {
  // Retries cover the first minute of an outage; after that the schedule does.
  return jobKind(name, { cron: '* * * * *', retryLimit: QUICK_RETRIES });
}

/** Each sort of text has a job of its own, so that the morning's backlog of unread notices delays no urgent one. */
export const lanes = {
  urgent: laneJob('text-urgent'),
  medication: laneJob('text-medication'),
  unread: laneJob('text-unread'),
  invitation: laneJob('invitation-text'),
};

export type Lane = keyof typeof lanes;
