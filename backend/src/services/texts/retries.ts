import type { Context } from '../../context.ts';
import { time } from '../../db/columns.ts';
import { jobKind } from '../../db/queue.ts';
import { sql } from '../../db/sql.ts';
import { after, DAY, HOUR, MINUTE, SECOND } from '../../lib/clock.ts';
import { PRESSING, type TextKind } from './budget.ts';
import type { Delivery } from './delivery.ts';

export const QUICK_RETRIES = 5;
const LONGEST_PAUSE = 10 * MINUTE;
const REPEAT_AFTER = 30 * SECOND;

const repeated = (count: number, pause: number): number[] => Array<number>(count).fill(pause);
const FIRST_PAUSES = [0, 0, 20 * SECOND, 2 * MINUTE];
/**
 * An answer that does not match SMS_SUCCESS may mean that the credit has run out. But if SMS_SUCCESS is what is wrong,
 * every try is delivered and billed. So a text is given up when its list ends: after 12 tries, or 60 if it is pressing.
 */
const PAUSES_WHEN_UNMATCHED = {
  ordinary: [...FIRST_PAUSES, 10 * MINUTE, HOUR, 6 * HOUR, ...repeated(4, DAY)],
  pressing: [
    ...FIRST_PAUSES,
    ...repeated(12, 10 * MINUTE),
    ...repeated(40, 30 * MINUTE),
    ...repeated(3, DAY),
  ],
};

interface Tries {
  textFailures: number;
  textUnmatched: number;
  textIsRepeat: boolean;
}

interface Verdict {
  /** What teachers are shown. */
  outcome: Delivery['outcome'];
  /** Null if the text is not tried again. */
  retry: (Partial<Tries> & { textDueAt: Date }) | null;
}

export function judgeTry(
  text: Tries & { kind: TextKind },
  { outcome, isUnmatched }: Delivery,
  now: Date,
): Verdict {
  if (outcome === 'sent') return { outcome, retry: null };
  // It may have been billed, so it is repeated only once.
  if (outcome === 'unconfirmed')
    return {
      outcome,
      retry: text.textIsRepeat ? null : { textIsRepeat: true, textDueAt: after(now, REPEAT_AFTER) },
    };

  const textFailures = text.textFailures + 1;
  const pause = isUnmatched
    ? PAUSES_WHEN_UNMATCHED[PRESSING.includes(text.kind) ? 'pressing' : 'ordinary'][text.textUnmatched]
    : Math.min(Math.max(textFailures - QUICK_RETRIES, 0) * MINUTE, LONGEST_PAUSE);
  if (pause === undefined) return { outcome: 'unconfirmed', retry: null };
  const textUnmatched = text.textUnmatched + (isUnmatched ? 1 : 0);
  return { outcome, retry: { textFailures, textUnmatched, textDueAt: after(now, pause) } };
}

export const resumeTextsJob = jobKind('text-resume', { cron: '* * * * *' });

const shortenPauses = ['Notification', 'InvitationText'].map((table) =>
  sql({
    takes: { since: time, latest: time },
    text: ($) => `
      UPDATE "${table}" SET "textDueAt" = ${$.latest} WHERE "textDueAt" > ${$.latest} AND "textFailures" > 0
        AND EXISTS (SELECT FROM "SentText" WHERE "triedAt" BETWEEN ${$.since} AND ${$.latest} AND outcome = 'sent')`,
  }),
);

/** Ends the long pauses once any text gets through, as after the school has topped up its credit. */
export async function resumeTexts(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  for (const shorten of shortenPauses)
    await shorten(ctx.pool, { since: after(now, -LONGEST_PAUSE), latest: after(now, LONGEST_PAUSE) });
}
