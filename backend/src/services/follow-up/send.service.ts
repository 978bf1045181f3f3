import type pg from 'pg';
import type { Context } from '../../context.ts';
import { withConnection } from '../../db/connection.ts';
import { sendSignals } from '../../db/signals.ts';
import { statement } from '../../db/statement.ts';
import { DAY, SECOND } from '../../lib/clock.ts';
import { transact } from '../change.ts';
import { refund, spend, type Limit } from '../rate-limit.ts';
import { isHeld, type Lane } from './lanes.ts';
import { duePeople, dueTexts, type DueText } from './waiting.ts';
import { composeText } from './wording.ts';

/** How many people are texted side by side. It also bounds the texts that a crash can repeat. */
const ROUND_SIZE = 25;
/** A run hands the rest to a new job after this long, so that a shutdown never has to cut one short. */
const RUN_TIME = 2 * SECOND;
const QUICK_RETRIES = 5;
const LONGEST_PAUSE_MINUTES = 10;
const EVERYONE = 'all';

type Outcome = 'sent' | 'refused' | 'capped';

const markSent = statement(`
  WITH texted AS (UPDATE "Notification" SET "textDueAt" = NULL, "textedAt" = $2 WHERE id = ANY($1))
  UPDATE "User" SET "lastFollowUpAt" = $2 WHERE id = $3`);

// To the back of the line, so that a number which the gateway never takes holds nobody up.
const markRefused = statement(`
  UPDATE "Notification" SET "textFailures" = "textFailures" + 1, "textDueAt" = $2::timestamptz
    + interval '1 minute' * least(greatest("textFailures" + 1 - ${QUICK_RETRIES}, 0), ${LONGEST_PAUSE_MINUTES})
  WHERE id = ANY($1) AND "textDueAt" IS NOT NULL`);

const readListViewers = statement<{ to: string[]; classId: string; postId: string }>(`
  SELECT p.id AS "postId", p."classId",
    ARRAY(SELECT "userId" FROM "Membership" WHERE "classId" = p."classId" AND role = 'teacher') AS "to"
  FROM "Post" p WHERE p.id = ANY($1)`);

function dailyCap(ctx: Context): Limit {
  return { name: 'follow-up-texts', points: ctx.config.caps.followUpTextsPerDay, windowMs: DAY };
}

/** A text is recorded after the gateway took it, so a crash in between repeats it and cannot lose it. */
async function send(ctx: Context, lane: Lane, rows: DueText): Promise<Outcome> {
  const [{ userId, phone }] = rows;
  const ids = rows.map(({ id }) => id);
  if (lane.optional && (await spend(ctx, dailyCap(ctx), EVERYONE)) > 0) return 'capped';
  try {
    await ctx.sms.send(phone, composeText(ctx.config.publicUrl, lane.name, rows));
  } catch (err) {
    ctx.log.warn({ err, userId, lane: lane.name }, 'the gateway did not take a follow-up text');
    await markRefused(ctx.pool, ids, ctx.clock.now());
    if (lane.optional) await refund(ctx, dailyCap(ctx), EVERYONE);
    return 'refused';
  }
  await markSent(ctx.pool, ids, ctx.clock.now(), lane.bundled ? userId : null);
  return 'sent';
}

async function refreshReadLists(ctx: Context, texts: DueText[]): Promise<void> {
  const postIds = new Set(texts.flat().flatMap(({ postId }) => postId ?? []));
  if (postIds.size === 0) return;
  const lists = await readListViewers(ctx.pool, [...postIds]);
  await sendSignals(
    ctx.pool,
    lists.map((list) => ({ type: 'recount', ...list })),
  );
}

/** Waits for every send even when one throws, since the lane must stay locked while any is under way. */
async function sendRound(ctx: Context, lane: Lane, texts: DueText[]): Promise<Outcome[]> {
  const sends = texts.map((rows) => send(ctx, lane, rows));
  await Promise.allSettled(sends);
  return Promise.all(sends);
}

async function sendWhileLocked(ctx: Context, db: pg.Client, lane: Lane): Promise<Set<Outcome>> {
  const people = await duePeople(ctx, db, lane);
  const outcomes = new Set<Outcome>();
  const tried: DueText[] = [];
  const deadline = performance.now() + RUN_TIME;
  while (people.length > 0 && !outcomes.has('capped') && !isHeld(lane, ctx.clock.now())) {
    if (performance.now() > deadline) {
      await transact(ctx, (change) => change.enqueue(lane.job, {}));
      // The new job tries those again too, so this one need not be retried.
      outcomes.delete('refused');
      break;
    }
    const texts = await dueTexts(ctx, db, lane, people.splice(0, ROUND_SIZE));
    for (const outcome of await sendRound(ctx, lane, texts)) outcomes.add(outcome);
    tried.push(...texts);
  }
  if (outcomes.has('sent')) await refreshReadLists(ctx, tried);
  return outcomes;
}

/**
 * Sends a lane's due texts. One process at a time does, under a lock that ends with its connection. Each round
 * is read over that connection, so a process that has lost the lock starts no further round.
 */
export async function sendDueTexts(ctx: Context, lane: Lane): Promise<void> {
  if (isHeld(lane, ctx.clock.now()) || (await duePeople(ctx, ctx.pool, lane)).length === 0) return;
  const outcomes = await withConnection(ctx.config.databaseUrl, async (db) => {
    // The timeout frees the lane from a machine that froze while it held the lock.
    await db.query(`SET idle_session_timeout = '60s'; SET jit = off`);
    await db.query('SELECT pg_advisory_lock(hashtextextended($1, 0))', [lane.job.name]);
    return sendWhileLocked(ctx, db, lane);
  });
  if (outcomes.has('capped')) ctx.log.warn('FOLLOW_UP_TEXTS_PER_DAY is used up, so texts are waiting');
  if (outcomes.has('refused')) throw new Error('Some texts were refused and will be tried again');
}
