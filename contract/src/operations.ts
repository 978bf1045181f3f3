import { z } from 'zod';
import { endpoint } from './endpoint.ts';
import type { ErrorTable } from './errors.ts';

export const operationErrors = {} as const satisfies ErrorTable;

export const healthReport = z.object({
  /** `degraded`: it serves, but something below needs the operator. */
  status: z.enum(['ok', 'degraded']),
  database: z.literal('ok'),
  /** `full`: uploads are refused to keep room for everything else, or soon will be. */
  storage: z.enum(['ok', 'full', 'down']),
  /** `failing`: the gateway has not taken the latest text. */
  texts: z.enum(['ok', 'failing']),
  /** `leapt`: it has jumped over half a year ahead. `skewed`: the server and the database disagree on the time. */
  clock: z.enum(['ok', 'leapt', 'skewed']),
  /** Set when requests come through a proxy that `TRUST_PROXY` does not name, so that all share its limits. */
  proxy: z.literal('untrusted').optional(),
  backup: z.object({
    /** `failed`: the last one did. `stopped`: none for 36 hours. `none`: there has never been one. */
    state: z.enum(['none', 'ok', 'failed', 'stopped']),
    lastGoodAt: z.iso.datetime().nullable(),
    /** `behind`: the backup folder cannot be written, so a lost disk would undo the latest deletions. */
    journalCopy: z.enum(['none', 'ok', 'behind']),
  }),
  queue: z.object({
    /** Jobs that are due and have not begun. */
    waiting: z.number().int(),
    oldestWaitingSec: z.number().int(),
    /** Jobs that failed and will be tried again. */
    retrying: z.number().int(),
    /** Jobs whose last try failed, in the past hour or so. */
    failed: z.number().int(),
    /** How long scheduled jobs have not been started. */
    scheduleLateSec: z.number().int(),
  }),
  overduePurges: z.number().int(),
});
export type HealthReport = z.output<typeof healthReport>;

export const operationApi = {
  getHealth: endpoint({
    method: 'get',
    path: '/health',
    summary:
      'The state of the database, storage, texts, clock, backups, jobs and purges; 503 while the database is out of reach',
    reply: healthReport,
  }),
};
