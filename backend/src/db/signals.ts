import type { ServerMessage } from '@school-family/contract';
import type pg from 'pg';
import { batchedSql } from './batched-sql.ts';
import { int, listOf, text } from './columns.ts';
import { sql, type Connection } from './sql.ts';

export const SIGNAL_CHANNEL = 'signals';

/** What one process tells all processes, itself included, through NOTIFY. Ids only. */
export type Signal =
  | { type: 'send'; to: string[]; message: ServerMessage }
  | { type: 'recount'; to: string[]; classId: string; postId: string }
  | { type: 'sessions_ended'; to: string[] };

// A NOTIFY payload holds under 8,000 bytes, and an id takes 39.
const USERS_PER_PAYLOAD = 190;

const notifyAll = sql({
  takes: { payloads: listOf(text) },
  gives: { count: int },
  text: ($) =>
    `SELECT count(pg_notify('${SIGNAL_CHANNEL}', payload))::int FROM unnest(${$.payloads}) payload`,
});

/** In a transaction, they are delivered on commit and never on rollback. */
export async function sendSignals(on: Connection, signals: Signal[]): Promise<void> {
  const payloads = signalPayloads(signals);
  if (payloads.length > 0) await notifyAll(on, { payloads });
}

const notifyOne = batchedSql({
  takes: { payload: text },
  text: ($) => `SELECT FROM pg_notify('${SIGNAL_CHANNEL}', ${$.payload})`,
});

/** Outside a transaction. Commits that hold a NOTIFY take turns, so signals that are sent together share one. */
export async function sendSignalNow(pool: pg.Pool, signal: Signal): Promise<void> {
  await Promise.all(signalPayloads([signal]).map((payload) => notifyOne(pool, { payload })));
}

export function signalPayloads(signals: Signal[]): string[] {
  return signals.flatMap((signal) =>
    Array.from({ length: Math.ceil(signal.to.length / USERS_PER_PAYLOAD) }, (_, part) =>
      JSON.stringify({
        ...signal,
        to: signal.to.slice(part * USERS_PER_PAYLOAD, (part + 1) * USERS_PER_PAYLOAD),
      }),
    ),
  );
}
