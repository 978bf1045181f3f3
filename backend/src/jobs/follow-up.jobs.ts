import { lanes } from '../services/follow-up/lanes.ts';
import { sendDueTexts } from '../services/follow-up/send.service.ts';
import { handle, type JobHandler } from './handler.ts';

export const followUpJobs: JobHandler[] = Object.values(lanes).map((lane) =>
  handle(lane.job, (ctx) => sendDueTexts(ctx, lane)),
);
