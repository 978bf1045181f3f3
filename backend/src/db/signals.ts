import type { ServerMessage } from '@school-family/contract';

export const SIGNAL_CHANNEL = 'signals';

/** What one process tells all processes, itself included, through NOTIFY. Ids only. */
export type Signal =
  | { type: 'send'; to: string[]; message: ServerMessage }
  | { type: 'recount'; to: string[]; classId: string; postId: string }
  | { type: 'sessions_ended'; to: string[] };

// A NOTIFY payload holds under 8,000 bytes, and an id takes 39.
const USERS_PER_PAYLOAD = 190;

/** Takes `signalPayloads` as $1. In a transaction, they are delivered on commit and never on rollback. */
export const NOTIFY_SQL = `SELECT count(pg_notify('${SIGNAL_CHANNEL}', payload)) FROM unnest($1::text[]) payload`;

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
