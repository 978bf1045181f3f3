import { randomUUID } from 'node:crypto';
import type { Context } from '../../context.ts';
import { int, listOf, orNull, text, time, word } from '../../db/columns.ts';
import type { Prisma } from '../../db/generated/client.ts';
import { sql } from '../../db/sql.ts';
import { hold, transact } from '../change.ts';
import { Budget, type PaidFrom, type Shortage, type TextKind } from './budget.ts';
import { numberKeyOf } from './delivery.ts';
import { joinedPeople, sharesOf } from './shares.ts';

export interface Claim {
  kind: TextKind;
  phone: string;
  classId: string;
  /** The accounts that caused the text. The first one with room pays. */
  payerIds: string[];
}

/** The "SentText" row that a text may go out under, or why it must wait. A sample or suspended account's always waits. */
export type Grant = { entryId: string } | { shortage: Shortage };

// Counts the last 24 hours' texts. Only the payers and numbers in `keys` get counts of their own; all others are
// summed under a null key, which keeps the result small. Rows dated over a day ahead come from a wrong clock.
const spentInLastDay = sql({
  takes: { now: time, keys: listOf(text) },
  gives: {
    kind: word<TextKind>(),
    paidFrom: word<PaidFrom>(),
    payerKey: orNull(text),
    numberKey: orNull(text),
    count: int,
  },
  text: ($) => `
    SELECT kind, source AS "paidFrom", CASE WHEN "payerKey" = ANY(${$.keys}) THEN "payerKey" END AS "payerKey",
      CASE WHEN "numberKey" = ANY(${$.keys}) THEN "numberKey" END AS "numberKey", count(*)::int
    FROM "SentText"
    WHERE "triedAt" > ${$.now} - interval '24 hours' AND "triedAt" < ${$.now} + interval '24 hours'
      AND source IS NOT NULL AND outcome <> 'failed'
    GROUP BY 1, 2, 3, 4`,
});

/** Charges each text to an allowance before it is sent. It stays charged unless the gateway refuses it. */
export function claimTexts<Text extends Claim>(ctx: Context, texts: Text[]): Promise<[Text, Grant][]> {
  return transact(ctx, async (change) => {
    const { tx, now } = change;
    const budget = new Budget(ctx.config.caps, await joinedPeople(tx));
    const shares = await sharesOf(tx, { userIds: texts.flatMap(({ payerIds }) => payerIds) });
    const payers = shares.map((payer) => ({ ...payer, payerKey: numberKeyOf(ctx, payer.countedAs) }));
    const keys = [
      ...payers.map(({ payerKey }) => payerKey),
      ...texts.map(({ phone }) => numberKeyOf(ctx, phone)),
    ];
    await hold(change, 'text allowances');
    for (const spent of await spentInLastDay(tx, { now, keys }))
      budget.spend(spent, spent.paidFrom, spent.count);

    const entries: Prisma.SentTextCreateManyInput[] = [];
    function grant({ kind, phone, classId, payerIds }: Claim): Grant {
      const candidates = payers.filter(({ id, sendsNothing }) => payerIds.includes(id) && !sendsNothing);
      let shortage: Shortage = 'account';
      for (const { payerKey, share } of candidates) {
        const charge = { kind, payerKey, numberKey: numberKeyOf(ctx, phone) };
        const verdict = budget.allowanceFor(charge, share);
        if ('paidFrom' in verdict) {
          const id = randomUUID();
          budget.spend(charge, verdict.paidFrom);
          entries.push({
            ...charge,
            source: verdict.paidFrom,
            id,
            classId,
            outcome: 'charged',
            triedAt: now,
          });
          return { entryId: id };
        }
        shortage = verdict.shortage;
      }
      return { shortage };
    }
    const grants = texts.map((text): [Text, Grant] => [text, grant(text)]);
    await tx.sentText.createMany({ data: entries });
    return grants;
  });
}
