import { api } from '@school-family/contract';
import * as operations from '../controllers/operations.controller.ts';
import { open } from '../middleware/guards.ts';
import { route, type Route } from './route.ts';

export const operationRoutes: Route[] = [route(api.getHealth, open, operations.health)];
