import { api } from '@school-family/contract';
import * as classes from '../controllers/class.controller.ts';
import { classMember, classTeacher, signedIn } from '../middleware/guards.ts';
import { route, type Route } from './route.ts';

export const classRoutes: Route[] = [
  route(api.listClasses, signedIn, classes.list),
  route(api.createClass, signedIn, classes.create),
  route(api.getClass, classMember, classes.get),
  route(api.renameClass, classTeacher, classes.rename),
  route(api.markClassSeen, classMember, classes.markSeen),
  route(api.listChildren, classMember, classes.listChildren),
];
