import { sendFollowUps } from '../services/follow-up/send.service.ts';
import { remindOfSlips, slipRemindersJob } from '../services/follow-up/slip-reminders.ts';
import { sendInvitations } from '../services/texts/invitations.service.ts';
import { lanes, type Lane } from '../services/texts/lanes.ts';
import { resumeTexts, resumeTextsJob } from '../services/texts/retries.ts';
import { TextsRefused } from '../services/texts/run-lane.ts';
import { handle, type JobHandler } from './handler.ts';

function handleLane(lane: Lane): JobHandler {
  return handle(lanes[lane], (ctx, _payload, { isLast }) =>
    (lane === 'invitation' ? sendInvitations(ctx) : sendFollowUps(ctx, lane)).catch((error: unknown) => {
      // The schedule takes over from the last retry, so the job is not left among the queue's failures.
      if (!(isLast && error instanceof TextsRefused)) throw error;
    }),
  );
}

export const followUpJobs: JobHandler[] = [
  handle(resumeTextsJob, resumeTexts),
  handle(slipRemindersJob, remindOfSlips),
  ...(Object.keys(lanes) as Lane[]).map(handleLane),
];
