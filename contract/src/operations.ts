import { z } from 'zod';
import { endpoint } from './endpoint.ts';
import type { ErrorTable } from './errors.ts';

export const operationErrors = {} as const satisfies ErrorTable;

export const healthReport = z.object({
  /** `degraded`: it serves, but something below needs the operator. */
  status: z.enum(['ok', 'degraded']),
  database: z.literal('ok'),
  storage: z.enum(['ok', 'down']),
  queue: z.object({
    /** Jobs that are due and have not begun. */
    waiting: z.number().int(),
    oldestWaitingSec: z.number().int(),
    /** Jobs that failed and will be tried again. */
    retrying: z.number().int(),
    /** Jobs whose last try failed, in the past hour or so. */
    failed: z.number().int(),
  }),
  overduePurges: z.number().int(),
});
export type HealthReport = z.output<typeof healthReport>;

export const operationApi = {
  getHealth: endpoint({
    method: 'get',
    path: '/health',
    summary:
      'The state of the database, storage, job queue and purges; 503 while the database is out of reach',
    reply: healthReport,
  }),
};
