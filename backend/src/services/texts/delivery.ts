import { randomUUID } from 'node:crypto';
import type { Context } from '../../context.ts';
import { int, text, time, uuid } from '../../db/columns.ts';
import { sql } from '../../db/sql.ts';
import { mayHaveArrived, UnmatchedAnswer } from '../../gateways/sms/sms.gateway.ts';
import { billedUnits } from '../../lib/sms-size.ts';

export interface Delivery {
  /** `unconfirmed` means that the gateway did not answer, so the text may or may not have arrived. */
  outcome: 'sent' | 'failed' | 'unconfirmed';
  /** It failed only by not matching SMS_SUCCESS. */
  isUnmatched?: boolean;
}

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
  let delivery: Delivery = { outcome: 'sent' };
  try {
    await ctx.sms.send(phone, wording);
  } catch (err) {
    delivery = {
      outcome: mayHaveArrived(err) ? 'unconfirmed' : 'failed',
      isUnmatched: err instanceof UnmatchedAnswer,
    };
    ctx.log.warn(
      { err, ...delivery },
      'the SMS gateway did not take a text; `school-family test-text` shows why',
    );
  }
  const numberKey = numberKeyOf(ctx, phone);
  await recordOutcome(ctx.pool, {
    entryId,
    numberKey,
    outcome: delivery.outcome,
    units: billedUnits(wording),
    now: ctx.clock.now(),
  });
  return delivery;
}
