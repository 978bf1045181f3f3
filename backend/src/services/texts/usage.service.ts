import type { Context } from '../../context.ts';
import { int, orNull, text, time } from '../../db/columns.ts';
import { sql, type RowOf } from '../../db/sql.ts';

// A number that was already failing when another last took a text says nothing about the gateway.
const failuresSinceLastSuccess = sql({
  takes: { now: time },
  text: ($) => `
    WITH recent AS (
      SELECT * FROM "SentText"
      WHERE "triedAt" BETWEEN ${$.now} - interval '1 hour' AND ${$.now} AND outcome IN ('sent', 'failed', 'unconfirmed')
    ), success AS (
      SELECT coalesce(max("triedAt"), '-infinity') AS latest FROM recent WHERE outcome = 'sent'
    )
    SELECT FROM recent, success GROUP BY "numberKey", latest
    HAVING max("triedAt") > latest AND coalesce(
      (array_agg(outcome ORDER BY "triedAt" DESC) FILTER (WHERE "triedAt" <= latest))[1], 'sent') = 'sent'
    LIMIT 1`,
});

/** True from a text that the gateway did not take until it takes one, or an hour passes with no try. */
export async function areTextsFailing(ctx: Context): Promise<boolean> {
  return (await failuresSinceLastSuccess(ctx.pool, { now: ctx.clock.now() })).length > 0;
}

const usage = sql({
  gives: { month: text, kind: text, className: orNull(text), texts: int, units: int },
  text: () => `
    SELECT to_char(t."triedAt" AT TIME ZONE 'Asia/Seoul', 'YYYY-MM') AS month, t.kind,
      coalesce(c."institutionName" || ' ', '') || c.name AS "className", count(*)::int AS texts, sum(t.units)::int AS units
    FROM "SentText" t LEFT JOIN "Class" c ON c.id = t."classId"
    WHERE t.outcome IN ('sent', 'unconfirmed')
    GROUP BY 1, 2, c.id ORDER BY 1, 2, 3`,
});

export type TextUsage = RowOf<typeof usage>;

/** The texts that the gateway took or may have taken, by month, kind and class. */
export function textUsage(ctx: Context): Promise<TextUsage[]> {
  return usage(ctx.pool, {});
}
