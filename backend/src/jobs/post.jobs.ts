import { sendDuePosts, sendDuePostsJob } from '../services/posts/schedule.service.ts';
import { handle, type JobHandler } from './handler.ts';

export const postJobs: JobHandler[] = [handle(sendDuePostsJob, sendDuePosts)];
