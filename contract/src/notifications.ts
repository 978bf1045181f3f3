import { z } from 'zod';
import { endpoint } from './endpoint.ts';
import { notificationKind } from './events.ts';
import { id, opaqueToken, pageQuery, timestamp } from './fields.ts';
import { lost } from './losses.ts';

export const notification = z.object({
  id,
  kind: notificationKind,
  targetId: id,
  classId: id.nullable(),
  className: z.string().nullable(),
  actorName: z.string().nullable(),
  postTitle: z.string().nullable(),
  /** True for an invitation that its reader has joined: it now leads to the class. */
  accepted: z.boolean(),
  /** For news of a deletion: how much its reader lost. */
  lost: lost.nullable(),
  createdAt: timestamp,
  readAt: timestamp.nullable(),
});
export type InboxItem = z.output<typeof notification>;

export const notificationApi = {
  listNotifications: endpoint({
    method: 'get',
    path: '/notifications',
    summary: 'The inbox, newest first',
    query: pageQuery,
    reply: notification,
    paged: true,
  }),
  countUnreadNotifications: endpoint({
    method: 'get',
    path: '/notifications/unread',
    summary: 'How many inbox rows are unread, up to 100',
    reply: z.object({ count: z.number() }),
  }),
  markNotificationsRead: endpoint({
    method: 'post',
    path: '/notifications/read',
    summary: 'Mark the given inbox rows read, or all of them. It writes no read receipt',
    body: z.object({ ids: z.array(id).max(100).optional() }),
  }),
  registerDevice: endpoint({
    method: 'post',
    path: '/devices',
    summary: "Store this sign-in's device token",
    body: z.object({ token: opaqueToken, platform: z.enum(['android', 'ios', 'web']) }),
  }),
  unregisterDevice: endpoint({
    method: 'delete',
    path: '/devices',
    summary: "Forget this sign-in's device token",
  }),
};
