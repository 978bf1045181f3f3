import { api } from '@school-family/contract';
import * as roster from '../controllers/roster.controller.ts';
import { classMember, classParent, classTeacher, signedIn } from '../middleware/guards.ts';
import { route, type Route } from './route.ts';

export const rosterRoutes: Route[] = [
  route(api.getRoster, classTeacher, roster.get),
  route(api.listMemberships, classTeacher, roster.listMemberships),
  route(api.removeMembership, classMember, roster.removeMembership),
  route(api.removeChild, classTeacher, roster.removeChild),
  route(api.removeGuardian, classTeacher, roster.removeGuardian),
  route(api.mergeChildren, classTeacher, roster.merge),
  route(api.keepChildApart, classTeacher, roster.keepChildApart),
  route(api.renameListedChild, classTeacher, roster.renameListed),
  route(api.archiveClass, classTeacher, roster.archive),
  route(api.listOwnChildren, signedIn, roster.listOwnChildren),
  route(api.renameChild, signedIn, roster.renameChild),
  route(api.addSibling, classParent, roster.addSibling),
];
