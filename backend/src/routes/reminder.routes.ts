import { api } from '@school-family/contract';
import * as reminders from '../controllers/reminder.controller.ts';
import { postTeacher } from '../middleware/guards.ts';
import { route, type Route } from './route.ts';

export const reminderRoutes: Route[] = [
  route(api.listReads, postTeacher, reminders.listReads),
  route(api.previewReminder, postTeacher, reminders.preview),
  route(api.remindUnread, postTeacher, reminders.remind),
];
