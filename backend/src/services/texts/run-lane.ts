import type pg from 'pg';
import type { Context } from '../../context.ts';
import { text } from '../../db/columns.ts';
import { withConnection } from '../../db/connection.ts';
import { sql } from '../../db/sql.ts';
import { SECOND } from '../../lib/clock.ts';
import { transact } from '../change.ts';
import { claimTexts, type Claim, type Grant } from './allowance.ts';
import type { Shortage } from './budget.ts';
import { deliver, type Delivery } from './delivery.ts';
import { lanes, type Lane } from './lanes.ts';

/** How many people are texted side by side. It also bounds the texts that a crash can repeat. */
export const ROUND_SIZE = 25;
/** A run hands the rest to a new job after this long, so that a shutdown never has to cut one short. */
const RUN_TIME = 2 * SECOND;

/** Fails a lane's job, so that the queue runs it again within seconds. */
export class TextsRefused extends Error {}

export interface Outgoing extends Claim {
  /** Gives the wording, or null for a text that must only seem to have been sent. */
  compose(): Promise<string | null> | string;
  /** Called after the gateway's answer, so a crash in between repeats the text and cannot lose it. */
  onTried(delivery: Delivery): Promise<unknown>;
  onHeld(shortage: Shortage): Promise<unknown>;
}

type Outcome = Delivery['outcome'] | 'held';

const SEEMS_SENT: Delivery = { outcome: 'sent' };

// The timeout frees the lane from a machine that froze while it held the lock.
const lockLane = sql({
  takes: { name: text },
  text: ($) => `
    SELECT FROM set_config('idle_session_timeout', '60s', false) idle, set_config('jit', 'off', false) jit,
      pg_advisory_lock(hashtextextended(${$.name}, 0))`,
});

async function send(ctx: Context, text: Outgoing, grant: Grant): Promise<Outcome> {
  if ('shortage' in grant) {
    await text.onHeld(grant.shortage);
    return 'held';
  }
  const wording = await text.compose();
  const delivery = wording === null ? SEEMS_SENT : await deliver(ctx, text.phone, wording, grant.entryId);
  await text.onTried(delivery);
  return delivery.outcome;
}

/** Waits for every send even when one throws, since the lane must stay locked while any is under way. */
async function sendRound(ctx: Context, texts: Outgoing[]): Promise<Outcome[]> {
  const grants = texts.length > 0 ? await claimTexts(ctx, texts) : [];
  const sends = grants.map(([text, grant]) => send(ctx, text, grant));
  await Promise.allSettled(sends);
  return Promise.all(sends);
}

/**
 * Sends a lane's texts, round by round. One process at a time does, under a lock that ends with its connection.
 * `rounds` must read over that connection, so that a process which has lost the lock starts no further round.
 */
export async function runLane(
  ctx: Context,
  lane: Lane,
  rounds: (db: pg.Client) => AsyncIterable<Outgoing[]>,
): Promise<void> {
  const job = lanes[lane];
  await withConnection(ctx.config.databaseUrl, async (db) => {
    await lockLane(db, job);
    const deadline = performance.now() + RUN_TIME;
    let wasRefused = false;
    for await (const round of rounds(db)) {
      const outcomes = await sendRound(ctx, round);
      wasRefused ||= outcomes.includes('failed');
      // Held texts would be first in the new job too, so only a round that tried something ends the run.
      if (performance.now() > deadline && outcomes.some((outcome) => outcome !== 'held'))
        return transact(ctx, (change) => change.enqueue(job, {}));
    }
    if (wasRefused) throw new TextsRefused('Some texts were refused and will be tried again');
  });
}
