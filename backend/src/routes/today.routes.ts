import { api } from '@school-family/contract';
import * as today from '../controllers/today.controller.ts';
import { signedIn } from '../middleware/guards.ts';
import { route, type Route } from './route.ts';

export const todayRoutes: Route[] = [route(api.getToday, signedIn, today.get)];
