import { api } from '@school-family/contract';
import * as lists from '../controllers/roster-import.controller.ts';
import { classTeacher } from '../middleware/guards.ts';
import { route, type Route } from './route.ts';

export const rosterImportRoutes: Route[] = [
  route(api.previewInvitations, classTeacher, lists.preview),
  route(api.checkInvitations, classTeacher, lists.check),
  route(api.compareRoster, classTeacher, lists.compare),
  route(api.changeRoster, classTeacher, lists.change),
  route(api.exportRoster, classTeacher, lists.download),
  route(api.getInvitationLink, classTeacher, lists.link),
];
