import { randomUUID } from 'node:crypto';
import type { Context } from '../../context.ts';
import { int, text, time, uuid } from '../../db/columns.ts';
import { sql } from '../../db/sql.ts';
import { mayHaveArrived } from '../../gateways/sms/sms.gateway.ts';
import { after, MINUTE, SECOND } from '../../lib/clock.ts';
import { billedUnits } from '../../lib/sms-size.ts';

/** `unconfirmed` means that the gateway did not answer, so the text may or may not have arrived. */
export type Delivery = 'sent' | 'failed' | 'unconfirmed';

export function numberKeyOf(ctx: Context, phone: string): string {
  return ctx.keys.hash('texted-number', phone);
}

// A sign-in code gets its row here. Every other text has had one since it was charged to an allowance.
const recordOutcome = sql({
  takes: { entryId: uuid, numberKey: text, outcome: text, units: int, now: time },
  text: ($) => `
    INSERT INTO "SentText" (id, kind, "numberKey", outcome, units, "triedAt")
    VALUES (${$.entryId}, 'code', ${$.numberKey}, ${$.outcome}, ${$.units}, ${$.now})
    ON CONFLICT (id) DO UPDATE SET outcome = ${$.outcome}, units = ${$.units}, "triedAt" = ${$.now}`,
});

/** Hands a text to the gateway, and records what came of it. Every text that the server sends passes through here. */
export async function deliver(
  ctx: Context,
  phone: string,
  wording: string,
  entryId: string = randomUUID(),
): Promise<Delivery> {
  let outcome: Delivery = 'sent';
  try {
    await ctx.sms.send(phone, wording);
  } catch (err) {
    outcome = mayHaveArrived(err) ? 'unconfirmed' : 'failed';
    ctx.log.warn(
      { err, outcome },
      'the SMS gateway did not take a text; `school-family test-text` shows why',
    );
  }
  const numberKey = numberKeyOf(ctx, phone);
  await recordOutcome(ctx.pool, {
    entryId,
    numberKey,
    outcome,
    units: billedUnits(wording),
    now: ctx.clock.now(),
  });
  return outcome;
}

export const QUICK_RETRIES = 5;
const LONGEST_PAUSE = 10 * MINUTE;
const REPEAT_AFTER = 30 * SECOND;

interface Tries {
  textFailures: number;
  textIsRepeat: boolean;
}

/** When a text is tried again, if at all. An unconfirmed one may have been billed, so it is repeated only once. */
export function nextTry(
  { textFailures, textIsRepeat }: Tries,
  delivery: Delivery,
  now: Date,
): (Tries & { textDueAt: Date }) | null {
  if (delivery === 'failed') {
    const pause = Math.min(Math.max(textFailures + 1 - QUICK_RETRIES, 0) * MINUTE, LONGEST_PAUSE);
    return { textFailures: textFailures + 1, textIsRepeat, textDueAt: after(now, pause) };
  }
  if (delivery === 'sent' || textIsRepeat) return null;
  return { textFailures, textIsRepeat: true, textDueAt: after(now, REPEAT_AFTER) };
}
