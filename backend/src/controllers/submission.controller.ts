import type { api } from '@school-family/contract';
import type { Caller, PostViewer } from '../services/access/callers.ts';
import {
  deleteRecording,
  listSubmissions,
  submitRecording,
} from '../services/submissions/submission.service.ts';
import type { Controller } from './controller.ts';

export const list: Controller<typeof api.listSubmissions, PostViewer> = ({ ctx, caller }) =>
  listSubmissions(ctx, caller);

export const create: Controller<typeof api.createSubmission, PostViewer> = ({ ctx, caller, body }) =>
  submitRecording(ctx, caller, body);

export const remove: Controller<typeof api.deleteSubmission, Caller> = ({ ctx, caller, params }) =>
  deleteRecording(ctx, caller, params.id);
