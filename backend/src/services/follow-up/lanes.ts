import { jobKind, type JobKind } from '../../db/queue.ts';
import { seoulHour } from '../../lib/seoul.ts';

export type LaneName = 'unread' | 'urgent' | 'medication';

/** One sort of follow-up text. Each has its own job, so that the morning's backlog delays no urgent one. */
export interface Lane {
  name: LaneName;
  job: JobKind<Record<string, never>>;
  /** SQL for the inbox rows, `n`, that belong to it. */
  rows: string;
  /** Nothing goes out from 21:00 until this hour in Seoul. */
  heldUntilHour?: number;
  /** A person's waiting rows become one text, and only once the gap since their last has passed. */
  bundled: boolean;
  /** Subject to the person's own switch and to the daily cap. */
  optional: boolean;
}

const NIGHT_STARTS = 21;

function laneJob(name: LaneName): Lane['job'] {
  // Retries cover the first minute of an outage; after that the schedule does.
  return jobKind(`text-${name}`, { cron: '* * * * *', retryLimit: 5 });
}

// Asking for a second reading writes new rows, and those are not urgent again.
const IS_URGENT = `(n.kind = 'notice' AND (
  SELECT p.urgent AND p."createdAt" = n."createdAt" FROM "Post" p WHERE p.id = n."postId"))`;

export const lanes = {
  unread: {
    name: 'unread',
    job: laneJob('unread'),
    rows: `n.kind IN ('notice', 'reminder', 'home_message') AND NOT ${IS_URGENT}`,
    heldUntilHour: 7,
    bundled: true,
    optional: true,
  },
  urgent: { name: 'urgent', job: laneJob('urgent'), rows: IS_URGENT, bundled: false, optional: true },
  medication: {
    name: 'medication',
    job: laneJob('medication'),
    rows: `n.kind = 'medication_request'`,
    heldUntilHour: 6,
    bundled: false,
    optional: false,
  },
} satisfies Record<LaneName, Lane>;

export function isHeld({ heldUntilHour }: Lane, now: Date): boolean {
  const hour = seoulHour(now);
  return heldUntilHour !== undefined && (hour >= NIGHT_STARTS || hour < heldUntilHour);
}
