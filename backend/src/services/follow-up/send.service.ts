import type { Context } from '../../context.ts';
import { listOf, orNull, text, time, uuid } from '../../db/columns.ts';
import { sendSignals } from '../../db/signals.ts';
import { sql } from '../../db/sql.ts';
import type { Delivery } from '../texts/delivery.ts';
import { judgeTry } from '../texts/retries.ts';
import { ROUND_SIZE, runLane, type Outgoing } from '../texts/run-lane.ts';
import type { FollowUpLane } from './kinds.ts';
import { duePeople, dueTexts, type DueText } from './waiting.ts';
import { composeText } from './wording.ts';

const markDone = sql({
  takes: { ids: listOf(uuid), now: time, problem: orNull(text), gapFor: orNull(uuid) },
  text: ($) => `
    WITH texted AS (
      UPDATE "Notification" SET "textDueAt" = NULL, "textProblem" = ${$.problem},
        "textedAt" = CASE WHEN ${$.problem} IS NULL THEN ${$.now} END
      WHERE id = ANY(${$.ids}))
    UPDATE "User" SET "lastFollowUpAt" = ${$.now} WHERE id = ${$.gapFor}`,
});

const readListViewers = sql({
  takes: { postIds: listOf(uuid) },
  gives: { postId: uuid, classId: uuid, to: listOf(uuid) },
  text: ($) => `
    SELECT p.id AS "postId", p."classId",
      ARRAY(SELECT "userId" FROM "Membership" WHERE "classId" = p."classId" AND role = 'teacher') AS "to"
    FROM "Post" p WHERE p.id = ANY(${$.postIds})`,
});

async function recordTry(ctx: Context, lane: FollowUpLane, rows: DueText, delivery: Delivery): Promise<void> {
  const now = ctx.clock.now();
  const [{ userId, gapEndsAt }] = rows;
  const ids: string[] = [];
  for (const row of rows) {
    const { outcome, retry } = judgeTry(row, delivery, now);
    const where = { id: row.id, textDueAt: { not: null } };
    if (retry) await ctx.prisma.notification.updateMany({ where, data: { ...retry, textProblem: outcome } });
    else ids.push(row.id);
  }
  if (ids.length === 0) return;
  // A reminder that went out during the gap does not prolong it.
  const startsGap = lane === 'unread' && !(gapEndsAt && gapEndsAt > now);
  const problem = delivery.outcome === 'sent' ? null : 'unconfirmed';
  await markDone(ctx.pool, { ids, now, problem, gapFor: startsGap ? userId : null });
}

export async function sendFollowUps(ctx: Context, lane: FollowUpLane): Promise<void> {
  const people = await duePeople(ctx, lane);
  if (people.length === 0) return;
  const changed: DueText[] = [];

  function outgoing(rows: DueText): Outgoing {
    const { kind, phone, classId } = rows[0];
    return {
      kind,
      phone,
      classId,
      payerIds: rows.map(({ payerId }) => payerId),
      compose: () => composeText(ctx.config.publicUrl, rows),
      onTried(delivery) {
        changed.push(rows);
        return recordTry(ctx, lane, rows, delivery);
      },
      async onHeld() {
        if (rows.every(({ textProblem }) => textProblem === 'capped')) return;
        changed.push(rows);
        const where = { id: { in: rows.map(({ id }) => id) } };
        await ctx.prisma.notification.updateMany({ where, data: { textProblem: 'capped' } });
      },
    };
  }

  try {
    await runLane(ctx, lane, async function* (db) {
      while (people.length > 0)
        yield (await dueTexts(ctx, db, lane, people.splice(0, ROUND_SIZE))).map(outgoing);
    });
  } finally {
    const postIds = [...new Set(changed.flat().flatMap(({ postId }) => postId ?? []))];
    const lists = await readListViewers(ctx.pool, { postIds });
    await sendSignals(
      ctx.pool,
      lists.map((list) => ({ type: 'recount', ...list })),
    );
  }
}
