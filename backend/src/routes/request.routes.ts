import { api } from '@school-family/contract';
import * as requests from '../controllers/request.controller.ts';
import { classMember, classParent, signedIn } from '../middleware/guards.ts';
import { route, type Route } from './route.ts';

export const requestRoutes: Route[] = [
  route(api.listRequests, classMember, requests.list),
  route(api.createRequest, classParent, requests.create),
  route(api.checkRequest, classParent, requests.check),
  route(api.getRequest, signedIn, requests.get),
  route(api.moveRequest, signedIn, requests.move),
  route(api.withdrawRequest, signedIn, requests.withdraw),
  route(api.confirmWithdrawal, signedIn, requests.confirmWithdrawal),
  route(api.markRequestRead, signedIn, requests.markRead),
];
