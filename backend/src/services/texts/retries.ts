import type { Context } from '../../context.ts';
import { time } from '../../db/columns.ts';
import { jobKind } from '../../db/queue.ts';
import { sql } from '../../db/sql.ts';
import { after, DAY, MINUTE, SECOND } from '../../lib/clock.ts';
import type { Delivery } from './delivery.ts';

export const QUICK_RETRIES = 5;
const LONGEST_PAUSE = 10 * MINUTE;
const REPEAT_AFTER = 30 * SECOND;
/** With a mistake in SMS_SUCCESS every try is delivered and billed, so these soon thin out to one a day. */
const PAUSES_WHEN_UNMATCHED = [0, 0, 20 * SECOND, 2 * MINUTE, 10 * MINUTE, 60 * MINUTE, DAY / 4];

interface Tries {
  textFailures: number;
  textIsRepeat: boolean;
}

/** When a text is tried again, if at all. An unconfirmed one may have been billed, so it is repeated only once. */
export function nextTry(
  { textFailures, textIsRepeat }: Tries,
  { outcome, isUnmatched }: Delivery,
  now: Date,
): (Tries & { textDueAt: Date }) | null {
  if (outcome === 'failed') {
    const pause = isUnmatched
      ? (PAUSES_WHEN_UNMATCHED[textFailures] ?? DAY)
      : Math.min(Math.max(textFailures + 1 - QUICK_RETRIES, 0) * MINUTE, LONGEST_PAUSE);
    return { textFailures: textFailures + 1, textIsRepeat, textDueAt: after(now, pause) };
  }
  if (outcome === 'sent' || textIsRepeat) return null;
  return { textFailures, textIsRepeat: true, textDueAt: after(now, REPEAT_AFTER) };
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
