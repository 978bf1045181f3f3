import type { api } from '@school-family/contract';
import type { PostViewer } from '../services/access/callers.ts';
import { remindUnread } from '../services/follow-up/remind.service.ts';
import type { Controller } from './controller.ts';

export const remind: Controller<typeof api.remindUnread, PostViewer> = ({ ctx, caller }) =>
  remindUnread(ctx, caller);
