import type { api } from '@school-family/contract';
import type { Caller } from '../services/access/callers.ts';
import * as inbox from '../services/inbox.service.ts';
import type { Controller } from './controller.ts';

export const list: Controller<typeof api.listNotifications, Caller> = ({ ctx, caller, query }) =>
  inbox.listInbox(ctx, caller, query);

export const countUnread: Controller<typeof api.countUnreadNotifications, Caller> = ({ ctx, caller }) =>
  inbox.countUnread(ctx, caller);

export const markRead: Controller<typeof api.markNotificationsRead, Caller> = ({ ctx, caller, body }) =>
  inbox.markInboxRead(ctx, caller, body.ids);

export const registerDevice: Controller<typeof api.registerDevice, Caller> = ({ ctx, caller, body }) =>
  inbox.registerDevice(ctx, caller, body);

export const unregisterDevice: Controller<typeof api.unregisterDevice, Caller> = ({ ctx, caller }) =>
  inbox.unregisterDevice(ctx, caller);
