import type { api } from '@school-family/contract';
import type { PostViewer } from '../services/access/callers.ts';
import { listSubmissions, submitRecording } from '../services/submissions/submission.service.ts';
import type { Controller } from './controller.ts';

export const list: Controller<typeof api.listSubmissions, PostViewer> = ({ ctx, caller }) =>
  listSubmissions(ctx, caller);

export const create: Controller<typeof api.createSubmission, PostViewer> = ({ ctx, caller, body }) =>
  submitRecording(ctx, caller, body);
