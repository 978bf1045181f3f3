import type { Context } from '../../context.ts';
import { int, orNull, text, time } from '../../db/columns.ts';
import { sql, type RowOf } from '../../db/sql.ts';

const A_REFUSED_TEXT_WAITS = `EXISTS (
  SELECT FROM "Notification" WHERE "textDueAt" IS NOT NULL AND "textFailures" > 0
  UNION ALL SELECT FROM "InvitationText" WHERE "textFailures" > 0)`;

// Finds a number whose text has failed since the gateway last took any text. A number that also failed just before
// that success is left out: the gateway worked then, so the fault lies with the number.
const failuresSinceLastSuccess = sql({
  takes: { now: time },
  text: ($) => `
    WITH success AS (
      SELECT coalesce(max("triedAt"), '-infinity') AS latest FROM "SentText" WHERE outcome = 'sent' AND "triedAt" <= ${$.now}
    )
    SELECT FROM success JOIN "SentText" ON "triedAt" BETWEEN latest - interval '1 hour' AND ${$.now} AND outcome <> 'charged'
    GROUP BY "numberKey", latest
    HAVING max("triedAt") > latest AND (max("triedAt") >= ${$.now} - interval '1 hour' OR ${A_REFUSED_TEXT_WAITS})
      AND coalesce((array_agg(outcome ORDER BY "triedAt" DESC) FILTER (WHERE "triedAt" <= latest))[1], 'sent') = 'sent'
    LIMIT 1`,
});

/** True from a text that the gateway did not take until it takes one, or no refused text waits and an hour has passed. */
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
