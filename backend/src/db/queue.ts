import PgBoss from 'pg-boss';
import type { Logger } from '../lib/log.ts';
import { connectionSettings, openPool, type Transaction } from './database.ts';

export interface JobSettings<Payload> {
  /** Also how long a job whose process was killed waits before another takes it. */
  timeoutSec: number;
  retryLimit: number;
  retryDelaySec: number;
  /** Doubles the delay after each failure. */
  backoff: boolean;
  /** How many one process runs at once. */
  concurrency: number;
  /** Runs it on this schedule too, in Seoul time, with an empty payload. */
  cron?: string;
  /** It erases or expires things by their age, so it is held while the clock has leapt ahead. */
  erasesByAge?: boolean;
  /** When a job may start, if not at once. */
  startAt?(payload: Payload): Date;
}

export interface JobKind<Payload extends object = object> extends JobSettings<Payload> {
  name: string;
  /** Never set; it carries the type. */
  payload?: Payload;
}

/** pg-boss would drop a job that has waited 14 days, as every job has when the clock leaps ahead. */
const NEVER = new Date('9999-01-01');

export const jobKinds: JobKind[] = [];

/** Declares a kind of background job. Payloads hold only ids and times, and handlers must be safe to repeat. */
export function jobKind<Payload extends object = Record<string, never>>(
  name: string,
  settings: Partial<JobSettings<Payload>> = {},
): JobKind<Payload> {
  const kind = {
    name,
    timeoutSec: 60,
    retryLimit: 12,
    retryDelaySec: 2,
    backoff: true,
    concurrency: 1,
    ...settings,
  };
  jobKinds.push(kind);
  return kind;
}

export interface Queue {
  boss: PgBoss;
  /** The jobs exist only if the transaction commits. */
  add<Payload extends object>(tx: Transaction, kind: JobKind<Payload>, payloads: Payload[]): Promise<void>;
  close(): Promise<void>;
}

export async function openQueue(url: string, log: Logger): Promise<Queue> {
  const pool = openPool({ ...connectionSettings(url), max: 3 }, log);
  const boss = new PgBoss({
    db: { executeSql: (text, values) => pool.query(text, values) },
    maintenanceIntervalSeconds: 10,
    archiveCompletedAfterSeconds: 600,
    deleteAfterHours: 1,
  });
  boss.on('error', (err) => log.warn({ err }, 'the job queue could not reach the database'));
  await boss.start();
  for (const { name } of jobKinds) await boss.createQueue(name);

  return {
    boss,
    async add(tx, kind, payloads) {
      if (payloads.length === 0) return;
      const jobs = payloads.map((data) => ({
        name: kind.name,
        data,
        startAfter: kind.startAt?.(data),
        keepUntil: NEVER,
        expireInSeconds: kind.timeoutSec,
        retryLimit: kind.retryLimit,
        retryDelay: kind.retryDelaySec,
        retryBackoff: kind.backoff,
      }));
      const executeSql = async (text: string, values: unknown[]): Promise<{ rows: unknown[] }> => ({
        rows: await tx.$queryRawUnsafe<unknown[]>(text, ...values),
      });
      await boss.insert(jobs, { db: { executeSql } });
    },
    async close() {
      await boss.stop({ timeout: 10_000 });
      await pool.end();
    },
  };
}
