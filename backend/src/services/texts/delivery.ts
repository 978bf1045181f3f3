import type { Context } from '../../context.ts';
import { mayHaveArrived } from '../../gateways/sms/sms.gateway.ts';
import { after, MINUTE, SECOND } from '../../lib/clock.ts';
import { billedUnits } from '../../lib/sms-size.ts';

/** `unconfirmed` means that the gateway did not answer, so the text may or may not have arrived. */
export type Delivery = 'sent' | 'failed' | 'unconfirmed';

/** Hands a text to the gateway, and gives what its "SentText" row should say. */
export async function deliver(
  ctx: Context,
  phone: string,
  text: string,
): Promise<{ outcome: Delivery; units: number; triedAt: Date }> {
  let outcome: Delivery = 'sent';
  try {
    await ctx.sms.send(phone, text);
  } catch (err) {
    outcome = mayHaveArrived(err) ? 'unconfirmed' : 'failed';
    ctx.log.warn(
      { err, outcome },
      'the SMS gateway did not take a text; `school-family test-text` shows why',
    );
  }
  return { outcome, units: billedUnits(text), triedAt: ctx.clock.now() };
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
