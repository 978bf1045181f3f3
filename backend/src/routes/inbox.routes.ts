import { api } from '@school-family/contract';
import * as inbox from '../controllers/inbox.controller.ts';
import { signedIn } from '../middleware/guards.ts';
import { route, type Route } from './route.ts';

export const inboxRoutes: Route[] = [
  route(api.listNotifications, signedIn, inbox.list),
  route(api.countUnreadNotifications, signedIn, inbox.countUnread),
  route(api.markNotificationsRead, signedIn, inbox.markRead),
  route(api.registerDevice, signedIn, inbox.registerDevice),
  route(api.unregisterDevice, signedIn, inbox.unregisterDevice),
];
