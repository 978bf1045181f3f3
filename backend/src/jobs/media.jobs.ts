import { removeErasedFiles, removeErasedFilesJob } from '../services/media/erase.ts';
import {
  sweepMedia,
  sweepMediaJob,
  sweepStrayFiles,
  sweepStrayFilesJob,
} from '../services/media/sweep.service.ts';
import { handle, type JobHandler } from './handler.ts';

export const mediaJobs: JobHandler[] = [
  handle(removeErasedFilesJob, removeErasedFiles),
  handle(sweepMediaJob, sweepMedia),
  handle(sweepStrayFilesJob, sweepStrayFiles),
];
