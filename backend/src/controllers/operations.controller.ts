import type { api } from '@school-family/contract';
import { checkHealth } from '../services/operations/health.service.ts';
import type { Controller } from './controller.ts';

export const health: Controller<typeof api.getHealth> = ({ ctx }) => checkHealth(ctx);
