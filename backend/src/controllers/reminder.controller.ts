import type { api } from '@school-family/contract';
import type { PostViewer } from '../services/access/callers.ts';
import * as reads from '../services/follow-up/read-list.service.ts';
import * as reminders from '../services/follow-up/remind.service.ts';
import type { Controller } from './controller.ts';

export const listReads: Controller<typeof api.listReads, PostViewer> = ({ ctx, caller }) =>
  reads.listReads(ctx, caller);

export const preview: Controller<typeof api.previewReminder, PostViewer> = ({ ctx, caller }) =>
  reminders.previewReminder(ctx, caller);

export const remind: Controller<typeof api.remindUnread, PostViewer> = ({ ctx, caller }) =>
  reminders.remind(ctx, caller);
