import type { api } from '@school-family/contract';
import type { Caller } from '../services/access/callers.ts';
import { getToday } from '../services/today/today.service.ts';
import type { Controller } from './controller.ts';

export const get: Controller<typeof api.getToday, Caller> = ({ ctx, caller }) => getToday(ctx, caller);
